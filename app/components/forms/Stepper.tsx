import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { CORNER, SIZE, SPACE, TEXT_STYLES } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { Field } from './Field';
import { Input } from './Input';
import type { Bound } from './TextField';

interface Props<Values extends FieldValues, Checked> extends Bound<Values, Checked> {
  limits: { least: number; most: number };
}

/** What is not a whole number stays text, so that the schema refuses it and nothing is changed behind the member's back. */
function readWhole(typed: string): number | string | null {
  if (typed === '') return null;
  return /^\d{1,9}$/.test(typed) ? Number(typed) : typed;
}

/** A number of people, stepped or typed. */
export function Stepper<Values extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
  limits: { least, most },
}: Props<Values, Checked>): ReactElement {
  const { t } = useTranslation('visits');
  const styles = useStyles();
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ control, name });
  const number: number = typeof value === 'number' ? value : least;
  const step = (by: number) => () => onChange(Math.min(most, Math.max(least, number + by)));
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View style={styles.stepper}>
        <IconButton
          label={t('fewer')}
          icon="remove"
          disabled={number <= least}
          onPress={step(-1)}
          style={styles.step}
        />
        <Input
          ref={ref}
          label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={String(value ?? '')}
          onChangeText={(typed) => onChange(readWhole(typed.trim()))}
          invalid={error !== undefined}
          style={styles.number}
        />
        <IconButton label={t('more')} icon="add" disabled={number >= most} onPress={step(1)} style={styles.step} />
      </View>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  stepper: { flexDirection: 'row', gap: SPACE.sm },
  step: { width: SIZE.row, borderRadius: CORNER.md, backgroundColor: palette.sunken },
  number: { ...TEXT_STYLES.heading, flex: 1, paddingVertical: SPACE.sm, textAlign: 'center' },
}));
