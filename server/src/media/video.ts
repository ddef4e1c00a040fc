import { open } from 'node:fs/promises';
import { isTooLong, MEDIA_LIMITS } from '@waterspot/core/media/rules';
import {
  Conversion,
  FilePathSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  type StreamTargetChunk,
} from 'mediabunny';
import { blameFile, tooLarge, tooLong, unreadable } from './refusals';

interface VideoFacts {
  width: number;
  height: number;
  durationS: number;
}

/** Ten seconds of slow motion are 2,400 frames. The bound keeps a file of countless empty frames from tying up the server. */
const MOST_FRAMES = 12_000;
/** Even in an intact file, the picture, the sound and the header still disagree a little about the length. */
const SLACK_S = 0.5;

async function reading<T>(path: string, work: (input: Input) => Promise<T>): Promise<T> {
  // A failed read-ahead fails again, and is reported, when those bytes are asked for.
  const source = new FilePathSource(path, { handleUnhandledError: () => undefined });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  try {
    return await work(input).catch(blameFile);
  } finally {
    input.dispose();
  }
}

/** Measures the frames themselves, since a header can claim any length. */
async function measure(input: Input): Promise<VideoFacts> {
  const track = await input.getPrimaryVideoTrack();
  if (track === null) throw unreadable();
  const durationS = await track.computeDuration();
  const longest = await input.computeDuration();
  if (isTooLong(durationS) || isTooLong(longest - SLACK_S)) throw tooLong(longest);
  const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
  const { packetCount: frames } = await track.computePacketStats(MOST_FRAMES + 1);
  if (Math.max(width, height) > MEDIA_LIMITS.videoEdge || frames > MOST_FRAMES) throw tooLarge();
  if (!(durationS > 0 && width > 0 && height > 0)) throw unreadable();
  // A file that was cut short still claims its whole length.
  if (((await track.getDurationFromMetadata()) ?? 0) > longest + SLACK_S) throw unreadable();
  return { width, height, durationS };
}

async function remux(input: Input, path: string): Promise<void> {
  const file = await open(path, 'wx');
  try {
    const writable = new WritableStream<StreamTargetChunk>({
      async write({ data, position }) {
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
      copy: { mode: 'forced' },
      showWarnings: false,
    });
    // Dropping the picture or the sound in silence would publish something other than what was sent.
    const lostSome = conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user');
    if (!conversion.isValid || lostSome) throw unreadable();
    await conversion.execute();
  } finally {
    await file.close();
  }
}

/** Copies one picture track and one sound track into a new MP4, leaving behind the tags and tracks that hold a location. */
export function cleanVideo(source: string, target: string): Promise<VideoFacts> {
  return reading(source, async (input) => {
    const facts = await measure(input);
    await remux(input, target);
    return facts;
  });
}
