import { z } from 'zod';
import type { DecimalMark } from '../rules/price';
import type { Skip } from '../rules/skip';

// prettier-ignore
export const FIELDS = [
  'id', 'groupId', 'title', 'brand', 'merchant', 'link', 'picture', 'price', 'salePrice', 'wasPrice', 'saleDates', 'saleStart',
  'saleEnd', 'currency', 'availability', 'color', 'size', 'gender', 'ageGroup', 'category', 'productType', 'tags', 'gtin', 'mpn',
] as const;
export type Field = (typeof FIELDS)[number];

/** One row, item or variant of any feed, still in the shop's spelling. An empty value is left out. */
export interface FeedRow extends Partial<Record<Field, string>> {
  /** Not for sale itself: it fills in what the other rows of its group leave out. */
  isParent?: boolean;
  /** Becomes a parent if its group has other rows, and is for sale itself if not. */
  mayBeParent?: boolean;
  /** Named values such as size and colour; a parent names those without a name, place by place, and adds its own. */
  options?: { name?: string; value?: string }[];
  /** Set where the format fixes it. */
  decimal?: DecimalMark;
  skip?: Skip;
}

/** A flat record's values under their squeezed names. */
export type Cells = ReadonlyMap<string, string>;

export function firstOf(cells: Cells, ...names: readonly string[]): string | undefined {
  for (const name of names) {
    const value = cells.get(name);
    if (value) return value;
  }
  return undefined;
}

/** How one kind of flat feed names and arranges its values. */
export interface Layout {
  /** Each thing that it must have, with the names under which it may appear. */
  needs: Record<string, readonly string[]>;
  rowsOf(cells: Cells): FeedRow[];
}

export const lacking = ({ needs }: Layout, names: ReadonlySet<string>): string[] =>
  Object.keys(needs).filter((need) => !needs[need]?.some((name) => names.has(name)));

/** Any single JSON value, as a row holds it. */
export const jsonText = z
  .union([z.string(), z.number(), z.boolean()])
  .nullish()
  .transform((value) => String(value ?? '').trim() || undefined);
