import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import envPaths from 'env-paths';
import { openS3Store } from '../../src/files/s3';
import { scratchFolder } from './database';

export interface LocalService {
  url: string;
  stop(): Promise<void>;
}

const run = promisify(execFile);
const PACKAGES = ['postgresql=18', 'pgvector', 'seaweedfs=4'];

// PostgreSQL refuses to run as root, and the user "nobody" cannot read root's cache folder.
const isRoot = process.getuid?.() === 0;
const unprivileged = isRoot ? { uid: 65534, gid: 65534 } : {};
const prefix = join(
  isRoot ? tmpdir() : envPaths('ai-outfit-finder', { suffix: '' }).cache,
  'outfit-services',
);
const program = (name: string) => join(prefix, 'bin', name);

export const servicesInstalled = () => existsSync(join(prefix, 'installed'));

/** False when micromamba, which fetches them from conda-forge, is not on this machine. */
export async function installServices(): Promise<boolean> {
  if (servicesInstalled()) return true;
  await rm(prefix, { recursive: true, force: true });
  try {
    await run('micromamba', [
      'create',
      '--yes',
      '--quiet',
      '--prefix',
      prefix,
      '--channel',
      'conda-forge',
      ...PACKAGES,
    ]);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return false;
    throw error;
  }
  await writeFile(join(prefix, 'installed'), '');
  return true;
}

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

export async function startPostgres(): Promise<
  LocalService & { halt(): Promise<void>; resume(): Promise<void> }
> {
  const folder = await scratchFolder();
  if (isRoot) await chown(folder, 65534, 65534);
  const [port] = await freePorts(1);
  const options = { ...unprivileged, cwd: folder };
  const control = async (...args: string[]) =>
    void (await run(program('pg_ctl'), ['--pgdata', folder, '--log', join(folder, 'log'), ...args], options));
  const resume = () => control('start', '-o', `-h 127.0.0.1 -p ${port} -k ''`);
  const halt = () => control('stop', '--mode', 'immediate');

  await run(
    program('initdb'),
    ['-D', folder, '-U', 'postgres', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );
  await resume();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    halt,
    resume,
    stop: () => halt().finally(() => rm(folder, { recursive: true })),
  };
}

export async function startS3(): Promise<LocalService> {
  const folder = await scratchFolder();
  const credentials = { accessKeyId: 'outfit', secretAccessKey: 'only/for+tests' };
  const ports = await freePorts(8);
  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part, i) => [
    `-${part}.port=${ports[2 * i]}`,
    `-${part}.port.grpc=${ports[2 * i + 1]}`,
  ]);
  const weed = spawn(
    program('weed'),
    [
      ...[
        'server',
        `-dir=${folder}`,
        '-ip=127.0.0.1',
        '-ip.bind=127.0.0.1',
        '-s3',
        '-s3.port.iceberg=0',
        ...portFlags,
      ],
      ...['-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-volume.max=100'],
      ...[`-filer.localSocket=${join(folder, 'filer.sock')}`, `-s3.localSocket=${join(folder, 's3.sock')}`],
    ],
    {
      cwd: folder,
      stdio: 'ignore',
      env: {
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
        // One volume for a bucket: by default it would still be adding six more when the tests begin.
        WEED_MASTER_VOLUME_GROWTH_COPY_1: '1',
      },
    },
  );
  const exited = once(weed, 'exit');

  const url = `http://${credentials.accessKeyId}:${encodeURIComponent(credentials.secretAccessKey)}@127.0.0.1:${ports[0]}/photos`;
  const storesFiles = async () => {
    const files = await openS3Store(url);
    await files.put('probe', Buffer.from('probe'));
    await files.remove('probe');
    return true;
  };
  while (!(await storesFiles().catch(() => false))) {
    if (weed.exitCode !== null) throw new Error(`SeaweedFS ended with code ${weed.exitCode}.`);
    await sleep(200);
  }
  return {
    url,
    async stop() {
      weed.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true });
    },
  };
}
