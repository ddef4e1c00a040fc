import { randomBytes } from 'node:crypto';
import type { Db } from '../db/tables';
import { markOnce, readMark } from '../system/marks';

/** A 256-bit secret that is made on first use. It is kept in the database, so every server has the same one. */
export async function installationKey(db: Db, purpose: 'departures' | 'signUp'): Promise<Buffer> {
  const name = `key.${purpose}`;
  return Buffer.from((await readMark(db, name)) ?? (await markOnce(db, name, randomBytes(32).toString('hex'))), 'hex');
}
