import { romanName } from '@waterspot/core/search/romanName';
import type { Marine, StationNote } from '@waterspot/core/weather/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { formatDistance } from '@/utils/words/formatDistance';
import { formatMoment } from '@/utils/words/formatTime';
import { Figure, Footnote, WeatherBlock } from './WeatherBlock';
import { clockText, withUnit } from './weatherText';

function StationLine({ note, words }: { note: StationNote; words: 'measuredAt' | 'predictedFor' }): ReactElement {
  const { t } = useTranslation('weather');
  const language = useLanguage();
  const station = language === 'ko' ? note.name : romanName(note.name);
  const time = formatMoment(note.time, language);
  return <Footnote text={t(words, { station, distance: formatDistance(note.distanceM), time })} />;
}

export function SeaBlock({ marine }: { marine: Marine | null }): ReactElement {
  const { t } = useTranslation('weather');
  if (!marine?.waveStation && !marine?.waterTempStation && !marine?.tideStation)
    return <WeatherBlock title={t('sea')} />;

  const { waveM, waveStation, waterTempC, waterTempStation, tides, tideStation } = marine;
  return (
    <WeatherBlock title={t('sea')}>
      <View style={styles.part}>
        <Figure label={t('waves')} value={withUnit(waveM, ' m', 1)} />
        {waveStation && <StationLine note={waveStation} words="measuredAt" />}
      </View>
      <View style={styles.part}>
        <Figure label={t('water')} value={withUnit(waterTempC, '°C', 1)} />
        {waterTempStation && <StationLine note={waterTempStation} words="measuredAt" />}
      </View>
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
        <Figure label={t('tides')} value={null} />
      )}
    </WeatherBlock>
  );
}

const styles = StyleSheet.create({
  part: { gap: SPACE.xs },
  tides: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  tide: { width: '50%' },
});
