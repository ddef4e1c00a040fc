import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { fetchMember } from '@/api/accounts';
import { onUnauthorized } from '@/api/http';
import { i18n } from '@/locales';
import { endSession, keepMember, restoreSession, useSession } from '@/stores/session';
import { notify } from '@/utils/notify';

function lapse(): void {
  endSession();
  notify(i18n.t('accounts:sessionEnded'), 'info');
}

/** Restores the saved session, keeps its member up to date, and ends it when the server answers 401. */
export function useSessionUpkeep(): void {
  // A layout effect runs before the effects in which screens start their queries.
  useLayoutEffect(() => void restoreSession(), []);
  useEffect(() => onUnauthorized(lapse), []);

  const memberId = useSession((state) => state.member?.id);
  useQuery({
    queryKey: ['member', memberId],
    queryFn: async ({ signal }) => {
      const member = await fetchMember(signal);
      keepMember(member);
      return member;
    },
    enabled: memberId !== undefined,
    gcTime: 0,
    meta: { saved: false },
  });
}
