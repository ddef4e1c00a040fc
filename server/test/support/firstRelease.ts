import { cp } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { activityBits } from '@waterspot/core/spots/spot';
import { Kysely } from 'kysely';
import { copyTables, sqliteRows, sqliteTables } from '../../src/backup/copyTables';
import { MIGRATIONS } from '../../src/db/migrations';
import { postgresDialect } from '../../src/db/postgres';
import { sqliteDialect, sqliteFileIn } from '../../src/db/sqlite';
import { firstList, readEarlierList } from '../../src/starter/list';

const FIXTURE = fileURLToPath(new URL('../fixtures/release-0.1.0', import.meta.url));

async function moveToPostgres(sqlite: Kysely<any>, url: string) {
  const db = new Kysely<any>({ dialect: postgresDialect(url) });
  const applied = await sqlite.selectFrom('migrations').select('name').execute();
  await db.schema
    .createTable('migrations')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
  await db.insertInto('migrations').values(applied).execute();
  for (const [name, apply] of Object.entries(MIGRATIONS)) if (applied.some((row) => row.name === name)) await apply(db);
  await copyTables(await sqliteTables(sqlite), sqliteRows(sqlite), db);
  await sqlite.destroy();
  return db;
}

/** Puts the 0.1.0 fixture into an installation, unmigrated, and gives its database. */
export async function installFirstRelease({ DATA_DIR, DATABASE_URL }: { DATA_DIR: string; DATABASE_URL?: string }) {
  await cp(FIXTURE, DATA_DIR, { recursive: true });
  const sqlite = new Kysely<any>({ dialect: sqliteDialect(sqliteFileIn(DATA_DIR)) });
  return DATABASE_URL ? moveToPostgres(sqlite, DATABASE_URL) : sqlite;
}

/** Writes the rows that 0.1.0 wrote for its starter spots. */
export async function addFirstStarterSpots(db: Kysely<any>) {
  const rows = [...(await readEarlierList(await firstList()))].map(([importKey, facts], index) => {
    const { name, type, lat, lng, address, depthM, hasParking, hazards, description, source } = facts;
    const columns = { name, type, lat, lng, address, depthM, hasParking, hazards, description, source, importKey };
    const made = { id: `old${index}`, seq: index + 2, mediaIds: '[]', createdAt: 1, updatedAt: 1, revision: 3 };
    return { ...columns, ...made, activities: activityBits(facts.activities) };
  });
  await db.insertInto('spots').values(rows).execute();
  await db.insertInto('marks').values({ name: 'starterSpots', value: 'loaded' }).execute();
}
