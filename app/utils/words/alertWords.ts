import type { Alert } from '@waterspot/core/alerts/alert';
import { roomName } from '@waterspot/core/chat/rooms';
import { i18n } from '@/locales';

export function alertWords(alert: Alert): { title: string; body: string } {
  const t = i18n.getFixedT(null, 'alerts');
  if (alert.kind === 'edit') return { title: t(`edit.${alert.status}`), body: t('editHint') };
  const { nickname, excerpt: body } = alert;
  if (alert.kind === 'comment') return { title: t('comment', { nickname }), body };
  return { title: t('chat', { nickname, room: roomName(alert.roomId, i18n.language === 'ko' ? 'ko' : 'en') }), body };
}
