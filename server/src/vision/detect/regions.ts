import type { Box } from '@outfit/contract';
import type { Mask } from '../types';
import type { Grid } from './backbone';
import { between, enclosing, outOf } from './boxes';
import type { Parsing } from './networks';
import { PARTS, type Part } from './parts';

/** How likely each cell of a close-up is to belong to one item. */
export interface Heatmap extends Grid {
  frame: Box;
  values: Float32Array;
}

/** Touching cells of a heatmap. */
export interface Region {
  box: Box;
  cells: number;
  /** The sum of its cells' values. */
  mass: number;
}

/** Straps, chains and frames are thinner than a cell, so they never reach the level of cloth. */
export const EDGE_LEVEL = { cloth: 0.45, thin: 0.28 };

/** The parser leans to the commoner garment, and would give a jacket's sleeves to the shirt under it. */
const BENEFIT_OF_DOUBT: Partial<Record<Part, number>> = { dress: 2.5, outerwear: 2.5 };

export const massOf = ({ values }: Heatmap): number => values.reduce((sum, value) => sum + value, 0);
export const boxOf = (regions: Region[]): Box => enclosing(regions.map((region) => region.box));

/** The chance of `parts` in each cell, once the `ruledOut` parts have given their share to all the others. */
export function heatmapOf(
  { frame, columns, rows, shares, presence }: Parsing,
  parts: readonly Part[],
  ruledOut: readonly Part[] = [],
): Heatmap {
  const weights = PARTS.map((part) =>
    ruledOut.includes(part) ? 0 : (BENEFIT_OF_DOUBT[part] ?? 1) ** presence[part],
  );
  const wanted = parts.map((part) => PARTS.indexOf(part));
  const reweighed = [...weights.keys()].filter((part) => weights[part] !== 1);
  const values = new Float32Array(columns * rows);
  for (let cell = 0; cell < values.length; cell++) {
    let share = 0;
    let total = 1.02;
    for (const part of wanted) share += weights[part]! * shares[cell * PARTS.length + part]!;
    for (const part of reweighed) total += (weights[part]! - 1) * shares[cell * PARTS.length + part]!;
    values[cell] = share / total;
  }
  return { frame, columns, rows, values };
}

/** The connected regions above `level`, largest first. Edges are placed between cells, where the values cross it. */
export function regionsOf({ frame, columns, rows, values }: Heatmap, level: number): Region[] {
  const seen = new Uint8Array(values.length);
  const regions: Region[] = [];
  for (let start = 0; start < values.length; start++) {
    if (seen[start] || values[start]! <= level) continue;
    seen[start] = 1;
    const cells = [start];
    let [left, top, right, bottom, mass] = [columns, rows, 0, 0, 0];
    for (const cell of cells) {
      const [x, y, value] = [cell % columns, Math.floor(cell / columns), values[cell]!];
      const reach = (exists: boolean, neighbour: number): number => {
        if (!exists) return 0.5;
        if (values[neighbour]! <= level) return (value - level) / (value - values[neighbour]!);
        if (!seen[neighbour]) cells.push(neighbour);
        seen[neighbour] = 1;
        return 0;
      };
      left = Math.min(left, x + 0.5 - reach(x > 0, cell - 1));
      right = Math.max(right, x + 0.5 + reach(x < columns - 1, cell + 1));
      top = Math.min(top, y + 0.5 - reach(y > 0, cell - columns));
      bottom = Math.max(bottom, y + 0.5 + reach(y < rows - 1, cell + columns));
      mass += value;
    }
    regions.push({
      box: outOf(frame, between(left / columns, top / rows, right / columns, bottom / rows)),
      cells: cells.length,
      mass,
    });
  }
  return regions.sort((a, b) => b.mass - a.mass);
}

/** The heatmap within a box of the photo, at the heatmap's own resolution. */
export function maskOf({ frame, columns, rows, values }: Heatmap, box: Box): Mask {
  const width = Math.max(1, Math.ceil((box.w / frame.w) * columns));
  const height = Math.max(1, Math.ceil((box.h / frame.h) * rows));
  const at = (column: number, row: number): number =>
    values[Math.min(rows - 1, Math.max(0, row)) * columns + Math.min(columns - 1, Math.max(0, column))]!;
  const data = new Uint8Array(width * height).map((_, index) => {
    const x = ((box.x + (((index % width) + 0.5) / width) * box.w - frame.x) / frame.w) * columns - 0.5;
    const y =
      ((box.y + ((Math.floor(index / width) + 0.5) / height) * box.h - frame.y) / frame.h) * rows - 0.5;
    const [column, row] = [Math.floor(x), Math.floor(y)];
    const along = (line: number): number =>
      at(column, line) + (x - column) * (at(column + 1, line) - at(column, line));
    return Math.round(255 * Math.min(1, along(row) + (y - row) * (along(row + 1) - along(row))));
  });
  return { width, height, data };
}
