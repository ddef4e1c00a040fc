import { NATIONWIDE } from '@waterspot/core/chat/rooms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { eraseAccount, sendSignOut } from '@/api/accounts';
import { Confirm } from '@/components/ui/Confirm';
import { Row, RowGroup } from '@/components/ui/Row';
import { useWrite } from '@/hooks/forms/useWrite';
import { chooseRoom } from '@/stores/chatRoom';
import { dropDraftsOf } from '@/stores/drafts';
import { forgetSearches } from '@/stores/recentSearches';
import { endSession, useSession } from '@/stores/session';
import { failureText } from '@/utils/words/failureText';
import { notify } from '@/utils/notify';

/** Sign out and delete account. */
export function AccountRows({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation('accounts');
  const [confirming, setConfirming] = useState(false);

  // Signing out works offline too: the token is then gone from the only place that had it.
  const signOut = (): void => {
    const { token } = useSession.getState();
    endSession();
    notify(t('settings.signedOut'));
    if (token !== null)
      sendSignOut(token).catch((error: unknown) => console.warn('The server was not told of the sign-out', error));
  };
  const erase = useWrite(eraseAccount, () => {
    endSession();
    dropDraftsOf(memberId);
    forgetSearches();
    chooseRoom(NATIONWIDE);
    notify(t('leave.done'));
  });
  // A toast would be behind the modal.
  const disclosure = [
    t('leave.erased'),
    t('leave.stays'),
    t('leave.remembered'),
    erase.failure && failureText(erase.failure),
  ];

  return (
    <RowGroup caption={t('settings.account')}>
      <Row icon="log-out-outline" label={t('settings.signOut')} end={null} onPress={signOut} />
      <Row icon="trash-outline" tone="danger" label={t('leave.row')} end={null} onPress={() => setConfirming(true)} />
      {confirming && (
        <Confirm
          danger
          title={t('leave.title')}
          text={disclosure.filter(Boolean).join('\n\n')}
          action={t('leave.confirm')}
          busy={erase.busy}
          onConfirm={erase.run}
          onClose={() => setConfirming(false)}
        />
      )}
    </RowGroup>
  );
}
