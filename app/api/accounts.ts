import type { Member, MemberChanges } from '@waterspot/core/accounts/member';
import { http } from './http';

export async function fetchMember(signal?: AbortSignal): Promise<Member> {
  return (await http.get<Member>('/me', { signal })).data;
}

/** Give the answer to `keepMember`. */
export async function changeMember(changes: MemberChanges): Promise<Member> {
  return (await http.patch<Member>('/me', changes)).data;
}
