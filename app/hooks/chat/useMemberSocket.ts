import { useEffect } from 'react';
import { fetchMember } from '@/api/accounts';
import { SAVED_CHAT_KEY } from '@/api/chat';
import { dropWrittenBy } from '@/api/blockedContent';
import { fetchBlocks } from '@/api/moderation';
import { queryClient } from '@/api/queryClient';
import { connectSocket, type MemberSocket } from '@/api/socket';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';

/** A 401 here ends the session, as it does on any request. */
function checkSession(): void {
  fetchMember().catch((error: unknown) => console.warn('The server refused the socket', error));
}

async function blockedIdsFrom(cursor?: string): Promise<string[]> {
  const { items, nextCursor } = await fetchBlocks(cursor);
  return [...items.map(({ id }) => id), ...(nextCursor === null ? [] : await blockedIdsFrom(nextCursor))];
}

/** For a block that was made on another phone, or whose reply was lost. */
function followBlocks(): void {
  blockedIdsFrom()
    .then(dropWrittenBy)
    .catch((error: unknown) => console.warn('The blocks were not read', error));
}

/** Keeps one socket open while a member is signed in. Call it once. */
export function useMemberSocket(): MemberSocket | null {
  const token = useSession((session) => session.member && session.token);

  useEffect(() => {
    if (!token) return;
    const { socket, close } = connectSocket(token, checkSession);
    const lost = (): void => useConnection.setState({ status: 'lost' });
    socket.on('connect', () => useConnection.setState({ status: 'connected' }));
    socket.on('connect', followBlocks);
    socket.on('disconnect', lost).on('connect_error', lost);
    socket.on('stale', ({ roomId }) => {
      queryClient.removeQueries({ queryKey: roomId ? [...SAVED_CHAT_KEY, roomId] : SAVED_CHAT_KEY });
      if (!roomId) followBlocks();
    });
    useConnection.setState({ socket });
    return () => {
      close();
      useConnection.setState(useConnection.getInitialState());
    };
  }, [token]);

  return useConnection((connection) => connection.socket);
}
