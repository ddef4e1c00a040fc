import { MINUTE_MS } from '@waterspot/core/spots/crowd';
import { HEADCOUNT_LIMITS } from '@waterspot/core/visits/headcount';
import type { ValueChanges } from '@/utils/draftChanges';
import { newWriteKey } from '@/utils/writeKey';
import { dropChanges, readChanges } from './attachments';
import { dropDraft, keepDraft, readDraft } from './drafts';

export type DraftKind =
  'new-spot' | 'post' | 'comment' | 'review' | 'headcount' | 'reservation' | 'edit' | 'decision' | 'chat';

/** Such as `review/<spot id>`. Phones store these names. */
export type DraftName = DraftKind | `${DraftKind}/${string}`;

export const kindOfDraft = (name: DraftName): DraftKind => name.split('/')[0] as DraftKind;

/** How long a draft of what is true only now is kept. It also goes when it is refused. */
const LIFE_MS: Partial<Record<DraftKind, number>> = { headcount: HEADCOUNT_LIMITS.everyMin * MINUTE_MS };

export const isFleeting = (name: DraftName): boolean => kindOfDraft(name) in LIFE_MS;

export interface FormDraft extends ValueChanges {
  /** The same across tries and restarts, so that the server makes one record of them. */
  writeKey: string;
  /** Release 0.1.0 did not record it. */
  savedAt?: number;
  /** A try that went out and got no answer, so it may have arrived. */
  unanswered?: { content: string; at: number };
  /** The record that an earlier try made, without the changes since. */
  arrivedId?: string;
}

export function readFormDraft(name: DraftName): FormDraft | undefined {
  const draft = readDraft<FormDraft>(name);
  const age = Date.now() - (draft?.savedAt ?? 0);
  return age < (LIFE_MS[kindOfDraft(name)] ?? Infinity) ? draft : undefined;
}

export function amendFormDraft(name: DraftName, changes: Partial<FormDraft>): FormDraft {
  const draft = { ...(readFormDraft(name) ?? { changed: {}, writeKey: newWriteKey() }), ...changes };
  keepDraft(name, draft);
  return draft;
}

/** With its files. */
export function dropFormDraft(name: DraftName): void {
  dropDraft(name);
  dropChanges(name);
}

/** Differs between two moments if the member changed a field or a file between them. Empty for an empty draft. */
export function contentOf(name: DraftName): string {
  const fields = Object.entries(readFormDraft(name)?.changed ?? {});
  const files = readChanges(name).added.map(({ key }) => key);
  return fields.length + files.length === 0 ? '' : JSON.stringify([fields, files]);
}
