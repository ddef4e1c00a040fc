import { wording } from './wording';

export const alerts = wording(
  {
    title: 'Alerts',
    comment: '{{nickname}} commented on your post',
    chat: '{{nickname}} in {{room}} chat',
    edit: { approved: 'Your edit request was approved', rejected: 'Your edit request was rejected' },
    editHint: 'See it in My edit requests.',
    dismiss: 'Dismiss alert',
    notifyComments: 'Comment alerts',
    notifyChat: 'Chat alerts',
    systemOff: 'off at system level',
    allow: 'Allow notifications',
    allowHint: 'To see alerts just after you leave the app',
    openAppOnly: 'Alerts reach you only while the app is open.',
  },
  {
    title: '알림',
    comment: '{{nickname}}님이 내 글에 댓글을 남겼어요',
    chat: '{{room}} 채팅 · {{nickname}}',
    edit: { approved: '수정 요청이 승인됐어요', rejected: '수정 요청이 반려됐어요' },
    editHint: '내 수정 요청에서 확인해 보세요.',
    dismiss: '알림 닫기',
    notifyComments: '댓글 알림',
    notifyChat: '채팅 알림',
    systemOff: '시스템 설정에서 꺼져 있음',
    allow: '알림 허용하기',
    allowHint: '앱을 나간 직후에 온 알림도 볼 수 있어요',
    openAppOnly: '알림은 앱이 열려 있을 때만 받을 수 있어요.',
  },
);
