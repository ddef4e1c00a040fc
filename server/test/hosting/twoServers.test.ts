import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { installation } from '../support/cli';
import { uploadPhoto } from '../support/media';
import { clientOf } from '../support/members';
import { signUp } from '../support/signUp';
import { openSocket } from '../support/sockets';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;
const TEST_DATABASE_RESTART = process.env.TEST_DATABASE_RESTART;
const WAIT = { timeout: 30_000, interval: 250 };

async function chatOn(server, member) {
  const chat = await openSocket(server, member, { reconnection: true });
  chat.socket.on('connect', () => void chat.join());
  await chat.join();
  return chat;
}

test.runIf(TEST_DATABASE_URL && TEST_DATABASE_RESTART)(
  'two servers start at once, act as one, and outlive a database restart',
  async () => {
    const site = await installation();
    const [one, two] = await Promise.all([site.start(['try']), site.start(['try'])]);
    expect((await two.get('/spots')).spots).toHaveLength(1186);
    const [ann, bob] = [await signUp(one, 'ann'), await signUp(two, 'bob')];
    const [annsChat, bobsChat] = [await chatOn(one, ann), await chatOn(two, bob)];

    async function actAsOne(name) {
      const mediaIds = [await uploadPhoto(ann)];
      const { body: spot } = await ann.post('/spots', {
        name,
        type: 'valley',
        activities: ['play'],
        lat: 37,
        lng: 128,
        mediaIds,
      });
      await expect.poll(async () => (await two.get('/catalogue')).rows.some(([id]) => id === spot.id), WAIT).toBe(true);
      expect((await fetch(`${two.url}/media/${mediaIds[0]}`)).status).toBe(200);

      const tries = [one, two, one, two, one, two].map((server) =>
        clientOf(server, bob.token).post(`/spots/${spot.id}/headcount`, { count: 7 }),
      );
      expect((await Promise.all(tries)).map(({ status }) => status).sort()).toEqual([201, 429, 429, 429, 429, 429]);
      for (const server of [one, two])
        await expect.poll(async () => (await server.get(`/spots/${spot.id}`)).headcount, WAIT).toBe(7);

      // The relay between servers drops what is sent while it reconnects, so this keeps talking until it is heard.
      await expect
        .poll(
          async () => (
            annsChat.socket.emit('message', { roomId: 'nationwide', text: name }),
            bobsChat.heard('message').some(({ text }) => text === name)
          ),
          {
            ...WAIT,
            interval: 1500,
          },
        )
        .toBe(true);

      const { body: post } = await ann.post('/posts', { category: 'free', title: name, body: name });
      await expect
        .poll(
          async () => (
            await bob.post('/comments', { postId: post.id, body: name }),
            annsChat.heard('alert').some((heard) => JSON.stringify(heard).includes(post.id))
          ),
          { ...WAIT, interval: 1500 },
        )
        .toBe(true);
    }

    await actAsOne('before the restart');
    await promisify(execFile)('sh', ['-c', TEST_DATABASE_RESTART]);
    for (const server of [one, two]) await expect.poll(() => server.get('/health'), WAIT).toEqual({ status: 'ok' });
    await actAsOne('after the restart');
    expect((await Promise.all([one.stop(), two.stop()])).map(({ code }) => code)).toEqual([0, 0]);
  },
);
