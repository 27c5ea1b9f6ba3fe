import { CATEGORIES, type Category, type GarmentType, type WardrobeItem } from '@outfit/contract';
import fc from 'fast-check';
import { CANVAS_RATIO, layOut } from './layout';
import { afterShuffle, type DraftPiece, withItem } from './lookDraft';
import { pieceOfItem, showPieces } from './shownPieces';

const item = (type: GarmentType, category: Category): WardrobeItem => ({
  id: type,
  name: type,
  type,
  category,
  color: '',
  status: 'owned',
  updatedAt: '',
});
const [shirt, polo, sweater, jeans, dress, boots] = [
  item('shirt', 'top'),
  item('polo', 'top'),
  item('sweater', 'top'),
  item('jeans', 'bottom'),
  item('dress', 'dress'),
  item('boots', 'shoes'),
];
const wardrobe = new Map([shirt, polo, sweater, jeans, dress, boots].map((each) => [each.id, each]));
const shown = (...pieces: DraftPiece[]) => showPieces(pieces, wardrobe);
const outfit = shown(...[shirt, jeans, boots].map(pieceOfItem));
const ids = (pieces: DraftPiece[]) => pieces.map(({ wardrobeItemId }) => wardrobeItemId);

test('a piece replaces what it cannot be worn with, and a layer joins', () => {
  expect(ids(withItem(outfit, polo))).toEqual(['polo', 'jeans', 'boots']);
  expect(ids(withItem(outfit, dress))).toEqual(['boots', 'dress']);
  expect(ids(withItem(outfit, sweater))).toEqual(['shirt', 'jeans', 'boots', 'sweater']);
});

test('a shuffle keeps locks and a hand-made arrangement', () => {
  const placement = { x: 0.2, y: 0.3, size: 0.4, rotation: 1 };
  const arranged = shown(
    { ...pieceOfItem(shirt), placement },
    { ...pieceOfItem(jeans), placement, locked: true },
  );
  expect(afterShuffle(arranged, [polo, jeans].map(pieceOfItem))).toMatchObject([
    { wardrobeItemId: 'polo', placement },
    { wardrobeItemId: 'jeans', locked: true },
  ]);
});

test('a piece that another device deleted is left out', () => {
  expect(shown(pieceOfItem(shirt), { wardrobeItemId: 'gone', note: '' }).map(({ name }) => name)).toEqual([
    'shirt',
  ]);
});

test('every piece of any look is laid out on the canvas', () => {
  const looks = fc.array(fc.record({ category: fc.constantFrom(...CATEGORIES) }), { maxLength: 8 });
  const onCanvas = (centre: number, side: number) => centre - side / 2 > -0.001 && centre + side / 2 < 1.001;
  fc.assert(
    fc.property(looks, (pieces) => {
      expect(
        layOut(pieces).filter(({ x, y, size }) => onCanvas(x, size) && onCanvas(y, size * CANVAS_RATIO)),
      ).toHaveLength(pieces.length);
    }),
    { seed: 1 },
  );
});
