import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './storageTypes';

// SQLite on Android binds at most 999 values in one statement.
const BATCH = 500;

const batches = <T>(items: T[]): T[][] =>
  Array.from({ length: Math.ceil(items.length / BATCH) }, (_, index) =>
    items.slice(index * BATCH, (index + 1) * BATCH),
  );

const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const storage: KeyValueStorage = {
  async read<T>(key: string) {
    const stored = await AsyncStorage.getItem(key);
    return stored === null ? undefined : (JSON.parse(stored) as T);
  },
  async readAll<T>(prefix: string) {
    const pairs = await Promise.all(
      batches(await keysUnder(prefix)).map((keys) => AsyncStorage.multiGet(keys)),
    );
    return pairs.flat().flatMap(([, stored]) => (stored === null ? [] : [JSON.parse(stored) as T]));
  },
  async write(entries) {
    const pairs = Object.entries(entries).map(([key, value]): [string, string] => [
      key,
      JSON.stringify(value),
    ]);
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  },
  async remove(keys) {
    for (const batch of batches(keys)) await AsyncStorage.multiRemove(batch);
  },
  async clear(prefix) {
    await this.remove(await keysUnder(prefix));
  },
};
