import { hash } from 'node:crypto';
import { readSync } from 'node:fs';
import { ShopError } from '../shop-error';
import type { FeedRow } from './row';
import { openScratchFile } from './scratch-file';

/** Gathers the rows of each group, however far apart they lie, on disk: memory holds three numbers a row. */
export interface Spool {
  add(group: string, row: FeedRow): Promise<void>;
  /** In the order of each group's first row. Nothing may be added afterwards. */
  groups(): AsyncGenerator<FeedRow[]>;
  close(): Promise<void>;
}

const WRITE_SIZE = 256 * 1024;
const LARGEST_GROUP = 20_000;

export async function openSpool(): Promise<Spool> {
  const file = await openScratchFile();
  const lastRowOfGroup = new Map<string, number>();
  const previousRow: number[] = [];
  const offsets = [0];
  let lastRows: Int32Array | undefined;
  let unwritten = '';

  async function flush(): Promise<void> {
    await file.writeFile(unwritten);
    unwritten = '';
  }

  function rowAt(index: number): FeedRow {
    const bytes = Buffer.allocUnsafe(offsets[index + 1]! - offsets[index]!);
    readSync(file.fd, bytes, 0, bytes.length, offsets[index]!);
    return JSON.parse(bytes.toString()) as FeedRow;
  }

  return {
    async add(group, row) {
      // A digest is short, and does not keep alive the chunk of the feed that the name was cut from.
      const key = hash('md5', group, 'base64');
      previousRow.push(lastRowOfGroup.get(key) ?? -1);
      lastRowOfGroup.set(key, previousRow.length - 1);
      const json = JSON.stringify(row);
      offsets.push(offsets.at(-1)! + Buffer.byteLength(json));
      unwritten += json;
      if (unwritten.length > WRITE_SIZE) await flush();
    },
    async *groups() {
      await flush();
      lastRows ??= Int32Array.from(lastRowOfGroup.values());
      lastRowOfGroup.clear();
      for (const last of lastRows) {
        const rows: FeedRow[] = [];
        for (let index = last; index >= 0; index = previousRow[index]!) {
          if (rows.push(rowAt(index)) > LARGEST_GROUP) {
            throw new ShopError(
              `More than ${LARGEST_GROUP} rows share the id "${rows[0]?.groupId ?? rows[0]?.id}".`,
            );
          }
        }
        yield rows.reverse();
      }
    },
    close: () => file.close(),
  };
}
