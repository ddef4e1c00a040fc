import { catalogueReplySchema, type CatalogueReply } from '@waterspot/core/spots/catalogue';
import { toRow } from '@waterspot/core/spots/rows';
import { queryParam, wholeNumberParam } from '@waterspot/core/spots/query';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { packJson, type PackedJson } from '../http/packedJson';
import { currentZones } from '../zones/lists';
import { oncePer, type Snapshot } from './catalogue';
import { CrowdHistory } from './crowdHistory';
import { readCrowds, type CrowdIndex } from './crowds';
import { isInHistory } from './revisions';
import { isListed } from './storedSpot';

const syncQuerySchema = z.object({
  epoch: z.string().max(64).optional(),
  since: queryParam(wholeNumberParam),
  crowdTag: z.string().max(64).optional(),
  crowdPatch: queryParam(z.literal('yes')),
});

type SpotPart = Pick<CatalogueReply, 'epoch' | 'revision' | 'full' | 'rows' | 'removed'>;

/** Without `since`, the whole catalogue. */
function spotsSince({ epoch, revision, listed, byId }: Snapshot, since?: number): SpotPart {
  let changed = listed;
  if (since !== undefined) changed = since === revision ? [] : [...byId.values()].filter((s) => s.revision > since);
  return {
    epoch,
    revision,
    full: since === undefined,
    rows: changed.filter(isListed).map(toRow),
    removed: changed.filter((spot) => !isListed(spot)).map(({ id }) => id),
  };
}

/** The whole reply's JSON up to the crowds, which change far more often than the spots. */
const spotsJson = oncePer((snapshot: Snapshot) => Buffer.from(`${JSON.stringify(spotsSince(snapshot)).slice(0, -1)},`));

/** Keeps only the latest, since a busy day makes several a second. */
function wholeCatalogue(): (snapshot: Snapshot, crowds: CrowdIndex, zonesTag: string) => PackedJson {
  let latest: { snapshot: Snapshot; tags: string; body: PackedJson } | undefined;
  return (snapshot, { all, tag }, zonesTag) => {
    if (latest?.snapshot !== snapshot || latest.tags !== tag + zonesTag) {
      const rest = Buffer.from(JSON.stringify({ crowdTag: tag, crowds: all, zonesTag }).slice(1));
      latest = { snapshot, tags: tag + zonesTag, body: packJson(spotsJson(snapshot), rest) };
    }
    return latest.body;
  };
}

export function catalogueRoutes(api: Api, context: Context): void {
  const { catalogue, db } = context;
  const whole = wholeCatalogue();
  const history = new CrowdHistory();

  // Helmet builds its policy anew for each request, which costs more than the rest of a poll. JSON needs only nosniff.
  api.get(
    '/catalogue',
    {
      helmet: false,
      schema: {
        summary: 'Every spot, or the changes since a revision, with the live headcounts',
        tags: ['spots'],
        querystring: syncQuerySchema,
        uncheckedResponse: { 200: catalogueReplySchema },
      },
    },
    async ({ query }, reply) => {
      const { epoch, since, crowdTag } = query;
      let snapshot = await catalogue.read();
      if (epoch === snapshot.epoch && since !== undefined && since > snapshot.revision) {
        // The phone may have synced with another server a moment ago.
        catalogue.invalidate();
        snapshot = await catalogue.read();
      }
      const crowds = await readCrowds(context);
      const { tag: zonesTag } = await currentZones(context);
      const follows =
        epoch === snapshot.epoch &&
        since !== undefined &&
        (since === snapshot.revision || (since < snapshot.revision && (await isInHistory(db, since))));
      if (query.crowdPatch) history.remember(crowds);

      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      if (!follows) return whole(snapshot, crowds, zonesTag)(reply);
      const changes: CatalogueReply = { ...spotsSince(snapshot, since), crowdTag: crowds.tag, zonesTag };
      if (crowdTag === crowds.tag) return changes;
      const crowdPatch = query.crowdPatch && history.patchBetween(crowdTag, crowds.tag);
      return crowdPatch ? { ...changes, crowdPatch } : { ...changes, crowds: [...crowds.all] };
    },
  );
}
