import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MOST_ZONES } from '@waterspot/core/map/zonesInView';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { useZoneList } from '@/catalogue/zones';
import { MapCanvas } from '@/components/map/MapCanvas';
import { PinMap } from '@/components/spotForm/PinMap';
import { useScheme } from '@/hooks/ui/usePalette';
import '@/locales';
import { pinLook } from '@/utils/map/looks';

import { nativeMap } from './support/nativeMap';
import { faceOf, nativeMarker, nativeMarkers, tapMap } from './support/nativeMarkers';

const mockFonts = create(() => [true]);

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => mockFonts(),
}));
jest.mock('@/hooks/ui/usePalette', () => ({ ...jest.requireActual('@/hooks/ui/usePalette'), useScheme: jest.fn() }));

const SIZE = { width: 390, height: 700 };
const CAMERA = { lat: 35, lng: 129, zoom: 14 };
/** So many points east of the middle of the map. */
const east = (points) => ({ lat: 35, lng: 129 + (points * 360) / 2 ** 22 });
const tapEast = (points, options) => tapMap({ x: SIZE.width / 2 + points, y: SIZE.height / 2 }, options);
const pin = (id, points, look) => ({ ...pinLook({ id, type: 'sea', ...east(points) }), label: id, ...look });
const zone = (name, points, facts) => ({
  name,
  kind: 'fatal',
  radiusM: null,
  source: 'KCG',
  year: 2023,
  ...east(points),
  ...facts,
});
const settle = () => act(async () => void jest.advanceTimersByTime(1000));

const heard = { onMarkerPress: jest.fn(), onMapPress: jest.fn(), onLongPress: jest.fn(), onCameraChange: jest.fn() };
const canvas = (props) => <MapCanvas size={SIZE} firstCamera={CAMERA} {...heard} {...props} />;

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  for (const listener of Object.values(heard)) listener.mockClear();
  mockFonts.setState([true], true);
  useScheme.mockReturnValue('light');
  useZoneList.setState({ zones: [] });
  nativeMap.reset();
  nativeMap.size = SIZE;
});

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', os));

  it('a tap reaches its pin beside a long name, under the dot of the user, and a little wide of it', async () => {
    const markers = [pin('named', 0, { name: 'A very long name for a beach' }), pin('next', 32), pin('under', -100)];
    render(canvas({ markers, here: east(-102) }));
    expect(nativeMarker('here').props.zIndex).toBeGreaterThan(nativeMarker('under').props.zIndex);
    for (const [right, up] of [
      [12, 0],
      [20, 0],
      [-102, 0],
      [32, 20],
    ]) {
      tapMap({ x: SIZE.width / 2 + right, y: SIZE.height / 2 - up });
      await settle();
    }
    expect(heard.onMarkerPress.mock.calls.flat()).toEqual(['named', 'next', 'under', 'next']);
    expect(heard.onMapPress).not.toHaveBeenCalled();
  });

  it('a highlighted pin and the flag stand with their tips on their places', () => {
    render(canvas({ markers: [pin('chosen', 0, { highlighted: true })], flag: east(100) }));
    for (const [id, points] of Object.entries({ chosen: 0, flag: 100 })) {
      const { left, top, width, height } = faceOf(nativeMarker(id));
      expect(left + width / 2).toBeCloseTo(SIZE.width / 2 + points);
      expect(Math.abs(top + height - SIZE.height / 2)).toBeLessThan(4);
    }
  });

  it('a zone tells what it is, by its sign or its circle, and never takes the tap of a pin in it', async () => {
    useZoneList.setState({
      zones: [zone('Cape', 0, { radiusM: 600 }), zone('Weir', 150, { kind: 'danger', source: 'MOIS' })],
    });
    render(canvas({ markers: [pin('inside', 0)] }));
    tapEast(0);
    await settle();
    expect([heard.onMarkerPress.mock.calls, screen.queryByText('Cape')]).toEqual([[['inside']], null]);

    tapEast(-60);
    for (const text of ['Cape', 'Fatal-accident zone', 'Korea Coast Guard, 2023']) screen.getByText(text);
    tapEast(150);
    for (const text of ['Weir', 'Ministry of the Interior and Safety, 2023']) screen.getByText(text);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(screen.queryByText('Weir')).toBeNull();
  });

  it('a thousand zones in view make a bounded number of shapes', () => {
    useZoneList.setState({
      zones: Array.from({ length: 1000 }, (_, index) => zone('Z', index / 3 - 170, { radiusM: 50 })),
    });
    render(canvas());
    expect(screen.getAllByTestId('circle')).toHaveLength(MOST_ZONES);
    expect(nativeMarkers().length).toBeLessThanOrEqual(MOST_ZONES);
  });

  it('lifts its credits over the sheet, and a move still ends where it was sent', async () => {
    const ref = createRef();
    render(canvas({ ref, covered: { top: 100, bottom: 300 } }));
    const { mapPadding, legalLabelInsets } = nativeMap.props;
    expect((mapPadding ?? legalLabelInsets).bottom).toBeGreaterThanOrEqual(300);
    const goal = { lat: 35.01, lng: 129.01, zoom: 13 };
    act(() => ref.current.moveTo(goal));
    await settle();
    const near = Object.fromEntries(Object.entries(goal).map(([key, value]) => [key, expect.closeTo(value, 4)]));
    expect([nativeMap.camera, ...heard.onCameraChange.mock.calls.flat()]).toEqual([near, near, near]);
  });

  it('turns dark where it is', () => {
    render(canvas());
    nativeMap.camera = { ...CAMERA, zoom: 9 };
    act(() => nativeMap.report(true));
    useScheme.mockReturnValue('dark');
    screen.rerender(canvas());
    expect([nativeMap.style, nativeMap.camera.zoom]).toEqual(['dark', expect.closeTo(9)]);
  });

  it('reports a long press', () => {
    render(canvas());
    fireEvent(screen.getByTestId('map'), 'longPress', {
      nativeEvent: { coordinate: { latitude: 35, longitude: 129 } },
    });
    expect(heard.onLongPress).toHaveBeenCalledWith({ lat: 35, lng: 129 });
  });

  it("Add Spot places its pin on the map's own icon of a beach, also near a zone", () => {
    useZoneList.setState({ zones: [zone('Cape', 0, { radiusM: 600 })] });
    render(<PinMap size={SIZE} pin={east(0)} follow={false} onPlace={heard.onMapPress} />);
    tapEast(100, { onPlaceIcon: true });
    expect(heard.onMapPress.mock.calls).toEqual([
      [{ lat: expect.closeTo(35, 5), lng: expect.closeTo(east(50).lng, 5) }],
    ]);
    expect(screen.getByText('Cape')).toBeTruthy();
  });
});

it('Android draws a marker again once the font of its glyph has loaded', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockFonts.setState([false], true);
  render(canvas({ markers: [pin('early', 0)] }));
  await settle();
  nativeMap.redrawn.length = 0;
  act(() => mockFonts.setState([true], true));
  await settle();
  expect(nativeMap.redrawn).toContain('early');
});
