import type { Coast } from '../../places/coasts';
import type { Conditions } from '../../spots/filter';
import type { Place } from './places';

/** One thing that was understood, with the words that said it. */
export type Part = { text: string } & (
  | { kind: 'condition'; conditions: Partial<Conditions>; deepestFirst: boolean }
  /** A null place is the user. `namesakes` are all the places that the words may mean, when there are several. */
  | { kind: 'near'; place: Place | null; namesakes: Place[] }
  | { kind: 'within'; places: Place[]; coasts: Coast[] }
  | { kind: 'name' }
);

export interface Guess {
  typed: string;
  meant: string;
}

/** What a query was taken to mean. */
export interface Reading {
  /** The query as it was answered: on the right layout, with its last word finished and any guess in place. */
  text: string;
  /** In the order typed. There are none when the query is simply part of a name. */
  parts: Part[];
  /** Only the groups of the filter that the query names. */
  conditions: Partial<Conditions>;
  /** What distances are measured from. */
  origin: Place | 'me' | null;
  deepestFirst: boolean;
  /** The names and areas that narrow the spots further, as a query of their own. */
  words: string | null;
  /** Words that matched nothing, or that ask what the catalogue does not know. */
  leftOut: string[];
  guesses: Guess[];
}

export const NO_READING: Reading = {
  text: '',
  parts: [],
  conditions: {},
  origin: null,
  deepestFirst: false,
  words: null,
  leftOut: [],
  guesses: [],
};

/** The words that were understood, with one part taken back or put in other words. */
export function reworded({ parts }: Reading, part?: Part, text = ''): string {
  return parts
    .map((other) => (other === part ? text : other.text))
    .filter(Boolean)
    .join(' ');
}
