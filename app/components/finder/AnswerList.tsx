import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Box, Position } from '@waterspot/core/geo/position';
import type { FilterOutcome } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import type { FinderMoves } from '@/hooks/finder/useFinderMoves';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useFinder } from '@/stores/finder';
import {
  depthOrder,
  listRows,
  MATCHES_BEFORE_MAY_MATCH,
  orderSpots,
  spotsWithin,
  type ListRow,
  type ListScope,
} from '@/utils/finder/listRows';
import { ConditionChips } from './ConditionChips';
import { EmptyList } from './EmptyList';
import { AnswerCard, GroupRow } from './ListRows';
import { OrderLine } from './OrderLine';

interface Props {
  outcome: FilterOutcome<Spot>;
  scope: ListScope;
  box: Box;
  origin: Position | null;
  mayMatchOpen: boolean;
  /** Whether there is room to name the conditions above the first card. */
  roomy: boolean;
  /** In the sheet: how much of the list's height lies below the screen. Null in the side panel. */
  heightBelowScreen: number | null;
  onMayMatchOpen: (open: boolean) => void;
  onScope: (scope: ListScope) => void;
  moves: FinderMoves;
}

/** The certain matches, then those that may match. It follows the markers a moment later, so never holds them up. */
export function AnswerList(props: Props): ReactElement {
  const { scope, origin, mayMatchOpen, roomy, heightBelowScreen, onMayMatchOpen, onScope, moves } = props;
  const { t } = useTranslation('map');
  const language = useLanguage();
  const outcome = useDeferredValue(props.outcome);
  const choices = useDeferredValue(useFinder((state) => state.choices));
  const bounds = useDeferredValue(scope === 'near' ? null : scope === 'area' ? props.box : scope);
  const order = useFinder((state) => state.sort) === 'depth' ? depthOrder(choices) : 'nearest';

  const matches = useMemo(
    () => orderSpots(spotsWithin(outcome.matches, bounds), origin, order, language),
    [outcome, bounds, origin, order, language],
  );
  const mayMatch = useMemo(() => spotsWithin(outcome.mayMatch, bounds), [outcome, bounds]);
  const mayMatchShown = useMemo(
    () => (mayMatchOpen ? orderSpots(mayMatch, origin, 'nearest', language) : []),
    [mayMatchOpen, mayMatch, origin, language],
  );

  // The list starts afresh for a new question, and not when a sync or a new fix changes its rows.
  const question = JSON.stringify([
    choices,
    bounds,
    order,
    useFinder((state) => state.origin),
    useFinder((state) => state.query?.words),
  ]);
  const [allOpenFor, setAllOpenFor] = useState<string>();
  const list = useRef<FlatList<ListRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  const rows = listRows({
    matches,
    allMatchesOpen: allOpenFor === question,
    mayMatchTotal: mayMatch.length,
    mayMatchShown,
  });
  const renderRow = ({ item }: { item: ListRow }): ReactElement => {
    if (item === 'moreMatches') {
      const title = t('list.moreMatches', { total: matches.length - MATCHES_BEFORE_MAY_MATCH });
      return <GroupRow title={title} open={false} onPress={() => setAllOpenFor(question)} />;
    }
    if (item === 'mayMatchHeading') {
      const title = t('mayMatch.title', { total: mayMatch.length });
      return (
        <GroupRow
          title={title}
          hint={t('mayMatch.hint')}
          open={mayMatchOpen}
          onPress={() => onMayMatchOpen(!mayMatchOpen)}
        />
      );
    }
    return <AnswerCard spot={item} origin={origin} asked={choices} />;
  };

  const header = (
    <>
      {(roomy || rows.length === 0) && <ConditionChips />}
      {rows.length > 0 && <OrderLine isMeasured={origin !== null} onFromMe={moves.measureFromMe} onSort={moves.sort} />}
      {rows.length > 0 && matches.length === 0 && (
        <Txt variant="label" style={styles.noneCertain}>
          {t('mayMatch.noneCertain')}
        </Txt>
      )}
    </>
  );
  const empty =
    outcome === props.outcome ? (
      <EmptyList
        matchesElsewhere={outcome.matches.length + outcome.mayMatch.length > 0}
        onEverywhere={() => onScope('near')}
      />
    ) : (
      <LoadingCards />
    );
  const List = heightBelowScreen === null ? FlatList : (BottomSheetFlatList as unknown as typeof FlatList);
  return (
    <List
      ref={list}
      role="group"
      aria-label={t('list.title')}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={renderRow}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={3}
      // A keyboard can only scroll a list that has something to focus.
      tabIndex={rows.length === 0 ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={<View style={{ height: heightBelowScreen ?? 0 }} />}
    />
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACE.md, paddingTop: SPACE.hair, paddingBottom: SPACE.sm },
  noneCertain: { paddingBottom: SPACE.sm },
});
