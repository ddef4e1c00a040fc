import { MEDIA_LIMITS } from '@waterspot/core/media/rules';
import { Refusal } from '../errors';

const megabytes = (bytes: number): number => bytes / 1024 / 1024;

export function unreadable(): Refusal {
  const message = 'The file is damaged, or is not a JPEG, PNG or WebP photo or an MP4, MOV or WebM video';
  return new Refusal(415, 'media_unreadable', message);
}

export function tooLarge(): Refusal {
  const { photoBytes, photoPixels, videoBytes, videoEdge } = MEDIA_LIMITS;
  const photo = `${megabytes(photoBytes)} MB and ${photoPixels / 1e6} megapixels`;
  const video = `${megabytes(videoBytes)} MB and ${videoEdge} pixels a side`;
  return new Refusal(413, 'media_too_large', `A photo may have ${photo}, and a video ${video}`);
}

export function tooComplex(): Refusal {
  const message = 'The file takes too much memory or time to read. Make it smaller, or save it as a plain JPEG or MP4.';
  return new Refusal(413, 'media_too_large', message);
}

export function cutInside(): Refusal {
  const message = 'The video still holds footage that was cut from its middle. Export it again from the editor.';
  return new Refusal(415, 'media_unreadable', message);
}

export function tooLong(seconds: number): Refusal {
  const message = `A video may last ${MEDIA_LIMITS.videoSeconds} seconds. This one lasts ${seconds.toFixed(1)}.`;
  return new Refusal(400, 'video_too_long', message);
}

/** For what a decoder throws. A failing disk is the server's fault, and anything else is the file's. */
export function blameFile(error: unknown): never {
  throw error instanceof Refusal || (error instanceof Error && 'syscall' in error) ? error : unreadable();
}
