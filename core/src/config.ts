/** The reply to `GET /config`: what the operator has set that the app needs. Null means not set. */
export interface ConfigReply {
  /** Where shared links point, without a trailing slash. */
  publicUrl: string | null;
  /** A template with `{z}`, `{x}` and `{y}` for the web map's base layer. */
  tileUrl: string | null;
  tileAttribution: string | null;
  supportUrl: string | null;
  /** True under `try`, which has a trial sign-in. */
  trial: boolean;
}
