import { MOST_UNSEEN, type Alert, type NamedAlert } from '@waterspot/core/alerts/alert';
import { fetchUnseenAlerts, sendAlertsSeen } from '@/api/alerts';
import type { MemberSocket } from '@/api/socket';

const RETRY_MS = 10_000;

/** Gives each alert once: as it happens, or on connecting if it was missed. Returns a function that stops it. */
export function hearAlerts(socket: MemberSocket, receive: (alert: Alert) => void): () => void {
  const heard = new Set<string>();
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function take(alerts: readonly NamedAlert[]): Promise<void> {
    if (stopped || alerts.length === 0) return;
    for (const { id, alert } of alerts) {
      if (!heard.has(id)) receive(alert);
      heard.add(id);
    }
    await sendAlertsSeen(alerts.map(({ id }) => id));
    if (alerts.length === MOST_UNSEEN) catchUp();
  }

  function tryLater(): void {
    clearTimeout(retry);
    if (!stopped && socket.connected) retry = setTimeout(catchUp, RETRY_MS);
  }

  function catchUp(): void {
    fetchUnseenAlerts().then(take).catch(tryLater);
  }

  const live = (alert: Alert, id: string): void => void take([{ id, alert }]).catch(tryLater);
  socket.on('alert', live).on('connect', catchUp);
  if (socket.connected) catchUp();
  return () => {
    stopped = true;
    clearTimeout(retry);
    socket.off('alert', live);
    socket.off('connect', catchUp);
  };
}
