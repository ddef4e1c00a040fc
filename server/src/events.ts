import type { ChatMessage } from '@waterspot/core/chat/messages';
import type { Target } from '@waterspot/core/content/authored';
import type { Spot, SpotFacts } from '@waterspot/core/spots/spot';
import type { Db } from './db/tables';
import type { SpotWriter } from './spots/writeSpots';

/** What one subject tells the others, so that it need not import them. */
interface Happenings {
  /** Inside the transaction that deletes an account: each subject erases or withdraws what it holds of the member. */
  memberLeaving: { writer: SpotWriter; userId: string };
  /** Inside the transaction that approves an edit or updates from a file. */
  spotRetyped: { writer: SpotWriter; spotId: string; type: SpotFacts['type'] };
  /** Inside the transaction that loads a starter list: each subject hands what it holds of the spot to the twin. */
  spotRetired: { writer: SpotWriter; spotId: string; twin: Pick<Spot, 'id' | 'type'> };
  /** Inside the transaction that takes a spot off the map for good, with no twin. */
  spotRemoved: { writer: SpotWriter; spotId: string };
  /** Inside the transaction in which moderation hid, restored or removed some of a spot's reviews. */
  reviewsModerated: { writer: SpotWriter; spotId: string };
  /** Inside the transaction in which a change of a spot cancelled them. */
  reservationsCancelled: { trx: Db; reservations: readonly { id: string; userId: string }[] };
  // The rest are told after their transaction has committed.
  sessionEnded: { sessionId: string };
  memberLeft: { userId: string };
  muteChanged: { userId: string; muted: boolean };
  /** The account was suspended and its items hidden, or that was undone. */
  suspensionChanged: { userId: string };
  blocksChanged: { blockerId: string };
  /** An item was hidden, restored or removed. */
  standingChanged: { target: Target };
  commentAdded: { postId: string; commentId: string };
  messageSent: { message: ChatMessage };
  editDecided: { editRequestId: string };
}

type Listener<Name extends keyof Happenings> = (happening: Happenings[Name]) => unknown;

export class Events {
  private readonly listeners: { [Name in keyof Happenings]?: Listener<Name>[] } = {};

  constructor(private readonly onError: (error: unknown, name: string) => void) {}

  on<Name extends keyof Happenings>(name: Name, listener: Listener<Name>): void {
    ((this.listeners[name] ??= []) as Listener<Name>[]).push(listener);
  }

  /** Waits for each listener in turn. A failure is the caller's, and rolls its transaction back. */
  async require<Name extends keyof Happenings>(name: Name, happening: Happenings[Name]): Promise<void> {
    for (const listener of this.listeners[name] ?? []) await listener(happening);
  }

  /** For after a commit: a listener's failure is logged, since the write that it follows has succeeded. */
  async tell<Name extends keyof Happenings>(name: Name, happening: Happenings[Name]): Promise<void> {
    for (const listener of this.listeners[name] ?? []) {
      try {
        await listener(happening);
      } catch (error) {
        this.onError(error, name);
      }
    }
  }
}
