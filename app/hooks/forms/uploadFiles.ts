import type { MediaKind } from '@waterspot/core/media/rules';
import { ApiFailure } from '@/api/http';
import { isStillUploaded, sendMedia, type UploadWatch } from '@/api/media';
import { amendChanges, type Attachment } from '@/stores/attachments';
import { draftFilePart } from '@/utils/media/draftFiles';

export const FILE_TYPES: Record<MediaKind, { extension: string; type: string }> = {
  photo: { extension: 'jpg', type: 'image/jpeg' },
  video: { extension: 'mp4', type: 'video/mp4' },
};

async function uploadedId(
  draftName: string,
  { key, kind, id, bytes }: Attachment,
  watch?: UploadWatch,
): Promise<string> {
  if (id !== null && (bytes === null || (await isStillUploaded(id, watch?.signal)))) return id;
  const part = await draftFilePart(key, FILE_TYPES[kind].type);
  if (part === null) throw new ApiFailure('media_lost');
  const sent = await sendMedia(part, bytes ?? 0, watch);
  amendChanges(draftName, ({ added }) => ({
    added: added.map((item) => (item.key === key ? { ...item, id: sent.id } : item)),
  }));
  return sent.id;
}

/** Sends those of a draft's files that the server does not have yet, and gives every id in order. */
export async function uploadFiles(
  draftName: string,
  items: readonly Attachment[],
  watch?: UploadWatch,
): Promise<string[]> {
  const total = items.reduce((sum, { bytes }) => sum + (bytes ?? 0), 0);
  const ids: string[] = [];
  let done = 0;
  for (const item of items) {
    const bytes = item.bytes ?? 0;
    const onProgress = (share: number): void => void (bytes > 0 && watch?.onProgress((done + share * bytes) / total));
    onProgress(0);
    ids.push(await uploadedId(draftName, item, watch && { ...watch, onProgress }));
    done += bytes;
  }
  return ids;
}
