import { afterEach, expect, it, jest } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, renderHook, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { http } from '@/api/http';
import { thumbnailUrl } from '@/api/media';
import { queryClient } from '@/api/queryClient';
import { useMediaSource } from '@/hooks/media/useMediaSource';
import { useFavorite, useFavorites } from '@/hooks/visits/useFavorites';
import { rememberSearch, useRecentSearches } from '@/stores/recentSearches';
import { beginSession, endSession } from '@/stores/session';
import { serveApi } from './support/api';

const wrapper = ({ children }: { children: ReactNode }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);
const signIn = (id: string) =>
  beginSession({
    token: id,
    member: { id, provider: 'kakao', nickname: id, role: 'member', notifyComments: true, notifyChat: true },
  });
const switchTo = (id: string) => act(async () => (endSession(), signIn(id)));

function heldReplies() {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  return { released, release: () => act(async () => release()) };
}

afterEach(() => {
  cleanup();
  endSession();
  queryClient.clear();
});

it("keeps a guest's searches when they sign in, and forgets a member's when they sign out", async () => {
  rememberSearch('제주');
  signIn('ana');
  expect(useRecentSearches.getState().texts).toEqual(['제주']);
  await switchTo('bo');
  expect(useRecentSearches.getState().texts).toEqual([]);
});

it("neither shows nor sends the last member's taps on a favorite", async () => {
  const { released, release } = heldReplies();
  const requests = serveApi(({ method }) => (method === 'get' ? { body: { spotIds: [] } } : released.then(() => ({}))));
  const writes = () => requests.filter(({ method }) => method !== 'get');
  signIn('ana');
  const { result } = renderHook(() => ({ a: useFavorite('a'), b: useFavorite('b'), all: useFavorites() }), { wrapper });
  await waitFor(() => expect(result.current.all.known).toBe(true));
  act(() => (result.current.a.set(true), result.current.b.set(true)));
  await waitFor(() => expect(writes()).toHaveLength(1));

  await switchTo('bo');
  await waitFor(() => expect(result.current.all.known).toBe(true));
  expect([result.current.a.on, result.current.b.on]).toEqual([false, false]);
  await release();
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(queryClient.getQueryData(['me', 'favorites'])).toEqual([]);
  expect(writes().map(({ headers }) => headers.Authorization)).toEqual(['Bearer ana']);
});

it("asks a late read again for the next member, and gives nobody a late write's reply", async () => {
  const { released, release } = heldReplies();
  const requests = serveApi(({ headers }) => released.then(() => ({ body: headers.Authorization })));
  signIn('ana');
  const replies = Promise.allSettled([
    http.get('/mine'),
    http.post('/posts', {}),
    http.post('/auth/logout', {}, { headers: { Authorization: 'Bearer ana' } }),
  ]);
  await waitFor(() => expect(requests).toHaveLength(3));
  await switchTo('bo');
  await release();
  expect(await replies).toMatchObject([
    { value: { data: 'Bearer bo' } },
    { reason: { code: 'signed_out' } },
    { value: { data: 'Bearer ana' } },
  ]);
});

it("sends the token only for our server's files, and leaves the next member no cached picture", async () => {
  const cleared = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  signIn('ana');
  const uris = [thumbnailUrl('p1'), 'file:///draft.jpg'];
  const { result } = renderHook(() => [useMediaSource(uris[0]!), useMediaSource(uris[1]!)]);
  expect(result.current).toEqual([{ uri: uris[0], headers: { Authorization: 'Bearer ana' } }, { uri: uris[1] }]);
  expect(cleared).not.toHaveBeenCalled();
  await switchTo('bo');
  expect(cleared).toHaveBeenCalled();
});

it('tells favorites that could not be read from none', async () => {
  serveApi(() => 'offline');
  signIn('ana');
  const { result } = renderHook(useFavorites, { wrapper });
  expect(result.current).toMatchObject({ known: false, failure: null });
  await waitFor(() => expect(result.current).toMatchObject({ known: false, failure: { code: 'offline' } }));
  serveApi(() => ({ body: { spotIds: [] } }));
  act(() => result.current.retry());
  await waitFor(() => expect(result.current).toMatchObject({ known: true, failure: null }));
});
