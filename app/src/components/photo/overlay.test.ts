import { Box } from '@outfit/contract';
import fc from 'fast-check';
import { startDrag } from './boxDrag';
import { boxRect, grown, intersection, NO_ZOOM, photoRect, placeIn, zoomHolding } from './geometry';
import { placeLabels } from './labelPlacement';

const RUNS = { seed: 7, numRuns: 300 };
const STAGE = { width: 358, height: 456 };
const PHOTO = { x: 20, y: 0, width: 304, height: 456 };

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anyBox = fc
  .record({ x: between(0, 1), y: between(0, 1), w: between(0.02, 1), h: between(0.02, 1) })
  .map(({ x, y, w, h }) => ({ x: x * (1 - w), y: y * (1 - h), w, h }));
const anyPoint = fc.record({ x: between(-100, 500), y: between(-100, 600) });

test('labels never overlap or leave the photo', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(anyBox, between(30, 200)), { minLength: 1, maxLength: 25 }), (boxes) => {
      const labels = boxes.map(([box, width], id) => ({
        id: `${id}`,
        box: boxRect(PHOTO, box),
        size: { width, height: 21 },
      }));
      const places = [...placeLabels(labels, PHOTO).values()];
      expect(places.length).toBeGreaterThan(0);
      for (const place of places) {
        expect(intersection(grown(place, 1), PHOTO)!.width).toBeCloseTo(place.width + 2);
        expect(intersection(grown(place, 1), PHOTO)!.height).toBeCloseTo(place.height + 2);
        expect(places.filter((other) => intersection(place, other))).toEqual([place]);
      }
    }),
    RUNS,
  );
});

test('a shirt and the jacket around it both get a label, and a watch is not hidden by its own', () => {
  const size = { width: 70, height: 21 };
  const watch = { x: 60, y: 250, width: 14, height: 14 };
  const places = placeLabels(
    [
      { id: 'jacket', size, box: { x: 100, y: 80, width: 130, height: 150 } },
      { id: 'shirt', size, box: { x: 105, y: 82, width: 120, height: 140 } },
      { id: 'watch', size, box: watch },
    ],
    PHOTO,
  );
  expect(places.size).toBe(3);
  expect(intersection(places.get('watch')!, watch)).toBeUndefined();
});

test('a pinch keeps the place between the fingers under them', () => {
  const finger = { x: 200, y: 150 };
  const held = placeIn(photoRect(STAGE, 2 / 3, NO_ZOOM), finger);
  const after = placeIn(photoRect(STAGE, 2 / 3, zoomHolding(STAGE, 2 / 3, 3, held, finger)), finger);
  expect(after).toEqual({ x: expect.closeTo(held.x), y: expect.closeTo(held.y) });
});

test('whatever the drag, the box stays inside the photo and is not empty', () => {
  fc.assert(
    fc.property(fc.option(anyBox, { nil: undefined }), anyPoint, anyPoint, (selected, start, end) => {
      const { x, y, w, h } = Box.parse(startDrag(PHOTO, start, selected).boxAt(end));
      expect(Math.max(x + w, y + h)).toBeLessThan(1.000001);
      expect(Math.min(w, h)).toBeGreaterThanOrEqual(0.02);
    }),
    RUNS,
  );
});
