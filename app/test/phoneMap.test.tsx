import { beforeEach, expect, it, jest } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@waterspot/core/spots/crowd';
import { Platform } from 'react-native';

import { SavedQueries } from '@/api/queryClient';
import { Finder } from '@/components/finder/Finder';
import '@/locales';
import { useCatalogue } from '@/catalogue/store';
import { choose, clearChoices, useFinder } from '@/stores/finder';

import { testSpot } from './support/catalogue';

const mockDrawn: string[] = [];
const mockAnimate = jest.fn();
const mockNavigate = jest.fn();

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  const { useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return <View {...props} testID="map" />;
  }
  function Marker(props) {
    mockDrawn.push(props.identifier);
    return <View {...props} testID="marker" />;
  }
  return { __esModule: true, default: MapView, Marker };
});
jest.mock('@react-navigation/native', () => {
  const navigation = { navigate: (...route) => mockNavigate(...route) };
  return { ...jest.requireActual('@react-navigation/native'), useNavigation: () => navigation };
});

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
const SPREAD = [spotAt(0, 37.5, 127), spotAt(1, 36, 129), spotAt(2, 34.5, 126.5)];
const markers = () => screen.queryAllByTestId('marker');
const marker = (id) => markers().find(({ props }) => props.identifier === id);
const crowdOf = (id, count) => new Map([[id, [id, count, Math.floor(Date.now() / MINUTE_MS), 0, 0]]]);
const moveTo = (region) => fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
const settle = () => act(async () => void jest.advanceTimersByTime(1000));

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
  mockDrawn.length = 0;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  mockAnimate.mockClear();
  mockNavigate.mockClear();
  clearChoices();
  useFinder.setState({ camera: null });
});

it('opens on all of Korea, and a pin opens its spot', async () => {
  await show(SPREAD);
  expect(screen.getByTestId('map').props.initialRegion.longitudeDelta).toBeGreaterThan(7.5);
  expect(markers()).toHaveLength(3);
  fireEvent.press(marker('s1'));
  expect(mockNavigate).toHaveBeenCalledWith('Spot', { id: 's1' });
});

it('redraws no marker for the same data or a small pan, and only one for a new headcount', async () => {
  await show(SPREAD, crowdOf('s0', 12));
  act(() => useCatalogue.setState({ spots: SPREAD.map((spot) => ({ ...spot })), crowds: crowdOf('s0', 12) }));
  const region = screen.getByTestId('map').props.initialRegion;
  moveTo({ ...region, longitude: region.longitude + 0.1 });
  expect(mockDrawn).toEqual([]);

  act(() => useCatalogue.setState({ crowds: crowdOf('s0', 13) }));
  expect(mockDrawn).toEqual(['s0']);
  expect(screen.getByText('13')).toBeTruthy();
  expect(markers().map(({ props }) => props.tracksViewChanges)).toEqual([true, false, false]);
  await settle();
  expect(marker('s0').props.tracksViewChanges).toBe(false);
});

it('zooms to a cluster, and ignores a tap on one that a filter has taken away', async () => {
  const ten = Array.from({ length: 10 }, (_, index) =>
    spotAt(index, 37.5 + index / 100, 127, index > 6 ? { activities: ['scuba'] } : {}),
  );
  await show(ten);
  const { onPress } = marker('s0').props;
  const labels = () => markers().map(({ props }) => props.accessibilityLabel);

  act(() => choose({ activities: ['scuba'] }));
  expect(labels()).toEqual(['3 spots here']);
  act(() => choose({ activities: ['snorkel'] }));
  expect(labels()).toEqual([]);
  act(() => onPress());
  expect(mockAnimate).not.toHaveBeenCalled();

  act(clearChoices);
  expect(labels()).toEqual(['10 spots here']);
  act(() => onPress());
  moveTo(mockAnimate.mock.calls[0][0]);
  expect(markers().length).toBeGreaterThan(3);
});

it.each([-1, 0, NaN])('keeps its markers when the map reports a span of %d', async (span) => {
  await show(SPREAD);
  moveTo({ latitude: 37, longitude: 127, latitudeDelta: span, longitudeDelta: span });
  expect(markers()).toHaveLength(3);
});

it('shows the list and says why on an Android build without a map key', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await show(SPREAD);
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByText(/no Google Maps key/)).toBeTruthy();
  expect(screen.getByText(SPREAD[0].name)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'SOS' })).toBeTruthy();
});
