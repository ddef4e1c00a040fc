import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedState } from '@/utils/storage/storage';
import { dropQueryWords } from './finder';
import { useSession } from './session';

const KEPT = 8;

/** What the user last picked from search, newest first. It stays on the device, until its member signs out. */
export const useRecentSearches = create<{ texts: string[] }>()(
  persist((): { texts: string[] } => ({ texts: [] }), {
    name: 'recent-searches',
    storage: savedState,
    merge: (saved) => {
      const texts = (saved as { texts?: unknown } | undefined)?.texts;
      return { texts: Array.isArray(texts) ? texts.filter((text) => typeof text === 'string') : [] };
    },
  }),
);

export function rememberSearch(text: string): void {
  useRecentSearches.setState(({ texts }) => ({
    texts: [text, ...texts.filter((other) => other !== text)].slice(0, KEPT),
  }));
}

export function forgetSearches(): void {
  useRecentSearches.setState({ texts: [] });
}

useSession.subscribe((now, before) => {
  if (before.member === null || before.member.id === now.member?.id) return;
  forgetSearches();
  dropQueryWords();
});
