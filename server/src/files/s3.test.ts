import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { openS3Store } from './s3';

test('a write that the store answers with 500 or 503 is sent again, whole', async () => {
  const statuses = [500, 503, 200];
  const written: string[] = [];
  const store = createServer(async (request, response) => {
    if (request.method !== 'PUT') return response.end();
    written.push(await text(request));
    response.writeHead(statuses.shift()!).end();
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void store.close());
  await once(store, 'listening');

  const files = await openS3Store(
    `http://key:secret@127.0.0.1:${(store.address() as AddressInfo).port}/photos`,
  );
  await files.put('users/a/photo', Buffer.from('photo'));
  expect(written).toEqual(['photo', 'photo', 'photo']);
});
