import type { Receipt } from '@waterspot/core/content/receipt';
import { http } from './http';

/** The id of the record that a write made, or null if it has not arrived. */
export async function fetchRecordOf(writeKey: string, timeout?: number): Promise<string | null> {
  return (await http.get<Receipt>(`/receipts/${writeKey}`, { timeout })).data.recordId;
}
