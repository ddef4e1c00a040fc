import { HOUR_MS } from '@waterspot/core/spots/crowd';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';

interface BlockProps {
  title: string;
  missing?: string;
  children?: ReactNode;
}

/** One section of the Weather tab. Without content, it says `missing`. */
export function WeatherBlock({ title, missing, children }: BlockProps): ReactElement {
  return (
    <View style={styles.block}>
      <Txt role="heading" aria-level={2} variant="heading">
        {title}
      </Txt>
      {children || <Txt tone="muted">{missing}</Txt>}
    </View>
  );
}

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Txt variant="caption" tone="muted">
      {text}
    </Txt>
  );
}

/** Marks what is hours or days old. */
export function AgeTag({ time, now }: { time: string; now: number }): ReactElement {
  const { t } = useTranslation('weather');
  const hours = Math.floor((now - Date.parse(time)) / HOUR_MS);
  const text = hours < 48 ? t('hoursOld', { hours }) : t('daysOld', { days: Math.floor(hours / 24) });
  return <Tag text={text} icon="time-outline" tone="accent" />;
}

interface FigureProps {
  label: string;
  value: string | null;
  /** Said in place of a missing value. */
  missing?: string;
  /** An old value does not stand out. */
  old?: boolean;
}

/** A value under its name. */
export function Figure({ label, value, missing, old = false }: FigureProps): ReactElement {
  const { t } = useTranslation('weather');
  const quiet = value === null || old;
  return (
    <View accessible>
      <Footnote text={label} />
      <Txt variant={quiet ? 'body' : 'name'} tone={quiet ? 'muted' : 'ink'}>
        {value ?? missing ?? t('noValue')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.md, padding: SPACE.lg },
});
