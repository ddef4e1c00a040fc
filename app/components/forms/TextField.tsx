import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

export interface Bound<Values extends FieldValues, Checked> {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

type Props<Values extends FieldValues, Checked> = Bound<Values, Checked> & Omit<InputProps, 'value' | 'onChangeText'>;

export function TextField<Values extends FieldValues, Checked>({
  control,
  name,
  hint,
  ...input
}: Props<Values, Checked>): ReactElement {
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={input.label} hint={hint} error={error?.message}>
      <Input {...input} ref={ref} value={value ?? ''} onChangeText={onChange} invalid={error !== undefined} />
    </Field>
  );
}

/** Null when blank. What is not a number stays text, so that the schema refuses it and a draft keeps it. */
function readNumber(typed: string): number | string | null {
  const trimmed = typed.trim();
  if (trimmed === '') return null;
  // Some keypads have only a comma for the decimal point. `1,234` could be either, so it is left as text.
  return /^(\d+\.?|\d*\.\d+|\d*,\d{1,2})$/.test(trimmed) ? Number(trimmed.replace(',', '.')) : typed;
}

export function NumberField<Values extends FieldValues, Checked>({
  control,
  name,
  hint,
  ...input
}: Props<Values, Checked>): ReactElement {
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ control, name });
  // "1." and "1.0" are on the way to another number, and must not be rewritten as "1".
  const [typed, setTyped] = useState('');
  const change = (text: string): void => {
    setTyped(text);
    onChange(readNumber(text));
  };
  const shown = readNumber(typed) === (value ?? null) ? typed : String(value ?? '');
  return (
    <Field label={input.label} hint={hint} error={error?.message}>
      <Input
        inputMode="decimal"
        {...input}
        ref={ref}
        value={shown}
        onChangeText={change}
        invalid={error !== undefined}
      />
    </Field>
  );
}
