import type { Reason } from '@outfit/contract';
import { isCoat } from './balance';
import { type Brief, expectsRain } from './brief';
import { isNeutral } from './compatibility';
import { figureRules } from './figure';
import { coreOf, type Garment } from './garment';
import { knownStylesOf, styleAffinity } from './styles';
import { isNearFace, isWrongForOccasion, isWrongForWeather, paletteOf } from './suitability';

const LONG_UNWORN_DAYS = 21;

function weatherReasons(look: readonly Garment[], brief: Brief): Reason[] {
  const { weather } = brief.day;
  if (look.some((garment) => isWrongForWeather(garment, brief))) return [];
  if (!weather) return [{ key: 'reasons.season' }];
  const covered = look.some(isCoat);
  const feel = weather.tempC >= 24 ? 'hot' : weather.tempC < 13 && covered ? 'cold' : 'mild';
  return [
    { key: `reasons.${feel}`, values: { tempC: weather.tempC } },
    ...(expectsRain(brief) && covered ? [{ key: 'reasons.rain' }] : []),
  ];
}

function colorReasons(look: readonly Garment[], brief: Brief): Reason[] {
  const flattering = look.find((garment) => isNearFace(garment) && paletteOf(brief).includes(garment.color!));
  if (flattering)
    return [{ key: 'reasons.palette', values: { colorKey: `garments.color.${flattering.color}` } }];
  if (coreOf(look).some(({ color }) => !color)) return [];
  const accents = new Set(look.filter((garment) => !isNeutral(garment)).map(({ color }) => color));
  return accents.size > 1 ? [] : [{ key: accents.size === 1 ? 'reasons.accent' : 'reasons.neutrals' }];
}

function styleReasons(look: readonly Garment[], { wearer }: Brief): Reason[] {
  const [closest] = knownStylesOf(wearer)
    .map((tag) => ({ tag, total: look.reduce((sum, garment) => sum + styleAffinity(garment, tag), 0) }))
    .sort((a, b) => b.total - a.total);
  return closest && closest.total >= 0.7
    ? [{ key: 'reasons.style', values: { styleKey: `garments.style.${closest.tag}` } }]
    : [];
}

/** Why this look. Each reason is checked against the pieces, so none is said of a look that lacks it. */
export function explain(look: readonly Garment[], brief: Brief): Reason[] {
  const { occasion, daysFromWear } = brief;
  const suitsOccasion =
    occasion !== 'everyday' && !look.some((garment) => isWrongForOccasion(garment, brief));
  const revives = coreOf(look).some(({ id }) => (daysFromWear.get(id) ?? 0) >= LONG_UNWORN_DAYS);
  return [
    ...(suitsOccasion
      ? [{ key: 'reasons.occasion', values: { occasionKey: `garments.occasion.${occasion}` } }]
      : []),
    ...weatherReasons(look, brief),
    ...figureRules(brief.wearer).flatMap(({ key, holds }) => (holds(look) ? [{ key }] : [])),
    ...colorReasons(look, brief),
    ...styleReasons(look, brief),
    ...(revives ? [{ key: 'reasons.unworn' }] : []),
  ];
}
