import { HEADCOUNT_LIMITS, headcountSchema } from '@waterspot/core/visits/headcount';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sendHeadcount } from '@/api/visits';
import { FormPage } from '@/components/forms/FormPage';
import { Stepper } from '@/components/forms/Stepper';
import { Notice } from '@/components/ui/Notice';
import { SpotTitle } from '@/components/visits/SpotTitle';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import type { ScreenProps } from '@/constants/routes';
import { syncCatalogue } from '@/catalogue/store';
import { notify } from '@/utils/notify';

export function HeadcountScreen({ route, navigation }: ScreenProps<'Headcount'>): ReactElement {
  const { t } = useTranslation('visits');
  const { spotId } = route.params;
  const draft = useDraftForm({
    name: `headcount/${spotId}`,
    schema: headcountSchema,
    defaults: { count: 0 },
    send: ({ count }, { writeKey }) => sendHeadcount(spotId, count, writeKey),
    onDone: () => {
      void syncCatalogue();
      notify(t('headcount.done'));
    },
    onLeave: () => navigation.goBack(),
  });
  return (
    <FormPage draft={draft} label={t('headcount.submit')}>
      <SpotTitle spotId={spotId} />
      <Stepper
        control={draft.form.control}
        name="count"
        label={t('headcount.label')}
        hint={t('range', HEADCOUNT_LIMITS)}
        limits={HEADCOUNT_LIMITS}
      />
      <Notice icon="eye-off-outline" text={t('headcount.anonymous')} />
    </FormPage>
  );
}
