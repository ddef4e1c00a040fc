import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMember, clientOf } from './support/members';
import { ROUTES, send, thingsOf } from './support/routeTable';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('the table holds every route, and the OpenAPI document describes each', async () => {
  const { paths } = (await server.get('/openapi.json')).body;
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { summary }]) => [`${method.toUpperCase()} ${path}`, typeof summary]),
  );
  expect(Object.fromEntries(described)).toEqual(
    Object.fromEntries(Object.keys(ROUTES).map((route) => [route, 'string'])),
  );
});

test.each(Object.entries(ROUTES))(
  '%s as guest, other member, owner and operator',
  async (route, [expected, prepare]) => {
    const statuses = [];
    for (const role of ['guest', 'other', 'owner', 'operator']) {
      const owner = await addMember(server);
      const stranger =
        role === 'guest' ? undefined : await addMember(server, { role: role === 'operator' ? role : 'member' });
      const caller = role === 'owner' ? owner : stranger;
      const call = (await prepare?.(thingsOf(server, owner, caller))) ?? {};
      statuses.push((await send(caller ?? clientOf(server), route, call)).status);
    }
    expect(statuses).toEqual(expected);
  },
);
