import { readAddress } from '../places/locality';
import { cityOf, nearestTown } from '../places/towns';
import type { Spot } from '../spots/spot';
import { columnOf, type Column } from './column';
import { keysOf } from './hangul';
import { isRegion, provinceWords, townWords } from './regions';
import { romanise } from './romanName';
import { traitsOf } from './traits';
import { foldText } from './words';

/** Text as written, in Latin letters, or as the keys that type it. */
export type Script = 'plain' | 'roman' | 'keys';

type Spellings = { plain: string } & Record<Script, string | undefined>;

interface Entry extends Spellings {
  /** Every name of its province, town and township. Neighbours share one. */
  area: Spellings;
  /** The rest of the address. */
  street: string;
  traits: number;
}

export interface SpotIndex {
  size: number;
  names(script: Script): Column;
  areas(script: Script): Column;
  streets(): Column;
  /** For each spot, its row in `areas` and its traits. */
  facts(): { areaRows: Uint32Array; traits: Uint8Array };
  prepare(spotCount: number): boolean;
}

// Spots never change in place, so a changed catalogue only pays for its new objects.
const entries = new WeakMap<Spot, Entry>();
const areasByText = new Map<string, Spellings>();

const AREA_OF_ADDRESS = /^\S+ \S+(?: [가-힣]+[구읍면](?= |$)){0,2}/;

function spelt(text: Spellings, script: Script): string {
  return (text[script] ??= script === 'roman' ? romanise(text.plain).toLowerCase() : keysOf(text.plain));
}

/** Null when the text names no known place. */
function areaNamed(text: string): Spellings | null {
  const known = areasByText.get(text);
  if (known) return known;
  const stated = readAddress(text);
  if (!stated) return null;
  const words = [
    ...provinceWords(stated.province, stated.city),
    ...townWords(stated.city),
    ...foldText(text)
      .split(' ')
      .slice(1)
      .flatMap((word) => (word.endsWith('구') ? townWords(word) : word)),
  ];
  const area = { plain: [...new Set(words)].join(' '), roman: undefined, keys: undefined };
  areasByText.set(text, area);
  return area;
}

function areaNear(spot: Spot): Spellings {
  const town = nearestTown(spot);
  return areaNamed(`${town.province.name} ${cityOf(town)}`)!;
}

function entryOf(spot: Spot): Entry {
  let entry = entries.get(spot);
  if (entry === undefined) {
    const address = spot.address ?? '';
    const areaText = AREA_OF_ADDRESS.exec(address)?.[0] ?? address;
    const area = areaText === '' ? null : areaNamed(areaText);
    entry = {
      plain: foldText(spot.name),
      roman: undefined,
      keys: undefined,
      area: area ?? areaNear(spot),
      street: (area ? address.slice(areaText.length) : address).toLowerCase(),
      traits: traitsOf(spot),
    };
    entries.set(spot, entry);
  }
  return entry;
}

function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

function oncePerScript(make: (script: Script) => Column): (script: Script) => Column {
  const made: Partial<Record<Script, Column>> = {};
  return (script) => (made[script] ??= make(script));
}

/** Builds nothing until asked, and then only the part asked for. */
export function indexSpots(spots: readonly Spot[]): SpotIndex {
  const all = once(() => spots.map(entryOf));
  const facts = once(() => {
    const list = all();
    const rowOfArea = new Map<Spellings, number>();
    const areaRows = new Uint32Array(list.length);
    const traits = new Uint8Array(list.length);
    for (let row = 0; row < list.length; row++) {
      const entry = list[row]!;
      let areaRow = rowOfArea.get(entry.area);
      if (areaRow === undefined) rowOfArea.set(entry.area, (areaRow = rowOfArea.size));
      areaRows[row] = areaRow;
      traits[row] = entry.traits;
    }
    return { areaRows, traits, distinctAreas: [...rowOfArea.keys()] };
  });
  const names = oncePerScript((script) => columnOf(all().map((entry) => spelt(entry, script))));
  const areas = oncePerScript((script) => columnOf(facts().distinctAreas.map((area) => spelt(area, script))));
  const streets = once(() => columnOf(all().map((entry) => entry.street)));

  const scripts: Script[] = ['plain', 'roman', 'keys'];
  const lastSteps: (() => unknown)[] = [
    () => isRegion(''),
    facts,
    streets,
    ...scripts.flatMap((script) => [() => names(script), () => areas(script)]),
  ];
  let prepared = 0;

  function prepare(spotCount: number): boolean {
    if (prepared === spots.length) lastSteps.shift()?.();
    for (const end = Math.min(spots.length, prepared + spotCount); prepared < end; prepared++) {
      const entry = entryOf(spots[prepared]!);
      spelt(entry, 'roman');
      spelt(entry, 'keys');
    }
    return lastSteps.length === 0;
  }

  return { size: spots.length, names, areas, streets, facts, prepare };
}
