import { endWithOneSlip, NO_MATCH } from './slip';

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

export interface Probe {
  /** The source of a regular expression. */
  pattern: string;
  wordStartsOnly: boolean;
  /** When set, the pattern only finds candidates, which must then spell these keys with at most one slip. */
  slipOf?: string;
}

export function scanColumn(
  { text, ends }: Column,
  { pattern, wordStartsOnly, slipOf }: Probe,
  visit: (row: number, start: number, end: number) => void,
): void {
  const expression = new RegExp(wordStartsOnly ? `[\\n |]${pattern}` : pattern, 'g');
  const lead = wordStartsOnly ? 1 : 0;
  let row = 0;
  for (let match = expression.exec(text); match !== null; match = expression.exec(text)) {
    const start = match.index + lead;
    const end = slipOf === undefined ? expression.lastIndex : endWithOneSlip(text, start, slipOf);
    if (end === NO_MATCH) continue;
    while (ends[row]! < start) row++;
    visit(row, start, end);
  }
}
