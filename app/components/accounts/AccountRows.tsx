import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmStep } from '@/components/moderation/ConfirmStep';
import { BottomModal } from '@/components/ui/BottomModal';
import { Row, RowGroup } from '@/components/ui/Row';
import { leaveForGood, signOut, signOutEverywhere } from '@/hooks/accounts/leaving';

/** Sign out, here or everywhere, and delete account. */
export function AccountRows(): ReactElement {
  const { t } = useTranslation('accounts');
  const [asking, setAsking] = useState<'everywhere' | 'leave' | null>(null);
  const close = (): void => setAsking(null);
  const questions = {
    everywhere: { text: t('everywhere.text'), send: signOutEverywhere },
    leave: { text: [t('leave.erased'), t('leave.stays'), t('leave.remembered')].join('\n\n'), send: leaveForGood },
  };
  return (
    <RowGroup caption={t('settings.account')}>
      <Row icon="log-out-outline" label={t('settings.signOut')} end={null} onPress={signOut} />
      <Row
        icon="phone-portrait-outline"
        label={t('everywhere.row')}
        end={null}
        onPress={() => setAsking('everywhere')}
      />
      <Row icon="trash-outline" tone="danger" label={t('leave.row')} end={null} onPress={() => setAsking('leave')} />
      {asking && (
        <BottomModal title={t(`${asking}.title`)} onClose={close}>
          <ConfirmStep {...questions[asking]} action={t(`${asking}.confirm`)} onDone={close} onCancel={close} />
        </BottomModal>
      )}
    </RowGroup>
  );
}
