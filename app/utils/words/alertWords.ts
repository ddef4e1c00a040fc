import type { Alert } from '@waterspot/core/alerts/alert';
import { roomName } from '@waterspot/core/chat/rooms';
import { seoulMoment } from '@waterspot/core/seoulTime';
import { i18n } from '@/locales';
import { formatMoment } from './formatTime';
import { shownName } from './spotWords';

export function alertWords(alert: Alert): { title: string; body: string } {
  const t = i18n.getFixedT(null, 'alerts');
  const language = i18n.language === 'ko' ? 'ko' : 'en';
  if (alert.kind === 'reservation') {
    const time = formatMoment(seoulMoment(alert.date, alert.hour), language);
    const spot = shownName({ name: alert.spotName }, language);
    return { title: t('reservation'), body: t('reservationHint', { spot, time }) };
  }
  if (alert.kind === 'edit') return { title: t(`edit.${alert.status}`), body: t('editHint') };
  const { nickname, excerpt: body } = alert;
  if (alert.kind === 'comment') return { title: t('comment', { nickname }), body };
  return { title: t('chat', { nickname, room: roomName(alert.roomId, language) }), body };
}
