import { use, type ReactElement } from 'react';
import { Locked } from '@/components/ui/Locked';
import { CORNER, SIZE, SPACE, TEXT_STYLES } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { usePalette } from '@/hooks/ui/usePalette';
import type { DayPickerProps } from './dayPickerProps';
import { dayText } from './slotWords';

/** A list of the days, because a browser's date field lets any date be typed. */
export function DayPicker({ label, days, value, onChange }: DayPickerProps): ReactElement {
  const language = useLanguage();
  const { ink, surface, outline } = usePalette();
  const locked = use(Locked);
  const style = {
    minHeight: SIZE.field,
    paddingInline: SPACE.sm,
    border: `1px solid ${outline}`,
    borderRadius: CORNER.md,
    fontSize: TEXT_STYLES.input.fontSize,
    color: ink,
    backgroundColor: surface,
  };
  return (
    <select
      aria-label={label}
      disabled={locked}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    >
      {days.map((day) => (
        <option key={day} value={day}>
          {dayText(day, language)}
        </option>
      ))}
    </select>
  );
}
