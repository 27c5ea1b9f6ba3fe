import pMap from 'p-map';
import type pg from 'pg';
import { checkedKey } from '../files/store';
import type { Platform } from '../platform';
import type { Terminal } from '../task';
import { MANIFEST, Manifest, readArchive } from './archive';
import { holdsData } from './holds-data';
import { countMigrations, inTransaction, listTables, writeRows } from './rows';

const FILES = 'files/';
const FILES_AT_ONCE = 8;

/** Reads the whole backup, so that a damaged one is refused before anything changes. */
async function inspect(path: string): Promise<{ manifest: Manifest; keys: Set<string> }> {
  const keys = new Set<string>();
  let manifest: unknown;
  try {
    for await (const { name, content } of readArchive(path)) {
      if (name === MANIFEST) manifest = JSON.parse(content.toString());
      if (name.startsWith(FILES)) keys.add(checkedKey(name.slice(FILES.length)));
    }
  } catch (cause) {
    throw new Error(`${path} is not a whole backup (${(cause as Error).message}). Nothing was changed.`, {
      cause,
    });
  }
  const parsed = Manifest.safeParse(manifest);
  if (!parsed.success) throw new Error(`${path} is not a backup of this program. Nothing was changed.`);
  return { manifest: parsed.data, keys };
}

async function replaceRows(
  client: pg.ClientBase,
  path: string,
  manifest: Manifest,
  stop: AbortSignal,
): Promise<void> {
  const tables = await listTables(client);
  await client.query(`truncate ${tables.map(({ name }) => name).join()}`);
  for await (const { name, content } of readArchive(path)) {
    stop.throwIfAborted();
    if (name.startsWith(FILES)) break;
    if (name === MANIFEST) continue;
    const saved = manifest.tables[Number(name.split('/')[1])];
    const table = tables.find((candidate) => candidate.name === saved?.name);
    if (!saved || !table) throw new Error(`The backup holds an unknown table, ${saved?.name ?? name}.`);
    await writeRows(client, table, saved.columns, content.toString());
  }
  for (const { name, value } of manifest.sequences) {
    // Never backwards: devices may hold cursors from after the backup was made.
    await client.query('select setval($1::regclass, greatest($2::bigint, nextval($1::regclass)))', [
      name,
      value,
    ]);
  }
  await client.query('analyze');
}

/** Files go in first and old ones go last, so every row has its file wherever this is cut short. */
export async function restore(
  { database, db, files }: Platform,
  path: string,
  replace: boolean,
  terminal: Terminal,
): Promise<void> {
  terminal.progress('Checking the backup…');
  const { manifest, keys } = await inspect(path);
  if (manifest.migrations > (await inTransaction(database.pool, '', countMigrations))) {
    throw new Error('The backup is from a newer version. Update this program first.');
  }
  if (!replace && (await holdsData(db))) {
    throw new Error(
      'There are already accounts or shops here. Restore to another --data, or give --replace to lose them.',
    );
  }

  terminal.progress('Restoring the pictures…');
  await pMap(
    readArchive(path),
    ({ name, content }) =>
      name.startsWith(FILES) ? files.put(name.slice(FILES.length), content) : undefined,
    {
      concurrency: FILES_AT_ONCE,
      signal: terminal.signal,
    },
  );
  const stale: string[] = [];
  for await (const key of files.list('')) if (!keys.has(key)) stale.push(key);

  terminal.progress('Restoring the database…');
  await inTransaction(database.pool, '', (client) => replaceRows(client, path, manifest, terminal.signal));
  await pMap(stale, (key) => files.remove(key), { concurrency: FILES_AT_ONCE });
  terminal.result(`Restored the database and ${keys.size} files from ${path}`);
}
