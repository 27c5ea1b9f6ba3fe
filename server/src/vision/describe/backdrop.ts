import type { Box } from '@outfit/contract';
import { resample, WHOLE, type Pixels } from '../photo/pixels';
import type { Mask } from '../types';
import { widen } from './view';

const SIDE = 96;
/** The largest step between neighbouring pixels that a studio backdrop makes, in levels of one channel. */
const SMOOTH_STEP = 3;
const EDGE_STEP = 9;
/** How far a backdrop's shading strays from its colour at the corners. */
const BACKDROP_RANGE = 45;
/** Backdrop that is enclosed, as between a sandal's straps, is known only by a colour this close. */
const ENCLOSED_RANGE = 24;
const ENCLOSED_COVERAGE = 90;

export interface Foreground {
  /** Around everything that stands out from the backdrop. */
  box: Box;
  /** Over the whole picture; zero where the backdrop shows. */
  mask: Mask;
}

function step({ data }: Pixels, a: number, b: number): number {
  return Math.max(
    Math.abs(data[3 * a]! - data[3 * b]!),
    Math.abs(data[3 * a + 1]! - data[3 * b + 1]!),
    Math.abs(data[3 * a + 2]! - data[3 * b + 2]!),
  );
}

/** Spreads inward from each corner for as long as the picture stays smooth. */
function floodBackdrop(small: Pixels): Mask {
  const data = new Uint8Array(SIDE * SIDE).fill(255);
  for (const corner of [0, SIDE - 1, SIDE * (SIDE - 1), SIDE * SIDE - 1]) {
    const queue = [corner];
    for (const at of queue) {
      const x = at % SIDE;
      for (const next of [x > 0 ? at - 1 : -1, x < SIDE - 1 ? at + 1 : -1, at - SIDE, at + SIDE]) {
        if (!data[next] || step(small, at, next) > SMOOTH_STEP || step(small, corner, next) > BACKDROP_RANGE)
          continue;
        data[next] = 0;
        queue.push(next);
      }
    }
  }
  data.forEach((coverage, at) => {
    const beside = at - (at % SIDE);
    if (coverage && !data[beside] && step(small, at, beside) <= ENCLOSED_RANGE) data[at] = ENCLOSED_COVERAGE;
  });
  return { width: SIDE, height: SIDE, data };
}

function boxOfEdges(small: Pixels, least: number): Box | null {
  const [columns, rows] = [new Uint16Array(SIDE), new Uint16Array(SIDE)];
  for (let y = 2; y < SIDE - 2; y++) {
    for (let x = 2; x < SIDE - 2; x++) {
      const at = y * SIDE + x;
      if (Math.max(step(small, at - 1, at + 1), step(small, at - SIDE, at + SIDE)) < least) continue;
      columns[x]!++;
      rows[y]!++;
    }
  }
  const extent = (counts: Uint16Array): [number, number] => {
    const first = counts.findIndex((count) => count > 1);
    return [first / SIDE, (counts.findLastIndex((count) => count > 1) + 1 - first) / SIDE];
  };
  const [[x, w], [y, h]] = [extent(columns), extent(rows)];
  return x < 0 || y < 0 ? null : { x, y, w, h };
}

/** Shops show small things in the middle of a wide, smooth backdrop. A busy picture is all foreground. */
export async function findForeground(picture: Pixels): Promise<Foreground> {
  const small = await resample(picture, WHOLE, { width: SIDE, height: SIDE });
  return { box: widen(boxOfEdges(small, EDGE_STEP) ?? WHOLE, 0.06), mask: floodBackdrop(small) };
}
