import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SPARE_ROWS } from '../src/search/matching/spotIndex';
import { romanName } from '../src/search/romanName';
import { createSpotSearch, createSpotSearches, type SpotSearch } from '../src/search/spotSearch';
import { NO_FILTER } from '../src/spots/filter';
import type { Spot } from '../src/spots/spot';
import { starterSpots } from './support/starterSpots';

const SEOUL = { lat: 37.5665, lng: 126.978 };
const catalogue = starterSpots.filter((_, at) => at % 12 === 0);
const anySpot = fc.constantFrom(...starterSpots);
const FACTS = ['name', 'address', 'lat', 'lng', 'type', 'activities', 'depthM', 'hasToilet', 'ratingAvg'] as const;

/** One spot leaves, arrives or takes a fact from another. */
const change = fc
  .tuple(fc.constantFrom('leave', 'arrive', ...FACTS), fc.nat(), anySpot, fc.uuid())
  .map(([what, place, other, id]) => (spots: Spot[]) => {
    const at = place % spots.length;
    const next = [...spots];
    if (what === 'leave') next.splice(at, 1);
    else if (what === 'arrive') next.splice(place % 2 ? at : spots.length, 0, { ...other, id });
    else next[at] = { ...spots[at]!, [what]: other[what] };
    return { next, touched: [spots[at]!, other] };
  });

const queriesAbout = ({ name, address, lat, lng }: Spot) => [
  name,
  name.slice(0, 1),
  name.slice(1, 3),
  romanName(name).slice(0, 6),
  ...(address?.split(' ').slice(1) ?? []),
  `${lat}, ${lng}`,
];
const GENERAL = ['계곡', '동해안', '화장실', '수심 3m 이상', '프리다이빙', '('];

function answers(search: SpotSearch<Spot>, query: string) {
  const { hits, total, hiddenCount, reading } = search.find(query, {
    near: SEOUL,
    filter: { ...NO_FILTER, types: ['sea'] },
  });
  // Of equally likely guesses, the one indexed first is taken.
  if (reading.guesses.length > 0) return { query };
  const matches = search.matches(query).map(({ id }) => id);
  const shown = hits.map(({ spot, rank }) => [spot.id, spot.ratingAvg, rank]).join(' ');
  return { query, shown, total, hiddenCount, matches: matches.sort().join() };
}

function slicesFor(search: SpotSearch<Spot>) {
  let slices = 1;
  while (!search.prepare()) slices++;
  return slices;
}

describe('a catalogue that changes', () => {
  it('is answered as by a new index, in its earlier revisions too', () => {
    fc.assert(
      fc.property(fc.array(fc.array(change, { maxLength: 4 }), { maxLength: 3 }), (polls) => {
        const searchOf = createSpotSearches<Spot>();
        const queries = [...GENERAL];
        const revisions = [catalogue];
        for (const changes of polls) {
          let spots = revisions.at(-1)!;
          for (const apply of changes) {
            const { next, touched } = apply(spots);
            spots = next;
            queries.push(...touched.flatMap(queriesAbout));
          }
          revisions.push(spots);
        }
        for (const spots of [...revisions, catalogue]) {
          const fresh = createSpotSearch(spots);
          expect(queries.map((query) => answers(searchOf(spots), query))).toEqual(
            queries.map((query) => answers(fresh, query)),
          );
        }
      }),
      { numRuns: 8 },
    );
  });

  it('has only its changed spots read again', () => {
    const read = new Set<string>();
    const watched = (spot: Spot): Spot =>
      Object.defineProperty({ ...spot }, 'address', { get: () => read.add(spot.id) && spot.address });
    const [rated, renamed, , ...rest] = catalogue.map(watched) as [Spot, Spot, Spot, ...Spot[]];
    const searchOf = createSpotSearches<Spot>();
    searchOf([rated, renamed, catalogue[2]!, ...rest]).find('계곡');

    read.clear();
    const later = [{ ...rated, ratingAvg: 4.5 }, { ...renamed, name: '새이름계곡' }, ...rest];
    expect(searchOf(later).find('새이름').hits[0]!.spot).toBe(later[1]);
    expect(searchOf(later).find(rated.name).hits[0]!.spot).toBe(later[0]);
    expect([...read]).toEqual([rated.id, renamed.id]);
  });

  it('is indexed anew once more has changed than there is room for', () => {
    const searchOf = createSpotSearches<Spot>();
    for (let count = 0; count < 3 * SPARE_ROWS; count += 50) {
      expect(searchOf(starterSpots.slice(0, count)).matches('37.5, 127.0')).toHaveLength(count);
    }
  });

  it('does not start its indexing again when a change comes midway', () => {
    const searchOf = createSpotSearches<Spot>();
    const whole = slicesFor(createSpotSearch(starterSpots));
    for (let slice = 0; slice < 3; slice++) searchOf(starterSpots).prepare();
    expect(slicesFor(searchOf(starterSpots.slice(1)))).toBeLessThan(whole);
  });
});
