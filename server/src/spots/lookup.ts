import type { Viewer } from '../accounts/sessions';
import { spotVisibleTo } from '../content/visibility';
import type { Context } from '../context';
import { notFound } from '../errors';
import type { StoredSpot } from './storedSpot';

/** The spot, hidden or not; undefined when it never existed or was removed. */
export async function findSpot({ catalogue }: Context, id: string): Promise<StoredSpot | undefined> {
  let spot = (await catalogue.read()).byId.get(id);
  if (spot === undefined) {
    // Another server may have added it a moment ago.
    catalogue.invalidate();
    spot = (await catalogue.read()).byId.get(id);
  }
  return spot?.removed ? undefined : spot;
}

/** Refuses with 404 unless this viewer can see the spot: a hidden one is for its author and operators. */
export async function requireVisibleSpot(context: Context, viewer: Viewer | null, id: string): Promise<StoredSpot> {
  const spot = await findSpot(context, id);
  if (spot === undefined || !spotVisibleTo(viewer, spot)) throw notFound('spot');
  return spot;
}

/** Refuses with 404 unless the public can see the spot. */
export function requireListedSpot(context: Context, id: string): Promise<StoredSpot> {
  return requireVisibleSpot(context, null, id);
}
