import {
  type Category,
  CATEGORY_OF_TYPE,
  Color,
  defaultTraits,
  type Department,
  type GarmentTraits,
  type GarmentType,
  type Offer,
  type Pattern,
  type Piece,
  type WardrobeItem,
} from '@outfit/contract';
import { colorsNamed, lab65 } from 'culori';
import { classifyGarment } from '../../shops/rules/garment';
import { labOfColor, nameColor } from '../../vision/describe/color';
import type { Appearance, Lab } from '../../vision/describe/types';

/** All that the composer knows of a piece, whether it is owned, in a shop or seen in a photo. */
export interface Garment extends GarmentTraits {
  id: string;
  category: Category;
  type: GarmentType | null;
  color: Color | null;
  lab: Lab | null;
  pattern: Pattern | null;
  embedding?: Float32Array;
  /** From -1 to 1; see `Appearance`. */
  summery?: number;
  department?: Department;
  /** Not in the wardrobe. */
  toBuy: boolean;
  piece: Piece;
}

/** Of one of our colours, a CSS colour name or a hex code. */
function labOf(name: string): Lab | null {
  const ours = Color.safeParse(name).data;
  if (ours) return labOfColor(ours);
  const css = name.replaceAll('_', '');
  const found = Object.hasOwn(colorsNamed, css) || /^#[\da-f]{6}$/.test(css) ? lab65(css) : undefined;
  return found ? [found.l, found.a, found.b] : null;
}

/** The app writes one of our colours, but the API takes any text: "Navy", "dark green", "#223344". */
function readColor(written: string, seen?: Appearance): Pick<Garment, 'color' | 'lab'> {
  const name = written
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  if (seen && (!name || name === seen.color)) return { color: seen.color, lab: seen.lab };
  const lab = labOf(name) ?? labOf(name.split('_').at(-1)!) ?? seen?.lab ?? null;
  return { color: Color.safeParse(name).data ?? (lab && nameColor(lab)), lab };
}

function typeOf(item: WardrobeItem, seen?: Appearance): GarmentType | null {
  const fits = (type?: GarmentType | null): type is GarmentType =>
    !!type && CATEGORY_OF_TYPE[type] === item.category;
  if (fits(item.type)) return item.type;
  const named = classifyGarment(item.name, []);
  return ['type' in named ? named.type : null, seen?.type].find(fits) ?? null;
}

export function ownedGarment(item: WardrobeItem, seen?: Appearance): Garment {
  const type = typeOf(item, seen);
  const usual = defaultTraits(item.category, type);
  return {
    id: item.id,
    category: item.category,
    type,
    ...readColor(item.color, seen),
    pattern: item.pattern ?? seen?.pattern ?? null,
    warmth: item.warmth ?? usual.warmth,
    formality: item.formality ?? usual.formality,
    seasons: item.seasons?.length ? item.seasons : usual.seasons,
    embedding: seen?.embedding,
    summery: seen?.summery,
    toBuy: item.status !== 'owned',
    piece: { wardrobeItemId: item.id, category: item.category, note: item.name },
  };
}

export function seenGarment(id: string, category: Category, seen: Appearance, offer?: Offer): Garment {
  const { type, color, lab, pattern, embedding, summery } = seen;
  return {
    ...defaultTraits(category, type),
    id,
    category,
    type,
    color,
    lab,
    pattern,
    embedding,
    summery,
    toBuy: true,
    piece: { category, note: offer?.title ?? '', ...(offer && { offerId: offer.id, offer }) },
  };
}

export const isOneOf = ({ type }: Pick<Garment, 'type'>, types: readonly GarmentType[] = []): boolean =>
  type !== null && types.includes(type);

export const CORE: Category[] = ['top', 'bottom', 'dress'];

/** The same pieces in any order give the same key. */
export const keyOf = (garments: readonly Pick<Garment, 'id'>[]): string =>
  garments
    .map(({ id }) => id)
    .sort()
    .join();

export const coreOf = (garments: readonly Garment[]): Garment[] =>
  garments.filter(({ category }) => CORE.includes(category));
