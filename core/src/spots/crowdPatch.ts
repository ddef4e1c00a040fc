import { z } from 'zod';
import { crowdSchema, type Crowd } from './crowd';

const places = z
  .array(z.int().min(0))
  .describe('Places in the old list, each as the step from the one before, or from 0');

/**
 * What turns one list of crowds into another, both in the order of `byId`. It names a spot by its place in the old list
 * and only the cells that changed, which packs to a third of whole rows with their random ids.
 */
export const crowdPatchSchema = z.object({
  columns: z
    .array(z.tuple([places, z.array(z.number().nullable())]))
    .describe('The new cells of each column after the id'),
  gone: places,
  added: z.array(crowdSchema),
});
export type CrowdPatch = z.output<typeof crowdPatchSchema>;

const VALUE_COLUMNS = [1, 2, 3, 4] as const;

export const byId = (a: Crowd, b: Crowd): number => (a[0] < b[0] ? -1 : 1);

const toSteps = (list: readonly number[]): number[] => list.map((place, i) => place - (list[i - 1] ?? 0));

function fromSteps(steps: readonly number[]): number[] {
  let place = 0;
  return steps.map((step) => (place += step));
}

export function patchBetween(before: readonly Crowd[], after: readonly Crowd[]): CrowdPatch {
  const columns = VALUE_COLUMNS.map((column) => ({ column, at: [] as number[], cells: [] as (number | null)[] }));
  const gone: number[] = [];
  const added: Crowd[] = [];
  let next = 0;
  before.forEach((old, place) => {
    while (next < after.length && after[next]![0] < old[0]) added.push(after[next++]!);
    if (after[next]?.[0] !== old[0]) return void gone.push(place);
    const crowd = after[next++]!;
    if (crowd === old) return;
    for (const { column, at, cells } of columns) {
      if (crowd[column] === old[column]) continue;
      at.push(place);
      cells.push(crowd[column]);
    }
  });
  return {
    columns: columns.map(({ at, cells }) => [toSteps(at), cells]),
    gone: toSteps(gone),
    added: added.concat(after.slice(next)),
  };
}

/** Unchanged crowds keep their identity. Null when the patch was not made for a list like `before`. */
export function applyPatch(before: Iterable<Crowd>, { columns, gone, added }: CrowdPatch): Crowd[] | null {
  const crowds = [...before].sort(byId);
  for (const [i, [steps, cells]] of columns.entries()) {
    for (const [n, place] of fromSteps(steps).entries()) {
      if (place >= crowds.length) return null;
      crowds[place] = Object.assign([...crowds[place]!] as const, { [i + 1]: cells[n] });
    }
  }
  const dropped = new Set(fromSteps(gone));
  return crowds.filter((_, place) => !dropped.has(place)).concat(added);
}
