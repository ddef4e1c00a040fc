import { create } from 'zustand';
import type { MemberSocket } from '@/api/socket';

interface Connection {
  /** The signed-in member's one socket. */
  socket: MemberSocket | null;
  /** `opening` until the first try has ended. */
  status: 'opening' | 'connected' | 'lost';
}

export const useConnection = create<Connection>(() => ({ socket: null, status: 'opening' }));
