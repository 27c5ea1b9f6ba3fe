import type { Box } from '@outfit/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { between } from './boxes';
import { closeUp, findSubjects, showsOnePerson } from './subjects';

const votes = (count: number, box: Box) =>
  Array.from({ length: count }, () => ({ size: 0.01, cover: 1, worn: 1, quality: 0.9, box }));
const standing = (x: number, w = 0.3, h = 1) => ({ x, y: 0, w, h });
const lefts = (...groups: ReturnType<typeof votes>[]) =>
  findSubjects(groups.flat()).map(({ box }) => Number(box.x.toFixed(2)));

it('joins the votes for one person and keeps neighbours apart', () => {
  expect(lefts(votes(10, standing(0.09)), votes(10, standing(0.11)), votes(15, standing(0.35)))).toEqual([
    0.1, 0.35,
  ]);
});

it('ignores stray votes that span two people, and passers-by', () => {
  expect(
    lefts(
      votes(25, standing(0)),
      votes(20, standing(0.4)),
      votes(3, standing(0, 0.7)),
      votes(1, standing(0.9, 0.05, 0.3)),
    ),
  ).toEqual([0, 0.4]);
});

it('takes a quick look for enough only when it shows one large person', () => {
  const [large, small] = [votes(25, standing(0)), votes(2, standing(0.8, 0.1, 0.3))];
  expect([large, small, [...large, ...small], []].map(showsOnePerson)).toEqual([true, false, false, false]);
});

it('gives at most six close-ups, all inside the photo', () => {
  const edge = fc.double({ min: -0.5, max: 1.5, noNaN: true });
  const group = fc.tuple(edge, edge, edge, edge).map((edges) => votes(8, between(...edges)));
  const property = fc.property(fc.array(group, { maxLength: 20 }), (groups) => {
    const frames = findSubjects(groups.flat()).map(({ box }) => closeUp(box, { width: 300, height: 400 }));
    expect(frames.length).toBeLessThanOrEqual(6);
    for (const { x, y, w, h } of frames)
      expect([x, y, w, h, 1 - x - w, 1 - y - h].every((value) => value >= -1e-9)).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
