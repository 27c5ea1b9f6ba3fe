import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { assetPath } from '../../paths';
import { dot } from '../../vision/describe/vectors';
import { loadSentenceEncoder } from '../../vision/models/minilm';
import { modelStore } from '../../vision/models/store';
import type { Closeness, WorkerMessage } from './sentences';

type Examples = Record<'occasions' | 'statements' | 'others', Record<string, string[]>>;

const post = (message: WorkerMessage): void => parentPort!.postMessage(message);

// Ending a thread from outside, in the middle of native code, aborts the whole process. Between messages is safe.
parentPort!.on('message', (message: unknown) => message === 'stop' && process.exit());

const store = modelStore({
  dir: workerData as string | undefined,
  report: (line) => post({ progress: line }),
});
const encode = await loadSentenceEncoder(store, 1);
const { occasions, statements, others } = JSON.parse(
  await readFile(assetPath('chat', 'examples.json'), 'utf8'),
) as Examples;

// The model places a sentence near its translations, so English examples serve every language that it knows.
const labelled = (
  lists: Record<string, string[]>,
  frame = (text: string): string => text,
): [string, string][] =>
  Object.entries(lists).flatMap(([label, texts]) =>
    texts.map((text): [string, string] => [label, frame(text)]),
  );
const sentences = [
  ...labelled(occasions, (event) => `What should I wear for ${event}?`),
  ...labelled(statements),
  ...labelled(others),
];
const examples: { label: string; vector: Float32Array }[] = [];
for (const [label, text] of sentences) examples.push({ label, vector: await encode(text) });

parentPort!.on('message', async ({ id, text }: { id: number; text: string }) => {
  const vector = await encode(text);
  const closeness: Closeness = {};
  for (const example of examples) {
    const cosine = dot(example.vector, vector);
    closeness[example.label] = Math.max(cosine, closeness[example.label] ?? -1);
  }
  post({ id, closeness });
});
post({ ready: true });
