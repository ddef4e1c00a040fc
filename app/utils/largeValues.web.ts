import type { ValueStore } from './valueStore';

// AsyncStorage is localStorage on the web, and its 5 MB cannot hold a large catalogue.
const DATABASE = 'water-spot-map';
const TABLE = 'values';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE, 1);
    request.onupgradeneeded = () => request.result.createObjectStore(TABLE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

// A connection for each transaction, because browsers close idle ones when site data is cleared or a page is frozen.
async function transact<T>(mode: IDBTransactionMode, start: (table: IDBObjectStore) => T): Promise<T> {
  const database = await openDatabase();
  try {
    return await new Promise((resolve, reject) => {
      const transaction = database.transaction(TABLE, mode);
      const requests = start(transaction.objectStore(TABLE));
      transaction.oncomplete = () => resolve(requests);
      transaction.onabort = () => reject(transaction.error);
    });
  } finally {
    database.close();
  }
}

export const largeValues: ValueStore = {
  async read(keys) {
    const requests = await transact('readonly', (table) => keys.map((key) => table.get(key)));
    return requests.map(({ result }) => (typeof result === 'string' ? result : null));
  },
  async write(key, value) {
    await transact('readwrite', (table) => table.put(value, key));
  },
  async remove(keys) {
    await transact('readwrite', (table) => keys.forEach((key) => table.delete(key)));
  },
  async keys() {
    return (await transact('readonly', (table) => table.getAllKeys())).result.map(String);
  },
  // Browsers offer locks only over HTTPS and on localhost.
  exclusive: async (work) => (navigator.locks ? await navigator.locks.request(DATABASE, work) : work()),
};
