import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, within } from '@testing-library/react-native';

import { App } from '@/App';

import savedByFormat1 from './fixtures/phone-cache-1.json';
import { serveApi } from './support/api';

jest.mock('expo-linking', () => ({ createURL: () => 'test://' }));

const PHONE = { x: 0, y: 0, width: 390, height: 760 };
const pins = () =>
  screen
    .queryAllByTestId('marker')
    .map((marker) => marker.props.identifier as string)
    .filter((id) => id.startsWith('spot-'));

it('starts with no network and shows pins, the filter, the list and hazards', async () => {
  await AsyncStorage.multiSet(Object.entries(savedByFormat1));
  serveApi(() => 'offline');
  render(<App />);
  fireEvent(await screen.findByTestId('measured'), 'layout', { nativeEvent: { layout: PHONE } });

  await screen.findByText(/^Offline · spots saved/, {}, { timeout: 20_000 });
  expect(pins().sort()).toEqual(['spot-0', 'spot-1', 'spot-2']);
  expect(screen.getAllByTestId('polygon').length).toBeGreaterThan(0);

  fireEvent.press(screen.getByRole('checkbox', { name: /^Snorkeling/ }));
  expect(pins()).toEqual(['spot-1']);

  const list = within(await screen.findByLabelText('List of spots'));
  expect(list.queryByText('시험 계곡')).toBeNull();
  fireEvent.press(list.getByText('시험 해변'));
  expect(await screen.findByText('이안류 주의')).toBeTruthy();
});
