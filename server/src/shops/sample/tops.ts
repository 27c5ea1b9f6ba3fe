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

const NECK =
  shadow('M-36 82Q0 94 36 82Q30 118 0 119Q-30 118-36 82Z') + seam('M-40 84Q-34 124 0 125Q34 124 40 84');
const BODY_FOLDS = fold('M-62 230Q-50 310-58 395M52 250Q44 330 54 398');
const SLEEVE_SEAMS = both(seam('M96 104Q84 150 88 200') + fold('M118 200Q128 270 134 340'));

/** Shoulders and long sleeves, over a body that ends at `hem`. */
const sleeved = (hem: number, width = 88): string =>
  `M0 88Q20 88 36 80L92 100Q112 108 120 146L152 290L160 392L126 398L112 300L88 200Q82 270 ${width} ${hem}Q44 ${hem + 7} 0 ${hem + 7}`;

const CUFFS = both(seam('M122 372L159 366'));
const buttons = (count: number, top: number, gap: number, color: string, x = 0, radius?: number): string =>
  repeat(count, (index) => button(x, top + index * gap, color, radius));
const collar = (fill: string): string =>
  patch('M-34 72Q0 66 34 72L0 114Z', fill) +
  shadow('M-32 80Q0 76 32 80L0 114Z') +
  both(patch('M34 71L48 92L33 134L0 112Q26 96 34 71Z', fill));
const lapels = (fill: string, depth: number): string =>
  patch(`M-32 72Q0 66 32 72L0 ${depth}Z`, fill) +
  shadow(`M-30 84Q0 80 30 84L0 ${depth}Z`, 0.45) +
  both(patch(`M32 71L54 94L60 120L46 128L63 138Q40 ${depth - 50} 0 ${depth}Q26 140 32 71Z`, fill));

export const tee = (fill: string): string =>
  cloth(
    'M0 90Q20 90 36 82L98 104Q116 112 128 134L162 196L114 222L92 186Q88 300 95 414Q48 421 0 421',
    fill,
    NECK +
      BODY_FOLDS +
      both(seam('M100 106Q88 146 92 186') + stitch('M110 214L158 188')) +
      stitch('M-95 405Q0 418 95 405'),
  );

export const shirt = (fill: string): string =>
  cloth(
    sleeved(408),
    fill,
    BODY_FOLDS + SLEEVE_SEAMS + CUFFS + both(seam('M7 116V420')) + seam('M28 168H66V208L47 216L28 208Z'),
  ) +
  collar(fill) +
  buttons(7, 128, 42, '#F4F1E8', 0, 2.8);

export const blouse = (fill: string): string =>
  cloth(
    'M0 88Q20 88 34 80L84 98Q112 100 122 150Q164 290 160 340L150 362L152 386L124 390L120 366Q98 320 80 196Q70 280 90 390Q44 410 0 410',
    fill,
    shadow('M-34 80Q0 94 34 80L0 160Z', 0.22) +
      BODY_FOLDS +
      both(
        seam('M86 98Q74 150 80 196M120 366L150 362') + fold('M112 170Q138 270 136 350M24 170Q18 280 26 400'),
      ) +
      seam('M0 160V410'),
  ) + buttons(6, 176, 36, '#FAF5EA', 0, 2.6);

const RIBBED_EDGES = texture('ribs', 'M-200 372H200V420H-200Z') + seam('M-170 368Q0 382 170 368');

export const sweater = (fill: string): string =>
  cloth(sleeved(396, 82), fill, texture('knit') + NECK + BODY_FOLDS + SLEEVE_SEAMS + RIBBED_EDGES);

export const hoodie = (fill: string): string =>
  cloth(
    sleeved(398, 86),
    fill,
    BODY_FOLDS + SLEEVE_SEAMS + RIBBED_EDGES + seam('M-42 282H42Q48 320 66 332V358H-66V332Q-48 320-42 282Z'),
  ) +
  cloth(
    'M0 38Q46 38 58 84Q60 116 0 138',
    fill,
    shadow('M0 56Q34 58 36 86Q30 114 0 130Q-30 114-36 86Q-34 58 0 56Z', 0.35),
  ) +
  both(seam('M14 128Q20 170 16 206', '#F4F1E8', 1, 3));

export const denimJacket = (fill: string): string =>
  cloth(
    sleeved(358, 84),
    fill,
    texture('twill') +
      SLEEVE_SEAMS +
      CUFFS +
      seam('M9 116V366M-84 338Q0 346 84 338') +
      both(
        fold('M60 240Q52 290 58 330') +
          patch('M26 162H72V204L49 214L26 204Z', 'none') +
          patch('M24 158H74V174L49 184L24 174Z', fill) +
          button(49, 174, GOLD) +
          stitch(
            'M12 154H88M12 118V364M36 212L42 340M62 210L54 340M0 346L84 342M27 172L49 181L71 172M124 376L158 370',
            THREAD,
          ),
      ),
  ) +
  collar(fill) +
  buttons(6, 136, 43, GOLD, 0, 4);

export const bikerJacket = (fill: string): string =>
  cloth(
    sleeved(352, 82),
    fill,
    SLEEVE_SEAMS +
      both(glow('M104 130Q122 210 136 290M58 190Q50 250 56 320', '#fff', 0.2, 7)) +
      seam('M-82 332Q0 340 82 332', '#fff', 0.25) +
      seam(
        'M0 200L-26 226V356M40 262L62 304M-46 262L-66 304M34 212L68 202M140 346L146 392',
        '#C8CACF',
        0.9,
        2.6,
      ),
  ) +
  lapels('#33333A', 205) +
  both(button(52, 142, '#C8CACF') + button(51, 114, '#C8CACF'));

export const blazer = (fill: string): string =>
  cloth(
    sleeved(412, 92),
    fill,
    SLEEVE_SEAMS +
      seam('M0 262V350Q4 400 24 420M0 350Q-4 400-24 420M46 190L76 186') +
      both(fold('M52 220Q46 270 52 310') + patch('M36 322H82V340H36Z', fill)),
  ) +
  lapels(fill, 262) +
  buttons(2, 280, 44, '#2A2622', 0, 4.6);

const longCoat = (fill: string, details: string): string =>
  `<g transform="translate(0 -28) scale(.9 1)">${cloth(sleeved(492, 112), fill, SLEEVE_SEAMS + fold('M-56 330L-70 490M52 330L64 490') + seam('M0 205L-20 230V500') + both(seam('M58 330L72 378', '#000', 0.35, 3)))}${lapels(fill, 205)}${details}</g>`;

export const overcoat = (fill: string): string => longCoat(fill, buttons(3, 246, 52, '#3B2A1E', -6, 5));

export const trenchCoat = (fill: string): string =>
  longCoat(
    fill,
    both(buttons(3, 212, 62, '#4A3626', 32, 4.6) + patch('M119 350L156 345L157 355L121 360Z', fill)) +
      patch('M-88 292H88V310H-88Z', fill) +
      seam('M-12 288H12V314H-12Z', '#4A3626', 1, 3.5),
  );

export const puffer = (fill: string): string =>
  cloth(
    'M0 56Q24 56 42 52L48 82L98 98Q126 110 134 156Q172 290 168 390L128 398L104 270Q106 340 98 384Q50 396 0 396',
    fill,
    repeat(
      7,
      (row) =>
        fold(`M-180 ${124 + row * 40}Q0 ${142 + row * 40} 180 ${124 + row * 40}`) +
        seam(`M-180 ${124 + row * 40}Q0 ${142 + row * 40} 180 ${124 + row * 40}`),
    ) +
      both(seam('M100 100Q92 190 104 270M48 82Q26 100 0 102')) +
      shadow('M-42 52Q0 60 42 52Q0 88-42 52Z', 0.4) +
      seam('M0 70V396', '#000', 0.5, 3),
  );
