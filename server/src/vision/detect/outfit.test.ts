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
  s: 'shoes',
  g: 'glasses',
  w: 'wristwear',
};

/** A close-up of the right half of a photo, drawn in letters; k is a skirt and l is leggings. */
function drawn(rows: string[], presence: Partial<Record<Part, number>> = {}): Parsing {
  const letters = [...rows.join('')];
  const parts = letters.map((letter) => LEGEND[letter]);
  return {
    frame: { x: 0.5, y: 0, w: 0.5, h: 1 },
    columns: rows[0]!.length,
    rows: rows.length,
    shares: Float32Array.from(parts.flatMap((here) => PARTS.map((part) => Number(part === here)))),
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
