import land from './land.json';
import water from './rivers.json';

/** Everything but the coast. The web loads it after the first markers. */
export const LAND_CUTS = { ...land, rivers: water.rivers };

export type LandCuts = typeof LAND_CUTS;
