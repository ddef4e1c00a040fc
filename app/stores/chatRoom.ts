import { NATIONWIDE, roomIdSchema, type RoomId } from '@waterspot/core/chat/rooms';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedState } from '@/utils/storage/storage';

/** Null until the device's storage has been read, so that the wrong room is never joined on the way. */
export const useChosenRoom = create<{ roomId: RoomId | null }>()(
  persist((): { roomId: RoomId | null } => ({ roomId: null }), {
    name: 'chat-room',
    storage: savedState,
    merge: (saved, { roomId }) => ({
      roomId: roomId ?? roomIdSchema.catch(NATIONWIDE).parse((saved as { roomId?: unknown } | undefined)?.roomId),
    }),
  }),
);

export function chooseRoom(roomId: RoomId): void {
  useChosenRoom.setState({ roomId });
}
