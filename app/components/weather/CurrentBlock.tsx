import { freshnessOf } from '@waterspot/core/weather/age';
import type { CurrentWeather } from '@waterspot/core/weather/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { formatMoment } from '@/utils/words/formatTime';
import { AgeTag, Figure, Footnote, WeatherBlock } from './WeatherBlock';
import { CONDITION_ICONS, withUnit } from './weatherText';

interface Props {
  current: CurrentWeather | null;
  now: number;
  pending: boolean;
}

export function CurrentBlock({ current, now, pending }: Props): ReactElement {
  const { t } = useTranslation('weather');
  const language = useLanguage();
  if (current === null)
    return <WeatherBlock title={t('current')} missing={t(pending ? 'waiting' : 'missing.current')} />;

  const { observedAt, condition, tempC, humidity, windMs, rainMm } = current;
  const temperature = withUnit(tempC, '°C', 1) ?? t('noValue');
  const sky = condition && t(`conditions.${condition}`);
  const source = <Footnote text={t('observed', { time: formatMoment(observedAt, language) })} />;
  const freshness = freshnessOf(observedAt, now);
  if (freshness === 'expired') {
    return (
      <WeatherBlock title={t('current')}>
        <Txt tone="muted">{t('noRecent')}</Txt>
        <View style={styles.last}>
          <AgeTag time={observedAt} now={now} />
          <Footnote text={t('lastWas', { value: [temperature, sky].filter(Boolean).join(', ') })} />
          {source}
        </View>
      </WeatherBlock>
    );
  }

  const old = freshness === 'old';
  return (
    <WeatherBlock title={t(old ? 'lastObserved' : 'current')}>
      <View accessible style={styles.headline}>
        {condition && <Icon name={CONDITION_ICONS[condition]} size="xl" tone={old ? 'muted' : 'accent'} />}
        <Txt variant={old ? 'body' : 'display'} tone={old ? 'muted' : 'ink'}>
          {temperature}
        </Txt>
        {sky && <Txt tone={old ? 'muted' : 'ink'}>{sky}</Txt>}
      </View>
      <View style={styles.figures}>
        <Figure label={t('wind')} value={withUnit(windMs, ' m/s', 1)} old={old} />
        <Figure label={t('humidity')} value={withUnit(humidity, '%')} old={old} />
        <Figure label={t('rainfall')} value={withUnit(rainMm, ' mm', 1)} old={old} />
      </View>
      <View style={styles.last}>
        {old && <AgeTag time={observedAt} now={now} />}
        {source}
      </View>
    </WeatherBlock>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xl, rowGap: SPACE.sm },
  last: { gap: SPACE.xs },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
});
