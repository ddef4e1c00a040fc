import type { PostComment } from '@waterspot/core/board/replies';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { orderedId } from '../src/ids';
import { writeSpots } from '../src/spots/writeSpots';
import { addComment, addPost, like } from './support/board';
import { uploadPhoto } from './support/media';
import { addMember, addMembers, clientOf, type TestMember } from './support/members';
import { startTestServer, type TestServer } from './support/server';

type Client = ReturnType<typeof clientOf>;

let server: TestServer;
let guest: Client;
let author: TestMember;
let other: TestMember;

beforeEach(async () => {
  server = await startTestServer();
  guest = clientOf(server);
  [author, other] = [await addMember(server), await addMember(server)];
});
afterEach(() => server.close());

/** Follows the cursor to the end. `path` must have a query already. */
async function everyItem<T = any>(client: Client, path: string, cursor?: string): Promise<T[]> {
  const { status, body } = await client.get(cursor ? `${path}&cursor=${cursor}` : path);
  expect(status).toBe(200);
  return body.nextCursor ? [...body.items, ...(await everyItem(client, path, body.nextCursor))] : body.items;
}
const titles = async (client: Client, query = '') =>
  (await everyItem(client, `/posts?limit=2&${query}`)).map(({ title }) => title);
const bodies = async (client: Client, postId: string) =>
  (await everyItem(client, `/comments?limit=2&postId=${postId}`)).map(({ body, best }) =>
    best ? `BEST ${body}` : body,
  );

const hide = (table: 'posts' | 'comments', id: string) =>
  server.context.db.updateTable(table).set({ hidden: 1 }).where('id', '=', id).execute();
const block = (blocker: TestMember, blocked: TestMember) =>
  server.context.db
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: 0 })
    .execute();

describe('posts', () => {
  test('are listed newest first, by category, spot and author', async () => {
    const [spot] = await server.addSpots([{ name: '시험 계곡' }]);
    await addPost(author, { title: '1', spotId: spot!.id });
    await addPost(other, { title: '2', category: 'question', spotId: spot!.id });
    await addPost(author, { title: '3', category: 'question' });
    await addPost(other, { title: '4', category: 'review' });
    await addPost(author, { title: '5' });

    expect(await titles(guest)).toEqual(['5', '4', '3', '2', '1']);
    expect(await titles(guest, 'category=question')).toEqual(['3', '2']);
    expect(await titles(guest, `spotId=${spot!.id}`)).toEqual(['2', '1']);
    expect(await titles(guest, `spotId=${spot!.id}&category=free`)).toEqual(['1']);
    expect(await titles(other, 'mine=true')).toEqual(['4', '2']);
    expect(await titles(other, 'mine=false')).toHaveLength(5);
    expect((await guest.get('/posts?mine=true')).status).toBe(401);
  });

  test('hold text up to the limits, and nothing beyond them', async () => {
    const valid = { category: 'free', title: '제'.repeat(80), body: '물'.repeat(5000) };
    const { id } = await addPost(author, valid);
    const wrong = [
      { title: ' ' },
      { title: 'a'.repeat(81) },
      { body: '' },
      { body: 'a'.repeat(5001) },
      { body: 'a\0' },
      { category: 'news' },
    ];
    for (const fields of wrong) {
      expect((await author.post('/posts', { ...valid, ...fields })).status).toBe(400);
      expect((await author.patch(`/posts/${id}`, fields)).status).toBe(400);
    }
    await addComment(author, id, '물'.repeat(1000));
    for (const body of ['\n', 'a'.repeat(1001)])
      expect((await author.post('/comments', { postId: id, body })).status).toBe(400);
    expect((await author.post('/posts', { ...valid, spotId: 'nowhere' })).body.code).toBe('tagged_spot_gone');
    expect(await titles(guest)).toEqual([valid.title]);
  });

  test('are changed and deleted by their author alone, and an edit keeps what it leaves out', async () => {
    const [spot] = await server.addSpots([{}]);
    const post = await addPost(author, { spotId: spot!.id, mediaIds: [await uploadPhoto(author)] });
    const comment = await addComment(author, post.id);
    for (const path of [`/posts/${post.id}`, `/comments/${comment.id}`]) {
      for (const [client, status] of [
        [guest, 401],
        [other, 403],
      ] as const) {
        expect((await client.patch(path, { body: 'Not mine' })).status).toBe(status);
        expect((await client.delete(path)).status).toBe(status);
      }
    }

    const edited = await author.patch(`/posts/${post.id}`, { title: 'New' });
    expect(edited.body).toEqual({ ...post, title: 'New', commentCount: 1, editedAt: expect.any(String) });
    expect((await author.patch(`/posts/${post.id}`, { spotId: null })).body.spotId).toBeNull();
    expect((await author.patch(`/comments/${comment.id}`, { body: 'New' })).body).toEqual({ ...comment, body: 'New' });

    expect((await author.delete(`/comments/${comment.id}`)).status).toBe(204);
    expect(await bodies(author, post.id)).toEqual([]);
    expect((await guest.get(`/posts/${post.id}`)).body.commentCount).toBe(0);
    expect((await author.delete(`/posts/${post.id}`)).status).toBe(204);
    expect((await author.patch(`/posts/${post.id}`, { title: 'Back' })).status).toBe(404);
    expect(await titles(author)).toEqual([]);
  });

  test('take ten photos of their author, and release them when edited out or deleted', async () => {
    const photos = await Promise.all(Array.from({ length: 11 }, () => uploadPhoto(author)));
    const fields = { category: 'free', title: 'Photos', body: 'Look' };
    expect((await author.post('/posts', { ...fields, mediaIds: photos })).status).toBe(400);
    expect((await other.post('/posts', { ...fields, mediaIds: [photos[0]] })).status).toBeGreaterThanOrEqual(400);
    expect(await titles(guest)).toEqual([]);

    const served = () => Promise.all(photos.slice(0, 2).map(async (id) => (await guest.get(`/media/${id}`)).status));
    const { id } = await addPost(author, { mediaIds: photos.slice(0, 10) });
    expect((await author.patch(`/posts/${id}`, { mediaIds: photos })).status).toBe(400);
    expect(await served()).toEqual([200, 200]);
    await author.patch(`/posts/${id}`, { mediaIds: [photos[1]] });
    expect(await served()).toEqual([404, 200]);
    await author.delete(`/posts/${id}`);
    expect(await served()).toEqual([404, 404]);
  });
});

test.each([
  '<script>alert("물")</script> &amp; <b>',
  `'); DROP TABLE posts; -- $1 ? %_ \\`,
  '{{count}} $t(x) 🤿\nline',
])('%j comes back as it was written', async (text) => {
  const [title] = text.split('\n');
  const { id } = await addPost(author, { title, body: text });
  await addComment(other, id, text);
  expect((await guest.get(`/posts/${id}`)).body).toMatchObject({ title, body: text });
  expect(await bodies(guest, id)).toEqual([text]);
});

test('a retried post or comment makes one record and one announcement', async () => {
  const told: unknown[] = [];
  server.context.events.on('commentAdded', (happening) => told.push(happening));
  const retried = async (path: string, body: object) => {
    const replies = await Promise.all(
      Array.from({ length: 5 }, () => author.post(path, body, { 'idempotency-key': 'k' })),
    );
    expect(replies.map(({ status, body }) => [status, body.id])).toEqual(Array(5).fill([201, replies[0]!.body.id]));
    return replies[0]!.body.id;
  };
  const postId = await retried('/posts', {
    category: 'free',
    title: 'Once',
    body: 'b',
    mediaIds: [await uploadPhoto(author)],
  });
  const commentId = await retried('/comments', { postId, body: 'Once' });
  expect([await titles(guest), await bodies(guest, postId)]).toEqual([['Once'], ['Once']]);
  expect(told).toEqual([{ postId, commentId }]);
});

describe('visibility', () => {
  const ways = {
    hidden: (id: string) => hide('posts', id),
    deleted: (id: string) => author.delete(`/posts/${id}`),
    blocked: () => block(other, author),
  };
  test.each(Object.entries(ways))('a %s post takes its comments and likes with it', async (_, conceal) => {
    const post = await addPost(author);
    const comment = await addComment(await addMember(server), post.id);
    await conceal(post.id);
    const replies = await Promise.all([
      other.get(`/posts/${post.id}`),
      other.get(`/comments?postId=${post.id}`),
      other.post('/comments', { postId: post.id, body: 'Hello' }),
      other.get(`/likes?targetType=post&targetId=${post.id}`),
      other.get(`/likes?targetType=comment&targetId=${comment.id}`),
      like(other, 'post', post.id),
      like(other, 'comment', comment.id),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(404));
    expect(await titles(other)).toEqual([]);
  });

  test('a hidden post is labelled for its author and operators, and is under no tag', async () => {
    const [spot] = await server.addSpots([{}]);
    await hide('posts', (await addPost(author, { spotId: spot!.id })).id);
    for (const client of [author, await addMember(server, { role: 'operator' })]) {
      expect((await client.get('/posts')).body.items).toMatchObject([{ hidden: true }]);
      expect(await titles(client, `spotId=${spot!.id}`)).toEqual([]);
    }
    expect(await titles(guest)).toEqual([]);
  });

  test.each([{ hidden: true }, { removed: true }])('a spot that is %j is not given as a tag', async (change) => {
    const [spot] = await server.addSpots([{ name: '시험 계곡' }]);
    const post = await addPost(author, { spotId: spot!.id });
    expect(post).toMatchObject({ spotId: spot!.id, spotName: '시험 계곡' });
    await server.updateSpot(spot!.id, change);
    expect((await guest.get(`/posts/${post.id}`)).body).toMatchObject({ spotId: null, spotName: null });
    expect(await titles(guest, `spotId=${spot!.id}`)).toEqual([]);
    expect((await author.patch(`/posts/${post.id}`, { spotId: spot!.id })).status).toBe(404);
  });
});

describe('BEST', () => {
  test('is the earliest of the most liked comments that count for the viewer, first and only once', async () => {
    const blocked = await addMember(server);
    await block(other, blocked);
    const writers = { author, other, blocked };
    const flag = fc.constantFrom<0 | 1>(0, 0, 0, 1);
    const by = fc.constantFrom('author', 'other', 'blocked');
    const thread = fc.array(fc.record({ by, likeCount: fc.nat(3), hidden: flag, removed: flag }), { maxLength: 9 });

    const holds = fc.asyncProperty(thread, fc.integer({ min: 1, max: 4 }), async (drawn, limit) => {
      const { id: postId } = await addPost(author);
      const all = drawn.map(({ by, ...row }) => ({
        ...row,
        id: orderedId(),
        authorId: writers[by].id,
        postId,
        body: 'b',
        createdAt: 0,
      }));
      if (all.length > 0) await server.context.db.insertInto('comments').values(all).execute();

      for (const viewer of [null, other]) {
        const seen = all
          .filter(({ removed, hidden, authorId }) => !removed && (!hidden || authorId === viewer?.id))
          .filter(({ authorId }) => viewer === null || authorId !== blocked.id);
        const counted = seen.filter(({ hidden }) => !hidden);
        const most = Math.max(1, ...counted.map(({ likeCount }) => likeCount));
        const best = counted.find(({ likeCount }) => likeCount === most);
        const order = [...seen.filter((row) => row === best), ...seen.filter((row) => row !== best)];

        const client = viewer ?? guest;
        const given = await everyItem<PostComment>(client, `/comments?postId=${postId}&limit=${limit}`);
        expect(given.map((row) => [row.id, row.best])).toEqual(order.map((row) => [row.id, row === best]));
        expect((await client.get(`/posts/${postId}`)).body.commentCount).toBe(counted.length);
      }
    });
    await fc.assert(holds, { seed: 20270106, numRuns: 50 });
  }, 60_000);

  test('follows each like, and a change between two pages drops and repeats nothing', async () => {
    const { id } = await addPost(author);
    const comments = [];
    for (const body of 'abcde') comments.push(await addComment(author, id, body));
    await like(author, 'comment', comments[3]!.id);
    const path = `/comments?postId=${id}&limit=2`;
    const first = (await guest.get(path)).body;

    for (const member of [author, other]) await like(member, 'comment', comments[4]!.id);
    const rest = await everyItem(guest, path, first.nextCursor);
    expect([...first.items, ...rest].map(({ body }) => body)).toEqual([...'dabce']);
    expect(await bodies(guest, id)).toEqual(['BEST e', ...'abcd']);
    await other.delete(`/likes?targetType=comment&targetId=${comments[4]!.id}`);
    expect(await bodies(guest, id)).toEqual(['BEST d', ...'abce']);
  });
});

test.each(['post', 'comment'] as const)('simultaneous likes of a %s give an exact count', async (type) => {
  const post = await addPost(author);
  const { id } = type === 'post' ? post : await addComment(author, post.id);
  const path = `/likes?targetType=${type}&targetId=${id}`;
  const members = await addMembers(server, 20);

  const replies = await Promise.all([...members, ...members].map((member) => like(member, type, id)));
  expect(replies.map(({ status }) => status)).toEqual(Array(40).fill(201));
  expect((await members[0]!.get(path)).body).toMatchObject({ likeCount: 20, liked: true });

  const leaving = members.slice(0, 8);
  await Promise.all([like(other, type, id), ...[...leaving, ...leaving, author].map((member) => member.delete(path))]);
  for (const client of [members[0]!, guest])
    expect((await client.get(path)).body).toMatchObject({ likeCount: 13, liked: false });
});

test('a member who leaves takes their likes, and their writing loses its name', async () => {
  const post = await addPost(author);
  const comment = await addComment(author, post.id);
  await Promise.all([like(author, 'post', post.id), like(other, 'post', post.id), like(author, 'comment', comment.id)]);
  await writeSpots(server.context, async (writer) => {
    await server.context.events.require('memberLeaving', { writer, userId: author.id });
    await writer.trx.updateTable('users').set({ nickname: null, deleted: 1 }).where('id', '=', author.id).execute();
  });

  const nameless = { authorId: null, nickname: null };
  expect((await other.get('/posts')).body.items).toMatchObject([{ ...nameless, likeCount: 1, liked: true }]);
  expect((await guest.get(`/comments?postId=${post.id}`)).body.items).toMatchObject([
    { ...nameless, likeCount: 0, best: false },
  ]);
});
