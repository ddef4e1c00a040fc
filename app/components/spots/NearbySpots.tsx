import { applyFilter } from '@waterspot/core/spots/filter';
import { orderPlaces } from '@waterspot/core/spots/order';
import type { Spot } from '@waterspot/core/spots/spot';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '@/catalogue/store';
import { Band } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useFilter } from '@/hooks/finder/useMatches';
import { SpotCard } from './SpotCard';

const SHOWN = 3;

/** The nearest other spots that pass the map's filter. */
export function NearbySpots({ spot }: { spot: Spot }): ReactElement | null {
  const { t } = useTranslation('spot');
  const spots = useCatalogue((state) => state.spots);
  const filter = useFilter();
  const { nearest, filtered } = useMemo(() => {
    const { matches } = applyFilter(spots, filter);
    const others = matches.filter(({ id }) => id !== spot.id);
    return { nearest: orderPlaces(others, spot).slice(0, SHOWN), filtered: matches.length < spots.length };
  }, [spots, filter, spot]);
  if (nearest.length === 0) return null;
  const title = t(filtered ? 'nearbyFiltered' : 'nearby');
  return (
    <>
      <Band />
      <View role="group" aria-label={title} style={styles.nearby}>
        <Txt variant="heading" role="heading">
          {title}
        </Txt>
        <Txt variant="caption" tone="muted" style={styles.from}>
          {t('nearbyFrom')}
        </Txt>
        {nearest.map((other) => (
          <SpotCard key={other.id} spot={other} origin={spot} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ nearby: { padding: SPACE.lg }, from: { marginBottom: SPACE.md } });
