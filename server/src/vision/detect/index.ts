import type { Box } from '@outfit/contract';
import type { Describer } from '../describe';
import { findForeground } from '../describe/backdrop';
import type { Pixels } from '../photo/pixels';
import type { FoundItem } from '../types';
import { area, overlap } from './boxes';
import { loneGarmentOf } from './lone-garment';
import type { Networks, Parsing } from './networks';
import { outfitOf, type Piece } from './outfit';
import { closeUp, findSubjects, fromTheLeft, type Subject } from './subjects';

export interface Detector extends Networks {
  /** A second opinion from the matching model, which has seen far more kinds of picture than our heads. */
  classify: Describer['classify'];
}

export const CLOSE_UP_PATCHES = 480;
const QUICK_PATCHES = 320;
const LEAST_CLOTHING = 0.4;
const SAME_ITEM = 0.6;
const LARGE_TOP = 0.25;
const SURELY_OUTERWEAR = 0.6;

/** Animals and furniture can pass for skin and one garment, but hardly for hair or a second garment too. */
function isPlainlyDressed({ presence }: Parsing): boolean {
  const { skin, hair, top, bottom, dress, outerwear, shoes } = presence;
  const garments = [top, bottom, dress, outerwear, shoes].toSorted((a, b) => b - a);
  return skin > 0.9 && garments[0]! > 0.6 && Math.max(hair, garments[1]!) > 0.85;
}

/** The parser knows jackets by what shows under them, so it calls a closed one a top. A large one is worth a second look. */
async function recheckTop(detector: Detector, photo: Pixels, outfit: Piece[]): Promise<Piece[]> {
  const top = outfit.find((piece) => piece.category === 'top' && area(piece.box) > LARGE_TOP);
  if (!top || outfit.some((piece) => piece.category === 'outerwear')) return outfit;
  const { categories } = await detector.classify(photo, top.box);
  return outfit.map((piece) =>
    piece === top && categories.outerwear > SURELY_OUTERWEAR ? { ...piece, category: 'outerwear' } : piece,
  );
}

async function findOutfit(detector: Detector, photo: Pixels, box: Box, patches: number): Promise<Piece[]> {
  const parsing = await detector.parse(photo, closeUp(box, photo), patches);
  const outfit = outfitOf(parsing);
  if (outfit.length === 0) return [];
  const isClothing =
    isPlainlyDressed(parsing) || (await detector.classify(photo, parsing.frame)).clothing > LEAST_CLOTHING;
  return isClothing ? recheckTop(detector, photo, outfit) : [];
}

async function findOutfits(detector: Detector, photo: Pixels, people: Subject[]): Promise<FoundItem[]> {
  const items: FoundItem[] = [];
  const isTaken = (piece: Piece): boolean =>
    items.some((item) => item.category === piece.category && overlap(item.box, piece.box) > SAME_ITEM);
  for (const { box } of fromTheLeft(people)) {
    const outfit = await findOutfit(
      detector,
      photo,
      box,
      people.length > 2 ? QUICK_PATCHES : CLOSE_UP_PATCHES,
    );
    const person = (items.at(-1)?.person ?? -1) + 1;
    items.push(...outfit.filter((piece) => !isTaken(piece)).map((piece) => ({ ...piece, person })));
  }
  return items;
}

/** Reads something that the locator did not take for a person, though the close-up may yet show one. */
async function findInObject(detector: Detector, photo: Pixels, box: Box): Promise<FoundItem[]> {
  const frame = closeUp(box, photo);
  const { clothing, categories } = await detector.classify(photo, frame);
  if (clothing < LEAST_CLOTHING) return [];
  const parsing = await detector.parse(photo, frame, QUICK_PATCHES);
  if (isPlainlyDressed(parsing)) return outfitOf(parsing).map((piece) => ({ ...piece, person: 0 }));
  return [{ ...loneGarmentOf(parsing, categories, box), person: null }];
}

/** A coarse look at the whole photo finds people and lone garments; a close-up of each finds the items. */
export async function findItems(detector: Detector, photo: Pixels): Promise<FoundItem[]> {
  const subjects = findSubjects(await detector.locate(photo));
  // The locator overlooks a small thing on an empty ground, such as one shoe.
  if (subjects.length === 0) return findInObject(detector, photo, (await findForeground(photo)).box);

  const items = await findOutfits(
    detector,
    photo,
    subjects.filter((subject) => subject.worn),
  );
  if (items.length > 0) return items;
  for (const { box } of subjects.filter((subject) => !subject.worn))
    items.push(...(await findInObject(detector, photo, box)));
  return items;
}
