import { useQuery } from '@tanstack/react-query';
import { differingNames, FACT_NAMES, namesIn, pickFacts, type FactChanges } from '@waterspot/core/edits/changes';
import { editFormSchema, type EditRequest } from '@waterspot/core/edits/schemas';
import { spotFactsSchema } from '@waterspot/core/spots/schemas';
import type { Spot } from '@waterspot/core/spots/spot';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { fetchWaitingEdits, sendEditRequest } from '@/api/edits';
import { ApiFailure } from '@/api/http';
import { queryClient } from '@/api/queryClient';
import { useDraftForm, type DraftForm } from '@/hooks/forms/useDraftForm';
import { notify } from '@/utils/notify';

type Values = z.input<typeof editFormSchema>;

interface EditDraft {
  draft: DraftForm<Values, z.output<typeof editFormSchema>>;
  /** What the request would ask for, as the form stands. */
  changes: FactChanges;
  /** The member's earlier requests for this spot that no operator has decided. */
  waiting: readonly EditRequest[];
}

/** A field that is not valid yet is left out. */
function changesIn(values: Partial<Values>, spot: Spot): FactChanges {
  const facts = Object.fromEntries(
    FACT_NAMES.map((name) => [name, spotFactsSchema.shape[name].safeParse(values[name]).data]),
  );
  return pickFacts(facts, differingNames(spot, facts));
}

function asksFor({ changes: asked }: EditRequest, spot: Spot, changes: FactChanges): boolean {
  return differingNames({ ...spot, ...asked }, changes).length === 0;
}

export function useEditForm(spot: Spot, onLeave: () => void): EditDraft {
  const { t } = useTranslation('moderation');
  const waitingQuery = { queryKey: ['me', 'edits', spot.id], queryFn: () => fetchWaitingEdits(spot.id), staleTime: 0 };
  const draft = useDraftForm<Values, z.output<typeof editFormSchema>, void>({
    name: `edit/${spot.id}`,
    schema: editFormSchema,
    defaults: { ...pickFacts(spot, FACT_NAMES), activities: [...spot.activities], reason: '' },
    send: async ({ reason, ...facts }, { writeKey }) => {
      const changes = changesIn(facts, spot);
      if (namesIn(changes).length === 0) throw new ApiFailure('nothing_changed');
      const waiting = await queryClient.fetchQuery(waitingQuery);
      if (waiting.some((request) => asksFor(request, spot, changes))) throw new ApiFailure('already_requested');
      await sendEditRequest(spot.id, { changes, reason }, writeKey);
    },
    onDone: () => {
      notify(t('edit.sent'));
      void queryClient.invalidateQueries({ queryKey: ['me', 'edits'] });
    },
    onLeave,
  });
  const values = useWatch({ control: draft.form.control });
  return { draft, changes: changesIn(values, spot), waiting: useQuery(waitingQuery).data ?? [] };
}
