import { memberChangesSchema, memberSchema } from '@waterspot/core/accounts/member';
import { loginReplySchema, loginSchema, profileReplySchema, profileSchema } from '@waterspot/core/accounts/signIn';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { bearerOf, memberOf, MEMBERS } from './access';
import { forgetSpentAllowances } from './allowances';
import { appleTokens } from './appleTokens';
import { closeIdleSessions, closeSessions } from './endSessions';
import { verifyIdentity } from './identity';
import { eraseMember } from './leaving';
import { providerIssuers } from './providers';
import { forgetOldDepartures } from './returning';
import { retryRevocation } from './revocations';
import { signIn, signUp } from './signIn';
import { unsealApplicant } from './signUpToken';
import { openTrialIssuer } from './trial';
import { changeAlerts, readMember } from './users';

const tags = ['accounts'];

export function accountRoutes(api: Api, context: Context): void {
  const { db, now, chores, settings } = context;
  const issuers = [...providerIssuers(context), ...(settings.trial ? openTrialIssuer(api, context) : [])];
  const apple = appleTokens(context);
  chores.add('old departures', () => forgetOldDepartures(db, now()));
  chores.add('spent allowances', () => forgetSpentAllowances(db, now()));
  chores.add('owed revocations', () => retryRevocation(context, apple));
  chores.add('idle sessions', () => closeIdleSessions(context));

  api.post(
    '/auth/login',
    {
      schema: {
        summary: "Sign in with a provider's identity token",
        tags,
        body: loginSchema,
        response: { 200: loginReplySchema },
      },
    },
    async ({ body: { provider, identityToken, authorizationCode } }) => {
      const identity = await verifyIdentity(issuers, provider, identityToken, now());
      const appleRefreshToken =
        provider === 'apple' && authorizationCode
          ? await apple?.exchange(authorizationCode, identity.subject)
          : undefined;
      return signIn(context, { ...identity, appleRefreshToken });
    },
  );

  api.post(
    '/auth/profile',
    {
      schema: {
        summary: 'Finish a first sign-in, with its token as the bearer',
        tags,
        body: profileSchema,
        response: { 200: profileReplySchema },
      },
    },
    async ({ headers, body }) => {
      const applicant = await unsealApplicant(context, bearerOf(headers.authorization));
      return { token: await signUp(context, applicant, body) };
    },
  );

  api.post(
    '/auth/logout',
    { config: MEMBERS, schema: { summary: 'End this session', tags, response: NO_CONTENT } },
    async (request, reply) => {
      const { id, sessionId } = memberOf(request);
      await closeSessions(context, { userId: id, id: sessionId });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/me/sessions',
    { config: MEMBERS, schema: { summary: 'Sign out everywhere, here too', tags, response: NO_CONTENT } },
    async (request, reply) => {
      await closeSessions(context, { userId: memberOf(request).id });
      return reply.code(204).send();
    },
  );

  api.get(
    '/me',
    { config: MEMBERS, schema: { summary: 'The signed-in member', tags, response: { 200: memberSchema } } },
    (request) => readMember(db, memberOf(request).id),
  );

  api.patch(
    '/me',
    {
      config: MEMBERS,
      schema: { summary: 'Turn alerts on or off', tags, body: memberChangesSchema, response: { 200: memberSchema } },
    },
    async (request) => {
      const { id } = memberOf(request);
      await changeAlerts(db, id, request.body);
      return readMember(db, id);
    },
  );

  api.delete(
    '/me',
    { config: MEMBERS, schema: { summary: 'Delete the account', tags, response: NO_CONTENT } },
    async (request, reply) => {
      await eraseMember(context, apple, memberOf(request).id);
      return reply.code(204).send();
    },
  );
}
