import { Worker } from 'node:worker_threads';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { Pool } from './pool';
import { Thread } from './thread';

const ECHO = `
  const { parentPort } = require('node:worker_threads');
  parentPort.on('message', ({ args: [text] }) => {
    if (text === 'crash') throw new Error('out of memory');
    parentPort.postMessage(text === 'fail' ? { kind: 'failed', error: new Error('bad input') } : { kind: 'done', value: text });
  });`;

const echo = (text: string) => ({ task: 'embedText' as const, args: [text] as [string] });

let pool: Pool;
beforeEach(() => {
  pool = new Pool([
    new Thread(
      () => new Worker(ECHO, { eval: true }),
      () => {},
    ),
  ]);
});
afterEach(() => pool.close());

it('keeps catalogue work out from between the steps of a scan', async () => {
  const order: unknown[] = [];
  const scan = pool.urgently(async () => {
    order.push(await pool.run(echo('boxes')));
    order.push(await pool.run(echo('items')));
  });
  await Promise.all([pool.runWhenQuiet(echo('product')).then((value) => order.push(value)), scan]);
  expect(order).toEqual(['boxes', 'items', 'product']);
});

it('lets a scan pass a long queue of catalogue pictures', async () => {
  let indexed = 0;
  const products = Array.from({ length: 50 }, () => pool.runWhenQuiet(echo('product')).then(() => indexed++));
  await pool.urgently(() => pool.run(echo('scan')));
  expect(indexed).toBeLessThanOrEqual(1);
  await Promise.all(products);
});

it('fails only the task whose worker died, and replaces the worker', async () => {
  const [crashed, next] = [pool.run(echo('crash')), pool.run(echo('next'))];
  await expect(crashed).rejects.toThrow('The vision worker stopped: out of memory');
  expect(await next).toBe('next');
});

it("passes on a task's own error", async () => {
  await expect(pool.run(echo('fail'))).rejects.toThrow('bad input');
});

it('refuses work once closed', async () => {
  await pool.close();
  await expect(pool.runWhenQuiet(echo('product'))).rejects.toThrow('closed');
});
