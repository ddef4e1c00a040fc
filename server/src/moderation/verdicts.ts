import type { Target } from '@waterspot/core/content/authored';
import type { Decision } from '@waterspot/core/moderation/queue';
import type { Context } from '../context';
import { alreadyDecided } from '../errors';
import { closeReports } from './evidence';
import { readItem } from './items';
import { openOn } from './reports';
import { withTarget } from './standing';

/** Anything can be removed, and whatever is hidden or reported can be restored. Either closes its reports. */
export function passVerdict(context: Context, target: Target, { verdict, ifWaiting }: Decision): Promise<void> {
  return withTarget(context, target, async ({ trx, standing, set }) => {
    const restoring = verdict === 'restore';
    const reported = await trx.selectFrom('reports').select('id').where(openOn(target)).limit(1).executeTakeFirst();
    const waiting = standing === 'hidden' || reported !== undefined;
    if (standing === 'removed' || (!waiting && (restoring || ifWaiting))) throw alreadyDecided();

    await closeReports(trx, openOn(target), restoring ? (await readItem(trx, target)).fingerprint : undefined);
    if (target.type !== 'user') {
      const takedown = { targetType: target.type, targetId: target.id };
      await trx
        .deleteFrom('takedowns')
        .where((eb) => eb.and(takedown))
        .execute();
    }
    if (!restoring) await set('removed');
    else if (standing === 'hidden') await set('shown');
  });
}
