import { stat } from 'node:fs/promises';
import type { Db } from '../db';
import type { Platform } from '../platform';
import type { Terminal } from '../task';
import { MANIFEST, type Manifest, writeArchive } from './archive';
import { holdsData } from './holds-data';
import { countMigrations, inTransaction, listSequences, listTables, readRows } from './rows';

async function checkTarget(db: Db, path: string): Promise<void> {
  const existing = await stat(path).catch(() => undefined);
  if (existing && !existing.isFile()) throw new Error(`${path} is not a file. Give the backup a file name.`);
  // A mistyped --data opens a new, empty folder.
  if (existing?.size && !(await holdsData(db))) {
    throw new Error(
      `There are no accounts or shops to back up, so ${path} was not overwritten. Check --data.`,
    );
  }
}

/** Rows come from one snapshot, and before the files: a file is stored before its row, so none is missed. */
export async function backUp(
  { database, db, files }: Platform,
  path: string,
  terminal: Terminal,
): Promise<void> {
  await checkTarget(db, path);
  let fileCount = 0;
  await writeArchive(path, async (add) => {
    terminal.progress('Saving the database…');
    await inTransaction(database.pool, 'isolation level repeatable read, read only', async (client) => {
      const tables = (await listTables(client)).map(({ name, columns }) => ({ name, columns }));
      const [migrations, sequences] = [await countMigrations(client), await listSequences(client)];
      await add(
        MANIFEST,
        JSON.stringify({ product: 'ai-outfit-finder', migrations, tables, sequences } satisfies Manifest),
      );
      for (const [place, table] of tables.entries()) {
        let batchNumber = 0;
        for await (const batch of readRows(client, table)) {
          terminal.signal.throwIfAborted();
          await add(`rows/${place}/${batchNumber++}`, batch);
        }
      }
    });

    terminal.progress('Saving the pictures…');
    for await (const key of files.list('')) {
      terminal.signal.throwIfAborted();
      const content = await files.get(key);
      if (!content) continue;
      await add(`files/${key}`, content);
      fileCount++;
    }
  });
  terminal.result(`Backed up the database and ${fileCount} files to ${path}`);
}
