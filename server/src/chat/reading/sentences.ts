import { setTimeout as delay } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { workerPath } from '../../paths';
import '../../vision/models/no-telemetry';

/** For each label, the cosine of its nearest example sentence. */
export type Closeness = Record<string, number>;

export type WorkerMessage = { progress: string } | { ready: true } | { id: number; closeness: Closeness };

export interface SentenceModel {
  /** Downloads and loads the model; false when that failed. */
  load(): Promise<boolean>;
  /** Nothing while the model is still downloading or has failed: the cue words then stand alone. */
  compare(text: string): Promise<Closeness | undefined>;
  close(): Promise<void>;
}

interface Options {
  modelsDir?: string;
  onProgress(line: string): void;
  onError(error: unknown): void;
}

/** Long enough to load a model that is on disk. */
const PATIENCE_MS = 8000;
const RETRY_AFTER_MS = 60_000;

export function openSentenceModel({ modelsDir, onProgress, onError }: Options): SentenceModel {
  const waiting = new Map<number, (closeness?: Closeness) => void>();
  let worker: Worker | undefined;
  let loading: Promise<boolean> | undefined;
  let patience: Promise<false> | undefined;
  let nextId = 0;

  function start(loaded: (ready: boolean) => void): void {
    patience = delay(PATIENCE_MS, false, { ref: false });
    worker = new Worker(workerPath('sentences'), { workerData: modelsDir })
      .on('message', (message: WorkerMessage) => {
        if ('progress' in message) onProgress(message.progress);
        else if ('ready' in message) loaded(true);
        else waiting.get(message.id)?.(message.closeness);
      })
      .on('error', onError)
      .on('exit', () => {
        worker = undefined;
        loaded(false);
        waiting.forEach((answer) => answer());
        setTimeout(() => (loading = undefined), RETRY_AFTER_MS).unref();
      });
  }

  const load = (): Promise<boolean> => (loading ??= new Promise(start));

  return {
    load,
    async compare(text) {
      if (!(await Promise.race([load(), patience])) || !worker) return undefined;
      const id = nextId++;
      worker.postMessage({ id, text });
      return new Promise<Closeness | undefined>((answer) => waiting.set(id, answer)).finally(() =>
        waiting.delete(id),
      );
    },
    async close() {
      if (!worker) return;
      const ended = new Promise((resolve) => worker!.once('exit', resolve));
      worker.postMessage('stop');
      await ended;
    },
  };
}
