import { blankDay } from '@waterspot/core/weather/days';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { SpotWeather } from '@/components/weather/SpotWeather';
import '@/locales';
import { notify } from '@/utils/notify';
import { serveApi } from './support/api';

jest.mock('@/utils/notify');
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.useFakeTimers({ now: new Date('2027-01-17T12:20+09:00') });

const time = '2027-01-17T03:00:00.000Z';
const report = {
  fetchedAt: time,
  ashore: { name: '강릉시', distanceM: 6200 },
  current: { observedAt: time, condition: null, tempC: 0, humidity: null, windMs: null, rainMm: null },
  daily: [{ ...blankDay('2027-01-17'), issuedAt: time, condition: 'snow', maxC: -0.3 }],
  marine: { waveM: null, waterTempC: 9.25, waterTempStation: { name: '묵호', distanceM: 3000, time }, tides: [] },
};

async function show(reply) {
  serveApi(() => reply);
  render(
    <QueryClientProvider client={queryClient}>
      <SpotWeather spot={{ id: 's1', type: 'sea' }} />
    </QueryClientProvider>,
  );
  await screen.findByText('Sea conditions');
}

afterEach(() => {
  cleanup();
  queryClient.clear();
});

it('shows 0 as a value, and never a missing value as 0', async () => {
  await show({ body: report });
  expect(screen.getByText('0.0°C')).toBeTruthy();
  expect(screen.getByLabelText('Today, Snow, low no data, high 0°')).toBeTruthy();
  expect(screen.queryByText(/^0(\.0)? ?(m|%)/)).toBeNull();
  expect(screen.getByText(/Mukho station, 3\.0 km away/)).toBeTruthy();
  expect(screen.getByText(/the weather in Gangneung.*6\.2 km away/)).toBeTruthy();
});

it('offers a retry when nothing could be loaded', async () => {
  await show('offline');
  expect(screen.getAllByText(/^(Weather|Sea conditions) unavailable$/)).toHaveLength(2);
  serveApi(() => ({ body: report }));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('0.0°C')).toBeTruthy();
});

const wavesAt = (time) => ({
  ...report,
  marine: { ...report.marine, waveM: 0.4, waveStation: { name: '망상', distanceM: 3000, time } },
});

it.each([
  ['2027-01-17T12:00+09:00', '600', null],
  ['2027-01-17T08:00+09:00', '400', '4 hours old'],
])('sets a wave height of %s in weight %s', async (time, fontWeight, age) => {
  await show({ body: wavesAt(time) });
  expect(screen.getByText('0.4 m')).toHaveStyle({ fontWeight });
  expect(screen.queryByText(/ old$/)?.props.children ?? null).toBe(age);
});

it('makes a three-day-old reading a footnote', async () => {
  const time = '2027-01-14T12:00+09:00';
  await show({ body: { ...wavesAt(time), current: { ...report.current, observedAt: time } } });
  expect(screen.queryByText(/^(0\.4 m|0\.0°C)$/)).toBeNull();
  expect(screen.getAllByText('No recent reading')).toHaveLength(2);
  expect(screen.getAllByText('3 days old')).toHaveLength(2);
  expect(screen.getByText('The last was 0.4 m.')).toBeTruthy();
});

it('says that a coast has no buoy, and names the sea when only its agency fails', async () => {
  const noSea = { waveM: null, waterTempC: null, tides: [] };
  await show({ body: { ...report, marine: { ...noSea, noStation: { waves: true } } } });
  expect(screen.getByText(/No buoy measures this stretch of coast/)).toBeTruthy();
  serveApi(() => ({ body: { ...report, marine: noSea } }));
  await act(() => queryClient.refetchQueries());
  expect(await screen.findByText('Sea conditions unavailable')).toBeTruthy();
  expect(screen.queryByText('Weather unavailable')).toBeNull();
});

it.each([
  ['slow', { pending: true }, /will show here by itself/, 2000],
  ['failing', { retryAfterS: 90 }, /asked again within 2 min/, 91_000],
])('says that an agency is %s, and asks again when the server will know more', async (_, progress, words, waitMs) => {
  await show({ body: { current: null, daily: [], marine: null, ...progress } });
  expect(screen.getByText(words)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  serveApi(() => ({ body: report }));
  await act(() => jest.advanceTimersByTimeAsync(waitMs));
  expect(await screen.findByText('0.0°C')).toBeTruthy();
});

it('says where the warnings are when no browser opens them', async () => {
  await show({ body: report });
  Linking.openURL.mockRejectedValue(new Error('No app'));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /weather warnings/ })));
  expect(notify).toHaveBeenCalledWith(expect.stringContaining('weather.go.kr'), 'error');
});
