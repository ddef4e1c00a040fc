/**
 * One line of text for each row, joined into one string. Without a JIT, a loop over 10,000 names costs far more than
 * one pass of the engine's own regular expressions over the same text.
 */
export interface Column {
  /** Every line has a line break before and after it. */
  text: string;
  ends: Uint32Array;
}

export function columnOf(lines: readonly string[]): Column {
  const ends = new Uint32Array(lines.length);
  let end = 0;
  for (let row = 0; row < lines.length; row++) ends[row] = end += lines[row]!.length + 1;
  return { text: `\n${lines.join('\n')}\n`, ends };
}

/** Visits each match of a pattern, anywhere or only where a word starts. */
export function scanColumn(
  { text, ends }: Column,
  pattern: string,
  wordStartsOnly: boolean,
  visit: (row: number, start: number, end: number) => void,
): void {
  const expression = new RegExp(wordStartsOnly ? `[\\n |]${pattern}` : pattern, 'g');
  const lead = wordStartsOnly ? 1 : 0;
  let row = 0;
  for (let match = expression.exec(text); match !== null; match = expression.exec(text)) {
    const start = match.index + lead;
    while (ends[row]! < start) row++;
    visit(row, start, expression.lastIndex);
  }
}
