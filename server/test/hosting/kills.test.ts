import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { installation } from '../support/cli';
import { photoBytes, sendFile } from '../support/media';
import { clientOf } from '../support/members';
import { signUp } from '../support/signUp';

const ENV = { RATE_LIMIT_FACTOR: '1000' };

test('after 30 kills during writes and uploads, every acknowledged one is there', async () => {
  const site = await installation();
  const photo = await photoBytes({ width: 900, height: 600 });
  const acknowledged = { posts: new Map(), spots: new Map(), files: [] };
  let token;
  let authors = 0;
  let cutShort = 0;

  for (const [round, delay] of fc.sample(fc.integer({ min: 0, max: 250 }), { numRuns: 30, unbiased: true }).entries()) {
    const server = await site.start(['try'], ENV);
    token ??= (await signUp(server, 'writer')).token;
    const member = clientOf(server, token);
    const created = async (reply) => {
      const { status, body } = await reply;
      expect(status).toBe(201);
      return body.id;
    };
    const addPost = async (text) => {
      acknowledged.posts.set(await created(member.post('/posts', { category: 'free', title: text, body: text })), text);
    };
    const addSpot = async (name) => {
      // A person may add only a few spots a day.
      const author = await signUp(server, `author ${authors++}`);
      const file = await created(sendFile(author, photo, 'image/jpeg'));
      acknowledged.files.push(file);
      const facts = { name, type: 'sea', activities: ['play'], lat: 35, lng: 129, mediaIds: [file] };
      acknowledged.spots.set(await created(author.post('/spots', facts)), name);
    };

    await addSpot(`round ${round}`);
    const writers = [addPost, addPost, addSpot, addSpot].map(async (write, lane) => {
      try {
        for (let turn = 0; turn < 5000; turn++) await write(`write ${round}.${lane}.${turn}`);
      } catch (error) {
        // This is how fetch says that the connection died. Anything else is a fault.
        if (!(error instanceof TypeError)) throw error;
        cutShort++;
      }
    });
    await sleep(delay);
    await server.stop('SIGKILL');
    await Promise.all(writers);
  }
  expect(cutShort).toBe(30 * 4);

  const server = await site.start(['try'], ENV);
  expect(acknowledged.posts.size).toBeGreaterThan(30);
  for (const [id, title] of acknowledged.posts) expect(await server.get(`/posts/${id}`)).toMatchObject({ title });
  for (const [id, name] of acknowledged.spots) expect(await server.get(`/spots/${id}`)).toMatchObject({ name });
  for (const id of acknowledged.files) {
    const bytes = await (await fetch(`${server.url}/media/${id}`)).arrayBuffer();
    expect((await sharp(bytes).raw().toBuffer({ resolveWithObject: true })).info.width).toBe(900);
  }
}, 600_000);
