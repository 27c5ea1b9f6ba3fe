import { mkdir, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Tensor } from 'onnxruntime-node';
import { afterAll, expect, it } from 'vitest';
import { linear, lookUp, readLinear, type Precision } from './layers';
import { openSession, prepareGraph, type GraphRecipe } from './session';
import { sha256Of } from './store';

const SIZE = 48;
const wave = (length: number, step: number) =>
  Float32Array.from({ length }, (_, index) => Math.sin(step * index * index));
const [weight, bias] = [wave(SIZE * SIZE, 0.37), wave(SIZE, 0.11)];
const input = wave(SIZE, 0.53).map(Math.abs);

const store = { dir: await mkdtemp(join(tmpdir(), 'outfit-models-')), hubUrl: '', report: () => {} };
const path = join(store.dir, 'tiny', 'model.safetensors');
const header = Buffer.from(
  JSON.stringify({
    'dense.weight': { dtype: 'F32', shape: [SIZE, SIZE], data_offsets: [0, weight.byteLength] },
    'dense.bias': {
      dtype: 'F32',
      shape: [SIZE],
      data_offsets: [weight.byteLength, weight.byteLength + bias.byteLength],
    },
  }),
);
await mkdir(join(store.dir, 'tiny'));
await writeFile(path, [BigUint64Array.of(BigInt(header.length)), header, weight, bias]);
const pin = {
  repo: 'tiny',
  revision: '1',
  files: { 'model.safetensors': { bytes: 0, sha256: await sha256Of(path) } },
};
afterAll(() => rm(store.dir, { recursive: true }));

const dense = (precision: Precision): GraphRecipe => ({
  name: precision,
  pin,
  build: (graph, weights) =>
    graph.output(
      'y',
      linear(graph, graph.input('x', 'float32', [1, SIZE]), readLinear(weights, 'dense'), precision),
    ),
});

async function largestError(recipe: GraphRecipe) {
  const { y } = await (await openSession(store, recipe, 1)).run({ x: new Tensor(input, [1, SIZE]) });
  const exact = bias.map((offset, row) =>
    input.reduce((sum, value, column) => sum + value * weight[row * SIZE + column]!, offset),
  );
  return Math.max(...exact.map((value, row) => Math.abs(value - (y!.data[row] as number))));
}

it.each([
  ['float', 1e-4],
  ['int8', 0.1],
  ['int8PerToken', 0.1],
] as const)('computes a linear layer in %s', async (precision, tolerance) => {
  expect(await largestError(dense(precision))).toBeLessThan(tolerance);
});

it('looks rows up in a rounded table', async () => {
  const build: GraphRecipe['build'] = (graph, weights) =>
    graph.output('rows', lookUp(graph, graph.input('ids', 'int32', [1]), weights, 'dense.weight'));
  const { rows } = await (
    await openSession(store, { name: 'table', pin, build }, 1)
  ).run({ ids: new Tensor(Int32Array.of(5)) });
  expect([...rows!.data]).toEqual(
    [...weight.subarray(5 * SIZE, 6 * SIZE)].map((value) => expect.closeTo(value, 2)),
  );
});

it('reuses a cached graph, and rebuilds a damaged one', async () => {
  const cached = await prepareGraph(store, dense('float'));
  await expect(prepareGraph(store, { ...dense('float'), build: () => expect.unreachable() })).resolves.toBe(
    cached,
  );
  await truncate(`${cached}.data`, 100);
  expect(await largestError(dense('float'))).toBeLessThan(1e-4);
});
