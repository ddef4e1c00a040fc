import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/tokens';
import { toggled } from '@/utils/toggled';
import { Field } from './Field';
import type { Bound } from './TextField';

interface Props<Values extends FieldValues, Checked> extends Bound<Values, Checked> {
  options: readonly { value: string | boolean | null; text: string; icon?: IconName }[];
  /** The field is then an array. */
  several?: boolean;
}

export function ChoiceField<Values extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
  options,
  several,
}: Props<Values, Checked>): ReactElement {
  const {
    field: { value: chosen, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const list: unknown[] = several ? (chosen ?? []) : [chosen];
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.options}>
        {options.map(({ value, text, icon }) => (
          <Chip
            key={text}
            role={several ? 'checkbox' : 'radio'}
            text={text}
            icon={icon}
            on={list.includes(value)}
            onPress={() => onChange(several ? toggled(list, value) : value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm } });
