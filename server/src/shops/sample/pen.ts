/*
 * Drawings are SVG on a canvas 400 wide and 500 high, with x = 0 at the middle.
 * Most garments are symmetric, so only their right half is given, from the middle round to the middle.
 */
import { hash } from 'node:crypto';

export const GOLD = '#C9A24B';
export const THREAD = '#D2A15C';

export const both = (half: string): string => `${half}<g transform="scale(-1 1)">${half}</g>`;

export const seam = (path: string, color = '#000', opacity = 0.3, width = 1.2): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-opacity="${opacity}" stroke-width="${width}"/>`;

export const stitch = (path: string, color = '#000'): string =>
  `<g stroke-dasharray="3.5 2.5">${seam(path, color, color === '#000' ? 0.22 : 0.85, 1)}</g>`;

/** A soft-edged line. Layered strokes look like a blur, and are drawn several times as fast. */
export const glow = (path: string, color: string, opacity: number, width: number): string =>
  [0.4, 0.8, 1.2, 1.7, 2.3].map((spread) => seam(path, color, opacity / 6, width * spread)).join('');

/** A crease: a shadow with light beside it. */
export const fold = (path: string): string =>
  `${glow(path, '#000', 0.13, 6)}<g transform="translate(7 0)">${glow(path, '#fff', 0.08, 6)}</g>`;

export const patch = (path: string, fill: string): string =>
  `<path d="${path}" fill="${fill}" stroke="#000" stroke-opacity=".32" stroke-width="1.1"/>`;

export const shadow = (path: string, opacity = 0.3): string =>
  `<path d="${path}" fill-opacity="${opacity}"/>`;

export const button = (x: number, y: number, color: string, radius = 3.4): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" stroke="#000" stroke-opacity=".35" stroke-width=".8"/>`;

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Fills an outline, shades it towards its edges, and keeps `details` inside it. */
function shaded(outline: string, fill: string, details: string, transforms: readonly string[]): string {
  const id = `c${hash('md5', outline).slice(0, 8)}`;
  const onEachSide = (lines: string): string =>
    transforms.map((transform) => `<g transform="${transform}">${lines}</g>`).join('');
  return `<clipPath id="${id}">${transforms.map((transform) => `<path d="${outline}" transform="${transform}"/>`).join('')}</clipPath>
    <g clip-path="url(#${id})"><rect x="-200" width="400" height="500" fill="${fill}"/>${details}
    <rect x="-200" width="400" height="500" fill="url(#light)"/>${onEachSide(glow(outline, '#000', 0.11, 12))}</g>${onEachSide(seam(outline))}`;
}

export const cloth = (half: string, fill: string, details = ''): string =>
  shaded(half, fill, details, ['scale(1)', 'scale(-1 1)']);

export const shape = (outline: string, fill: string, details = ''): string =>
  shaded(outline, fill, details, ['scale(1)']);

const tile = (id: string, width: number, height: number, ground: string, marks: string): string =>
  `<pattern id="${id}" width="${width}" height="${height}" patternUnits="userSpaceOnUse"><rect width="${width}" height="${height}" fill="${ground}"/>${marks}</pattern>`;

const flower = (x: number, y: number, color: string): string =>
  `<g transform="translate(${x} ${y})"><ellipse cx="8" cy="6" rx="5" ry="2" fill="#7FA37A"/>${repeat(5, (petal) => `<circle cy="-3.6" r="2.7" fill="${color}" transform="rotate(${petal * 72})"/>`)}<circle r="1.7" fill="#EDC93D"/></g>`;

const DEFINITIONS = [
  '<linearGradient id="light" x2="1" y2=".6"><stop offset=".15" stop-color="#fff" stop-opacity=".16"/><stop offset=".5" stop-color="#888" stop-opacity="0"/><stop offset="1" stop-opacity=".14"/></linearGradient>',
  tile('stripes', 8, 17, '#F4F1E8', '<rect width="8" height="6" fill="#1F2A48"/>'),
  tile(
    'checks',
    36,
    36,
    '#A9302F',
    '<rect width="36" height="15" fill-opacity=".4"/><rect width="15" height="36" fill-opacity=".4"/><path d="M0 26H36M26 0V36" stroke="#fff" stroke-opacity=".3"/>',
  ),
  tile('flowers', 44, 44, '#24365B', flower(10, 10, '#F3D3D6') + flower(30, 32, '#FAF5EA')),
  tile('twill', 4, 4, 'none', '<path d="M0 4L4 0" stroke="#fff" stroke-opacity=".13"/>'),
  tile('ribs', 4, 4, 'none', '<path d="M1 0V4" stroke="#000" stroke-opacity=".16"/>'),
  tile('knit', 9, 7, 'none', '<path d="M0 0L4.5 6L9 0" fill="none" stroke="#000" stroke-opacity=".1"/>'),
].join('');

export const texture = (name: 'twill' | 'ribs' | 'knit', path = 'M-200 0H200V500H-200Z'): string =>
  `<path d="${path}" fill="url(#${name})"/>`;

export const onCanvas = (drawing: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="600" viewBox="-200 0 400 500" stroke-linecap="round" stroke-linejoin="round"><defs>${DEFINITIONS}</defs>${drawing}</svg>`;
