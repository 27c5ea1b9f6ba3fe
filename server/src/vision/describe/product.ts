import { CATEGORIES, CATEGORY_OF_TYPE, type Box, type Category } from '@outfit/contract';
import { SIGLIP_PATCH, type ImageEncoder } from '../models/siglip';
import { WHOLE, type Pixels } from '../photo/pixels';
import type { Told } from '../types';
import { findForeground } from './backdrop';
import type { Classification, Heads } from './heads';
import { focusOn, LARGEST_GRID } from './item';
import type { ProductReading } from './types';
import { best, dot } from './vectors';
import { coverageOf, viewOf, widen, type View } from './view';

/** A white garment can be mistaken for its backdrop, so the backdrop keeps a little weight. */
const BACKDROP_WEIGHT = 0.15;
/** A product that fills less of the first view than this, as a top in a full-length shot does, gets a closer look. */
const LEAST_SHARE_OF_VIEW = 0.4;
const SURELY_THERE = 0.6;
const LEAST_REACH = 0.2;
const SECOND_LOOK_MARGIN = 0.18;
const STRAY_SHARE = 0.25;
const LEAST_CLOTHING_ODDS = { named: 0.02, unnamed: 0.3 };

/** The feed is believed, unless it names no type and the picture plainly shows something else. */
function chooseCategory(
  told: Told,
  { categories }: Classification,
  isInPicture: (category: Category) => boolean,
): Category {
  if (told.type) return told.category ?? CATEGORY_OF_TYPE[told.type];
  const seen = best(CATEGORIES, (category) => categories[category]);
  if (!told.category) return seen;
  return categories[seen] > 0.97 && !isInPicture(told.category) ? seen : told.category;
}

/** Around the patches that show the product, in the whole picture's terms; null when none surely does. */
function boxOfPatches({ grid, box }: View, shares: Float32Array): Box | null {
  if (Math.max(...shares) < SURELY_THERE) return null;
  const weights = shares.map((share) => Math.max(0, share - STRAY_SHARE));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  // By spread rather than extremes: patches are judged one by one, and a few are always wrong.
  const span = (placeOf: (patch: number) => number): [start: number, length: number] => {
    const places = weights.map((_, patch) => (placeOf(patch) + 0.5) / grid);
    const middle = dot(weights, places) / total;
    const spread = Math.sqrt(
      dot(
        weights,
        places.map((place) => (place - middle) ** 2),
      ) / total,
    );
    const reach = Math.max(LEAST_REACH, 2 * spread + 0.5 / grid);
    const start = Math.max(0, middle - reach);
    return [start, Math.min(1, middle + reach) - start];
  };
  const [[x, w], [y, h]] = [span((patch) => patch % grid), span((patch) => Math.floor(patch / grid))];
  return { x: box.x + x * box.w, y: box.y + y * box.h, w: w * box.w, h: h * box.h };
}

/** Shops often show a whole outfit to sell one piece of it, so the piece is found by its category. */
export async function readProduct(
  encoder: ImageEncoder,
  heads: Heads,
  picture: Pixels,
  told: Told,
): Promise<ProductReading> {
  const foreground = await findForeground(picture);
  let view = await viewOf(picture, foreground.box, LARGEST_GRID);
  let tokens = await encoder.tokens(view);
  const locate = (category: Category): Float32Array => heads.locate(tokens, view.grid ** 2, category);

  const classification = heads.classify(await encoder.pool(tokens));
  const category = chooseCategory(
    told,
    classification,
    (named) => Math.max(...locate(named)) >= SURELY_THERE / 2,
  );
  const part = boxOfPatches(view, locate(category));
  if (part && part.w * part.h < LEAST_SHARE_OF_VIEW * view.box.w * view.box.h) {
    view = await viewOf(picture, widen(part, SECOND_LOOK_MARGIN), LARGEST_GRID);
    tokens = await encoder.tokens(view);
  }

  const shares = locate(category);
  const peak = Math.max(...shares);
  // Where the product is nowhere surely seen, all that is not backdrop stands for it.
  const doubt = Math.max(0, 1 - peak / SURELY_THERE);
  const coverage = coverageOf(view, WHOLE, foreground.mask).map((standsOut, pixel) => {
    const patch =
      Math.floor(pixel / view.width / SIGLIP_PATCH) * view.grid +
      Math.floor((pixel % view.width) / SIGLIP_PATCH);
    return Math.max(standsOut, BACKDROP_WEIGHT) * Math.max(shares[patch]! / peak, doubt);
  });
  const sighting = await focusOn(encoder, view, tokens, coverage);
  return {
    category,
    wearable: classification.clothing >= LEAST_CLOTHING_ODDS[told.category ? 'named' : 'unnamed'],
    appearance: heads.appearance(sighting, category, told.type),
  };
}
