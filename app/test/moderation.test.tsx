import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { queryClient } from '@/api/queryClient';
import { ItemMenu } from '@/components/moderation/ItemMenu';
import '@/locales';
import { ConsoleScreen } from '@/screens/ConsoleScreen';
import { useSession } from '@/stores/session';
import { serveApi } from './support/api';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ navigate: mockNavigate }),
}));
jest.mock('@/utils/notify');
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@/catalogue/store', () => ({ syncCatalogue: jest.fn() }));

const target = { type: 'post', id: 'p1' } as const;
const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));
async function confirm(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled(), { timeout: 20_000 });
  await press(name);
}
const sent = (requests) => requests.map(({ url, data }) => [url, JSON.parse(data)]);

function show(element) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <QueryClientProvider client={queryClient}>{element}</QueryClientProvider>
    </SafeAreaInsetsContext>,
  );
}

async function openMenu(props) {
  show(<ItemMenu target={target} {...props} />);
  await press('More about this post');
}

beforeEach(() => {
  jest.clearAllMocks();
  useSession.setState({ restored: true, member: { id: 'me', role: 'member' } });
});

test.each([
  ['Report post', { targetType: 'post', targetId: 'p1' }],
  ['Report user', { targetType: 'user', targetId: 'them' }],
])('%s waits for a reason, in the modal that is already showing', async (choice, expected) => {
  const requests = serveApi(() => ({ status: 201, body: {} }));
  queryClient.setQueryData(['me', 'posts'], []);
  await openMenu({ authorId: 'them' });
  const modal = screen.UNSAFE_getByType(Modal).instance;
  await press(choice);
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(modal);
  expect(screen.getByRole('button', { name: 'Submit report' })).toBeDisabled();

  await press('False information', 'radio');
  await press('Submit report');
  await waitFor(() => expect(screen.queryByText('Submit report')).toBeNull());
  expect(sent(requests)).toEqual([['/reports', { ...expected, reason: 'false_info' }]]);
  expect(queryClient.getQueryState(['me', 'posts']).isInvalidated).toBe(true);
});

test('a refused block says why and stays open', async () => {
  serveApi(() => ({ status: 404, body: { code: 'not_found', message: '' } }));
  await openMenu({ authorId: 'them' });
  await press('Block user');
  await confirm('Block');
  expect(await screen.findByText('This is no longer there.')).toBeTruthy();
});

test('one’s own item offers no report, and is deleted only after a question, which a double tap does not answer', async () => {
  const onDelete = jest.fn(async () => {});
  await openMenu({ authorId: 'me', onDelete });
  expect(screen.queryByText(/Report|Block/)).toBeNull();
  await press('Delete');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  await confirm('Delete');
  await waitFor(() => expect(onDelete).toHaveBeenCalledTimes(1));
});

test('a guest is sent to Sign In, and a deleted author cannot be blocked', async () => {
  useSession.setState({ member: null });
  await openMenu({ authorId: null });
  expect(screen.queryByText(/user/)).toBeNull();
  await press('Report post');
  expect(mockNavigate).toHaveBeenCalledWith('SignIn');
  expect(screen.queryByText('Submit report')).toBeNull();
});

test('the console shows a member nothing and asks the server for nothing', async () => {
  const requests = serveApi(() => ({ body: {} }));
  show(<ConsoleScreen />);
  expect(await screen.findByText('This is for operators')).toBeTruthy();
  expect(screen.queryByRole('tab')).toBeNull();
  expect(requests).toEqual([]);
});
