import Papa from 'papaparse';
import { OperatorError } from '../errors';
import { quote } from './cells';
import { ESSENTIAL_FIELDS, matchColumns, refuseAmbiguous, type Columns } from './columns';
import { ENCODING_HINT } from './decode';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down the header may be, under a title and notes. */
const HEADER_SEARCH_ROWS = 30;
export const MAX_ROWS = 50_000;

export interface SheetRow {
  /** Where the row starts in the file, counting from 1. */
  line: number;
  cells: string[];
}

export interface Sheet {
  headers: string[];
  columns: Columns;
  rows: SheetRow[];
}

interface Header {
  delimiter: string;
  index: number;
  headers: string[];
  columns: Columns;
}

const fieldCount = ({ columns }: Header) => Object.values(columns).filter((found) => found.length > 0).length;
const missingFrom = ({ columns }: Header) => ESSENTIAL_FIELDS.filter((field) => columns[field].length === 0);

/** A title can mislead a guess at the separator, so the separator is the one under which a header appears. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS }).data.map(
      (headers, index): Header => ({ delimiter, index, headers, columns: matchColumns(headers) }),
    ),
  );
  const [best] = candidates.sort(
    (a, b) => missingFrom(a).length - missingFrom(b).length || fieldCount(b) - fieldCount(a),
  );
  if (best === undefined || text.trim() === '') throw new OperatorError('The file is empty.');
  if (fieldCount(best) === 0) {
    throw new OperatorError(
      `No header row was found: it needs name, lat and lng (or …명, 위도, 경도), and the file starts with ${quote(text)}. If that looks garbled, ${ENCODING_HINT}.`,
    );
  }

  const missing = missingFrom(best);
  if (missing.length > 0) {
    const labels = { name: 'name', lat: 'latitude', lng: 'longitude' };
    const lacking = `${missing.map((field) => labels[field]).join(' and ')} column${missing.length > 1 ? 's' : ''}`;
    const found = best.headers.filter(Boolean).slice(0, 30).map(quote).join(', ');
    throw new OperatorError(
      `The file has no ${lacking}. It needs name, lat and lng (or …명, 위도, 경도), and has ${found}.`,
    );
  }
  return best;
}

export function readSheet(text: string): Sheet {
  const { delimiter, index, headers, columns } = findHeader(text);
  refuseAmbiguous(columns, headers);

  const rows: SheetRow[] = [];
  let seen = 0;
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }) => {
      // A stray quote swallows the rows after it, so no part of such a file can be trusted.
      if (errors.length > 0) throw new OperatorError(`Line ${line} has a quotation mark that is not closed properly.`);
      if (seen++ > index && cells.some((cell) => cell.trim() !== '')) rows.push({ line, cells });
      if (rows.length > MAX_ROWS) throw new OperatorError(`The file has more than ${MAX_ROWS} rows. Split it.`);
      line += cells.join('').split('\n').length;
    },
  });
  return { headers, columns, rows };
}
