import type { Camera } from '@waterspot/core/map/camera';
import type { Conditions } from '@waterspot/core/spots/filter';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PickedPlace } from '@/utils/finder/pickedPlace';
import type { SubmittedQuery } from '@/utils/finder/submittedQuery';
import { savedState } from '@/utils/storage/storage';
import {
  migrateFinder,
  NO_CHOICES,
  savedFinderSchema,
  type Choices,
  type FinderState,
  type StandingQuery,
} from './savedFinder';

/** What the map screen is asked to show. All of it is remembered. */
export const useFinder = create<FinderState>()(
  persist((): FinderState => ({ choices: NO_CHOICES, camera: null, origin: null, sort: 'distance', query: null }), {
    name: 'finder',
    version: 2,
    storage: savedState,
    migrate: migrateFinder,
    merge: (saved, current) => ({ ...current, ...savedFinderSchema.safeParse(saved).data }),
  }),
);

export function useFinderRestored(): boolean {
  return useSyncExternalStore(useFinder.persist.onFinishHydration, useFinder.persist.hasHydrated);
}

/** Once the user overrules part of a query its text is no longer true, so the field keeps only the remaining words. */
const overruled = (query: StandingQuery, rest: Partial<StandingQuery>): StandingQuery => ({
  ...query,
  ...rest,
  text: query.words ?? '',
});

export function choose(change: Partial<Choices>): void {
  useFinder.setState(({ choices, query }) => ({
    choices: { ...choices, ...change },
    query: query?.groups.some((group) => group in change)
      ? overruled(query, { groups: query.groups.filter((group) => !(group in change)) })
      : query,
  }));
}

export function clearChoices(): void {
  useFinder.setState({ choices: NO_CHOICES, query: null });
}

/** Null measures from the user again. */
export function measureFrom(origin: PickedPlace | null): void {
  useFinder.setState(({ query }) => ({
    origin,
    query:
      query?.before.origin === undefined ? query : overruled(query, { before: { ...query.before, origin: undefined } }),
  }));
}

export function sortBy(sort: FinderState['sort']): void {
  useFinder.setState(({ query }) => ({
    sort,
    query: query && { ...query, before: { ...query.before, sort: undefined } },
  }));
}

/** The choices as they would be without the standing query, which is what the next query builds on. */
export function choicesBeforeQuery({ choices, query }: Pick<FinderState, 'choices' | 'query'>): Choices {
  if (query === null || query.groups.length === 0) return choices;
  return { ...choices, ...Object.fromEntries(query.groups.map((group) => [group, query.before.conditions[group]])) };
}

function originBeforeQuery({ origin, query }: FinderState): FinderState['origin'] {
  return query?.before.origin === undefined ? origin : query.before.origin;
}

const sortBeforeQuery = ({ sort, query }: FinderState): FinderState['sort'] => query?.before.sort ?? sort;

export function applyQuery({ text, conditions, origin, words, deepestFirst }: SubmittedQuery): void {
  useFinder.setState((state) => {
    const choices = choicesBeforeQuery(state);
    const groups = Object.keys(conditions) as (keyof Conditions)[];
    // Conditions alone go on measuring from the last query's place. A name or a region asks about somewhere else.
    const standing = origin === null && words === null ? state.origin : originBeforeQuery(state);
    const before = {
      conditions: choices,
      origin: origin === null ? undefined : standing,
      sort: sortBeforeQuery(state),
    };
    return {
      choices: { ...choices, ...conditions },
      origin: origin === 'me' ? null : (origin ?? standing),
      sort: deepestFirst ? 'depth' : origin === null ? before.sort : 'distance',
      query: { text, words, groups, before },
    };
  });
}

/** Takes back whatever the standing query set, and keeps what the user has changed since. */
export function undoQuery(): void {
  useFinder.setState((state) => ({
    choices: choicesBeforeQuery(state),
    origin: originBeforeQuery(state),
    sort: sortBeforeQuery(state),
    query: null,
  }));
}

/** Ends the standing query's words. Its conditions and place stay, as if chosen by hand. */
export function dropQueryWords(): void {
  useFinder.setState({ query: null });
}

export function rememberCamera(camera: Camera): void {
  useFinder.setState({ camera });
}
