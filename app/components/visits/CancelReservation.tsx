import type { Reservation } from '@waterspot/core/visits/reservation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelReservation } from '@/api/visits';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { refreshReservations } from '@/hooks/visits/useReservations';
import { useWrite } from '@/hooks/forms/useWrite';
import { notify } from '@/utils/notify';

export function CancelReservation({ id }: Pick<Reservation, 'id'>): ReactElement {
  const { t } = useTranslation('visits');
  const [asking, setAsking] = useState(false);
  const { run, busy } = useWrite(
    () => cancelReservation(id).then(refreshReservations),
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
          action={t('cancel.confirm')}
          danger
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
