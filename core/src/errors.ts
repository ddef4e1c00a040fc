/** Every refusal from the API has this body. The app words it by `code`; `message` is for developers. */
export interface ErrorReply {
  code: string;
  message: string;
}
