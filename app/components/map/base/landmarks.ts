import { PEAKS } from '@waterspot/core/places/landmarks';
import type { PlaceName } from './placeNames';

type Landmark = Omit<PlaceName, 'text' | 'untilZoom'> & { ko: string; en: string; untilZoom?: number };

const sea = (ko: string, en: string, lat: number, lng: number): Landmark => ({
  ko,
  en,
  lat,
  lng,
  kind: 'water',
  fromZoom: 0,
  untilZoom: 9,
});

/** A river's name goes where its drawn line runs, and fades with it. */
const river = (ko: string, en: string, lat: number, lng: number): Landmark => ({
  ko,
  en,
  lat,
  lng,
  kind: 'water',
  fromZoom: 8.5,
  untilZoom: 13.5,
});

const peak = ({ name, english, lat, lng }: (typeof PEAKS)[number]): Landmark => ({
  ko: `▲ ${name}`,
  en: `▲ ${english}`,
  lat,
  lng,
  kind: 'township',
  fromZoom: 8.5,
  untilZoom: 13.5,
});

/** What no table has. The seas, rivers and peaks are model-labelled: placed from a language model's general knowledge. */
export const LANDMARKS: readonly Landmark[] = [
  { ko: '울릉도', en: 'Ulleungdo', lat: 37.55, lng: 130.87, kind: 'town', fromZoom: 0, untilZoom: 7.75, side: 'above' },
  { ko: '독도', en: 'Dokdo', lat: 37.238, lng: 131.8675, kind: 'town', fromZoom: 0, side: 'below' },
  sea('동해', 'East Sea', 36.6, 130.6),
  sea('서해', 'West Sea', 35.9, 125.2),
  sea('남해', 'South Sea', 33.9, 127.9),
  ...PEAKS.map(peak),
  river('한강', 'Han River', 37.507, 126.965),
  river('북한강', 'Bukhan River', 37.652, 127.378),
  river('북한강', 'Bukhan River', 37.991, 127.662),
  river('남한강', 'Namhan River', 37.373, 127.541),
  river('남한강', 'Namhan River', 36.991, 128.352),
  river('임진강', 'Imjin River', 37.981, 126.896),
  river('낙동강', 'Nakdong River', 36.75, 128.882),
  river('낙동강', 'Nakdong River', 36.311, 128.304),
  river('낙동강', 'Nakdong River', 35.383, 128.601),
  river('금강', 'Geum River', 36.344, 126.99),
  river('금강', 'Geum River', 36.106, 127.592),
];
