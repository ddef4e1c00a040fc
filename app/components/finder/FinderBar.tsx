import type { Position } from '@waterspot/core/geo/position';
import type { FilterOutcome } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useCatalogue } from '@/catalogue/store';
import { SpotSearch } from '@/components/search/SpotSearch';
import { SPACE } from '@/constants/tokens';
import type { FinderMoves } from '@/hooks/finder/useFinderMoves';
import type { FinderSheet } from '@/hooks/finder/useFinderSheet';
import { useFilterOf } from '@/hooks/finder/useMatches';
import { choicesBeforeQuery, clearChoices, undoQuery, useFinder } from '@/stores/finder';
import { ActivityChips } from './ActivityChips';
import { FilterButton } from './FilterButton';
import { FilterSheet } from './FilterSheet';

interface Props {
  outcome: FilterOutcome<Spot>;
  origin: Position | null;
  sheet: FinderSheet;
  moves: FinderMoves;
  /** Lines that follow the chips. */
  children?: ReactNode;
}

/** The search field with the Filter button, and the activities under it. */
export function FinderBar({ outcome, origin, sheet, moves, children }: Props): ReactElement {
  const ready = useCatalogue((state) => state.status === 'ready');
  // A new query takes the standing one's place, so that one's conditions must not hide suggestions.
  const filter = useFilterOf(useFinder(useShallow(choicesBeforeQuery)));
  const standingText = useFinder((state) => state.query?.text ?? '');
  const [filtering, setFiltering] = useState(false);

  return (
    <View style={styles.bar}>
      <SpotSearch
        filter={filter}
        origin={origin}
        trailing={<FilterButton onPress={() => setFiltering(true)} />}
        open={sheet.searching}
        onOpenChange={sheet.setSearching}
        onPickSpot={moves.pickSpot}
        onPickPlace={moves.pickPlace}
        standingText={standingText}
        onAsk={moves.ask}
        onUndo={undoQuery}
        onClearFilter={clearChoices}
      />
      <View style={[styles.under, sheet.searching && styles.away]}>
        <ActivityChips counts={ready ? outcome.activityCounts : null} />
        {children}
      </View>
      {filtering && (
        <FilterSheet
          outcome={outcome}
          onClose={() => setFiltering(false)}
          onShow={() => {
            setFiltering(false);
            moves.showMatches();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, paddingHorizontal: SPACE.md, pointerEvents: 'box-none' },
  under: { pointerEvents: 'box-none' },
  away: { display: 'none' },
});
