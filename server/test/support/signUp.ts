import { clientOf } from './members';

/** Signs in through a trial server's own sign-in, for tests that run it as a separate process. */
export async function signUp(server: { url: string }, subject: string) {
  const guest = clientOf(server);
  const { identityToken } = (await guest.post('/trial/token', { provider: 'kakao', subject })).body;
  let { token, needsProfile } = (await guest.post('/auth/login', { provider: 'kakao', identityToken })).body;
  if (needsProfile)
    ({ token } = (await clientOf(server, token).post('/auth/profile', { birthYear: 1990, nickname: subject })).body);
  if (!token) throw new Error(`${subject} could not sign in`);
  return { token: token as string, ...clientOf(server, token) };
}
