import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { DAY_MS } from '@waterspot/core/seoulTime';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { UPLOAD_LIMITS, uploadPlaces } from '../src/media/allowance';
import { incomingDir } from '../src/media/folder';
import { STALLED } from '../src/media/receive';
import { photoBytes, sendFile, uploadPhoto } from './support/media';
import { addMember, type TestMember } from './support/members';
import { startTestServer, type TestServer } from './support/server';
import { signUp } from './support/signUp';

let server: TestServer;
let member: TestMember;
beforeEach(async () => {
  server = await startTestServer();
  member = await addMember(server);
});
afterEach(async () => {
  vi.useRealTimers();
  await server.close();
});

describe('photos', () => {
  const blank = (width: number, height: number, channels: 3 | 4 = 3) =>
    sharp({ create: { width, height, channels, background: 'teal' } });

  test.each([
    ['a JPEG', () => blank(8000, 8000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' })],
    ['a PNG', () => blank(6000, 6000, 4).toColourspace('rgb16').png({ progressive: true, compressionLevel: 1 })],
  ])('%s that takes too much memory is refused, and a 48-megapixel photo passes', async (_, image) => {
    const { status, body } = await sendFile(member, await image().toBuffer(), 'image/jpeg');
    expect([status, body.code]).toEqual([413, 'media_too_large']);
    expect((await sendFile(member, await blank(8064, 6048).jpeg().toBuffer(), 'image/jpeg')).status).toBe(201);
  });

  test('a JPEG with stray bytes between its parts passes', async () => {
    const clean = await blank(320, 240).jpeg().toBuffer();
    const at = clean.indexOf(Buffer.from([0xff, 0xda]));
    const sent = Buffer.concat([clean.subarray(0, at), Buffer.from([1, 2, 3]), clean.subarray(at)]);
    await expect(sharp(sent).toBuffer()).rejects.toThrow('extraneous bytes');
    expect((await sendFile(member, sent, 'image/jpeg')).status).toBe(201);
  });
});

test("a day's allowance holds against simultaneous uploads and a new account, and ends with the Korean day", async () => {
  server.clock.set('2027-07-17T23:00:00+09:00');
  const person = await signUp(server, 'eager');
  await uploadPhoto(person);
  const { dailyBytes, leastCountedBytes } = UPLOAD_LIMITS;
  await server.context.db
    .updateTable('uploadTotals')
    .set({ bytes: dailyBytes - 2 * leastCountedBytes })
    .execute();
  const photo = await photoBytes();
  const replies = await Promise.all(Array.from({ length: 5 }, () => sendFile(person, photo, 'image/jpeg')));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 429, 429, 429]);

  await person.delete('/me');
  const returned = await signUp(server, 'eager');
  await server.context.chores.run();
  const { body, headers } = await sendFile(returned, photo, 'image/jpeg');
  expect([body.code, headers.get('retry-after')]).toEqual(['upload_limit', '3600']);
  server.clock.advance(DAY_MS / 24);
  expect((await sendFile(returned, photo, 'image/jpeg')).status).toBe(201);
});

test.each([
  ['before its file', '--x'],
  ['in its file', '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc'],
])('an upload that stalls %s is cut off, and leaves nothing', async (_, sent) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${member.token}`, 'content-type': 'multipart/form-data; boundary=x' },
  });
  upload.write(sent);
  let status: number | undefined;
  upload.on('response', (response) => (status = response.resume().statusCode));
  const closed = once(upload, 'close');
  while (status === undefined) await vi.advanceTimersByTimeAsync(STALLED.ms);
  await closed;
  expect(status).toBe(408);
  expect(readdirSync(incomingDir(server.context.settings))).toEqual([]);
});

test('a few members cannot take every place', async () => {
  const inPlace = uploadPlaces();
  for (let at = 0; at < 13 * 16; at++) inPlace(`slow ${at % 13}`, () => new Promise(() => {})).catch(() => {});
  expect(await inPlace('another', async () => 'stored')).toBe('stored');
});
