import { addDays, seoulClock } from '@waterspot/core/seoulTime';
import { io } from 'socket.io-client';
import { randomId } from '../../src/ids';
import { photoBytes, uploadPhoto } from './media';
import { addMember, addMembers, clientOf, type Site, type TestMember } from './members';

const FACTS = { name: 'A valley', type: 'valley', activities: ['play'], lat: 37.5, lng: 127.5 };
const POST = { category: 'free', title: 'A title', body: 'A body' };
const EDIT = { changes: { depthM: 5 }, reason: 'I measured it today' };

/** Makes the things that one member owns, as a route asks for them. `caller` is whoever then calls the route. */
export function thingsOf(server: Site, owner: TestMember, caller: TestMember | undefined) {
  const made = async (reply: ReturnType<TestMember['get']>) => {
    const { body, text, status } = await reply;
    if (status >= 300) throw new Error(`Setting up failed: ${text}`);
    return (body as { id: string } | undefined)?.id ?? '';
  };
  const tomorrow = addDays(seoulClock(server.context.now()).date, 1);
  const spot = async () => (await server.addSpots([{ createdBy: owner.id }]))[0]!.id;
  const post = () => made(owner.post('/posts', POST));
  const identity = async () =>
    (await clientOf(server).post('/trial/token', { provider: 'kakao', subject: randomId() })).body;
  return {
    owner,
    tomorrow,
    spot,
    post,
    identity,
    photo: () => uploadPhoto(owner),
    comment: async () => made(owner.post('/comments', { postId: await post(), body: 'A comment' })),
    reservation: async () =>
      made(owner.post('/reservations', { spotId: await spot(), date: tomorrow, hour: 13, partySize: 2 })),
    review: async () => made(owner.put(`/spots/${await spot()}/reviews/mine`, { stars: 5 })),
    edit: async () => made(owner.post(`/spots/${await spot()}/edit-requests`, EDIT)),
    async message() {
      const socket = io(server.url, { transports: ['websocket'], forceNew: true, auth: { token: owner.token } });
      const { id } = await socket.emitWithAck('message', { roomId: 'nationwide', text: 'A message' });
      socket.close();
      return id as string;
    },
    async postWithPhoto() {
      const id = await uploadPhoto(owner);
      await made(owner.post('/posts', { ...POST, mediaIds: [id] }));
      return id;
    },
    async hiddenPost() {
      const targetId = await post();
      for (const member of await addMembers(server, 5))
        await made(member.post('/reports', { targetType: 'post', targetId, reason: 'spam' }));
      return targetId;
    },
    strangersAccount: async () => ({ targetType: 'user', targetId: (await addMember(server)).id }),
    async blocked() {
      const { id } = await addMember(server);
      await made((caller ?? owner).post('/blocks', { blockedId: id }));
      return id;
    },
    async upload() {
      const form = new FormData();
      form.append('file', new Blob([new Uint8Array(await photoBytes())], { type: 'image/jpeg' }), 'photo.jpg');
      return form;
    },
  };
}

type IdMaker = Exclude<keyof Things, 'owner' | 'tomorrow' | 'identity' | 'upload' | 'strangersAccount'>;
type Things = ReturnType<typeof thingsOf>;
export interface Call {
  /** Fill the path's parameters, in order. */
  ids?: string[];
  query?: Record<string, string>;
  body?: unknown;
}
/** The status for a guest, another member, the owner of whatever is named, and an operator. */
type Statuses = [guest: number, other: number, owner: number, operator: number];

const anyone = (status: number): Statuses => [status, status, status, status];
const members = (status: number): Statuses => [401, status, status, status];
const ownerOnly = (status: number, refusal: number): Statuses => [401, refusal, status, refusal];
const operators = (status: number): Statuses => [401, 403, 403, status];
const of =
  (thing: IdMaker, rest: Call = {}) =>
  async (things: Things) => ({ ids: [await things[thing]()], ...rest });
const liking = async (things: Things) => ({ targetType: 'post', targetId: await things.post() });

/** Every route, with a good request. A test fails when a route is missing here. */
export const ROUTES: Record<string, [Statuses, ((things: Things) => Call | Promise<Call>)?]> = {
  'GET /health': [anyone(200)],
  'GET /config': [anyone(200)],
  'GET /receipts/{key}': [members(200), () => ({ ids: ['a'] })],
  'GET /catalogue': [anyone(200), () => ({ query: { epoch: 'a', since: '1', crowdTag: 'a', crowdPatch: 'yes' } })],
  'GET /zones': [anyone(200)],
  'GET /spots': [
    anyone(200),
    () => ({
      query: { bbox: '126,36,128,38', activity: 'play', type: 'sea', minDepth: '1', maxDepth: '9', parking: 'yes' },
    }),
  ],
  'GET /spots/search': [anyone(200), () => ({ query: { q: 'test', limit: '5' } })],
  'GET /spots/{id}': [anyone(200), of('spot')],
  'GET /spots/{id}/weather': [anyone(200), of('spot')],
  'POST /spots': [
    ownerOnly(201, 400),
    async (things) => ({ body: { ...FACTS, address: 'Here', depthM: 2, mediaIds: [await things.photo()] } }),
  ],
  'GET /spots/{id}/mine': [members(200), of('spot')],
  'DELETE /spots/{id}': [ownerOnly(200, 403), of('spot')],
  'GET /me/spots': [members(200)],
  'GET /me/reviews': [members(200)],
  'GET /me/comments': [members(200)],

  'POST /trial/token': [anyone(200), () => ({ body: { provider: 'apple', subject: 'someone' } })],
  'POST /auth/login': [anyone(200), async (things) => ({ body: { provider: 'kakao', ...(await things.identity()) } })],
  // It takes the token of a first sign-in, never a member's session.
  'POST /auth/profile': [anyone(401), () => ({ body: { birthYear: 1990, nickname: 'someone' } })],
  'POST /auth/logout': [members(204)],
  'DELETE /me/sessions': [members(204)],
  'GET /me': [members(200)],
  'PATCH /me': [members(200), () => ({ body: { notifyChat: false } })],
  'DELETE /me': [members(204)],
  'GET /me/alerts': [members(200)],
  'POST /me/alerts/seen': [members(204), () => ({ body: { ids: ['abc'] } })],
  'PUT /me/push-token': [members(204), () => ({ body: { token: 'device' } })],

  'POST /media': [members(201), async (things) => ({ body: await things.upload() })],
  'GET /media/{id}': [anyone(200), of('postWithPhoto')],
  'GET /media/{id}/thumbnail': [anyone(200), of('postWithPhoto')],

  'POST /spots/{id}/headcount': [members(201), of('spot', { body: { count: 3 } })],
  'GET /spots/{id}/slots': [anyone(200), (things) => of('spot', { query: { date: things.tomorrow } })(things)],
  'GET /reservations': [members(200), () => ({ query: { cursor: 'z', limit: '5' } })],
  'POST /reservations': [
    members(201),
    async (things) => ({ body: { spotId: await things.spot(), date: things.tomorrow, hour: 9, partySize: 2 } }),
  ],
  'DELETE /reservations/{id}': [ownerOnly(204, 404), of('reservation')],
  'GET /favorites': [members(200)],
  'PUT /favorites/{id}': [members(204), of('spot')],
  'DELETE /favorites/{id}': [members(204), of('spot')],
  'GET /spots/{id}/reviews': [anyone(200), of('spot')],
  'GET /spots/{id}/reviews/mine': [members(200), of('spot')],
  'PUT /spots/{id}/reviews/mine': [members(201), of('spot', { body: { stars: 4, text: 'Clear', mediaIds: [] } })],
  'DELETE /reviews/{id}': [ownerOnly(204, 404), of('review')],
  'POST /spots/{id}/edit-requests': [members(201), of('spot', { body: EDIT })],
  'GET /edit-requests': [members(200)],

  'GET /posts': [
    anyone(200),
    async (things) => ({ query: { category: 'free', spotId: await things.spot(), cursor: 'z' } }),
  ],
  'POST /posts': [members(201), async (things) => ({ body: { ...POST, spotId: await things.spot(), mediaIds: [] } })],
  'GET /posts/{id}': [[404, 404, 200, 200], of('hiddenPost')],
  'PATCH /posts/{id}': [ownerOnly(200, 403), of('post', { body: { title: 'Changed' } })],
  'DELETE /posts/{id}': [ownerOnly(204, 403), of('post')],
  'GET /comments': [anyone(200), async (things) => ({ query: { postId: await things.post() } })],
  'POST /comments': [members(201), async (things) => ({ body: { postId: await things.post(), body: 'Hello' } })],
  'PATCH /comments/{id}': [ownerOnly(200, 403), of('comment', { body: { body: 'Changed' } })],
  'DELETE /comments/{id}': [ownerOnly(204, 403), of('comment')],
  'GET /likes': [anyone(200), async (things) => ({ query: await liking(things) })],
  'POST /likes': [members(201), async (things) => ({ body: await liking(things) })],
  'DELETE /likes': [members(204), async (things) => ({ query: await liking(things) })],
  'GET /rooms/{id}/messages': [members(200), () => ({ ids: ['nationwide'], query: { after: '0', limit: '5' } })],
  'DELETE /messages/{id}': [ownerOnly(204, 404), of('message')],

  'GET /reports': [members(200)],
  'POST /reports': [[401, 201, 403, 201], async (things) => ({ body: { ...(await liking(things)), reason: 'spam' } })],
  'GET /blocks': [members(200)],
  'POST /blocks': [[401, 201, 403, 201], (things) => ({ body: { blockedId: things.owner.id } })],
  'DELETE /blocks/{id}': [members(204), of('blocked')],
  'GET /operator/edit-requests': [operators(200)],
  'POST /operator/edit-requests/{id}': [operators(200), of('edit', { body: { status: 'approved', note: 'Thanks' } })],
  'GET /operator/queue': [operators(200)],
  'POST /operator/queue/{type}/{id}': [
    operators(204),
    async (things) => ({ ids: ['post', await things.hiddenPost()], body: { verdict: 'restore' } }),
  ],
  'GET /operator/backlog': [operators(200)],
  'GET /operator/items/{type}/{id}': [operators(200), async (things) => ({ ids: ['post', await things.post()] })],
  'GET /operator/suspensions': [operators(200)],
  'POST /operator/suspensions': [operators(201), async (things) => ({ body: await things.strangersAccount() })],
  'DELETE /operator/suspensions/{id}': [operators(204), () => ({ ids: ['lifted'] })],
  'PUT /operator/spots/{id}/verified': [operators(204), of('spot', { body: { verified: true } })],
};

export function send(client: ReturnType<typeof clientOf>, route: string, { ids = [], query, body }: Call) {
  const [method, pattern] = route.split(' ') as [string, string];
  const remaining = [...ids];
  const path = pattern.replace(/\{\w+\}/g, () => encodeURIComponent(Buffer.from(String(remaining.shift())).toString()));
  return client[method.toLowerCase() as keyof typeof client](
    query ? `${path}?${new URLSearchParams(query)}` : path,
    body,
  );
}
