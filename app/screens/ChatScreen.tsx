import { roomIdSchema } from '@waterspot/core/chat/rooms';
import { useEffect, type ReactElement } from 'react';
import { MembersOnly } from '@/components/accounts/MembersOnly';
import { OpenRoom } from '@/components/chat/OpenRoom';
import type { TabProps } from '@/constants/routes';
import { chooseRoom, useChosenRoom } from '@/stores/chatRoom';
import { useMember } from '@/stores/session';

export function ChatScreen({ route, navigation }: TabProps<'Chat'>): ReactElement {
  const memberId = useMember()?.id;
  const remembered = useChosenRoom((chosen) => chosen.roomId);
  const asked = roomIdSchema.safeParse(route.params?.roomId).data;
  useEffect(() => {
    if (asked === undefined) return;
    chooseRoom(asked);
    navigation.setParams({ roomId: undefined });
  }, [asked, navigation]);

  const roomId = asked ?? remembered;
  return <MembersOnly>{roomId && <OpenRoom key={`${memberId}/${roomId}`} roomId={roomId} />}</MembersOnly>;
}
