import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import type { Service } from '../service';
import type { Terminal } from '../task';
import { untilAborted } from './terminal';

export interface ServeOptions {
  port: number;
  host: string;
  jobs: boolean;
}

/** Where a phone on the same network finds the server; nothing when it listens on loopback alone. */
function phoneAddress({ address, family, port }: AddressInfo): string | undefined {
  if (address.startsWith('127.') || address === '::1') return undefined;
  if (address !== '0.0.0.0' && address !== '::')
    return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((found) => found?.family === 'IPv4' && !found.internal);
  return lan && `http://${lan.address}:${port}`;
}

function welcome({ platform, features }: Service, bound: AddressInfo, terminal: Terminal): void {
  const notSetUp = features.flatMap((feature) => feature.notSetUp ?? []);
  if (notSetUp.length > 0) terminal.progress(['Not set up yet:', ...notSetUp].join('\n  - '));
  if (!existsSync(platform.settings.WEB_DIR))
    terminal.progress('Serving the API alone: build the web app with "npm run build:web".');
  terminal.progress(`Data folder: ${platform.settings.DATA_DIR}`);
  const forPhone = platform.settings.PUBLIC_URL ?? phoneAddress(bound);
  if (forPhone)
    terminal.progress(`Scan this with your phone:\n${renderUnicodeCompact(forPhone, { border: 2 })}`);
  else terminal.progress('To use it from a phone, start with --host 0.0.0.0');
  const local = `http://${bound.address === '::1' ? '[::1]' : '127.0.0.1'}:${bound.port}`;
  terminal.result(`Ready at ${phoneAddress(bound) ?? local}`);
}

export async function serve(
  service: Service,
  { port, host, jobs }: ServeOptions,
  terminal: Terminal,
): Promise<void> {
  const { createHttpServer } = await import('../http/server');
  const http = await createHttpServer(service);
  try {
    await http.listen({ port, host }).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE'
        ? new Error(`Port ${port} is taken. Choose another with --port.`)
        : error;
    });
    await service.prepare();
    if (jobs) await service.platform.jobs.work();
    welcome(service, http.server.address() as AddressInfo, terminal);
    await untilAborted(terminal.signal);
  } finally {
    await http.close();
  }
}

export async function work(service: Service, terminal: Terminal): Promise<void> {
  await service.prepare();
  await service.platform.jobs.work();
  terminal.result('Ready for jobs');
  await untilAborted(terminal.signal);
}
