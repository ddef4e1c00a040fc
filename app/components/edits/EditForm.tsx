import { useNavigation } from '@react-navigation/native';
import { differingNames, FACT_NAMES, pickFacts } from '@waterspot/core/edits/changes';
import { EDIT_LIMITS, editFormSchema } from '@waterspot/core/edits/schemas';
import type { Spot } from '@waterspot/core/spots/spot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { sendEditRequest } from '@/api/edits';
import { queryClient } from '@/api/queryClient';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { SpotFactsFields } from '@/components/spotForm/SpotFactsFields';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { notify } from '@/utils/notify';

export function EditForm({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  // Against a later version of the spot, the untouched fields would read as a request to change it back.
  const [shown] = useState(spot);
  const draft = useDraftForm<z.input<typeof editFormSchema>, z.output<typeof editFormSchema>, void>({
    name: `edit/${shown.id}`,
    schema: editFormSchema,
    defaults: { ...pickFacts(shown, FACT_NAMES), activities: [...shown.activities], reason: '' },
    send: ({ reason, ...facts }, writeKey) =>
      sendEditRequest(shown.id, { changes: pickFacts(facts, differingNames(shown, facts)), reason }, writeKey),
    onDone: () => {
      notify(t('edit.sent'));
      void queryClient.invalidateQueries({ queryKey: ['me', 'edits'] });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { control } = draft.form;
  const hint = t('edit.reasonHint', { min: EDIT_LIMITS.reasonMin, max: EDIT_LIMITS.reasonMax });
  return (
    <Page footer={<SubmitButton label={t('edit.submit')} draft={draft} />}>
      <Notice text={t('edit.intro')} />
      <SpotFactsFields control={control} />
      <TextField multiline control={control} name="reason" label={t('edit.reason')} hint={hint} />
    </Page>
  );
}
