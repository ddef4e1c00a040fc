import { beforeEach, expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Alert } from '@waterspot/core/alerts/alert';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Text } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { AlertBanners } from '@/components/alerts/AlertBanners';
import { AlertSettings } from '@/components/alerts/AlertSettings';
import '@/locales';
import type { StackRoutes } from '@/constants/routes';
import { useSystemPermission } from '@/stores/alertPermission';
import { useSession } from '@/stores/session';
import { serveApi } from './support/api';

let mockInExpoGo = false;
const mockListeners = new Map<string, (payload: unknown, id: string) => void>();

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), isRunningInExpoGo: () => mockInExpoGo }));
jest.mock('@/api/socket', () => {
  const socket = {
    on: (name: string, listener: () => void): object => (mockListeners.set(name, listener), socket),
    off: (name: string) => mockListeners.delete(name),
  };
  return { connectSocket: () => ({ socket, close: () => {} }) };
});
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'apns-token' })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => {},
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
}));

const system = jest.mocked(Notifications);
const member = {
  id: 'ana',
  provider: 'kakao',
  nickname: 'ana',
  role: 'member',
  notifyComments: true,
  notifyChat: false,
} as const;
const COMMENT: Alert = { kind: 'comment', postId: 'p1', nickname: 'bo', excerpt: 'Nice' };
const answer = (granted: boolean, canAskAgain: boolean) =>
  ({ granted, canAskAgain }) as Notifications.NotificationPermissionsStatus;
const Stack = createNativeStackNavigator<StackRoutes>();

async function openSettings(granted: boolean, canAskAgain: boolean) {
  system.getPermissionsAsync.mockResolvedValue(answer(granted, canAskAgain));
  const requests = serveApi(({ data }) => ({ body: { ...member, ...JSON.parse(data) } }));
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Settings" component={AlertSettings} />
          <Stack.Screen name="Post">{({ route }) => <Text>Post {route.params.id}</Text>}</Stack.Screen>
        </Stack.Navigator>
        <AlertBanners />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await act(async () => {});
  return () => requests.filter(({ url }) => url !== '/me/alerts/seen').map(({ url, data }) => `${url} ${data}`);
}

let arrived = 0;
const arrive = (alert: Alert) => act(async () => mockListeners.get('alert')!(alert, `a${++arrived}`));

beforeEach(() => {
  jest.clearAllMocks();
  mockInExpoGo = false;
  AppState.currentState = 'active';
  useSystemPermission.setState({ granted: false, canAskAgain: true, asked: false });
  useSession.setState({ restored: true, token: 'token', member });
});

test('nothing prompts until the member turns an alert on, and then the device token is registered', async () => {
  const sent = await openSettings(false, true);
  await arrive(COMMENT);
  expect(screen.getByText('bo commented on your post')).toBeTruthy();
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();

  system.requestPermissionsAsync.mockResolvedValue(answer(true, true));
  fireEvent(screen.getByLabelText('Chat alerts'), 'valueChange', true);
  await waitFor(() => expect(sent()).toEqual(['/me {"notifyChat":true}', '/me/push-token {"token":"apns-token"}']));
});

test('denied notifications read "off at system level", lead to the settings, and show no banner', async () => {
  await openSettings(false, false);
  expect(screen.getAllByText('off at system level')).toHaveLength(2);
  fireEvent.press(screen.getByLabelText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  await arrive(COMMENT);
  expect(screen.queryByText('bo commented on your post')).toBeNull();
});

test('a first refusal counts as denied, although Android would let the app ask again', async () => {
  await openSettings(false, true);
  system.requestPermissionsAsync.mockResolvedValue(answer(false, true));
  fireEvent.press(screen.getByText('Allow notifications'));
  expect(await screen.findAllByText('off at system level')).toHaveLength(2);
});

test('Expo Go is never asked for a device token', async () => {
  mockInExpoGo = true;
  const sent = await openSettings(true, true);
  expect(screen.queryByText('Allow notifications')).toBeNull();
  expect(system.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(sent()).toEqual([]);
});

test('an alert that comes in the background goes to the system, and a tap there opens the post', async () => {
  await openSettings(true, true);
  await arrive(COMMENT);
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();

  AppState.currentState = 'background';
  await arrive(COMMENT);
  const { content } = system.scheduleNotificationAsync.mock.calls[0]![0];
  expect(content).toMatchObject({ title: 'bo commented on your post', body: 'Nice' });
  const tap = system.addNotificationResponseReceivedListener.mock.calls[0]![0];
  await act(async () => tap({ notification: { request: { content } } } as Notifications.NotificationResponse));
  expect(screen.getByText('Post p1')).toBeTruthy();
});
