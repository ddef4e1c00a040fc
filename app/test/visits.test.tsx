import { afterAll, afterEach, describe, expect, it, jest } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { reservableDays } from '@waterspot/core/visits/slots';
import { runInThisContext } from 'node:vm';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { queryClient } from '@/api/queryClient';
import { DayPicker } from '@/components/visits/DayPicker';
import { useFavorite, useFavoriteIds } from '@/hooks/visits/useFavorites';
import { useSession } from '@/stores/session';

import { serveApi } from './support/api';

// Jest gives tests a copy of `process`, and only the real one can change the zone.
const { env } = runInThisContext('process') as NodeJS.Process;
const ownZone = env.TZ;
afterAll(() => void (ownZone === undefined ? delete env.TZ : (env.TZ = ownZone)));
afterEach(() => {
  cleanup();
  jest.restoreAllMocks();
  queryClient.clear();
});

describe.each([
  ['America/Los_Angeles', 420],
  ['Pacific/Kiritimati', -840],
])('the date picker on a phone in %s', (zone, offset) => {
  const shown = (date: Date) => [date.getMonth() + 1, date.getDate()];

  function pickerAt(moment: string) {
    env.TZ = zone;
    expect(new Date(moment).getTimezoneOffset()).toBe(offset);
    const days = reservableDays(Date.parse(moment));
    const onChange = jest.fn();
    render(<DayPicker label="Date" days={days} value={days[0]!} onChange={onChange} />);
    return onChange;
  }

  it.each([
    ['2027-07-17T23:59:00+09:00', [7, 17], [7, 31]],
    ['2027-07-18T00:00:00+09:00', [7, 18], [8, 1]],
  ])("shows Korea's days on iOS at %s", (moment, first, last) => {
    const onChange = pickerAt(moment);
    const { value, minimumDate, maximumDate, onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
    expect([value, minimumDate, maximumDate].map(shown)).toEqual([first, first, last]);
    onValueChange({}, new Date(2027, 6, 20, 0, 0));
    onValueChange({}, new Date(2027, 6, 20, 23, 59));
    expect(onChange.mock.calls).toEqual([['2027-07-20'], ['2027-07-20']]);
  });

  it("opens Android's dialog on Korea's day", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    pickerAt('2027-07-18T00:00:00+09:00');
    fireEvent.press(await screen.findByRole('button', { name: 'Sun, Jul 18' }));
    expect(shown(open.mock.calls[0]![0].value)).toEqual([7, 18]);
  });
});

describe('favorites', () => {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  const member = {
    id: 'm',
    provider: 'kakao',
    nickname: 'ana',
    role: 'member',
    notifyComments: true,
    notifyChat: true,
  } as const;

  it('keep their identity while unchanged, and are empty for a guest', async () => {
    const requests = serveApi(() => ({ body: { spotIds: ['a'] } }));
    useSession.setState({ member: null });
    const { result } = renderHook(useFavoriteIds, { wrapper });
    expect([result.current.size, requests.length]).toEqual([0, 0]);

    act(() => useSession.setState({ member }));
    await waitFor(() => expect([...result.current]).toEqual(['a']));
    const first = result.current;
    await act(() => queryClient.invalidateQueries());
    expect(requests).toHaveLength(2);
    expect(result.current).toBe(first);

    act(() => useSession.setState({ member: null }));
    expect(result.current.size).toBe(0);
  });

  it('show each tap at once, send them in order, and fall back when one is refused', async () => {
    const answers: ((status: number) => void)[] = [];
    const requests = serveApi(({ method }) =>
      method === 'get'
        ? { body: { spotIds: [] } }
        : new Promise((resolve) => answers.push((status) => resolve({ status, body: { code: 'forbidden' } }))),
    );
    useSession.setState({ member });
    const { result } = renderHook(() => useFavorite('a'), { wrapper });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    act(() => result.current.set(true));
    await waitFor(() => expect(result.current.on).toBe(true));
    act(() => result.current.set(false));
    await waitFor(() => expect(result.current.on).toBe(false));
    expect(answers).toHaveLength(1);
    answers[0]!(204);
    await waitFor(() => expect(answers).toHaveLength(2));
    answers[1]!(403);
    await waitFor(() => expect(result.current.on).toBe(true));
    expect(requests.map(({ method }) => method)).toEqual(['get', 'put', 'delete']);
  });
});
