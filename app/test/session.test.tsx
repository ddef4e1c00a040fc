import { beforeEach, expect, it, jest } from '@jest/globals';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { http, setBearer } from '@/api/http';
import { queryClient } from '@/api/queryClient';
import { useSessionUpkeep } from '@/hooks/accounts/useSessionUpkeep';
import { choose, useFinder } from '@/stores/finder';
import { beginSession, endSession, restoreSession, useSession } from '@/stores/session';
import { serveApi } from './support/api';

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  getItemAsync: (key: string) => new Promise((resolve) => setTimeout(() => resolve(mockKeychain.get(key) ?? null), 20)),
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

const member = {
  id: 'm1',
  provider: 'kakao',
  nickname: '물개',
  role: 'member',
  notifyComments: true,
  notifyChat: true,
} as const;
const session = { token: 'secret', member };
const saved = () => JSON.parse(mockKeychain.get('session') ?? 'null');
const wrapper = ({ children }: { children: ReactNode }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

beforeEach(() => {
  mockKeychain.set('session', JSON.stringify(session));
  useSession.setState({ restored: false, token: null, member: null });
  setBearer(null);
  queryClient.clear();
});

it('holds a request made while the keychain is read, and sends it with the token', async () => {
  const requests = serveApi(() => ({ body: {} }));
  await Promise.all([restoreSession(), http.get('/favorites')]);
  expect(requests[0]?.headers.Authorization).toBe('Bearer secret');
});

it.each(['{"token":', '{"token":"secret"}'])('starts as a guest from the damaged value %s', async (text) => {
  mockKeychain.set('session', text);
  await restoreSession();
  expect(useSession.getState()).toEqual({ restored: true, token: null, member: null });
});

it.each([
  ['offline' as const],
  [{ status: 403, body: { code: 'forbidden', message: '' } }],
  [{ status: 401, body: 'A proxy wants a password' }],
])('keeps the session when the answer is %j', async (reply) => {
  serveApi(() => reply);
  renderHook(useSessionUpkeep, { wrapper });
  await waitFor(() => expect(queryClient.getQueryState(['member', 'm1'])?.status).toBe('error'), { timeout: 20_000 });
  expect([useSession.getState().member, saved()]).toEqual([member, session]);
});

it("ends the session at the server's 401", async () => {
  serveApi(() => ({ status: 401, body: { code: 'unauthorized', message: '' } }));
  renderHook(useSessionUpkeep, { wrapper });
  await waitFor(() => expect(saved()).toBeNull(), { timeout: 20_000 });
  expect(useSession.getState().member).toBeNull();
});

it('saves a new role from the server', async () => {
  serveApi(() => ({ body: { ...member, role: 'operator' } }));
  renderHook(useSessionUpkeep, { wrapper });
  await waitFor(() => expect(saved().member.role).toBe('operator'), { timeout: 20_000 });
});

it('swaps the personal answers on screen at sign-in and sign-out', async () => {
  mockKeychain.clear();
  serveApi(({ headers }) => ({ body: { asker: headers.Authorization ?? 'guest' } }));
  const { result } = renderHook(
    () => useQuery({ queryKey: ['me', 'who'], queryFn: async () => (await http.get('/who')).data.asker }).data,
    { wrapper },
  );
  await waitFor(() => expect(result.current).toBe('guest'));

  act(() => beginSession(session));
  await waitFor(() => expect([result.current, saved()]).toEqual(['Bearer secret', session]));

  choose({ favorites: true });
  queryClient.setQueryData(['me', 'elsewhere'], 'private');
  act(() => endSession());
  expect(queryClient.getQueriesData({ queryKey: ['me'] })).toEqual([[['me', 'who'], undefined]]);
  await waitFor(() => expect([result.current, saved()]).toEqual(['guest', null]));
  expect(useFinder.getState().choices.favorites).toBe(false);
});
