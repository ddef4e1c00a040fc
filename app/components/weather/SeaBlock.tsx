import { romanName } from '@waterspot/core/search/romanName';
import { freshnessOf } from '@waterspot/core/weather/age';
import type { Marine, StationNote } from '@waterspot/core/weather/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { formatDistance } from '@/utils/words/formatDistance';
import { formatMoment } from '@/utils/words/formatTime';
import { AgeTag, Figure, Footnote, WeatherBlock } from './WeatherBlock';
import { clockText, withUnit } from './weatherText';

function StationLine({ note, words }: { note: StationNote; words: 'measuredAt' | 'predictedFor' }): ReactElement {
  const { t } = useTranslation('weather');
  const language = useLanguage();
  const station = language === 'ko' ? note.name : romanName(note.name);
  const time = formatMoment(note.time, language);
  return <Footnote text={t(words, { station, distance: formatDistance(note.distanceM), time })} />;
}

interface ReadingProps {
  label: string;
  value: string | null;
  station: StationNote | null;
  missing: string | undefined;
  now: number;
}

function Reading({ label, value, station, missing, now }: ReadingProps): ReactElement {
  const { t } = useTranslation('weather');
  if (!station) return <Figure label={label} value={null} missing={missing} />;
  const freshness = freshnessOf(station.time, now);
  const expired = freshness === 'expired';
  return (
    <View style={styles.part}>
      <Figure label={label} value={expired ? null : value} missing={t('noRecent')} old={freshness === 'old'} />
      {freshness !== 'fresh' && <AgeTag time={station.time} now={now} />}
      {expired && <Footnote text={t('lastWas', { value })} />}
      <StationLine note={station} words="measuredAt" />
    </View>
  );
}

interface Props {
  marine: Marine | null;
  now: number;
  pending: boolean;
}

export function SeaBlock({ marine, now, pending }: Props): ReactElement {
  const { t } = useTranslation('weather');
  const hasNews = marine?.waveStation || marine?.waterTempStation || marine?.tideStation;
  if (!marine || (!hasNews && !Object.values(marine.noStation).includes(true))) {
    return <WeatherBlock title={t('sea')} missing={t(pending ? 'waiting' : 'missing.sea')} />;
  }

  const { waveM, waveStation, waterTempC, waterTempStation, tides, tideStation, noStation } = marine;
  const whyMissing = (part: keyof typeof noStation): string | undefined =>
    noStation[part] ? t(`noStation.${part}`) : pending ? t('waiting') : undefined;
  return (
    <WeatherBlock title={t('sea')}>
      <Reading
        label={t('waves')}
        value={withUnit(waveM, ' m', 1)}
        station={waveStation}
        missing={whyMissing('waves')}
        now={now}
      />
      <Reading
        label={t('water')}
        value={withUnit(waterTempC, '°C', 1)}
        station={waterTempStation}
        missing={whyMissing('waterTemp')}
        now={now}
      />
      {tideStation ? (
        <View style={styles.part}>
          <Footnote text={t('tides')} />
          <View style={styles.tides}>
            {tides.map(({ time, type, heightM }) => (
              <View key={time} accessible style={styles.tide}>
                <Txt variant="name">{`${t(`tide.${type}`)} ${clockText(time)}`}</Txt>
                <Txt>{withUnit(heightM, ' m', 2) ?? t('noValue')}</Txt>
              </View>
            ))}
          </View>
          <StationLine note={tideStation} words="predictedFor" />
        </View>
      ) : (
        <Figure label={t('tides')} value={null} missing={whyMissing('tides')} />
      )}
    </WeatherBlock>
  );
}

const styles = StyleSheet.create({
  part: { gap: SPACE.xs },
  tides: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  tide: { width: '50%' },
});
