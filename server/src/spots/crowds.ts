import type { Crowd } from '@waterspot/core/spots/crowd';
import type { Context } from '../context';
import { contentTag } from '../ids';
import { crowdMirrorOf, type Tally } from '../visits/crowdMirror';
import { oncePer, type Snapshot } from './catalogue';

/** In the catalogue's order, which every server shares. */
function publicCrowds({ listed }: Snapshot, { bySpot }: Tally): Crowd[] {
  const crowds: Crowd[] = [];
  for (const { id, type } of listed) {
    const crowd = bySpot.get(id);
    if (crowd === undefined) continue;
    // An edit can turn a valley that has reservations into something else.
    if (type === 'valley' || crowd[3] === 0) crowds.push(crowd);
    else if (crowd[1] !== null) crowds.push([id, crowd[1], crowd[2], 0, 0]);
  }
  return crowds;
}

const sameCrowds = (a: readonly Crowd[], b: readonly Crowd[]): boolean =>
  a.length === b.length && a.every((crowd, i) => crowd === b[i] || crowd.every((part, j) => part === b[i]![j]));

const lastAnswerOf = oncePer((_: Context): { snapshot?: Snapshot; tally?: Tally; crowds: readonly Crowd[] } => ({
  crowds: [],
}));

/**
 * Every spot with a recent report or a reservation this hour. Each poll calls it, so it answers from memory, and with
 * the same array for as long as nothing changes.
 */
async function currentCrowds(context: Context): Promise<readonly Crowd[]> {
  const snapshot = await context.catalogue.read();
  const tally = await crowdMirrorOf(context).read();
  const last = lastAnswerOf(context);
  if (snapshot !== last.snapshot || tally !== last.tally) {
    const crowds = publicCrowds(snapshot, tally);
    Object.assign(last, { snapshot, tally, crowds: sameCrowds(crowds, last.crowds) ? last.crowds : crowds });
  }
  return last.crowds;
}

export interface CrowdIndex {
  all: readonly Crowd[];
  bySpot: ReadonlyMap<string, Crowd>;
  tag: string;
}

const indexCrowds = oncePer((all: readonly Crowd[]): CrowdIndex => ({
  all,
  bySpot: new Map(all.map((crowd) => [crowd[0], crowd])),
  tag: contentTag(all),
}));

export async function readCrowds(context: Context): Promise<CrowdIndex> {
  return indexCrowds(await currentCrowds(context));
}
