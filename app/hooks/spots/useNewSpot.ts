import { useQueryClient } from '@tanstack/react-query';
import { MEDIA_RULES } from '@waterspot/core/media/rules';
import { spotTest } from '@waterspot/core/spots/filter';
import { likelyDuplicate, newSpotFormSchema } from '@waterspot/core/spots/newSpot';
import type { spotFactsSchema, SpotReply } from '@waterspot/core/spots/schemas';
import type { Spot } from '@waterspot/core/spots/spot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { publishSpot } from '@/api/memberSpots';
import { showSpotNow, syncCatalogue, useCatalogue } from '@/catalogue/store';
import { clearChoices, dropQueryWords } from '@/stores/finder';
import { focusMapOn } from '@/stores/mapFocus';
import { notify } from '@/utils/notify';
import { useAttachments, type Attachments } from '@/hooks/forms/useAttachments';
import { useDraftForm, type DraftForm } from '@/hooks/forms/useDraftForm';
import { useMatches } from '@/hooks/finder/useMatches';

const DRAFT = 'new-spot';
export const OWN_SPOTS_KEY = ['me', 'spots'];

interface NewSpotForm {
  draft: DraftForm<z.input<typeof spotFactsSchema>, z.output<typeof spotFactsSchema>>;
  attachments: Attachments;
  lacksMedia: boolean;
  /** The spot within 50 m that the member has to answer for before theirs is sent. */
  warning: { place: Spot; metres: number; pass: () => void; dismiss: () => void } | null;
}

export function useNewSpot(onPublished: (spot: SpotReply) => void): NewSpotForm {
  const { t } = useTranslation('spotForm');
  const queries = useQueryClient();
  const { filter } = useMatches();
  const attachments = useAttachments(DRAFT, MEDIA_RULES.spot);
  const [tried, setTried] = useState(false);
  const [nearby, setNearby] = useState<{ place: Spot; metres: number } | null>(null);
  const [passedId, setPassedId] = useState<string>();

  const draft = useDraftForm({
    name: DRAFT,
    schema: newSpotFormSchema,
    defaults: {
      name: '',
      activities: [],
      depthM: null,
      waterQuality: null,
      hasParking: 'unknown',
      hasToilet: 'unknown',
    },
    send: async (facts, writeKey) => publishSpot({ ...facts, mediaIds: await attachments.upload() }, writeKey),
    onDone: (spot) => {
      attachments.clear();
      showSpotNow(spot);
      void syncCatalogue();
      void queries.invalidateQueries({ queryKey: OWN_SPOTS_KEY });
      dropQueryWords();
      if (!spotTest(filter)(spot)) clearChoices();
      focusMapOn(spot);
      notify(t('published'));
      onPublished(spot);
    },
  });

  const hasMedia = attachments.items.length > 0 || attachments.preparing;
  // The marked field may be a long scroll away from the button.
  const pointToFields = (): void => notify(t('checkFields'), 'error');
  const submit = (): void => {
    setTried(true);
    void draft.form.handleSubmit((facts) => {
      if (!hasMedia) return pointToFields();
      const found = likelyDuplicate(facts, useCatalogue.getState().spots);
      if (found && found.place.id !== passedId) setNearby(found);
      else draft.submit();
    }, pointToFields)();
  };

  const dismiss = (): void => setNearby(null);
  const pass = (): void => {
    setPassedId(nearby?.place.id);
    dismiss();
    draft.submit();
  };
  return {
    draft: { ...draft, submit },
    attachments,
    lacksMedia: tried && !hasMedia,
    warning: nearby && { ...nearby, pass, dismiss },
  };
}
