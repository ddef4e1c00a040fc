export const PROVIDERS = ['apple', 'google', 'kakao'] as const;

export type Provider = (typeof PROVIDERS)[number];
export type Role = 'member' | 'operator';

/** The signed-in person, as only they see it. */
export interface Member {
  id: string;
  provider: Provider;
  nickname: string;
  role: Role;
  notifyComments: boolean;
  notifyChat: boolean;
}
