import { writeFile } from 'node:fs/promises';
import { type Entry, fromFdPromise, type ZipFile } from 'yauzl';
import { cutOff, ShopError } from '../shop-error';
import { openScratchFile } from './scratch-file';

const MOST_ENTRIES = 10_000;
const FOLDER_OR_HIDDEN = /(^|\/)(\.|__MACOSX\/)|\/$/;
const FEED_NAME = /(?<!readme)\.(xml|rss|atom|csv|tsv|txt|jsonl?)$/i;

async function feedEntryOf(zip: ZipFile): Promise<Entry> {
  if (zip.entryCount > MOST_ENTRIES) throw new ShopError(`The zip archive has over ${MOST_ENTRIES} files.`);
  const files: Entry[] = [];
  for await (const entry of zip.eachEntry()) if (!FOLDER_OR_HIDDEN.test(entry.fileName)) files.push(entry);
  if (files.some(({ fileName }) => fileName === 'xl/workbook.xml' || fileName === 'content.xml'))
    throw new ShopError('This is a workbook. Save it as CSV.');
  const feeds = files.length > 1 ? files.filter(({ fileName }) => FEED_NAME.test(fileName)) : files;
  if (feeds.length === 1) return feeds[0]!;
  const names = feeds.slice(0, 5).map(({ fileName }) => fileName);
  throw new ShopError(`The zip archive must hold one feed, and holds ${names.join(', ') || 'none'}.`);
}

/** The one feed in a zip archive. An archive's index lies at its end, so it waits on disk. */
export async function* unzipped(archive: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const file = await openScratchFile();
  try {
    await writeFile(file, archive);
    const zip = await fromFdPromise(file.fd).catch(() => {
      throw cutOff('its zip archive has no index');
    });
    yield* await zip.openReadStreamPromise(await feedEntryOf(zip));
  } finally {
    await file.close();
  }
}
