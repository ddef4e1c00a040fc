/** Lines joined into one string, because one `indexOf` over it is far quicker than a loop over them. */
export interface Column {
  text: string;
  /** Where each line begins. */
  starts: Uint32Array;
}

export function columnOf(lines: readonly string[]): Column {
  const starts = new Uint32Array(lines.length);
  for (let line = 0, at = 0; line < lines.length; line++) {
    starts[line] = at;
    at += lines[line]!.length + 1;
  }
  return { text: lines.join('\n'), starts };
}

function lineAt({ starts }: Column, at: number): number {
  let low = 0;
  let high = starts.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (starts[middle]! <= at) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Visits each place where the text stands, by its line and its place in that line. */
export function scanColumn(column: Column, text: string, visit: (line: number, at: number) => void): void {
  for (let at = column.text.indexOf(text); at !== -1; at = column.text.indexOf(text, at + 1)) {
    const line = lineAt(column, at);
    visit(line, at - column.starts[line]!);
  }
}
