import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SIZE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { usePalette } from '@/hooks/ui/usePalette';
import type { DayPickerProps } from './dayPickerProps';
import { dayText } from './slotWords';

// The pickers draw the phone's own calendar, and Android reads its limits in the phone's zone even with `timeZoneName`.
// So a day in Korea goes in, and comes out, as the same date on that calendar.
const onPhoneCalendar = (day: string, time: string): Date => new Date(`${day}T${time}`);
const dayOf = (date: Date): string =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

export function DayPicker({ label, days, value, onChange }: DayPickerProps): ReactElement {
  const language = useLanguage();
  const { accent } = usePalette();
  const picker = {
    mode: 'date' as const,
    value: onPhoneCalendar(value, '12:00:00'),
    minimumDate: onPhoneCalendar(days[0]!, '00:00:00'),
    maximumDate: onPhoneCalendar(days[days.length - 1]!, '23:59:59'),
    onValueChange: (_: unknown, date: Date) => onChange(dayOf(date)),
  };
  if (Platform.OS === 'android') {
    const open = (): void => DateTimePickerAndroid.open(picker);
    return <Button kind="secondary" icon="calendar-outline" label={dayText(value, language)} onPress={open} />;
  }
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="compact"
      locale={language}
      accentColor={accent}
      style={styles.compact}
    />
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start', minHeight: SIZE.target } });
