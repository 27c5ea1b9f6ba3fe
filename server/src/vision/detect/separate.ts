import type { Parsing } from './networks';
import type { Part } from './parts';
import { EDGE_LEVEL, massOf, type Heatmap } from './regions';

/** The share of a close-up's width that parts two bags. An arm across one bag hides less. */
const GAP_BETWEEN_BAGS = 0.15;
const LEAST_SHARE_OF_LARGEST_BAG = 0.2;

const weighted = (heatmap: Heatmap, weightOf: (cell: number) => number): Heatmap => ({
  ...heatmap,
  values: heatmap.values.map((value, cell) => value * weightOf(cell)),
});

/** A skirt or shorts and the leggings under them, when a bottom is plainly both. */
function layersOf(bottom: Heatmap, hemmed: Float32Array): Heatmap[] {
  const layer = (weight: (chance: number) => number): Heatmap =>
    weighted(bottom, (cell) => weight(hemmed[cell]!));
  const plainly = [layer((chance) => Number(chance > 0.8)), layer((chance) => Number(chance < 0.2))];
  if (plainly.some((each) => massOf(each) <= 0.15 * massOf(bottom))) return [bottom];
  return [layer((chance) => chance), layer((chance) => 1 - chance)];
}

/** Bags side by side. What lies above a bag is its strap, however far away. */
function bagsOf(bags: Heatmap): Heatmap[] {
  const { columns, values } = bags;
  const filled = new Set<number>();
  values.forEach((value, cell) => value > EDGE_LEVEL.thin && filled.add(cell % columns));
  const spans: { first: number; last: number }[] = [];
  for (const column of [...filled].sort((a, b) => a - b)) {
    const span = spans.at(-1);
    if (span && column - span.last - 1 < GAP_BETWEEN_BAGS * columns) span.last = column;
    else spans.push({ first: column, last: column });
  }
  return spans
    .map(({ first, last }) =>
      weighted(bags, (cell) => Number(cell % columns >= first - 1 && cell % columns <= last + 1)),
    )
    .sort((a, b) => massOf(b) - massOf(a))
    .filter((bag, _, [largest]) => massOf(bag) >= LEAST_SHARE_OF_LARGEST_BAG * massOf(largest!));
}

/** One heatmap for each item that a part stands for, the main one first. */
export function separate(heatmap: Heatmap, part: Part, { hemmed }: Parsing): Heatmap[] {
  if (part === 'bottom') return layersOf(heatmap, hemmed);
  return part === 'bag' ? bagsOf(heatmap) : [heatmap];
}
