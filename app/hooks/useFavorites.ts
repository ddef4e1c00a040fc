const NONE: ReadonlySet<string> = new Set();

export function useFavoriteIds(): ReadonlySet<string> {
  return NONE;
}
