import { READING_LIFE_MS, type CurrentWeather } from '@waterspot/core/weather/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { formatMoment } from '@/utils/words/formatTime';
import { Figure, Footnote, WeatherBlock } from './WeatherBlock';
import { CONDITION_ICONS, withUnit } from './weatherText';

export function CurrentBlock({ current, now }: { current: CurrentWeather | null; now: number }): ReactElement {
  const { t } = useTranslation('weather');
  const language = useLanguage();
  if (current === null) return <WeatherBlock title={t('current')} />;

  const { observedAt, condition, tempC, humidity, windMs, rainMm } = current;
  return (
    <WeatherBlock title={t(now - Date.parse(observedAt) > READING_LIFE_MS ? 'lastObserved' : 'current')}>
      <View accessible style={styles.headline}>
        {condition && <Icon name={CONDITION_ICONS[condition]} size="xl" tone="accent" />}
        <Txt variant="display">{withUnit(tempC, '°C', 1) ?? t('noValue')}</Txt>
        {condition && <Txt>{t(`conditions.${condition}`)}</Txt>}
      </View>
      <View style={styles.figures}>
        <Figure label={t('wind')} value={withUnit(windMs, ' m/s', 1)} />
        <Figure label={t('humidity')} value={withUnit(humidity, '%')} />
        <Figure label={t('rainfall')} value={withUnit(rainMm, ' mm', 1)} />
      </View>
      <Footnote text={t('observed', { time: formatMoment(observedAt, language) })} />
    </WeatherBlock>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xl, rowGap: SPACE.sm },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
});
