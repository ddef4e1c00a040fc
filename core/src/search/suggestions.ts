import { metresBetween, type Position } from '../geo/position';
import type { Spot } from '../spots/spot';
import type { Hit } from './hits';
import { FIT } from './matching/nameRows';
import { besideSpotFirst } from './matching/origins';
import { isDistrict, type Place } from './reading/places';
import type { Part } from './reading/reading';
import type { Findings } from './spotSearch';

export type Suggestion =
  | { kind: 'point'; point: Position }
  | { kind: 'place'; place: Place }
  /** One of the places that a part of the query may mean. */
  | { kind: 'namesake'; place: Place; part: Part }
  | { kind: 'spot'; spot: Spot; hidden: boolean };

const LEADING_PLACES = 2;
const SAME_PLACE_M = 15_000;

/** Someone who types 해운대 or 명지 means the beach or the valley, but by 속초 they mean the city. */
function comesBefore({ spot, rank }: Hit<Spot>, place: Place): boolean {
  if (rank > FIT.equivalent) return false;
  return place.kind === 'township' || (isDistrict(place) && metresBetween(spot, place) < SAME_PLACE_M);
}

function namesakesOf(part: Part): Suggestion[] {
  const isOneName = (places: Place[]): boolean => new Set(places.map(({ name }) => name.slice(0, -1))).size === 1;
  const places =
    part.kind === 'near' ? part.namesakes : part.kind === 'within' && isOneName(part.places) ? part.places : [];
  return places.length > 1 ? places.map((place) => ({ kind: 'namesake', place, part })) : [];
}

/** Best first, whether the filter hides them or not. */
function spotsByRank({ hits, hidden }: Findings<Spot>): (Hit<Spot> & { hidden: boolean })[] {
  const marked = (list: Hit<Spot>[], isHidden: boolean) => list.map((hit) => ({ ...hit, hidden: isHidden }));
  return [...marked(hits, false), ...marked(hidden, true)].sort((a, b) => a.rank - b.rank);
}

/** One list, with the likeliest meaning first. Only a few places lead, so that they never push the spots out of sight. */
export function listSuggestions(found: Findings<Spot>): Suggestion[] {
  const { point, destinations, reading } = found;
  const ranked = spotsByRank(found);
  const spots = ranked.map(({ spot, hidden }): Suggestion => ({ kind: 'spot', spot, hidden }));
  if (point) return [{ kind: 'point', point }, ...spots];

  const [best] = ranked;
  const areTownships = destinations.whole && destinations.places.some(({ kind }) => kind === 'township');
  const namesake = areTownships && best && best.rank <= FIT.prefix ? best.spot : undefined;
  const toGoTo = besideSpotFirst(destinations.places, namesake);
  const [likeliest] = toGoTo;
  const places: Suggestion[] = likeliest
    ? toGoTo.map((place) => ({ kind: 'place', place }))
    : reading.parts.flatMap(namesakesOf);
  let spotsBefore = 0;
  if (best && likeliest) {
    // Some township begins like nearly any name.
    if (!destinations.whole && likeliest.kind === 'township') spotsBefore = spots.length;
    else if (best.rank === FIT.exact || comesBefore(best, likeliest)) spotsBefore = 1;
  }
  return [
    ...spots.slice(0, spotsBefore),
    ...places.slice(0, LEADING_PLACES),
    ...spots.slice(spotsBefore),
    ...places.slice(LEADING_PLACES),
  ];
}

/** Whether the words name one spot, rather than describe several. */
function namesOneSpot(found: Findings<Spot>): boolean {
  const { query, reading, total, hiddenCount } = found;
  const [best, second] = spotsByRank(found);
  if (best === undefined || reading.leftOut.length > 0) return false;
  const asksForKind = reading.parts.some(({ kind }) => kind === 'condition' || kind === 'near');
  if (!asksForKind && (total + hiddenCount === 1 || total === 0)) return true;
  if (best.rank > FIT.equivalent || second?.rank === best.rank) return false;
  // `포천 계곡` asks for the valleys of 포천, though there is a 포천계곡 elsewhere.
  const { origin } = reading;
  return !asksForKind || query === best.spot.name || (origin !== null && origin !== 'me' && comesBefore(best, origin));
}

/**
 * What Enter does: goes to one suggestion, asks the map for all that the query describes, or puts a guess in the field
 * for the user to see before anything acts on it. Null when there is nothing to show.
 */
export function meaningOfEnter(found: Findings<Spot>): Suggestion | 'ask' | 'showGuess' | null {
  const { reading, total } = found;
  if (reading.guesses.length > 0) return 'showGuess';
  const suggestions = listSuggestions(found);
  const [first] = suggestions;
  if (first?.kind === 'point' || first?.kind === 'place') return first;
  if (namesOneSpot(found)) return suggestions.find(({ kind }) => kind === 'spot')!;
  return total > 0 || reading.parts.length > 0 ? 'ask' : null;
}
