import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const ICON_SET = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE = 'app/src';

/** Writes the icon font and its index with only the icons that the source names. The whole font is over a megabyte. */
export async function subsetIcons(folder: string): Promise<void> {
  const files = (await readdir(SOURCE, { recursive: true })).filter((file) => /\.tsx?$/.test(file));
  const source = (await Promise.all(files.map((file) => readFile(join(SOURCE, file), 'utf8')))).join('\n');
  const literals = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  const glyphs = JSON.parse(
    await readFile(join(ICON_SET, 'glyphmaps/MaterialCommunityIcons.json'), 'utf8'),
  ) as Record<string, number>;
  const used = Object.entries(glyphs).filter(([name]) => literals.has(name));
  const font = await readFile(join(ICON_SET, 'Fonts/MaterialCommunityIcons.ttf'));

  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'MaterialCommunityIcons.json'), JSON.stringify(Object.fromEntries(used)));
  await writeFile(
    join(folder, 'MaterialCommunityIcons.ttf'),
    await subsetFont(font, String.fromCodePoint(...used.map(([, code]) => code))),
  );
}
