import type { SocketNews } from '@waterspot/core/chat/socketEvents';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Viewer } from '../accounts/sessions';

interface Caller {
  viewer: Viewer;
  token: string;
}

export type LiveServer = Server<DefaultEventsMap, SocketNews, DefaultEventsMap, Caller>;
export type LiveSocket = Socket<DefaultEventsMap, SocketNews, DefaultEventsMap, Caller>;

// Socket.IO calls these rooms, which here would be mistaken for chat rooms.
export const memberChannel = (userId: string): string => `member:${userId}`;
export const sessionChannel = (sessionId: string): string => `session:${sessionId}`;
export const roomChannel = (roomId: string): string => `room:${roomId}`;
