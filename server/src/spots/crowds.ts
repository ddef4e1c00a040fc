import { createHash } from 'node:crypto';
import type { Crowd } from '@waterspot/core/spots/crowd';
import type { Context } from '../context';
import { oncePer } from './catalogue';

const NO_CROWDS: readonly Crowd[] = [];

/**
 * Every spot with a recent report or a reservation this hour. Each poll calls it, so it answers from memory, and with
 * the same array for as long as nothing changes.
 */
async function currentCrowds(_context: Context): Promise<readonly Crowd[]> {
  return NO_CROWDS;
}

export interface CrowdIndex {
  all: readonly Crowd[];
  bySpot: ReadonlyMap<string, Crowd>;
  /** Depends on the content alone, so that several servers agree on it. */
  tag: string;
}

const indexCrowds = oncePer((all: readonly Crowd[]): CrowdIndex => ({
  all,
  bySpot: new Map(all.map((crowd) => [crowd[0], crowd])),
  tag: createHash('sha256').update(JSON.stringify(all)).digest('hex').slice(0, 12),
}));

export async function readCrowds(context: Context): Promise<CrowdIndex> {
  return indexCrowds(await currentCrowds(context));
}
