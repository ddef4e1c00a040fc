import { fitsRule, type MediaKind, type MediaRule } from '@waterspot/core/media/rules';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useRef, useState } from 'react';
import { ApiFailure } from '@/api/http';
import type { UploadWatch } from '@/api/media';
import { amendChanges, attachmentsOf, readChanges, type Attachment } from '@/stores/attachments';
import { useDrafts } from '@/stores/drafts';
import { keepDraftFile } from '@/utils/media/draftFiles';
import { pickFrom, type Source } from '@/utils/media/pick';
import { kindOf, prepare, type Problem } from '@/utils/media/prepare';
import { warnOfStorage } from '@/utils/storage/storage';
import { newWriteKey } from '@/utils/writeKey';
import { FILE_TYPES, uploadFiles } from './uploadFiles';

export interface Attachments {
  rule: MediaRule;
  items: readonly Attachment[];
  /** What was wrong with the last pick. */
  problems: readonly Problem[];
  preparing: boolean;
  /** Whether the draft's files are other than the item's own. */
  changed: boolean;
  /** Never rejects. True when nothing was wrong. */
  pick: (source: Source) => Promise<boolean>;
  remove: (item: Attachment) => void;
  /** Sends what the server does not have yet, and gives every id in order. */
  upload: (watch?: UploadWatch) => Promise<string[]>;
}

const NO_IDS: readonly string[] = [];

async function attach(draftName: string, asset: ImagePickerAsset): Promise<Problem | null> {
  const prepared = await prepare(asset);
  if ('problem' in prepared) return prepared.problem;
  const kind = kindOf(asset);
  const key = `${newWriteKey()}.${FILE_TYPES[kind].extension}`;
  const bytes = await keepDraftFile(key, prepared.uri).catch(warnOfStorage);
  if (bytes === undefined) return 'notSaved';
  amendChanges(draftName, ({ added }) => ({ added: [...added, { key, kind, id: null, bytes }] }));
  return null;
}

/** A draft's photos and videos. They stay on the device, through failures and restarts, as long as the draft. */
export function useAttachments(draftName: string, rule: MediaRule, initialIds = NO_IDS): Attachments {
  const changes = useDrafts(() => readChanges(draftName));
  const [problems, setProblems] = useState<readonly Problem[]>([]);
  const [preparing, setPreparing] = useState(false);
  const preparation = useRef<Promise<unknown>>(null);
  const current = (): Attachment[] => attachmentsOf(readChanges(draftName), initialIds);
  const heldKinds = (): MediaKind[] => current().map(({ kind }) => kind);

  const attachAll = async (assets: readonly ImagePickerAsset[]): Promise<Problem[]> => {
    const found = new Set<Problem>();
    // One at a time: ten decoded photos would not fit in a phone's memory.
    for (const asset of assets) {
      const problem = fitsRule(rule, [...heldKinds(), kindOf(asset)]) ? await attach(draftName, asset) : 'tooMany';
      if (problem) found.add(problem);
    }
    return [...found];
  };

  const pickAndAttach = async (source: Source): Promise<Problem[]> => {
    const assets = await pickFrom(source, rule, heldKinds());
    if (assets === 'denied') return ['cameraDenied'];
    setPreparing(true);
    const attaching = attachAll(assets).finally(() => setPreparing(false));
    preparation.current = attaching;
    return attaching;
  };

  const upload = async (watch?: UploadWatch): Promise<string[]> => {
    await preparation.current;
    const items = current();
    if (rule.required && items.length === 0) throw new ApiFailure('media_required');
    return uploadFiles(draftName, items, watch);
  };

  const items = attachmentsOf(changes, initialIds);
  return {
    rule,
    items,
    problems,
    preparing,
    changed: items.map(({ id }) => id ?? '?').join() !== initialIds.join(),
    pick: async (source) => {
      setProblems([]);
      const found = await pickAndAttach(source).catch((): Problem[] => ['unreadable']);
      setProblems(found);
      return found.length === 0;
    },
    remove: ({ key, id }) => {
      setProblems([]);
      amendChanges(draftName, ({ added, removedIds }) => ({
        added: added.filter((item) => item.key !== key),
        removedIds: id === null ? removedIds : [...removedIds, id],
      }));
    },
    upload,
  };
}
