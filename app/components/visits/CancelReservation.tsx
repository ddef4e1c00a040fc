import type { Reservation } from '@waterspot/core/visits/reservation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelReservation } from '@/api/visits';
import { useSpotName } from '@/hooks/spots/useSpotName';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { refreshReservations } from '@/hooks/visits/useReservations';
import { useWrite } from '@/hooks/forms/useWrite';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { notify } from '@/utils/notify';
import { reservationText } from './slotWords';

export function CancelReservation({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useTranslation('visits');
  const language = useLanguage();
  const spotName = useSpotName(reservation.spotId);
  const [asking, setAsking] = useState(false);
  const { run, busy } = useWrite(
    () => cancelReservation(reservation.id).then(refreshReservations),
    () => notify(t('cancel.done')),
  );
  const confirm = (): void => {
    setAsking(false);
    run();
  };
  return (
    <>
      <Button kind="secondary" label={t('cancel.action')} busy={busy} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={t('cancel.question')}
          text={[spotName, reservationText(reservation, language)].filter(Boolean).join('\n')}
          refusal={t('cancel.keep')}
          action={t('cancel.confirm')}
          danger
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
