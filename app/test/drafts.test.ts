import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import fc from 'fast-check';
import { ApiFailure } from '@/api/http';
import { queryClient } from '@/api/queryClient';
import { noteReachable } from '@/api/reachability';
import { learnOfArrival } from '@/hooks/forms/arrival';
import { sendDraft } from '@/hooks/forms/sendDraft';
import { useDrafts } from '@/stores/drafts';
import { amendFormDraft, readFormDraft } from '@/stores/formDrafts';
import { useSession } from '@/stores/session';
import { changesFrom, withChanges } from '@/utils/draftChanges';
import { serveApi } from './support/api';

jest.mock('@/utils/notify');
jest.mock('@/catalogue/store', () => ({ syncCatalogue: jest.fn() }));
let mockKeys = 0;
jest.mock('@/utils/writeKey', () => ({ newWriteKey: () => `key${++mockKeys}` }));

it("a draft laid over a later item makes the member's changes and undoes nobody else's", () => {
  const members = ['a', 'b', 'c'];
  const item = fc.record({ depth: fc.constantFrom(null, 1, 2), list: fc.shuffledSubarray(members) });
  const property = fc.property(item, item, item, (start, typed, later) => {
    const shown = withChanges(later, JSON.parse(JSON.stringify(changesFrom(start, typed))));
    const decider = (member: string) => (start.list.includes(member) === typed.list.includes(member) ? later : typed);
    expect(shown.depth).toBe((typed.depth === start.depth ? later : typed).depth);
    expect([...(shown.list as string[])].sort()).toEqual(members.filter((each) => decider(each).list.includes(each)));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

describe('a send', () => {
  const name = 'post/new/untagged';
  const signIn = (id: string) => useSession.setState({ member: { id } as never });
  beforeEach(() => {
    useDrafts.setState({ drafts: {} });
    noteReachable(true);
    signIn('ana');
    amendFormDraft(name, { changed: { title: 'First' } });
  });
  afterEach(() => queryClient.clear());

  it('stops when news of its earlier try comes in during the upload', async () => {
    let recordId: string | null = null;
    serveApi(() => ({ body: { recordId } }));
    await sendDraft({ name, deliver: () => Promise.reject(new ApiFailure('timeout')) });
    amendFormDraft(name, { changed: { title: 'Second' } });
    const deliver = jest.fn(async () => 'p2');
    const upload = async () => {
      recordId = 'p1';
      await learnOfArrival(name);
      return [];
    };
    await sendDraft({ name, upload, deliver });
    expect(deliver).not.toHaveBeenCalled();
    expect(readFormDraft(name)).toMatchObject({ arrivedId: 'p1', changed: { title: 'Second' } });
  });

  it("is not finished in the next member's name, and leaves both their drafts alone", async () => {
    const deliver = jest.fn(async () => 'p1');
    const upload = async () => {
      signIn('bo');
      amendFormDraft(name, { changed: { title: 'Theirs' } });
      return [];
    };
    expect(await sendDraft({ name, upload, deliver })).toBe(false);
    expect(deliver).not.toHaveBeenCalled();
    expect(Object.values(useDrafts.getState().drafts)).toMatchObject([
      { changed: { title: 'First' } },
      { changed: { title: 'Theirs' } },
    ]);
  });
});
