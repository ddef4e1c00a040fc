import type { Position } from '../geo/position';
import { fullNameOf, TOWNS, type Town } from './towns';
import offices from './townshipOffices.json';

/** An 읍, 면 or 동, at its office. Numbered 동 (역삼1동, 역삼2동) are one, at their mean. */
export interface Township extends Position {
  town: Town;
  name: string;
}

type Office = [name: string, lat: number, lng: number];

/** By province and town. Source: 기상청 forecast grid table, October 2025. */
const OFFICES = offices as unknown as Record<string, Office[]>;

const BY_TOWN = new Map<Town, Township[]>(
  TOWNS.map((town) => [
    town,
    OFFICES[fullNameOf(town)]!.map((office) => ({
      town,
      name: office[0],
      lat: office[1],
      lng: office[2],
    })),
  ]),
);

export const TOWNSHIPS: readonly Township[] = [...BY_TOWN.values()].flat();

export function townshipsOf(town: Town): readonly Township[] {
  return BY_TOWN.get(town) ?? [];
}
