import { expect, test } from 'vitest';
import { Pacer } from './pacer';

test('a crowd of requests starts in order, and lets other events in between', async () => {
  const pacer = new Pacer();
  const started: number[] = [];
  const crowd = Array.from({ length: 100 }, (_, i) => pacer.next().then(() => started.push(i)));
  await new Promise(setImmediate);
  expect(started.length).toBeLessThan(20);
  await Promise.all(crowd);
  expect(started).toEqual([...crowd.keys()]);
});
