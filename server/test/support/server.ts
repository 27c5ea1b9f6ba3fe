import { startSession } from '../../src/accounts/sessions';
import { userOfAddress } from '../../src/accounts/users';
import { restoreTask } from '../../src/backup/command';
import { createHttpServer } from '../../src/http/server';
import type { Platform } from '../../src/platform';
import { openService, type Service } from '../../src/service';
import type { Environment } from '../../src/settings';
import type { Task } from '../../src/task';
import { type Client, codeIn, createClient, newAddress, signInByEmail, type TestUser } from './client';
import { embeddedStorage, stockBackup, testStorage } from './database';
import { runQuietly } from './tasks';

export interface TestServer {
  url: string;
  platform: Platform;
  service: Service;
  /** What the server has printed on its terminal. */
  printed: string[];
  anonymous: Client;
  /** A new user unless the address is given. */
  signIn(email?: string): Promise<TestUser>;
  /** Runs a command's task, and returns its stdout lines. */
  runTask<Input>(task: Task<Input>, input: Input): Promise<string[]>;
  close(): Promise<void>;
}

/**
 * The real server in this process, with its jobs running. The models load when first used;
 * with `ready` they are loaded and the sample shop is stocked, as after `serve` has started.
 */
export async function startTestServer(
  env: Environment = {},
  { embedded = false, ready = false } = {},
): Promise<TestServer> {
  const storage = await (embedded ? embeddedStorage : testStorage)({ stocked: ready });
  const printed: string[] = [];
  const service = await openService({ ...storage.env, ...env }, (line) => printed.push(line));
  const http = await createHttpServer(service);
  const url = await http.listen({ port: 0, host: '127.0.0.1' });
  if (ready && storage.env.DATABASE_URL)
    await runQuietly(service, restoreTask, { path: await stockBackup(), replace: true });
  if (ready) await service.prepare();
  await service.platform.jobs.work();

  return {
    url,
    service,
    platform: service.platform,
    printed,
    anonymous: createClient(url),
    async signIn(email = newAddress()) {
      const { db, database } = service.platform;
      if (database.embedded) return signInByEmail(url, async () => codeIn(printed, email) ?? '', email);
      // With PostgreSQL, codes go only by mail.
      const session = await startSession(db, await userOfAddress(db, email));
      return { ...session, email, ...createClient(url, session.accessToken) };
    },
    runTask: (task, input) => runQuietly(service, task, input),
    async close() {
      await http.close();
      await service.close();
      await storage.remove();
    },
  };
}
