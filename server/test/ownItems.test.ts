import { describe, expect, it } from 'vitest';
import { addComment, addPost } from './support/board';
import { addMember } from './support/members';
import { reportByMany } from './support/moderation';
import { publishSpot, serverWithPeople } from './support/people';

describe('withdrawing a spot', () => {
  async function withSpot() {
    const { server, guest } = await serverWithPeople();
    const [author, other] = [await addMember(server), await addMember(server)];
    const { id, mediaIds } = (await publishSpot(author)).body;
    return { guest, author, other, id, at: `/spots/${id}`, photo: `/media/${mediaIds[0]}` };
  }

  it('takes it off the map with its photo, for its author alone and as often as asked', async () => {
    const { guest, author, other, at, photo } = await withSpot();
    await author.put(`${at}/reviews/mine`, { stars: 5 });
    expect((await author.get(`${at}/mine`)).body).toEqual({ mine: true });
    expect((await other.get(`${at}/mine`)).body).toEqual({ mine: false });
    expect((await other.delete(at)).status).toBe(403);

    for (const { body } of await Promise.all([author.delete(at), author.delete(at)])) expect(body.removed).toBe(true);
    expect([(await author.get(at)).status, (await guest.get(photo)).status]).toEqual([404, 404]);
    expect((await guest.get('/spots')).body.spots).toEqual([]);
    expect((await author.get('/me/reviews')).body.items).toEqual([]);
  });

  it.each([
    ['review', (other, id) => other.put(`/spots/${id}/reviews/mine`, { stars: 4 })],
    ['tagged post', (other, spotId) => addPost(other, { spotId })],
    [
      'edit',
      (other, id) => other.post(`/spots/${id}/edit-requests`, { changes: { depthM: 5 }, reason: 'I measured it' }),
    ],
    ['visit', (other, spotId) => other.post('/reservations', { spotId, date: '2027-07-18', hour: 9, partySize: 2 })],
  ])('takes only the photo after another member’s %s', async (_kind, contribute) => {
    const { guest, author, other, id, at, photo } = await withSpot();
    await contribute(other, id);
    expect((await author.delete(at)).body).toEqual({ removed: false });
    expect((await guest.get(at)).body.mediaIds).toEqual([]);
    expect((await guest.get(photo)).status).toBe(404);
  });

  it('never takes a review that was accepted at the same moment', async () => {
    for (let round = 0; round < 3; round++) {
      const { author, other, at } = await withSpot();
      const [withdrawal, review] = await Promise.all([
        author.delete(at),
        other.put(`${at}/reviews/mine`, { stars: 4 }),
      ]);
      expect(review.status).toBe(withdrawal.body.removed ? 404 : 201);
    }
  });
});

it('lists a member’s reviews and comments, which they can delete even where the post is hidden', async () => {
  const { server } = await serverWithPeople();
  const [author, other] = [await addMember(server), await addMember(server)];
  const [spot] = await server.addSpots([{ name: 'Cold pool' }]);
  for (const member of [author, other]) await member.put(`/spots/${spot.id}/reviews/mine`, { stars: 3, text: 'Cold' });
  const [shown, hidden] = [await addPost(other, { title: 'Shown' }), await addPost(other, { title: 'Secret' })];
  await addComment(author, shown.id, 'first');
  await addComment(other, shown.id);
  const stranded = await addComment(author, hidden.id, 'second');
  await reportByMany(server, { type: 'post', id: hidden.id });

  expect((await author.get('/me/reviews')).body.items).toMatchObject([
    { stars: 3, text: 'Cold', mediaIds: [], place: { id: spot.id, name: 'Cold pool' } },
  ]);
  expect((await author.get('/me/comments')).body.items).toMatchObject([
    { text: 'second', place: null },
    { text: 'first', place: { id: shown.id, name: 'Shown' } },
  ]);
  expect((await author.delete(`/comments/${stranded.id}`)).status).toBe(204);
  expect((await author.get('/me/comments')).body.items).toHaveLength(1);
});
