import { partsOfFields } from '@waterspot/core/spots/fields';
import type { Activity, SpotType } from '@waterspot/core/spots/spot';
import { BadValue, readDepth, readWord, readWords } from './cells';
import type { Field } from './spotSheet';
import { ACTIVITY_WORDS, ANSWER_WORDS, CAUTION_WORDS, PIN_WORDS, QUALITY_WORDS, TYPE_WORDS } from './words';

type Reader = (cell: string) => unknown;

export const readType = (word: string): SpotType => readWord('type', TYPE_WORDS, word);
export const readActivities = (list: string): Activity[] => readWords('activity', ACTIVITY_WORDS, list);

function readName(cell: string): string {
  if (/(?!\s)\p{Cc}/u.test(cell)) throw new BadValue('a control character in the name');
  return cell.replace(/\s+/g, ' ');
}

const yesOrNo = Object.entries(partsOfFields('filter')).map(([fact, need]): [string, Reader] => [
  fact,
  (word) => readWord(`${need} answer`, ANSWER_WORDS, word),
]);

const READERS: Partial<Record<Field, Reader>> = {
  ...Object.fromEntries(yesOrNo),
  name: readName,
  type: readType,
  activities: readActivities,
  depthM: readDepth,
  usualDepthM: readDepth,
  waterQuality: (word) => readWord('water quality', QUALITY_WORDS, word),
  pin: (word) => readWord('pin kind', PIN_WORDS, word),
  cautions: (list) => readWords('caution', CAUTION_WORDS, list),
};

/** What a filled cell says. A field with no reader is text. */
export function readValue(field: Field, cell: string): unknown {
  const read = READERS[field];
  return read ? read(cell) : cell;
}
