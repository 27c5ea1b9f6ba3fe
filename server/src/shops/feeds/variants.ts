import { fold, plainText, squeeze } from '../rules/text';
import type { FeedRow } from './row';

const COLOR_OPTION =
  /colou?r|farbe|farve|farg|couleur|kleur|kolor|barva|renk|^cor$|^vari$|цвет|колір|لون|色|カラー|색상|컬러/;
const SIZE_OPTION =
  /size|gro(ß|ss)e|taille|talla|taglia|tamanho|pointure|maat|storlek|størrelse|rozmiar|velikost|beden|^koko$|размер|مقاس|尺|サイズ|사이즈/;

const escaped = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** "Bootcut Jeans - Size 8" names all its sizes as "Bootcut Jeans". */
export function titleWithoutSize({ title = '', size }: FeedRow): string {
  if (!size || size.length > 40 || title.length > 300 || !title.includes(size)) return title;
  const suffix = new RegExp(
    `(?:\\s*[-–,/|(]\\s*(?:(?:size|gr\\.|größe|taille|talla):?\\s*)?|\\s+size:?\\s+)${escaped(size)}\\)?$`,
    'i',
  );
  return title.replace(suffix, '') || title;
}

/** What ties together the rows of one design. Without a group id, sizes are known by their shared name and picture. */
export function groupOf(row: FeedRow): string {
  const design =
    row.groupId ??
    (row.size ? undefined : (row.id ?? row.link)) ??
    `${titleWithoutSize(row)} ${row.picture ?? ''}`;
  return row.merchant ? `${row.merchant} ${design}` : design;
}

function withParent(row: FeedRow, parent: FeedRow): FeedRow {
  const inherited = parent.options ?? [];
  const own = row.options?.map(({ name, value }, place) => ({ name: name ?? inherited[place]?.name, value }));
  const options = [...(own ?? []), ...inherited].filter(({ value }) => value);
  const option = (name: RegExp): string | undefined =>
    options.find((candidate) => name.test(fold(candidate.name ?? '')))?.value;
  return { color: option(COLOR_OPTION), size: option(SIZE_OPTION), ...parent, ...row };
}

export function splitBy(rows: readonly FeedRow[], keyOf: (row: FeedRow) => string): Map<string, FeedRow[]> {
  const parts = new Map<string, FeedRow[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!parts.get(key)?.push(row)) parts.set(key, [row]);
  }
  return parts;
}

/**
 * A design's rows by colour. Colour names are often coarse or missing, so where one size occurs twice
 * under a name, the pictures tell the colours apart.
 */
export function colorwaysOf(group: readonly FeedRow[]): Map<string, FeedRow[]> {
  const hasVariants = group.some((row) => !row.mayBeParent);
  const isParent = (row: FeedRow): boolean => Boolean(row.isParent || (row.mayBeParent && hasVariants));
  const parents = group.filter(isParent).sort((a, b) => Number(!a.title) - Number(!b.title));
  const parent = parents.reduce((merged, row) => ({ ...row, ...merged }), {});
  const rows = group.filter((row) => !isParent(row)).map((row) => withParent(row, parent));
  const colorways = new Map<string, FeedRow[]>();
  for (const [color, sizes] of splitBy(rows, (row) => squeeze(plainText(row.color, 100)))) {
    const distinctSizes = new Set(sizes.map((row) => row.size)).size;
    const repeatsSize = distinctSizes < sizes.length;
    // Rows that only look alike, and do not even differ in size, are products of their own.
    const areUnrelated = distinctSizes === 1 && sizes.every((row) => row.size && row.id && !row.groupId);
    const parts = splitBy(sizes, (row) => (repeatsSize && (areUnrelated ? row.id : row.picture)) || '');
    for (const [mark, part] of parts) colorways.set(parts.size > 1 ? `${color} ${mark}` : color, part);
  }
  return colorways;
}
