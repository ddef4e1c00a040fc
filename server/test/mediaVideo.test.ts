import { readFileSync } from 'node:fs';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { sendFile, videoBytes } from './support/media';
import { addMember, type TestMember } from './support/members';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
let member: TestMember;
beforeEach(async () => {
  server = await startTestServer();
  member = await addMember(server);
});
afterEach(() => server.close());

/** Twenty seconds of H.264 and AAC: 10 frames a second, and a key frame every second. */
const SOURCE = readFileSync(new URL('fixtures/twentySeconds.mp4', import.meta.url));

function numbers(...values: number[]) {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, at) => bytes.writeUInt32BE(value, 4 * at));
  return bytes;
}

/** Gives each box of a type another content. The index must follow the frames, whose positions then stay. */
function rewritten(bytes: Buffer, type: string, content: (old: Buffer, index: number) => Buffer, seen = [0]): Buffer {
  const boxes: Buffer[] = [];
  for (let at = 0; at < bytes.length; at += bytes.readUInt32BE(at)) {
    const name = bytes.toString('latin1', at + 4, at + 8);
    let inner = bytes.subarray(at + 8, at + bytes.readUInt32BE(at));
    if (name === type) inner = content(inner, seen[0]!++);
    if (['moov', 'trak', 'edts', 'mdia', 'minf', 'stbl'].includes(name)) inner = rewritten(inner, type, content, seen);
    boxes.push(numbers(inner.length + 8), Buffer.from(name, 'latin1'), inner);
  }
  return Buffer.concat(boxes);
}

/** As an editor trims without encoding: every frame stays, and the edit list names the seconds to show. */
const showing = (...parts: [from: number, to: number][]) =>
  rewritten(SOURCE, 'elst', (old, track) => {
    const [scale, delay] = [[10_240, 8000][track]!, old.readUInt32BE(12)];
    const edits = parts.flatMap(([from, to]) => [Math.round((to - from) * 1000), delay + from * scale, 0x10000]);
    return numbers(0, parts.length, ...edits);
  });

async function tracksOf(bytes: Uint8Array) {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const tracks = [];
  for (const track of await input.getTracks()) {
    const packets = [];
    for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
    tracks.push(packets.map(({ timestamp, data }) => ({ timestamp, data: Buffer.from(data).toString('hex') })));
  }
  return tracks;
}

test.each<[string, [number, number][], number, number]>([
  ['at key frames', [[12, 15]], 12, 15],
  ['between key frames', [[12.5, 16]], 12, 16],
  ['with no key frame to spare', [[12.25, 13.25]], 12, 13.25],
  [
    'in two adjoining edits',
    [
      [2, 4],
      [4, 7],
    ],
    2,
    7,
  ],
])('a clip trimmed %s keeps only the frames that it needs', async (_, parts, from, to) => {
  const { status, body } = await sendFile(member, showing(...parts), 'video/mp4');
  expect(status).toBe(201);
  expect(body.durationS).toBeCloseTo(to - Math.max(from, parts[0]![0]), 1);
  const stored = await tracksOf(new Uint8Array(await (await fetch(`${server.url}/media/${body.id}`)).arrayBuffer()));
  const [frames] = await tracksOf(SOURCE);
  const first = frames!.findIndex(({ data }) => data === stored[0]![0]!.data);
  const kept = frames!.slice(first, first + stored[0]!.length).map(({ timestamp }) => timestamp);
  expect(Math.min(...kept)).toBeCloseTo(from);
  // A frame may be built from one just after it.
  expect(Math.max(...kept)).toBeGreaterThan(to - 0.15);
  expect(Math.max(...kept)).toBeLessThan(to + 0.4);
  const sound = stored[1]!.map(({ timestamp }) => timestamp);
  expect(Math.max(...sound) - Math.min(...sound)).toBeLessThan(to - from + 0.4);
});

test('a clip with footage cut from its middle is refused, since that would be shown', async () => {
  const { status, body } = await sendFile(member, showing([0, 2], [5, 7]), 'video/mp4');
  expect([status, body.message]).toEqual([415, expect.stringContaining('cut from its middle')]);
});

test.each([
  ['an index too large to read', 'stts', 4_000_000],
  ['an index too large to hold', 'stts', 2_000_000],
])('a video with %s is refused, and the next one passes', async (_, type, entries) => {
  const swollen = rewritten(SOURCE, type, (old, track) =>
    track > 0 ? old : Buffer.concat([numbers(0, entries), Buffer.alloc(8 * entries, numbers(1, 1))]),
  );
  expect(await sendFile(member, swollen, 'video/mp4')).toMatchObject({
    status: 413,
    body: { code: 'media_too_large' },
  });
  expect((await sendFile(member, await videoBytes(1), 'video/mp4')).status).toBe(201);
});
