import { placeOnBody } from '@outfit/contract';
import { type Brief, expectsRain, feltTempC } from './brief';
import { colorEcho, isLoud, isNeutral, isPatterned } from './compatibility';
import { figureRules } from './figure';
import { coreOf, type Garment } from './garment';

export function needsCoat(brief: Brief): boolean {
  return feltTempC(brief) < (expectsRain(brief) ? 22 : 13);
}

export const isCoat = (garment: Garment): boolean => placeOnBody(garment) === 'outerwear';

export const lacksBlazer = (look: readonly Garment[], brief: Brief): boolean =>
  ['interview', 'formal', 'wedding'].includes(brief.occasion) &&
  feltTempC(brief) < 27 &&
  !look.some(({ category, type }) => category === 'dress' || type === 'blazer');

/** Levels of warmth too few or too many on the upper body: about 2 are right at 22 °C, and 8 at 2 °C. */
function warmthOff(look: readonly Garment[], brief: Brief): number {
  const wanted = Math.min(9, Math.max(1.5, 2 + (22 - feltTempC(brief)) / 3.3));
  const worn = look
    .filter(({ category }) => category === 'top' || category === 'dress' || category === 'outerwear')
    .reduce((sum, { warmth }) => sum + warmth, 0);
  // A layer too few is worse than one too many, which can come off.
  return Math.max(0, Math.abs(worn - wanted) - 0.6) * (worn < wanted ? 2 : 1);
}

/** Scores what only a whole look has. Warmth counts once the layers are on. */
export function balance(brief: Brief): (look: readonly Garment[], layered: boolean) => number {
  const rules = figureRules(brief.wearer);
  return (look, layered) => {
    const colors = new Set(look.filter((garment) => !isNeutral(garment)).map(({ color }) => color));
    const [first, second] = coreOf(look);
    // One colour from neck to ankle is dull in a neutral, and a costume in anything else.
    const sameness = second ? colorEcho(first!, second) * (isNeutral(first!) ? 0.8 : 1.3) : 0;
    const pale = look.filter(({ color }) => color === 'white' || color === 'cream').length;
    const loud = [...coreOf(look), ...look.filter(({ category }) => category === 'outerwear')].filter(isLoud);
    return (
      0.8 * rules.filter((rule) => rule.holds(look)).length -
      0.7 * Math.max(0, colors.size - 1) ** 2 -
      0.6 * Math.max(0, look.filter(isPatterned).length - 1) -
      sameness -
      Math.max(0, loud.length - 1) -
      0.35 * Math.max(0, pale - 1) -
      (layered
        ? 0.45 * warmthOff(look, brief) +
          2.5 * Number(needsCoat(brief) && !look.some(isCoat)) +
          1.2 * Number(lacksBlazer(look, brief))
        : 0)
    );
  };
}
