import { colorDistance } from '../vision/describe/color';
import type { Appearance } from '../vision/describe/types';
import type { Ranked } from './ranking';

const LEAST_COSINE = 0.7;
const MOST_COLOR_DISTANCE = 10;
const LEAD_OVER_OTHER_DESIGNS = 0.05;
const LEAD_OVER_OTHER_COLORS = 0.03;

export const couldBeExact = (item: Appearance, product: Ranked): boolean =>
  product.cosine >= LEAST_COSINE && colorDistance(item.lab, product.appearance.lab) <= MOST_COLOR_DISTANCE;

/** Plain black trousers look like many products; being close proves nothing unless the others are clearly farther. */
export function standsOut(product: Ranked, rivals: Ranked[]): boolean {
  return rivals.every((rival) => {
    const sameDesign = rival.shopId === product.shopId && rival.groupId === product.groupId;
    return (
      product.similarity - rival.similarity >= (sameDesign ? LEAD_OVER_OTHER_COLORS : LEAD_OVER_OTHER_DESIGNS)
    );
  });
}
