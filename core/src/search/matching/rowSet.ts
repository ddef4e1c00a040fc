/**
 * A set of spots, as one bit for each row of the index. Without a JIT, a loop over 10,000 spots is most of a
 * keystroke's time, and these handle 32 at a step. Only `add`, `addAll` and `remove` change a set.
 */
export type RowSet = Int32Array;

export const ROWS_PER_BLOCK = 32;

export function noRows(size: number): RowSet {
  return new Int32Array(Math.ceil(size / ROWS_PER_BLOCK));
}

/** The first `count` rows. */
export function firstRows(count: number, size: number): RowSet {
  const rows = noRows(size).fill(-1, 0, count >> 5);
  if (count % ROWS_PER_BLOCK !== 0) rows[count >> 5] = ~(-1 << (count % ROWS_PER_BLOCK));
  return rows;
}

export function add(rows: RowSet, row: number): void {
  rows[row >> 5]! |= 1 << (row & 31);
}

export function remove(rows: RowSet, row: number): void {
  rows[row >> 5]! &= ~(1 << (row & 31));
}

export function addAll(rows: RowSet, list: readonly number[]): void {
  for (let i = 0, length = list.length; i < length; i++) rows[list[i]! >> 5]! |= 1 << (list[i]! & 31);
}

export function has(rows: RowSet, row: number): boolean {
  return (rows[row >> 5]! & (1 << (row & 31))) !== 0;
}

export function both(a: RowSet, b: RowSet): RowSet {
  if (a === b) return a;
  const rows = new Int32Array(a.length);
  for (let i = 0, length = a.length; i < length; i++) rows[i] = a[i]! & b[i]!;
  return rows;
}

/** Null stands for no rows. */
export function either(a: RowSet, b: RowSet | null | undefined): RowSet {
  if (!b || a === b) return a;
  const rows = new Int32Array(a.length);
  for (let i = 0, length = a.length; i < length; i++) rows[i] = a[i]! | b[i]!;
  return rows;
}

export function without(a: RowSet, b: RowSet): RowSet {
  const rows = new Int32Array(a.length);
  for (let i = 0, length = a.length; i < length; i++) rows[i] = a[i]! & ~b[i]!;
  return rows;
}

export function overlap(a: RowSet, b: RowSet): boolean {
  for (let i = 0, length = a.length; i < length; i++) if ((a[i]! & b[i]!) !== 0) return true;
  return false;
}

export function countOf(rows: RowSet): number {
  let count = 0;
  for (let i = 0, length = rows.length; i < length; i++) {
    // The usual way to count a word's bits: add up pairs, then fours, then bytes.
    let bits = rows[i]!;
    if (bits === 0) continue;
    bits -= (bits >>> 1) & 0x55555555;
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
    count += ((bits + (bits >>> 4)) & 0x0f0f0f0f) % 255;
  }
  return count;
}

/** The first row that a block's bits hold. */
export function firstRowOf(block: number, bits: number): number {
  return block * ROWS_PER_BLOCK + 31 - Math.clz32(bits & -bits);
}

export function listOf(rows: RowSet): number[] {
  const list: number[] = [];
  for (let block = 0; block < rows.length; block++) {
    for (let bits = rows[block]!; bits !== 0; bits &= bits - 1) list.push(firstRowOf(block, bits));
  }
  return list;
}
