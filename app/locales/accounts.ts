import { wording } from './wording';

export const accounts = wording(
  {
    signIn: 'Sign In',
    sessionEnded: 'You have been signed out. Sign in again to go on.',
    membersOnly: { title: 'This is for members', hint: 'Sign in with Apple, Google or Kakao to go on.' },
  },
  {
    signIn: '로그인',
    sessionEnded: '로그아웃되었어요. 계속하려면 다시 로그인해 주세요.',
    membersOnly: { title: '회원만 이용할 수 있어요', hint: 'Apple, Google, 카카오 계정으로 로그인해 주세요.' },
  },
);
