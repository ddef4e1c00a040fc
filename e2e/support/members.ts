import type { TestMember } from '../../server/test/support/members';
import { openPhone, type PhoneOptions } from './phone';

/** A phone on which this member has already signed in. */
export function openPhoneAs(
  url: string,
  { id, provider, nickname, role, token }: TestMember,
  options: PhoneOptions = {},
) {
  const member = { id, provider, nickname, role, notifyComments: true, notifyChat: true };
  // Only once, so that signing out lasts across a reload.
  const signIn = `if (location.protocol !== 'about:' && !localStorage.getItem('seeded')) {
    localStorage.setItem('seeded', 'yes');
    localStorage.setItem('session', ${JSON.stringify(JSON.stringify({ token, member }))});
  }`;
  return openPhone(url, {
    ...options,
    prepare: async (context) => {
      await context.addInitScript(signIn);
      await options.prepare?.(context);
    },
  });
}
