import { existsSync, mkdtempSync, readdirSync, rmSync, symlinkSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MEDIA_LIMITS } from '@waterspot/core/media/rules';
import { DAY_MS } from '@waterspot/core/seoulTime';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { UPLOAD_LIMITS } from '../src/media/allowance';
import { attachMedia, releaseMedia } from '../src/media/attach';
import { incomingDir, mediaDir, setAsideDir } from '../src/media/folder';
import { takingTurns } from '../src/media/turns';
import { writeSpots } from '../src/spots/writeSpots';
import { locatedVideoBytes, photoBytes, sendFile, uploadPhoto, uploadVideo, videoBytes } from './support/media';
import { addMember, clientOf, type TestMember } from './support/members';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
let member: TestMember;
beforeEach(async () => {
  server = await startTestServer();
  member = await addMember(server);
});
afterEach(() => server.close());

const download = async (path: string) => Buffer.from(await (await fetch(`${server.url}/media/${path}`)).arrayBuffer());
const statusOf = async (path: string) => (await clientOf(server).get(`/media/${path}`)).status;
const storedFiles = () => readdirSync(mediaDir(server.context.settings)).filter((name) => name !== 'incoming');
const post = (id: string) => ({ type: 'post', id }) as const;
const attach = (itemId: string, ids: string[], ownerId = member.id) =>
  server.context.db.transaction().execute((trx) => attachMedia(trx, { ownerId, item: post(itemId), ids }));

describe('photos', () => {
  test('come back upright, within 2048 pixels and without their location', async () => {
    const sent = await photoBytes({ width: 4000, height: 3000, orientation: 6 });
    expect((await sharp(sent).metadata()).exif).toBeDefined();
    const { status, body, text } = await sendFile(member, sent, 'image/jpeg');
    expect([status, body]).toMatchObject([201, { kind: 'photo', width: 1536, height: 2048, durationS: null }]);
    expect(text).not.toContain(member.id);

    for (const [path, height] of [
      [body.id, 2048],
      [`${body.id}/thumbnail`, 480],
    ] as const) {
      const found = await sharp(await download(path)).metadata();
      expect(found).toMatchObject({ format: 'jpeg', height });
      expect([found.exif, found.xmp, found.iptc]).toEqual([undefined, undefined, undefined]);
    }
  });

  test('are checked with the server on every use, and kept out of shared caches', async () => {
    const path = `/media/${await uploadPhoto(member)}`;
    const { headers } = await member.get(path);
    expect([headers.get('cache-control'), headers.get('content-type')]).toEqual(['private, no-cache', 'image/jpeg']);
    const again = await server.api.inject({ url: path, headers: { 'if-none-match': headers.get('etag')! } });
    expect(again.statusCode).toBe(304);
  });
});

describe('videos', () => {
  test('keep their picture and sound, and lose their location and data track', async () => {
    const sent = locatedVideoBytes();
    const marks = ['+37.1234', 'ISO6709', 'tmcd'];
    expect(marks.filter((mark) => sent.includes(mark))).toEqual(marks);
    const { body } = await sendFile(member, sent, 'video/quicktime');
    const kept = await download(body.id);
    expect(marks.filter((mark) => kept.includes(mark))).toEqual([]);
    const tracks = await new Input({ source: new BufferSource(kept), formats: ALL_FORMATS }).getTracks();
    expect(await Promise.all(tracks.map((track) => track.getCodec()))).toEqual(['avc', 'aac']);
  });

  test('stay upright', async () => {
    const { body } = await sendFile(member, await videoBytes(1, 90), 'video/mp4');
    expect(body).toMatchObject({ kind: 'video', width: 64, height: 96 });
  });

  test('pass under 10.1 seconds and are refused from there', async () => {
    expect((await sendFile(member, await videoBytes(10.07), 'video/mp4')).status).toBe(201);
    for (const seconds of [10.1, 11]) {
      const { status, body } = await sendFile(member, await videoBytes(seconds), 'video/mp4');
      expect([status, body.code]).toEqual([400, 'video_too_long']);
    }
  });

  test('are served by range', async () => {
    const id = await uploadVideo(member);
    const whole = await download(id);
    const part = await fetch(`${server.url}/media/${id}`, { headers: { range: 'bytes=100-199' } });
    expect([part.status, part.headers.get('content-type')]).toEqual([206, 'video/mp4']);
    expect(part.headers.get('content-range')).toBe(`bytes 100-199/${whole.length}`);
    expect(Buffer.from(await part.arrayBuffer())).toEqual(whole.subarray(100, 200));
    expect((await member.get(`/media/${id}`, undefined, { range: 'bytes=9999999-' })).status).toBe(416);
  });
});

describe('refusals', () => {
  const half = (bytes: Buffer) => bytes.subarray(0, Math.floor(bytes.length * 0.6));
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const huge = () => sharp({ create: { width: 9000, height: 8000, channels: 3, background: 'white' } }).jpeg();

  test.each<[string, () => Buffer | Promise<Buffer>, string, number, string]>([
    ['an empty photo', () => Buffer.alloc(0), 'image/jpeg', 415, 'media_unreadable'],
    ['an empty video', () => Buffer.alloc(0), 'video/mp4', 415, 'media_unreadable'],
    ['a drawing that could hold a script', () => svg, 'image/svg+xml', 415, 'media_unreadable'],
    ['a photo called a video', photoBytes, 'video/mp4', 415, 'media_unreadable'],
    ['a cut photo', async () => half(await photoBytes({ width: 2000 })), 'image/jpeg', 415, 'media_unreadable'],
    ['a cut video', async () => half(await videoBytes(5)), 'video/mp4', 415, 'media_unreadable'],
    ['too many pixels', () => huge().toBuffer(), 'image/jpeg', 413, 'media_too_large'],
    ['too many bytes', () => Buffer.alloc(MEDIA_LIMITS.photoBytes + 1), 'image/jpeg', 413, 'media_too_large'],
  ])('%s is refused and leaves nothing behind', async (_, bytes, type, status, code) => {
    expect(await sendFile(member, await bytes(), type)).toMatchObject({ status, body: { code } });
    expect(readdirSync(incomingDir(server.context.settings))).toEqual([]);
    expect(await server.context.db.selectFrom('media').selectAll().execute()).toEqual([]);
  });

  test('an upload needs a member and a file', async () => {
    expect((await sendFile(clientOf(server), await photoBytes(), 'image/jpeg')).status).toBe(401);
    expect((await member.post('/media', new FormData())).status).toBe(400);
    expect((await member.post('/media', { file: 'text' })).status).toBe(400);
    const cutShort = await server.api.inject({
      method: 'POST',
      url: '/media',
      headers: { authorization: `Bearer ${member.token}`, 'content-type': 'multipart/form-data; boundary=x' },
      payload: '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    });
    expect(cutShort.statusCode).toBe(400);
  });

  test('unused uploads count against their member until they are attached', async () => {
    const id = await uploadPhoto(member);
    await server.context.db.updateTable('media').set({ bytes: UPLOAD_LIMITS.waitingBytes }).execute();
    expect((await sendFile(member, await photoBytes(), 'image/jpeg')).body.code).toBe('too_many_uploads');
    await attach('a', [id]);
    expect((await sendFile(member, await photoBytes(), 'image/jpeg')).status).toBe(201);
  });
});

describe('attaching', () => {
  test("refuses another member's upload", async () => {
    const other = await addMember(server);
    await expect(attach('a', [await uploadPhoto(member)], other.id)).rejects.toMatchObject({
      code: 'media_unavailable',
    });
  });

  test('a file stops working when its item lets go of it, and is then erased', async () => {
    const [first, second] = [await uploadPhoto(member), await uploadPhoto(member)];
    await attach('a', [first, second]);
    await attach('a', [second]);
    expect(await Promise.all([first, `${first}/thumbnail`, second].map(statusOf))).toEqual([404, 404, 200]);
    await expect(attach('a', [first])).rejects.toMatchObject({ code: 'media_unavailable' });

    await releaseMedia(server.context.db, post('a'));
    expect(await statusOf(second)).toBe(404);
    await server.context.chores.run();
    expect(storedFiles()).toEqual([]);
  });

  test('a file on two items lasts as long as either', async () => {
    const id = await uploadPhoto(member);
    await attach('a', [id]);
    await attach('b', [id]);
    await releaseMedia(server.context.db, post('a'));
    expect(await statusOf(id)).toBe(200);
    await releaseMedia(server.context.db, post('b'));
    expect(await statusOf(id)).toBe(404);
  });
});

describe('the media folder', () => {
  test.runIf(existsSync('/dev/shm'))('may be on a disk of its own', async () => {
    const elsewhere = mkdtempSync('/dev/shm/spots-test-');
    onTestFinished(() => rmSync(elsewhere, { recursive: true }));
    symlinkSync(elsewhere, mediaDir(server.context.settings));
    expect(await statusOf(await uploadPhoto(member))).toBe(200);
  });

  test('fails the health check while it cannot be written', async () => {
    const path = mediaDir(server.context.settings);
    writeFileSync(path, '');
    expect(await server.get('/health')).toMatchObject({ status: 503, body: { code: 'storage_unavailable' } });
    rmSync(path);
    server.clock.advance(1000);
    expect((await server.get('/health')).status).toBe(200);
  });
});

describe('clean-up', () => {
  test('erases unattached and half-received uploads after a day, and nothing else', async () => {
    const [attached, unattached] = [await uploadVideo(member), await uploadPhoto(member)];
    await attach('a', [attached]);
    const { settings, chores } = server.context;
    const inMedia = (name: string) => join(mediaDir(settings), name);
    const arriving = `p${'1'.repeat(25)}.jpg`;
    for (const name of [arriving, 'notes.txt', 'incoming/half']) writeFileSync(inMedia(name), '');
    await chores.run();
    expect(await statusOf(unattached)).toBe(200);

    server.clock.advance(DAY_MS + 60_000);
    utimesSync(inMedia(arriving), new Date(server.clock.now()), new Date(server.clock.now()));
    await chores.run();
    expect(storedFiles().sort()).toEqual(['notes.txt', arriving, `${attached}.mp4`]);
    expect(readdirSync(incomingDir(settings))).toEqual([]);
  });

  test('sets files without a row aside for 30 days, says so, and brings back those whose rows return', async () => {
    const [returning, lost] = [await uploadPhoto(member), await uploadVideo(member)];
    const { db, settings, chores } = server.context;
    const rows = await db.deleteFrom('media').returningAll().execute();
    const after = async (days: number) => {
      server.clock.advance(days * DAY_MS);
      await chores.run();
      return readdirSync(setAsideDir(settings));
    };
    expect(await after(2)).toHaveLength(3);
    expect(server.logs.map((line) => JSON.parse(line))).toContainEqual(expect.objectContaining({ files: 3 }));
    expect(await after(29)).toHaveLength(3);

    const row = rows.find(({ id }) => id === returning)!;
    await db
      .insertInto('media')
      .values({ ...row, status: 'attached' })
      .execute();
    await attach('a', [returning]);
    expect(await after(0)).toEqual([`${lost}.mp4`]);
    expect(await Promise.all([returning, `${returning}/thumbnail`].map(statusOf))).toEqual([200, 200]);
    expect(await after(2)).toEqual([]);
  });

  test('sets aside an unattached upload from before the start, which a newer database may have attached', async () => {
    const id = await uploadVideo(member);
    server.clock.advance(2 * DAY_MS);
    await server.restart();
    await server.context.chores.run();
    expect(await statusOf(id)).toBe(404);
    expect(readdirSync(setAsideDir(server.context.settings))).toEqual([`${id}.mp4`]);
  });

  test("drops a leaving member's unattached uploads", async () => {
    const ids = [await uploadPhoto(member), await uploadPhoto(member), await uploadPhoto(await addMember(server))];
    await attach('a', [ids[0]!]);
    const { context } = server;
    await writeSpots(context, (writer) => context.events.require('memberLeaving', { writer, userId: member.id }));
    expect(await Promise.all(ids.map(statusOf))).toEqual([200, 404, 200]);
  });
});

test('members take turns at the decoder, one job at a time, and a failure gives up its turn', async () => {
  const inTurn = takingTurns();
  const steps: string[] = [];
  const job = (owner: string) => async () => {
    steps.push(owner);
    await new Promise(setImmediate);
    steps.push('.');
    throw new Error('Refused');
  };
  await Promise.allSettled([...'aaabc'].map((owner) => inTurn(owner, job(owner))));
  expect(steps.join('')).toBe('a.b.c.a.a.');
});
