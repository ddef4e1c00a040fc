import { open, type FileHandle } from 'node:fs/promises';
import { isTooLong, MEDIA_LIMITS } from '@waterspot/core/media/rules';
import {
  Conversion,
  CustomSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  type InputVideoTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import { shownUntil } from './editList';
import { blameFile, tooComplex, tooLarge, tooLong, unreadable } from './refusals';
import type { FileFacts, Job } from './job';

/** The part of a clip to keep, in seconds. */
interface Trim {
  start: number;
  end?: number;
}

/** Ten seconds of slow motion are 2,400 frames. */
const MOST_FRAMES = 12_000;
/** Of a frame, an index or a WebM cluster, each of which is read whole. An 8K key frame has about 5 MB. */
const LARGEST_READ_BYTES = 24 * 1024 * 1024;
/** Frames that share their bytes would otherwise make a small file into a huge one. */
const MOST_GROWTH_BYTES = 1024 * 1024;
/** Even in an intact file, the picture, the sound and the header still disagree a little about the length. */
const SLACK_S = 0.5;
/** Less than a frame at any usual rate. */
const NO_TIME_S = 0.004;

function inputOf(file: FileHandle): Input {
  const source = new CustomSource({
    getSize: async () => (await file.stat()).size,
    async read(start, end) {
      if (end - start > LARGEST_READ_BYTES) throw tooComplex();
      const { buffer, bytesRead } = await file.read(new Uint8Array(end - start), 0, end - start, start);
      return buffer.subarray(0, bytesRead);
    },
    prefetchProfile: 'fileSystem',
    // A failed read-ahead fails again, and is reported, when those bytes are asked for.
    handleUnhandledError: () => undefined,
  });
  return new Input({ source, formats: [MP4, QTFF, WEBM] });
}

/** A cut that rounding put just before a key frame must not bring along the footage back to the one before. */
async function startOf(track: InputVideoTrack, cutAt: number): Promise<number> {
  const key = await new EncodedPacketSink(track).getKeyPacket(cutAt + NO_TIME_S, { verifyKeyPackets: true });
  return Math.max(cutAt, key?.timestamp ?? cutAt);
}

/** Measures the frames themselves, since a header can claim any length. */
async function measure(input: Input, file: FileHandle): Promise<{ facts: FileFacts; trim: Trim }> {
  const track = await input.getPrimaryVideoTrack();
  if (track === null) throw unreadable();
  const [framesEnd, tracksEnd] = [await track.computeDuration(), await input.computeDuration()];
  const editEnd = (await input.getFormat()) === WEBM ? Infinity : await shownUntil(file, track.id);
  const cutAt = editEnd < framesEnd - NO_TIME_S ? editEnd : undefined;
  const [end, longest] = [cutAt ?? framesEnd, cutAt ?? tracksEnd];
  if (isTooLong(end) || isTooLong(longest - SLACK_S)) throw tooLong(longest);
  const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
  const { packetCount: frames } = await track.computePacketStats(MOST_FRAMES + 1);
  if (Math.max(width, height) > MEDIA_LIMITS.videoEdge || frames > MOST_FRAMES) throw tooLarge();
  // A file that was cut short still claims its whole length.
  if (((await track.getDurationFromMetadata()) ?? 0) > tracksEnd + SLACK_S) throw unreadable();

  const start = await startOf(track, Math.max(await input.getFirstTimestamp(), 0));
  if (!(end > start && width > 0 && height > 0)) throw unreadable();
  return { facts: { width, height, durationS: end - start }, trim: { start, end: cutAt } };
}

async function copyTracks(input: Input, trim: Trim, file: FileHandle, mostBytes: number): Promise<void> {
  const writable = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      if (position + data.length > mostBytes) throw unreadable();
      for (let done = 0; done < data.length;) {
        done += (await file.write(data, done, data.length - done, position + done)).bytesWritten;
      }
    },
  });
  const target = new StreamTarget(writable, { chunked: true, chunkSize: 1 << 20 });
  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new Mp4OutputFormat({ fastStart: false }), target }),
    tracks: 'primary',
    tags: {},
    trim,
    copy: { mode: 'forced' },
    showWarnings: false,
  });
  // Dropping the picture or the sound in silence would publish something other than what was sent.
  const lostSome = conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user');
  if (!conversion.isValid || lostSome) throw unreadable();
  await conversion.execute();
}

/**
 * Copies one picture track and one sound track into a new MP4, leaving behind the footage that was cut, and the tags
 * and tracks that hold a location.
 */
export async function cleanVideo({ sent, full }: Job): Promise<FileFacts> {
  const [from, to] = [await open(sent, 'r'), await open(full, 'w')];
  const input = inputOf(from);
  try {
    const { facts, trim } = await measure(input, from);
    await copyTracks(input, trim, to, (await from.stat()).size + MOST_GROWTH_BYTES);
    return facts;
  } catch (error) {
    return blameFile(error);
  } finally {
    input.dispose();
    await Promise.all([from.close(), to.close()]);
  }
}
