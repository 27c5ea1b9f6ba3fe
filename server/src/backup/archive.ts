import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { z } from 'zod';
import { writeDurably } from '../files/folder';

// A backup is a gzipped tar: the manifest, then `rows/TABLE/BATCH` with tables by their place in it, then `files/KEY`.

export const MANIFEST = 'manifest.json';

export const Manifest = z.object({
  product: z.literal('ai-outfit-finder'),
  migrations: z.int(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()) })),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});
export type Manifest = z.infer<typeof Manifest>;

export type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

/** The file appears only when it is whole. */
export async function writeArchive(path: string, fill: (add: AddEntry) => Promise<void>): Promise<void> {
  const pack = tar.pack();
  const written = writeDurably(
    path,
    pipeline(Readable.from(pack), createGzip({ level: 1 }), () => {}),
  );
  const filled = fill(
    (name, content) =>
      new Promise((resolve, reject) => {
        pack
          .entry({ name, mode: 0o600 }, content, (error) => (error ? reject(error) : resolve()))
          .on('error', reject);
      }),
  ).then(() => pack.finalize());
  const stop = (error: Error): void => void pack.destroy(error);
  await Promise.all([written.catch(stop), filled.catch(stop)]);
  await written;
  await filled;
}

export async function* readArchive(path: string): AsyncGenerator<{ name: string; content: Buffer }> {
  const entries = tar.extract();
  pipeline(createReadStream(path), createGunzip(), entries, () => {});
  for await (const entry of entries) yield { name: entry.header.name, content: await buffer(entry) };
}
