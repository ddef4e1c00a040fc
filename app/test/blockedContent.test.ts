import { afterEach, expect, it } from '@jest/globals';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { waitFor } from '@testing-library/react-native';
import { blockMember } from '@/api/moderation';
import { queryClient } from '@/api/queryClient';
import { persistOptions } from '@/api/queryPersister';
import { serveApi } from './support/api';

const by = (authorId: string) => ({ id: `of-${authorId}`, authorId, nickname: authorId, hidden: false, createdAt: '' });
const pages = (...authors: string[]) => ({ pages: [{ items: authors.map(by), nextCursor: null }], pageParams: [null] });

afterEach(() => queryClient.clear());

it('takes a blocked member out of every saved list and post, and out of a read that was under way', async () => {
  serveApi(({ method }) => (method === 'post' ? {} : 'offline'));
  queryClient.setQueryData(['me', 'reviews', 'a'], pages('rude', 'kind'), { updatedAt: 5 });
  queryClient.setQueryData(['me', 'chat', '50'], [by('kind'), by('rude')]);
  queryClient.setQueryData(['me', 'post', 'p'], by('rude'));
  let answer = (_: unknown) => {};
  void queryClient.prefetchQuery({ queryKey: ['me', 'posts'], queryFn: () => new Promise((done) => (answer = done)) });

  await blockMember('rude');
  answer(pages('rude', 'kind'));
  await waitFor(() => expect(queryClient.getQueryData(['me', 'posts'])).toEqual(pages('kind')));
  await persistQueryClientSave({ queryClient, ...persistOptions });
  const { queries } = (await persistOptions.persister.restoreClient())!.clientState;
  expect(Object.fromEntries(queries.map(({ queryKey, state }) => [queryKey.join(), state.data]))).toEqual({
    'me,reviews,a': pages('kind'),
    'me,chat,50': [by('kind')],
    'me,posts': pages('kind'),
  });
  expect(queryClient.getQueryState(['me', 'reviews', 'a'])?.dataUpdatedAt).toBe(5);
});
