import { OperatorError } from '../errors';
import { meaningOf, type Vocabulary } from './words';

/** A value that cannot be used. In a row it costs that row alone. */
export class BadValue extends OperatorError {}

const NO_VALUE = /^([-–—]|#?n\/a|null|정보 ?없음|미상)$/i;

/** Empty for a blank cell, and for the usual ways of writing one. */
export function cleanCell(cell = ''): string {
  const value = cell.normalize('NFC').trim();
  return NO_VALUE.test(value) ? '' : value;
}

/** JSON's escapes keep a file's control characters out of the operator's terminal. */
export function quote(value: string): string {
  return JSON.stringify(value.length > 40 ? `${value.slice(0, 40)}…` : value);
}

export function readWord<T extends string>(label: string, vocabulary: Vocabulary<T>, word: string): T {
  const value = meaningOf(vocabulary, word);
  if (value === undefined) {
    throw new BadValue(`unknown ${label} ${quote(word)} (use ${Object.keys(vocabulary).join(', ')})`);
  }
  return value;
}

export function readWords<T extends string>(label: string, vocabulary: Vocabulary<T>, list: string): T[] {
  return list
    .split(/[|,;/·+&\n]/)
    .flatMap((part) => (meaningOf(vocabulary, part) ? part : part.split(/\s+/)))
    .filter((word) => word !== '')
    .map((word) => readWord(label, vocabulary, word));
}

function readDecimal(label: string, cell: string, unit: RegExp, example: string): number {
  const digits = cell.normalize('NFKC').replace(unit, '').trim();
  if (!/^[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?$/i.test(digits)) {
    throw new BadValue(`${label} ${quote(cell)} is not a single decimal number (write it like ${example})`);
  }
  return Number(digits.replace(',', '.'));
}

/** No coordinate reaches a thousand, so a comma in one is a decimal mark. */
export function readDegrees(label: 'latitude' | 'longitude', cell: string): number {
  return label === 'latitude'
    ? readDecimal(label, cell, /°? ?N?$/i, '37.70302')
    : readDecimal(label, cell, /°? ?E?$/i, '127.51631');
}

export function readDepth(cell: string): number {
  if (/^[1-9]\d*,\d{3}(?!\d)/.test(cell)) {
    throw new BadValue(`depth ${quote(cell)} is ambiguous (write metres with a decimal point, like 1.5)`);
  }
  return readDecimal('depth', cell, /(m|미터)$/i, '1.5, in metres');
}
