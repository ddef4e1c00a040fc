import { onTestFinished } from 'vitest';
import { addMember, clientOf } from './members';
import { startTestServer } from './server';

/** A server with one valley and two members, at 13:10:27 on 17 July 2027 in Seoul. */
export async function valleyServer() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  server.clock.set('2027-07-17T13:10:27+09:00');
  const spotId = (await server.addSpots([{ type: 'valley' }]))[0]!.id;
  const guest = clientOf(server);
  const spot = async () => (await guest.get(`/spots/${spotId}`)).body;
  return { server, spotId, guest, spot, ana: await addMember(server), bo: await addMember(server) };
}

export const fiftyAtOnce = <T>(attempt: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: 50 }, (_, index) => attempt(index)));

/** How many replies had each status. */
export function statusCounts(replies: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
