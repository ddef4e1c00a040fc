import { readFile } from 'node:fs/promises';
import { zoneSchema, type DangerZone } from '@waterspot/core/zones/zones';
import Papa from 'papaparse';

export async function readZoneFile(path: string): Promise<DangerZone[]> {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  return zoneSchema.array().parse(Papa.parse(await readFile(path, 'utf8'), options).data);
}
