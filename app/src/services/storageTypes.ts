/** JSON values on this device. Keep each value small: Android cannot read back one over 2 MB. */
export interface KeyValueStorage {
  read<T>(key: string): Promise<T | undefined>;
  readAll<T>(prefix: string): Promise<T[]>;
  write(entries: Record<string, unknown>): Promise<void>;
  remove(keys: string[]): Promise<void>;
  clear(prefix: string): Promise<void>;
}

/** All that belongs to an account lies under this prefix, so that signing out can remove it. */
export const accountPrefix = (userId: string): string => `account/${userId}/`;
