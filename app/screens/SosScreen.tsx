import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { DialButton } from '@/components/trip/DialButton';
import { FixCard } from '@/components/trip/FixCard';
import { SafetyNotice } from '@/components/trip/SafetyNotice';
import { SendLocation } from '@/components/trip/SendLocation';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { usePreciseWatch } from '@/hooks/device/usePreciseWatch';
import { usePosition } from '@/stores/position';

/** Uses nothing that needs the network or an account. */
export function SosScreen(): ReactElement {
  const { t } = useTranslation(['trip', 'common']);
  const { fix, reason } = usePosition();
  usePreciseWatch();
  const settings =
    reason === 'denied' && Platform.OS !== 'web'
      ? { label: t('common:openSettings'), onPress: () => void Linking.openSettings() }
      : undefined;

  return (
    <Page footer={fix && <SendLocation fix={fix} />}>
      <SafetyNotice />
      <DialButton service="fire" />
      <DialButton service="coastGuard" />
      {fix ? (
        <FixCard fix={fix} />
      ) : (
        <Notice
          tone="danger"
          icon="location-outline"
          title={t('sos.noFix')}
          text={t(`sos.why.${reason}`)}
          action={settings}
        />
      )}
    </Page>
  );
}
