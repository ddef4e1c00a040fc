import { wording } from './wording';

export const chat = wording(
  {
    rooms: 'Choose a room',
    changeRoom: '{{room}}, change room',
    message: 'Message',
    placeholder: 'Share live news',
    send: 'Send',
    older: 'Earlier messages',
    empty: 'No messages here yet',
    emptyHint: 'Tell others how the water, the crowd or the parking is right now.',
    reconnecting: 'reconnecting…',
    notSent: 'Not sent. {{reason}}',
    noReply: 'No reply yet. It may have arrived, and will not be sent twice.',
    photoNeedsText: 'Add a few words to send the photo.',
    errors: {
      muted: 'You are muted in chat. Only an operator can end that.',
      reconnecting: 'Chat is not connected. Try again in a moment.',
    },
  },
  {
    rooms: '채팅방 선택',
    changeRoom: '{{room}}, 채팅방 바꾸기',
    message: '메시지',
    placeholder: '현장 소식을 전해 주세요',
    send: '보내기',
    older: '이전 메시지',
    empty: '아직 메시지가 없어요',
    emptyHint: '지금 물 상태나 혼잡도, 주차 상황을 알려 주세요.',
    reconnecting: '다시 연결하는 중…',
    notSent: '보내지 못했어요. {{reason}}',
    noReply: '아직 응답이 없어요. 이미 전달됐다면 다시 보내지 않아요.',
    photoNeedsText: '사진을 보내려면 짧은 글을 함께 적어 주세요.',
    errors: {
      muted: '채팅이 제한되었어요. 운영자가 제한을 풀면 다시 보낼 수 있어요.',
      reconnecting: '채팅에 연결되지 않았어요. 잠시 후 다시 시도해 주세요.',
    },
  },
);
