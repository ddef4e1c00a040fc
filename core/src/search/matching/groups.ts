import { addAll, noRows, type RowSet } from './rowSet';

/** The rows that have each value, so that a question about the value is asked once and not of every spot. */
export type Groups<Value> = Map<Value, number[]>;

export function addToGroup<Value>(groups: Groups<Value>, value: Value, row: number): void {
  const rows = groups.get(value);
  if (rows === undefined) groups.set(value, [row]);
  else rows.push(row);
}

export function removeFromGroups(groups: Groups<unknown>, row: number): void {
  groups.forEach((rows) => {
    const at = rows.indexOf(row);
    if (at !== -1) rows.splice(at, 1);
  });
}

export function rowsWhere<Value>(
  groups: Groups<Value>,
  size: number,
  test: (value: Value, firstRow: number) => boolean,
): RowSet {
  const rows = noRows(size);
  groups.forEach((list, value) => {
    if (list.length > 0 && test(value, list[0]!)) addAll(rows, list);
  });
  return rows;
}
