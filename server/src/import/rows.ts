import { isInKorea, type Position } from '@waterspot/core/geo/position';
import { importedFactsSchema } from '@waterspot/core/spots/schemas';
import type { Activity, ImportedFacts, SpotType } from '@waterspot/core/spots/spot';
import { BadValue, checkRow, cleanCell, readDegrees, refuseExtraCells } from './cells';
import type { SheetRow } from './grid';
import type { Sheet } from './sheet';
import { FIELDS, type Field } from './spotSheet';
import { readValue } from './values';
import { ANSWER_WORDS, fold, meaningOf } from './words';

/** For rows that do not say. */
export interface RowDefaults {
  type?: SpotType;
  activities?: readonly Activity[];
}

export interface FileSpot {
  line: number;
  facts: ImportedFacts;
  /** The fields that the row speaks of, if only to say that they are unknown. An update changes no other. */
  stated: readonly Field[];
}

const ADDRESS_PART = /^(시도|시군구|읍면동|이하|상세)/;

export function readPosition(latCell: string, lngCell: string): Position {
  if (latCell === '' || lngCell === '') throw new BadValue('no position');
  const lat = readDegrees('latitude', latCell);
  const lng = readDegrees('longitude', lngCell);
  if (isInKorea({ lat, lng })) return { lat, lng };
  if (lat === 0 && lng === 0) throw new BadValue('no position');
  const cause = isInKorea({ lat: lng, lng: lat }) ? 'latitude and longitude swapped' : 'outside Korea';
  throw new BadValue(`${cause} (latitude ${lat}, longitude ${lng})`);
}

/** Province, town and street columns are joined. Of a road address and a lot address, the first one filled in is used. */
function readAddress(cells: readonly string[], { columns, headers }: Sheet<Field>): string {
  const filled = columns.address.filter((index) => cleanCell(cells[index]) !== '');
  const isPart = (index: number) => ADDRESS_PART.test(fold(headers[index] ?? ''));
  const whole = filled.find((index) => !isPart(index));
  return (whole === undefined ? filled : [whole]).map((index) => cleanCell(cells[index])).join(' ');
}

/** Throws `BadValue` with the first thing that is wrong. */
export function readSpot({ line, cells }: SheetRow, sheet: Sheet<Field>, defaults: RowDefaults): FileSpot {
  refuseExtraCells(cells, sheet.headers);
  const cell = (field: Field) => cleanCell(cells[sheet.columns[field][0] ?? -1]);

  const position = readPosition(cell('lat'), cell('lng'));
  if (cell('name') === '') throw new BadValue('no name');
  const given: Partial<Record<Field, unknown>> = { type: defaults.type, activities: defaults.activities };
  for (const field of FIELDS) if (cell(field) !== '') given[field] = readValue(field, cell(field));
  if (!given.type) throw new BadValue('no type (fill it in, or give --type)');
  if (!given.activities) throw new BadValue('no activities (fill them in, or give --activities)');
  // A lone parking column holds either an answer or a note.
  const answerInNote = meaningOf(ANSWER_WORDS, cell('parking'));
  if (answerInNote) Object.assign(given, { hasParking: given.hasParking ?? answerInNote, parking: null });

  const facts = checkRow(importedFactsSchema, { ...given, ...position, address: readAddress(cells, sheet) });
  const isStated = (field: Field) =>
    field === 'type' || field === 'activities' ? cell(field) !== '' : sheet.columns[field].length > 0 || field in given;
  return { line, facts, stated: FIELDS.filter(isStated) };
}
