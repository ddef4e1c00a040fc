import { mediaKind, type MediaKind } from '@waterspot/core/media/rules';
import { eraseDraftFile } from '@/utils/media/draftFiles';
import { warnOfStorage } from '@/utils/storage/storage';
import { dropDraft, keepDraft, readDraft, useDrafts } from './drafts';

export interface Attachment {
  /** The name of its file on the device, or its id when it is only on the server. */
  key: string;
  kind: MediaKind;
  /** Null until it has been uploaded. */
  id: string | null;
  /** Its size on the device. Null for a file that the item being edited already had. */
  bytes: number | null;
}

/** Changes to an item's files rather than the list itself, so that a draft never undoes a later change to the item. */
interface Changes {
  added: Attachment[];
  removedIds: string[];
}

const SUFFIX = '#attachments';
const NO_CHANGES: Changes = { added: [], removedIds: [] };

export const readChanges = (draftName: string): Changes => readDraft<Changes>(draftName + SUFFIX) ?? NO_CHANGES;
export const dropChanges = (draftName: string): void => dropDraft(draftName + SUFFIX);

export function amendChanges(draftName: string, amend: (changes: Changes) => Partial<Changes>): void {
  const changes = readChanges(draftName);
  keepDraft(draftName + SUFFIX, { ...changes, ...amend(changes) });
}

export function attachmentsOf({ added, removedIds }: Changes, initialIds: readonly string[]): Attachment[] {
  const kept = initialIds.filter((id) => !removedIds.includes(id) && !added.some((item) => item.id === id));
  return [...kept.map((id) => ({ key: id, kind: mediaKind(id), id, bytes: null })), ...added];
}

function fileNames(drafts: Record<string, unknown>): string[] {
  return Object.keys(drafts)
    .filter((name) => name.endsWith(SUFFIX))
    .flatMap((name) => (drafts[name] as Changes).added.map(({ key }) => key));
}

// However a file leaves the drafts (removed, sent, or its member's account deleted), its copy is erased.
useDrafts.subscribe((now, before) => {
  const held = fileNames(now.drafts);
  for (const name of fileNames(before.drafts)) {
    if (!held.includes(name)) eraseDraftFile(name).catch(warnOfStorage);
  }
});
