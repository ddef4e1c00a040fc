import { OLD_FORECAST_MS } from '@waterspot/core/weather/age';
import type { ForecastDay } from '@waterspot/core/weather/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { SIZE, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { themedStyles } from '@/hooks/ui/usePalette';
import { formatMoment } from '@/utils/words/formatTime';
import { AgeTag, Footnote, WeatherBlock } from './WeatherBlock';
import { CONDITION_ICONS, dayText, withUnit } from './weatherText';

function DayRow({ name, day }: { name: string; day: ForecastDay }): ReactElement {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const { condition, rainChance, wind } = day;
  const [min, max] = [withUnit(day.minC, '°'), withUnit(day.maxC, '°')];
  const outlook = condition ? t(`conditions.${condition}`) : t('noValue');
  const details = [
    rainChance !== null && t('rainChance', { percent: rainChance }),
    wind !== null && wind !== 'light' && t(`winds.${wind}`),
  ].filter(Boolean);
  const range = t('range', { min: min ?? t('noValue'), max: max ?? t('noValue') });
  return (
    <View accessible role="listitem" aria-label={[name, outlook, ...details, range].join(', ')} style={styles.day}>
      <Txt variant="label" style={styles.name}>
        {name}
      </Txt>
      <Icon name={condition ? CONDITION_ICONS[condition] : 'help-outline'} size="lg" tone="muted" />
      <View style={styles.outlook}>
        <Txt tone={condition ? 'ink' : 'muted'}>{outlook}</Txt>
        {details.length > 0 && <Footnote text={details.join(' · ')} />}
      </View>
      <Txt variant="strong">
        <Txt tone="muted">{min ?? '–'} / </Txt>
        {max ?? '–'}
      </Txt>
    </View>
  );
}

interface Props {
  /** From today. */
  days: ForecastDay[];
  now: number;
  pending: boolean;
}

export function WeekBlock({ days, now, pending }: Props): ReactElement {
  const { t } = useTranslation('weather');
  const language = useLanguage();
  if (days.length === 0) return <WeatherBlock title={t('week')} missing={t(pending ? 'waiting' : 'missing.week')} />;

  // The near and the far days come from different issues.
  const issues = days.flatMap(({ issuedAt }) => issuedAt ?? []).sort();
  const span = new Set([issues[0]!, issues.at(-1)!].map((issue) => formatMoment(issue, language)));
  const soonest = days.find(({ issuedAt }) => issuedAt !== null)!.issuedAt!;
  return (
    <WeatherBlock title={t('week')}>
      {now - Date.parse(soonest) > OLD_FORECAST_MS && <AgeTag time={soonest} now={now} />}
      <View role="list">
        {days.map((day, index) => (
          <DayRow key={day.date} day={day} name={index === 0 ? t('today') : dayText(day.date, language)} />
        ))}
      </View>
      <Footnote text={t('issued', { time: [...span].join(' – ') })} />
    </WeatherBlock>
  );
}

const useStyles = themedStyles((palette) => ({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  name: { minWidth: SIZE.row + SPACE.sm },
  outlook: { flexGrow: 1, flexShrink: 1, flexBasis: SIZE.picture },
}));
