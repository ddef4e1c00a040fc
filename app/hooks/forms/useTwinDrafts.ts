import { useEffect } from 'react';
import { fetchSpot } from '@/api/spots';
import { useCatalogue } from '@/catalogue/store';
import { useOnline } from '@/hooks/device/useOnline';
import { draftNames, renameDraft } from '@/stores/drafts';
import type { DraftName } from '@/stores/formDrafts';
import { isSending, isWatched } from '@/stores/sends';
import { useMember } from '@/stores/session';

const AT_A_SPOT = /^(review|edit|reservation|post\/new)\/(?!untagged)([^#]+)/;

async function moveToTwin(form: string, spotId: string): Promise<void> {
  // Without an answer the draft stays where it is, and is asked about again.
  const twin = await fetchSpot(spotId).catch(() => undefined);
  if (twin === undefined) return;
  const [from, to] = [`${form}/${spotId}`, `${form}/${twin.id}`] as [DraftName, DraftName];
  if (![from, to].some((name) => isSending(name) || isWatched(name))) renameDraft(from, to);
}

/** A retired spot's page is its twin's from then on, so the drafts that were begun there have to follow. */
export function useTwinDrafts(): void {
  const memberId = useMember()?.id;
  const online = useOnline();
  const spots = useCatalogue((state) => state.spots);
  useEffect(() => {
    if (!online || spots.length === 0) return;
    for (const name of draftNames()) {
      const [, form, spotId] = AT_A_SPOT.exec(name) ?? [];
      if (form && spotId && !spots.some(({ id }) => id === spotId)) void moveToTwin(form, spotId);
    }
  }, [memberId, online, spots]);
}
