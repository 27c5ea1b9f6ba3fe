import { createStore, delMany, get, promisifyRequest, setMany } from 'idb-keyval';
import type { KeyValueStorage } from './storageTypes';

// IndexedDB, since AsyncStorage's localStorage holds only 5 MB.
const values = createStore('outfit-finder', 'values');

const keysUnder = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const storage: KeyValueStorage = {
  read: (key) => get(key, values),
  readAll: (prefix) => values('readonly', (store) => promisifyRequest(store.getAll(keysUnder(prefix)))),
  write: (entries) => setMany(Object.entries(entries), values),
  remove: (keys) => delMany(keys, values),
  clear: (prefix) =>
    values('readwrite', (store) => {
      store.delete(keysUnder(prefix));
      return promisifyRequest(store.transaction);
    }),
};
