import { useNavigation } from '@react-navigation/native';
import { isInBox, isInKorea, type Position } from '@waterspot/core/geo/position';
import { MAX_ZOOM } from '@waterspot/core/map/camera';
import { clusterLevel, openCluster, type Cluster } from '@waterspot/core/map/clusters';
import type { Spot } from '@waterspot/core/spots/spot';
import { useEffect, useEffectEvent } from 'react';
import type { MapCamera } from '@/hooks/map/useMapCamera';
import { isPin } from '@/hooks/map/useMarkers';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useSteady } from '@/hooks/ui/useSteady';
import { applyQuery, dropQueryWords, measureFrom, sortBy, useFinder } from '@/stores/finder';
import { focusMapOn, highlightSpot, useMapFocus } from '@/stores/mapFocus';
import { usePosition } from '@/stores/position';
import type { FinderState } from '@/stores/savedFinder';
import { feelTap } from '@/utils/device/haptics';
import {
  allOf,
  centredOn,
  onePlace,
  SPOT_ZOOM,
  TOWN_ZOOM,
  TOWNSHIP_ZOOM,
  withNearest,
  type Subject,
} from '@/utils/finder/framing';
import type { FinderLayout, MapWindow } from '@/utils/finder/layout';
import { depthOrder, orderSpots } from '@/utils/finder/listRows';
import type { PickedPlace } from '@/utils/finder/pickedPlace';
import type { SubmittedQuery } from '@/utils/finder/submittedQuery';
import { townText } from '@/utils/words/spotWords';
import type { FinderSheet } from './useFinderSheet';
import { useLocate } from './useLocate';
import { useMatchesNow } from './useMatches';

interface Scene {
  layout: FinderLayout;
  window: MapWindow;
  view: MapCamera;
  sheet: FinderSheet;
  clusters: readonly Cluster<Spot>[];
}

export interface FinderMoves {
  pickSpot: (spot: Spot) => void;
  pickPlace: (place: PickedPlace) => void;
  ask: (query: SubmittedQuery) => void;
  /** Frames the user with the nearest matches, and lists from there. */
  measureFromMe: () => void;
  /** Opens the list, and moves the map only if it shows no match. */
  showMatches: () => void;
  /** Opens the list, and frames those of these spots that lead it. */
  showLeaders: (spots: readonly Spot[]) => void;
  sort: (by: FinderState['sort']) => void;
  locate: () => void;
  pressMap: () => void;
  holdMap: (position: Position) => void;
  pressMarker: (id: string) => void;
}

const ZOOM_FOR: Record<PickedPlace['kind'], number> = { town: TOWN_ZOOM, township: TOWNSHIP_ZOOM, point: SPOT_ZOOM };

function userInKorea(): Position | null {
  const { fix } = usePosition.getState();
  return fix && isInKorea(fix) ? fix : null;
}

const DEEPEST_SHOWN = 3;

/** What the map has to show of these spots to go with the top of the list. */
function leadersOf(spots: readonly Spot[]): Subject | null {
  const { choices, origin, query, sort } = useFinder.getState();
  const from = origin ?? userInKorea();
  // Words such as a region ask for all their matches.
  if (query?.words || from === null) return allOf(spots);
  if (sort === 'distance') return withNearest(from, spots, TOWNSHIP_ZOOM);
  return allOf([from, ...orderSpots(spots, from, depthOrder(choices)).slice(0, DEEPEST_SHOWN)], TOWNSHIP_ZOOM);
}

/** What each tap on the map screen does to the filter, the camera and the sheet. */
export function useFinderMoves({ layout, window, view, sheet, clusters }: Scene): FinderMoves {
  const navigation = useNavigation();
  const language = useLanguage();
  const matchesNow = useMatchesNow();
  const { zoom } = view.camera;

  const answer = (subject: Subject | null): void => {
    highlightSpot(null);
    sheet.showBoth('near');
    view.show(subject);
  };

  const showLeaders = (spots: readonly Spot[]): void => answer(leadersOf(spots));

  const pickPlace = (place: PickedPlace): void => {
    dropQueryWords();
    measureFrom(place);
    const maxZoom = ZOOM_FOR[place.kind];
    answer(place.box ? { box: place.box, maxZoom } : withNearest(place, matchesNow(), maxZoom));
  };

  const ask = (query: SubmittedQuery): void => {
    applyQuery(query);
    showLeaders(matchesNow());
  };

  const showMatches = (): void => {
    const matches = matchesNow();
    if (matches.some((spot) => isInBox(view.box, spot))) sheet.showList(sheet.scope);
    else showLeaders(matches);
  };

  const holdMap = ({ lat, lng }: Position): void => {
    feelTap();
    measureFrom({ lat, lng, kind: 'point', label: townText({ lat, lng }, language) });
    answer(withNearest({ lat, lng }, matchesNow(), zoom));
  };

  const measureFromMe = (): void => {
    measureFrom(null);
    if (userInKorea() && sheet.scope === 'near') showLeaders(matchesNow());
  };

  const target = useMapFocus((state) => state.target);
  const showTarget = useEffectEvent((place: Position) => {
    sheet.showMap(typeof sheet.scope === 'object' ? 'area' : sheet.scope);
    view.show(onePlace(place, Math.max(SPOT_ZOOM, zoom)));
    useMapFocus.setState({ target: null });
  });
  useEffect(() => {
    if (target !== null) showTarget(target);
  }, [target]);

  const openSpot = (id: string): void => {
    sheet.setSearching(false);
    highlightSpot(id);
    navigation.navigate('Spot', { id });
  };

  const pressMarker = useSteady((id: string) => {
    // A native map can deliver a tap on a marker that a filter has just taken away.
    const cluster = clusters.find(({ anchor }) => anchor.id === id);
    if (cluster === undefined) return;
    feelTap();
    if (isPin(cluster)) return openSpot(id);
    const opened = openCluster(cluster, zoom, layout.mapSize, window.clearings[0]!);
    if ('stack' in opened) {
      sheet.showBoth(opened.stack);
      return view.show(onePlace(opened.stack, zoom));
    }
    sheet.showMap('area');
    view.show({ ...allOf(cluster.members, MAX_ZOOM)!, minZoom: clusterLevel(zoom) + 0.5 });
  });

  return {
    pickSpot: (spot) => {
      dropQueryWords();
      focusMapOn(spot);
      openSpot(spot.id);
    },
    pickPlace,
    ask,
    measureFromMe,
    showMatches,
    showLeaders,
    sort: (by) => {
      sortBy(by);
      if (sheet.scope === 'near') view.show(leadersOf(matchesNow()));
    },
    locate: useLocate((me) => view.show(centredOn(me, matchesNow(), Math.max(TOWN_ZOOM, zoom)))),
    pressMap: () => {
      if (!sheet.searching) highlightSpot(null);
      sheet.setSearching(false);
    },
    holdMap,
    pressMarker,
  };
}
