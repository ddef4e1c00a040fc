import { expect } from 'vitest';
import { uploadPhoto, uploadVideo } from './media';
import { clientOf } from './members';
import { signUp } from './signUp';
import { openRoom } from './sockets';

/** Gives a running trial a member who has written one of everything. */
export async function fill(server) {
  const member = await signUp(server, '물개');
  const mediaIds = [await uploadPhoto(member), await uploadVideo(member)];
  const [spot, counted] = (await server.get('/spots?type=valley')).spots;
  const { body: post } = await member.post('/posts', {
    category: 'review',
    title: '맑아요',
    body: "'; -- 🌊",
    spotId: spot.id,
    mediaIds,
  });
  await member.post('/comments', { postId: post.id, body: 'first' });
  await member.put(`/spots/${spot.id}/reviews/mine`, { stars: 4 });
  await member.put(`/favorites/${spot.id}`);
  await (await openRoom(server, member)).say('hello');

  /** What the member can see of all that, on any server. */
  const view = async (of) => {
    const paths = [
      '/me',
      '/spots?type=sea',
      '/favorites',
      '/rooms/nationwide/messages',
      `/posts/${post.id}`,
      `/comments?postId=${post.id}`,
      `/spots/${spot.id}/reviews`,
    ];
    const replies = await Promise.all(
      [...paths, ...mediaIds.map((id) => `/media/${id}`)].map((path) => clientOf(of, member.token).get(path)),
    );
    expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 200));
    return replies.map(({ text }) => text);
  };
  return { member, view, counted, mediaIds };
}
