import { expect, test } from 'vitest';
import { fiftyAtOnce, statusCounts, valleyServer } from './support/visits';

test("favorites are a member's own, newest first, and safe to set twice", async () => {
  const { server, spotId, ana, bo, guest } = await valleyServer();
  const later = (await server.addSpots([{}]))[0]!.id;
  const listed = async () => (await ana.get('/favorites')).body.spotIds;

  expect(statusCounts(await fiftyAtOnce(() => ana.put(`/favorites/${spotId}`)))).toEqual({ 204: 50 });
  server.clock.advance(1);
  await ana.put(`/favorites/${later}`);
  await bo.delete(`/favorites/${later}`);
  expect(await listed()).toEqual([later, spotId]);
  expect((await bo.get('/favorites')).body.spotIds).toEqual([]);
  expect((await guest.get('/favorites')).status).toBe(401);
  expect((await ana.put('/favorites/nowhere')).status).toBe(404);

  expect((await ana.delete(`/favorites/${later}`)).status).toBe(204);
  expect(await listed()).toEqual([spotId]);
});

test('a hidden spot leaves the favorites until it is restored', async () => {
  const { server, spotId, ana } = await valleyServer();
  await ana.put(`/favorites/${spotId}`);
  await server.updateSpot(spotId, { hidden: true });
  expect((await ana.get('/favorites')).body.spotIds).toEqual([]);
  await server.updateSpot(spotId, { hidden: false });
  expect((await ana.get('/favorites')).body.spotIds).toEqual([spotId]);
});
