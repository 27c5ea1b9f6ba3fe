import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { hasBearer } from '../http/bearer';
import type { Service } from '../service';
import type { Terminal } from '../task';
import { messageOf } from './terminal';

// The holder of a data folder runs other processes' tasks. It listens on loopback,
// and admits whoever can read the secret that it leaves in the folder.

interface DoorSign {
  port: number;
  secret: string;
  /** The command that holds the folder. */
  holder: string;
}

type Message = { result: string } | { progress: string } | { failed: string } | { done: true };

export interface Door {
  /** Takes no more tasks, and waits for those that are running. */
  close(): Promise<void>;
}

const signPath = (dataDir: string): string => join(dataDir, 'holder.json');

export const removeDoorSign = (dataDir: string): Promise<void> => rm(signPath(dataDir), { force: true });

/** Nothing while the holder is still starting. */
export const readDoorSign = (dataDir: string): Promise<DoorSign | undefined> =>
  readFile(signPath(dataDir), 'utf8')
    .then((text) => JSON.parse(text) as DoorSign)
    .catch(() => undefined);

export async function openDoor(service: Service, holder: string, stopping: AbortSignal): Promise<Door> {
  const { DATA_DIR } = service.platform.settings;
  const secret = randomBytes(32).toString('hex');
  const running = new Set<Promise<void>>();

  async function runFor(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    const send = (message: Message): void => void response.write(`${encodeURI(JSON.stringify(message))}\n`);
    const abandoned = new AbortController();
    response.on('close', () => abandoned.abort());
    response.flushHeaders();
    try {
      const { name, input } = (await json(incoming)) as { name: string; input: unknown };
      await service.runTask(name, input, {
        result: (result) => send({ result }),
        progress: (progress) => send({ progress }),
        signal: AbortSignal.any([abandoned.signal, stopping]),
      });
      send({ done: true });
    } catch (error) {
      send({ failed: messageOf(error) });
    }
    response.end();
  }

  const server = createServer((incoming, response) => {
    if (!hasBearer(incoming, secret)) return void response.writeHead(401).end();
    const task = runFor(incoming, response).finally(() => running.delete(task));
    running.add(task);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const sign: DoorSign = { port: (server.address() as AddressInfo).port, secret, holder };
  await writeFile(signPath(DATA_DIR), JSON.stringify(sign), { mode: 0o600 });

  return {
    async close() {
      await removeDoorSign(DATA_DIR);
      await once(server.close(), 'close');
      await Promise.all(running);
    },
  };
}

/** False when nobody answered, so that the task never began. */
export async function runThroughDoor(
  dataDir: string,
  name: string,
  input: unknown,
  terminal: Terminal,
): Promise<boolean> {
  const sign = await readDoorSign(dataDir);
  if (!sign) return false;
  const response = await new Promise<IncomingMessage | undefined>((resolve) => {
    const headers = { authorization: `Bearer ${sign.secret}` };
    request(
      { host: '127.0.0.1', port: sign.port, method: 'POST', headers, agent: false, signal: terminal.signal },
      resolve,
    )
      .on('error', () => resolve(undefined))
      .end(JSON.stringify({ name, input }));
  });
  if (response?.statusCode !== 200) return false;

  let last: Message | undefined;
  const lines = createInterface({ input: response }).on('error', () => lines.close());
  lines.on('line', (line) => {
    last = JSON.parse(decodeURI(line)) as Message;
    if ('result' in last) terminal.result(last.result);
    if ('progress' in last) terminal.progress(last.progress);
  });
  await new Promise((resolve) => lines.once('close', resolve));
  terminal.signal.throwIfAborted();
  if (last && 'done' in last) return true;
  throw new Error(
    last && 'failed' in last ? last.failed : `"${sign.holder}" stopped before the command was done.`,
  );
}
