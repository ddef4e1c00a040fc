import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { NO_FILTER } from '@waterspot/core/spots/filter';
import { useState } from 'react';
import { SpotSearch } from '@/components/search/SpotSearch';
import { noteReachable } from '@/api/reachability';
import '@/locales';
import { useCatalogue } from '@/catalogue/store';
import { forgetSearches, useRecentSearches } from '@/stores/recentSearches';
import { serveApi } from './support/api';
import { testSpot } from './support/catalogue';

jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

const SEOUL = { lat: 37.5665, lng: 126.978 };
const far = testSpot(1, { name: '용추계곡', address: '경상북도 문경시 가은읍', lat: 36.67, lng: 127.96 });
const close = testSpot(2, { name: '용추계곡', address: '경기도 가평군 가평읍', lat: 37.85, lng: 127.48 });
const beach = testSpot(3, { name: '해운대해수욕장', type: 'sea', address: '부산광역시 해운대구' });
const added = testSpot(4, { name: '용추계곡 상류' });

const onPickSpot = jest.fn();
const onPickPlace = jest.fn();
const onAsk = jest.fn();

function MapTop({ startFilter }) {
  const [open, setOpen] = useState(false);
  const [filter, setFilter] = useState(startFilter);
  const [standingText, setStandingText] = useState('');
  const handlers = {
    onOpenChange: setOpen,
    onPickSpot,
    onPickPlace,
    onAsk: (query) => {
      setStandingText(query.text);
      onAsk(query);
    },
    onUndo: () => setStandingText(''),
    onClearFilter: () => setFilter(NO_FILTER),
  };
  return (
    <SpotSearch filter={filter} origin={SEOUL} standingText={standingText} trailing={null} open={open} {...handlers} />
  );
}

const show = (filter = NO_FILTER) =>
  render(
    <QueryClientProvider client={new QueryClient()}>
      <MapTop startFilter={filter} />
    </QueryClientProvider>,
  );
const field = () => screen.getByLabelText('Search spots');
const type = (text) => fireEvent.changeText(field(), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const rows = () =>
  within(screen.getByLabelText('Suggestions'))
    .queryAllByRole('button')
    .map((row) => row.props.accessibilityLabel)
    .filter((label) => !/^(See them on the map|Clear the filter|Remove )/.test(label));
async function pause() {
  await act(() => jest.advanceTimersByTimeAsync(300));
  await act(() => jest.advanceTimersByTimeAsync(10));
}
const reply = (spots, total = spots.length) => ({
  body: { spots: spots.map((spot) => ({ ...spot, rank: spot === added ? 2 : 0 })), total, hiddenCount: 0 },
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  noteReachable(true);
  forgetSearches();
  useCatalogue.setState({ spots: [far, close, beach] });
  serveApi(() => 'offline');
});

it('paints saved spots at once, nearer first, told apart by town and romanised', () => {
  show();
  type('용축');
  expect(rows()).toEqual([
    expect.stringMatching(/^Yongchu Valley, 용추계곡, Gapyeong-eup, Gapyeong, \d+ km$/),
    expect.stringContaining('Mungyeong'),
  ]);
  expect(field().props.value).toBe('용축');
});

it('asks the server once typing pauses, without the position, and keeps the order when it agrees', async () => {
  const requests = serveApi(() => reply([far, close]));
  show({ ...NO_FILTER, types: ['valley'] });
  type('용');
  type(' 용추계곡 ');
  const before = rows();
  await pause();
  expect(requests.map(({ params }) => params)).toEqual([{ q: '용추계곡', type: 'valley' }]);
  expect(rows()).toEqual(before);
});

it('takes new and removed spots from a whole reply, and puts a picked one on the map', async () => {
  serveApi(() => reply([far, added]));
  show();
  type('용추계곡');
  await pause();
  expect(rows()).toEqual([expect.stringContaining('Mungyeong'), expect.stringContaining('상류')]);
  press(/상류/);
  expect(useCatalogue.getState().spots.map(({ id }) => id)).toContain(added.id);
});

it('keeps near spots that a reply cut short left out', async () => {
  serveApi(() => reply([far, added], 3));
  show();
  type('용추계곡');
  await pause();
  expect(rows()).toHaveLength(3);
  expect(rows()[0]).toContain('Gapyeong');
});

it('never lets a late reply replace a newer one', async () => {
  let answerFirst;
  serveApi(({ params }) => (params.q === '용추' ? new Promise((resolve) => (answerFirst = resolve)) : reply([beach])));
  show();
  type('용추');
  await pause();
  type('해운대해변');
  await pause();
  answerFirst(reply([far, close]));
  await pause();
  expect(rows()).toEqual([expect.stringContaining('Haeundae Beach')]);
});

it.each(['offline', { status: 500 }])('keeps the saved results when the request ends as %j', async (outcome) => {
  const requests = serveApi(() => outcome);
  show();
  type('용추');
  await pause();
  expect(requests).toHaveLength(1);
  expect(rows()).toHaveLength(2);
});

it('tells finding nothing from having nothing to search', async () => {
  show();
  type('쀍뷁');
  expect(screen.getByText('No spots found')).toBeTruthy();
  act(() => useCatalogue.setState({ spots: [] }));
  expect(screen.getByText('Searching…')).toBeTruthy();
  await pause();
  expect(screen.getByText('No spots are saved on this device yet')).toBeTruthy();
});

it('names the matches that the filter hides, and opens one on Enter', () => {
  show({ ...NO_FILTER, types: ['sea'] });
  type('용추');
  expect(rows()).toEqual([0, 1].map(() => expect.stringContaining('Hidden by the filter')));
  fireEvent(field(), 'submitEditing');
  expect(onPickSpot).toHaveBeenCalledWith(close);
  type('용추');
  press('Clear the filter');
  expect(rows()).toEqual([0, 1].map(() => expect.not.stringContaining('Hidden')));
});

it('shows what it understood, takes a part back, and hands the rest to the map', () => {
  show();
  type('shallow valleys near suwon');
  press('Remove Depth up to 1.5 m');
  expect(field().props.value).toBe('valleys near suwon');
  fireEvent(field(), 'submitEditing');
  expect(onAsk).toHaveBeenCalledWith(
    expect.objectContaining({
      conditions: { types: ['valley'] },
      origin: expect.objectContaining({ label: 'Suwon-si' }),
      words: null,
    }),
  );
});

it('asks the server without the groups of the filter that the query replaces', async () => {
  const requests = serveApi(() => reply([close]));
  show({ ...NO_FILTER, types: ['sea'], toilet: true });
  type('가평 계곡');
  await pause();
  expect(requests.map(({ params }) => params)).toEqual([{ q: '가평 계곡', toilet: 'yes' }]);
});

it('says in the closed field only what narrows the map', () => {
  show();
  type('가평 서핑');
  expect(screen.getByText('Left out: 서핑')).toBeTruthy();
  fireEvent(field(), 'submitEditing');
  expect(field().props.value).toBe('가평');
  type('other words');
  press('Close search');
  expect(field().props.value).toBe('가평');
  press('Clear search');
  expect(field().props.value).toBe('');
});

it('labels a guess, and shows it in the field before acting on it', () => {
  show();
  type('헤운대해수욕장');
  expect(screen.getByText(/This is a guess/)).toBeTruthy();
  fireEvent(field(), 'submitEditing');
  expect(onPickSpot).not.toHaveBeenCalled();
  expect(field().props.value).toBe('해운대해수욕장');
});

it('drops its guess when the server knows the name', async () => {
  serveApi(() => ({ body: { ...reply([testSpot(5, { name: '용초계곡' })]).body, leftOut: [], guessed: [] } }));
  show();
  type('용초계곡');
  expect(screen.getByText(/This is a guess/)).toBeTruthy();
  await pause();
  expect(screen.queryByText(/This is a guess/)).toBeNull();
  expect(rows()).toEqual([expect.stringContaining('용초계곡')]);
});

it('says so when there is no position to be near', () => {
  show();
  type('내 주변 계곡');
  expect(screen.getByText('Your location is not known, so these are by name.')).toBeTruthy();
  expect(rows()).toEqual([0, 1].map(() => expect.not.stringMatching(/km$/)));
});

it('lets the user choose between namesakes', () => {
  show();
  type('valleys near goseong');
  press(/^Goseong-gun, Gyeongnam/);
  expect(field().props.value).toBe('valleys near Goseong-gun, Gyeongnam');
  expect(screen.getByRole('button', { name: 'Remove Near Goseong-gun, Gyeongnam' })).toBeTruthy();
});

it('shows the whole of a province on Enter', () => {
  show();
  type('제주도');
  fireEvent(field(), 'submitEditing');
  expect(onAsk).toHaveBeenCalledWith({ text: 'Jeju', conditions: {}, origin: null, words: '제주특별자치도' });
});

it.each([
  ['gapyeong', { kind: 'town', label: 'Gapyeong-gun' }],
  ['애월', { kind: 'township', label: 'Aewol-eup' }],
  ['37.5/127.25', { kind: 'point', lat: 37.5, lng: 127.25 }],
])('goes to %s on Enter', (text, place) => {
  show();
  type(text);
  fireEvent(field(), 'submitEditing');
  expect(onPickPlace).toHaveBeenCalledWith(expect.objectContaining(place));
  expect(screen.queryByLabelText('Suggestions')).toBeNull();
});

it('remembers what was picked until it is cleared', async () => {
  show();
  type('ㅎㅇㄷ');
  press(/Haeundae Beach/);
  expect(onPickSpot).toHaveBeenCalledWith(beach);
  expect(await AsyncStorage.getItem('recent-searches')).toContain(beach.name);

  fireEvent(field(), 'focus');
  press(/해운대해수욕장/);
  expect(field().props.value).toBe(beach.name);

  press('Clear search');
  press('Clear all');
  expect(useRecentSearches.getState().texts).toEqual([]);
});
