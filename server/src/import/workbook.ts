import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { OperatorError } from '../errors';
import type { Grid } from './grid';

export const MAX_UNPACKED_MB = 100;
export const MAX_CELLS = 5_000_000;
const EXCEL_ROWS = 1_048_576;

/** An .xlsx file is a zip archive. */
export const isWorkbook = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** The cells from A1 to the last row and column that hold anything, which is what the library makes room for. */
function cellsSpanned(xml: string): number {
  let [rows, columns] = [0, 0];
  for (const [tag] of xml.matchAll(/<(?:\w+:)?(?:c|row)\s[^<>]*>/g)) {
    const [, letters = '', digits = '0'] = /\sr\s*=\s*["']([A-Z]*)(\d+)/.exec(tag) ?? [];
    if (Number(digits) > EXCEL_ROWS) return Infinity;
    if (letters === '' || tag.endsWith('/>')) continue;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(
      columns,
      [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return rows * columns;
}

/** A small file can unpack to gigabytes, or have one far cell, and the library sets no limit on either. */
function refuseOversized(bytes: Buffer): void {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      if ((unpacked += originalSize) <= MAX_UNPACKED_MB * 1024 * 1024) return true;
      throw new OperatorError(`The workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Split it, or save it as CSV.`);
    },
  });
  const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpanned(new TextDecoder().decode(part)), 0);
  if (cells > MAX_CELLS) {
    throw new OperatorError(
      `The workbook spans more than ${MAX_CELLS} cells. Split it, or clear stray cells far from the table.`,
    );
  }
}

function asText(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  return String(cell ?? '').replace(/\r\n?/g, '\n');
}

export async function workbookGrids(bytes: Buffer): Promise<Grid[]> {
  try {
    refuseOversized(bytes);
    const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      top: (count) => data.slice(0, count).map((row) => row.map(asText)),
      forEachRow: (visit) => data.forEach((row, index) => visit({ line: index + 1, cells: row.map(asText) })),
    }));
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError('The file is not a readable .xlsx workbook. Save it again as .xlsx or CSV.', {
      cause: error,
    });
  }
}
