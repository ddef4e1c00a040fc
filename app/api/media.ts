import type { MediaReply } from '@waterspot/core/media/rules';
import { API_URL } from '@/constants/server';
import { ApiFailure, http } from './http';

/** An upload is given up only when it runs slower than a weak signal would carry it. */
const SLOWEST_BYTES_PER_MS = 32;
const SERVER_WORK_MS = 30_000;

export const mediaUrl = (id: string): string => `${API_URL}/media/${encodeURIComponent(id)}`;
export const thumbnailUrl = (id: string): string => `${mediaUrl(id)}/thumbnail`;

export interface UploadWatch {
  signal: AbortSignal;
  /** With the share that has gone up, from 0 to 1. */
  onProgress: (share: number) => void;
}

export async function sendMedia(file: Blob, bytes: number, watch?: UploadWatch): Promise<MediaReply> {
  const form = new FormData();
  form.append('file', file);
  const timeout = SERVER_WORK_MS + Math.ceil(bytes / SLOWEST_BYTES_PER_MS);
  // Without the header, axios labels a phone's form as URL-encoded.
  const headers = { 'Content-Type': 'multipart/form-data' };
  const onUploadProgress = ({ progress = 0 }): void => watch?.onProgress(progress);
  return (await http.post<MediaReply>('/media', form, { timeout, headers, onUploadProgress, signal: watch?.signal }))
    .data;
}

/** An upload that is not attached to anything expires. */
export async function isStillUploaded(id: string, signal?: AbortSignal): Promise<boolean> {
  try {
    await http.head(`/media/${encodeURIComponent(id)}`, { signal });
    return true;
  } catch (failure) {
    if (failure instanceof ApiFailure && failure.status === 404) return false;
    throw failure;
  }
}
