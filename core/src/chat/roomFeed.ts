import { PAGE_LIMITS } from '../paging';
import type { ChatMessage, History, HistoryQuery } from './messages';

/** Someone further behind than this starts again from the newest page, and scrolls back for the rest. */
const MOST_PAGES_BEHIND = 5;

export interface RoomView {
  /** Oldest first. Undefined until history has been read. */
  messages: ChatMessage[] | undefined;
  hasOlder: boolean;
  fetchingOlder: boolean;
  failure: Error | null;
}

type Stretch = Omit<History, 'more'>;

const joined = (earlier: Stretch, later: Stretch): Stretch => ({
  messages: [...earlier.messages, ...later.messages],
  from: earlier.from,
  through: later.through,
});

/**
 * Merges one room's history with its live events, which may be lost, repeated, late or out of order. It holds one
 * unbroken stretch of the room's numbers and reads one page at a time, so that replies cannot overtake each other.
 */
export class RoomFeed {
  private known: Stretch | undefined;
  /** Live messages that do not yet adjoin `known`, by number. */
  private readonly ahead = new Map<number, ChatMessage>();
  private readonly withdrawn = new Set<string>();
  private stale = false;
  private olderWanted = false;
  private reading = false;
  private failure: Error | null = null;

  constructor(
    private readonly read: (query: Partial<HistoryQuery>) => Promise<History>,
    private readonly show: (view: RoomView) => void,
  ) {}

  /** Reads everything held again: messages may have been hidden or removed as well as added. */
  refresh(): void {
    this.stale = true;
    void this.work();
  }

  receive(message: ChatMessage): void {
    this.ahead.set(message.seq, message);
    void this.work();
  }

  withdraw(id: string): void {
    this.withdrawn.add(id);
    this.publish();
  }

  readOlder(): void {
    this.olderWanted = true;
    void this.work();
  }

  private async work(): Promise<void> {
    if (this.reading) return this.publish();
    this.reading = true;
    try {
      for (;;) {
        this.absorb();
        this.publish();
        if (this.stale || this.ahead.size > 0) await this.catchUp();
        else if (this.olderWanted) await this.extendBack();
        else break;
        this.failure = null;
      }
    } catch (error) {
      this.failure = error as Error;
      this.olderWanted = false;
      this.publish();
    } finally {
      this.reading = false;
    }
  }

  private absorb(): void {
    if (!this.known) return;
    for (const message of this.pending()) {
      if (message.seq > this.known.through + 1) break;
      this.known = joined(this.known, { messages: [message], from: message.seq, through: message.seq });
    }
    for (const seq of this.ahead.keys()) if (seq <= this.known.through) this.ahead.delete(seq);
  }

  private pending(): ChatMessage[] {
    const through = this.known?.through ?? 0;
    return [...this.ahead.values()].filter(({ seq }) => seq > through).sort((a, b) => a.seq - b.seq);
  }

  private async catchUp(): Promise<void> {
    const { known, stale } = this;
    // These were stored before the read begins, so it has the last word on them and no gap is asked about twice.
    const answered = [...this.ahead.keys()];
    this.stale = false;
    try {
      const trusted = known && stale ? { messages: [], from: known.from, through: known.from - 1 } : known;
      this.known = (trusted && (await this.readOnFrom(trusted))) ?? (await this.read({}));
    } catch (error) {
      this.stale ||= stale;
      throw error;
    }
    for (const seq of answered) this.ahead.delete(seq);
  }

  private async readOnFrom(start: Stretch): Promise<Stretch | undefined> {
    let stretch = start;
    for (let pages = 0; pages < MOST_PAGES_BEHIND; pages++) {
      const page = await this.read({ after: stretch.through, limit: PAGE_LIMITS.most });
      // The numbers have gone back, as they do when the server is restored from a backup.
      if (page.through < stretch.through) return undefined;
      stretch = joined(stretch, page);
      if (!page.more) return stretch;
    }
    return undefined;
  }

  private async extendBack(): Promise<void> {
    const { known } = this;
    if (known && known.from > 1) this.known = joined(await this.read({ before: known.from }), known);
    this.olderWanted = false;
  }

  private publish(): void {
    const { known, failure } = this;
    this.show({
      messages: known && [...known.messages, ...this.pending()].filter(({ id }) => !this.withdrawn.has(id)),
      hasOlder: known !== undefined && known.from > 1,
      fetchingOlder: this.olderWanted,
      failure,
    });
  }
}
