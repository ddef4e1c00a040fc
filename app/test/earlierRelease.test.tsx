import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { spotReplySchema } from '@waterspot/core/spots/schemas';
import { OWN_SPOTS_KEY } from '@/api/memberSpots';
import { persistOptions } from '@/api/queryPersister';
import { useCatalogue } from '@/catalogue/store';
import { useTwinDrafts } from '@/hooks/forms/useTwinDrafts';
import { useDrafts } from '@/stores/drafts';
import { readFormDraft } from '@/stores/formDrafts';
import { serveApi } from './support/api';

const mockErase = jest.fn(async () => {});
jest.mock('@/utils/media/draftFiles', () => ({ eraseDraftFile: () => mockErase() }));

const draft = (changed: object) => ({ changed, writeKey: 'k' });

it("fills in the facts that a member's own spots were saved without", async () => {
  const spot = JSON.parse(`{"id":"a","name":"Mine","type":"valley","activities":["play"],"lat":37.7,"lng":127.9,
    "address":null,"description":null,"depthM":3,"waterQuality":null,"hasParking":"yes","parking":null,"hazards":null,
    "source":null,"verified":false,"ratingAvg":0,"ratingCount":0,"mediaIds":[],"hidden":false,"createdAt":"",
    "updatedAt":"","headcount":null,"headcountAgeMin":null,"planned":0}`);
  const queries = [{ queryHash: JSON.stringify(OWN_SPOTS_KEY), state: { data: { pages: [{ items: [spot] }] } } }];
  await AsyncStorage.setItem('queries', JSON.stringify({ clientState: { queries } }));
  const { data } = (await persistOptions.persister.restoreClient())!.clientState.queries[0]!.state as any;
  expect(spotReplySchema.parse(data.pages[0].items[0])).toMatchObject({ ...spot, hasToilet: 'unknown', cautions: [] });
});

it('takes a headcount of unknown age for an old one, and keeps any other draft', () => {
  useDrafts.setState({ drafts: { 'guest/headcount/a': draft({ count: 44 }), 'guest/review/a': draft({ stars: 4 }) } });
  expect([readFormDraft('headcount/a'), readFormDraft('review/a')]).toEqual([undefined, draft({ stars: 4 })]);
});

it("moves a retired spot's drafts to its twin with their files, and never over a draft", async () => {
  const files = { added: [{ key: 'a.jpg' }], removedIds: [] };
  const staying = {
    'guest/edit/double': draft({ depthM: 1 }),
    'guest/edit/twin': draft({ depthM: 2 }),
    'guest/review/gone': draft({ stars: 1 }),
    'guest/post/new/untagged': draft({ title: 'T' }),
    'other/review/double': draft({ stars: 2 }),
  };
  const at = (id: string) => ({
    ...staying,
    [`guest/review/${id}`]: draft({ text: 'Cold' }),
    [`guest/review/${id}#attachments`]: files,
    [`guest/post/new/${id}#attachments`]: { ...files, added: [{ key: 'b.jpg' }] },
  });
  useDrafts.setState({ drafts: at('double') });
  useCatalogue.setState({ spots: [{ id: 'twin' }] as never });
  const requests = serveApi(({ url }) =>
    url === '/spots/double' ? { body: { id: 'twin' } } : { status: 404, body: { code: 'not_found' } },
  );
  renderHook(useTwinDrafts);
  await waitFor(() => expect(useDrafts.getState().drafts).toEqual(at('twin')));
  expect(new Set(requests.map(({ url }) => url))).toEqual(new Set(['/spots/double', '/spots/gone']));
  expect(mockErase).not.toHaveBeenCalled();
});
