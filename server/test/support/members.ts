import { startSession } from '../../src/accounts/sessions';
import { randomId } from '../../src/ids';
import type { TestServer } from './server';

/** What these helpers need of a server, which may be running in another process. */
export interface Site extends Pick<TestServer, 'url' | 'addSpots'> {
  context: Pick<TestServer['context'], 'db' | 'now'>;
}

/** Calls the API over HTTP, as a guest when there is no token. */
export function clientOf(server: Pick<TestServer, 'url'>, token?: string) {
  const call =
    (method: string) =>
    async <T = any>(path: string, body?: unknown, headers: Record<string, string> = {}) => {
      const json = body !== undefined && !(body instanceof FormData);
      const response = await fetch(server.url + path, {
        method,
        body: json ? JSON.stringify(body) : (body as FormData | undefined),
        headers: {
          ...(json && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const text = await response.text();
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        text,
        body: (isJson ? JSON.parse(text) : undefined) as T,
      };
    };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH'), delete: call('DELETE') };
}

export type TestMember = Awaited<ReturnType<typeof addMember>>;

/** A signed-in member, made directly. The tests of accounts go through the sign-in itself. */
export async function addMember(
  server: Site,
  { nickname = `t${randomId(8)}`, role = 'member' as 'member' | 'operator' } = {},
) {
  const { db, now } = server.context;
  const id = randomId();
  const profile = { id, provider: 'kakao' as const, nickname, role };
  await db
    .insertInto('users')
    .values({
      ...profile,
      subject: id,
      nicknameKey: nickname.toLowerCase(),
      birthYear: 1990,
      notifyComments: 1,
      notifyChat: 1,
      createdAt: now(),
    })
    .execute();
  const token = await startSession(db, id, now());
  return { ...profile, token, ...clientOf(server, token) };
}

export const addMembers = (server: Site, count: number) =>
  Promise.all(Array.from({ length: count }, () => addMember(server)));
