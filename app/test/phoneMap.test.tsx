import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { isInBox } from '@waterspot/core/geo/position';
import { visibleBox } from '@waterspot/core/map/camera';
import { MINUTE_MS } from '@waterspot/core/spots/crowd';
import { Platform } from 'react-native';

import { SavedQueries } from '@/api/queryClient';
import { useCatalogue } from '@/catalogue/store';
import { Finder } from '@/components/finder/Finder';
import '@/locales';
import { choose, clearChoices, useFinder } from '@/stores/finder';
import { useMapFocus } from '@/stores/mapFocus';
import { finderLayout } from '@/utils/finder/layout';

import { testSpot } from './support/catalogue';
import { nativeMap } from './support/nativeMap';
import {
  boundsOf,
  faceOf,
  layOutMarkers,
  nativeMarker,
  nativeMarkers,
  spokenLabel,
  tapMap,
} from './support/nativeMarkers';

const mockNavigate = jest.fn();

jest.mock('@react-navigation/native', () => {
  const navigation = { navigate: (...route) => mockNavigate(...route) };
  return { ...jest.requireActual('@react-navigation/native'), useNavigation: () => navigation };
});
jest.mock('@/components/map/canDrawMap', () => ({ canDrawMap: jest.fn() }));

// Their file is read from the repository's root.
process.chdir('..');
const { starterSpots } = jest.requireActual('../../core/test/support/starterSpots');
process.chdir('app');

const SCREEN = { width: 390, height: 760 };
const spotAt = (index, lat, lng, facts = {}) => ({
  ...testSpot(index),
  id: `s${index}`,
  type: 'valley',
  activities: ['play'],
  lat,
  lng,
  ...facts,
});
const SPREAD = [spotAt(0, 37.5, 127), spotAt(1, 36, 129, { name: 'Long Pine Valley' }), spotAt(2, 34.5, 126.5)];
const crowdOf = (id, count) => new Map([[id, [id, count, Math.floor(Date.now() / MINUTE_MS), 0, 0]]]);

const spotMarkers = () => {
  const ids = new Set(useCatalogue.getState().spots.map(({ id }) => id));
  return nativeMarkers().filter(({ props }) => ids.has(props.identifier));
};
const labels = () => spotMarkers().map(spokenLabel);
const spotsOnMap = () => labels().reduce((sum, label) => sum + Number(/^(\d+) spots here$/.exec(label)?.[1] ?? 1), 0);
const placeOf = ({ props: { coordinate } }) =>
  nativeMap.pointOf({ lat: coordinate.latitude, lng: coordinate.longitude });

async function settle() {
  await act(async () => void jest.advanceTimersByTime(1000));
  layOutMarkers();
}

async function dragTo(camera) {
  nativeMap.camera = camera;
  act(() => nativeMap.report(true));
  await settle();
}

async function show(spots, crowds = new Map()) {
  useCatalogue.setState({ spots, crowds, status: 'ready' });
  render(
    <SavedQueries>
      <NavigationContainer>
        <Finder screen={SCREEN} />
      </NavigationContainer>
    </SavedQueries>,
  );
  await settle();
  nativeMap.rendered.length = nativeMap.redrawn.length = 0;
}

const viewOnMap = (spot) => act(() => useMapFocus.setState({ target: spot }));
const shows = (place) => isInBox(visibleBox(nativeMap.camera, nativeMap.size), place) && nativeMap.camera.zoom > 11;

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  jest.requireMock('@/components/map/canDrawMap').canDrawMap.mockReturnValue(true);
  mockNavigate.mockClear();
  nativeMap.reset();
  nativeMap.size = finderLayout(SCREEN, { safeTop: 0, hasMap: true, hasOrigin: false, language: 'en' }).mapSize;
  clearChoices();
  useFinder.setState({ camera: null });
  useMapFocus.setState(useMapFocus.getInitialState());
});

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', os));

  it('each activity chip leaves its starter spots on the map, and taps alone lead to one of them', async () => {
    await show(starterSpots);
    await dragTo({ lat: 35.9, lng: 128.2, zoom: 6 });
    expect(spotsOnMap()).toBe(starterSpots.length);
    const chips = { play: /^Water play/, snorkel: /^Snorkeling/, scuba: /^Scuba/, freedive: /^Freediving/ };
    for (const [activity, name] of Object.entries(chips)) {
      act(clearChoices);
      fireEvent.press(screen.getByRole('checkbox', { name }));
      await settle();
      expect(spotsOnMap()).toBe(starterSpots.filter((spot) => spot.activities.includes(activity)).length);
    }

    for (let taps = 0; taps < 6 && mockNavigate.mock.calls.length === 0; taps++) {
      tapMap(placeOf(spotMarkers().find((marker) => /spots here/.test(spokenLabel(marker))) ?? spotMarkers()[0]));
      await settle();
    }
    const [[route, { id }]] = mockNavigate.mock.calls;
    expect([route, starterSpots.find((spot) => spot.id === id).activities]).toEqual([
      'Spot',
      expect.arrayContaining(['freedive']),
    ]);
  });

  it('a named pin stands on its place, is read aloud, and opens its spot once', async () => {
    await show(SPREAD);
    expect(screen.getAllByText(SPREAD[1].name, { includeHiddenElements: true })).not.toEqual([]);
    const { left, top, width, height } = faceOf(nativeMarker('s1'));
    const { x, y } = nativeMap.pointOf(SPREAD[1]);
    expect([left + width / 2 - x, top + height / 2 - y]).toEqual([expect.closeTo(0), expect.closeTo(0)]);
    expect(spokenLabel(nativeMarker('s1'))).toBe(`${SPREAD[1].name}, Valley`);
    tapMap({ x, y });
    expect(mockNavigate.mock.calls).toEqual([['Spot', { id: 's1' }]]);
    expect(nativeMap.bubble).toBeNull();
  });

  it('a marker whose face has shrunk stays on its place, and takes no taps beside it', async () => {
    await show(starterSpots, crowdOf(starterSpots[0].id, 12));
    for (const zoom of [15, 12, 9]) {
      await dragTo({ lat: starterSpots[0].lat, lng: starterSpots[0].lng, zoom });
      act(() => useCatalogue.setState({ crowds: new Map() }));
      expect(nativeMarkers().map(boundsOf)).toEqual(nativeMarkers().map(faceOf));
    }
  });

  it('after a long jump the pins are there, and + goes on from there', async () => {
    await show(SPREAD);
    await dragTo({ lat: 37.5, lng: 127, zoom: 13 });
    viewOnMap(SPREAD[2]);
    await settle();
    expect(spotMarkers().map(({ props }) => props.identifier)).toEqual(['s2']);
    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    await settle();
    expect(shows(SPREAD[2])).toBe(true);
  });

  it('makes a move that was asked for before the map was ready', async () => {
    nativeMap.slowToStart = true;
    await show(SPREAD);
    viewOnMap(SPREAD[1]);
    act(() => nativeMap.becomeReady());
    await settle();
    expect(shows(SPREAD[1])).toBe(true);
  });

  it('makes a move that was asked for from the screen over it, and only once', async () => {
    await show(SPREAD);
    nativeMap.covered = true;
    viewOnMap(SPREAD[1]);
    act(() => nativeMap.uncover());
    await settle();
    expect(shows(SPREAD[1])).toBe(true);
    expect(spotMarkers().map(({ props }) => props.identifier)).toEqual(['s1']);

    await dragTo({ lat: 37.5, lng: 127, zoom: 13 });
    act(() => nativeMap.uncover());
    await settle();
    expect(shows(SPREAD[0])).toBe(true);
  });
});

it('redraws no marker for the same data or a small pan, and only one for a new headcount', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await show(SPREAD, crowdOf('s0', 12));
  act(() => useCatalogue.setState({ spots: SPREAD.map((spot) => ({ ...spot })), crowds: crowdOf('s0', 12) }));
  await dragTo({ ...nativeMap.camera, lng: nativeMap.camera.lng + 0.1 });
  expect([nativeMap.rendered, nativeMap.redrawn]).toEqual([[], []]);

  act(() => useCatalogue.setState({ crowds: crowdOf('s0', 13) }));
  await settle();
  expect(screen.getByText('13')).toBeTruthy();
  expect([new Set(nativeMap.rendered), new Set(nativeMap.redrawn)]).toEqual([new Set(['s0']), new Set(['s0'])]);
  expect(nativeMarkers().filter(({ props }) => props.tracksViewChanges)).toEqual([]);
});

it('zooms to a cluster, and ignores a tap on one that a filter has taken away', async () => {
  const ten = Array.from({ length: 10 }, (_, index) =>
    spotAt(index, 37.5 + index / 100, 127, index > 6 ? { activities: ['scuba'] } : {}),
  );
  await show(ten);
  const { onPress } = spotMarkers()[0].props;
  const { camera } = nativeMap;

  act(() => choose({ activities: ['scuba'] }));
  expect(labels()).toEqual(['3 spots here']);
  act(() => choose({ activities: ['snorkel'] }));
  expect(labels()).toEqual([]);
  act(() => onPress());
  expect(nativeMap.camera).toBe(camera);

  act(clearChoices);
  await settle();
  expect(labels()).toEqual(['10 spots here']);
  tapMap(placeOf(spotMarkers()[0]));
  await settle();
  expect(labels().length).toBeGreaterThan(3);
});

it.each([-1, 0, NaN])('keeps its markers when the map reports a span of %d', async (span) => {
  await show(SPREAD);
  const region = { latitude: 37, longitude: 127, latitudeDelta: span, longitudeDelta: span };
  act(() => nativeMap.props.onRegionChangeComplete(region, {}));
  expect(labels()).toHaveLength(3);
});

it('shows the list and says why on an Android build without a map key', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { canDrawMap } = jest.requireActual('@/components/map/canDrawMap');
  jest.requireMock('@/components/map/canDrawMap').canDrawMap.mockImplementation(canDrawMap);
  await show(SPREAD);
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByText(/no Google Maps key/)).toBeTruthy();
  expect(screen.getByText(SPREAD[0].name)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'SOS' })).toBeTruthy();
});
