import type { Alert } from '../alerts/alert';
import type { ErrorReply } from '../errors';
import type { ChatMessage, NewMessage } from './messages';
import type { RoomId } from './rooms';

/** What a client may ask, and the acknowledgement that it gets unless it is refused. */
export interface SocketRequests {
  join: { payload: { roomId: RoomId }; reply: { roomId: RoomId; muted: boolean } };
  leave: { payload: object; reply: object };
  message: { payload: NewMessage; reply: ChatMessage };
}

/** What the server sends unasked. */
export interface SocketNews {
  message: (message: ChatMessage) => void;
  withdrawn: (message: { roomId: RoomId; id: string }) => void;
  /** What the member may see has changed, in one room or (without `roomId`) in all. */
  stale: (scope: { roomId?: RoomId }) => void;
  muted: (standing: { muted: boolean }) => void;
  /** Until `id` is reported as seen, `GET /me/alerts` gives it again. */
  alert: (alert: Alert, id: string) => void;
  /** The refusal of a request that asked for no acknowledgement. */
  refused: (refusal: ErrorReply) => void;
}
