import { setTimeout as sleep } from 'node:timers/promises';
import { tryLockFolder } from '../db/folder-lock';
import type { Service } from '../service';
import { type Environment, readSettings, Settings } from '../settings';
import type { Terminal } from '../task';
import { openDoor, readDoorSign, removeDoorSign, runThroughDoor } from './door';

export interface Invocation {
  /** The command's name, which other processes may be told. */
  name: string;
  env: Environment;
  terminal: Terminal;
}

type Work = (service: Service) => Promise<void>;

const RETRY_MS = 100;
const LASTING_COMMANDS = ['serve', 'worker'];

/** Runs `work` on a service of this process's own; false if another process holds the embedded database. */
async function tryHolding({ name, env, terminal }: Invocation, work: Work): Promise<boolean> {
  const { DATA_DIR, DATABASE_URL } = readSettings(Settings, env);
  const release = DATABASE_URL ? undefined : tryLockFolder(DATA_DIR);
  if (!DATABASE_URL && !release) return false;
  try {
    if (release) await removeDoorSign(DATA_DIR);

    // Loaded late, so that a command that goes through the door starts at once.
    const { openService } = await import('../service');
    const service = await openService(env, name === 'serve' ? terminal.result : terminal.progress);
    try {
      const door = release && (await openDoor(service, name, terminal.signal));
      await work(service).finally(() => door?.close());
    } finally {
      await service.close();
    }
  } finally {
    release?.();
  }
  return true;
}

/** Runs a task here or, when another process holds the folder, there. */
export async function runTask(invocation: Invocation, input: unknown): Promise<void> {
  const { name, env, terminal } = invocation;
  const { DATA_DIR } = readSettings(Settings, env);
  while (
    !(await tryHolding(invocation, (service) => service.runTask(name, input, terminal))) &&
    !(await runThroughDoor(DATA_DIR, name, input, terminal))
  ) {
    await sleep(RETRY_MS, undefined, { signal: terminal.signal });
  }
}

/** Waits for a passing command to let go of the folder. Returns the name of a lasting one that has it instead. */
export async function holdUnlessTaken(invocation: Invocation, work: Work): Promise<string | undefined> {
  const { env, terminal } = invocation;
  let announced: string | undefined;
  while (!(await tryHolding(invocation, work))) {
    const holder = (await readDoorSign(readSettings(Settings, env).DATA_DIR))?.holder;
    if (holder && LASTING_COMMANDS.includes(holder)) return holder;
    if (holder && holder !== announced)
      terminal.progress(`Waiting for "${holder}" to finish with the data folder…`);
    announced = holder;
    await sleep(RETRY_MS, undefined, { signal: terminal.signal });
  }
  return undefined;
}
