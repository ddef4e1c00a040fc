import { romanName } from '@waterspot/core/search/romanName';
import type { Spot } from '@waterspot/core/spots/spot';
import { asOf } from '@waterspot/core/weather/days';
import type { WeatherReport } from '@waterspot/core/weather/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { StaleNotice } from '@/components/ui/Loaded';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Notice } from '@/components/ui/Notice';
import { Band } from '@/components/ui/Page';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useNow } from '@/hooks/device/useNow';
import { useWeather } from '@/hooks/spots/useWeather';
import { failureText } from '@/utils/words/failureText';
import { formatDistance } from '@/utils/words/formatDistance';
import { notify } from '@/utils/notify';
import { openOutside } from '@/utils/device/outsideApps';
import { CurrentBlock } from './CurrentBlock';
import { SeaBlock } from './SeaBlock';
import { Footnote } from './WeatherBlock';
import { WeekBlock } from './WeekBlock';

const WARNINGS_URL = 'https://www.weather.go.kr/w/special-report/overall.do';

function AshoreNote({ name, distanceM }: NonNullable<WeatherReport['ashore']>): ReactElement {
  const { t } = useTranslation('weather');
  const town = useLanguage() === 'ko' ? name : romanName(name);
  return (
    <View style={styles.inset}>
      <Notice text={t('ashore', { town, distance: formatDistance(distanceM) })} />
    </View>
  );
}

function Sources(): ReactElement {
  const { t } = useTranslation('weather');
  const openWarnings = async (): Promise<void> => {
    if (!(await openOutside(WARNINGS_URL))) notify(t('warningsFailed'), 'error');
  };
  return (
    <View style={styles.inset}>
      <Button kind="secondary" icon="open-outline" label={t('warnings')} onPress={() => void openWarnings()} />
      <Footnote text={t('credit')} />
    </View>
  );
}

/** The Weather tab. A sea spot has its marine block even when nothing could be loaded. */
export function SpotWeather({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const { data, error, refetch } = useWeather(spot.id);
  const now = useNow();
  if (data === undefined && error === null) return <LoadingCards />;

  const retry = (): void => void refetch();
  const report = data && asOf(data, now);
  const hasWeather = report !== undefined && (report.current !== null || report.daily.length > 0);
  return (
    <>
      {error && report?.fetchedAt && <StaleNotice failure={error} onRetry={retry} />}
      {hasWeather ? (
        <>
          {report.ashore && <AshoreNote {...report.ashore} />}
          <CurrentBlock current={report.current} now={now} />
        </>
      ) : (
        <Blank
          icon="cloud-offline-outline"
          title={t('unavailable')}
          hint={error ? failureText(error) : t('unavailableHint')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      {spot.type === 'sea' && (
        <>
          <Band />
          <SeaBlock marine={report?.marine ?? null} />
        </>
      )}
      {hasWeather && (
        <>
          <Band />
          <WeekBlock days={report.daily} />
        </>
      )}
      <Sources />
    </>
  );
}

const styles = StyleSheet.create({ inset: { gap: SPACE.md, padding: SPACE.lg } });
