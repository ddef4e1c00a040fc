import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { CHAT_LIMITS, type ChatMessage, type NewMessage } from '@waterspot/core/chat/messages';
import { RoomFeed, type RoomView } from '@waterspot/core/chat/roomFeed';
import type { RoomId } from '@waterspot/core/chat/rooms';
import type { SocketNews } from '@waterspot/core/chat/socketEvents';
import { useEffect, useState } from 'react';
import { fetchHistory, SAVED_CHAT_KEY, withdrawMessage } from '@/api/chat';
import { ApiFailure } from '@/api/http';
import { queryClient } from '@/api/queryClient';
import { askSocket } from '@/api/socket';
import { useConnection } from '@/stores/connection';
import { useAppActive } from '@/hooks/device/useAppActive';
import { useOnline } from '@/hooks/device/useOnline';

const RETRY_MS = 10_000;

export interface ChatRoom extends RoomView {
  connected: boolean;
  reconnecting: boolean;
  muted: boolean;
  readOlder: () => void;
  retry: () => void;
  /** Gives the message's id. */
  send: (message: Omit<NewMessage, 'roomId'>) => Promise<string>;
  remove: (id: string) => Promise<void>;
}

/** One room, joined while it is on screen. `roomId` must not change while the caller is mounted. */
export function useChatRoom(roomId: RoomId): ChatRoom {
  const { socket, status } = useConnection();
  const online = useOnline();
  const focused = useIsFocused();
  const active = useAppActive();
  const listening = focused && active && status === 'connected';
  const [view, setView] = useState<RoomView>();
  const [feed] = useState(() => new RoomFeed((query) => fetchHistory(roomId, query), setView));
  const [muted, setMuted] = useState(false);
  const [joinFailure, setJoinFailure] = useState<Error | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!socket || !listening) return;
    const message: SocketNews['message'] = (heard) => void (heard.roomId === roomId && feed.receive(heard));
    const withdrawn: SocketNews['withdrawn'] = ({ id }) => feed.withdraw(id);
    const stale = (): void => feed.refresh();
    const mute: SocketNews['muted'] = (standing) => setMuted(standing.muted);
    socket.on('message', message).on('withdrawn', withdrawn).on('stale', stale).on('muted', mute);
    // History is read after joining, so that nothing falls between the two.
    askSocket(socket, 'join', { roomId }).then((joined) => {
      setJoinFailure(null);
      mute(joined);
      feed.refresh();
    }, setJoinFailure);
    return () => {
      socket.off('message', message).off('withdrawn', withdrawn).off('stale', stale).off('muted', mute);
      if (socket.connected) socket.emit('leave', {}, () => {});
    };
  }, [socket, listening, roomId, feed, attempt]);

  const reconnecting = status === 'lost' || !online;
  const failure = joinFailure ?? view?.failure ?? (reconnecting ? new ApiFailure('reconnecting') : null);
  const failed = failure !== null;
  useEffect(() => {
    if (!failed || !listening) return;
    const timer = setInterval(() => setAttempt((count) => count + 1), RETRY_MS);
    return () => clearInterval(timer);
  }, [failed, listening]);

  const live = view?.messages;
  const { data: saved } = useQuery<ChatMessage[]>({ queryKey: [...SAVED_CHAT_KEY, roomId], queryFn: skipToken });
  useEffect(() => {
    if (live) queryClient.setQueryData([...SAVED_CHAT_KEY, roomId], live.slice(-CHAT_LIMITS.usualPage));
  }, [live, roomId]);

  return {
    messages: live ?? (failed ? saved : undefined),
    hasOlder: view?.hasOlder ?? false,
    fetchingOlder: view?.fetchingOlder ?? false,
    failure,
    connected: status === 'connected' && online,
    reconnecting,
    muted,
    readOlder: () => feed.readOlder(),
    retry: () => (socket?.connected ? setAttempt(attempt + 1) : void socket?.disconnect().connect()),
    send: async (message) => {
      const sent = await askSocket(socket, 'message', { ...message, roomId });
      feed.receive(sent);
      return sent.id;
    },
    remove: (id) => withdrawMessage(id).then(() => feed.withdraw(id)),
  };
}
