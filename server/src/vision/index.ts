import { hash } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { PHOTO_LIMITS } from '@outfit/contract';
import { workerPath } from '../paths';
import './models/no-telemetry';
import { decodePhoto, preparePhoto } from './photo/decode';
import type { Pixels } from './photo/pixels';
import { Pool } from './pool';
import { Thread } from './thread';
import type { Vision } from './types';
import type { WorkerSettings } from './vision.worker';

export { PhotoError } from './photo/photo-error';
export type * from './types';

export interface VisionOptions {
  /** By default MODELS_DIR, or else the user's cache folder. */
  modelsDir?: string;
  /** Receives download progress, one line at a time. By default it goes to standard error. */
  onProgress?: (line: string) => void;
  cores?: number;
}

/** The models gain little from more threads than this, so larger machines get more workers. */
const CORES_PER_WORKER = 4;
/** Each worker holds its own copy of the models. */
const MOST_WORKERS = 2;
const SCAN_SIDE = 1280;
const PRODUCT_SIDE = 512;

const forDetector = async (jpeg: Uint8Array): Promise<[photo: Pixels, photoId: string]> => [
  await decodePhoto(jpeg, SCAN_SIDE),
  hash('sha256', jpeg),
];

/** Returns at once. The models load on first use, or when `ready` is called. */
export function openVision({
  modelsDir,
  onProgress = console.error,
  cores = availableParallelism(),
}: VisionOptions = {}): Vision {
  const workers = Math.min(MOST_WORKERS, Math.max(1, Math.floor(cores / CORES_PER_WORKER)));
  const workerData: WorkerSettings = {
    modelsDir,
    threads: Math.min(2 * CORES_PER_WORKER, Math.floor(cores / workers)),
  };
  const spawn = (): Worker => new Worker(workerPath('vision'), { workerData });
  const pool = new Pool(Array.from({ length: workers }, () => new Thread(spawn, onProgress)));

  return {
    async ready() {
      await Promise.all(Array.from({ length: workers }, () => pool.run({ task: 'ready', args: [] })));
    },
    preparePhoto: (bytes) => pool.urgently(() => preparePhoto(bytes)),
    scanPhoto: (jpeg, onBoxes) =>
      pool.urgently(async () => pool.run({ task: 'scan', args: await forDetector(jpeg) }, onBoxes)),
    readRegion: (jpeg, box, told) =>
      pool.urgently(async () =>
        pool.run({ task: 'readRegion', args: [...(await forDetector(jpeg)), box, told] }),
      ),
    readProduct: async (bytes, told) =>
      pool.runWhenQuiet({ task: 'readProduct', args: [await decodePhoto(bytes, PRODUCT_SIDE), told] }),
    cutOut: (jpeg, items) =>
      pool.urgently(async () =>
        pool.run({
          task: 'cutOut',
          args: [await decodePhoto(jpeg, PHOTO_LIMITS.longestSide), items],
        }),
      ),
    findSkin: (photo) => pool.urgently(() => pool.run({ task: 'findSkin', args: [photo] })),
    embedText: (text) => pool.urgently(() => pool.run({ task: 'embedText', args: [text] })),
    close: () => pool.close(),
  };
}
