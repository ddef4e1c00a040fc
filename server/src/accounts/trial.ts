import { PROVIDERS } from '@waterspot/core/accounts/member';
import { TRIAL_OPERATOR, trialReplySchema, trialRequestSchema } from '@waterspot/core/accounts/signIn';
import type { FastifyRequest } from 'fastify';
import { generateKeyPair, SignJWT, type GenerateKeyPairResult } from 'jose';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { Api } from '../http/api';
import { TOKEN_ALGORITHM, type Identity, type Issuer } from './identity';
import { userWith } from './users';

const ISSUER = 'urn:water-spot-map:trial';
const LIFE_MS = 10 * 60_000;
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** The prefix keeps a typed name from ever being a real provider's `sub`. */
const subjectFor = (name: string): string => `trial:${name}`;

const isLoopback = (address = ''): boolean => /^(127\.|::1$|::ffff:127\.)/.test(address);

export function isTrialOperator({ subject }: Identity): boolean {
  return subject === subjectFor(TRIAL_OPERATOR);
}

/** Anyone who reaches the trial can be anyone in it. A tunnel, a proxy or a rebound name must not widen who does. */
async function refuseIndirect({ headers, hostname, socket }: FastifyRequest): Promise<void> {
  const ownHost = hostname === socket.localAddress || (hostname === 'localhost' && isLoopback(socket.localAddress));
  if (!ownHost || Object.keys(headers).some((name) => PROXY_HEADER.test(name))) {
    throw new Refusal(403, 'trial_not_direct', 'The trial sign-in works only at an address that the server printed');
  }
}

/** Adds `POST /trial/token`, and gives the issuers that stand in for the three providers. Only for `try`. */
export function openTrialIssuer(api: Api, { db, now }: Context): Issuer[] {
  let made: Promise<GenerateKeyPairResult> | undefined;
  const keyPair = (): Promise<GenerateKeyPairResult> => (made ??= generateKeyPair(TOKEN_ALGORITHM));

  api.post(
    '/trial/token',
    {
      onRequest: refuseIndirect,
      schema: {
        summary: 'An identity token for any name, under `try` only',
        tags: ['accounts'],
        body: trialRequestSchema,
        response: { 200: trialReplySchema },
      },
    },
    async ({ body, socket }) => {
      const identity = { provider: body.provider, subject: subjectFor(body.subject) };
      const forOperator = isTrialOperator(identity) || (await userWith(db, identity))?.role === 'operator';
      if (forOperator && !isLoopback(socket.remoteAddress)) {
        throw new Refusal(403, 'trial_operator_local', 'An operator signs in on the computer that runs the trial');
      }
      const identityToken = await new SignJWT({ iss: ISSUER, aud: identity.provider, sub: identity.subject })
        .setProtectedHeader({ alg: TOKEN_ALGORITHM })
        .setExpirationTime(new Date(now() + LIFE_MS))
        .sign((await keyPair()).privateKey);
      return { identityToken };
    },
  );

  const keys = async (): Promise<GenerateKeyPairResult['publicKey']> => (await keyPair()).publicKey;
  return PROVIDERS.map((provider) => ({ provider, names: [ISSUER], audiences: [provider], keys }));
}
