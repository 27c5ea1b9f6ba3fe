import { both, button, cloth, fold, GOLD, patch, repeat, seam, shadow, shape, stitch, texture } from './pen';

const laces = (x: number, y: number, stepX: number, stepY: number, count: number, color: string): string =>
  repeat(count, (index) => seam(`M${x + index * stepX} ${y + index * stepY}l-13 15`, color, 1, 4));

export const sneaker = (fill: string): string =>
  shape(
    'M-160 300Q-170 240-152 192Q-136 190-122 206Q-88 224-58 196L-40 176Q-24 176-16 194Q40 244 112 256Q166 264 170 300Z',
    fill,
    seam('M-162 232Q-112 240-104 300M96 254Q76 272 80 300M-54 200Q-20 250 60 268L66 250') +
      stitch('M-60 206Q-24 256 58 274M-162 238Q-118 246-110 300') +
      laces(-16, 198, 18, 11, 5, '#DDD9D0'),
  ) +
  shape(
    'M-164 292Q0 304 172 290Q178 322 150 326H-152Q-168 324-164 292Z',
    '#F4F1E8',
    seam('M-166 314H176', '#B5834E', 0.8, 4),
  );

export const ankleBoot = (fill: string): string =>
  patch('M-124 130h16v-26h-16Z', fill) +
  shape(
    'M-130 124Q-70 140-14 122Q-18 210 14 250Q60 290 122 300Q160 310 158 344H20Q-30 330-136 326Q-148 270-128 222Z',
    fill,
    patch('M-98 130L-90 228Q-68 250-48 228L-42 130Z', '#2A2622') + fold('M10 262Q-4 284 0 306'),
  ) +
  patch('M-138 324Q-30 328 20 342H162V356H16Q-30 344-62 344V370H-134Z', '#2A2622');

export const pump = (fill: string): string =>
  shape('M-140 214Q-122 270-122 366H-112Q-110 280-88 236Z', fill) +
  shape(
    'M-126 138Q-100 186-54 228Q10 304 60 308Q110 332 164 352Q168 366 140 368H46Q10 366-16 324Q-56 250-138 218Q-152 176-126 138Z',
    fill,
    fold('M-124 170Q-70 230-10 296'),
  );

export const loafer = (fill: string): string =>
  shape(
    'M-158 300Q-168 252-152 218Q-90 240-36 226L-18 206Q50 250 126 262Q168 272 168 304H10Z',
    fill,
    stitch('M-14 218Q40 276 150 276', '#E4D2B0') +
      patch('M-22 228L8 224L34 242L-8 282L-34 272Z', fill) +
      seam('M-156 228Q-90 250-38 236'),
  ) + patch('M-160 296L10 302H172V314H4L-84 310V326H-158Z', '#2A2622');

export const tote = (fill: string): string =>
  seam('M-44 200Q-46 84 4 84Q54 84 52 200', '#4A3626', 1, 8) +
  cloth('M0 190H128L108 410Q106 420 96 420H0', fill, stitch('M-128 200H128') + both(fold('M98 230L88 410'))) +
  seam('M-52 232V190Q-50 96 0 96Q50 96 52 190V232', '#63432C', 1, 10) +
  both(button(52, 226, GOLD));

export const shoulderBag = (fill: string): string =>
  seam('M-104 250Q-90 66 0 66Q90 66 104 250', fill, 1, 9) +
  cloth('M0 236H104Q120 236 122 256L128 376Q128 404 100 404H0', fill) +
  cloth(
    'M0 234H106Q122 234 123 256V310Q120 344 0 350',
    fill,
    stitch('M-114 244V306Q-110 336 0 341Q110 336 114 306V244', '#E4D2B0'),
  ) +
  patch('M-17 326H17V358H-17Z', GOLD) +
  button(0, 342, '#8F6F2A', 5);

export const backpack = (fill: string): string =>
  seam('M-24 100Q0 40 24 100', '#63432C', 1, 8) +
  both(seam('M80 150Q146 280 108 396', '#3A3A30', 1, 15)) +
  cloth(
    'M0 88Q92 88 102 190L112 390Q112 424 78 424H0',
    fill,
    texture('twill') +
      seam('M-88 300V196Q-80 108 0 108Q80 108 88 196V300', '#000', 0.45, 2.5) +
      patch('M-120 388H120V430H-120Z', '#63432C'),
  ) +
  cloth('M0 262H62Q74 262 74 276V364Q74 376 62 376H0', fill, seam('M-74 290H74', '#000', 0.5, 2.5)) +
  patch('M44 288h6v22h-6Z', GOLD);

export const cap = (fill: string): string =>
  cloth(
    'M0 130Q108 132 116 276Q60 262 0 262',
    fill,
    texture('twill') + seam('M0 130V262') + both(seam('M0 130Q76 160 84 268') + button(42, 184, fill, 2.6)),
  ) +
  cloth(
    'M0 254Q66 254 116 274Q142 320 128 346Q70 322 0 324',
    fill,
    stitch('M-120 330Q0 292 120 330M-118 314Q0 276 118 314'),
  ) +
  button(0, 129, fill, 7);

export const sunHat = (fill: string): string =>
  cloth('M0 232Q170 236 180 290Q160 342 0 344', fill, texture('knit')) +
  cloth(
    'M0 150Q62 148 74 180L88 272Q50 296 0 296',
    fill,
    texture('knit') + patch('M-90 244Q0 284 90 244V300H-90Z', '#1B1B1D'),
  );

export const sunglasses = (frame: string): string =>
  both(
    `<path d="M22 218Q80 196 150 212Q160 290 96 296Q30 298 22 218Z" fill="#3C4440" stroke="${frame}" stroke-width="12"/>` +
      seam('M150 216H172', frame, 1, 14) +
      button(160, 217, GOLD, 2.5),
  ) +
  seam('M-22 226Q0 210 22 226', frame, 1, 12) +
  seam('M60 270L96 222M-116 270L-80 222', '#fff', 0.14, 12);

export const belt = (fill: string): string =>
  shape('M-164 226Q0 166 164 226V264Q0 204-164 264Z', fill, shadow('M-200 0H200V500H-200Z')) +
  shape(
    'M-164 226Q0 286 164 226V266Q0 326-164 266Z',
    fill,
    stitch('M-164 232Q0 292 164 232M-164 260Q0 320 164 260', '#E4D2B0') +
      repeat(4, (hole) => button(56 + hole * 22, 272 - hole * 4, '#2A2622', 2.4)),
  ) +
  seam('M-28 250H20V302H-28ZM-28 276H6', GOLD, 1, 7);

export const scarf = (fill: string): string =>
  repeat(11, (thread) => seam(`M${-78 + thread * 7} 418v24M${10 + thread * 7} 388v24`, '#7C2526', 1, 2.5)) +
  shape('M-70 130H0L-4 422H-82Z', fill, fold('M-44 190L-48 420')) +
  shape('M0 130H70L84 392H6Z', fill, fold('M40 190L46 390')) +
  cloth(
    'M0 66Q70 62 92 110Q98 184 0 200',
    fill,
    shadow('M-52 92Q0 74 52 92Q40 128 0 130Q-40 128-52 92Z', 0.55) + fold('M-82 120Q0 200 82 120'),
  );

export const watch = (strap: string): string =>
  cloth('M0 50H30L38 180V320L30 450H0', strap, both(stitch('M24 54L32 180V320L24 448', '#E4D2B0'))) +
  patch('M72 241h13v18h-13Z', GOLD) +
  button(0, 250, GOLD, 76) +
  button(0, 250, '#FAF8F2', 67) +
  repeat(12, (hour) => `<g transform="rotate(${hour * 30} 0 250)">${seam('M0 190v10', '#000', 0.7, 2)}</g>`) +
  seam('M-30 230L0 250L44 222', '#1B1B1D', 1, 3.5) +
  button(0, 250, GOLD);
