import { useNavigation } from '@react-navigation/native';
import type { Alert } from '@waterspot/core/alerts/alert';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useDeviceRegistration } from '@/hooks/alerts/useDeviceRegistration';
import { useMemberSocket } from '@/hooks/chat/useMemberSocket';
import { onSystemTap } from '@/utils/device/systemAlerts';
import { Banner } from './Banner';

/** Mounted once, inside the navigation container. It also keeps the member's socket open. */
export function AlertBanners(): ReactElement | null {
  const navigation = useNavigation();
  const socket = useMemberSocket();
  const { alert, dismiss } = useAlerts(socket);
  useDeviceRegistration();

  const open = (about: Alert): void => {
    dismiss(about);
    if (about.kind === 'comment') navigation.navigate('Post', { id: about.postId });
    if (about.kind === 'edit') navigation.navigate('MyEdits');
    if (about.kind === 'reservation') navigation.navigate('MyReservations');
    if (about.kind === 'chat') {
      navigation.navigate('Tabs', { screen: 'Chat', params: { roomId: about.roomId } }, { pop: true });
    }
  };
  const openTapped = useEffectEvent(open);
  useEffect(() => (socket ? onSystemTap((about) => openTapped(about)) : undefined), [socket]);

  return alert && <Banner alert={alert} onOpen={() => open(alert)} onDismiss={() => dismiss(alert)} />;
}
