import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Context } from '../context';
import { OperatorError } from '../errors';
import { APPLE_ISSUER } from './providers';

const TIMEOUT_MS = 5_000;
const SECRET_LIFE_S = 300;

const exchangeReplySchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** A failure is logged and no more: trouble at Apple must not stop anyone from signing in or leaving. */
export interface AppleTokens {
  /** Turns the one-time code of a sign-in into a refresh token. */
  exchange: (code: string, subject: string) => Promise<string | undefined>;
  /** False when it failed. */
  revoke: (refreshToken: string) => Promise<boolean>;
}

/** Null when the operator has given no key. */
export function appleTokens({ settings, now, log }: Context): AppleTokens | null {
  const { APPLE_TEAM_ID: team, APPLE_KEY_ID: kid, APPLE_PRIVATE_KEY: pem, APPLE_BUNDLE_ID: clientId } = settings;
  if (!team && !kid && !pem) return null;
  if (!team || !kid || !pem) {
    throw new OperatorError('Wrong settings: give all of APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY, or none.');
  }
  const key = createPrivateKey(pem);

  const post = async (path: string, fields: Record<string, string>): Promise<string> => {
    const iat = Math.floor(now() / 1000);
    const secret = await new SignJWT({ iss: team, sub: clientId, aud: APPLE_ISSUER, iat, exp: iat + SECRET_LIFE_S })
      .setProtectedHeader({ alg: 'ES256', kid })
      .sign(key);
    const response = await fetch(`${settings.APPLE_AUTH_URL}/${path}`, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`Apple answered ${response.status}: ${body.slice(0, 200)}`);
    return body;
  };

  return {
    async exchange(code, subject) {
      try {
        const reply = exchangeReplySchema.parse(
          JSON.parse(await post('token', { code, grant_type: 'authorization_code' })),
        );
        if (decodeJwt(reply.id_token).sub !== subject) throw new Error('The code is for another user');
        return reply.refresh_token;
      } catch (err) {
        log.error({ err }, 'Could not exchange an Apple code');
        return undefined;
      }
    },
    async revoke(token) {
      try {
        await post('revoke', { token, token_type_hint: 'refresh_token' });
        return true;
      } catch (err) {
        log.error({ err }, 'Could not revoke an Apple token');
        return false;
      }
    },
  };
}
