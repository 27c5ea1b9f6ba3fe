import { CATEGORIES, type Box, type Category } from '@outfit/contract';
import type { Mask } from '../types';
import { enclosing } from './boxes';
import type { Parsing } from './networks';
import type { Piece } from './outfit';
import { categoryOf, ITEM_PARTS } from './parts';
import { heatmapOf, maskOf, regionsOf } from './regions';

export const FULL_MASK: Mask = { width: 1, height: 1, data: Uint8Array.of(255) };

/** Keeps either model from vetoing the other. The parser has seen few lone garments, and is too sure of them. */
const DOUBT = { parser: 1.5, matcher: 0.001 };

/** The one item in a close-up of something that nobody wears. The parser and the matching model both vote on its category. */
export function loneGarmentOf(parsing: Parsing, opinion: Record<Category, number>, roughBox: Box): Piece {
  const votes = CATEGORIES.map((category) => {
    const presence = Math.max(
      ...ITEM_PARTS.filter((part) => categoryOf(part) === category).map((part) => parsing.presence[part]),
    );
    return (presence + DOUBT.parser) * (opinion[category] + DOUBT.matcher);
  });
  const best = Math.max(...votes);
  const verdict = {
    category: CATEGORIES[votes.indexOf(best)]!,
    confidence: best / votes.reduce((sum, vote) => sum + vote),
  };

  const heatmap = heatmapOf(parsing, ITEM_PARTS);
  const regions = regionsOf(heatmap, 0.5).filter((region, _, all) => region.mass > 0.2 * all[0]!.mass);
  if ((regions[0]?.cells ?? 0) < 0.05 * heatmap.values.length)
    return { ...verdict, box: roughBox, mask: FULL_MASK };
  const box = enclosing(regions.map((region) => region.box));
  return { ...verdict, box, mask: maskOf(heatmap, box) };
}
