import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeEach, expect, it } from 'vitest';
import { modelFile } from './download';
import type { ModelStore } from './store';

const content = randomBytes(1_200_000);
const pin = {
  repo: 'maker/model',
  revision: 'abc',
  files: { weights: { bytes: content.length, sha256: hash('sha256', content) } },
};

let hub: { body: Buffer; status?: number; ranges: boolean; dropAfter?: number; offsets: number[] };
let store: ModelStore;
let lines: string[];

const server = createServer((request, response) => {
  if (request.url !== '/maker/model/resolve/abc/weights' || hub.status)
    return void response.writeHead(hub.status ?? 404).end();
  const offset = hub.ranges ? Number(/\d+/.exec(request.headers.range ?? '0')![0]) : 0;
  hub.offsets.push(offset);
  const rest = hub.body.subarray(offset);
  response.writeHead(offset ? 206 : 200).end(rest.subarray(0, hub.dropAfter));
}).listen(0, '127.0.0.1');
await once(server, 'listening');

async function plant(name: string, bytes: Buffer) {
  await mkdir(join(store.dir, pin.repo), { recursive: true });
  await writeFile(join(store.dir, pin.repo, name), bytes);
}

const fetchesIntact = async () => (await readFile(await modelFile(store, pin, 'weights'))).equals(content);

beforeEach(async () => {
  hub = { body: content, ranges: true, offsets: [] };
  lines = [];
  store = {
    dir: await mkdtemp(join(tmpdir(), 'outfit-models-')),
    hubUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    report: (line) => lines.push(line),
  };
});
afterEach(() => rm(store.dir, { recursive: true }));
afterAll(() => void server.close());

it('downloads once, with progress, however many ask at the same time', async () => {
  expect(await Promise.all([fetchesIntact(), fetchesIntact()])).toEqual([true, true]);
  expect(await fetchesIntact()).toBe(true);
  expect(hub.offsets).toEqual([0]);
  expect(lines.at(-1)).toBe('Downloading maker/model/weights: 100% of 1 MB');
});

it('resumes where each broken reply stopped', async () => {
  hub.dropAfter = 250_000;
  expect(await fetchesIntact()).toBe(true);
  expect(hub.offsets).toEqual([0, 250_000, 500_000, 750_000, 1_000_000]);
});

it('starts over when the hub cannot resume', async () => {
  hub.ranges = false;
  await plant('weights.part', content.subarray(0, 1000));
  expect(await fetchesIntact()).toBe(true);
});

it('starts over when what it resumed from was damaged', async () => {
  await plant('weights.part', randomBytes(1000));
  expect(await fetchesIntact()).toBe(true);
  expect(hub.offsets).toEqual([1000, 0]);
});

it('says that a cached file is damaged, and replaces it', async () => {
  await plant('weights', randomBytes(content.length));
  expect(await fetchesIntact()).toBe(true);
  expect(lines[0]).toMatch(/is damaged/);
});

it('refuses other weights than the pinned ones', async () => {
  hub.body = randomBytes(content.length);
  await expect(fetchesIntact()).rejects.toThrow(/does not match its pinned checksum/);
});

it('says where to put the file when the hub refuses', async () => {
  hub.status = 403;
  await expect(fetchesIntact()).rejects.toThrow(
    `(HTTP 403). Start again to resume, or put the file at ${join(store.dir, 'maker/model/weights')}`,
  );
});
