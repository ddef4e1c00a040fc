import { afterEach, beforeEach, expect, it } from 'vitest';
import { writeSpots } from '../src/spots/writeSpots';
import { addMember } from './support/members';
import { startTestServer } from './support/server';

const FUKUOKA = { lat: 33.59, lng: 130.4 };
const reason = 'Measured it myself last weekend';

let server;
let member;

beforeEach(async () => {
  server = await startTestServer();
  member = await addMember(server);
});
afterEach(() => server.close());

const ask = (spot, changes) => member.post(`/spots/${spot.id}/edit-requests`, { changes, reason });

it('refuses a new spot abroad, and says why', async () => {
  const spot = { name: 'Momochi', type: 'sea', activities: ['play'], mediaIds: ['none'], ...FUKUOKA };
  const { status, body } = await member.post('/spots', spot);
  expect([status, body.message]).toEqual([400, expect.stringContaining('outside South Korea')]);
});

it('refuses a move abroad, also by half a position or by two requests together', async () => {
  const operator = await addMember(server, { role: 'operator' });
  const approve = ({ body }) => operator.post(`/operator/edit-requests/${body.id}`, { status: 'approved' });
  const [spot] = await server.addSpots([{ lat: 36, lng: 127.5 }]);
  expect((await ask(spot, FUKUOKA)).body.code).toBe('outside_korea');
  expect((await ask(spot, { lat: 38.6 })).body.code).toBe('outside_korea');

  const [southward, eastward] = [await ask(spot, { lat: 34.6 }), await ask(spot, { lng: 129.35 })];
  expect((await approve(southward)).status).toBe(200);
  expect((await approve(eastward)).body.code).toBe('outside_korea');
  expect((await server.get(`/spots/${spot.id}`)).body).toMatchObject({ lat: 34.6, lng: 127.5 });
});

it('still opens a spot that was stored abroad, and lets it be corrected', async () => {
  const [spot] = await server.addSpots([{}]);
  await writeSpots(server.context, ({ update }) => update(spot.id, FUKUOKA));
  expect((await server.get(`/spots/${spot.id}`)).body).toMatchObject(FUKUOKA);
  expect((await ask(spot, { ...FUKUOKA, depthM: 2 })).status).toBe(201);
  expect((await ask(spot, { lat: 35.158, lng: 129.16 })).status).toBe(201);
});
