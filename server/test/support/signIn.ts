import type { Provider } from '@waterspot/core/accounts/member';
import { onTestFinished } from 'vitest';
import { clientOf } from './members';
import { identityToken, startProviders } from './providers';
import { startTestServer, type TestServerOptions } from './server';

/** For one test: a server as under `serve`, whose providers are local stand-ins, and the way in as the app takes it. */
export async function serverWithProviders({ trial = false, env }: TestServerOptions = {}) {
  const providers = await startProviders();
  const server = await startTestServer({ trial, env: { ...providers.env, ...env } });
  onTestFinished(() => server.close());
  const guest = clientOf(server);

  const present = (provider: Provider, token: string, extra = {}) =>
    guest.post('/auth/login', { provider, identityToken: token, ...extra });
  const logIn = async (sub: string, provider: Provider = 'kakao', extra = {}) =>
    present(provider, await identityToken(provider, { sub, exp: Math.floor(server.clock.now() / 1000) + 600 }), extra);
  const sendProfile = (token: string, profile: object) =>
    clientOf(server, token).post('/auth/profile', { birthYear: 1990, ...profile });

  async function register(nickname: string, provider: Provider = 'kakao', extra = {}) {
    const first = await logIn(`sub-${nickname}`, provider, extra);
    const { token } = (await sendProfile(first.body.token, { nickname })).body;
    const client = clientOf(server, token);
    return { ...client, token: token as string, id: (await client.get('/me')).body.id as string };
  }

  const users = () => server.context.db.selectFrom('users').selectAll().execute();
  return { server, providers: providers.state, guest, present, logIn, sendProfile, register, users };
}
