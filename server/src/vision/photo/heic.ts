import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { workerPath } from '../../paths';
import { PhotoError } from './photo-error';

export interface HeicJob {
  bytes: Uint8Array;
  longestSide: number;
  icc: Uint8Array | undefined;
}

const TIME_LIMIT_MS = 45_000;

/**
 * Gives an upright JPEG in the photo's own colour space. Each photo gets its own thread, because the decoder
 * blocks for seconds and its WebAssembly memory is returned only when the thread ends.
 */
export async function decodeHeic(job: HeicJob): Promise<Uint8Array> {
  // The decoder prints its errors, which must not mix with a command's output.
  const worker = new Worker(workerPath('heic'), { workerData: job, stdout: true, stderr: true });
  try {
    const [jpeg] = (await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) })) as [
      Uint8Array | null,
    ];
    if (!jpeg) throw new PhotoError('photo_damaged');
    return jpeg;
  } finally {
    await worker.terminate();
  }
}
