import { useQuery } from '@tanstack/react-query';
import type { Inspected } from '@waterspot/core/moderation/queue';
import { fetchInspected } from '@/api/moderation';
import { fetchIsOwnSpot } from '@/api/ownItems';
import { useMember } from '@/stores/session';
import type { MenuItem } from './menuSteps';

export interface Author {
  /** Undefined while the server is being asked. */
  own: boolean | undefined;
  nickname: string | null;
  /** For an operator, once it has come. */
  inspected: Inspected | undefined;
  failure: Error | null;
}

const UNSAVED = { staleTime: 0, gcTime: 0, retry: false, meta: { saved: false } } as const;

/** Whose an item is. The map never says who added a spot, so the server is asked. */
export function useAuthor({ target, authorId, nickname }: MenuItem): Author {
  const member = useMember();
  const asksOwn = target.type === 'spot' && member !== null;
  const ownSpot = useQuery({
    queryKey: ['me', 'ownSpot', target.id],
    queryFn: () => fetchIsOwnSpot(target.id),
    enabled: asksOwn,
    ...UNSAVED,
  });
  const inspected = useQuery({
    queryKey: ['me', 'inspected', target],
    queryFn: () => fetchInspected(target),
    enabled: member?.role === 'operator',
    ...UNSAVED,
  });
  return {
    own: asksOwn ? (ownSpot.data ?? (ownSpot.error ? false : undefined)) : member?.id === authorId,
    nickname: nickname ?? inspected.data?.nickname ?? null,
    inspected: inspected.data,
    failure: ownSpot.error ?? inspected.error,
  };
}
