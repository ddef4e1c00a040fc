import Papa from 'papaparse';
import { OperatorError } from '../errors';
import type { Grid } from './grid';

const DELIMITERS = [',', ';', '\t', '|'];

/** A title can mislead a guess at the separator, so each gives a grid, and the one with a header is taken. */
export function delimitedGrids(text: string): Grid[] {
  return DELIMITERS.map((delimiter) => ({
    top: (preview) => Papa.parse<string[]>(text, { delimiter, newline: '\n', preview }).data,
    forEachRow(visit) {
      let line = 1;
      Papa.parse<string[]>(text, {
        delimiter,
        newline: '\n',
        step: ({ data: cells, errors }) => {
          // A stray quote swallows the rows after it, so no part of such a file can be trusted.
          if (errors.length > 0)
            throw new OperatorError(`Line ${line} has a quotation mark that is not closed properly.`);
          visit({ line, cells });
          line += cells.join('').split('\n').length;
        },
      });
    },
  }));
}
