import { OperatorError } from '../errors';
import { quote } from './cells';
import { fold } from './words';

/** What a kind of file holds. */
export interface SheetShape<Field extends string> {
  /** For each field, the folded headers that name it, most exact first. */
  headers: Record<Field, RegExp[]>;
  essential: readonly Field[];
  /** The essential headers, in words for a refusal. */
  needs: string;
  /** Folded headers that name no field, whatever they look like. */
  ignored?: RegExp;
  /** Fields that can span several columns. */
  spanning?: readonly Field[];
}

/** Where each field is. */
export type Columns<Field extends string> = Record<Field, number[]>;

/** The headers that an operator named, by field. */
export type ChosenColumns<Field extends string> = Partial<Record<Field, string>>;

export const columnOption = (field: string): string => `--column ${field}=HEADER`;

const fieldsOf = <Field extends string>(shape: SheetShape<Field>) => Object.keys(shape.headers) as Field[];

/** Reads `field=HEADER` options. */
export function chooseColumns<Field extends string>(
  shape: SheetShape<Field>,
  options: readonly string[],
): ChosenColumns<Field> {
  const chosen: ChosenColumns<Field> = {};
  for (const option of options) {
    const [, word = '', header = ''] = /^([^=]*)=(.*)$/s.exec(option) ?? [];
    const field = fieldsOf(shape).find((each) => fold(each) === fold(word) || shape.headers[each][0]?.test(fold(word)));
    if (field === undefined || fold(header) === '') {
      throw new OperatorError(
        `Cannot use --column ${quote(option)}. Write ${columnOption('FIELD')}, where FIELD is one of ${fieldsOf(shape).join(', ')}.`,
      );
    }
    chosen[field] = header;
  }
  return chosen;
}

export function matchColumns<Field extends string>(
  shape: SheetShape<Field>,
  chosen: ChosenColumns<Field>,
  headers: readonly string[],
): Columns<Field> {
  const folded = headers.map(fold);
  const taken = Object.values<string | undefined>(chosen).map((header) => fold(header ?? ''));
  const indexesWhere = (test: (header: string) => boolean) =>
    folded.flatMap((header, at) => (test(header) ? [at] : []));
  const isFree = (header: string) => !taken.includes(header) && !shape.ignored?.test(header);

  function find(field: Field): number[] {
    const named = chosen[field];
    if (named !== undefined) return indexesWhere((header) => header === fold(named));
    const found = shape.headers[field].map((pattern) =>
      indexesWhere((header) => pattern.test(header) && isFree(header)),
    );
    return found.find((indexes) => indexes.length > 0) ?? [];
  }
  return Object.fromEntries(fieldsOf(shape).map((field) => [field, find(field)])) as Columns<Field>;
}

export function refuseAmbiguous<Field extends string>(
  shape: SheetShape<Field>,
  columns: Columns<Field>,
  headers: readonly string[],
): void {
  const field = fieldsOf(shape).find((each) => columns[each].length > 1 && !shape.spanning?.includes(each));
  if (field === undefined) return;
  const candidates = columns[field].map((index) => quote(headers[index]!)).join(', ');
  throw new OperatorError(
    `Several columns could be the ${field}: ${candidates}. Rename the others, or choose with ${columnOption(field)}.`,
  );
}
