import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { OperatorError } from '../errors';
import { quote } from './cells';
import {
  chooseColumns,
  columnOption,
  matchColumns,
  refuseAmbiguous,
  type ChosenColumns,
  type Columns,
  type SheetShape,
} from './columns';
import { decodeText, ENCODING_HINT } from './decode';
import { delimitedGrids } from './delimited';
import { MAX_ROWS, type Grid, type SheetRow } from './grid';
import { isWorkbook, workbookGrids } from './workbook';

export const MAX_FILE_MB = 20;
const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
/** How far down the header may be, under a title and notes. */
const HEADER_SEARCH_ROWS = 30;
const LABELS: Record<string, string> = { lat: 'latitude', lng: 'longitude' };

export interface SheetOptions {
  encoding?: string;
  /** Each as `field=HEADER`. */
  column?: readonly string[];
}

export interface Sheet<Field extends string> {
  headers: string[];
  columns: Columns<Field>;
  /** The filled rows under the header. */
  rows: SheetRow[];
  /** A workbook's other sheets that hold anything. */
  unusedSheets: string[];
}

const isFilled = (cells: readonly string[]) => cells.some((cell) => cell.trim() !== '');
const listed = (cells: readonly string[]) => cells.filter(Boolean).slice(0, 30).map(quote).join(', ');

function findHeader<Field extends string>(grids: Grid[], shape: SheetShape<Field>, chosen: ChosenColumns<Field>) {
  const wanted = [...new Set([...shape.essential, ...(Object.keys(chosen) as Field[])])];
  const candidates = grids.flatMap((grid) =>
    grid.top(HEADER_SEARCH_ROWS).flatMap((headers, index) => {
      if (!isFilled(headers)) return [];
      const columns = matchColumns(shape, chosen, headers);
      const missing = wanted.filter((field) => columns[field].length === 0);
      const found = Object.values<number[]>(columns).filter((indexes) => indexes.length > 0).length;
      return [{ grid, index, headers, columns, missing, found }];
    }),
  );
  const [best] = candidates.sort((a, b) => a.missing.length - b.missing.length || b.found - a.found);
  if (best === undefined) throw new OperatorError('The file is empty.');
  const { headers, missing, found } = best;
  if (missing.length === 0) return best;

  const advice = `For another header, give ${missing.map(columnOption).join(' ')}.`;
  if (found === 0) {
    throw new OperatorError(
      `No header row was found: it needs ${shape.needs}, and the file starts with ${listed(headers)}. ${advice} If that looks garbled, ${ENCODING_HINT}.`,
    );
  }
  const names = missing.map((field) => (chosen[field] ? quote(chosen[field]) : (LABELS[field] ?? field)));
  throw new OperatorError(
    `The file has no ${names.join(' and ')} column${missing.length > 1 ? 's' : ''}. It needs ${shape.needs}, and has ${listed(headers)}. ${advice}`,
  );
}

/** Takes a workbook or delimited text. */
export async function parseSheet<Field extends string>(
  bytes: Buffer,
  shape: SheetShape<Field>,
  { encoding, column = [] }: SheetOptions = {},
): Promise<Sheet<Field>> {
  if (bytes.length > MAX_FILE_BYTES) throw new OperatorError(`The file is larger than ${MAX_FILE_MB} MB. Split it.`);
  const chosen = chooseColumns(shape, column);
  const grids = isWorkbook(bytes) ? await workbookGrids(bytes) : delimitedGrids(decodeText(bytes, encoding));
  const { grid, index, headers, columns } = findHeader(grids, shape, chosen);
  refuseAmbiguous(shape, columns, headers);

  const rows: SheetRow[] = [];
  let seen = 0;
  grid.forEachRow((row) => {
    if (seen++ > index && isFilled(row.cells)) rows.push(row);
    if (rows.length > MAX_ROWS) throw new OperatorError(`The file has more than ${MAX_ROWS} rows. Split it.`);
  });
  const others = grids.filter((other) => other.name !== grid.name && other.top(1).length > 0);
  return { headers, columns, rows, unusedSheets: others.map(({ name = '' }) => name) };
}

export async function readSheetFile<Field extends string>(
  path: string,
  shape: SheetShape<Field>,
  options?: SheetOptions,
): Promise<Sheet<Field>> {
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES })).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${path}: ${error.message}`, { cause: error });
  });
  return parseSheet(bytes, shape, options);
}
