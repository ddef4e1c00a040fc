import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDrafts } from '@/stores/drafts';
import { amendFormDraft, contentOf, dropFormDraft, readFormDraft, type FormDraft } from '@/stores/formDrafts';
import { failureOf, forgetFailure, isSending, isWatched, onSent } from '@/stores/sends';
import { changesFrom } from '@/utils/draftChanges';
import { refreshWritten } from './arrival';
import { isRefusal, sendDraft } from './sendDraft';
import type { Attachments } from './useAttachments';
import { useDraftValues, type ValueOptions } from './useDraftValues';
import { useSend, type SendState } from './useSend';

export interface Outgoing<Checked> {
  /** Send it with `onceBy`. */
  writeKey: string;
  mediaIds: string[];
  /** Only the fields that the member changed. */
  changes: Partial<Checked>;
}

interface Options<Values extends FieldValues, Checked extends FieldValues, Result> extends ValueOptions<
  Values,
  Checked
> {
  attachments?: Attachments;
  /** For a write that replaces something rather than adds it. */
  replaces?: boolean;
  send: (values: Checked, outgoing: Outgoing<Checked>) => Promise<Result>;
  /** Runs wherever the member is by then, so it must not navigate. */
  onDone: (result: Result, values: Checked) => unknown;
  /** Runs once the server has the draft, and only if the form is still in front. */
  onLeave?: (recordId: string) => void;
  /** How later changes reach the record that an earlier try turned out to have made. Otherwise they make another. */
  amend?: { label: string; send: (recordId: string, values: Checked, outgoing: Outgoing<Checked>) => Promise<unknown> };
}

/** What the parts around a form's fields show. */
export interface DraftState extends SendState {
  submit: () => void;
  discard: () => void;
  /** Set when the form opens with a draft, until the member goes on with it. */
  restored: { savedAt: number | undefined } | null;
  /** Set when an earlier try has arrived, without the changes since. */
  arrived: { amendLabel: string | undefined; separate: () => void } | null;
  kept: boolean;
  /** Counts the times that the form was emptied. */
  round: number;
}

export interface DraftForm<Values extends FieldValues, Checked extends FieldValues> extends DraftState {
  form: UseFormReturn<Values, unknown, Checked>;
}

/** A form whose input is saved as it is typed, and sent by `sendDraft`. */
export function useDraftForm<
  Values extends FieldValues,
  Checked extends FieldValues,
  Result extends { id: string } | void,
>(options: Options<Values, Checked, Result>): DraftForm<Values, Checked> {
  const { name, defaults, attachments, replaces, send, onDone, onLeave, amend } = options;
  const state = useSend(name);
  const [round, setRound] = useState(0);
  const [restored, setRestored] = useState(() => {
    const draft = readFormDraft(name);
    const { changed } = changesFrom(defaults, draft?.changed ?? {});
    const differs = Object.keys(changed).length > 0 || attachments?.changed;
    return differs && !isSending(name) ? { savedAt: draft?.savedAt } : null;
  });
  const separate = (): void => void amendFormDraft(name, { arrivedId: undefined });
  const { form, save, reload } = useDraftValues(options, (byMember) => {
    // A refusal was of other values, but a send that was cut off is still to be tried again.
    if (isRefusal(failureOf(name))) forgetFailure(name);
    // What is written into an emptied form is something new.
    if (contentOf(name) === '') separate();
    if (byMember) setRestored(null);
  });
  const arrivedId = useDrafts(() => readFormDraft(name)?.arrivedId);
  const kept = useDrafts(() => readFormDraft(name) !== undefined);

  const startOver = (): void => {
    reload();
    setRestored(null);
    setRound((count) => count + 1);
  };
  const noteSent = useEffectEvent((recordId = '') => {
    startOver();
    if (isWatched(name)) onLeave?.(recordId);
  });
  useEffect(() => onSent((sent, recordId) => sent === name && noteSent(recordId)), [name]);
  useEffect(() => () => forgetFailure(name), [name]);

  const deliver = async (values: Checked, draft: FormDraft, mediaIds: string[]): Promise<string | undefined> => {
    const changes = Object.fromEntries(Object.entries(values).filter(([field]) => field in draft.changed));
    const outgoing = { writeKey: draft.writeKey, mediaIds, changes: changes as Partial<Checked> };
    if (amend && draft.arrivedId !== undefined) {
      await amend.send(draft.arrivedId, values, outgoing);
      refreshWritten();
      return draft.arrivedId;
    }
    const result = await send(values, outgoing);
    onDone(result, values);
    return result?.id;
  };
  const start = (values: Checked): void => {
    if (isSending(name)) return;
    save();
    setRestored(null);
    void sendDraft({
      name,
      replaces,
      upload: attachments?.upload,
      deliver: (draft, ids) => deliver(values, draft, ids),
    });
  };

  return {
    ...state,
    form,
    restored,
    arrived: arrivedId === undefined ? null : { amendLabel: amend?.label, separate },
    kept,
    round,
    submit: () => void form.handleSubmit(start)(),
    discard: () => {
      dropFormDraft(name);
      forgetFailure(name);
      startOver();
    },
  };
}
