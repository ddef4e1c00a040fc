import { useEffect } from 'react';
import { SAVED_CHAT_KEY } from '@/api/chat';
import { reportUnauthorized } from '@/api/http';
import { queryClient } from '@/api/queryClient';
import { connectSocket, type MemberSocket } from '@/api/socket';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';

/** Keeps one socket open while a member is signed in. Call it once. */
export function useMemberSocket(): MemberSocket | null {
  const token = useSession((session) => session.member && session.token);

  useEffect(() => {
    if (!token) return;
    const { socket, close } = connectSocket(token, reportUnauthorized);
    const lost = (): void => useConnection.setState({ status: 'lost' });
    socket.on('connect', () => useConnection.setState({ status: 'connected' }));
    socket.on('disconnect', lost).on('connect_error', lost);
    socket.on('stale', ({ roomId }) => {
      queryClient.removeQueries({ queryKey: roomId ? [...SAVED_CHAT_KEY, roomId] : SAVED_CHAT_KEY });
    });
    useConnection.setState({ socket });
    return () => {
      close();
      useConnection.setState(useConnection.getInitialState());
    };
  }, [token]);

  return useConnection((connection) => connection.socket);
}
