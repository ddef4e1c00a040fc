import { generateKeyPairSync } from 'node:crypto';
import { request } from 'node:http';
import { PROVIDERS } from '@waterspot/core/accounts/member';
import { UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { buildServer } from '../src/http/server';
import { readSettings } from '../src/settings';
import { installation } from './support/cli';
import { clientOf } from './support/members';
import { CLAIMS, identityToken, providerKey } from './support/providers';
import { serverWithProviders } from './support/signIn';

const strangerKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
const outcome = ({ status, body }: { status: number; body?: { code?: string } }) => `${status} ${body?.code ?? 'ok'}`;

describe.each(PROVIDERS)('an identity token from %s', (provider) => {
  it('leads to the profile form the first time, and straight in after that', async () => {
    const { server, logIn, sendProfile, users, providers } = await serverWithProviders();
    const first = (await logIn('someone', provider)).body;
    expect(first).toEqual({ token: expect.any(String), needsProfile: true });
    expect(await users()).toEqual([]);
    expect((await clientOf(server, first.token).get('/me')).status).toBe(401);

    const { token } = (await sendProfile(first.token, { nickname: '물개', role: 'operator' })).body;
    const member = (await clientOf(server, token).get('/me')).body;
    expect(member).toEqual({
      id: expect.any(String),
      provider,
      nickname: '물개',
      role: 'member',
      notifyComments: true,
      notifyChat: true,
    });

    const second = (await logIn('someone', provider)).body;
    expect(second.needsProfile).toBe(false);
    expect((await clientOf(server, second.token).get('/me')).body).toEqual(member);
    expect(providers.keyFetches).toBe(1);
    const stored = await server.context.db.selectFrom('sessions').selectAll().execute();
    expect(JSON.stringify([stored, server.logs])).not.toContain(token);
  });

  it('is refused when forged, expired or meant for someone else', async () => {
    const { present } = await serverWithProviders();
    const publicPem = Buffer.from(providerKey.publicKey.export({ type: 'spki', format: 'pem' }));
    const tokens = {
      forged: identityToken(provider, {}, { key: strangerKey }),
      unknownKey: identityToken(provider, {}, { key: strangerKey, kid: 'other' }),
      signedWithPublicKey: identityToken(provider, {}, { key: publicPem, alg: 'HS256' }),
      otherAlgorithm: identityToken(provider, {}, { alg: 'RS512' }),
      unsigned: new UnsecuredJWT({ ...CLAIMS[provider], sub: 'someone' }).setExpirationTime('5m').encode(),
      expired: identityToken(provider, { exp: Math.floor(Date.now() / 1000) - 60 }),
      endless: identityToken(provider, { exp: undefined }),
      wrongAudience: identityToken(provider, { aud: 'another.app' }),
      wrongIssuer: identityToken(provider, { iss: 'https://issuer.example' }),
      otherProvider: identityToken(provider === 'apple' ? 'kakao' : 'apple'),
      nobody: identityToken(provider, { sub: undefined }),
      garbage: 'not a token',
    };
    for (const [name, token] of Object.entries(tokens)) {
      expect(outcome(await present(provider, await token)), name).toBe('401 invalid_token');
    }
  });
});

describe('providers', () => {
  it("accepts Google's other issuer and each listed client id", async () => {
    const { present } = await serverWithProviders();
    const token = await identityToken('google', { iss: 'accounts.google.com', aud: 'ios.apps.example' });
    expect(outcome(await present('google', token))).toBe('200 ok');
  });

  it('keeps the same `sub` apart at two providers', async () => {
    const { register, logIn } = await serverWithProviders();
    await register('otter', 'kakao');
    expect((await logIn('sub-otter', 'google')).body.needsProfile).toBe(true);
  });

  it.each([false, true])('says that one is not set up (trial: %s)', async (trial) => {
    const { logIn } = await serverWithProviders({ trial, env: { GOOGLE_CLIENT_IDS: '' } });
    expect(outcome(await logIn('someone', 'google'))).toBe('501 provider_not_set_up');
  });

  it('does not call a token forged when the keys cannot be fetched', async () => {
    const { logIn, providers } = await serverWithProviders();
    providers.down = true;
    expect(outcome(await logIn('someone'))).toBe('503 provider_unreachable');
    providers.down = false;
    expect(outcome(await logIn('someone'))).toBe('200 ok');
  });

  it.each([
    { APPLE_PRIVATE_KEY: 'secret' },
    { KAKAO_KEYS_URL: 'http://keys.example/jwks' },
    { GOOGLE_CLIENT_IDS: ',' },
  ])('names the wrong setting in %j', (env) =>
    expect(() => readSettings(env, 'real')).toThrow(`Wrong setting ${Object.keys(env)[0]}`),
  );
});

describe('the profile', () => {
  it.each([
    [2014, true, '403 under_age'],
    [2030, true, '400 invalid'],
    [2013, undefined, '403 under_age'],
    [2013, false, '403 under_age'],
    [2013, true, '200 ok'],
    [2012, false, '200 ok'],
    [90, true, '400 invalid'],
  ])('born in %i, birthday passed %s, as 2027 begins in Seoul: %s', async (birthYear, birthdayPassed, expected) => {
    const { server, logIn, sendProfile, users } = await serverWithProviders();
    server.clock.set('2026-12-31T15:00:00Z');
    const { token } = (await logIn('someone')).body;
    expect(outcome(await sendProfile(token, { nickname: 'otter', birthYear, birthdayPassed }))).toBe(expected);
    expect(await users()).toHaveLength(expected === '200 ok' ? 1 : 0);
  });

  it('refuses a taken, reserved or invisible nickname, and then takes another', async () => {
    const { register, logIn, sendProfile } = await serverWithProviders();
    await register('Otter');
    const { token } = (await logIn('second')).body;
    const outcomes = [];
    for (const nickname of ['oTTER', 'Ｏｔｔｅｒ', 'Deleted User', 'Otter\u200b', 'Seal']) {
      outcomes.push(outcome(await sendProfile(token, { nickname })));
    }
    expect(outcomes).toEqual([...Array(3).fill('409 nickname_taken'), '400 invalid', '200 ok']);
  });

  it('gives a nickname to one of 20 who ask at once', async () => {
    const { logIn, sendProfile, users } = await serverWithProviders();
    const logins = await Promise.all(Array.from({ length: 20 }, (_, n) => logIn(`person-${n}`)));
    const replies = await Promise.all(logins.map(({ body }) => sendProfile(body.token, { nickname: 'otter' })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect(await users()).toHaveLength(1);
  });

  it('makes one account from 20 simultaneous tries by one person', async () => {
    const { logIn, sendProfile, users } = await serverWithProviders();
    const { token } = (await logIn('someone')).body;
    const replies = await Promise.all(
      Array.from({ length: 20 }, (_, n) => sendProfile(token, { nickname: `otter${n % 2}` })),
    );
    expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(200));
    expect(await users()).toHaveLength(1);
  });

  it('needs a fresh token from this installation', async () => {
    const { server, logIn, sendProfile, register } = await serverWithProviders();
    const foreign = (await (await serverWithProviders()).logIn('someone')).body.token;
    const stale = (await logIn('someone')).body.token;
    server.clock.advance(31 * 60_000);
    for (const token of ['', 'made-up', foreign, stale, (await register('seal')).token]) {
      expect(outcome(await sendProfile(token, { nickname: 'otter' }))).toBe('401 sign_up_expired');
    }
  });

  it('can be sent to another server on the same database', async () => {
    const { server, logIn } = await serverWithProviders();
    const { api } = await buildServer({ db: server.context.db, settings: server.context.settings });
    const reply = await api.inject({
      method: 'POST',
      url: '/auth/profile',
      headers: { authorization: `Bearer ${(await logIn('someone')).body.token}` },
      payload: { nickname: 'otter', birthYear: 1990 },
    });
    await api.close();
    expect(reply.statusCode).toBe(200);
  });
});

describe('the trial sign-in', () => {
  async function enter(server: { url: string }, subject: string) {
    const guest = clientOf(server);
    const { identityToken } = (await guest.post('/trial/token', { provider: 'google', subject })).body;
    const first = (await guest.post('/auth/login', { provider: 'google', identityToken })).body;
    const { token } = (
      await clientOf(server, first.token).post('/auth/profile', { birthYear: 1990, nickname: subject })
    ).body;
    return clientOf(server, token);
  }

  /** Not `fetch`, which fixes the Host header and reuses connections. */
  const ask = (server: { url: string }, subject: string, headers = {}) =>
    new Promise((resolve, reject) => {
      const options = { method: 'POST', agent: false, headers: { 'content-type': 'application/json', ...headers } };
      request(`${server.url}/trial/token`, options, (response) => resolve(response.resume().statusCode))
        .on('error', reject)
        .end(JSON.stringify({ provider: 'google', subject }));
    });

  it('makes members, and an operator of the subject `operator`', async () => {
    const { server } = await serverWithProviders({ trial: true, env: { GOOGLE_CLIENT_IDS: '' } });
    expect((await (await enter(server, 'mina')).get('/me')).body.role).toBe('member');
    expect((await (await enter(server, 'operator')).get('/me')).body.role).toBe('operator');
  });

  it('has its tokens verified like any other', async () => {
    const { server, guest, present } = await serverWithProviders({ trial: true });
    const token = (await guest.post('/trial/token', { provider: 'apple', subject: 'mina' })).body.identityToken;
    expect(outcome(await present('kakao', token))).toBe('401 invalid_token');
    const forged = await identityToken('apple', { iss: 'urn:water-spot-map:trial', aud: 'apple' });
    expect(outcome(await present('apple', forged))).toBe('401 invalid_token');
    expect(outcome(await present('apple', token))).toBe('200 ok');
    server.clock.advance(11 * 60_000);
    expect(outcome(await present('apple', token))).toBe('401 invalid_token');
  });

  it('does not exist under `serve`', async () => {
    const real = await serverWithProviders();
    const trial = await serverWithProviders({ trial: true });
    const body = { provider: 'apple', subject: 'operator' };
    expect((await real.guest.post('/trial/token', body)).status).toBe(404);
    const token = (await trial.guest.post('/trial/token', body)).body.identityToken;
    expect(outcome(await real.present('apple', token))).toBe('401 invalid_token');
  });

  it('is refused when forwarded or under a foreign Host', async () => {
    const { server } = await serverWithProviders({ trial: true, env: { TRUST_PROXY: 'loopback' } });
    expect(await ask(server, 'mina', { host: 'localhost:3000' })).toBe(200);
    for (const headers of [
      { host: 'tunnel.example' },
      { host: '127.0.0.1.tunnel.example' },
      { 'x-forwarded-for': '127.0.0.1' },
      { host: 'tunnel.example', 'x-forwarded-host': 'localhost' },
      { forwarded: 'for=192.0.2.1' },
    ]) {
      expect(await ask(server, 'mina', headers), JSON.stringify(headers)).toBe(403);
    }
  });

  it('lets a phone on the network in as a member only', async () => {
    const { server } = await serverWithProviders({ trial: true });
    await enter(server, 'promoted');
    await server.context.db.updateTable('users').set({ role: 'operator' }).execute();
    server.api.server.on('connection', (socket) =>
      Object.defineProperty(socket, 'remoteAddress', { value: '192.0.2.7' }),
    );
    expect(await Promise.all(['mina', 'operator', ' operator ', 'promoted'].map((name) => ask(server, name)))).toEqual([
      200, 403, 403, 403,
    ]);
  });

  it('has `grant-operator` promote a member while the server runs', async () => {
    const { start, run } = await installation();
    expect(await run(['grant-operator', 'Mina'])).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/There is no |No member/),
    });
    const mina = await enter(await start(['try']), 'Mina');
    expect(await run(['grant-operator', 'mina'])).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('now an operator'),
    });
    expect((await mina.get('/me')).body.role).toBe('operator');
  }, 120_000);
});
