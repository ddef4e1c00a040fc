import { expect, it, jest } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/queryClient';
import { PostThread } from '@/components/board/PostThread';
import '@/locales';
import { useSession } from '@/stores/session';
import { serveApi } from './support/api';

jest.mock('@/utils/notify');
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

const entry = {
  authorId: null,
  nickname: null,
  hidden: false,
  createdAt: '2026-08-01T03:00:00Z',
  likeCount: 0,
  liked: false,
};
const post = {
  ...entry,
  id: 'p1',
  category: 'free' as const,
  title: 'Clear water',
  body: 'Go early.',
  spotId: null,
  spotName: null,
  mediaIds: [],
  commentCount: 0,
  editedAt: null,
};
const metrics = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, left: 0, right: 0, bottom: 0 } };

const openThread = () =>
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <PostThread post={post} />
        </NavigationContainer>
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
const box = () => screen.getByLabelText('Write a comment');
const send = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));

it('keeps a refused comment across leaving the post, and retries it as the same write', async () => {
  const member = {
    id: 'm1',
    provider: 'kakao',
    nickname: '물개',
    role: 'member',
    notifyComments: true,
    notifyChat: true,
  } as const;
  useSession.setState({ restored: true, token: 'token', member });
  const items: object[] = [];
  let refusing = true;
  const requests = serveApi(({ method, url, data }) => {
    if (method === 'get')
      return { body: url!.startsWith('/receipts') ? { recordId: null } : { items, nextCursor: null } };
    if (refusing) return { status: 500, body: { code: 'internal', message: 'Failed' } };
    items.push({ ...entry, ...JSON.parse(data), id: 'c1', best: false });
    return { status: 201, body: items[0] };
  });

  const first = openThread();
  await screen.findByText('No comments yet');
  expect(screen.getByText('deleted user')).toBeTruthy();
  await send();
  await screen.findByText('This is required.');
  fireEvent.changeText(box(), 'Is there shade?');
  await send();
  await screen.findByText(/Your draft is kept/);
  first.unmount();

  refusing = false;
  openThread();
  expect(box().props.value).toBe('Is there shade?');
  await send();
  await screen.findByText('Is there shade?');
  await waitFor(() => expect(box().props.value).toBe(''));
  const keys = requests.filter(({ method }) => method === 'post').map(({ headers }) => headers['Draft-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);

  screen.unmount();
  queryClient.clear();
});
