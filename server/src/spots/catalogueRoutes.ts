import { type CatalogueReply } from '@waterspot/core/spots/catalogue';
import { toRow } from '@waterspot/core/spots/rows';
import { queryParam, wholeNumberParam } from '@waterspot/core/spots/query';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { packJson } from '../http/packedJson';
import { oncePer, type Snapshot } from './catalogue';
import { readCrowds, type CrowdIndex } from './crowds';
import { catalogueReplySchema } from './listSchemas';
import { isListed } from './storedSpot';

const syncQuerySchema = z.object({
  epoch: z.string().max(64).optional(),
  since: queryParam(wholeNumberParam),
  crowdTag: z.string().max(64).optional(),
});

/** Without `since`, the whole catalogue. */
function catalogueReply(snapshot: Snapshot, crowds: CrowdIndex, withCrowds: boolean, since?: number): CatalogueReply {
  const { epoch, revision, listed, byId } = snapshot;
  let changed = listed;
  if (since !== undefined) changed = since === revision ? [] : [...byId.values()].filter((s) => s.revision > since);
  return {
    epoch,
    revision,
    full: since === undefined,
    rows: changed.filter(isListed).map(toRow),
    removed: changed.filter((spot) => !isListed(spot)).map(({ id }) => id),
    crowdTag: crowds.tag,
    crowds: withCrowds ? [...crowds.all] : undefined,
  };
}

const wholeCatalogue = oncePer((snapshot: Snapshot) =>
  oncePer((crowds: CrowdIndex) => {
    const bodies = new Map<boolean, ReturnType<typeof packJson>>();
    return (withCrowds: boolean) => {
      const body = bodies.get(withCrowds) ?? packJson(catalogueReply(snapshot, crowds, withCrowds));
      bodies.set(withCrowds, body);
      return body;
    };
  }),
);

export function catalogueRoutes(api: Api, context: Context): void {
  const { catalogue } = context;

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
      const withCrowds = crowdTag !== crowds.tag;

      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      if (epoch === snapshot.epoch && since !== undefined && since <= snapshot.revision) {
        return catalogueReply(snapshot, crowds, withCrowds, since);
      }
      return wholeCatalogue(snapshot)(crowds)(withCrowds)(reply);
    },
  );
}
