import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { InferenceSession } from 'onnxruntime-node';
import { modelFile } from './download';
import { Graph } from './graph';
import './no-telemetry';
import type { ModelPin } from './pins';
import { openWeights, type Weights } from './safetensors';
import { sha256Of, withFileLock, type ModelStore } from './store';

/** Raise this when a change in this folder alters the graphs that it builds. */
const BUILDER_VERSION = 1;

export interface GraphRecipe {
  /** Names the cached graph, so it must change whenever `build` or its weights do. */
  name: string;
  pin: ModelPin<'model.safetensors'>;
  build(graph: Graph, weights: Weights): void;
}

/** The path of the recipe's graph. Downloads and builds only when no intact copy is cached. */
export async function prepareGraph(store: ModelStore, recipe: GraphRecipe): Promise<string> {
  const path = join(store.dir, `graphs-${BUILDER_VERSION}`, `${recipe.name}.onnx`);
  const parts = [path, `${path}.data`];
  const checksumPath = `${path}.sha256`;
  const isIntact = async (): Promise<boolean> =>
    [...parts, checksumPath].every(existsSync) &&
    (await sha256Of(...parts)) === (await readFile(checksumPath, 'utf8'));
  if (await isIntact()) return path;

  const weights = openWeights(await modelFile(store, recipe.pin, 'model.safetensors'));
  return withFileLock(path, async () => {
    if (await isIntact()) return path;
    store.report(`Preparing ${recipe.name}`);
    const graph = new Graph(path);
    recipe.build(graph, weights);
    graph.save();
    await writeFile(checksumPath, await sha256Of(...parts));
    return path;
  });
}

export const sessionOptions = (threads: number): InferenceSession.SessionOptions => ({
  intraOpNumThreads: threads,
  // A memory pattern is kept for every input shape, and our shapes vary.
  enableMemPattern: false,
  // Spinning threads would take the cores from the next model and from the database.
  extra: { session: { intra_op: { allow_spinning: '0' } } },
});

/** `run` blocks its thread, so open sessions in a worker. */
export async function openSession(
  store: ModelStore,
  recipe: GraphRecipe,
  threads: number,
): Promise<InferenceSession> {
  return InferenceSession.create(await prepareGraph(store, recipe), sessionOptions(threads));
}
