import type { Member } from '@waterspot/core/accounts/member';
import { create } from 'zustand';

export interface SessionState {
  /** False until the saved session has been read. */
  restored: boolean;
  token: string | null;
  member: Member | null;
}

export const useSession = create<SessionState>(() => ({ restored: true, token: null, member: null }));

/** Null for a guest. */
export function useMember(): Member | null {
  return useSession((state) => state.member);
}
