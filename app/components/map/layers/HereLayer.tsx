import type { Position } from '@waterspot/core/geo/position';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, PALETTES } from '@/constants/tokens';
import { HALO_FRAME, HERE_FRAME, RIM } from '@/utils/map/frames';
import { HERE_INK, LIFTED } from '../faces/inks';
import { Placed } from '../surface/Placed';

/** The user's dot. A phone's own would lie under the markers. */
export function HereLayer({ lat, lng }: Position): ReactElement {
  const { t } = useTranslation('map');
  return (
    <>
      <Placed id="halo" lat={lat} lng={lng} frame={HALO_FRAME} level="halo">
        <View style={styles.halo} />
      </Placed>
      <Placed id="here" lat={lat} lng={lng} frame={HERE_FRAME} level="here" label={t('here')}>
        <View style={styles.dot} />
      </Placed>
    </>
  );
}

const styles = StyleSheet.create({
  halo: {
    flex: 1,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: HERE_INK.haloEdge,
    backgroundColor: HERE_INK.halo,
  },
  dot: {
    ...LIFTED,
    flex: 1,
    margin: RIM,
    borderRadius: CORNER.round,
    borderWidth: 3,
    borderColor: PALETTES.light.onFill,
    backgroundColor: HERE_INK.dot,
  },
});
