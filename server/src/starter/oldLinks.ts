import type { Context } from '../context';
import type { Api } from '../http/api';

const SPOT_IN_PATH = /^\/(spots|favorites)\/:id/;

/** A retired spot's id lives on in links, drafts and phones that have not synced. In a request it means its twin. */
export function followOldLinks(api: Api, { catalogue }: Context): void {
  async function follow(part: unknown, key: string): Promise<void> {
    const holder = part as Record<string, unknown> | null | undefined;
    let id = holder?.[key];
    if (!holder || typeof id !== 'string') return;
    const { byId } = await catalogue.read();
    while ((id = byId.get(id as string)?.sameAs)) holder[key] = id;
  }

  api.addHook('preHandler', async ({ routeOptions, params, query, body }) => {
    if (SPOT_IN_PATH.test(routeOptions.url ?? '')) await follow(params, 'id');
    await follow(query, 'spotId');
    await follow(body, 'spotId');
  });
}
