import type { Crowd } from '@waterspot/core/spots/crowd';
import { byId, patchBetween, type CrowdPatch } from '@waterspot/core/spots/crowdPatch';
import type { CrowdIndex } from './crowds';

/** Lists share their unchanged crowds, so this is about 12 MB: over two minutes of five changes a second to 2,000. */
const MAX_CROWDS_KEPT = 1_500_000;
const MAX_LISTS_KEPT = 2_000;

/** The lists of crowds that this server has lately sent, so that a phone that holds one is told only what changed. */
export class CrowdHistory {
  /** By tag, oldest first. */
  private readonly lists = new Map<string, readonly Crowd[]>();
  private crowdsKept = 0;
  private latestTag = '';

  remember({ tag, all }: CrowdIndex): void {
    if (tag === this.latestTag) return;
    this.latestTag = tag;
    this.forget(tag);
    this.lists.set(tag, [...all].sort(byId));
    this.crowdsKept += all.length;
    for (const oldest of this.lists.keys()) {
      if (this.crowdsKept <= MAX_CROWDS_KEPT && this.lists.size <= MAX_LISTS_KEPT) break;
      this.forget(oldest);
    }
  }

  /** Undefined unless both lists are remembered. */
  patchBetween(oldTag: string | undefined, newTag: string): CrowdPatch | undefined {
    const before = this.lists.get(oldTag ?? '');
    const after = this.lists.get(newTag);
    return before && after && patchBetween(before, after);
  }

  private forget(tag: string): void {
    this.crowdsKept -= this.lists.get(tag)?.length ?? 0;
    this.lists.delete(tag);
  }
}
