import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** A feed in `folder` with the first rows of a large catalogue that match each pattern, so that indexing is quick. */
export async function writeSmallFeed(catalogue: string, folder: string, wanted: [RegExp, number][]) {
  const [header = '', ...rows] = (await readFile(join(catalogue, 'feed.tsv'), 'utf8')).split('\n');
  const kept = [
    ...new Set(wanted.flatMap(([pattern, count]) => rows.filter((row) => pattern.test(row)).slice(0, count))),
  ];
  const pictureColumn = header.split('\t').indexOf('image_link');
  await mkdir(join(folder, 'images'), { recursive: true });
  for (const row of kept) {
    const picture = row.split('\t')[pictureColumn]!;
    await copyFile(join(catalogue, picture), join(folder, picture));
  }
  const feed = join(folder, 'feed.tsv');
  await writeFile(feed, [header, ...kept].join('\n'));
  return feed;
}
