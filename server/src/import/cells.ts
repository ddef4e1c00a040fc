import type { z } from 'zod';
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

export function readMetres(label: string, cell: string): number {
  if (/^[1-9]\d*,\d{3}(?!\d)/.test(cell)) {
    throw new BadValue(`${label} ${quote(cell)} is ambiguous (write metres with a decimal point, like 1.5)`);
  }
  return readDecimal(label, cell, /(m|미터)$/i, '1.5, in metres');
}

export const readDepth = (cell: string): number => readMetres('depth', cell);

export function refuseExtraCells(cells: readonly string[], headers: readonly string[]): void {
  if (cells.slice(headers.length).some((extra) => extra.trim() !== '')) {
    throw new BadValue('more cells than the header has (put quotes around text that contains the separator)');
  }
}

/** The row's values as `schema` gives them. */
export function checkRow<T>(schema: z.ZodType<T>, values: object): T {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  throw new BadValue(result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('; '));
}
