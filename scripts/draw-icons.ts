// Redraws the app's icons: npx tsx scripts/draw-icons.ts
import sharp from 'sharp';

const ACCENT = '#F4C753';
const INK = '#1E1E1E';

/** A T-shirt in a viewfinder, on a grid of 100 around the origin. */
const mark = (color: string, scale: number): string => `
  <g transform="scale(${scale})" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
    ${[0, 90, 180, 270]
      .map(
        (turn) =>
          `<path transform="rotate(${turn})" d="M-46-24v-12a10 10 0 0 1 10-10h12" fill="none" stroke-width="7"/>`,
      )
      .join('')}
    <path d="M-10-24a10.5 9 0 0 0 20 0l9 3 12 14-9 7-6-5v29h-32v-29l-6 5-9-7 12-14z" fill="${color}" stroke-width="3"/>
  </g>`;

const ground = (corner: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ACCENT}"/>`;

const ICONS: [path: string, side: number, drawing: string][] = [
  ['app/assets/icon.png', 1024, ground(0) + mark(INK, 0.62)],
  // Android masks all but the middle two thirds.
  ['app/assets/mark.png', 1024, mark(INK, 0.44)],
  ['app/assets/splash.png', 512, ground(24) + mark(INK, 0.62)],
  ['app/assets/notification.png', 96, mark('white', 0.9)],
  ['app/public/icon-192.png', 192, ground(22) + mark(INK, 0.68)],
  ['app/public/icon-512.png', 512, ground(0) + mark(INK, 0.56)],
];

for (const [path, side, drawing] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${side}" height="${side}">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(path);
}
