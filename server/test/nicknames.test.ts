import { expect, it } from 'vitest';
import { isReservedNickname, noteNicknameLooks } from '../src/accounts/lookAlikes';
import { addMember } from './support/members';
import { serverWithProviders } from './support/signIn';

it.each([
  '운영자',
  '운 영 자',
  '[운영자]바다',
  '운영자2',
  'ㅇㅜㄴ영자',
  '관리자',
  'Operator',
  '0PERATOR',
  '\u041eper\u0430tor',
  'Ｏｐｅｒａｔｏｒ',
  'Öpérator',
  'ADMIN',
  'Deleted User',
  'deIeted_user',
  'de1eted user!',
  'd\u0435leted us\u0435r',
  '탈퇴한 사용자',
  '탈퇴한사용자❤️',
])('reserves %s', (nickname) => expect(isReservedNickname(nickname, 'member')).toBe(true));

it.each(['user', 'badminton', '운영', '영자', '❤️바다', 'opera', '🦦🦦'])('leaves %s free', (nickname) =>
  expect(isReservedNickname(nickname, 'member')).toBe(false),
);

async function signUps() {
  const { server, logIn, sendProfile } = await serverWithProviders();
  let people = 0;
  const signUp = async (profile: object) => sendProfile((await logIn(`sub-${people++}`)).body.token, profile);
  return { server, logIn, signUp };
}

it('refuses a reserved nickname and a look-alike of another member’s, but no emoji', async () => {
  const { signUp } = await signUps();
  const statuses = [];
  for (const nickname of ['❤️바다', '❤바다', 'Coral', 'C\u043eraI', '운영자', '악기', '아끼'])
    statuses.push((await signUp({ nickname })).status);
  expect(statuses).toEqual([200, 409, 200, 409, 409, 200, 200]);
});

it('leaves members the nicknames that they had before the rule', async () => {
  const { server, logIn, signUp } = await signUps();
  const members = [];
  for (const nickname of ['Coral', 'C0ral', '운영자']) members.push(await addMember(server, { nickname }));
  await noteNicknameLooks(server.context.db);
  for (const { id, nickname, get } of members) {
    expect((await logIn(id)).body.needsProfile).toBe(false);
    expect((await get('/me')).body.nickname).toBe(nickname);
  }
  expect((await signUp({ nickname: 'Cora1' })).status).toBe(409);
});

it('takes a birth year that has not come as a slip, not as being too young', async () => {
  const { signUp } = await signUps();
  const { status, body } = await signUp({ nickname: 'otter', birthYear: 9190 });
  expect([status, body.message]).toEqual([400, expect.stringContaining('birthYear')]);
});
