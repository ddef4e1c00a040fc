import type { Position } from '@waterspot/core/geo/position';
import type { FilterOutcome } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SpotSearch } from '@/components/search/SpotSearch';
import type { Dropdown } from '@/hooks/finder/useFinderMoves';
import type { PickedPlace } from '@/utils/finder/pickedPlace';
import { SPACE } from '@/constants/tokens';
import { useCatalogue } from '@/catalogue/store';
import { useFilterOf } from '@/hooks/finder/useMatches';
import { choicesBeforeQuery, clearChoices, undoQuery, useFinder } from '@/stores/finder';
import type { SubmittedQuery } from '@/utils/finder/submittedQuery';
import { useShallow } from 'zustand/react/shallow';
import { FilterRow } from './FilterRow';
import { FilterSummary } from './FilterSummary';
import { SavedLine } from './SavedLine';
import { TypeMenu, TypePill } from './TypeMenu';

/** What hangs open under the search field. */
interface Props {
  outcome: FilterOutcome<Spot>;
  origin: Position | null;
  inPanel: boolean;
  dropdown: Dropdown;
  onDropdown: (dropdown: Dropdown) => void;
  onPickSpot: (spot: Spot) => void;
  onPickPlace: (place: PickedPlace) => void;
  onAsk: (query: SubmittedQuery) => void;
  /** Hints that follow the chips. */
  children?: ReactNode;
}

/** The search field with its type menu, the chips, and the lines that say what they are doing. */
export function FinderBar({
  outcome,
  origin,
  inPanel,
  dropdown,
  onDropdown,
  onPickSpot,
  onPickPlace,
  onAsk,
  children,
}: Props): ReactElement {
  const ready = useCatalogue((state) => state.status === 'ready');
  const filter = useFilterOf(useFinder(useShallow(choicesBeforeQuery)));
  const standingText = useFinder((state) => state.query?.text ?? '');
  const handover = {
    standingText,
    onAsk,
    onUndo: undoQuery,
    onClearFilter: clearChoices,
    onShowAll: (words: string | null) =>
      words === null ? undoQuery() : onAsk({ text: words, conditions: {}, origin: null, words }),
  };
  const toggleTypes = (): void => {
    Keyboard.dismiss();
    onDropdown(dropdown === 'types' ? null : 'types');
  };
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SpotSearch
          filter={filter}
          origin={origin}
          trailing={<TypePill open={dropdown === 'types'} onPress={toggleTypes} />}
          open={dropdown === 'suggestions'}
          onOpenChange={(open) => onDropdown(open ? 'suggestions' : null)}
          onPickSpot={onPickSpot}
          onPickPlace={onPickPlace}
          {...handover}
        />
      </View>
      <View style={[styles.under, dropdown === 'types' && styles.menuRoom, dropdown === 'suggestions' && styles.away]}>
        <FilterRow counts={ready ? outcome.activityCounts : null} wrap={inPanel} />
        <View style={styles.lines}>
          {ready && <FilterSummary outcome={outcome} />}
          <SavedLine />
          {dropdown === null && children}
        </View>
        {dropdown === 'types' && <TypeMenu />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, pointerEvents: 'box-none' },
  field: { paddingHorizontal: SPACE.lg, pointerEvents: 'box-none' },
  under: { gap: SPACE.xs, paddingTop: SPACE.sm, pointerEvents: 'box-none' },
  // Android drops touches on a child that sticks out of its parent.
  menuRoom: { minHeight: 204 },
  away: { display: 'none' },
  lines: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, pointerEvents: 'box-none' },
});
