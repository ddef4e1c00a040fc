import { expect, test } from 'vitest';
import { installation } from './support/cli';
import { installFirstRelease } from './support/firstRelease';

test('of the reviews that one person left of a spot by rejoining under 0.1.0, the last counts and all stay', async () => {
  const { env, start } = await installation();
  const db = await installFirstRelease(env);
  const honest = await db.selectFrom('reviews').selectAll().executeTakeFirstOrThrow();
  const user = await db.selectFrom('users').selectAll().executeTakeFirstOrThrow();
  for (const [n, stars] of [1, 1, 2].entries()) {
    const [id, deleted] = [`returner${n}`, n < 2 ? 1 : 0];
    const name = deleted ? null : id;
    await db
      .insertInto('users')
      .values({ ...user, id, deleted, subject: name, nickname: name, nicknameKey: name })
      .execute();
    await db
      .insertInto('reviews')
      .values({ ...honest, id: `z${n}`, authorId: id, stars, mediaIds: '[]' })
      .execute();
    if (!deleted) continue;
    const departure = { userId: id, identityHash: 'same', leftAt: Date.now(), returnedAs: 'returner2' };
    await db.insertInto('departures').values(departure).execute();
  }
  const head = await db.selectFrom('catalogueHead').selectAll().executeTakeFirstOrThrow();
  await db.updateTable('spots').set({ ratingCount: 4, ratingAvg: 2 }).execute();
  await db.destroy();

  const server = await start(['try']);
  const rating = { ratingCount: 2, ratingAvg: (honest.stars + 2) / 2 };
  expect(await server.get(`/spots/${honest.spotId}`)).toMatchObject(rating);
  expect((await server.get(`/spots/${honest.spotId}/reviews`)).items).toHaveLength(4);
  const { rows } = await server.get(`/catalogue?epoch=${head.epoch}&since=${head.revision}`);
  expect(rows.map(([id]) => id)).toContain(honest.spotId);
});
