import { isInKorea, type Position } from '@waterspot/core/geo/position';
import { importedFactsSchema } from '@waterspot/core/spots/schemas';
import type { Activity, SpotType } from '@waterspot/core/spots/spot';
import type { NewSpot } from '../spots/writeSpots';
import { BadValue, cleanCell, readActivities, readDegrees, readDepth, readWord } from './cells';
import type { Field } from './columns';
import type { Sheet } from './sheet';
import { fold, meaningOf, PARKING_WORDS, QUALITY_WORDS, TYPE_WORDS } from './words';

/** For rows that do not say. */
export interface RowDefaults {
  type?: SpotType;
  activities?: readonly Activity[];
}

const ADDRESS_PART = /^(시도|시군구|읍면동|이하|상세)/;

function readPosition(latCell: string, lngCell: string): Position {
  if (latCell === '' || lngCell === '') throw new BadValue('no position');
  const lat = readDegrees('latitude', latCell);
  const lng = readDegrees('longitude', lngCell);
  if (isInKorea({ lat, lng })) return { lat, lng };
  if (lat === 0 && lng === 0) throw new BadValue('no position');
  const cause = isInKorea({ lat: lng, lng: lat }) ? 'latitude and longitude swapped' : 'outside Korea';
  throw new BadValue(`${cause} (latitude ${lat}, longitude ${lng})`);
}

/** Province, town and street columns are joined. Of a road address and a lot address, the first one filled in is used. */
function readAddress(cells: readonly string[], { columns, headers }: Sheet): string {
  const filled = columns.address.filter((index) => cleanCell(cells[index]) !== '');
  const isPart = (index: number) => ADDRESS_PART.test(fold(headers[index] ?? ''));
  const whole = filled.find((index) => !isPart(index));
  return (whole === undefined ? filled : [whole]).map((index) => cleanCell(cells[index])).join(' ');
}

/** Throws `BadValue` with the first thing that is wrong. */
export function readSpot(cells: readonly string[], sheet: Sheet, defaults: RowDefaults): NewSpot {
  if (cells.slice(sheet.headers.length).some((extra) => extra.trim() !== '')) {
    throw new BadValue('more cells than the header has (put quotes around text that contains the separator)');
  }
  const cell = (field: Field) => cleanCell(cells[sheet.columns[field][0] ?? -1]);
  const ifGiven = <T>(field: Field, read: (value: string) => T) => (cell(field) ? read(cell(field)) : undefined);

  const position = readPosition(cell('lat'), cell('lng'));
  if (cell('name') === '') throw new BadValue('no name');
  if (/(?!\s)\p{Cc}/u.test(cell('name'))) throw new BadValue('a control character in the name');
  const type = ifGiven('type', (word) => readWord('type', TYPE_WORDS, word)) ?? defaults.type;
  if (!type) throw new BadValue('no type (fill it in, or give --type)');
  const activities = ifGiven('activities', readActivities) ?? defaults.activities;
  if (!activities) throw new BadValue('no activities (fill them in, or give --activities)');
  // A lone parking column holds either an answer or a note.
  const answerInNote = meaningOf(PARKING_WORDS, cell('parking'));

  const result = importedFactsSchema.safeParse({
    ...position,
    name: cell('name').replace(/\s+/g, ' '),
    type,
    activities,
    address: readAddress(cells, sheet),
    description: cell('description'),
    depthM: ifGiven('depthM', readDepth),
    waterQuality: ifGiven('waterQuality', (word) => readWord('water quality', QUALITY_WORDS, word)),
    hasParking: ifGiven('hasParking', (word) => readWord('parking answer', PARKING_WORDS, word)) ?? answerInNote,
    parking: answerInNote ? null : cell('parking'),
    hazards: cell('hazards'),
    source: cell('source'),
  });
  if (result.success) return result.data;
  throw new BadValue(result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('; '));
}
