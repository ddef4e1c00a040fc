import type { Provider } from '@waterspot/core/accounts/member';
import { decodeJwt, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { Refusal } from '../errors';

/** Who a provider says that someone is. */
export interface Identity {
  provider: Provider;
  subject: string;
}

/** Someone whose identity tokens are believed. */
export interface Issuer {
  provider: Provider;
  /** The values of `iss`. */
  names: string[];
  /** The values of `aud` that mean this app. Undefined when the operator has not set the provider up. */
  audiences: string[] | undefined;
  keys: JWTVerifyGetKey;
}

export const TOKEN_ALGORITHM = 'RS256';
const CLOCK_TOLERANCE_S = 30;

const notValid = (why: string): Refusal => new Refusal(401, 'invalid_token', `The identity token was refused: ${why}`);

async function verifiedSubject(issuers: Issuer[], provider: Provider, token: string, now: number): Promise<unknown> {
  // The unverified `iss` only chooses the keys. A stranger's token causes no request for them.
  const { iss = '' } = decodeJwt(token);
  const issuer = issuers.find(({ names }) => names.includes(iss));
  if (issuer === undefined) throw notValid(`it is not from ${provider}`);
  if (issuer.audiences === undefined) throw notSetUp(provider);
  const { payload } = await jwtVerify(token, issuer.keys, {
    algorithms: [TOKEN_ALGORITHM],
    issuer: issuer.names,
    audience: issuer.audiences,
    requiredClaims: ['exp'],
    currentDate: new Date(now),
    clockTolerance: CLOCK_TOLERANCE_S,
  });
  return payload.sub;
}

function notSetUp(provider: Provider): Refusal {
  return new Refusal(501, 'provider_not_set_up', `Sign-in with ${provider} is not set up on this server`);
}

/** Checks the signature, algorithm, issuer, audience and expiry. */
export async function verifyIdentity(all: Issuer[], provider: Provider, token: string, now: number): Promise<Identity> {
  const issuers = all.filter((issuer) => issuer.provider === provider);
  if (issuers.every(({ audiences }) => audiences === undefined)) throw notSetUp(provider);
  const subject = await verifiedSubject(issuers, provider, token, now).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? notValid(error.message) : error;
  });
  if (typeof subject !== 'string' || subject === '') throw notValid('it names nobody');
  return { provider, subject };
}
