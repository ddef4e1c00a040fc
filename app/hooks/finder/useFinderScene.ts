import type { Position } from '@waterspot/core/geo/position';
import type { Size } from '@waterspot/core/map/camera';
import type { FilterOutcome, SpotFilter } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import { useMemo, useState, type RefObject } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSpot } from '@/catalogue/store';
import { useMapCamera, type MapCamera } from '@/hooks/map/useMapCamera';
import { useMarkers } from '@/hooks/map/useMarkers';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useFinder } from '@/stores/finder';
import { useMapFocus } from '@/stores/mapFocus';
import { usePosition } from '@/stores/position';
import { useSafetyNotice } from '@/stores/safetyNotice';
import { finderLayout, mapWindow, type FinderLayout, type MapWindow } from '@/utils/finder/layout';
import type { CanvasHandle, MarkerLook } from '@/utils/map/canvasProps';
import { useFinderMoves, type FinderMoves } from './useFinderMoves';
import { useFinderSheet, type FinderSheet } from './useFinderSheet';
import { useMatches } from './useMatches';
import { useOpeningAnswer } from './useOpeningAnswer';

export interface FinderScene {
  layout: FinderLayout;
  window: MapWindow;
  /** Hears how high the notes under the chips are, which the map's framing keeps clear of. */
  setNotesHeight: (height: number) => void;
  sheet: FinderSheet;
  view: MapCamera;
  /** Where distances are measured from: a chosen place, or else the user. */
  origin: Position | null;
  outcome: FilterOutcome<Spot>;
  mayMatchOpen: boolean;
  setMayMatchOpen: (open: boolean) => void;
  markers: MarkerLook[];
  moves: FinderMoves;
}

/** Everything that the map screen shows, and what its controls do. */
export function useFinderScene(canvas: RefObject<CanvasHandle | null>, screen: Size, hasMap: boolean): FinderScene {
  const safeTop = useSafeAreaInsets().top;
  const language = useLanguage();
  const fix = usePosition((state) => state.fix);
  const origin = useFinder((state) => state.origin) ?? fix;
  const hasOrigin = origin !== null;
  const layout = useMemo(
    () => finderLayout(screen, { safeTop, hasMap, hasOrigin, language }),
    [screen, safeTop, hasMap, hasOrigin, language],
  );
  const sheet = useFinderSheet();
  const [notesHeight, setNotesHeight] = useState(0);
  const window = useMemo(() => mapWindow(layout, sheet.stop, notesHeight), [layout, sheet.stop, notesHeight]);
  const view = useMapCamera(canvas, layout.mapSize, window);

  const { filter, outcome } = useMatches();
  // For each new filter the group starts closed, unless it is all that there is.
  const [toggled, setToggled] = useState<{ filter: SpotFilter; open: boolean } | null>(null);
  const mayMatchOpen = toggled?.filter === filter ? toggled.open : outcome.matches.length === 0;
  const setMayMatchOpen = (open: boolean): void => setToggled({ filter, open });
  const { clusters, markers } = useMarkers({
    matches: outcome.matches,
    mayMatch: mayMatchOpen ? outcome.mayMatch : undefined,
    highlighted: useSpot(useMapFocus((state) => state.highlightedId)),
    box: view.box,
    zoom: view.camera.zoom,
    size: layout.mapSize,
  });
  const moves = useFinderMoves({ layout, window, view, sheet, clusters });

  // A short screen has room for the safety notice or the open list, and the notice comes first.
  const noticeFirst = useSafetyNotice(({ status }) => layout.short && status !== 'dismissed');
  useOpeningAnswer(view.isUnmoved && !sheet.searching && !noticeFirst, moves.measureFromMe);

  return {
    layout,
    window,
    setNotesHeight,
    sheet,
    view,
    origin,
    outcome,
    mayMatchOpen,
    setMayMatchOpen,
    markers,
    moves,
  };
}
