import { readFileSync } from 'node:fs';
import type { MediaReply } from '@waterspot/core/media/rules';
import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type Rotation,
} from 'mediabunny';
import sharp from 'sharp';
import type { TestMember } from './members';

type Uploader = Pick<TestMember, 'post'>;

const fixture = (name: string) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

/** A JPEG with a GPS position in its Exif, as a phone's camera writes it. */
export function photoBytes({ width = 320, height = 240, colour = '#2a8fbd', orientation = 1 } = {}) {
  const gps = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '37/1 7/1 24/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '127/1 34/1 4/1',
  };
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .withMetadata({ orientation })
    .withExif({ IFD3: gps })
    .jpeg()
    .toBuffer();
}

/** An MP4 of exactly this length: one 96 × 64 frame over and over, in VP9, which every Chromium plays. */
export async function videoBytes(seconds: number, rotation: Rotation = 0) {
  const input = new Input({ source: new BufferSource(fixture('frame.mp4')), formats: [MP4] });
  const track = (await input.getPrimaryVideoTrack())!;
  const frame = (await new EncodedPacketSink(track).getFirstPacket())!;
  const decoderConfig = (await track.getDecoderConfig())!;

  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp9');
  output.addVideoTrack(source, { rotation });
  await output.start();
  const count = Math.ceil(seconds * 4);
  for (let at = 0; at < count; at++) {
    await source.add(frame.clone({ timestamp: (at * seconds) / count, duration: seconds / count }), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

/** A one-second H.264 and AAC QuickTime clip with a data track, tagged +37.1234+127.5678 as an iPhone would. */
export const locatedVideoBytes = () => fixture('located.mov');

export function sendFile(member: Uploader, bytes: Uint8Array, type: string) {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)], { type }), 'upload');
  return member.post<MediaReply & { code?: string; message?: string }>('/media', form);
}

async function uploaded(member: Uploader, bytes: Uint8Array, type: string) {
  const { status, body, text } = await sendFile(member, bytes, type);
  if (status !== 201) throw new Error(`The upload was refused: ${text}`);
  return body.id;
}

/** Gives the upload's id. */
export const uploadPhoto = async (member: Uploader) => uploaded(member, await photoBytes(), 'image/jpeg');

/** Gives the upload's id. */
export const uploadVideo = async (member: Uploader, seconds = 2) =>
  uploaded(member, await videoBytes(seconds), 'video/mp4');
