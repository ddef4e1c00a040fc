import { useNavigation } from '@react-navigation/native';
import { openCluster, type Cluster } from '@waterspot/core/map/clusters';
import { spotTest, type SpotFilter } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { FinderLayout } from '@/utils/finder/layout';
import type { SheetStop } from '@/utils/finder/sheet';
import type { PickedPlace } from '@/utils/finder/pickedPlace';
import { useCatalogue } from '@/catalogue/store';
import { applyQuery, dropQueryWords, measureFrom, useFinder } from '@/stores/finder';
import type { SubmittedQuery } from '@/utils/finder/submittedQuery';
import { feelTap } from '@/utils/device/haptics';
import { spotsFound } from '@/utils/search/searchOf';
import type { ListScope } from './useListedSpots';
import { SPOT_ZOOM, TOWN_ZOOM, type MapCamera } from '@/hooks/map/useMapCamera';
import { isPin } from '@/hooks/map/useMarkers';
import { useSteady } from '@/hooks/ui/useSteady';

export type Dropdown = 'suggestions' | 'types' | null;

interface Scene {
  layout: FinderLayout;
  view: MapCamera;
  filter: SpotFilter;
  clusters: readonly Cluster<Spot>[];
}

interface FinderMoves {
  dropdown: Dropdown;
  setDropdown: (dropdown: Dropdown) => void;
  closeDropdown: () => void;
  scope: ListScope;
  showList: (scope: ListScope) => void;
  stop: SheetStop;
  setStop: (stop: SheetStop) => void;
  place: PickedPlace | null;
  goToSpot: (spot: Spot) => void;
  pickSpot: (spot: Spot) => void;
  pickPlace: (place: PickedPlace) => void;
  ask: (query: SubmittedQuery) => void;
  pressMarker: (id: string) => void;
}

/** What each tap on the map screen does to the camera, the sheet and whatever hangs open. */
export function useFinderMoves({ layout, view, filter, clusters }: Scene): FinderMoves {
  const navigation = useNavigation();
  const [dropdown, setDropdown] = useState<Dropdown>(null);
  const [scope, setScope] = useState<ListScope>('near');
  const [stop, setStop] = useState<SheetStop>('folded');
  const place = useFinder((state) => state.origin);

  const closeDropdown = (): void => {
    Keyboard.dismiss();
    setDropdown(null);
  };
  /** Clears the way for a move of the map. */
  const showMap = (next: ListScope): void => {
    closeDropdown();
    setScope(next);
    setStop('folded');
  };
  const showList = (next: ListScope): void => {
    closeDropdown();
    setScope(next);
    if (stop === 'folded') setStop('half');
  };
  const goToSpot = (spot: Spot): void => {
    showMap('area');
    view.goTo(spot, SPOT_ZOOM);
  };
  const pickSpot = (spot: Spot): void => {
    dropQueryWords();
    goToSpot(spot);
    navigation.navigate('Spot', { id: spot.id });
  };
  const pickPlace = (picked: PickedPlace): void => {
    dropQueryWords();
    showMap('area');
    measureFrom(picked);
    view.goTo(
      picked,
      picked.kind === 'town' ? TOWN_ZOOM : SPOT_ZOOM,
      useCatalogue.getState().spots.filter(spotTest(filter)),
    );
  };
  const ask = (query: SubmittedQuery): void => {
    applyQuery(query);
    showMap('near');
    const { spots } = useCatalogue.getState();
    const found = query.words === null ? spots : spotsFound(spots, query.words);
    view.fit(found.filter(spotTest({ ...filter, ...useFinder.getState().choices })));
  };
  const pressMarker = useSteady((id: string) => {
    // A native map can deliver a tap on a marker that a filter has just taken away.
    const cluster = clusters.find(({ anchor }) => anchor.id === id);
    if (cluster === undefined) return;
    feelTap();
    closeDropdown();
    if (isPin(cluster)) return navigation.navigate('Spot', { id });
    const opened = openCluster(cluster, view.camera.zoom, layout.mapSize, layout.insets);
    if ('stack' in opened) return showList(opened.stack);
    showMap('area');
    view.moveTo(opened.camera);
  });

  return {
    dropdown,
    setDropdown,
    closeDropdown,
    scope,
    showList,
    stop,
    setStop,
    place,
    goToSpot,
    pickSpot,
    pickPlace,
    ask,
    pressMarker,
  };
}
