import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isTooLong, MEDIA_RULES, mediaIdsSchema } from '../src/media/rules';
import { likelyDuplicate } from '../src/spots/newSpot';

const ids = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, at) => prefix + String(at).padStart(25, '0'));

test('each kind of item takes the files that it should, and no others', () => {
  const allowed = {
    spot: (photos: number, videos: number) => photos + videos === 1,
    review: (photos: number, videos: number) => (videos === 0 && photos <= 10) || (videos === 1 && photos === 0),
    post: (photos: number, videos: number) => photos <= 10 && videos <= 1,
    chat: (photos: number, videos: number) => photos <= 1 && videos === 0,
  };
  for (const item of ['spot', 'review', 'post', 'chat'] as const) {
    for (let photos = 0; photos <= 11; photos++) {
      for (let videos = 0; videos <= 2; videos++) {
        const { success } = mediaIdsSchema(MEDIA_RULES[item]).safeParse([...ids('p', photos), ...ids('v', videos)]);
        expect(success, `${item}: ${photos} photos, ${videos} videos`).toBe(allowed[item](photos, videos));
      }
    }
  }
});

test('a list that is left out is empty, and a repeated id is refused', () => {
  expect(mediaIdsSchema(MEDIA_RULES.post).parse(undefined)).toEqual([]);
  expect(mediaIdsSchema(MEDIA_RULES.spot).safeParse(undefined).success).toBe(false);
  expect(mediaIdsSchema(MEDIA_RULES.post).safeParse([...ids('p', 1), ...ids('p', 1)]).success).toBe(false);
});

test('a video under 10.1 seconds passes', () => {
  expect([10, 10.07, 10.099, 10.1, 11].map(isTooLong)).toEqual([false, false, false, true, true]);
  fc.assert(fc.property(fc.integer({ min: 0, max: 60_000 }), (ms) => isTooLong(ms / 1000) === ms >= 10_100));
});

test('only a spot within 50 m is a likely duplicate, and the nearest is named', () => {
  const north = (metres: number) => ({ lat: 37 + metres / 111_195, lng: 127, metres });
  expect(likelyDuplicate(north(0), [north(51)])).toBeNull();
  expect(likelyDuplicate(north(0), [north(49), north(-20)])?.place.metres).toBe(-20);
  expect(likelyDuplicate(north(0), [])).toBeNull();
});
