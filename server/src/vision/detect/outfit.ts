import type { Box } from '@outfit/contract';
import type { FoundItem } from '../types';
import { enclosing, overlap } from './boxes';
import type { Parsing } from './networks';
import { categoryOf, ITEM_PARTS, type Part } from './parts';
import { heatmapOf, maskOf, regionsOf, type Heatmap, type Region } from './regions';

export type Piece = Omit<FoundItem, 'person'>;

const LEAST_PRESENCE = 0.15;
/** A doubtful accessory is usually a collar or a cuff. */
const LEAST_CONFIDENCE = { accessory: 0.25, other: 0.2 };
/** A dress and separates are rival readings of the same cloth; one that trails by this much is dropped. */
const CLEAR_LEAD = 0.5;
/** A region this much smaller than its item's main one is a speck. */
const SPECK = 0.025;
/** Straps, chains and frames are thinner than a cell, so they never reach the level of cloth. */
const EDGE_LEVEL = { cloth: 0.45, thin: 0.28 };
/** Worn on either wrist or ear, where one box round both would hold mostly other things. */
const SCATTERED: Part[] = ['wristwear', 'trinket'];
/** Small and in one piece, so a region far from the main one is something else. */
const COMPACT: Part[] = ['glasses', 'hat', 'necklace', 'tie'];

const massOf = ({ values }: Heatmap): number => values.reduce((sum, value) => sum + value, 0);
const boxOf = (regions: Region[]): Box => enclosing(regions.map((region) => region.box));

function ruledOut(parsing: Parsing): Part[] {
  const { presence } = parsing;
  const mass = (part: Part): number => massOf(heatmapOf(parsing, [part]));
  const losesToRival = (part: Part): boolean => {
    if (part === 'dress') return presence.dress < Math.min(presence.top, presence.bottom) - CLEAR_LEAD;
    return (
      (part === 'top' || part === 'bottom') &&
      presence[part] < presence.dress - CLEAR_LEAD &&
      mass(part) < mass('dress')
    );
  };
  return ITEM_PARTS.filter((part) => presence[part] < LEAST_PRESENCE || losesToRival(part));
}

/** A skirt or shorts and the leggings under them, when a bottom is plainly both. */
function layersOf(bottom: Heatmap, hemmed: Float32Array): Heatmap[] {
  const weighted = (weight: (chance: number) => number): Heatmap => ({
    ...bottom,
    values: bottom.values.map((value, cell) => value * weight(hemmed[cell]!)),
  });
  const plainly = [weighted((chance) => Number(chance > 0.8)), weighted((chance) => Number(chance < 0.2))];
  if (plainly.some((layer) => massOf(layer) <= 0.15 * massOf(bottom))) return [bottom];
  return [weighted((chance) => chance), weighted((chance) => 1 - chance)];
}

function belongs(region: Region, main: Region, part: Part): boolean {
  if (SCATTERED.includes(part)) return region === main;
  const both = boxOf([region, main]);
  const isFar = both.w > 2 * (main.box.w + region.box.w) || both.h > 2 * (main.box.h + region.box.h);
  return region.mass > SPECK * main.mass && !(isFar && COMPACT.includes(part));
}

function pieceOf(heatmap: Heatmap, part: Part, presence: number): Piece[] {
  const category = categoryOf(part);
  const level = category === 'bag' || category === 'accessory' ? EDGE_LEVEL.thin : EDGE_LEVEL.cloth;
  const above = (least: number): Region[] =>
    regionsOf(heatmap, least).filter((region, _, all) => belongs(region, all[0]!, part));
  const [core] = above(EDGE_LEVEL.cloth);
  if (!core) return [];

  const box = boxOf(above(level));
  // A box that barely moves with the level is more often right.
  const steadiness = (overlap(box, boxOf(above(level / 2))) + overlap(box, boxOf(above(level + 0.25)))) / 2;
  const confidence =
    presence * Math.min(1, core.mass / core.cells) * steadiness ** (category === 'accessory' ? 1 : 0.3);
  const least = category === 'accessory' ? LEAST_CONFIDENCE.accessory : LEAST_CONFIDENCE.other;
  return confidence < least ? [] : [{ category, box, confidence, mask: maskOf(heatmap, box) }];
}

/** The items that one person wears. */
export function outfitOf(parsing: Parsing): Piece[] {
  const absent = ruledOut(parsing);
  const pieces = ITEM_PARTS.filter((part) => !absent.includes(part)).flatMap((part) => {
    const heatmap = heatmapOf(parsing, [part], absent);
    const layers = part === 'bottom' ? layersOf(heatmap, parsing.hemmed) : [heatmap];
    // What shows under a skirt is as often tights, which are not an item.
    return layers.flatMap((layer, depth) => pieceOf(layer, part, parsing.presence[part] / 2 ** depth));
  });
  const isRepeat = (piece: Piece): boolean =>
    pieces.some(
      (other) =>
        other.category === piece.category &&
        other.confidence > piece.confidence &&
        overlap(other.box, piece.box) > 0.3,
    );
  return pieces.filter((piece) => !isRepeat(piece));
}
