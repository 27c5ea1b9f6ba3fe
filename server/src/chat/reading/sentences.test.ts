import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { openSentenceModel } from './sentences';

test.each([0, 700, 2000])('closing %i ms into loading ends the thread cleanly', async (ms) => {
  const errors: unknown[] = [];
  const model = openSentenceModel({ onProgress() {}, onError: (error) => errors.push(error) });
  void model.load();
  await sleep(ms);
  await model.close();
  expect(await model.compare('What should I wear?')).toBeUndefined();
  expect(errors).toEqual([]);
});
