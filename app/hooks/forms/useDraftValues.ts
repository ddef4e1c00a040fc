import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { amendFormDraft, readFormDraft, type DraftName, type FormDraft } from '@/stores/formDrafts';
import { changesFrom, withChanges } from '@/utils/draftChanges';
import { issueText } from '@/utils/words/issueText';

export interface ValueOptions<Values extends FieldValues, Checked extends FieldValues> {
  /** It must not change while the form is mounted. */
  name: DraftName;
  /** The same schema that the server checks with. */
  schema: z.ZodType<Checked, Values>;
  /** For an edit, the item as it is now. When they change, so does every field that the member has not. */
  defaults: DefaultValues<Values>;
}

interface DraftValues<Values extends FieldValues, Checked extends FieldValues> {
  form: UseFormReturn<Values, unknown, Checked>;
  save: () => FormDraft;
  /** Shows the defaults with whatever the draft holds now. */
  reload: () => void;
}

/** A form's fields, saved as they are typed. */
export function useDraftValues<Values extends FieldValues, Checked extends FieldValues>(
  { name, schema, defaults }: ValueOptions<Values, Checked>,
  onChange: (byMember: boolean) => void,
): DraftValues<Values, Checked> {
  const saved = (): FieldValues => withChanges(defaults, readFormDraft(name) ?? { changed: {} });
  const [defaultValues] = useState(() => saved() as DefaultValues<Values>);
  const form = useForm<Values, unknown, Checked>({
    resolver: zodResolver(schema, { error: issueText }),
    defaultValues,
  });

  const save = (): FormDraft =>
    amendFormDraft(name, { ...changesFrom(defaults, form.getValues()), savedAt: Date.now() });
  const reload = (): void => {
    // A field that is reset to undefined goes on showing the value that it was mounted with.
    const filled = Object.entries(saved()).filter(([, value]) => value !== undefined);
    const blanks = Object.keys(form.getValues()).map((field) => [field, null]);
    form.reset(Object.fromEntries([...blanks, ...filled]) as Values);
  };

  const noteChange = useEffectEvent((byMember: boolean) => {
    save();
    onChange(byMember);
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name: field, type }) => field && noteChange(type === 'change'),
      }),
    [form],
  );

  const defaultsText = JSON.stringify(defaults);
  const shownDefaults = useRef(defaultsText);
  useEffect(() => {
    if (shownDefaults.current !== defaultsText) reload();
    shownDefaults.current = defaultsText;
  });
  return { form, save, reload };
}
