import type { Position } from '@waterspot/core/geo/position';
import { isGrave, type DangerZone } from '@waterspot/core/zones/zones';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SIGN_FRAME } from '@/utils/map/frames';
import type { Scene } from '@/utils/map/scene';
import { ZONE_INK } from '../faces/inks';
import { Placed } from '../surface/Placed';
import { Ring } from '../surface/Ring';

const ZoneRing = memo(Ring);

/** From here in there are few signs in view, and they are drawn larger. */
const CLOSE_ZOOM = 12;

interface SignProps extends Position {
  id: string;
  grave: boolean;
  close: boolean;
}

const Sign = memo(function Sign({ id, lat, lng, grave, close }: SignProps) {
  return (
    <Placed id={id} lat={lat} lng={lng} frame={SIGN_FRAME} level="sign" look={`${grave} ${close}`}>
      <View style={styles.sign}>
        <Icon name={grave ? 'warning' : 'warning-outline'} size={close ? 'sm' : 'tiny'} tone="danger" />
      </View>
    </Placed>
  );
});

/** `all` is the whole list, where a zone's place is the only key that it has. */
export function ZoneLayer({ scene, all }: { scene: Scene; all: readonly DangerZone[] }): ReactElement {
  const idOf = (zone: DangerZone): string => `zone ${all.indexOf(zone)}`;
  return (
    <>
      {scene.zones.map(
        (zone) =>
          zone.radiusM !== null &&
          zone.radiusM > 0 && (
            <ZoneRing key={idOf(zone)} lat={zone.lat} lng={zone.lng} radiusM={zone.radiusM} {...ZONE_INK} />
          ),
      )}
      {scene.signs.map(({ zone, position: { lat, lng } }) => (
        <Sign
          key={idOf(zone)}
          id={idOf(zone)}
          lat={lat}
          lng={lng}
          grave={isGrave(zone.kind)}
          close={scene.zoom >= CLOSE_ZOOM}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ sign: { flex: 1, alignItems: 'center', justifyContent: 'center', opacity: 0.75 } });
