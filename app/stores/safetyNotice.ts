import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedState } from '@/utils/storage/storage';

/** `unknown` until the device's storage has been read, so that a dismissed notice never flashes. */
type Status = 'unknown' | 'due' | 'dismissed';

export const useSafetyNotice = create<{ status: Status }>()(
  persist((): { status: Status } => ({ status: 'unknown' }), {
    name: 'safety-notice',
    storage: savedState,
    merge: (saved) => ({
      status: (saved as { status?: unknown } | undefined)?.status === 'dismissed' ? 'dismissed' : 'due',
    }),
  }),
);

export function dismissSafetyNotice(): void {
  useSafetyNotice.setState({ status: 'dismissed' });
}
