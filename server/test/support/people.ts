import { onTestFinished } from 'vitest';
import { uploadPhoto } from './media';
import { addMember, clientOf } from './members';
import { startTestServer } from './server';
import { signUp } from './signUp';

/** For one test: a server with an operator, where people sign up as they do in the app, and can leave and come back. */
export async function serverWithPeople() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  server.clock.set('2027-07-17T13:10:00+09:00');
  const operator = await addMember(server, { role: 'operator' });

  async function join(name: string) {
    const member = await signUp(server, name);
    return { ...(await member.get('/me')).body, ...member, name };
  }
  async function rejoin(member: Awaited<ReturnType<typeof join>>) {
    await member.delete('/me');
    return join(member.name);
  }
  const queue = async () => (await operator.get('/operator/queue')).body.items;
  return { server, operator, guest: clientOf(server), join, rejoin, queue };
}

/** With a new photo, unless one is given. */
export async function publishSpot(member, mediaId?: string) {
  const facts = { name: 'A valley', type: 'valley', activities: ['play'], lat: 37.5, lng: 127.5 };
  return member.post('/spots', { ...facts, mediaIds: [mediaId ?? (await uploadPhoto(member))] });
}
