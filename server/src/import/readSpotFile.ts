import { OperatorError } from '../errors';
import { BadValue, cleanCell } from './cells';
import { readSpot, type FileSpot, type RowDefaults } from './rows';
import { parseSheet, readSheetFile, type Sheet, type SheetOptions } from './sheet';
import { SPOT_SHEET, type Field } from './spotSheet';

export interface ReadOptions extends RowDefaults, SheetOptions {}

export interface SpotFile {
  spots: FileSpot[];
  problems: { line: number; name: string; cause: string }[];
  unusedColumns: string[];
  unusedSheets: string[];
}

function readSpots(sheet: Sheet<Field>, defaults: RowDefaults): SpotFile {
  const { headers, columns, rows, unusedSheets } = sheet;
  const unsaid = (['type', 'activities'] as const).filter((field) => columns[field].length === 0 && !defaults[field]);
  if (unsaid.length > 0) {
    const examples = { type: '--type valley', activities: '--activities play,snorkel' };
    throw new OperatorError(
      `The file has no ${unsaid.join(' or ')} column. Say what its spots are, like: ${unsaid.map((field) => examples[field]).join(' ')}`,
    );
  }

  const used = Object.values(columns).flat();
  const unusedColumns = headers.filter((header, index) => header.trim() !== '' && !used.includes(index));
  const file: SpotFile = { spots: [], problems: [], unusedColumns, unusedSheets };
  for (const row of rows) {
    try {
      file.spots.push(readSpot(row, sheet, defaults));
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      file.problems.push({ line: row.line, name: cleanCell(row.cells[columns.name[0] ?? -1]), cause: error.message });
    }
  }
  return file;
}

export async function parseSpotFile(bytes: Buffer, options: ReadOptions = {}): Promise<SpotFile> {
  return readSpots(await parseSheet(bytes, SPOT_SHEET, options), options);
}

export async function readSpotFile(path: string, options: ReadOptions = {}): Promise<SpotFile> {
  return readSpots(await readSheetFile(path, SPOT_SHEET, options), options);
}
