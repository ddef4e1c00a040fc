import type { Provider } from '@waterspot/core/accounts/member';
import { createRemoteJWKSet, errors, type JWTVerifyGetKey } from 'jose';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { Issuer } from './identity';

export const APPLE_ISSUER = 'https://appleid.apple.com';

/** jose caches the keys, and fetches them again for an unknown `kid` at most every 30 seconds. */
function publishedKeys(provider: Provider, url: string, log: Context['log']): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((err: unknown) => {
      if (err instanceof errors.JWKSNoMatchingKey || err instanceof errors.JWKSMultipleMatchingKeys) throw err;
      log.error({ err }, `Could not fetch the keys of ${provider}`);
      throw new Refusal(503, 'provider_unreachable', `The server could not reach ${provider} to check the sign-in`);
    });
}

/** The issuers are fixed here rather than discovered: Apple's discovery document has named a wrong one before. */
export function providerIssuers({ settings, log }: Context): Issuer[] {
  const issuer = (provider: Provider, names: string[], audiences: string[] | undefined, keysUrl: string): Issuer => ({
    provider,
    names,
    audiences,
    keys: publishedKeys(provider, keysUrl, log),
  });
  return [
    issuer('apple', [APPLE_ISSUER], [settings.APPLE_BUNDLE_ID], `${settings.APPLE_AUTH_URL}/keys`),
    issuer(
      'google',
      ['https://accounts.google.com', 'accounts.google.com'],
      settings.GOOGLE_CLIENT_IDS,
      settings.GOOGLE_KEYS_URL,
    ),
    issuer('kakao', ['https://kauth.kakao.com'], settings.KAKAO_APP_KEY, settings.KAKAO_KEYS_URL),
  ];
}
