import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedState } from '@/utils/storage/storage';
import { readPermission, requestPermission } from '@/utils/device/systemAlerts';

interface Permission {
  granted: boolean;
  canAskAgain: boolean;
  /** Android reports the same before its first prompt as after one refusal, so the app remembers which it is. */
  asked: boolean;
}

export type AlertPermission = 'granted' | 'unasked' | 'denied';

export const useSystemPermission = create<Permission>()(
  persist((): Permission => ({ granted: false, canAskAgain: true, asked: false }), {
    name: 'alert-permission',
    storage: savedState,
    partialize: ({ asked }) => ({ asked }),
  }),
);

function standingOf({ granted, canAskAgain, asked }: Permission): AlertPermission {
  if (granted) return 'granted';
  return canAskAgain && !asked ? 'unasked' : 'denied';
}

export const alertPermission = (): AlertPermission => standingOf(useSystemPermission.getState());
export const useAlertPermission = (): AlertPermission => useSystemPermission(standingOf);

/** Never prompts. */
export async function checkAlertPermission(): Promise<void> {
  const { granted, canAskAgain } = await readPermission();
  useSystemPermission.setState({ granted, canAskAgain });
}

/** Shows the system's prompt, unless it has been answered. */
export async function askAlertPermission(channelName: string): Promise<void> {
  if (alertPermission() !== 'unasked') return;
  const { granted, canAskAgain } = await requestPermission(channelName);
  useSystemPermission.setState({ granted, canAskAgain, asked: true });
}
