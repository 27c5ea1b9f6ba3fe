import {
  both,
  button,
  cloth,
  fold,
  glow,
  GOLD,
  patch,
  repeat,
  seam,
  shadow,
  stitch,
  texture,
  THREAD,
} from './pen';

const legs = (hem: number, outer: number, inner: number): string =>
  `M0 44Q34 44 64 38Q82 96 82 150L${outer} ${hem}L${inner} ${hem + 3}Q12 ${(hem + 170) / 2} 3 172L0 168`;

const waistband = (fill: string): string =>
  seam('M-70 55Q0 66 70 55M0 44V168') + both(patch('M36 41h5v22h-5Z', fill));

const denim = (fill: string): string =>
  texture('twill') +
  waistband(fill) +
  button(0, 52, GOLD, 4) +
  stitch('M15 64V124Q14 136 0 140', THREAD) +
  both(
    glow('M44 140L46 300', '#fff', 0.1, 26) +
      fold('M14 150L60 134M28 310L66 318') +
      seam('M40 62Q44 92 76 94') +
      stitch('M36 62Q40 97 77 98M0 58Q34 58 68 52', THREAD),
  );

export const jeans = (fill: string, hemWidth = 74): string =>
  cloth(legs(464, hemWidth, 24), fill, denim(fill) + both(stitch('M20 458L90 455', THREAD)));

export const denimShorts = (fill: string): string =>
  `<g transform="translate(0 50) scale(1.6)">${cloth(legs(196, 90, 10), fill, denim(fill) + both(seam('M6 186L90 183')))}</g>`;

export const trousers = (fill: string): string =>
  cloth(
    legs(464, 80, 20),
    fill,
    waistband(fill) +
      button(0, 52, '#3B2A1E') +
      stitch('M14 64V128Q12 138 0 140') +
      both(seam('M56 60L78 116') + fold('M42 90L50 460')),
  );

export const pleatedSkirt = (fill: string): string =>
  cloth(
    'M0 84Q30 84 56 80L58 102Q104 240 138 408Q70 428 0 428',
    fill,
    both(repeat(8, (pleat) => shadow(`M${3 + pleat * 7} 104L${6 + pleat * 17} 430h7Z`, 0.17))) +
      seam('M-58 102Q0 110 58 102'),
  );

export const miniSkirt = (fill: string): string =>
  cloth(
    'M0 136Q44 136 78 130Q106 220 122 356Q60 370 0 370',
    fill,
    seam('M-84 152Q0 164 84 152') +
      both(seam('M44 158L50 210') + fold('M62 220L74 360')) +
      stitch('M-122 346Q0 370 122 346'),
  );

const SKIRT_FOLDS = both(fold('M18 210Q24 330 30 470M38 210Q62 330 84 470'));

export const dayDress = (fill: string): string =>
  cloth(
    'M0 52Q16 52 28 44L62 56Q82 66 98 116L66 130L56 112Q52 160 44 192Q92 300 124 444Q62 464 0 464',
    fill,
    shadow('M-28 44Q0 58 28 44L0 112Z', 0.45) +
      SKIRT_FOLDS +
      seam('M-46 192Q0 200 46 192', '#000', 0.5, 3) +
      both(seam('M62 56Q54 84 56 112')),
  );

export const sheathDress = (fill: string): string =>
  cloth(
    'M0 62Q18 62 30 52L56 60Q52 110 66 132Q62 180 52 214Q80 280 76 340L68 444Q34 450 0 450',
    fill,
    shadow('M-30 52Q0 70 30 52Q26 94 0 94Q-26 94-30 52Z', 0.5) +
      both(seam('M52 112Q26 150 28 214Q38 300 36 448', '#fff', 0.14)) +
      seam('M-52 214Q0 220 52 214', '#fff', 0.14),
  );

export const gown = (fill: string): string =>
  both(seam('M30 28L34 84', fill, 1, 3)) +
  cloth(
    'M0 112Q18 98 34 78Q52 100 50 120L38 178Q62 240 66 310Q80 400 104 466Q52 482 0 482',
    fill,
    SKIRT_FOLDS + seam('M-38 178Q0 184 38 178') + both(fold('M4 120Q24 146 46 134')),
  );
