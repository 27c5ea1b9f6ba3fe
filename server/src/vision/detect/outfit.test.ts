import { expect, it } from 'vitest';
import type { Parsing } from './networks';
import { outfitOf } from './outfit';
import { PARTS, type Part } from './parts';

const LEGEND: Record<string, Part> = {
  '.': 'background',
  t: 'top',
  d: 'dress',
  k: 'bottom',
  l: 'bottom',
  '?': 'bottom',
  s: 'shoes',
  b: 'bag',
  g: 'glasses',
  w: 'wristwear',
};

/** A close-up of the right half of a photo, drawn in letters of 5 × 5 cells; k is a skirt, l leggings and ? a doubtful bottom. */
function drawn(lines: string[], presence: Partial<Record<Part, number>> = {}): Parsing {
  const rows = lines.flatMap((line) =>
    Array<string>(5).fill(line.replace(/./g, (letter) => letter.repeat(5))),
  );
  const letters = [...rows.join('')];
  const parts = letters.map((letter) => LEGEND[letter]);
  return {
    frame: { x: 0.5, y: 0, w: 0.5, h: 1 },
    columns: rows[0]!.length,
    rows: rows.length,
    shares: Float32Array.from(
      parts.flatMap((here, cell) =>
        PARTS.map((part) => Number(part === here) * (letters[cell] === '?' ? 0.55 : 1)),
      ),
    ),
    presence: {
      ...Object.fromEntries(PARTS.map((part) => [part, Number(parts.includes(part))])),
      ...presence,
    } as Parsing['presence'],
    hemmed: Float32Array.from(letters, (letter) => Number(letter === 'k')),
  };
}

const near = (x: number, y: number, w: number, h: number) =>
  Object.fromEntries(Object.entries({ x, y, w, h }).map(([key, value]) => [key, expect.closeTo(value, 1)]));

it('places boxes in the whole photo, and makes a pair of shoes one item', () => {
  expect(outfitOf(drawn(['.ttt.', '.ttt.', '.....', 's...s']))).toMatchObject([
    { category: 'top', box: near(0.6, 0, 0.3, 0.5) },
    { category: 'shoes', box: near(0.5, 0.75, 0.5, 0.25) },
  ]);
});

it('separates a skirt from the leggings under it', () => {
  expect(outfitOf(drawn(['kkkk', '.ll.', '.ll.', '.ll.']))).toMatchObject([
    { category: 'bottom', box: near(0.5, 0, 0.5, 0.25) },
    { category: 'bottom', box: near(0.625, 0.25, 0.25, 0.75) },
  ]);
});

it('parts a bag in each hand, but not a bag from its strap or across an arm', () => {
  expect(outfitOf(drawn(['.........b', '..........', 'bb....bb.b', '......bb.b']))).toMatchObject([
    { category: 'bag', box: near(0.8, 0, 0.2, 1) },
    { category: 'bag', box: near(0.5, 0.5, 0.1, 0.25) },
  ]);
});

it('does not stretch jeans up to a doubtful patch on the jacket', () => {
  expect(outfitOf(drawn(['?.', '..', 'll', 'll']))).toMatchObject([
    { category: 'bottom', box: near(0.5, 0.5, 0.5, 0.5) },
  ]);
});

it('drops a doubtful top from a sure dress', () => {
  expect(outfitOf(drawn(['tt', 'dd', 'dd'], { top: 0.3 })).map((item) => item.category)).toEqual(['dress']);
});

it('does not stretch one box across both wrists', () => {
  expect(outfitOf(drawn(['ww.......w']))[0]!.box.w).toBeLessThan(0.15);
});

it('joins the two lenses of glasses, but not a blob far below them', () => {
  expect(outfitOf(drawn(['gg.gg', '.....', '.....', '.....', '.....', 'g....']))).toMatchObject([
    { box: near(0.5, 0, 0.5, 1 / 6) },
  ]);
});
