import { queryClient } from '@/api/queryClient';
import { syncCatalogue } from '@/stores/catalogue';

/** A report, a block or a decision can change any list that the member sees, and the map. Never rejects. */
export async function refreshShown(): Promise<void> {
  await Promise.all([queryClient.invalidateQueries({ queryKey: ['me'] }), syncCatalogue()]);
}
