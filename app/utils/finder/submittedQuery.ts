import type { Conditions } from '@waterspot/core/spots/filter';
import type { PickedPlace } from './pickedPlace';

/** What the search box hands to the map screen on Enter. */
export interface SubmittedQuery {
  /** What the field goes on saying while the query stands. */
  text: string;
  /** Only the groups that the words name. They replace those groups of the filter. */
  conditions: Partial<Conditions>;
  /** Where to measure from. Null leaves that as it is. */
  origin: PickedPlace | 'me' | null;
  /** The rest that narrows the map, such as a name, a region or a coast. */
  words: string | null;
  /** The words ask for the deepest. */
  deepestFirst?: boolean;
}
