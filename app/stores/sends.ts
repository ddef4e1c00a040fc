import { create } from 'zustand';
import { draftKey } from './drafts';
import type { DraftName } from './formDrafts';
import { useSession } from './session';

export interface RunningSend {
  name: DraftName;
  /** From 0 to 1 while files go up, which is also as long as the send can be stopped. */
  uploaded: number | null;
  stop: () => void;
}

interface Sends {
  running: Record<string, RunningSend | undefined>;
  /** Why each draft's last try failed, until the next one. */
  failures: Record<string, Error | undefined>;
  /** The drafts whose form is on the screen in front. */
  watched: Record<string, boolean | undefined>;
}

/** By `draftKey`. It is kept outside the screens, so that a send outlives its form. */
export const useSends = create<Sends>(() => ({ running: {}, failures: {}, watched: {} }));

/** Undefined takes the entry out. */
export function noteSend<Part extends keyof Sends>(part: Part, key: string, value: Sends[Part][string]): void {
  const { [key]: known, ...others } = useSends.getState()[part];
  if (known !== value) useSends.setState({ [part]: value === undefined ? others : { ...others, [key]: value } });
}

export const isSending = (name: DraftName): boolean => draftKey(name) in useSends.getState().running;
export const isWatched = (name: DraftName): boolean => draftKey(name) in useSends.getState().watched;
export const failureOf = (name: DraftName): Error | undefined => useSends.getState().failures[draftKey(name)];
export const forgetFailure = (name: DraftName): void => noteSend('failures', draftKey(name), undefined);

type SentListener = (name: DraftName, recordId: string | undefined) => void;
const sentListeners = new Set<SentListener>();

/** Calls `listener` whenever the server has taken a draft. Returns a function that stops it. */
export function onSent(listener: SentListener): () => void {
  sentListeners.add(listener);
  return () => void sentListeners.delete(listener);
}

export const tellSent: SentListener = (name, recordId) => sentListeners.forEach((each) => each(name, recordId));

// One member's files must not go up in the next one's name.
useSession.subscribe(({ member }, before) => {
  if (member?.id !== before.member?.id) Object.values(useSends.getState().running).forEach((send) => send?.stop());
});
