import { expect, onTestFinished } from 'vitest';
import { startAgencies } from '../../server/test/support/agencies';
import { addComment, addPost, like } from '../../server/test/support/board';
import { uploadPhoto } from '../../server/test/support/media';
import { addMember } from '../../server/test/support/members';
import { reportByMany } from '../../server/test/support/moderation';
import { openRoom } from '../../server/test/support/sockets';
import { serverForTest } from './phone';

export const NOON = new Date('2027-07-17T12:20+09:00');

/** A server with the starter spots, weather, and one of everything that members make. */
export async function livedInServer() {
  const agencies = await startAgencies({ now: () => NOON.getTime() });
  onTestFinished(() => agencies.close());
  const server = await serverForTest({ starterSpots: true, env: agencies.env });
  server.clock.set(NOON);
  const operator = await addMember(server, { nickname: '물놀이지기', role: 'operator' });
  const diver = await addMember(server, { nickname: 'freediver_kim' });
  const pest = await addMember(server, { nickname: '광고쟁이' });
  async function made(asked: ReturnType<typeof operator.post>) {
    const { status, text, body } = await asked;
    expect(status, text).toBeLessThan(300);
    return body as { id: string };
  }

  const spot = await made(
    operator.post('/spots', {
      name: '달빛소 계곡',
      type: 'valley',
      activities: ['snorkel', 'freedive', 'play'],
      lat: 37.79,
      lng: 128.82,
      depthM: 3.5,
      hasParking: 'yes',
      hazards: '비 온 뒤에는 물살이 빨라요.',
      mediaIds: [await uploadPhoto(operator)],
    }),
  );
  const at = `/spots/${spot.id}`;
  await made(diver.post(`${at}/headcount`, { count: 12 }));
  await made(diver.put(`${at}/reviews/mine`, { stars: 4, text: '물이 맑고 차가워요. Come early for parking.' }));
  await made(operator.put(`/favorites/${spot.id}`));
  await made(operator.post('/reservations', { spotId: spot.id, date: '2027-07-18', hour: 13, partySize: 4 }));
  await made(operator.post(`${at}/edit-requests`, { changes: { depthM: 4 }, reason: '지난 주말에 직접 재 봤어요' }));
  await made(operator.post('/blocks', { blockedId: pest.id }));

  const post = await addPost(operator, {
    title: '주말 시야 좋았어요',
    body: '오전에는 바닥까지 보였어요. The water was clear all morning.',
    spotId: spot.id,
    mediaIds: [await uploadPhoto(operator)],
  });
  await like(operator, 'comment', (await addComment(diver, post.id, '수온은 어땠나요?')).id);
  await addComment(operator, post.id, '3mm 슈트면 충분했어요.');
  await reportByMany(server, { type: 'post', id: (await addPost(pest, { title: 'Cheap fins' })).id });
  await (await openRoom(server, diver)).say('지금 주차장 자리 있어요');
  await (await openRoom(server, operator)).say('Thanks, on my way!');
  return { server, operator, spot, post };
}
