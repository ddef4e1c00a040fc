import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { withdrawLikes } from '../src/board/likes';
import { openDatabase } from '../src/db/open';
import { readSettings } from '../src/settings';
import { installation } from './support/cli';
import { addMember } from './support/members';
import { startTestServer } from './support/server';
import { signUp } from './support/signUp';

test('reads are answered while another process holds the write lock, and the waiting writes follow', async () => {
  const site = await installation();
  const server = await site.start(['try']);
  const member = await signUp(server, '물개');
  const other = await openDatabase(readSettings(site.env, 'trial'));
  onTestFinished(() => other.destroy());

  let answered = 0;
  const { writes } = await other.transaction().execute(async (trx) => {
    if (site.env.DATABASE_URL) await sql`lock table posts in exclusive mode`.execute(trx);
    // More than the server has connections.
    const writes = Array.from({ length: 20 }, () =>
      member.post('/posts', { category: 'free', title: 'a', body: 'b' }).finally(() => answered++),
    );
    for (let turn = 0; turn < 10; turn++) {
      for (const path of ['/posts', '/me', '/health']) expect((await member.get(path)).status).toBe(200);
    }
    expect(answered).toBe(0);
    return { writes };
  });
  expect((await Promise.all(writes)).map(({ status }) => status)).toEqual(writes.map(() => 201));
});

test('10,000 likes are withdrawn in a few statements', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { db } = server.context;
  const { id: userId } = await addMember(server);
  const post = { authorId: userId, category: 'free', title: 'a', body: 'b', mediaIds: '[]', createdAt: 0 } as const;
  for (let batch = 0; batch < 10; batch++) {
    const ids = Array.from({ length: 1000 }, (_, at) => `${batch}-${at}`);
    await db
      .insertInto('posts')
      .values(ids.map((id) => ({ ...post, id, likeCount: 3 })))
      .execute();
    await db
      .insertInto('likes')
      .values(ids.map((targetId) => ({ userId, targetType: 'post', targetId })))
      .execute();
  }

  let statements = 0;
  const counted = db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => (statements++, result),
  });
  await counted.transaction().execute((trx) => withdrawLikes(trx, userId));
  expect(statements).toBeLessThan(10);
  expect(await db.selectFrom('posts').select('likeCount').distinct().execute()).toEqual([{ likeCount: 2 }]);
});
