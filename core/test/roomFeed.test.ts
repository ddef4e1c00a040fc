import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { ChatMessage, History, HistoryQuery } from '../src/chat/messages';
import { RoomFeed, type RoomView } from '../src/chat/roomFeed';

/** A room as one reader sees it. Pages are short, so that paging happens. */
function room(pageSize = 4) {
  const visible = new Map<number, ChatMessage>();
  let last = 0;
  const messageAt = (seq: number) => ({ id: `m${seq}`, seq }) as ChatMessage;
  const all = () => [...visible.values()].sort((a, b) => a.seq - b.seq);
  return {
    visible,
    all,
    add(shown = true) {
      const message = messageAt(++last);
      if (shown) visible.set(last, message);
      return message;
    },
    page({ after, before = Infinity }: Partial<HistoryQuery>): History {
      const through = Math.min(last, before - 1);
      const rest = all().filter(({ seq }) => seq > (after ?? 0) && seq <= through);
      const more = rest.length > pageSize;
      const messages = after === undefined ? rest.slice(-pageSize) : rest.slice(0, pageSize);
      return after === undefined
        ? { messages, from: more ? messages[0]!.seq : 1, through, more }
        : { messages, from: after + 1, through: more ? messages.at(-1)!.seq : through, more };
    },
  };
}

function follow(read: (query: Partial<HistoryQuery>) => Promise<History>) {
  const views: RoomView[] = [];
  const feed = new RoomFeed(read, (view) => views.push(view));
  return { feed, views, view: () => views.at(-1)!, seqs: () => views.at(-1)!.messages?.map(({ seq }) => seq) };
}

const step = fc.record({
  act: fc.constantFrom(
    'say',
    'say',
    'repeated',
    'lost',
    'blocked',
    'remove',
    'hide',
    'reconnect',
    'older',
    'wait',
    'wait',
  ),
  pick: fc.nat(),
});

test('however events and replies are lost, repeated or delayed, the room ends with nothing missing or doubled', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.array(step, { maxLength: 60, size: 'max' }), async (network, steps) => {
      const server = room();
      const later = (deliver: () => void) => void network.schedule(Promise.resolve()).then(deliver);
      const { feed, views, view } = follow((query) => network.schedule(Promise.resolve(server.page(query))));
      feed.refresh();

      for (const { act, pick } of steps) {
        const picked = server.all()[pick % (server.visible.size || 1)];
        if (act === 'say' || act === 'repeated') {
          const message = server.add();
          later(() => feed.receive(message));
          if (act === 'repeated') later(() => feed.receive(message));
        } else if (act === 'lost' || act === 'blocked') server.add(act === 'lost');
        else if (picked && (act === 'remove' || act === 'hide')) {
          server.visible.delete(picked.seq);
          later(() => (act === 'remove' ? feed.withdraw(picked.id) : feed.refresh()));
        } else if (act === 'reconnect') feed.refresh();
        else if (act === 'older') feed.readOlder();
        else if (network.count() > 0) await network.waitNext(1);
      }
      // Only a later message can show that one was lost.
      feed.receive(server.add());
      await network.waitIdle();
      while (view().hasOlder) {
        feed.readOlder();
        await network.waitIdle();
      }

      expect(view().messages).toEqual(server.all());
      for (const { messages = [] } of views) {
        expect(messages.every(({ seq }, at) => at === 0 || seq > messages[at - 1]!.seq)).toBe(true);
      }
    }),
    { numRuns: 200 },
  );
});

test("a gap left by a blocked author's message is asked about once, and messages in order not at all", async () => {
  const server = room();
  const asked: unknown[] = [];
  const { feed, seqs } = follow(async (query) => (asked.push(query.after), server.page(query)));
  feed.refresh();
  for (const shown of [true, false, true, true, true]) {
    await settle();
    const message = server.add(shown);
    if (shown) feed.receive(message);
  }
  expect(seqs()).toEqual([1, 3, 4, 5]);
  expect(asked).toEqual([undefined, 1]);
});

test('a failed read keeps what is shown, and is made again with the next message', async () => {
  const server = room();
  let failing = false;
  const { feed, view, seqs } = follow(async (query) =>
    failing ? Promise.reject(new Error('down')) : server.page(query),
  );
  server.add();
  feed.refresh();
  await settle();

  failing = true;
  server.visible.delete(1);
  feed.refresh();
  await settle();
  expect([seqs(), view().failure?.message]).toEqual([[1], 'down']);

  failing = false;
  feed.receive(server.add());
  await settle();
  expect([seqs(), view().failure]).toEqual([[2], null]);
});

test('someone far behind gets the newest page and can scroll back', async () => {
  const server = room();
  const { feed, view, seqs } = follow(async (query) => server.page(query));
  feed.refresh();
  await settle();
  for (let count = 0; count < 100; count++) server.add();
  feed.refresh();
  await settle();
  expect([seqs(), view().hasOlder]).toEqual([[97, 98, 99, 100], true]);
});
