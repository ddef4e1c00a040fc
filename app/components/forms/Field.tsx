import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Told the label of each field that shows an error, until the function that it returns is called. */
export const MarkField = createContext<((label: string) => () => void) | null>(null);

/** A label over an input, with its hint or its error under it. */
export function Field({ label, hint, error, children }: Props): ReactElement {
  const mark = use(MarkField);
  const invalid = error !== undefined;
  useEffect(() => (invalid ? mark?.(label) : undefined), [mark, invalid, label]);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Txt variant="label">{label}</Txt>
      {children}
      {note !== undefined && (
        <Txt variant="caption" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
