import { FACT_NAMES } from '@waterspot/core/edits/changes';
import { isYesNoFact } from '@waterspot/core/spots/fields';
import { MEDIA_RULES } from '@waterspot/core/media/rules';
import { spotTest } from '@waterspot/core/spots/filter';
import { likelyDuplicate, newSpotFormSchema } from '@waterspot/core/spots/newSpot';
import type { Spot } from '@waterspot/core/spots/spot';
import { zonesNear, type ZoneNear } from '@waterspot/core/zones/zones';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { sendEditRequest } from '@/api/edits';
import { OWN_SPOTS_KEY, publishSpot } from '@/api/memberSpots';
import { queryClient } from '@/api/queryClient';
import { showSpotNow, syncCatalogue, useCatalogue } from '@/catalogue/store';
import { useZones } from '@/catalogue/zones';
import { clearChoices, dropQueryWords } from '@/stores/finder';
import { focusMapOn } from '@/stores/mapFocus';
import { notify } from '@/utils/notify';
import { useAttachments, type Attachments } from '@/hooks/forms/useAttachments';
import { useDraftForm, type DraftForm } from '@/hooks/forms/useDraftForm';
import { useMatches } from '@/hooks/finder/useMatches';

const DRAFT = 'new-spot';

type Facts = z.output<typeof newSpotFormSchema>;

/** What lies near the pin, which the member has to answer for before their spot is sent. */
export type PinWarning = { id: string } & ({ twin: { place: Spot; metres: number } } | { zones: ZoneNear[] });

interface NewSpotForm {
  draft: DraftForm<z.input<typeof newSpotFormSchema>, Facts>;
  attachments: Attachments;
  lacksMedia: boolean;
  asking: { warning: PinWarning; pass: () => void; dismiss: () => void } | null;
}

export function useNewSpot(onPublished: (spotId: string) => void): NewSpotForm {
  const { t } = useTranslation('spotForm');
  const { filter } = useMatches();
  const allZones = useZones();
  const attachments = useAttachments(DRAFT, MEDIA_RULES.spot);
  const [tried, setTried] = useState(false);
  const [warning, setWarning] = useState<PinWarning>();
  const [passed, setPassed] = useState<readonly string[]>([]);

  const draft = useDraftForm({
    name: DRAFT,
    schema: newSpotFormSchema,
    defaults: {
      name: '',
      activities: [],
      depthM: null,
      waterQuality: null,
      ...Object.fromEntries(FACT_NAMES.filter(isYesNoFact).map((name) => [name, 'unknown'])),
    },
    attachments,
    send: (facts, { mediaIds, writeKey }) => publishSpot({ ...facts, mediaIds }, writeKey),
    onDone: (spot) => {
      showSpotNow(spot);
      void syncCatalogue();
      void queryClient.invalidateQueries({ queryKey: OWN_SPOTS_KEY });
      notify(t('published'));
    },
    onLeave: (id) => {
      const spot = useCatalogue.getState().spots.find((each) => each.id === id);
      if (spot) {
        dropQueryWords();
        if (!spotTest(filter)(spot)) clearChoices();
        focusMapOn(spot);
      }
      onPublished(id);
    },
    amend: {
      label: t('amend.action'),
      send: async (id, changes, { writeKey }) => {
        await sendEditRequest(id, { changes, reason: t('amend.reason') }, writeKey);
        notify(t('amend.sent'));
      },
    },
  });

  const warningsFor = (facts: Facts): PinWarning[] => {
    // After a try that got no reply, the spot at the pin may be this very one.
    const twin = draft.inDoubt || draft.arrived ? null : likelyDuplicate(facts, useCatalogue.getState().spots);
    const zones = zonesNear(facts, allZones);
    return [
      ...(twin ? [{ id: twin.place.id, twin }] : []),
      ...(zones.length > 0 ? [{ id: zones.map(({ name }) => name).join(), zones }] : []),
    ];
  };

  const hasMedia = attachments.items.length > 0 || attachments.preparing;
  const submitPast = (answered: readonly string[]): void => {
    setTried(true);
    setPassed(answered);
    void draft.form.handleSubmit((facts) => {
      if (!hasMedia) return;
      const next = warningsFor(facts).find(({ id }) => !answered.includes(id));
      setWarning(next);
      if (!next) draft.submit();
    })();
  };

  return {
    draft: { ...draft, submit: () => submitPast(passed) },
    attachments,
    lacksMedia: tried && !hasMedia,
    asking: warning
      ? { warning, pass: () => submitPast([...passed, warning.id]), dismiss: () => setWarning(undefined) }
      : null,
  };
}
