import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { fetchMember } from '@/api/accounts';
import { onUnauthorized } from '@/api/http';
import { keepMember, restoreSession, useSession } from '@/stores/session';
import { tellSignOuts } from '@/stores/signOuts';
import { lapse } from './leaving';

function followSignOuts(): () => void {
  const tellIf = (reachable: boolean): void => void (reachable && tellSignOuts());
  const stops = [onlineManager.subscribe(tellIf), focusManager.subscribe(tellIf)];
  tellIf(true);
  return () => stops.forEach((stop) => stop());
}

/**
 * Restores the saved session, keeps its member up to date, ends it when the server answers 401, and tells the server
 * of sign-outs that were made offline.
 */
export function useSessionUpkeep(): void {
  // A layout effect runs before the effects in which screens start their queries.
  useLayoutEffect(() => void restoreSession(), []);
  useEffect(() => onUnauthorized(lapse), []);
  useEffect(followSignOuts, []);

  const memberId = useSession((state) => state.member?.id);
  useQuery({
    queryKey: ['member', memberId],
    queryFn: async ({ signal }) => {
      const member = await fetchMember(signal);
      keepMember(member);
      return member;
    },
    enabled: memberId !== undefined,
    // A deletion whose reply was lost may be only moments old.
    refetchOnReconnect: 'always',
    gcTime: 0,
    meta: { saved: false },
  });
}
