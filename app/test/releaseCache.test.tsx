import { afterAll, beforeAll, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { commentSchema, postSchema } from '@waterspot/core/board/replies';
import { MEDIA_RULES } from '@waterspot/core/media/rules';
import { reviewSchema, reviewWordsSchema } from '@waterspot/core/reviews/review';
import { reservationSchema } from '@waterspot/core/visits/reservation';
import { http } from '@/api/http';
import { queryClient, SavedQueries } from '@/api/queryClient';
import { useAttachments } from '@/hooks/forms/useAttachments';
import { useComments, usePost } from '@/hooks/board/useBoard';
import { useChatDraft } from '@/hooks/chat/useChatDraft';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useFavoriteList } from '@/hooks/visits/useFavorites';
import { useMyReservations } from '@/hooks/visits/useReservations';
import { useReviews } from '@/hooks/spots/useReviews';
import { useChosenRoom } from '@/stores/chatRoom';
import { useDrafts } from '@/stores/drafts';
import { useFinder } from '@/stores/finder';
import { useRecentSearches } from '@/stores/recentSearches';
import { useSafetyNotice } from '@/stores/safetyNotice';
import { restoreSession, useSession } from '@/stores/session';
import saved from './fixtures/phone-release-0.1.0.json';
import { serveApi } from './support/api';

const mockKeychain: Record<string, string> = saved.keychain;
jest.mock('expo-secure-store', () => ({ getItemAsync: async (key: string) => mockKeychain[key] ?? null }));
jest.useFakeTimers();

const { spotId, postId } = saved;
const requests = serveApi(() => 'offline');

beforeAll(async () => {
  // The stores read the empty device as they were imported. This puts them back as they are at a launch.
  await jest.advanceTimersByTimeAsync(0);
  useChosenRoom.setState(useChosenRoom.getInitialState());
  await AsyncStorage.multiSet(Object.entries(saved.storage));
  for (const store of [useFinder, useDrafts, useRecentSearches, useSafetyNotice, useChosenRoom])
    await store.persist.rehydrate();
  await restoreSession();
});
afterAll(() => queryClient.clear());

it('keeps the member of release 0.1.0 signed in', async () => {
  expect(useSession.getState().member).toMatchObject({ nickname: '시험물개', notifyChat: false });
  await expect(http.get('/me')).rejects.toMatchObject({ code: 'offline' });
  expect(requests.at(-1)!.headers.get('authorization')).toBe('Bearer test-token');
});

it('keeps their filters, camera, searches, room and dismissed notice', () => {
  expect(useFinder.getState()).toMatchObject({
    choices: {
      activities: ['snorkel', 'scuba'],
      types: ['sea'],
      minDepth: 5,
      maxDepth: null,
      parking: true,
      favorites: true,
    },
    camera: { lat: 33.4, lng: 126.3, zoom: 11.5 },
  });
  expect(useRecentSearches.getState().texts).toEqual(['시험 계곡', '제주']);
  expect(useChosenRoom.getState().roomId).toBe('12');
  expect(useSafetyNotice.getState().status).toBe('dismissed');
});

it('shows their saved reads without a signal, in the shapes that the screens expect', async () => {
  const { result } = renderHook(
    () => ({
      favorites: useFavoriteList().data,
      reservations: useMyReservations().items,
      reviews: useReviews(spotId).items,
      post: usePost(postId).data,
      comments: useComments(postId).items,
    }),
    { wrapper: SavedQueries },
  );
  await waitFor(() => expect(result.current.favorites).toEqual([spotId]));
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  const { reservations, reviews, post, comments } = result.current;
  expect(reservationSchema.array().parse(reservations)).toMatchObject([{ date: '2027-07-18', hour: 13, partySize: 4 }]);
  expect(reviewSchema.array().parse(reviews)).toMatchObject([{ stars: 4, text: 'Test review 🌊' }]);
  expect(postSchema.parse(post)).toMatchObject({ title: '시험 글', spotName: '시험 계곡' });
  expect(commentSchema.array().parse(comments)).toMatchObject([{ best: true }, { nickname: null }]);
});

it('opens their unsent words and attachments', async () => {
  const name = `review/${spotId}` as const;
  const send = async () => {};
  const { result } = renderHook(
    () => ({
      review: useDraftForm({ name, schema: reviewWordsSchema, defaults: { text: '' }, send, onDone: send }),
      files: useAttachments(name, MEDIA_RULES.review).items,
      chat: useChatDraft('nationwide', send).text,
    }),
    { wrapper: NavigationContainer },
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(result.current.review.form.getValues()).toEqual({ stars: 5, text: 'Unsent review 🌊' });
  expect(result.current.files).toEqual([{ key: 'test-key-9.jpg', kind: 'photo', id: null, bytes: 718 }]);
  expect(result.current.chat).toBe('Unsent message');
});
