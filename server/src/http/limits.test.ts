import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isTooDeep, JSON_LIMITS } from './json-body';
import { Turns } from './turns';

const depthOf = (value: unknown): number =>
  typeof value === 'object' && value ? 1 + Math.max(0, ...Object.values(value).map(depthOf)) : 0;

test('nesting is counted right whatever the strings hold', () => {
  const tricky = fc.string({ unit: fc.constantFrom('"', '\\', '[', '{', ']', '}') });
  fc.assert(
    fc.property(fc.jsonValue(), tricky, fc.integer({ min: 25, max: 35 }), (core, key, layers) => {
      let value: unknown = core;
      for (let i = 0; i < layers; i++) value = i % 2 ? [key, value] : { [key]: value };
      return isTooDeep(JSON.stringify(value)) === depthOf(value) > JSON_LIMITS.depth;
    }),
    { seed: 1 },
  );
});

const limits = { turns: 1, openByCaller: 2, open: 3, bodyBytes: 100 };

test('a busy caller waits and is then refused, while others go straight in', async () => {
  const turns = new Turns(limits);
  const order: string[] = [];
  const first = await turns.take('busy', 0);
  const second = turns.take('busy', 0).finally(() => order.push('busy'));
  await expect(turns.take('busy', 0)).rejects.toMatchObject({ status: 429 });
  await turns.take('quiet', 0).finally(() => order.push('quiet'));
  await expect(turns.take('late', 0)).rejects.toMatchObject({ status: 503 });
  first.pass();
  await second;
  expect(order).toEqual(['quiet', 'busy']);
});

test('bodies beyond the memory budget are refused until others end', async () => {
  const turns = new Turns(limits);
  const large = await turns.take('a', 80);
  await expect(turns.take('b', 30)).rejects.toMatchObject({ status: 503 });
  large.end();
  large.end();
  await turns.take('b', 100);
  await expect(turns.take('c', 1)).rejects.toMatchObject({ status: 503 });
});
