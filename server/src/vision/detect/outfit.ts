import type { Category } from '@outfit/contract';
import type { FoundItem } from '../types';
import { overlap } from './boxes';
import type { Parsing } from './networks';
import { categoryOf, ITEM_PARTS, type Part } from './parts';
import {
  boxOf,
  EDGE_LEVEL,
  heatmapOf,
  maskOf,
  massOf,
  regionsOf,
  type Heatmap,
  type Region,
} from './regions';
import { separate } from './separate';

export type Piece = Omit<FoundItem, 'person'>;

const LEAST_PRESENCE = 0.15;
/** A doubtful accessory is usually a collar or a cuff. */
const LEAST_CONFIDENCE = { accessory: 0.25, other: 0.2 };
/** A dress and separates are rival readings of the same cloth; one that trails by this much is dropped. */
const CLEAR_LEAD = 0.5;
/** A region this much smaller than its item's main one is a speck. */
const SPECK = 0.025;
/** One this much less sure is other cloth that looks alike, such as a denim jacket above jeans. */
const FAINT = 0.65;
const THIN: Category[] = ['shoes', 'bag', 'accessory'];
/** Worn on either wrist or ear, where one box round both would hold mostly other things. */
const SCATTERED: Part[] = ['wristwear', 'trinket'];
/** Small and in one piece, so a region far from the main one is something else. */
const COMPACT: Part[] = ['glasses', 'hat', 'necklace', 'tie'];

const sureness = ({ mass, cells }: Region): number => Math.min(1, mass / cells);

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

function belongs(region: Region, main: Region, part: Part): boolean {
  if (SCATTERED.includes(part)) return region === main;
  if (!THIN.includes(categoryOf(part)) && sureness(region) < FAINT * sureness(main)) return false;
  const both = boxOf([region, main]);
  const isFar = both.w > 2 * (main.box.w + region.box.w) || both.h > 2 * (main.box.h + region.box.h);
  return region.mass > SPECK * main.mass && !(isFar && COMPACT.includes(part));
}

function pieceOf(heatmap: Heatmap, part: Part, presence: number): Piece[] {
  const category = categoryOf(part);
  const level = THIN.includes(category) ? EDGE_LEVEL.thin : EDGE_LEVEL.cloth;
  const above = (least: number): Region[] =>
    regionsOf(heatmap, least).filter((region, _, all) => belongs(region, all[0]!, part));
  const [core] = above(EDGE_LEVEL.cloth);
  if (!core) return [];

  const box = boxOf(above(level));
  // A box that barely moves with the level is more often right.
  const steadiness = (overlap(box, boxOf(above(level / 2))) + overlap(box, boxOf(above(level + 0.25)))) / 2;
  const confidence = presence * sureness(core) * steadiness ** (category === 'accessory' ? 1 : 0.3);
  const least = category === 'accessory' ? LEAST_CONFIDENCE.accessory : LEAST_CONFIDENCE.other;
  return confidence < least ? [] : [{ category, box, confidence, mask: maskOf(heatmap, box) }];
}

/** The items that one person wears. */
export function outfitOf(parsing: Parsing): Piece[] {
  const absent = ruledOut(parsing);
  const pieces = ITEM_PARTS.filter((part) => !absent.includes(part)).flatMap((part) =>
    // What shows under a skirt is as often tights, and a second bag something else in the hand.
    separate(heatmapOf(parsing, [part], absent), part, parsing).flatMap((heatmap, rank) =>
      pieceOf(heatmap, part, parsing.presence[part] / 2 ** rank),
    ),
  );
  const isRepeat = (piece: Piece): boolean =>
    pieces.some(
      (other) =>
        other.category === piece.category &&
        other.confidence > piece.confidence &&
        overlap(other.box, piece.box) > 0.3,
    );
  return pieces.filter((piece) => !isRepeat(piece));
}
