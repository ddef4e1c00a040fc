export const MAX_ROWS = 50_000;

export interface SheetRow {
  /** Where the row starts in the file, counting from 1. */
  line: number;
  cells: string[];
}

/** One way to read a file as rows: text under one separator, or one sheet of a workbook. */
export interface Grid {
  /** A workbook's name for the sheet. */
  name?: string;
  /** The first rows, empty ones too, even if the rest cannot be read. */
  top: (count: number) => string[][];
  /** Every row, empty ones too. */
  forEachRow: (visit: (row: SheetRow) => void) => void;
}
