import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Location from 'expo-location';
import { AppState, Linking, Platform, Share } from 'react-native';
import { DirectionsSheet } from '@/components/trip/DirectionsSheet';
import { FirstLaunchNotice } from '@/components/trip/FirstLaunchNotice';
import '@/locales';
import { SosScreen } from '@/screens/SosScreen';
import { usePosition } from '@/stores/position';
import { useSafetyNotice } from '@/stores/safetyNotice';
import { notify } from '@/utils/notify';
import { shareSpot } from '@/utils/device/shareSpot';

jest.mock('@/utils/notify');
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: () => new Promise(() => {}),
  watchPositionAsync: jest.fn(),
}));

const spot = { id: 's1', name: 'Blue Hole', address: '제주시 한림읍', lat: 33.394, lng: 126.2397 };
const SOS_BODY = encodeURIComponent('SOS – lat 37.12345, lng 127.12345 – via the app');
const stopWatch = jest.fn();

const opened = () => Linking.openURL.mock.calls.map(([url]) => url);
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const phoneOpens = (pattern) =>
  Linking.openURL.mockImplementation(async (url) => {
    if (!pattern.test(url)) throw new Error(`Unable to open URL: ${url}`);
  });

function permission(status) {
  const answer = { status, granted: status === 'granted' };
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
}

async function gpsReports(ageMs = 0) {
  await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalled());
  const [, report] = Location.watchPositionAsync.mock.lastCall;
  const coords = { latitude: 37.12345, longitude: 127.12345, accuracy: 7.2 };
  await act(async () => report({ coords, timestamp: Date.now() - ageMs }));
}

beforeEach(() => {
  jest.clearAllMocks();
  phoneOpens(/./);
  permission('granted');
  Location.watchPositionAsync.mockResolvedValue({ remove: stopWatch });
  usePosition.setState({ fix: null, reason: 'waiting' });
});

describe.each([
  { os: 'ios', fourth: 'Apple Maps', host: 'https://maps.apple.com/', sms: 'sms:119&body=' },
  { os: 'android', fourth: 'Google Maps', host: 'https://www.google.com/maps/', sms: 'sms:119?body=' },
])('on $os', ({ os, fourth, host, sms }) => {
  let platform;
  beforeEach(() => void (platform = jest.replaceProperty(Platform, 'OS', os)));
  afterEach(() => platform.restore());

  test.each([
    ['Naver Map', 'nmap://route/car?', 'https://map.naver.com/'],
    ['Kakao Map', 'kakaomap://route?', 'https://map.kakao.com/'],
    ['TMAP', 'tmap://route?', 'https://map.kakao.com/'],
  ])('%s opens its app, or else a web route', async (app, deepLink, web) => {
    render(<DirectionsSheet spot={spot} onClose={() => {}} />);
    await press(new RegExp(`^${app}`));
    expect(opened()).toEqual([expect.stringContaining(deepLink)]);

    phoneOpens(/^https:/);
    await press(new RegExp(`^${app}`));
    expect(opened().slice(1)).toEqual([expect.stringContaining(deepLink), expect.stringContaining(web)]);
    expect(notify).not.toHaveBeenCalled();
  });

  test(`the fourth app is ${fourth}`, async () => {
    render(<DirectionsSheet spot={spot} onClose={() => {}} />);
    await press(new RegExp(`^${fourth}`));
    expect(opened()).toEqual([expect.stringContaining(host)]);
  });

  test('SOS opens the composer with the exact text, and does not say that it was sent', async () => {
    render(<SosScreen />);
    await gpsReports();
    expect(screen.getByText('Within about 8 m · just now')).toBeTruthy();
    await press('Send my location');
    expect(opened()).toEqual([sms + SOS_BODY]);
    expect(notify).not.toHaveBeenCalled();
    expect(screen.queryByText(/\bsent\b/i)).toBeNull();
  });
});

test('a route that nothing opens is reported', async () => {
  phoneOpens(/^$/);
  render(<DirectionsSheet spot={spot} onClose={() => {}} />);
  await press('Naver Map');
  expect(notify).toHaveBeenCalledWith(expect.stringContaining('could not be opened'), 'error');
});

test('copying is confirmed only when it worked', async () => {
  render(<DirectionsSheet spot={spot} onClose={() => {}} />);
  Clipboard.setStringAsync.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await press(/^Copy address/);
  await press(/^Copy coordinates/);
  expect(Clipboard.setStringAsync.mock.calls).toEqual([['제주시 한림읍'], ['33.39400, 126.23970']]);
  expect(notify.mock.calls).toEqual([['Address copied'], [expect.any(String), 'error']]);
});

test("a shared spot carries its link and not the sharer's position", async () => {
  usePosition.setState({ fix: { lat: 37.5, lng: 127, accuracyM: 5, takenAt: Date.now() } });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareSpot(spot, 'https://spots.example');
  expect(share.mock.calls).toEqual([
    [{ title: 'Blue Hole', message: 'Blue Hole\n제주시 한림읍\nhttps://spots.example/spot/s1' }],
  ]);
});

describe('SOS', () => {
  test.each([
    ['granted', /Still looking/],
    ['denied', /permission is denied/],
  ])('with permission %s and no fix, it says so and both buttons still dial', async (status, reason) => {
    permission(status);
    render(<SosScreen />);
    await screen.findByText(reason);
    expect(screen.queryByRole('button', { name: 'Send my location' })).toBeNull();
    await press(/^Call fire\/rescue/);
    await press(/^Call coast guard/);
    expect(opened()).toEqual(['tel:119', 'tel:119']);
  });

  test('an old fix is flagged until a new one comes', async () => {
    render(<SosScreen />);
    await gpsReports(5.5 * 60_000);
    expect(screen.getByText(/5 min ago/)).toBeTruthy();
    expect(screen.getByText(/This location is old/)).toBeTruthy();
    await gpsReports();
    expect(screen.queryByText(/This location is old/)).toBeNull();
  });

  test('location allowed in the settings is picked up on return, and the GPS rests on leaving', async () => {
    permission('denied');
    render(<SosScreen />);
    await screen.findByRole('button', { name: 'Open settings' });
    permission('granted');
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await gpsReports();
    expect(screen.getByText('37.12345')).toBeTruthy();
    stopWatch.mockClear();
    screen.unmount();
    await waitFor(() => expect(stopWatch).toHaveBeenCalledTimes(1));
  });

  test('a device with no dialer or composer says what to do instead', async () => {
    phoneOpens(/^$/);
    render(<SosScreen />);
    await gpsReports();
    await press(/^Call fire\/rescue/);
    await press('Send my location');
    expect(notify.mock.calls).toEqual([
      [expect.stringContaining('Dial 119'), 'error'],
      [expect.stringContaining('read out the coordinates'), 'error'],
    ]);
  });
});

test('the safety notice shows at first launch and not after it was dismissed', async () => {
  render(<FirstLaunchNotice />);
  await screen.findByText('Safety notice');
  await press('Got it');
  const saved = await AsyncStorage.getItem('safety-notice');

  await act(async () => {
    useSafetyNotice.setState({ status: 'due' });
    await AsyncStorage.setItem('safety-notice', saved);
    await useSafetyNotice.persist.rehydrate();
  });
  expect(screen.queryByText('Safety notice')).toBeNull();
});
