import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Environment } from '../../src/settings';
import { codeIn, signInByEmail, type TestUser } from './client';

export const CLI = join(import.meta.dirname, '../../dist/cli.mjs');

export interface Program {
  pid: number;
  stdout: string[];
  stderr: string[];
  /** The exit code, or null after a signal. */
  exited: Promise<number | null>;
  /** Waits for a line of stdout. */
  printed(wanted: (line: string) => boolean): Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ServerProcess extends Program {
  url: string;
  /** With the code that the server prints. */
  signIn(email?: string): Promise<TestUser>;
}

/** The built command line as a process of its own. `launcher` is a command that starts it, such as strace. */
export function startProgram(args: string[], env: Environment, launcher: string[] = []): Program {
  const [file, ...rest] = [...launcher, process.execPath, CLI, ...args];
  const child = spawn(file!, rest, { env: { ...process.env, DATABASE_URL: '', S3_URL: '', ...env } });
  const [stdout = [], stderr = []] = [child.stdout, child.stderr].map((input) => {
    const lines: string[] = [];
    createInterface({ input }).on('line', (line) => lines.push(line));
    return lines;
  });
  let ended = false;
  const exited = once(child, 'close').then(([code]) => {
    ended = true;
    return code as number | null;
  });

  return {
    pid: child.pid!,
    stdout,
    stderr,
    exited,
    async printed(wanted) {
      while (!stdout.some(wanted)) {
        if (ended) throw new Error(`"${args.join(' ')}" ended early:\n${stderr.join('\n')}`);
        await sleep(10);
      }
      return stdout.findLast(wanted)!;
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export async function runProgram(
  args: string[],
  env: Environment,
): Promise<{ code: number | null; stdout: string[]; stderr: string }> {
  const { exited, stdout, stderr } = startProgram(args, env);
  return { code: await exited, stdout, stderr: stderr.join('\n') };
}

export async function startServer(
  env: Environment,
  args: string[] = [],
  launcher?: string[],
): Promise<ServerProcess> {
  const program = startProgram(['serve', '--port', '0', ...args], env, launcher);
  const url = (await program.printed((line) => line.startsWith('Ready at '))).slice('Ready at '.length);
  const readCode = async (email: string) =>
    codeIn([await program.printed((line) => line.includes(email))], email)!;
  return { ...program, url, signIn: (email) => signInByEmail(url, readCode, email) };
}
