import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedState } from '@/utils/storage/storage';
import { useSession } from './session';

/** Whatever a member has typed or attached and not yet sent, by member and name. It outlives a restart and a sign-out. */
export const useDrafts = create<{ drafts: Record<string, unknown> }>()(
  persist(() => ({ drafts: {} }), { name: 'drafts', version: 1, storage: savedState }),
);

const keyOf = (name: string): string => `${useSession.getState().member?.id ?? 'guest'}/${name}`;

export function readDraft<T>(name: string): T | undefined {
  return useDrafts.getState().drafts[keyOf(name)] as T | undefined;
}

export function keepDraft(name: string, draft: unknown): void {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [keyOf(name)]: draft } }));
}

function dropWhere(test: (key: string) => boolean): void {
  useDrafts.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => !test(key))),
  }));
}

export function dropDraft(name: string): void {
  dropWhere((key) => key === keyOf(name));
}

export function dropDraftsOf(memberId: string): void {
  dropWhere((key) => key.startsWith(`${memberId}/`));
}
