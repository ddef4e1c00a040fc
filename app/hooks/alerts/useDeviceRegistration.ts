import { useEffect } from 'react';
import { registerDevice } from '@/api/alerts';
import { checkAlertPermission, useAlertPermission } from '@/stores/alertPermission';
import { useMember } from '@/stores/session';
import { readDeviceToken } from '@/utils/device/systemAlerts';
import { useAppActive } from '@/hooks/device/useAppActive';
import { useOnline } from '@/hooks/device/useOnline';

const warn = (error: unknown): void => console.warn('System notifications are unavailable', error);

/** Follows the system's permission without prompting, and gives the server the device token once it is granted. */
export function useDeviceRegistration(): void {
  const memberId = useMember()?.id;
  const active = useAppActive();
  const online = useOnline();
  const granted = useAlertPermission() === 'granted';

  useEffect(() => {
    if (memberId && active) checkAlertPermission().catch(warn);
  }, [memberId, active]);

  useEffect(() => {
    if (!memberId || !granted || !online) return;
    readDeviceToken()
      .then((token) => (token === null ? undefined : registerDevice(token)))
      .catch(warn);
  }, [memberId, granted, online]);
}
