import { z } from 'zod';
import type { Cell } from './cells';
import { FIELD_NAMES, SPOT_FIELDS } from './fields';
import type { Spot } from './spot';

/** A spot as it travels and as phones store it: one cell for each of `SPOT_FIELDS`, in that order. */
export type SpotRow = readonly unknown[];

const CELLS: readonly Cell<unknown>[] = FIELD_NAMES.map((name) => SPOT_FIELDS[name].cell);
const READERS = CELLS.map(({ read }) => read);
const COLUMNS = FIELD_NAMES.map((name, i) => [name, CELLS[i]!.written.description].filter(Boolean).join(': '));

/** Changes with any new column or code, so that a phone can tell what the release that saved its rows could not read. */
export const ROW_FORMAT = COLUMNS.join('; ');

export const rowSchema: z.ZodType<SpotRow> = z.tuple(
  CELLS.map(({ written }, i) => written.describe(COLUMNS[i]!)) as [z.ZodType, ...z.ZodType[]],
);

export function toRow(spot: Spot): SpotRow {
  return FIELD_NAMES.map((name, i) => CELLS[i]!.write(spot[name]));
}

/** Copying it gives each spot all its slots at once, which Hermes does far faster than adding them one by one. */
const BLANK: Record<string, unknown> = Object.fromEntries(FIELD_NAMES.map((name) => [name, null]));

/** Null for a kind of spot that only a newer release knows. Throws on what is not a row. */
export function fromRow(row: SpotRow): Spot | null {
  const spot = { ...BLANK };
  for (let i = 0; i < READERS.length; i++) {
    const value = READERS[i]!(row[i]);
    if (value === undefined) return null;
    spot[FIELD_NAMES[i]!] = value;
  }
  return spot as Spot;
}
