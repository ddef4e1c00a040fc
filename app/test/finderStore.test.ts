import { beforeEach, describe, expect, it } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { applyQuery, choose, clearChoices, measureFrom, sortBy, undoQuery, useFinder } from '@/stores/finder';
import { NO_CHOICES } from '@/stores/savedFinder';

const SUWON = { lat: 37.26, lng: 127.03, label: '수원시', kind: 'town' };
const HOTEL = { lat: 33.46, lng: 126.33, label: '애월읍', kind: 'point' };
const VALLEYS = {
  text: '수원 근처 얕은 계곡',
  conditions: { types: ['valley'], maxDepth: 1.5 },
  origin: SUWON,
  words: null,
};
const SNORKELING = { text: '제주 스노클링', conditions: { activities: ['snorkel'] }, origin: null, words: '제주' };
const camera = { lat: 33.4, lng: 126.3, zoom: 11.5 };
const state = () => useFinder.getState();

async function launchWith(saved) {
  useFinder.setState(useFinder.getInitialState());
  await AsyncStorage.setItem('finder', saved);
  await useFinder.persist.rehydrate();
}

beforeEach(() => useFinder.setState(useFinder.getInitialState()));

describe('what is remembered', () => {
  it.each([
    ['shallow', { maxDepth: 1.5 }],
    ['deep', { minDepth: 5 }],
    ['veryDeep', { minDepth: 20 }],
    [null, {}],
  ])("opens release 0.1.0's choices with the depth %s", async (depth, depths) => {
    const others = { activities: ['scuba'], types: ['sea'], parking: true, favorites: true };
    await launchWith(JSON.stringify({ state: { choices: { ...others, depth }, camera }, version: 1 }));
    const choices = { ...NO_CHOICES, ...others, ...depths };
    expect(state()).toEqual({ choices, camera, origin: null, sort: 'distance', query: null });
  });

  it('keeps the origin, the sort and a query that can still be undone', async () => {
    measureFrom(HOTEL);
    applyQuery(VALLEYS);
    sortBy('depth');
    await launchWith(await AsyncStorage.getItem('finder'));
    expect(state()).toMatchObject({ origin: SUWON, sort: 'depth', query: { text: VALLEYS.text } });
    undoQuery();
    expect(state()).toMatchObject({ choices: NO_CHOICES, origin: HOTEL, query: null });
  });

  it('loses only the part that is damaged', async () => {
    const saved = { choices: { toilet: true }, camera, origin: 'Suwon', sort: 7, query: {} };
    await launchWith(JSON.stringify({ state: saved, version: 2 }));
    const choices = { ...NO_CHOICES, toilet: true };
    expect(state()).toEqual({ choices, camera, origin: null, sort: 'distance', query: null });
  });
});

describe('a submitted query', () => {
  it('replaces the groups that it names, and undoing it keeps what was chosen by hand', () => {
    choose({ types: ['sea'], parking: true });
    applyQuery(VALLEYS);
    choose({ toilet: true });
    expect(state().choices).toEqual({ ...NO_CHOICES, ...VALLEYS.conditions, parking: true, toilet: true });
    expect(state().query.text).toBe(VALLEYS.text);
    undoQuery();
    expect(state().choices).toEqual({ ...NO_CHOICES, types: ['sea'], parking: true, toilet: true });
    expect(state().origin).toBeNull();
  });

  it("takes the place of the last one's conditions, and keeps its place unless it names another region", () => {
    applyQuery(VALLEYS);
    applyQuery(SNORKELING);
    expect(state().choices).toEqual({ ...NO_CHOICES, activities: ['snorkel'] });
    expect(state().origin).toBeNull();

    applyQuery(VALLEYS);
    applyQuery({ text: '바다', conditions: { types: ['sea'] }, origin: null, words: null });
    expect(state()).toMatchObject({ choices: { types: ['sea'], maxDepth: null }, origin: SUWON });
  });

  it('takes its order with it, and leaves one that was chosen by hand', () => {
    const deepest = { text: 'deepest', conditions: { minDepth: 5 }, origin: null, words: null, deepestFirst: true };
    applyQuery(deepest);
    expect(state().sort).toBe('depth');
    applyQuery(SNORKELING);
    expect(state().sort).toBe('distance');

    sortBy('depth');
    applyQuery(VALLEYS);
    expect(state().sort).toBe('distance');
    undoQuery();
    expect(state().sort).toBe('depth');
  });

  it('stops saying what the user has overruled', () => {
    applyQuery(SNORKELING);
    choose({ activities: ['scuba'] });
    expect(state().query).toMatchObject({ text: '제주', words: '제주' });
    undoQuery();
    expect(state().choices.activities).toEqual(['scuba']);

    applyQuery(VALLEYS);
    measureFrom(HOTEL);
    expect(state().query.text).toBe('');
    undoQuery();
    expect(state().origin).toEqual(HOTEL);
  });

  it('can measure from the user again, and ends with the filter', () => {
    measureFrom(HOTEL);
    applyQuery({ ...VALLEYS, origin: 'me' });
    expect(state().origin).toBeNull();
    clearChoices();
    expect(state()).toMatchObject({ choices: NO_CHOICES, query: null });
  });
});
