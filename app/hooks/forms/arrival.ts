import { queryClient } from '@/api/queryClient';
import { fetchRecordOf } from '@/api/receipts';
import { syncCatalogue } from '@/catalogue/store';
import { i18n } from '@/locales';
import {
  amendFormDraft,
  contentOf,
  dropFormDraft,
  kindOfDraft,
  readFormDraft,
  type DraftName,
} from '@/stores/formDrafts';
import { forgetFailure, tellSent } from '@/stores/sends';
import { notify } from '@/utils/notify';
import { newWriteKey } from '@/utils/writeKey';

/** A try that the server still does not know after this long is no longer asked about. */
const DOUBT_MS = 60_000;

/** The server has taken the draft. */
export function finishDraft(name: DraftName, recordId: string | undefined): void {
  dropFormDraft(name);
  forgetFailure(name);
  tellSent(name, recordId);
}

/** For a write whose own reply is not at hand. */
export function refreshWritten(): void {
  void queryClient.invalidateQueries({ queryKey: ['me'] });
  void syncCatalogue();
}

/**
 * Asks whether a draft's unanswered try arrived, and says so if it did. The draft then goes, unless it has been changed
 * since: those changes are kept for the member to decide on. Never rejects.
 */
export async function learnOfArrival(name: DraftName, timeoutMs?: number): Promise<boolean> {
  const asked = readFormDraft(name);
  if (!asked?.unanswered) return false;
  const recordId = await fetchRecordOf(asked.writeKey, timeoutMs).catch(() => undefined);
  // While the question was out, the draft may have been sent again, discarded or answered for.
  const draft = readFormDraft(name);
  if (recordId === undefined || draft?.unanswered !== asked.unanswered) return false;
  if (recordId === null) {
    if (Date.now() - draft.unanswered.at > DOUBT_MS) amendFormDraft(name, { unanswered: undefined });
    return false;
  }

  refreshWritten();
  const arrivedId = draft.arrivedId ?? recordId;
  const what = i18n.t(`sending:kind.${kindOfDraft(name)}`);
  if ([draft.unanswered.content, ''].includes(contentOf(name))) {
    notify(i18n.t('sending:arrived', { what }));
    finishDraft(name, arrivedId);
  } else {
    notify(i18n.t('sending:arrivedUnchanged', { what }), 'info');
    amendFormDraft(name, { arrivedId, unanswered: undefined, writeKey: newWriteKey() });
    forgetFailure(name);
  }
  return true;
}
