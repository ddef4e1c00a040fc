import type { Target } from '@waterspot/core/content/authored';
import type { Verdict } from '@waterspot/core/moderation/queue';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { openOn } from './reports';
import { withTarget } from './standing';

export const alreadyDecided = (): Refusal => new Refusal(409, 'already_decided', 'This has already been decided');

/** Closes the target's reports, so that after a restore it takes as many new ones to hide it again. */
export function passVerdict(context: Context, target: Target, verdict: Verdict): Promise<void> {
  return withTarget(context, target, async ({ trx, standing, set }) => {
    if (standing !== 'hidden') throw alreadyDecided();
    await trx.updateTable('reports').set({ status: 'closed' }).where(openOn(target.type, target.id)).execute();
    await set(verdict === 'restore' ? 'shown' : 'removed');
  });
}
