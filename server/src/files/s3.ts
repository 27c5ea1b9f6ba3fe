import pRetry from 'p-retry';
import { S3mini } from 's3mini';
import { fetch } from 'undici';
import { checkedKey, type FileStore } from './store';

const PAGE_SIZE = 1000;

/** S3 asks its clients to repeat a request that it answers with 5xx. Each of ours is safe to repeat. */
const fetchPatiently: typeof fetch = (address, request) =>
  pRetry(
    async () => {
      const response = await fetch(address, request);
      if (response.status >= 500) throw new Error(`S3 answered ${response.status}: ${await response.text()}`);
      return response;
    },
    { retries: 4, minTimeout: 200, randomize: true, signal: request?.signal ?? undefined },
  );

/** `address` is `https://KEY:SECRET@HOST/BUCKET`, with `?region=` where the store needs one. */
export async function openS3Store(address: string): Promise<FileStore> {
  const url = new URL(address);
  const s3 = new S3mini({
    endpoint: url.origin + url.pathname,
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? 'us-east-1',
    requestAbortTimeout: 30_000,
    // Once undici is loaded, Node 20's own fetch fails on requests that state their length.
    fetch: fetchPatiently as typeof globalThis.fetch,
  });
  try {
    if (!(await s3.bucketExists())) await s3.createBucket();
  } catch (cause) {
    throw new Error(`Cannot use the bucket of S3_URL: ${(cause as Error).message}`, { cause });
  }

  async function* list(prefix: string): AsyncIterable<string> {
    let token: string | undefined;
    do {
      const page = await s3.listObjectsPaged('/', prefix && `${checkedKey(prefix)}/`, PAGE_SIZE, token);
      for (const { Key } of page?.objects ?? []) yield Key;
      token = page?.nextContinuationToken;
    } while (token);
  }

  async function remove(key: string): Promise<void> {
    await s3.deleteObject(checkedKey(key));
  }

  return {
    async put(key, bytes) {
      await s3.putObject(checkedKey(key), bytes);
    },
    async get(key) {
      const bytes = await s3.getObjectArrayBuffer(checkedKey(key));
      return bytes ? Buffer.from(bytes) : undefined;
    },
    async removeAll(prefix) {
      for await (const key of list(checkedKey(prefix))) await remove(key);
    },
    remove,
    list,
  };
}
