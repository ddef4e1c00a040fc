import { replaceEqualDeep, type Query } from '@tanstack/react-query';
import { authoredSchema } from '@waterspot/core/content/authored';
import { queryClient } from './queryClient';

type Test = (value: unknown) => boolean;

/** Takes the matches out of every list in a reply, however deep. */
function without(value: unknown, matches: Test): unknown {
  if (Array.isArray(value)) return value.filter((item) => !matches(item)).map((item) => without(item, matches));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, without(inner, matches)]));
}

function dropFrom({ queryKey, state: { data, dataUpdatedAt } }: Query, matches: Test): void {
  if (matches(data)) return void queryClient.resetQueries({ queryKey, exact: true });
  const rest = replaceEqualDeep(data, without(data, matches));
  if (rest !== data) queryClient.setQueryData(queryKey, rest, { updatedAt: dataUpdatedAt });
}

/** Erases what these members wrote from every saved read, on screen or not, without needing the server. */
export function dropWrittenBy(memberIds: readonly string[]): void {
  if (memberIds.length === 0) return;
  const authors = new Set<unknown>(memberIds);
  const isTheirs: Test = (value) =>
    authors.has((value as { authorId?: unknown } | null | undefined)?.authorId) &&
    authoredSchema.safeParse(value).success;

  for (const query of queryClient.getQueryCache().findAll({ queryKey: ['me'] })) {
    // A read under way may have been answered before the block. If it fails, its screen says so.
    const drop = (): void => dropFrom(query, isTheirs);
    if (query.state.fetchStatus === 'fetching')
      query.promise?.then(
        () => setTimeout(drop),
        () => undefined,
      );
    drop();
  }
}
