import { afterEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, useQuery } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, cleanup, renderHook, waitFor } from '@testing-library/react-native';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { http } from '@/api/http';
import { forgetPersonalQueries, queryClient, SavedQueries } from '@/api/queryClient';
import { persistOptions } from '@/api/queryPersister';
import { useCataloguePolling } from '@/catalogue/useCataloguePolling';
import { noteReachable } from '@/api/reachability';
import { savedState } from '@/utils/storage/storage';

import { serveApi } from './support/api';
import { CatalogueSource } from './support/catalogue';

const posts = { queryKey: ['posts'], queryFn: async () => (await http.get('/posts')).data };
const readPosts = () => renderHook(() => ({ ...useQuery(posts) }), { wrapper: SavedQueries }).result;
// Saves are throttled to one a second.
const settle = () => jest.advanceTimersByTimeAsync(2_000);
const save = () => Promise.all([persistQueryClientSave({ queryClient, ...persistOptions }), settle()]);
const savedKeys = async () =>
  (await persistOptions.persister.restoreClient())!.clientState.queries.map(({ queryKey }) => queryKey.join());

jest.useFakeTimers();

afterEach(async () => {
  cleanup();
  queryClient.clear();
  await save();
  noteReachable(true);
});

describe('saved reads', () => {
  it('fail offline instead of waiting, and run again when the network returns', async () => {
    await AsyncStorage.setItem('queries', '{"timestamp":1,"bus');
    noteReachable(false);
    serveApi(() => 'offline');
    const read = readPosts();
    await waitFor(() => expect(read.current.error).toMatchObject({ code: 'offline' }));
    serveApi(() => ({ body: ['post'] }));
    act(() => noteReachable(true));
    await waitFor(() => expect(read.current.data).toEqual(['post']));
  });

  it('survive a failed refresh and a restart', async () => {
    queryClient.setQueryData(posts.queryKey, ['post']);
    const requests = serveApi(() => ({ status: 404, body: { code: 'not_found' } }));
    await expect(queryClient.fetchQuery({ ...posts, staleTime: 0 })).rejects.toThrow();
    expect(requests).toHaveLength(1);
    await save();
    queryClient.clear();
    serveApi(() => 'offline');
    const read = readPosts();
    await waitFor(() => expect(read.current.data).toEqual(['post']));
  });

  it("keep the newest that fit in Android's entry", async () => {
    for (let n = 1; n <= 4; n++) queryClient.setQueryData([n], '물'.repeat(200_000), { updatedAt: n });
    await save();
    expect(await savedKeys()).toEqual(['4', '3']);
    expect(Buffer.byteLength((await AsyncStorage.getItem('queries'))!)).toBeLessThan(1_600_000);
  });

  it('leave out those that opt out, and personal ones after signing out', async () => {
    await queryClient.fetchQuery({ queryKey: ['search'], queryFn: () => [], meta: { saved: false } });
    queryClient.setQueryData(['me', 'favorites'], []);
    queryClient.setQueryData(['media'], []);
    await Promise.all([forgetPersonalQueries(), settle()]);
    expect(await savedKeys()).toEqual(['media']);
  });
});

it.each(['{"state":{"cou', 'null', '{"state":7}'])('starts a store afresh from the damaged value %s', async (text) => {
  await AsyncStorage.setItem('counter', text);
  const counter = create(persist(() => ({ count: 1 }), { name: 'counter', storage: savedState }));
  await waitFor(() => expect(counter.persist.hasHydrated()).toBe(true));
  expect(counter.getState()).toEqual({ count: 1 });
});

it('polls the catalogue only while active and in the foreground', async () => {
  const requests = serveApi(({ params }) => ({ body: new CatalogueSource().reply(params) }));
  const requestsAfter = async (ms: number) => (await jest.advanceTimersByTimeAsync(ms), requests.splice(0).length);
  const { rerender } = renderHook(useCataloguePolling, { initialProps: true });
  expect(await requestsAfter(60_001)).toBe(3);
  focusManager.setFocused(false);
  expect(await requestsAfter(60_000)).toBe(0);
  focusManager.setFocused(true);
  expect(await requestsAfter(1)).toBe(1);
  noteReachable(false);
  noteReachable(true);
  expect(await requestsAfter(1)).toBe(1);
  rerender(false);
  expect(await requestsAfter(60_000)).toBe(0);
});
