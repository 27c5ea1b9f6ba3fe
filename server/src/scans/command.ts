import { resolve } from 'node:path';
import type { Command } from 'commander';
import { z } from 'zod';
import { defineTask, type RunTask } from '../task';

export const scanTask = defineTask(
  'scan',
  z.object({ photos: z.array(z.object({ file: z.string(), path: z.string() })), json: z.boolean() }),
);

export function addScanCommand(program: Command, run: RunTask): void {
  program
    .command('scan <photos...>')
    .description('find the clothes in photos, and where to buy them')
    .option('--json', 'one line of JSON for each photo', false)
    .action((files: string[], { json }: { json: boolean }) =>
      run(scanTask, { photos: files.map((file) => ({ file, path: resolve(file) })), json }),
    );
}
