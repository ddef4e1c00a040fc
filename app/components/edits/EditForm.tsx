import { useNavigation } from '@react-navigation/native';
import type { FactName } from '@waterspot/core/edits/changes';
import { EDIT_LIMITS } from '@waterspot/core/edits/schemas';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { SpotFactsFields } from '@/components/spotForm/SpotFactsFields';
import { Notice } from '@/components/ui/Notice';
import { useEditForm } from '@/hooks/spots/useEditForm';
import { ChangeList } from './ChangeList';
import { changeLines } from './factWords';

export function EditForm({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation(['moderation', 'edits']);
  const { draft, changes, waiting } = useEditForm(spot, useNavigation().goBack);
  const { control, setValue } = draft.form;
  const lines = changeLines(spot, changes);
  const asked = waiting.flatMap((request) => changeLines({ ...spot, ...request.before }, request.changes));
  const undo = (names: FactName[]): void =>
    names.forEach((name) => setValue(name, name === 'activities' ? [...spot.activities] : spot[name]));

  const fields = lines.map(({ label }) => label).join(', ');
  const hint = t('edit.reasonHint', { min: EDIT_LIMITS.reasonMin, max: EDIT_LIMITS.reasonMax });
  return (
    <FormPage draft={draft} label={t('edit.submit')} summary={fields ? t('edits:changing', { fields }) : undefined}>
      <Notice text={t('edit.intro')} />
      {asked.length > 0 && (
        <Field label={t('edits:waiting')}>
          <ChangeList lines={asked} />
        </Field>
      )}
      <SpotFactsFields control={control} />
      <Field label={t('edits:changes')} hint={fields ? undefined : t('edits:noChanges')}>
        {lines.length > 0 && <ChangeList lines={lines} onUndo={undo} />}
      </Field>
      <TextField multiline control={control} name="reason" label={t('edit.reason')} hint={hint} />
    </FormPage>
  );
}
