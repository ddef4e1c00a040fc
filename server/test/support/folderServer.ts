import { openDatabase } from '../../src/db/open';
import { buildServer } from '../../src/http/server';
import { readSettings } from '../../src/settings';

/** A trial server on the SQLite database and media in a folder, without starter spots, and with its clock stopped. */
export async function serveFolder(folder: string, time: string) {
  const settings = readSettings({ DATA_DIR: folder, RATE_LIMIT_FACTOR: '1000' }, 'trial');
  const db = await openDatabase(settings, 'trial');
  const { api, context } = await buildServer({ db, settings, now: () => Date.parse(time) });
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  async function close() {
    const closed = api.close();
    api.server.closeAllConnections();
    await closed;
    await db.destroy();
  }
  return { url, db, context, close };
}
