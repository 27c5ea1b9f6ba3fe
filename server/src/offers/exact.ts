import { colorDistance } from '../vision/describe/color';
import type { Appearance } from '../vision/describe/types';
import type { Ranked } from './ranking';
import type { Neighbour } from './search';

const LEAST_COSINE = 0.62;
const MOST_COLOR_DISTANCE = 8;
const LEAD_OVER_OTHER_DESIGNS = { similarity: 0.06, cosine: 0.06 };
const LEAD_OVER_OTHER_COLORS = 0.02;

export const couldBeExact = (item: Appearance, product: Neighbour): boolean =>
  product.cosine >= LEAST_COSINE && colorDistance(item.lab, product.appearance.lab) <= MOST_COLOR_DISTANCE;

/** Plain black trousers look like many products; being close proves nothing unless the others are clearly farther. */
export function standsOut(product: Ranked, rivals: Ranked[]): boolean {
  return rivals.every((rival) => {
    const lead = product.similarity - rival.similarity;
    if (rival.shopId === product.shopId && rival.groupId === product.groupId)
      return lead >= LEAD_OVER_OTHER_COLORS;
    return (
      lead >= LEAD_OVER_OTHER_DESIGNS.similarity &&
      product.cosine - rival.cosine >= LEAD_OVER_OTHER_DESIGNS.cosine
    );
  });
}
