import { queryClient } from '@/api/queryClient';
import { syncCatalogue } from '@/catalogue/store';

/** A report, a block or a decision can change any list that the member sees, and the map. Never rejects. */
export async function refreshShown(): Promise<void> {
  await Promise.all([queryClient.invalidateQueries({ queryKey: ['me'] }), syncCatalogue()]);
}

/** Also after a refusal, which mostly means that another operator has decided first. */
export function refreshAfter(decision: Promise<void>): Promise<void> {
  return decision.finally(() => void refreshShown());
}
