import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedState } from '@/utils/storage/storage';
import { useSession } from './session';

/** Whatever a member has typed or attached and not yet sent, by member and name. It outlives a restart and a sign-out. */
export const useDrafts = create<{ drafts: Record<string, unknown> }>()(
  persist(() => ({ drafts: {} }), { name: 'drafts', version: 1, storage: savedState }),
);

/** Tells one member's draft of this name from another's. */
export const draftKey = (name: string): string => `${useSession.getState().member?.id ?? 'guest'}/${name}`;

export function readDraft<T>(name: string): T | undefined {
  return useDrafts.getState().drafts[draftKey(name)] as T | undefined;
}

/** The member's, in the order in which they were begun. */
export function draftNames(): string[] {
  const own = draftKey('');
  return Object.keys(useDrafts.getState().drafts).flatMap((key) =>
    key.startsWith(own) ? [key.slice(own.length)] : [],
  );
}

export function keepDraft(name: string, draft: unknown): void {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey(name)]: draft } }));
}

/** Gives a draft, and the parts that are kept under its name and a `#`, another name. It never replaces a draft. */
export function renameDraft(from: string, to: string): void {
  const keysOf = (name: string): string[] =>
    Object.keys(useDrafts.getState().drafts).filter((key) => key.split('#')[0] === draftKey(name));
  if (keysOf(to).length > 0) return;
  const moving = keysOf(from);
  const renamed = (key: string): string => (moving.includes(key) ? key.replace(draftKey(from), draftKey(to)) : key);
  useDrafts.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).map(([key, draft]) => [renamed(key), draft])),
  }));
}

function dropWhere(test: (key: string) => boolean): void {
  useDrafts.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => !test(key))),
  }));
}

export function dropDraft(name: string): void {
  dropWhere((key) => key === draftKey(name));
}

export function dropDraftsOf(memberId: string): void {
  dropWhere((key) => key.startsWith(`${memberId}/`));
}
