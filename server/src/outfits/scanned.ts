import { CATEGORIES, type Offer } from '@outfit/contract';
import type { Db } from '../db';
import { listItems } from '../scans/items';
import { readScan } from '../scans/reading';
import { type Garment, seenGarment } from './composer/garment';

export interface ScannedGarment extends Garment {
  person: number | null;
  /** The share of the photo that it covers. */
  area: number;
  offers: Offer[];
}

/** A scan's items, each standing for its most similar offer. */
export async function scannedGarments(db: Db, userId: string, scanId: string): Promise<ScannedGarment[]> {
  const [scan, items] = await Promise.all([readScan(db, userId, scanId), listItems(db, userId, scanId)]);
  return items.map(({ id, category, appearance, person, box }) => {
    const offers = scan.items.find((item) => item.id === id)?.offers ?? [];
    const [closest] = offers.toSorted((a, b) => b.similarity - a.similarity);
    return { ...seenGarment(id, category, appearance, closest), person, area: box.w * box.h, offers };
  });
}

/** One person's items, clothes first; unless told, those of whoever wears the largest item. */
export function outfitIn(garments: readonly ScannedGarment[], person?: number | null): ScannedGarment[] {
  const bySize = garments.toSorted((a, b) => b.area - a.area);
  return bySize
    .filter((garment) => garment.person === (person ?? bySize[0]!.person))
    .sort((a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category));
}
