import type { FileHandle } from 'node:fs/promises';
import { cutInside, unreadable } from './refusals';

// mediabunny follows an MP4's edit list only as far as where playback starts. This reads the rest of it.

/** Where a box's content lies in the file. */
interface Span {
  start: number;
  end: number;
}

/** In seconds: how long it plays, from where in the track (null for a pause), and how fast. */
interface Edit {
  lasts: number;
  from: number | null;
  rate: number;
}

const MOST_EDITS = 1000;
/** Edits are rounded to the movie's time scale. */
const ROUNDING_S = 0.05;

async function bytesAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}

async function* boxesIn(file: FileHandle, { start, end }: Span, type: string): AsyncGenerator<Span> {
  for (let at = start; at + 8 <= end; ) {
    const header = await bytesAt(file, at, 16);
    const stated = header.readUInt32BE(0);
    const size = stated === 1 ? Number(header.readBigUInt64BE(8)) : stated || end - at;
    if (size < 8) return;
    if (header.toString('latin1', 4, 8) === type) yield { start: at + (stated === 1 ? 16 : 8), end: at + size };
    at += size;
  }
}

async function boxAt(file: FileHandle, within: Span, [type, ...deeper]: string[]): Promise<Span | undefined> {
  if (type === undefined) return within;
  for await (const box of boxesIn(file, within, type)) return boxAt(file, box, deeper);
  return undefined;
}

/** The number after a header's two dates: the time scale in `mvhd` and `mdhd`, and the track's id in `tkhd`. */
async function headerNumber(file: FileHandle, within: Span, path: string[]): Promise<number> {
  const box = await boxAt(file, within, path);
  if (box === undefined) throw unreadable();
  const bytes = await bytesAt(file, box.start, 24);
  return bytes.readUInt32BE(bytes[0] === 1 ? 20 : 12);
}

async function editsIn(file: FileHandle, moov: Span, trak: Span): Promise<Edit[]> {
  const list = await boxAt(file, trak, ['edts', 'elst']);
  if (list === undefined) return [];
  const header = await bytesAt(file, list.start, 8);
  const [width, count] = [header[0] === 1 ? 8 : 4, header.readUInt32BE(4)];
  if (count > MOST_EDITS) throw unreadable();
  const size = 2 * width + 4;
  const entries = await bytesAt(file, list.start + 8, count * size);
  const numberAt = (at: number): number => (width === 8 ? Number(entries.readBigInt64BE(at)) : entries.readInt32BE(at));
  const movieScale = await headerNumber(file, moov, ['mvhd']);
  const trackScale = await headerNumber(file, trak, ['mdia', 'mdhd']);
  return Array.from({ length: count }, (_, index) => index * size).map((at) => ({
    lasts: numberAt(at) / movieScale,
    from: numberAt(at + width) < 0 ? null : numberAt(at + width) / trackScale,
    rate: entries.readInt32BE(at + 2 * width) / 0x10000,
  }));
}

function endOf(edits: readonly Edit[]): number {
  let [pause, reached] = [0, 0];
  let origin: number | undefined;
  for (const { lasts, from, rate } of edits) {
    if (from === null) {
      if (origin === undefined) pause += lasts;
      continue;
    }
    // mediabunny ignores a list that starts at another speed.
    if (origin === undefined) reached = origin = rate === 1 ? from : 0;
    if (from > reached + 2 * ROUNDING_S || from < origin - ROUNDING_S) throw cutInside();
    // A file that was written as it was recorded gives no length.
    reached = Math.max(reached, lasts > 0 ? from + lasts * rate : Infinity);
  }
  return origin === undefined ? Infinity : pause + reached - origin;
}

/** When a track of an MP4 or MOV stops playing, on mediabunny's timeline. Infinity when it does not say. */
export async function shownUntil(file: FileHandle, trackId: number): Promise<number> {
  const moov = await boxAt(file, { start: 0, end: (await file.stat()).size }, ['moov']);
  if (moov === undefined) throw unreadable();
  for await (const trak of boxesIn(file, moov, 'trak')) {
    if ((await headerNumber(file, trak, ['tkhd'])) === trackId) return endOf(await editsIn(file, moov, trak));
  }
  return Infinity;
}
