import { formatPosition } from '@waterspot/core/geo/position';
import { routesTo, type Route } from '@waterspot/core/links/directions';
import type { Spot } from '@waterspot/core/spots/spot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomModal } from '@/components/ui/BottomModal';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Band } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/tokens';
import { copyText } from '@/utils/device/copyText';
import { notify } from '@/utils/notify';
import { APP_ID, openAppOrWeb } from '@/utils/device/mapApps';
import { thisDevice } from '@/utils/device/outsideApps';
import { PIN_ICONS } from '@/utils/words/spotWords';

export function DirectionsSheet({ spot, onClose }: { spot: Spot; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['trip', 'spot']);
  const { address, pin } = spot;
  const [insisted, setInsisted] = useState(false);
  const held = pin === 'offshore' && !insisted;
  const routes = held ? [] : routesTo(spot, thisDevice(), APP_ID);
  const coordinates = formatPosition(spot);

  // The sheet closes after each action because a toast cannot show above it.
  async function follow(route: Route): Promise<void> {
    const opened = await openAppOrWeb(route);
    onClose();
    if (!opened) notify(t('directions.failed'), 'error');
  }

  function noteOn({ app, deepLink }: Route): string | undefined {
    if (app === 'tmap') return t(deepLink ? 'directions.tmapNote' : 'directions.tmapWebNote');
    return app === 'google' ? t('directions.googleNote') : undefined;
  }

  return (
    <BottomModal title={t('directions.title')} onClose={onClose} padded={false}>
      {pin && (
        <View style={styles.pin}>
          <Notice
            tone="accent"
            icon={PIN_ICONS[pin]}
            title={t(`spot:pins.${pin}.title`)}
            text={[t(`spot:pins.${pin}.text`), ...(pin === 'offshore' ? [t('directions.noRoad')] : [])].join(' ')}
          />
          {held && <Button kind="secondary" label={t('directions.anyway')} onPress={() => setInsisted(true)} />}
        </View>
      )}
      {routes.map((route) => (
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

const styles = StyleSheet.create({ pin: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } });
