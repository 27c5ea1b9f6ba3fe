import { resolve } from 'node:path';
import type { Command } from 'commander';
import { z } from 'zod';
import { defineTask, type RunTask } from '../task';

export const backupTask = defineTask('backup', z.object({ path: z.string() }));
export const restoreTask = defineTask('restore', z.object({ path: z.string(), replace: z.boolean() }));

export function addBackupCommands(program: Command, run: RunTask): void {
  program
    .command('backup <file>')
    .description('save the database and every picture in one file')
    .action((file: string) => run(backupTask, { path: resolve(file) }));
  program
    .command('restore <file>')
    .description('load a backup')
    .option('--replace', 'lose the accounts and shops that are already there', false)
    .action((file: string, { replace }: { replace: boolean }) =>
      run(restoreTask, { path: resolve(file), replace }),
    );
}
