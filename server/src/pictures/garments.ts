import type { PicturedGarment } from '@outfit/contract';
import type { Platform } from '../platform';
import { cropPhoto } from '../vision/photo/crop';
import { WHOLE } from '../vision/photo/pixels';
import type { SeenItem } from '../vision/types';
import { keepPicture, shrink } from './store';

type Studio = Pick<Platform, 'db' | 'files' | 'vision'>;

const LEAST_COVERAGE = 0.25;

/** Clothes that are mostly hidden come out as scraps. A pair of shoes or a necklace fills little of its box anyway. */
export function isInScraps({ category, mask }: Pick<SeenItem, 'category' | 'mask'>): boolean {
  if (['shoes', 'bag', 'accessory'].includes(category)) return false;
  return mask.data.reduce((sum, value) => sum + value, 0) < LEAST_COVERAGE * 255 * mask.data.length;
}

/** Keeps both pictures, since only the user can tell whether the cut-out came out well. */
export async function pictureGarment(
  studio: Studio,
  userId: string,
  jpeg: Uint8Array,
  { category, box, mask, appearance }: Pick<SeenItem, 'category' | 'box' | 'mask' | 'appearance'>,
): Promise<PicturedGarment> {
  const [cutout, crop] = await Promise.all([
    studio.vision.cutOut(jpeg, { box, mask }),
    cropPhoto(jpeg, box).then(shrink),
  ]);
  const { type, color, pattern } = appearance;
  const cutoutUrl = await keepPicture(studio, userId, { webp: cutout, seen: appearance });
  const cropUrl = await keepPicture(studio, userId, { webp: crop, seen: appearance });
  return {
    category,
    type,
    color,
    pattern,
    cutoutUrl,
    cropUrl,
    imageUrl: isInScraps({ category, mask }) ? cropUrl : cutoutUrl,
  };
}

export async function pictureEachGarment(
  studio: Studio,
  userId: string,
  image: Uint8Array,
): Promise<{ garments: PicturedGarment[]; recognised: boolean }> {
  const { vision } = studio;
  const { jpeg } = await vision.preparePhoto(image);
  const found = await vision.scanPhoto(jpeg, () => {});
  // The user says that this is clothing, so offer the whole photo rather than nothing.
  const items = found.length ? found : [await vision.readRegion(jpeg, WHOLE, {})];
  const garments: PicturedGarment[] = [];
  for (const item of items) garments.push(await pictureGarment(studio, userId, jpeg, item));
  return { garments, recognised: found.length > 0 };
}
