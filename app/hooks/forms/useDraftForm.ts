import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { dropDraft, keepDraft, readDraft } from '@/stores/drafts';
import { issueText } from '@/utils/words/issueText';
import { newWriteKey } from '@/utils/writeKey';
import { useWrite } from './useWrite';

interface Options<Values extends FieldValues, Checked extends FieldValues, Result> {
  /** Names the draft, such as `review/<spot id>`. It must not change while the form is mounted. */
  name: string;
  /** The same schema that the server checks with. */
  schema: z.ZodType<Checked, Values>;
  defaults: DefaultValues<Values>;
  /** Send `writeKey` with `onceBy`: it stays the same across retries and restarts. */
  send: (values: Checked, writeKey: string) => Promise<Result>;
  onDone: (result: Result) => unknown;
}

export interface DraftForm<Values extends FieldValues, Checked extends FieldValues> {
  form: UseFormReturn<Values, unknown, Checked>;
  submit: () => void;
  busy: boolean;
  failure: Error | null;
}

interface Draft {
  /** Only the fields that the member changed, so that a draft never undoes a later change to the others. */
  changed: FieldValues;
  writeKey: string;
}

/** A form whose input is saved as it is typed, and dropped only once the server has it. */
export function useDraftForm<Values extends FieldValues, Checked extends FieldValues, Result>(
  options: Options<Values, Checked, Result>,
): DraftForm<Values, Checked> {
  const { name, schema, defaults, send, onDone } = options;
  const [opening] = useState((): Draft => readDraft<Draft>(name) ?? { changed: {}, writeKey: newWriteKey() });
  const draft = useRef(opening);
  const form = useForm<Values, unknown, Checked>({
    resolver: zodResolver(schema, { error: issueText }),
    defaultValues: { ...defaults, ...opening.changed },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name: field, values }) => {
          if (field === undefined) return;
          draft.current = { ...draft.current, changed: { ...draft.current.changed, [field]: values[field] } };
          keepDraft(name, draft.current);
        },
      }),
    [form, name],
  );

  const { run, busy, failure } = useWrite(
    (values: Checked) => {
      keepDraft(name, draft.current);
      return send(values, draft.current.writeKey);
    },
    (result) => {
      form.reset(defaults);
      draft.current = { changed: {}, writeKey: newWriteKey() };
      dropDraft(name);
      onDone(result);
    },
  );
  return { form, submit: () => void form.handleSubmit((values) => run(values))(), busy, failure };
}
