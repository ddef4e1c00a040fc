import { formatPosition } from '@waterspot/core/geo/position';
import { naverSearch } from '@waterspot/core/links/naverSearch';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpotMap } from '@/components/map/SpotMap';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/tokens';
import { APP_ID, openAppOrWeb } from '@/utils/device/mapApps';
import { thisDevice } from '@/utils/device/outsideApps';
import { notify } from '@/utils/notify';
import { NearbySpots } from './NearbySpots';
import { SpotCredit } from './SpotCredit';

function Detail({ icon, label, text }: { icon: IconName; label: string; text: string | null }): ReactElement | null {
  if (text === null) return null;
  return (
    <View accessible style={styles.detail}>
      <Icon name={icon} tone="muted" />
      <View style={styles.words}>
        <Txt variant="caption" tone="muted">
          {label}
        </Txt>
        <Txt selectable>{text}</Txt>
      </View>
    </View>
  );
}

/** The Info tab: where the spot is, what people wrote of it, and what else is near. */
export function SpotInfo({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation('spot');
  async function openNaver(): Promise<void> {
    if (!(await openAppOrWeb(naverSearch(spot, thisDevice(), APP_ID)))) notify(t('naverFailed'), 'error');
  }
  return (
    <>
      <View style={styles.info}>
        <SpotMap spot={spot} />
        <Detail
          icon="location-outline"
          label={t(spot.address ? 'info.address' : 'info.position')}
          text={spot.address ?? formatPosition(spot)}
        />
        <Detail icon="car-outline" label={t('info.parking')} text={spot.parking} />
        <Detail icon="document-text-outline" label={t('info.description')} text={spot.description} />
        <Button kind="secondary" icon="open-outline" label={t('onNaver')} onPress={() => void openNaver()} />
        {spot.verified && (
          <Txt variant="caption" tone="muted">
            {t('verifiedMeaning')}
          </Txt>
        )}
        <SpotCredit spot={spot} />
      </View>
      <NearbySpots spot={spot} />
    </>
  );
}

const styles = StyleSheet.create({
  info: { gap: SPACE.md, padding: SPACE.lg },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
