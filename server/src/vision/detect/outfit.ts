import type { FoundItem } from '../types';
import { enclosing } from './boxes';
import type { Parsing } from './networks';
import { categoryOf, ITEM_PARTS, type Part } from './parts';
import { heatmapOf, maskOf, regionsOf } from './regions';

export type Piece = Omit<FoundItem, 'person'>;

const env = (name: string, value: number): number => Number(process.env[name] ?? value);

const LEAST_PRESENCE = env('LP', 0.3);
const LEAST_CONFIDENCE = env('LC', 0.25);
const LEVEL = env('LV', 0.45);
/** Regions much smaller than an item's main one are specks. */
const LEAST_SHARE_OF_LARGEST = env('LS', 0.06);

/** The items that one person wears. */
export function outfitOf(parsing: Parsing): Piece[] {
  const absent = ITEM_PARTS.filter((part) => parsing.presence[part] < LEAST_PRESENCE);
  return ITEM_PARTS.filter((part) => !absent.includes(part))
    .flatMap((part: Part) => {
      const heatmap = heatmapOf(parsing, [part], absent);
      const regions = regionsOf(heatmap, LEVEL).filter(
        (region, _, all) => region.mass > LEAST_SHARE_OF_LARGEST * all[0]!.mass,
      );
      if (regions.length === 0) return [];
      const box = enclosing(regions.map((region) => region.box));
      const confidence = (parsing.presence[part] * regions[0]!.mass) / regions[0]!.cells;
      return [{ category: categoryOf(part), box, confidence, mask: maskOf(heatmap, box) }];
    })
    .filter((piece) => piece.confidence >= LEAST_CONFIDENCE);
}
