import { browserTable } from './browserTable';
import type { ValueStore } from './valueStore';

// AsyncStorage is localStorage on the web, and its 5 MB cannot hold a large catalogue.
const DATABASE = 'water-spot-map';
const transact = browserTable(DATABASE, 'values');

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
