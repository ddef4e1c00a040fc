import type { Position } from '../geo/position';

/** Somewhere that trips are planned around, and that no table of towns has. */
export interface Landmark extends Position {
  name: string;
  english: string;
}

const landmark = (name: string, english: string, lat: number, lng: number): Landmark => ({ name, english, lat, lng });

// All are model-labelled: placed from a language model's general knowledge, to about a kilometre.

/** The mountains of the national parks, at their summits. */
export const PEAKS: readonly Landmark[] = [
  landmark('한라산', 'Hallasan', 33.362, 126.529),
  landmark('지리산', 'Jirisan', 35.337, 127.731),
  landmark('설악산', 'Seoraksan', 38.119, 128.465),
  landmark('덕유산', 'Deogyusan', 35.86, 127.746),
  landmark('태백산', 'Taebaeksan', 37.096, 128.916),
  landmark('오대산', 'Odaesan', 37.794, 128.543),
  landmark('소백산', 'Sobaeksan', 36.957, 128.485),
  landmark('속리산', 'Songnisan', 36.543, 127.871),
  landmark('북한산', 'Bukhansan', 37.659, 126.978),
  landmark('치악산', 'Chiaksan', 37.365, 128.056),
  landmark('월악산', 'Woraksan', 36.886, 128.106),
  landmark('계룡산', 'Gyeryongsan', 36.342, 127.206),
  landmark('주왕산', 'Juwangsan', 36.389, 129.163),
  landmark('가야산', 'Gayasan', 35.823, 128.12),
  landmark('팔공산', 'Palgongsan', 36.017, 128.695),
  landmark('내장산', 'Naejangsan', 35.478, 126.889),
  landmark('무등산', 'Mudeungsan', 35.124, 127.009),
  landmark('월출산', 'Wolchulsan', 34.767, 126.704),
];

/** Those that most visitors arrive at. Each is far from the middle of the city that it is named after. */
export const AIRPORTS: readonly Landmark[] = [
  landmark('인천공항', 'Incheon Airport', 37.449, 126.451),
  landmark('김포공항', 'Gimpo Airport', 37.559, 126.803),
  landmark('김해공항', 'Gimhae Airport', 35.173, 128.947),
  landmark('제주공항', 'Jeju Airport', 33.507, 126.493),
];
