import { expect, it } from 'vitest';
import { addComment, addPost } from './support/board';
import { uploadPhoto } from './support/media';
import { addMember } from './support/members';
import { decide, report, reportByMany } from './support/moderation';
import { serverWithPeople } from './support/people';
import { openRoom } from './support/sockets';

const EDIT = { changes: { depthM: 5 }, reason: 'Call me on 010-1234-5678' };

it('lists hidden and dangerous items first, and counts what waits', async () => {
  const { server, operator, queue } = await serverWithPeople();
  const [author, reader] = [await addMember(server), await addMember(server)];
  const post = async (title: string) => ({ type: 'post', id: (await addPost(author, { title })).id }) as const;
  await decide(operator, { type: 'user', id: author.id }, 'remove');
  await report(reader, await post('spam'));
  await report(reader, await post('danger'), 'danger');
  await reportByMany(server, await post('hidden'));
  const both = await post('both');
  await report(reader, both, 'danger');
  await reportByMany(server, both, 4);
  const deleted = await post('deleted');
  await report(reader, deleted);
  await author.delete(`/posts/${deleted.id}`);
  await reader.post(`/spots/${(await server.addSpots([{}]))[0].id}/edit-requests`, EDIT);

  expect((await queue()).map(({ title }) => title)).toEqual(['both', 'danger', 'hidden', 'spam', null]);
  expect((await operator.get('/operator/backlog')).body).toEqual({ reported: 4, edits: 1 });
});

it('shows the words and files that were reported, to operators alone and only until they decide', async () => {
  const { server, operator, guest, queue } = await serverWithPeople();
  const author = await addMember(server);
  const photo = await uploadPhoto(author);
  const { id } = await addPost(author, { body: 'Vile', mediaIds: [photo] });
  await reportByMany(server, { type: 'post', id }, 2);
  await author.patch(`/posts/${id}`, { body: 'Kind', mediaIds: [] });
  await server.context.chores.run();

  const [entry] = await queue();
  expect(entry).toMatchObject({ text: 'Kind', mediaIds: [], reportedAs: [{ text: 'Vile', mediaIds: [photo] }] });
  const statuses = () => Promise.all([operator, guest].map(async ({ get }) => (await get(`/media/${photo}`)).status));
  expect(await statuses()).toEqual([200, 404]);
  await decide(operator, { type: 'post', id }, 'restore');
  expect(await statuses()).toEqual([404, 404]);
  expect(JSON.stringify(await server.context.db.selectFrom('reports').selectAll().execute())).not.toContain('Vile');
});

it('keeps nothing of a reported item once it is deleted', async () => {
  const { server } = await serverWithPeople();
  const { db, chores } = server.context;
  const author = await addMember(server);
  const { id } = await addPost(author, { body: 'Vile', mediaIds: [await uploadPhoto(author)] });
  await reportByMany(server, { type: 'post', id }, 1);
  await author.delete(`/posts/${id}`);
  await chores.run();
  expect(await db.selectFrom('reports').select(['status', 'seen']).execute()).toEqual([
    { status: 'closed', seen: null },
  ]);
  expect(await db.selectFrom('media').select('id').where('status', '!=', 'released').execute()).toEqual([]);
});

it('says where an item is, and what a reported member said, even if they took it back', async () => {
  const { server, queue } = await serverWithPeople();
  const [author, reader] = [await addMember(server), await addMember(server)];
  const post = await addPost(reader, { title: 'Clear water' });
  const room = await openRoom(server, author);
  const [kept, takenBack] = [await room.say('rude'), await room.say('ruder')];
  await report(reader, { type: 'comment', id: (await addComment(author, post.id)).id });
  await report(reader, { type: 'chat', id: kept.id });
  await report(reader, { type: 'user', id: author.id });
  await author.delete(`/messages/${takenBack.id}`);
  expect(await queue()).toMatchObject([
    { place: { type: 'post', id: post.id, name: 'Clear water' } },
    { place: { type: 'room', id: 'nationwide' } },
    { messages: [{ text: 'rude', roomId: 'nationwide' }], reportedAs: [{ messages: [{ text: 'ruder' }] }] },
  ]);
});

it('counts dismissed people again only after a real edit, whichever account they use', async () => {
  const { server, operator, guest, join, rejoin } = await serverWithPeople();
  const [{ id }] = await server.addSpots([{}]);
  const spot = { type: 'spot', id } as const;
  let gang = await Promise.all(['ann', 'bob', 'cat', 'dan', 'eve'].map(join));
  async function staysShown() {
    await Promise.all(gang.map((member) => report(member, spot)));
    return (await guest.get(`/spots/${id}`)).status === 200;
  }
  expect(await staysShown()).toBe(false);
  await decide(operator, spot, 'restore');
  gang = await Promise.all(gang.map(rejoin));
  await gang[0].put(`/spots/${id}/reviews/mine`, { stars: 1 });
  expect(await staysShown()).toBe(true);

  const { body: edit } = await gang[0].post(`/spots/${id}/edit-requests`, EDIT);
  await operator.post(`/operator/edit-requests/${edit.id}`, { status: 'approved' });
  expect(await staysShown()).toBe(false);
});

it('shows a deleted account’s edit request without its reason', async () => {
  const { server, operator } = await serverWithPeople();
  const member = await addMember(server);
  await member.post(`/spots/${(await server.addSpots([{}]))[0].id}/edit-requests`, EDIT);
  await member.delete('/me');
  const { items } = (await operator.get('/operator/edit-requests')).body;
  expect(items).toMatchObject([{ changes: EDIT.changes, reason: '', nickname: null }]);
});
