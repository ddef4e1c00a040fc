import type { Camera } from '@waterspot/core/map/camera';
import { ACTIVITIES, SPOT_TYPES } from '@waterspot/core/spots/spot';
import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedState } from '@/utils/storage/storage';

export const DEPTH_BANDS = {
  shallow: { minDepth: null, maxDepth: 1.5 },
  deep: { minDepth: 5, maxDepth: null },
  veryDeep: { minDepth: 20, maxDepth: null },
} as const;

const choicesSchema = z.object({
  activities: z.array(z.enum(ACTIVITIES)),
  types: z.array(z.enum(SPOT_TYPES)),
  depth: z.enum(['shallow', 'deep', 'veryDeep']).nullable(),
  parking: z.boolean(),
  favorites: z.boolean(),
});

/** What the user has switched on. One set of choices serves the map, the list and search. */
export type Choices = z.infer<typeof choicesSchema>;

const NO_CHOICES: Choices = { activities: [], types: [], depth: null, parking: false, favorites: false };

const savedSchema = z.object({
  choices: choicesSchema.catch(NO_CHOICES),
  camera: z.object({ lat: z.number(), lng: z.number(), zoom: z.number() }).nullable().catch(null),
});

interface FinderState {
  choices: Choices;
  /** Null until the map has moved, when it opens on all of Korea. */
  camera: Camera | null;
  /** A search whose results the map and list are narrowed to. It is not remembered. */
  words: string | null;
}

export const useFinder = create<FinderState>()(
  persist((): FinderState => ({ choices: NO_CHOICES, camera: null, words: null }), {
    name: 'finder',
    version: 1,
    storage: savedState,
    partialize: ({ choices, camera }) => ({ choices, camera }),
    merge: (saved, current) => ({ ...current, ...savedSchema.safeParse(saved).data }),
  }),
);

export function useFinderRestored(): boolean {
  return useSyncExternalStore(useFinder.persist.onFinishHydration, useFinder.persist.hasHydrated);
}

export function choose(change: Partial<Choices>): void {
  useFinder.setState(({ choices }) => ({ choices: { ...choices, ...change } }));
}

export function clearChoices(): void {
  useFinder.setState({ choices: NO_CHOICES, words: null });
}

export function narrowTo(words: string | null): void {
  useFinder.setState({ words });
}

export function rememberCamera(camera: Camera): void {
  useFinder.setState({ camera });
}
