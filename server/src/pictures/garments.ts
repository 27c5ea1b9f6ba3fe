import type { PicturedGarment } from '@outfit/contract';
import pMap from 'p-map';
import type { Platform } from '../platform';
import { cropPhoto } from '../vision/photo/crop';
import { WHOLE } from '../vision/photo/pixels';
import type { SeenItem } from '../vision/types';
import { keepPicture, shrink } from './store';

type Studio = Pick<Platform, 'db' | 'files' | 'vision'>;

const LEAST_COVERAGE = 0.25;
const AT_ONCE = { concurrency: 3 };

/** Clothes that are mostly hidden come out as scraps. A pair of shoes or a necklace fills little of its box anyway. */
export function isInScraps({ category, mask }: Pick<SeenItem, 'category' | 'mask'>): boolean {
  if (['shoes', 'bag', 'accessory'].includes(category)) return false;
  return mask.data.reduce((sum, value) => sum + value, 0) < LEAST_COVERAGE * 255 * mask.data.length;
}

/** Keeps both pictures, since only the user can tell whether the cut-out came out well. */
export async function pictureGarments(
  studio: Studio,
  userId: string,
  jpeg: Uint8Array,
  items: Pick<SeenItem, 'category' | 'box' | 'mask' | 'appearance'>[],
): Promise<PicturedGarment[]> {
  const keep = (webp: Uint8Array, index: number): Promise<string> =>
    keepPicture(studio, userId, { webp, seen: items[index]!.appearance });
  const [cutoutUrls, cropUrls] = await Promise.all([
    studio.vision.cutOut(jpeg, items).then((cutouts) => pMap(cutouts, keep, AT_ONCE)),
    pMap(items, async ({ box }, index) => keep(await shrink(await cropPhoto(jpeg, box)), index), AT_ONCE),
  ]);
  return items.map((item, index) => {
    const { type, color, pattern } = item.appearance;
    const [cutoutUrl, cropUrl] = [cutoutUrls[index]!, cropUrls[index]!];
    const imageUrl = isInScraps(item) ? cropUrl : cutoutUrl;
    return { category: item.category, type, color, pattern, cutoutUrl, cropUrl, imageUrl };
  });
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
  return { garments: await pictureGarments(studio, userId, jpeg, items), recognised: found.length > 0 };
}
