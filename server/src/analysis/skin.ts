import type { SkinReading, SkinTone, Undertone } from '@outfit/contract';
import { lab65 } from 'culori';
import type { Lab } from '../vision/describe/types';
import { type Pixels, resample, WHOLE } from '../vision/photo/pixels';
import type { Mask } from '../vision/types';

const SURELY_SKIN = 180;
/** Of the middle of the photo, where a selfie has its face. */
const LEAST_SKIN_SHARE = 0.06;
const MARGIN = 0.15;
const MOST_CAST = 16;
/** A photo whose brightest part falls short of white is taken to be underexposed, up to a point. */
const WHITE = 92;
const MOST_GAIN = 1.25;

/** The least lightness of each tone's lit skin, as cameras record it. */
const TONES: [SkinTone, number][] = [
  ['fair', 75],
  ['light', 66],
  ['medium', 57],
  ['tan', 47],
  ['brown', 35],
  ['deep', 0],
];

const quantile = (values: number[], share: number): number =>
  values.toSorted((a, b) => a - b)[Math.floor(share * (values.length - 1))]!;

const medianOf = (colors: Lab[]): Lab =>
  [0, 1, 2].map((channel) =>
    quantile(
      colors.map((color) => color[channel]!),
      0.5,
    ),
  ) as Lab;

function between(colors: Lab[], from: number, to: number): Lab[] {
  const sorted = colors.toSorted((a, b) => a[0] - b[0]);
  return sorted.slice(Math.floor(from * sorted.length), Math.ceil(to * sorted.length));
}

/** Deeper skin is a little redder whatever its undertone, so the neutral hue moves with lightness. */
function undertoneOf(lightness: number, hue: number): Undertone {
  const yellower = hue - (42 + 0.14 * lightness);
  return yellower > 4 ? 'warm' : yellower < -4 ? 'cool' : 'neutral';
}

export async function readSkin(photo: Pixels, mask: Mask): Promise<SkinReading> {
  const { data } = await resample(photo, WHOLE, mask);
  const all = Array.from(mask.data, (_, cell): Lab => {
    const [r, g, b] = Array.from(data.subarray(3 * cell, 3 * cell + 3), (value) => value / 255) as Lab;
    const color = lab65({ mode: 'rgb', r, g, b });
    return [color.l, color.a, color.b];
  });
  // Light is judged by the brightest things in the photo and never by the skin, so dark skin is not "too dark".
  const [brightest] = medianOf(between(all, 0.98, 1));
  if (brightest < 42) return { retake: 'too_dark' };

  const isCentral = (place: number, size: number): boolean =>
    Math.abs((place + 0.5) / size - 0.5) < 0.5 - MARGIN;
  const central = [...all.keys()].filter(
    (cell) =>
      isCentral(cell % mask.width, mask.width) && isCentral(Math.floor(cell / mask.width), mask.height),
  );
  const skin = central.filter((cell) => mask.data[cell]! >= SURELY_SKIN);
  if (skin.length < LEAST_SKIN_SHARE * central.length) return { retake: 'no_face' };
  if (skin.filter((cell) => data[3 * cell]! >= 252).length > 0.35 * skin.length)
    return { retake: 'too_bright' };

  // Brows, lips and shadows lie below this range, and shine above it.
  const [lightness, a, b] = medianOf(
    between(
      skin.map((cell) => all[cell]!),
      0.7,
      0.95,
    ),
  );
  const hue = (Math.atan2(b, a) * 180) / Math.PI;
  const chroma = Math.hypot(a, b);
  // Very deep skin can be close to grey, where hue means nothing.
  const isNearGrey = lightness < 45 && chroma < 10;
  const isSkinColor = isNearGrey || (hue > 15 && hue < 85 && chroma > 5 && chroma < 50);
  // Coloured light leaves nothing in the photo grey, whereas a coloured shirt or wall does.
  const cast = quantile(
    between(all, 0.3, 1).map(([, ...ab]) => Math.hypot(...ab)),
    0.02,
  );
  if (!isSkinColor || cast > MOST_CAST) return { retake: 'tinted' };

  const exposed = lightness * Math.min(MOST_GAIN, Math.max(1, WHITE / brightest));
  return {
    skinTone: TONES.find(([, least]) => exposed >= least)![0],
    undertone: isNearGrey ? 'cool' : undertoneOf(lightness, hue),
  };
}
