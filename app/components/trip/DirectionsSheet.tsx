import { formatPosition } from '@waterspot/core/geo/position';
import { routesTo, type Route } from '@waterspot/core/links/directions';
import type { Spot } from '@waterspot/core/spots/spot';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomModal } from '@/components/ui/BottomModal';
import { Icon } from '@/components/ui/Icon';
import { Band } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { copyText } from '@/utils/device/copyText';
import { notify } from '@/utils/notify';
import { openOutside, thisDevice } from '@/utils/device/outsideApps';

const APP_ID = Constants.expoConfig?.ios?.bundleIdentifier ?? 'waterspot';

export function DirectionsSheet({ spot, onClose }: { spot: Spot; onClose: () => void }): ReactElement {
  const { t } = useTranslation('trip');
  const { address } = spot;
  const coordinates = formatPosition(spot);

  // The sheet closes after each action because a toast cannot show above it.
  async function follow({ deepLink, webUrl }: Route): Promise<void> {
    const opened = (deepLink !== null && (await openOutside(deepLink))) || (await openOutside(webUrl));
    onClose();
    if (!opened) notify(t('directions.failed'), 'error');
  }

  function noteOn({ app, deepLink }: Route): string | undefined {
    if (app === 'tmap') return t(deepLink ? 'directions.tmapNote' : 'directions.tmapWebNote');
    return app === 'google' ? t('directions.googleNote') : undefined;
  }

  return (
    <BottomModal title={t('directions.title')} onClose={onClose} padded={false}>
      {routesTo(spot, thisDevice(), APP_ID).map((route) => (
        <Row
          key={route.app}
          icon="navigate-outline"
          label={t(`directions.apps.${route.app}`)}
          hint={noteOn(route)}
          end={<Icon name="open-outline" size="sm" tone="muted" />}
          onPress={() => void follow(route)}
        />
      ))}
      <Band />
      {address !== null && (
        <Row
          icon="copy-outline"
          label={t('directions.copyAddress')}
          hint={address}
          end={null}
          onPress={() => void copyText(address, t('directions.addressCopied')).then(onClose)}
        />
      )}
      <Row
        icon="copy-outline"
        label={t('directions.copyCoordinates')}
        hint={coordinates}
        end={null}
        onPress={() => void copyText(coordinates, t('directions.coordinatesCopied')).then(onClose)}
      />
    </BottomModal>
  );
}
