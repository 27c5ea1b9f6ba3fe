import { paletteGap } from '../vision/describe/palette';
import type { Appearance } from '../vision/describe/types';
import type { Ranked } from './ranking';

const LEAST_COSINE = 0.62;
const MOST_PALETTE_GAP = 8;
const LEAST_LEAD = { overOtherDesigns: 0.06, overOtherColors: 0.03 };

/** The garment must agree by itself, whatever is around it. */
export const couldBeExact = ({ palettes }: Appearance, { cosine, appearance }: Ranked): boolean =>
  cosine >= LEAST_COSINE &&
  !!palettes &&
  !!appearance.palettes &&
  paletteGap(palettes.item, appearance.palettes.item) <= MOST_PALETTE_GAP;

/** Plain black trousers look like many products; being close proves nothing unless the others are clearly farther. */
export function standsOut(product: Ranked, rivals: Ranked[]): boolean {
  return rivals.every((rival) => {
    const sameDesign = rival.shopId === product.shopId && rival.groupId === product.groupId;
    return (
      product.sameness - rival.sameness >= LEAST_LEAD[sameDesign ? 'overOtherColors' : 'overOtherDesigns']
    );
  });
}
