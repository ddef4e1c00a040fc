import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Position } from '@waterspot/core/geo/position';
import type { Spot } from '@waterspot/core/spots/spot';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SpotCard } from '@/components/spots/SpotCard';
import { Blank } from '@/components/ui/Blank';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { SPACE } from '@/constants/tokens';
import { syncCatalogue, useCatalogue } from '@/catalogue/store';

interface Props {
  spots: readonly Spot[];
  origin: Position | null;
  /** The list goes back to its top when this changes, and not when a sync changes its rows. */
  question: string;
  note: ReactElement;
  /** Shown when the catalogue has spots but the list has none. */
  noMatch: ReactElement;
  /** In the sheet: how much of the list's height lies below the screen. Null in the side panel. */
  heightBelowScreen: number | null;
}

function NoRows({ noMatch }: { noMatch: ReactElement }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const status = useCatalogue((state) => state.status);
  const hasSpots = useCatalogue((state) => state.spots.length > 0);
  if (status === 'loading') return <LoadingCards />;
  if (status === 'failed') {
    const retry = { label: t('common:retry'), onPress: () => void syncCatalogue() };
    return <Blank icon="cloud-offline-outline" title={t('notLoaded')} hint={t('notLoadedHint')} action={retry} />;
  }
  return hasSpots ? noMatch : <Blank icon="water-outline" title={t('noSpots')} hint={t('noSpotsHint')} />;
}

export function SpotList({ spots, origin, question, note, noMatch, heightBelowScreen }: Props): ReactElement {
  const { t } = useTranslation('map');
  const list = useRef<FlatList<Spot>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);
  const List = heightBelowScreen === null ? FlatList : (BottomSheetFlatList as unknown as typeof FlatList);
  return (
    <List
      ref={list}
      role="group"
      aria-label={t('list.title')}
      data={spots}
      keyExtractor={(spot) => spot.id}
      renderItem={({ item }) => <SpotCard spot={item} origin={origin} />}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
      ListHeaderComponent={spots.length > 0 ? note : null}
      ListHeaderComponentStyle={styles.note}
      ListEmptyComponent={<NoRows noMatch={noMatch} />}
      ListFooterComponent={<View style={{ height: heightBelowScreen ?? 0 }} />}
    />
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  note: { paddingBottom: SPACE.sm },
});
