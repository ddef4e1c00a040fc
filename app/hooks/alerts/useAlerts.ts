import { NavigationContainerRefContext } from '@react-navigation/native';
import { subjectOf, type Alert } from '@waterspot/core/alerts/alert';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { queryClient } from '@/api/queryClient';
import type { MemberSocket } from '@/api/socket';
import { alertWords } from '@/utils/words/alertWords';
import { i18n } from '@/locales';
import { alertPermission } from '@/stores/alertPermission';
import { useChosenRoom } from '@/stores/chatRoom';
import { syncCatalogue } from '@/catalogue/store';
import { showInSystem } from '@/utils/device/systemAlerts';
import { isAppActive, useAppActive } from '@/hooks/device/useAppActive';
import { hearAlerts } from './hearAlerts';

const SHOWN_MS = 8_000;

function refreshSubject(alert: Alert): void {
  if (alert.kind !== 'chat') void queryClient.invalidateQueries({ queryKey: ['me'] });
  if (alert.kind === 'reservation' || (alert.kind === 'edit' && alert.status === 'approved')) void syncCatalogue();
}

const apartFrom = (alerts: readonly Alert[], alert: Alert): Alert[] =>
  alerts.filter((other) => subjectOf(other) !== subjectOf(alert));

/** The alert to show as a banner: the newest, until it is dismissed or has been on screen long enough, then the next. */
export function useAlerts(socket: MemberSocket | null): { alert: Alert | null; dismiss: (alert: Alert) => void } {
  const [waiting, setWaiting] = useState<readonly Alert[]>([]);
  const alert = waiting[0] ?? null;
  const active = useAppActive();
  const navigation = use(NavigationContainerRefContext);

  const receive = useEffectEvent((arrived: Alert): void => {
    refreshSubject(arrived);
    const permission = alertPermission();
    // While the link was cut, the server could not know that the room was on screen.
    const openRoom = isAppActive() && navigation?.getCurrentRoute()?.name === 'Chat' && useChosenRoom.getState().roomId;
    if (permission === 'denied' || (arrived.kind === 'chat' && arrived.roomId === openRoom)) return;
    const words = alertWords(arrived);
    setWaiting((others) => [arrived, ...apartFrom(others, arrived)]);
    if (isAppActive()) AccessibilityInfo.announceForAccessibility(words.title);
    else if (permission === 'granted') {
      showInSystem(arrived, words, i18n.t('title', { ns: 'alerts' })).catch((error: unknown) =>
        console.warn('An alert was not shown', error),
      );
    }
  });

  useEffect(() => {
    if (!socket) return;
    const stop = hearAlerts(socket, (arrived) => receive(arrived));
    return () => {
      stop();
      setWaiting([]);
    };
  }, [socket]);

  useEffect(() => {
    if (!alert || !active) return;
    const timer = setTimeout(() => setWaiting((all) => apartFrom(all, alert)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [alert, active]);

  return { alert, dismiss: (shown) => setWaiting((all) => apartFrom(all, shown)) };
}
