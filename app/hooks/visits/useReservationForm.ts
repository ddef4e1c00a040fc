import type { UseQueryResult } from '@tanstack/react-query';
import { newReservationSchema, type DaySlots, type NewReservation } from '@waterspot/core/visits/reservation';
import { firstOpenDay, reservableDays, slotFault } from '@waterspot/core/visits/slots';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendReservation } from '@/api/visits';
import { notify } from '@/utils/notify';
import { useDraftForm, type DraftForm } from '@/hooks/forms/useDraftForm';
import { refreshReservations, useDaySlots } from './useReservations';

interface ReservationForm {
  draft: DraftForm<NewReservation, NewReservation>;
  days: readonly string[];
  date: string;
  chooseDate: (date: string) => void;
  slots: UseQueryResult<DaySlots>;
}

export function useReservationForm(spotId: string, now: number): ReservationForm {
  const { t } = useTranslation('visits');
  const days = reservableDays(now);
  const openDay = firstOpenDay(now);
  // The form goes back to its defaults once it is sent, and must then stay on the day that was reserved.
  const [sentDay, setSentDay] = useState<string>();
  const draft = useDraftForm({
    name: `reservation/${spotId}`,
    schema: newReservationSchema,
    defaults: { spotId, date: sentDay ?? openDay, partySize: 1 },
    send: async (wanted, { writeKey }) => {
      try {
        await sendReservation(wanted, writeKey);
      } catch (failure) {
        // A refusal may be over a reservation that this screen does not show yet.
        void refreshReservations();
        throw failure;
      }
      await refreshReservations();
    },
    onDone: () => notify(t('reserve.done')),
    onLeave: (): void => setSentDay(date),
  });
  const { control, setValue, clearErrors } = draft.form;
  const [chosenDate, hour] = useWatch({ control, name: ['date', 'hour'] });

  // A saved draft, or a screen left open, can name a day or an hour that is over and no longer shown.
  const date: string = days.includes(chosenDate) ? chosenDate : openDay;
  const hourGone = typeof hour === 'number' && (date !== chosenDate || slotFault({ date, hour }, now) !== null);
  useEffect(() => {
    if (hourGone) setValue('hour', null as never);
    if (date !== chosenDate) setValue('date', date);
  }, [hourGone, date, chosenDate, setValue]);

  const chooseDate = (day: string): void => {
    clearErrors('hour');
    setValue('date', day);
  };
  return { draft, days, date, chooseDate, slots: useDaySlots(spotId, date) };
}
