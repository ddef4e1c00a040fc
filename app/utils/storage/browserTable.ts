/** Runs one transaction, and gives what `start` returned once it has committed. */
type Transact = <T>(mode: IDBTransactionMode, start: (table: IDBObjectStore) => T) => Promise<T>;

function openDatabase(name: string, table: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name, 1);
    request.onupgradeneeded = () => request.result.createObjectStore(table);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** An IndexedDB database of one table. For `.web` files only. */
export function browserTable(name: string, table: string): Transact {
  // A connection for each transaction, because browsers close idle ones when site data is cleared or a page is frozen.
  return async (mode, start) => {
    const database = await openDatabase(name, table);
    try {
      return await new Promise((resolve, reject) => {
        const transaction = database.transaction(table, mode);
        const requests = start(transaction.objectStore(table));
        transaction.oncomplete = () => resolve(requests);
        transaction.onabort = () => reject(transaction.error);
      });
    } finally {
      database.close();
    }
  };
}
