import { romanSound } from '@waterspot/core/search/romanName';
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

function InsetNotice({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.notice}>
      <Notice text={text} />
    </View>
  );
}

function AshoreNote({ name, distanceM }: NonNullable<WeatherReport['ashore']>): ReactElement {
  const { t } = useTranslation('weather');
  const town = useLanguage() === 'ko' ? name : romanSound(name);
  return <InsetNotice text={t('ashore', { town, distance: formatDistance(distanceM) })} />;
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
  // Without a reply, what a saved report said of its agencies no longer holds.
  const pending = !error && report?.pending === true;
  const retryAfterS = error || pending ? null : report?.retryAfterS;
  const retrying = retryAfterS ? t('retrying', { minutes: Math.ceil(retryAfterS / 60) }) : null;
  return (
    <>
      {error && report?.fetchedAt && <StaleNotice failure={error} onRetry={retry} />}
      {hasWeather ? (
        <>
          {retrying && <InsetNotice text={retrying} />}
          {report.ashore && <AshoreNote {...report.ashore} />}
          <CurrentBlock current={report.current} now={now} pending={pending} />
        </>
      ) : (
        <Blank
          icon={pending ? 'time-outline' : 'cloud-offline-outline'}
          title={t(pending ? 'waiting' : 'unavailable')}
          hint={error ? failureText(error) : pending ? t('waitingHint') : (retrying ?? t('unavailableHint'))}
          // The server asks an agency again in its own time, so only a request that failed is worth repeating.
          action={error ? { label: t('common:retry'), onPress: retry } : undefined}
        />
      )}
      {spot.type === 'sea' && (
        <>
          <Band />
          <SeaBlock marine={report?.marine ?? null} now={now} pending={pending} />
        </>
      )}
      {hasWeather && (
        <>
          <Band />
          <WeekBlock days={report.daily} now={now} pending={pending} />
        </>
      )}
      <Sources />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  inset: { gap: SPACE.md, padding: SPACE.lg },
});
