import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openDatabase } from '../src/db/open';
import { readSettings } from '../src/settings';
import { installation } from './support/cli';
import { scratchFolder } from './support/scratch';

test('try serves the starter spots on loopback, stops cleanly, and leaves a database that serve refuses', async () => {
  const { start, run } = await installation();
  const trial = await start(['try'], { HOST: '0.0.0.0' });
  expect((await trial.get('/spots')).spots).toHaveLength(1186);
  expect(await trial.get('/config')).toMatchObject({ trial: true });
  const ended = await trial.stop();
  expect(ended).toMatchObject({ code: 0, stderr: '' });
  expect(ended.stdout).not.toContain('On the same network');

  expect(await run(['serve'])).toMatchObject({ code: 1, stderr: expect.stringContaining('This is a trial database') });
});

test('import reaches a running server, once, and try refuses its database', async () => {
  const { start, run, dataDir } = await installation();
  const server = await start(['serve', '--no-starter-spots']);
  const file = join(dataDir, 'spots.csv');
  await writeFile(file, '장소명,위도,경도\n용소 계곡,37.5,127.5\n뒤바뀐 곳,127.5,37.5\n');
  const command = ['import', file, '--type', '계곡', '--activities', '물놀이,snorkel'];

  expect((await run([...command, '--dry-run'])).stdout).toContain('would add 1 spot ');
  const { code, stdout } = await run(command);
  expect(code).toBe(0);
  expect(stdout).toContain('Line 3 "뒤바뀐 곳": latitude and longitude swapped');
  expect(stdout).toContain('Added 1 spot ');
  await expect
    .poll(async () => (await server.get('/spots')).spots, { timeout: 10_000 })
    .toMatchObject([{ name: '용소 계곡', type: 'valley', activities: ['snorkel', 'play'] }]);
  expect((await run(command)).stdout).toContain('Added 0 spots');

  expect(await run(['try'])).toMatchObject({ code: 1, stderr: expect.stringContaining('This is a real database') });
  const clash = await run(['serve', '--no-starter-spots'], { PORT: new URL(server.url).port });
  expect(clash).toMatchObject({ code: 1, stderr: expect.stringContaining('is in use') });
});

test('without DATA_DIR, no command makes a stray database or takes the trial in silence', async () => {
  const cwd = await scratchFolder();
  const { start, run } = await installation(cwd);
  const unset = { DATA_DIR: '', DATABASE_URL: '' };
  const saysSo = expect.stringContaining('DATA_DIR is not set');
  await writeFile(join(cwd, 'spots.csv'), 'name,lat,lng,type,activities\n용소 계곡,37.5,127.5,valley,play\n');
  expect(await run(['import', 'spots.csv'], unset)).toMatchObject({ code: 1, stderr: saysSo });
  expect(await readdir(cwd)).toEqual(['spots.csv']);

  await (await start(['try'], unset)).stop();
  expect(await run(['import', 'spots.csv'], unset)).toMatchObject({ code: 0, stderr: saysSo });
  expect(await run(['backup', 'copy'], unset)).toMatchObject({ code: 1, stderr: saysSo });
  expect(await run(['backup', 'copy', '--trial'], unset)).toMatchObject({ code: 0, stderr: '' });
});

test('import says when DATA_DIR had no database', async () => {
  const { run } = await installation();
  const { stderr } = await run(['import', 'data/starter-spots.csv', '--dry-run'], { DATABASE_URL: '' });
  expect(stderr).toContain('had no database');
});

test('two servers can start at once on an empty database', async () => {
  const { start } = await installation();
  const servers = await Promise.all([start(['serve']), start(['serve'])]);
  const [first, second] = await Promise.all(servers.map((server) => server.get('/catalogue')));
  expect(first.rows).toHaveLength(1186);
  expect(second).toMatchObject({ epoch: first.epoch, rows: first.rows });
});

test('a database from a newer release is refused untouched', async () => {
  const { run, env } = await installation();
  const db = await openDatabase(readSettings(env, 'real'));
  try {
    await db.insertInto('migrations').values({ name: 'from-the-future' }).execute();
    expect(await run(['serve'])).toMatchObject({ code: 1, stderr: expect.stringContaining('newer release') });
    expect(await db.selectFrom('marks').selectAll().execute()).toEqual([]);
    expect(await db.selectFrom('spots').selectAll().execute()).toEqual([]);
  } finally {
    await db.destroy();
  }
});

test.runIf(process.env.TEST_DATABASE_URL)('a server outlives its PostgreSQL connections', async () => {
  const { start, env } = await installation();
  const server = await start(['serve', '--no-starter-spots']);
  const db = await openDatabase(readSettings(env, 'real'));
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
  await db.destroy();
  await expect.poll(() => server.get('/health'), { timeout: 10_000 }).toEqual({ status: 'ok' });
  expect((await server.stop()).code).toBe(0);
});

test.each([
  [['serve'], { PORT: 'http' }, 'Wrong setting PORT'],
  [['import', 'no-such-file.csv'], {}, 'Cannot read no-such-file.csv'],
  [['import', 'data/starter-spots.csv', '--type', 'lake'], {}, 'unknown type "lake"'],
])('%j with %j says what is wrong, without a stack', async (args, env, message) => {
  const { code, stderr } = await (await installation()).run(args, env);
  expect([code, stderr]).toEqual([1, expect.stringContaining(message)]);
  expect(stderr.trim().split('\n')).toHaveLength(1);
});
