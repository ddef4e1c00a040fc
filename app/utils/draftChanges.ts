type Values = Record<string, unknown>;

/** How a form differs from what it started with, so that a draft never undoes a later change to the rest. */
export interface ValueChanges {
  changed: Values;
  /** What each changed list held at the time, which tells the members that were added from those taken out. */
  listsBefore?: Record<string, unknown[]>;
}

const isBlank = (value: unknown): boolean => value === undefined || value === null || value === '';
const without = (list: unknown[], others: unknown[]): unknown[] => list.filter((each) => !others.includes(each));

function isSame(a: unknown, b: unknown): boolean {
  if (Array.isArray(a) && Array.isArray(b)) return a.length === b.length && without(a, b).length === 0;
  return a === b || (isBlank(a) && isBlank(b));
}

export function changesFrom(start: Values, values: Values): ValueChanges {
  const names = Object.keys(values)
    .filter((name) => !isSame(start[name], values[name]))
    .sort();
  const lists = names.flatMap((name) => (Array.isArray(start[name]) ? [[name, start[name]]] : []));
  return {
    // JSON would drop an undefined.
    changed: Object.fromEntries(names.map((name) => [name, values[name] ?? null])),
    listsBefore: Object.fromEntries(lists),
  };
}

export function withChanges(start: Values, { changed, listsBefore = {} }: ValueChanges): Values {
  const values = { ...start, ...changed };
  for (const [name, before] of Object.entries(listsBefore)) {
    const after = changed[name] as unknown[];
    const kept = without(start[name] as unknown[], without(before, after));
    values[name] = [...kept, ...without(without(after, before), kept)];
  }
  return values;
}
