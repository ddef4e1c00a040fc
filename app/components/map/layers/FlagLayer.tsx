import type { Position } from '@waterspot/core/geo/position';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { FLAG_FRAME } from '@/utils/map/frames';
import { Placed } from '../surface/Placed';

/** A flag that only marks a place stands behind the spots, so that it takes none of their taps. */
export function FlagLayer({ lat, lng, onMove }: Position & { onMove?: (position: Position) => void }): ReactElement {
  const { t } = useTranslation('map');
  const level = onMove ? 'flag' : 'name';
  return (
    <Placed id="flag" lat={lat} lng={lng} frame={FLAG_FRAME} level={level} label={t('flag')} onMove={onMove}>
      <View style={styles.flag}>
        <Icon name="location" size="hero" tone="accentFill" />
      </View>
    </Placed>
  );
}

const styles = StyleSheet.create({ flag: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
