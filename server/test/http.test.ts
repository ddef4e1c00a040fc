import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../src/settings';
import { uploadPhoto } from './support/media';
import { addMember } from './support/members';
import { scratchFolder } from './support/scratch';
import { startTestServer, type TestServerOptions } from './support/server';

async function start(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

describe('settings', () => {
  test('unset or blank ones are null in /config', async () => {
    const server = await start({ env: { SUPPORT_URL: ' ' } });
    const { body } = await server.get('/config');
    expect(body).toEqual({ publicUrl: null, tileUrl: null, tileAttribution: null, supportUrl: null, trial: true });
  });

  test('reach /config and the content policy', async () => {
    const TILE_URL = 'https://{s}.tiles.example/{z}/{x}/{y}.png';
    const env = { PUBLIC_URL: 'https://spots.example/', TILE_URL, TILE_ATTRIBUTION: '© Tiles' };
    const { body, headers } = await (await start({ trial: false, env })).get('/config');
    expect(body).toMatchObject({ publicUrl: 'https://spots.example', tileUrl: TILE_URL, trial: false });
    expect(headers.get('content-security-policy')).toMatch(/img-src [^;]*https:\/\/\*\.tiles\.example/);
    expect(headers.get('strict-transport-security')).toContain('max-age');
  });

  test.each([
    [{ PORT: '80a' }, 'PORT'],
    [{ PORT: '70000' }, 'PORT'],
    [{ HOST: 'http://x' }, 'HOST'],
    [{ DATABASE_URL: 'mysql://db.example' }, 'DATABASE_URL'],
    [{ PUBLIC_URL: 'spots.example' }, 'PUBLIC_URL'],
    [{ SUPPORT_URL: 'javascript:alert(1)' }, 'SUPPORT_URL'],
    [{ TILE_URL: 'https://tiles.example/map.png' }, 'TILE_URL'],
    [{ TILE_URL: 'https://tiles.example/{z}/{x}/{y}.png' }, 'TILE_ATTRIBUTION'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  ])('%j is refused, naming %s', (env, name) => {
    expect(() => readSettings(env, 'real')).toThrow(`Wrong setting ${name}:`);
  });
});

describe('failures', () => {
  test('a database error is a plain 500, logged without the query or token', async () => {
    const server = await start();
    expect((await server.get('/health')).status).toBe(200);
    await server.context.db.schema.alterTable('catalogueHead').renameTo('away').execute();
    const reply = await server.get('/spots?bbox=127.4321,37,128,38', { headers: { authorization: 'Bearer s3cret' } });
    expect(reply).toMatchObject({ status: 500, body: { code: 'internal' } });
    expect(reply.body.message).not.toContain('catalogueHead');
    expect(server.logs.join()).toContain('"route":"/spots"');
    expect(server.logs.join()).not.toMatch(/127\.4321|s3cret/);

    await server.context.db.schema.alterTable('away').renameTo('catalogueHead').execute();
    expect((await server.get('/spots')).status).toBe(200);
  });

  test("a member's requests, good, refused and failing, leave no token or position in the fullest log", async () => {
    const server = await start({ env: { LOG_LEVEL: 'debug' } });
    const member = await addMember(server);
    const spot = { name: 'A valley', type: 'valley', activities: ['play'], lat: 37.8765, lng: 127.4321 };
    const mediaIds = [await uploadPhoto(member)];
    const bbox = 'bbox=127.4321,37.8765,128,38';
    const replies = [
      await member.get(`/spots?${bbox}`),
      await member.get('/spots/search?q=37.8765,127.4321'),
      await member.get(`/spots?${bbox},1`),
      await member.get(`/nothing?${bbox}`),
      await member.get(`/spots/%E0%A4?${bbox}`),
    ];
    await server.context.db.schema.alterTable('spots').renameTo('away').execute();
    replies.push(await member.post(`/spots?${bbox}`, { ...spot, mediaIds }));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 400, 404, 400, 500]);
    expect(server.logs.join()).toContain('"route":"/spots"');
    for (const secret of [member.token, '127.4321', '37.8765']) expect(server.logs.join()).not.toContain(secret);
  });

  test('/health fails without the database', async () => {
    const server = await start();
    await server.context.db.destroy();
    expect(await server.get('/health')).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
  });

  test('a malformed address gets the usual error body', async () => {
    const { status, body } = await (await start()).get('/spots/%E0%A4');
    expect([status, Object.keys(body)]).toEqual([400, ['code', 'message']]);
  });

  test('the fault switches act on their paths until cleared', async () => {
    const server = await start();
    server.faults.refuse(429, '/spots');
    server.faults.offline('/catalogue');
    server.faults.loseReplies('/config');
    expect((await server.get('/spots')).status).toBe(429);
    await expect(server.get('/catalogue')).rejects.toThrow();
    await expect(server.get('/config')).rejects.toThrow();
    expect((await server.get('/health')).status).toBe(200);
    server.faults.clear();
    expect((await server.get('/catalogue')).status).toBe(200);
  });
});

test('serves the web app at its own paths, over plain http too', async () => {
  const webDir = await scratchFolder();
  const bundle = `/_expo/index-${'0f'.repeat(16)}.js`;
  await mkdir(join(webDir, '_expo'));
  await writeFile(join(webDir, 'index.html'), '<p>app</p>');
  await writeFile(join(webDir, bundle), 'run()');
  await writeFile(join(webDir, `${bundle}.gz`), gzipSync('run()'));
  const server = await start({ webDir });
  const visit = (path: string) => fetch(server.url + path, { headers: { accept: 'text/html' } });

  for (const path of ['/', '/spot/abc', '/post/1?from=a.b', '/sos', '/board']) {
    const page = await visit(path);
    expect([page.status, await page.text(), page.headers.get('cache-control')]).toEqual([
      200,
      '<p>app</p>',
      'no-cache',
    ]);
    expect(page.headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    expect(page.headers.get('strict-transport-security')).toBeNull();
  }

  const script = await visit(bundle);
  expect(await script.text()).toBe('run()');
  expect(script.headers.get('content-encoding')).toBe('gzip');
  expect(script.headers.get('cache-control')).toContain('immutable');

  for (const path of ['/spots/nothing', '/_expo/gone.js']) expect((await visit(path)).status).toBe(404);
  expect(await server.get('/nothing')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
