import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { OperatorError } from '../errors';
import type { NewSpot } from '../spots/writeSpots';
import { BadValue, cleanCell } from './cells';
import { decodeText } from './decode';
import { readSpot, type RowDefaults } from './rows';
import { readSheet } from './sheet';

export const MAX_FILE_MB = 20;
const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

export interface ReadOptions extends RowDefaults {
  encoding?: string;
}

export interface SpotFile {
  spots: NewSpot[];
  problems: { line: number; name: string; cause: string }[];
  unusedColumns: string[];
}

export function parseSpotFile(bytes: Buffer, options: ReadOptions = {}): SpotFile {
  if (bytes.length > MAX_FILE_BYTES) throw new OperatorError(`The file is larger than ${MAX_FILE_MB} MB. Split it.`);
  const sheet = readSheet(decodeText(bytes, options.encoding));
  const { headers, columns, rows } = sheet;

  const unsaid = (['type', 'activities'] as const).filter((field) => columns[field].length === 0 && !options[field]);
  if (unsaid.length > 0) {
    const examples = { type: '--type valley', activities: '--activities play,snorkel' };
    throw new OperatorError(
      `The file has no ${unsaid.join(' or ')} column. Say what its spots are, like: ${unsaid.map((field) => examples[field]).join(' ')}`,
    );
  }

  const used = Object.values(columns).flat();
  const unusedColumns = headers.filter((header, index) => header.trim() !== '' && !used.includes(index));
  const file: SpotFile = { spots: [], problems: [], unusedColumns };
  for (const { line, cells } of rows) {
    try {
      file.spots.push(readSpot(cells, sheet, options));
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      file.problems.push({ line, name: cleanCell(cells[columns.name[0] ?? -1]), cause: error.message });
    }
  }
  return file;
}

export async function readSpotFile(path: string, options: ReadOptions = {}): Promise<SpotFile> {
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES })).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${path}: ${error.message}`, { cause: error });
  });
  return parseSpotFile(bytes, options);
}
