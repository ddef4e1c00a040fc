import { memberSchema, type Member } from '@waterspot/core/accounts/member';
import { z } from 'zod';
import { create } from 'zustand';
import { http, setBearer } from '@/api/http';
import { forgetPersonalQueries, queryClient } from '@/api/queryClient';
import { keepSecret, readSecret } from '@/utils/storage/secrets';
import { warnOfStorage } from '@/utils/storage/storage';
import { parseSaved } from '@/utils/storage/valueStore';
import { choose, useFinder } from './finder';

const KEY = 'session';

const savedSchema = z.object({ token: z.string(), member: memberSchema });

export type Session = z.infer<typeof savedSchema>;

export interface SessionState {
  /** False until the saved session has been read. */
  restored: boolean;
  token: string | null;
  member: Member | null;
}

export const useSession = create<SessionState>(() => ({ restored: false, token: null, member: null }));

/** Null for a guest. */
export function useMember(): Member | null {
  return useSession((state) => state.member);
}

function adopt(session: Session | null): void {
  setBearer(session?.token ?? null);
  useSession.setState({ restored: true, token: null, member: null, ...session });
}

/** One write at a time, so that a slow save cannot land after the sign-out that followed it. */
let saving = Promise.resolve();

function change(session: Session | null): void {
  adopt(session);
  saving = saving.then(() => keepSecret(KEY, session && JSON.stringify(session))).catch(warnOfStorage);
}

/** Needs no network. Requests made meanwhile are held, so that none goes out as a guest's by mistake. */
export async function restoreSession(): Promise<void> {
  if (useSession.getState().restored) return;
  const restoring = readSecret(KEY)
    .catch(warnOfStorage)
    .then((text) => adopt(savedSchema.safeParse(parseSaved(text ?? null)).data ?? null));
  const hold = http.interceptors.request.use((config) => restoring.then(() => config));
  await restoring;
  http.interceptors.request.eject(hold);
}

export function beginSession(session: Session): void {
  change(session);
  // What is on screen stays until the member's answers come: blanking it would unmount the action that is waiting.
  const queryKey = ['me'];
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
}

/** Takes the server's latest word on the member, unless they have signed out since. */
export function keepMember(member: Member): void {
  const { token, member: known } = useSession.getState();
  if (token !== null && known?.id === member.id) change({ token, member });
}

export function endSession(): void {
  change(null);
  if (useFinder.getState().choices.favorites) choose({ favorites: false });
  forgetPersonalQueries().catch(warnOfStorage);
}
