import type { Platform } from '../platform';
import type { Terminal } from '../task';
import { MANIFEST, type Manifest, writeArchive } from './archive';
import { countMigrations, inTransaction, listSequences, listTables, readRows } from './rows';

/** Rows come from one snapshot, and before the files: a file is stored before its row, so none is missed. */
export async function backUp({ database, files }: Platform, path: string, terminal: Terminal): Promise<void> {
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
