import type { Box, Category } from '@outfit/contract';
import { WHOLE, type Pixels } from '../photo/pixels';
import type { FoundItem } from '../types';
import { overlap } from './boxes';
import { loneGarmentOf } from './lone-garment';
import type { Networks } from './networks';
import { outfitOf, type Piece } from './outfit';
import { closeUp, findSubjects, fromTheLeft, type Subject } from './subjects';

/** A second opinion from the matching model, which has seen far more kinds of picture than our heads. */
export type Classify = (
  photo: Pixels,
  box?: Box,
) => Promise<{ clothing: number; categories: Record<Category, number> }>;

export interface Detector extends Networks {
  classify: Classify;
}

export const CLOSE_UP_PATCHES = 480;
const CROWD_PATCHES = 320;
const SURE = 0.8;

async function findOutfits(detector: Detector, photo: Pixels, people: Subject[]): Promise<FoundItem[]> {
  const outfits: Piece[][] = [];
  for (const { box } of fromTheLeft(people)) {
    const outfit = outfitOf(
      await detector.parse(photo, closeUp(box, photo), people.length > 2 ? CROWD_PATCHES : CLOSE_UP_PATCHES),
    );
    const taken = outfits.flat();
    const own = outfit.filter(
      (piece) =>
        !taken.some((other) => other.category === piece.category && overlap(other.box, piece.box) > 0.6),
    );
    if (own.length > 0) outfits.push(own);
  }
  const items = outfits.flatMap((outfit, person) => outfit.map((piece) => ({ ...piece, person })));
  const isSure = items.filter((item) => item.confidence > SURE).length >= 2;
  return isSure || (items.length > 0 && (await detector.classify(photo)).clothing > 0.5) ? items : [];
}

async function findLoneGarments(detector: Detector, photo: Pixels, boxes: Box[]): Promise<FoundItem[]> {
  const items: FoundItem[] = [];
  for (const box of boxes) {
    const frame = closeUp(box, photo);
    const { clothing, categories } = await detector.classify(photo, frame);
    if (clothing < 0.5) continue;
    items.push({
      ...loneGarmentOf(await detector.parse(photo, frame, CROWD_PATCHES), categories, box),
      person: null,
    });
  }
  return items;
}

/** A coarse look at the whole photo finds people and lone garments; a close-up of each finds the items. */
export async function findItems(detector: Detector, photo: Pixels): Promise<FoundItem[]> {
  const subjects = findSubjects(await detector.locate(photo));
  const people = subjects.filter((subject) => subject.worn);
  if (people.length > 0) return findOutfits(detector, photo, people);
  return findLoneGarments(
    detector,
    photo,
    subjects.length > 0 ? subjects.map((subject) => subject.box) : [WHOLE],
  );
}
