import type { Alert } from '@waterspot/core/alerts/alert';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { queryClient } from '@/api/queryClient';
import type { MemberSocket } from '@/api/socket';
import { alertWords } from '@/utils/words/alertWords';
import { i18n } from '@/locales';
import { alertPermission } from '@/stores/alertPermission';
import { syncCatalogue } from '@/catalogue/store';
import { showInSystem } from '@/utils/device/systemAlerts';
import { isAppActive, useAppActive } from '@/hooks/device/useAppActive';

const SHOWN_MS = 8_000;

function refreshSubject(alert: Alert): void {
  if (alert.kind !== 'chat') void queryClient.invalidateQueries({ queryKey: ['me'] });
  if (alert.kind === 'edit' && alert.status === 'approved') void syncCatalogue();
}

/** The alert to show as a banner: the newest, until it is dismissed or has been on screen long enough. */
export function useAlerts(socket: MemberSocket | null): { alert: Alert | null; dismiss: () => void } {
  const [alert, setAlert] = useState<Alert | null>(null);
  const active = useAppActive();

  useEffect(() => {
    const receive = (arrived: Alert): void => {
      refreshSubject(arrived);
      const permission = alertPermission();
      if (permission === 'denied') return;
      const words = alertWords(arrived);
      setAlert(arrived);
      if (isAppActive()) AccessibilityInfo.announceForAccessibility(words.title);
      else if (permission === 'granted') {
        showInSystem(arrived, words, i18n.t('title', { ns: 'alerts' })).catch((error: unknown) =>
          console.warn('An alert was not shown', error),
        );
      }
    };
    socket?.on('alert', receive);
    return () => {
      socket?.off('alert', receive);
      setAlert(null);
    };
  }, [socket]);

  useEffect(() => {
    if (!alert || !active) return;
    const timer = setTimeout(() => setAlert(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [alert, active]);

  return { alert, dismiss: () => setAlert(null) };
}
