import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { OperatorError } from '../src/errors';
import { readSpotFile } from '../src/import/readSpotFile';
import { photoBytes, sendFile, videoBytes } from './support/media';
import { addMember, clientOf } from './support/members';
import { ROUTES, send, thingsOf } from './support/routeTable';
import { scratchFolder } from './support/scratch';
import { startTestServer, type TestServer } from './support/server';
import { openSocket } from './support/sockets';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const AWKWARD = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '_',
    "'",
    '" or 1=1 --',
    '<b>',
    '${x}',
    '__proto__',
    'constructor',
    '🌊'.repeat(99),
  ],
  ...[
    '-1',
    '1e400',
    'NaN',
    '2147483648',
    '9007199254740993',
    '0000-00-00',
    '2027-02-30',
    '9999-12-31',
    'a'.repeat(300),
  ],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, true, null, [], {}, [null], [[]], { toString: 1 }],
];
const odd = fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));
const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/** Every way to put `value` in place of one part of a good body. */
function spoiled(good, value) {
  if (typeof good !== 'object' || good === null) return [value];
  const inside = Object.keys(good).flatMap((key) =>
    spoiled(good[key], value).map((part) =>
      Object.assign(Array.isArray(good) ? [...good] : { ...good }, { [key]: part }),
    ),
  );
  return [value, ...inside];
}

function spoiledCalls(good, value) {
  const withText = (part, key) => Object.assign(structuredClone(part), { [key]: asText(value) });
  return [
    ...Object.keys(good.ids ?? []).map((key) => ({ ...good, ids: withText(good.ids, key) })),
    ...[...Object.keys(good.query ?? {}), 'cursor'].map((key) => ({ ...good, query: withText(good.query ?? {}, key) })),
    ...(good.body === undefined
      ? []
      : spoiled(good.body instanceof FormData ? null : good.body, value).map((body) => ({ ...good, body }))),
  ];
}

test.each(Object.entries(ROUTES))('%s answers odd input with no 500', async (route, [, prepare]) => {
  const member = await addMember(server, { role: 'operator' });
  const good = (await prepare?.(thingsOf(server, member, member))) ?? {};
  const client = route === 'POST /auth/profile' ? await newcomer(member) : member;
  for (const value of [...AWKWARD, ...fc.sample(odd, 12)]) {
    const calls = spoiledCalls(good, value);
    const replies = await Promise.all(calls.map((call) => send(client, route, call)));
    for (const [at, { status, body }] of replies.entries()) {
      expect(status, JSON.stringify(calls[at]) + server.logs.at(-1)).toBeLessThan(500);
      if (status >= 400) expect(body).toEqual({ code: expect.any(String), message: expect.any(String) });
    }
  }
});

async function newcomer(member) {
  const identity = await thingsOf(server, member, member).identity();
  return clientOf(server, (await clientOf(server).post('/auth/login', { provider: 'kakao', ...identity })).body.token);
}

test('deeply nested and broken JSON are refused', async () => {
  const { token } = await addMember(server);
  for (const body of ['['.repeat(30_000) + ']'.repeat(30_000), '{"title":', '{"__proto__":{}}']) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', 'idempotency-key': 'k' };
    expect((await server.get('/posts', { method: 'POST', body, headers })).status).toBe(400);
  }
});

test('every socket event answers odd input, and the socket still works', async () => {
  const good = { join: { roomId: '11' }, leave: {}, message: { roomId: '11', text: 'hi', mediaId: null, key: 'k' } };
  for (const value of [...AWKWARD, ...fc.sample(odd, 12)]) {
    const { ask, join } = await openSocket(server, await addMember(server));
    for (const [event, payload] of Object.entries(good)) {
      for (const sent of spoiled(payload, value)) expect((await ask(event, sent)).code).not.toBe('internal');
    }
    expect(await join()).toMatchObject({ roomId: 'nationwide' });
  }
});

const damage = fc.record({ cut: fc.nat(), flips: fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 8 }) });
function damaged(bytes, { cut, flips }) {
  const copy = Buffer.from(cut % 3 === 0 ? bytes.subarray(0, cut % bytes.length) : bytes);
  for (const [at, byte] of flips) copy[at % copy.length] = byte;
  return copy;
}

test.each([
  ['image/jpeg', () => photoBytes()],
  ['video/mp4', () => videoBytes(1)],
])('a damaged %s is taken or refused, with no 500', { timeout: 180_000 }, async (type, make) => {
  const [member, bytes] = [await addMember(server), await make()];
  for (const how of fc.sample(damage, { numRuns: 60, unbiased: true })) {
    const { status } = await sendFile(member, damaged(bytes, how), type);
    expect(status, JSON.stringify(how) + server.logs.at(-1)).toBeLessThan(500);
  }
});

test('a damaged CSV file is read or refused with a message', async () => {
  const file = join(await scratchFolder(), 'spots.csv');
  const good = Buffer.from(
    '장소명,유형,activities,위도,경도,depthM\n"명지, 계곡",계곡,play|scuba,37.9,127.4,1.5\n협재,sea,snorkel,33.39,126.24,\n',
  );
  let read = 0;
  for (const how of fc.sample(damage, { numRuns: 300, unbiased: true })) {
    await writeFile(file, damaged(good, how));
    const outcome = await readSpotFile(file, {}).catch((error) => error);
    if (outcome instanceof Error) expect(outcome).toBeInstanceOf(OperatorError);
    else read += outcome.spots.length;
  }
  expect(read).toBeGreaterThan(20);
});
