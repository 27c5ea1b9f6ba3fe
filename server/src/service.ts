import { EVERYBODY } from './db/signals';
import type { Feature } from './feature';
import { composeFeatures } from './features';
import { openPlatform, type Platform } from './platform';
import type { Environment } from './settings';
import type { Terminal } from './task';

/** The whole program but its ways in: the HTTP server and the command line stand on this. */
export interface Service {
  platform: Platform;
  features: Feature[];
  /** Loads the models and readies every feature for the first scan. */
  prepare(): Promise<void>;
  isReady(): boolean;
  runTask(name: string, input: unknown, terminal: Terminal): Promise<void>;
  close(): Promise<void>;
}

export async function openService(env: Environment, print: (line: string) => void): Promise<Service> {
  const platform = await openPlatform(env, print);
  let features: Feature[];
  try {
    features = await composeFeatures(platform);
    await platform.jobs.register(features.flatMap((feature) => feature.jobs ?? []));
  } catch (error) {
    await platform.close();
    throw error;
  }

  let ready = false;
  let preparing: Promise<void> | undefined;
  async function prepare(): Promise<void> {
    await platform.vision.ready();
    for (const feature of features) await feature.prepare?.();
    ready = true;
  }

  return {
    platform,
    features,
    prepare: () => (preparing ??= prepare()),
    isReady: () => ready,
    async runTask(name, input, terminal) {
      const handler = features.flatMap((feature) => feature.tasks ?? []).find((task) => task.name === name);
      if (!handler) throw new Error(`The running server does not know "${name}". Restart it and try again.`);
      if (handler.scans) await (preparing ??= prepare());
      await handler.run(input, terminal).finally(() => platform.signals.deliver(EVERYBODY));
    },
    async close() {
      await platform.jobs.close();
      await Promise.all(features.map((feature) => feature.close?.()));
      await platform.close();
    },
  };
}
