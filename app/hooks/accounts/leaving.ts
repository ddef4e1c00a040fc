import { NATIONWIDE } from '@waterspot/core/chat/rooms';
import { eraseAccount, sendSignOutEverywhere } from '@/api/accounts';
import { ApiFailure } from '@/api/http';
import { i18n } from '@/locales';
import { chooseRoom } from '@/stores/chatRoom';
import { dropDraftsOf } from '@/stores/drafts';
import { endSession, useSession } from '@/stores/session';
import { tellSignOuts } from '@/stores/signOuts';
import { notify } from '@/utils/notify';

/** Works offline too: the server is told when it can be reached. */
export function signOut(): void {
  const { token, member } = useSession.getState();
  if (token !== null && member !== null) void tellSignOuts({ token, memberId: member.id });
  endSession();
  notify(i18n.t('accounts:settings.signedOut'));
}

function forgetAccount(): void {
  const { member } = useSession.getState();
  endSession();
  if (member !== null) dropDraftsOf(member.id);
  chooseRoom(NATIONWIDE);
  notify(i18n.t('accounts:leave.done'));
}

/** For the server's 401. A phone that never got the reply to a deletion, or did not ask for it, learns of it here. */
export function lapse(code: string): void {
  if (code === 'account_deleted') return forgetAccount();
  endSession();
  notify(i18n.t('accounts:sessionEnded'), 'info');
}

/** Sends a write that ends the session, whose 401 on another request may therefore come before the reply. */
async function endBy(send: (token: string) => Promise<void>, finish: () => void): Promise<void> {
  const { token } = useSession.getState();
  if (token === null) return;
  try {
    await send(token);
  } catch (failure) {
    // Once the session is over, `lapse` has said why.
    if (useSession.getState().token === token) throw failure;
    return;
  }
  if ([token, null].includes(useSession.getState().token)) finish();
}

export function signOutEverywhere(): Promise<void> {
  return endBy(sendSignOutEverywhere, () => {
    endSession();
    notify(i18n.t('accounts:everywhere.done'));
  });
}

export function leaveForGood(): Promise<void> {
  return endBy(eraseAccount, forgetAccount).catch((failure: unknown) => {
    const unanswered = failure instanceof ApiFailure && (failure.status === null || failure.code === 'server');
    throw unanswered ? new ApiFailure('deletion_unknown') : failure;
  });
}
