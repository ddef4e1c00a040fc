import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';

/** One section of the Weather tab. Without content, it says that it is unavailable. */
export function WeatherBlock({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('weather');
  return (
    <View style={styles.block}>
      <Txt role="heading" aria-level={2} variant="heading">
        {title}
      </Txt>
      {children || <Txt tone="muted">{t('unavailable')}</Txt>}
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

/** A value under its name. */
export function Figure({ label, value }: { label: string; value: string | null }): ReactElement {
  const { t } = useTranslation('weather');
  return (
    <View accessible>
      <Footnote text={label} />
      <Txt variant={value === null ? 'body' : 'name'} tone={value === null ? 'muted' : 'ink'}>
        {value ?? t('noValue')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.md, padding: SPACE.lg },
});
