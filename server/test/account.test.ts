import { DAY_MS } from '@waterspot/core/seoulTime';
import { describe, expect, it } from 'vitest';
import { accountsOf } from '../src/accounts/returning';
import { buildServer } from '../src/http/server';
import { clientOf } from './support/members';
import { APPLE_KEY } from './support/providers';
import { serverWithProviders } from './support/signIn';

it('changes one alert switch at a time, and nothing else', async () => {
  const otter = await (await serverWithProviders()).register('otter');
  expect((await otter.patch('/me', { notifyChat: false })).body).toMatchObject({
    notifyChat: false,
    notifyComments: true,
  });
  expect((await otter.patch('/me', { notifyComments: false })).body).toMatchObject({
    notifyChat: false,
    notifyComments: false,
  });
  for (const body of [{}, { role: 'operator' }, { notifyChat: 'yes' }])
    expect((await otter.patch('/me', body)).status).toBe(400);
});

it('signs out one phone and leaves the other', async () => {
  const { server, register, logIn } = await serverWithProviders();
  const ended: string[] = [];
  server.context.events.on('sessionEnded', ({ sessionId }) => ended.push(sessionId));
  const first = await register('otter');
  const second = clientOf(server, (await logIn('sub-otter')).body.token);
  expect((await first.post('/auth/logout')).status).toBe(204);
  expect([(await first.get('/me')).status, (await second.get('/me')).status, ended.length]).toEqual([401, 200, 1]);
});

describe('deleting an account', () => {
  it('erases what is personal, every session and the blocks both ways', async () => {
    const { server, register, logIn, users } = await serverWithProviders();
    const { db, events } = server.context;
    const [otter, seal] = [await register('otter'), await register('seal')];
    const otherPhone = clientOf(server, (await logIn('sub-otter')).body.token);
    await db
      .insertInto('blocks')
      .values([
        { blockerId: otter.id, blockedId: seal.id, createdAt: 1 },
        { blockerId: seal.id, blockedId: otter.id, createdAt: 1 },
      ])
      .execute();
    const left: string[] = [];
    events.on('memberLeft', ({ userId }) => left.push(userId));

    expect((await otter.delete('/me')).status).toBe(204);
    expect(left).toEqual([otter.id]);
    expect((await otherPhone.get('/me')).status).toBe(401);
    expect(await db.selectFrom('blocks').selectAll().execute()).toEqual([]);
    expect(await db.selectFrom('sessions').select('userId').execute()).toEqual([{ userId: seal.id }]);
    const row = (await users()).find(({ id }) => id === otter.id);
    expect(row).toMatchObject({ deleted: 1, birthYear: null, pushToken: null });
    expect(JSON.stringify([row, await db.selectFrom('departures').selectAll().execute()])).not.toContain('otter');
  });

  it('erases nothing when one part fails', async () => {
    const { server, register } = await serverWithProviders();
    const otter = await register('otter');
    server.context.events.on('memberLeaving', () => Promise.reject(new Error('Disk full')));
    expect((await otter.delete('/me')).status).toBe(500);
    expect((await otter.get('/me')).body.nickname).toBe('otter');
  });

  it('takes simultaneous requests as one', async () => {
    const otter = await (await serverWithProviders()).register('otter');
    const replies = await Promise.all(Array.from({ length: 10 }, () => otter.delete('/me')));
    expect(new Set([...replies.map(({ status }) => status), 401])).toEqual(new Set([204, 401]));
  });

  it('resets no mute or limit for 30 days, and then forgets', async () => {
    const { server, register, users } = await serverWithProviders();
    const { db, chores } = server.context;
    const muted = async ({ id }: { id: string }) => (await users()).find((user) => user.id === id)?.muted;
    const first = await register('otter');
    await db.updateTable('users').set({ muted: 1 }).execute();
    await first.delete('/me');
    const second = await register('otter');
    await second.delete('/me');
    server.clock.advance(29 * DAY_MS);
    await chores.run();
    const [third, stranger] = [await register('otter'), await register('seal')];
    expect((await accountsOf(db, third.id)).sort()).toEqual([first.id, second.id, third.id].sort());
    expect([await muted(third), await muted(stranger), await accountsOf(db, stranger.id)]).toEqual([
      1,
      0,
      [stranger.id],
    ]);

    await third.delete('/me');
    server.clock.advance(30 * DAY_MS);
    await chores.run();
    expect(await db.selectFrom('departures').selectAll().execute()).toEqual([]);
    expect(await muted(await register('otter'))).toBe(0);
  });
});

describe("Apple's token", () => {
  it('is exchanged at sign-in and revoked at deletion', async () => {
    const { register, providers, users } = await serverWithProviders({ env: APPLE_KEY });
    await (await register('otter', 'apple', { authorizationCode: 'sub-otter' })).delete('/me');
    expect(providers.revoked).toEqual(['refresh-sub-otter']);
    expect(await users()).toMatchObject([{ appleRefreshToken: null }]);
  });

  it("is taken at a later sign-in too, but never from someone else's code", async () => {
    const { register, logIn, users } = await serverWithProviders({ env: APPLE_KEY });
    await register('otter', 'apple', { authorizationCode: 'sub-seal' });
    expect(await users()).toMatchObject([{ appleRefreshToken: null }]);
    await logIn('sub-otter', 'apple', { authorizationCode: 'sub-otter' });
    expect(await users()).toMatchObject([{ appleRefreshToken: 'refresh-sub-otter' }]);
  });

  it('does not hold up a deletion when Apple is down, and is revoked once Apple is back', async () => {
    const { server, register, providers } = await serverWithProviders({ env: APPLE_KEY });
    const otter = await register('otter', 'apple', { authorizationCode: 'sub-otter' });
    providers.down = true;
    expect((await otter.delete('/me')).status).toBe(204);
    expect(server.logs.join()).toContain('Could not revoke an Apple token');
    providers.down = false;
    server.clock.advance(DAY_MS);
    await server.context.chores.run();
    expect(providers.revoked).toEqual(['refresh-sub-otter']);
    expect(await server.context.db.selectFrom('appleRevocations').selectAll().execute()).toEqual([]);
  });

  it('needs the whole key or none of it', async () => {
    const { server, register, users } = await serverWithProviders();
    await register('otter', 'apple', { authorizationCode: 'sub-otter' });
    expect(await users()).toMatchObject([{ appleRefreshToken: null }]);
    const { db, settings } = server.context;
    await expect(buildServer({ db, settings: { ...settings, APPLE_TEAM_ID: 'TEAM123456' } })).rejects.toThrow(
      'APPLE_KEY_ID',
    );
  });
});
