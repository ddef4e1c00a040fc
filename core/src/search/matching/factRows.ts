import { YES_NO_FACTS } from '../../spots/fields';
import { NEEDS, NO_FILTER, spotTest, type Conditions, type SpotFilter } from '../../spots/filter';
import { activityBits, SPOT_TYPES, type Spot } from '../../spots/spot';
import { rowsWhere } from './groups';
import { add, both, noRows, type RowSet } from './rowSet';
import type { SpotIndex } from './spotIndex';

/** The same number for any two spots that only a depth can tell apart in a filter. */
export function profileOf(spot: Spot): number {
  let profile = activityBits(spot.activities) * SPOT_TYPES.length + SPOT_TYPES.indexOf(spot.type);
  for (let i = 0; i < YES_NO_FACTS.length; i++) profile = profile * 2 + (spot[YES_NO_FACTS[i]!] === 'yes' ? 1 : 0);
  return profile;
}

/** The filter itself is the judge. It is shown one spot of each profile or depth, in place of every spot. */
function rowsJudged(
  index: SpotIndex,
  groups: 'profiles' | 'depths',
  question: string,
  asked: Partial<Conditions>,
): RowSet {
  return index.remember(question, () => {
    const passes = spotTest({ ...NO_FILTER, ...asked });
    return rowsWhere(index[groups], index.size, (_, row) => passes(index.spots[row]!));
  });
}

export function rowsMeeting(index: SpotIndex, conditions: Partial<Conditions>): RowSet {
  const { types = [], activities = [], minDepth = null, maxDepth = null } = conditions;
  const sets = NEEDS.filter((need) => conditions[need]).map((need) =>
    rowsJudged(index, 'profiles', need, { [need]: true }),
  );
  if (types.length > 0) sets.push(rowsJudged(index, 'profiles', types.join(), { types }));
  if (activities.length > 0) sets.push(rowsJudged(index, 'profiles', activities.join(), { activities }));
  if (minDepth !== null || maxDepth !== null) {
    sets.push(rowsJudged(index, 'depths', `${minDepth} to ${maxDepth}`, { minDepth, maxDepth }));
  }
  return sets.length === 0 ? index.all : sets.reduce(both);
}

export function rowsWith<T extends Spot>({ spots, size, all }: SpotIndex<T>, test: (spot: T) => boolean): RowSet {
  const rows = noRows(size);
  for (let row = 0; row < spots.length; row++) if (test(spots[row]!)) add(rows, row);
  return both(rows, all);
}

const rowsByIds = new WeakMap<ReadonlySet<string>, { index: SpotIndex; rows: RowSet }>();

export function rowsPassing(index: SpotIndex, filter: SpotFilter): RowSet {
  const { only } = filter;
  if (only === null) return rowsMeeting(index, filter);
  if (rowsByIds.get(only)?.index !== index)
    rowsByIds.set(only, { index, rows: rowsWith(index, ({ id }) => only.has(id)) });
  return both(rowsMeeting(index, filter), rowsByIds.get(only)!.rows);
}
