import { expect, onTestFinished, test } from 'vitest';
import { addMember, clientOf } from './support/members';
import { startTestServer } from './support/server';

/** A hundredth of the real rates: a member has 12 reads and 2 writes, and an address 120 and 6. */
async function strictServer() {
  const server = await startTestServer({ env: { RATE_LIMIT_FACTOR: '0.01' } });
  onTestFinished(server.close);
  return server;
}

async function statuses(count, call) {
  const seen = [];
  for (let turn = 0; turn < count; turn++) seen.push((await call()).status);
  return seen;
}

const POST = { category: 'free', title: 'title', body: 'body' };

test("a member's writes are limited without touching their reads or another member at the same address", async () => {
  const server = await strictServer();
  const [busy, other] = [await addMember(server), await addMember(server)];
  expect(await statuses(3, () => busy.post('/posts', POST))).toEqual([201, 201, 429]);
  const { body, headers } = await busy.post('/posts', POST);
  expect(body.code).toBe('too_many_requests');
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await busy.get('/posts')).body.items).toHaveLength(2);
  expect((await other.post('/posts', POST)).status).toBe(201);
});

test('an address that has used up its reads refuses guests and made-up tokens, but not a member', async () => {
  const server = await strictServer();
  const member = await addMember(server);
  expect((await statuses(121, () => clientOf(server).get('/catalogue'))).slice(-2)).toEqual([200, 429]);
  expect((await clientOf(server, 'made-up').get('/catalogue')).status).toBe(429);
  expect((await clientOf(server).get('/catalogue', undefined, { 'x-forwarded-for': '127.0.0.9' })).status).toBe(429);
  expect((await statuses(13, () => member.get('/catalogue'))).slice(-2)).toEqual([200, 429]);
});

test('an overlong address and an oversized body are refused with their limits', async () => {
  const server = await strictServer();
  const member = await addMember(server);
  expect(await member.get(`/spots?x=${'a'.repeat(2048)}`)).toMatchObject({
    status: 414,
    body: { code: 'uri_too_long' },
  });
  expect(await member.post('/posts', { ...POST, body: 'a'.repeat(70_000) })).toMatchObject({
    status: 413,
    body: { code: 'payload_too_large' },
  });
});
