/** Keys are paths with forward slashes. A prefix is such a path, and stands for all that lies under it. */
export interface FileStore {
  /** Resolves once the whole file is durably stored; a reader never sees part of it. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** Does nothing when there is no such file. */
  remove(key: string): Promise<void>;
  /** An empty prefix lists everything. */
  list(prefix: string): AsyncIterable<string>;
  removeAll(prefix: string): Promise<void>;
}

/** Everything of one account lies under `userKey(userId)`. */
export const userKey = (userId: string, ...parts: string[]): string => ['users', userId, ...parts].join('/');

const SEGMENT = /^[\w-][\w.-]*$/;

export function checkedKey(key: string): string {
  if (!key.split('/').every((segment) => SEGMENT.test(segment))) {
    throw new Error(`Not a file key: ${JSON.stringify(key)}`);
  }
  return key;
}
