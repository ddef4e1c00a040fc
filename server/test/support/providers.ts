import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Provider } from '@waterspot/core/accounts/member';
import { jwtVerify, SignJWT, type JWTPayload, type KeyInput } from 'jose';
import { onTestFinished } from 'vitest';

export const providerKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.waterspot.map' },
  google: { iss: 'https://accounts.google.com', aud: 'web.apps.example' },
  kakao: { iss: 'https://kauth.kakao.com', aud: 'kakao-native-key' },
};

export const APPLE_KEY = {
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: String(teamKey.privateKey.export({ type: 'pkcs8', format: 'pem' })),
};

/** A token as the provider would sign it, unless `claims` or `signing` say otherwise. */
export function identityToken(
  provider: Provider,
  claims: JWTPayload = {},
  { key = providerKey.privateKey as KeyInput, alg = 'RS256', kid = 'first' } = {},
) {
  return new SignJWT({ ...CLAIMS[provider], sub: 'someone', exp: Math.floor(Date.now() / 1000) + 600, ...claims })
    .setProtectedHeader({ alg, kid })
    .sign(key);
}

/** A local stand-in for the three key addresses, and for Apple's token and revoke calls. A code is its user's `sub`. */
export async function startProviders() {
  const state = { down: false, keyFetches: 0, revoked: [] as string[] };

  async function answer(path: string, form: URLSearchParams) {
    if (state.down) throw new Error('down');
    if (path.endsWith('/keys')) {
      state.keyFetches += 1;
      return { keys: [{ ...providerKey.publicKey.export({ format: 'jwk' }), kid: 'first', use: 'sig' }] };
    }
    const { protectedHeader } = await jwtVerify(form.get('client_secret')!, teamKey.publicKey, {
      algorithms: ['ES256'],
      issuer: APPLE_KEY.APPLE_TEAM_ID,
      audience: CLAIMS.apple.iss,
      subject: form.get('client_id')!,
      requiredClaims: ['iat', 'exp'],
    });
    if (protectedHeader.kid !== APPLE_KEY.APPLE_KEY_ID || form.get('client_id') !== CLAIMS.apple.aud)
      throw new Error('invalid_client');
    if (path === '/auth/token' && form.get('grant_type') === 'authorization_code') {
      const sub = form.get('code')!;
      return { refresh_token: `refresh-${sub}`, id_token: await identityToken('apple', { sub }) };
    }
    if (path !== '/auth/revoke' || form.get('token_type_hint') !== 'refresh_token') throw new Error('invalid_request');
    state.revoked.push(form.get('token')!);
    return undefined;
  }

  const server = createServer(async (request, response) => {
    await answer(request.url!, new URLSearchParams(await text(request))).then(
      (body) => response.end(JSON.stringify(body)),
      (error: Error) => response.writeHead(state.down ? 503 : 400).end(JSON.stringify({ error: error.message })),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const env = {
    APPLE_AUTH_URL: `${url}/auth`,
    GOOGLE_KEYS_URL: `${url}/google/keys`,
    KAKAO_KEYS_URL: `${url}/kakao/keys`,
    GOOGLE_CLIENT_IDS: `${CLAIMS.google.aud}, ios.apps.example`,
    KAKAO_APP_KEY: CLAIMS.kakao.aud,
  };
  return { state, env };
}
