import { ApiFailure } from '@/api/http';
import type { UploadWatch } from '@/api/media';
import { isOnline } from '@/api/reachability';
import { i18n } from '@/locales';
import { draftKey } from '@/stores/drafts';
import {
  amendFormDraft,
  contentOf,
  dropFormDraft,
  isFleeting,
  kindOfDraft,
  readFormDraft,
  type DraftName,
  type FormDraft,
} from '@/stores/formDrafts';
import { forgetFailure, isSending, isWatched, noteSend } from '@/stores/sends';
import { notify } from '@/utils/notify';
import { failureText } from '@/utils/words/failureText';
import { finishDraft, learnOfArrival } from './arrival';

/** The form is locked while this is asked, so it does not wait long. */
const QUICK_QUESTION_MS = 4_000;
const NO_VERDICT = ['offline', 'timeout', 'reconnecting', 'server', 'internal'];

export interface SendJob {
  name: DraftName;
  /** The send to wait for. This one is not tried if that fails. */
  after?: Promise<boolean>;
  upload?: (watch: UploadWatch) => Promise<string[]>;
  /** Gives the record's id, if there is any use for it. */
  deliver: (draft: FormDraft, mediaIds: string[]) => Promise<string | undefined>;
  /** For a write that replaces something rather than adds it. It leaves no receipt to ask for. */
  replaces?: boolean;
}

const hasCode = (failure: unknown, ...codes: string[]): boolean =>
  failure instanceof ApiFailure && codes.includes(failure.code);

/** Whether the write was turned down, rather than cut off on its way there or back. */
export const isRefusal = (failure: unknown): boolean =>
  failure instanceof ApiFailure && !hasCode(failure, ...NO_VERDICT);

async function tryOnce(
  { name, after, upload, deliver, replaces }: SendJob,
  watch: UploadWatch,
  lock: () => void,
): Promise<void> {
  const key = draftKey(name);
  const writeKey = readFormDraft(name)?.writeKey;
  const goOn = (): void => {
    if (watch.signal.aborted) throw new ApiFailure('cancelled');
  };
  if (after && !(await after)) throw new ApiFailure('behind');
  goOn();
  if (!isOnline()) throw new ApiFailure('offline');
  if (await learnOfArrival(name, QUICK_QUESTION_MS)) return;
  goOn();
  const mediaIds = (await upload?.(watch)) ?? [];
  goOn();
  lock();

  const earlier = readFormDraft(name);
  // News of an earlier try may have come in meanwhile.
  if (earlier === undefined || earlier.writeKey !== writeKey) return;
  // Saved before the request leaves, since the app may not live to see the reply.
  const draft = amendFormDraft(name, replaces ? {} : { unanswered: { content: contentOf(name), at: Date.now() } });
  try {
    finishDraft(name, await deliver(draft, mediaIds));
  } catch (failure) {
    if (draftKey(name) !== key || readFormDraft(name) === undefined) throw failure;
    if (hasCode(failure, 'already_written')) amendFormDraft(name, { unanswered: { content: '', at: Date.now() } });
    else if (isRefusal(failure)) amendFormDraft(name, { unanswered: earlier.unanswered });
    if (hasCode(failure, 'not_found')) amendFormDraft(name, { arrivedId: undefined });
    if (!(await learnOfArrival(name, QUICK_QUESTION_MS))) throw failure;
  }
}

function noteFailure(name: DraftName, failure: Error): void {
  const draft = readFormDraft(name);
  if (draft === undefined) return;
  if (isFleeting(name) && isRefusal(failure)) dropFormDraft(name);
  noteSend('failures', draftKey(name), failure);
  if (hasCode(failure, 'cancelled')) return;
  const reason = failureText(failure);
  const what = i18n.t(`sending:kind.${kindOfDraft(name)}`);
  const elsewhere = i18n.t(draft.unanswered ? 'sending:unansweredElsewhere' : 'sending:failedElsewhere', {
    what,
    reason,
  });
  notify(isWatched(name) ? reason : elsewhere, 'error');
}

/**
 * The one way that a draft is sent: one try at a time, whatever becomes of its screen. The draft goes only once the
 * server has it. Never rejects, and gives whether the server has it.
 */
export async function sendDraft(job: SendJob): Promise<boolean> {
  const { name } = job;
  if (isSending(name)) return false;
  const key = draftKey(name);
  const stopper = new AbortController();
  const show = (uploaded: number | null): void =>
    noteSend('running', key, { name, uploaded, stop: () => stopper.abort() });
  // An upload reports its progress on a timer, which can fire after its end.
  let uploading = true;
  const endUpload = (): void => {
    uploading = false;
    show(null);
  };
  forgetFailure(name);
  show(null);
  try {
    await tryOnce(job, { signal: stopper.signal, onProgress: (share) => uploading && show(share) }, endUpload);
    return true;
  } catch (failure) {
    if (draftKey(name) === key && !hasCode(failure, 'behind')) noteFailure(name, failure as Error);
    return false;
  } finally {
    uploading = false;
    noteSend('running', key, undefined);
  }
}
