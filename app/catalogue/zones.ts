import type { Position } from '@waterspot/core/geo/position';
import type { SpotType } from '@waterspot/core/spots/spot';
import { ZONE_KINDS, zonesNear, type DangerZone, type ZoneNear } from '@waterspot/core/zones/zones';
import { useMemo } from 'react';
import { create } from 'zustand';

import { http } from '@/api/http';
import { largeValues, warnOfStorage } from '@/utils/storage/storage';
import { parseSaved } from '@/utils/storage/valueStore';

const SAVED_KEY = 'zones.1';

interface ZoneState {
  zones: readonly DangerZone[];
  /** Null until a list has been downloaded. */
  tag: string | null;
}

export const useZoneList = create<ZoneState>()(() => ({ zones: [], tag: null }));

// By hand, because it runs for every zone at start-up. A kind that only a newer release knows is left out.
function isZone(zone: Partial<DangerZone> | null): zone is DangerZone {
  return typeof zone?.name === 'string' && Number.isFinite(zone.lat! + zone.lng!) && ZONE_KINDS.includes(zone.kind!);
}

/** Whether `list` was a list of zones. */
function show(list: unknown): boolean {
  const { zones, tag } = (list ?? {}) as { zones?: unknown; tag?: unknown };
  if (!Array.isArray(zones) || typeof tag !== 'string') return false;
  useZoneList.setState({ zones: zones.filter(isZone), tag });
  return true;
}

export async function restoreZones(): Promise<void> {
  const [text] = (await largeValues.read([SAVED_KEY]).catch(warnOfStorage)) ?? [];
  show(parseSaved(text));
}

/** Downloads the list unless the phone has the one with this tag. It is saved as it came, for later releases too. */
export async function syncZones(tag: string | undefined): Promise<void> {
  if (tag === undefined || tag === useZoneList.getState().tag) return;
  const { data } = await http.get<unknown>('/zones');
  if (!show(data)) throw new TypeError('The list of danger zones is malformed');
  await largeValues.write(SAVED_KEY, JSON.stringify(data)).catch(warnOfStorage);
}

export function useZones(): readonly DangerZone[] {
  return useZoneList((state) => state.zones);
}

/** Gravest first. */
export function useZonesNear(place: (Position & { type?: SpotType }) | null | undefined): ZoneNear[] {
  const zones = useZones();
  const { lat, lng, type } = place ?? {};
  return useMemo(
    () => (lat === undefined || lng === undefined ? [] : zonesNear({ lat, lng, type }, zones)),
    [lat, lng, type, zones],
  );
}
