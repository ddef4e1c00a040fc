import { FACT_NAMES } from '@waterspot/core/edits/changes';
import { isYesNoFact } from '@waterspot/core/spots/fields';
import { ACTIVITIES, ANSWERS, SPOT_TYPES, WATER_QUALITIES } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { NumberField, TextField } from '@/components/forms/TextField';
import { Txt } from '@/components/ui/Txt';
import { ACTIVITY_ICONS, answerText } from '@/utils/words/spotWords';
import type { FactsControl, FactsInput } from './factsForm';
import { PinField } from './PinField';

/** Every field of `spotFactsSchema`, for a form that has those and perhaps more. The parent spaces them. */
export function SpotFactsFields<Values extends FactsInput, Checked>(props: {
  control: Control<Values, unknown, Checked>;
}): ReactElement {
  const { t } = useTranslation(['spotForm', 'spot', 'yesNo', 'common']);
  // react-hook-form's types cannot see that a larger form has every path of a smaller one.
  const control = props.control as unknown as FactsControl;
  return (
    <>
      <TextField control={control} name="name" label={t('name')} />
      <ChoiceField
        control={control}
        name="type"
        label={t('type')}
        options={SPOT_TYPES.map((value) => ({ value, text: t(`common:type.${value}`), icon: value }))}
      />
      <ChoiceField
        several
        control={control}
        name="activities"
        label={t('activities')}
        options={ACTIVITIES.map((value) => ({
          value,
          text: t(`common:activity.${value}`),
          icon: ACTIVITY_ICONS[value],
        }))}
      />
      <PinField control={control} />
      <Txt tone="muted">{t('optional')}</Txt>
      <TextField control={control} name="address" label={t('spot:info.address')} autoComplete="off" />
      <NumberField control={control} name="depthM" label={t('depth')} hint={t('depthHint')} />
      <ChoiceField
        control={control}
        name="waterQuality"
        label={t('spot:info.waterQuality')}
        options={[
          { value: null, text: t('spot:info.unknown') },
          ...WATER_QUALITIES.map((value) => ({ value, text: t(`spot:quality.${value}`) })),
        ]}
      />
      {FACT_NAMES.filter((name) => isYesNoFact(name)).map((name) => (
        <ChoiceField
          key={name}
          control={control}
          name={name}
          label={t(`yesNo:${name}.label`)}
          options={ANSWERS.map((value) => ({ value, text: answerText(name, value) }))}
        />
      ))}
      <TextField control={control} name="parking" label={t('parkingNote')} />
      <TextField multiline control={control} name="hazards" label={t('spot:info.hazards')} hint={t('hazardsHint')} />
      <TextField multiline control={control} name="description" label={t('spot:info.description')} />
    </>
  );
}
