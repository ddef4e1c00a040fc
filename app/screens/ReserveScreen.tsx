import { newReservationSchema, PARTY_LIMITS } from '@waterspot/core/visits/reservation';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormPage } from '@/components/forms/FormPage';
import { Stepper } from '@/components/forms/Stepper';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { CancelReservation } from '@/components/visits/CancelReservation';
import { DayPicker } from '@/components/visits/DayPicker';
import { SlotBars } from '@/components/visits/SlotBars';
import { reservationText } from '@/components/visits/slotWords';
import { SpotTitle } from '@/components/visits/SpotTitle';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useNow } from '@/hooks/device/useNow';
import { useReservationForm } from '@/hooks/visits/useReservationForm';
import type { ScreenProps } from '@/constants/routes';
import { notify } from '@/utils/notify';

export function ReserveScreen({ route }: ScreenProps<'Reserve'>): ReactElement {
  const { t } = useTranslation('visits');
  const language = useLanguage();
  const { spotId } = route.params;
  const now = useNow();
  const { draft, days, date, chooseDate, slots } = useReservationForm(spotId, now);
  const { control } = draft.form;
  const { field: hour, fieldState } = useController({ control, name: 'hour' });
  const mine = slots.data?.mine;

  // The chosen hour may be scrolled away, or in a list that could not be loaded.
  const chosen = newReservationSchema.safeParse(useWatch({ control })).data;
  const footer = mine && (
    <>
      <Txt variant="label">{t('reserve.yours', { reservation: reservationText(mine, language) })}</Txt>
      <CancelReservation reservation={mine} />
    </>
  );
  return (
    <FormPage
      draft={draft}
      label={t('reserve.submit')}
      footer={footer}
      summary={chosen && reservationText(chosen, language)}
    >
      <SpotTitle spotId={spotId} />
      <Notice text={t('reserve.noGuarantee')} />
      <Field label={t('reserve.date')}>
        <DayPicker label={t('reserve.date')} days={days} value={date} onChange={chooseDate} />
      </Field>
      {!mine && (
        <Stepper
          control={control}
          name="partySize"
          label={t('reserve.partySize')}
          hint={t('range', PARTY_LIMITS)}
          limits={PARTY_LIMITS}
        />
      )}
      <Field label={t('reserve.time')} error={fieldState.error && t('reserve.chooseTime')}>
        <Loaded read={slots}>
          {(day) => (
            <SlotBars
              day={day}
              now={now}
              chosen={hour.value}
              onChoose={mine ? () => notify(t('errors.already_reserved'), 'info') : hour.onChange}
            />
          )}
        </Loaded>
      </Field>
    </FormPage>
  );
}
