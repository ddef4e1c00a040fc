import { newReservationSchema, type NewReservation } from '@waterspot/core/visits/reservation';
import { firstOpenDay, reservableDays } from '@waterspot/core/visits/slots';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendReservation } from '@/api/visits';
import { notify } from '@/utils/notify';
import { useDraftForm, type DraftForm } from '@/hooks/forms/useDraftForm';
import { refreshReservations } from './useReservations';

interface ReservationForm {
  draft: DraftForm<NewReservation, NewReservation>;
  days: readonly string[];
  date: string;
  chooseDate: (date: string) => void;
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
    send: async (wanted, writeKey) => {
      setSentDay(wanted.date);
      await sendReservation(wanted, writeKey);
      await refreshReservations();
    },
    onDone: () => notify(t('reserve.done')),
  });
  const { control, setValue } = draft.form;
  const date = useWatch({ control, name: 'date' });

  // A saved draft, or a screen left open past midnight, can name a day that is over.
  const lapsed = !days.includes(date);
  useEffect(() => {
    if (lapsed) setValue('date', openDay);
  }, [lapsed, openDay, setValue]);

  return { draft, days, date: lapsed ? openDay : date, chooseDate: (day) => setValue('date', day) };
}
