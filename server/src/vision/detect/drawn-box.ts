import { CATEGORIES, type Box, type Category } from '@outfit/contract';
import { best } from '../describe/vectors';
import type { Pixels } from '../photo/pixels';
import type { FoundItem, Mask } from '../types';
import { area, enclosing, overlap, sharedArea } from './boxes';
import { CLOSE_UP_PATCHES, type Detector } from './index';
import { FULL_MASK } from './lone-garment';
import type { Parsing } from './networks';
import { categoryOf, ITEM_PARTS } from './parts';
import { heatmapOf, maskOf, regionsOf } from './regions';
import { closeUp, findSubjects, fromTheLeft } from './subjects';

/** A mask that fills less of a drawn box than this is not what the user meant. */
const LEAST_FILL = 0.12;

const fillOf = ({ data }: Mask): number => data.reduce((sum, value) => sum + value, 0) / (255 * data.length);

/** The parts of a close-up that lie in the box, the best fitting first. */
function partsIn(parsing: Parsing, box: Box): { category: Category; mask: Mask }[] {
  return ITEM_PARTS.map((part) => {
    const heatmap = heatmapOf(parsing, [part]);
    const mask = maskOf(heatmap, box);
    const extent = enclosing(regionsOf(heatmap, 0.5).map((region) => region.box));
    return { category: categoryOf(part), mask, fit: Math.sqrt(fillOf(mask)) * (0.1 + overlap(extent, box)) };
  })
    .filter(({ mask }) => fillOf(mask) >= LEAST_FILL)
    .sort((a, b) => b.fit - a.fit);
}

/** The item in a box that the user drew. The box stays as drawn, and so does the category if they gave one. */
export async function readDrawnBox(
  detector: Detector,
  photo: Pixels,
  box: Box,
  told: Category | undefined,
): Promise<FoundItem> {
  const people = fromTheLeft(findSubjects(await detector.locate(photo)).filter((subject) => subject.worn));
  const shares = people.map((subject) => sharedArea(subject.box, box));
  const most = Math.max(...shares);
  const person = most > 0.5 * area(box) ? shares.indexOf(most) : null;

  const frame = closeUp(person === null ? box : enclosing([people[person]!.box, box]), photo);
  const parsing = await detector.parse(photo, frame, CLOSE_UP_PATCHES);
  const parts = person === null ? [] : partsIn(parsing, box);
  const part = parts.find(({ category }) => category === told) ?? parts[0];
  const anyGarment = maskOf(heatmapOf(parsing, ITEM_PARTS), box);

  const guess = async (): Promise<Category> => {
    const { categories } = await detector.classify(photo, box);
    return best(CATEGORIES, (category) => categories[category]);
  };
  return {
    category: told ?? part?.category ?? (await guess()),
    box,
    confidence: 1,
    person,
    mask: part?.mask ?? (fillOf(anyGarment) >= LEAST_FILL ? anyGarment : FULL_MASK),
  };
}
