import { type Color, type GarmentType, type Pattern, StyleTag } from '@outfit/contract';
import type { Wearer } from './brief';
import { type Garment, isOneOf } from './garment';

interface Style {
  types: GarmentType[];
  colors: Color[];
  patterns: Pattern[];
}

const STYLES: Record<StyleTag, Style> = {
  casual: {
    types: ['t_shirt', 'jeans', 'sneakers', 'denim_jacket', 'sweatshirt', 'shorts'],
    colors: ['blue', 'light_blue'],
    patterns: ['striped'],
  },
  classic: {
    types: ['shirt', 'polo', 'trousers', 'blazer', 'trench_coat', 'coat', 'loafers', 'dress_shoes', 'tie'],
    colors: ['navy', 'camel'],
    patterns: ['checked', 'striped'],
  },
  minimal: { types: [], colors: ['black', 'white', 'grey', 'cream', 'beige'], patterns: ['plain'] },
  sporty: {
    types: ['joggers', 'leggings', 'hoodie', 'tank_top', 'sneakers', 'puffer', 'cap', 'duffel'],
    colors: [],
    patterns: [],
  },
  street: {
    types: ['hoodie', 'sweatshirt', 'sneakers', 'parka', 'puffer', 'cap', 'beanie', 'backpack'],
    colors: [],
    patterns: ['camouflage', 'printed'],
  },
  romantic: {
    types: ['blouse', 'dress', 'skirt', 'flats', 'heels', 'cardigan'],
    colors: ['pink', 'purple'],
    patterns: ['floral', 'lace', 'dotted', 'pleated'],
  },
  boho: {
    types: ['sandals', 'hat', 'vest', 'bracelet'],
    colors: ['brown', 'camel', 'olive', 'orange'],
    patterns: ['floral', 'printed'],
  },
  edgy: {
    types: ['leather_jacket', 'boots', 'ankle_boots'],
    colors: ['black', 'burgundy'],
    patterns: ['animal', 'sequined'],
  },
};

export type Styled = Pick<Garment, 'type' | 'color' | 'pattern'>;

export const knownStylesOf = ({ styleTags = [] }: Wearer): StyleTag[] =>
  StyleTag.options.filter((known) => styleTags.some((tag) => tag.toLowerCase() === known));

/** From 0 to 1: how much a piece belongs to a style. */
export function styleAffinity(garment: Styled, tag: StyleTag): number {
  const { types, colors, patterns } = STYLES[tag];
  const byColor = colors.includes(garment.color!) ? 0.4 : 0;
  const pattern = garment.pattern ?? 'plain';
  // Most clothes are plain, so plainness counts only together with the colour.
  const byPattern = patterns.includes(pattern) ? (pattern === 'plain' ? byColor / 2 : 0.5) : 0;
  return Math.min(1, (isOneOf(garment, types) ? 0.7 : 0) + byColor + byPattern);
}
