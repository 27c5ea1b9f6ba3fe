import type { Command } from 'commander';
import { z } from 'zod';
import { defineTask, type RunTask } from '../task';

export const announceTask = defineTask('trends notify', z.object({}));

export function addTrendCommands(program: Command, run: RunTask): void {
  program
    .command('trends')
    .description('what is popular and new')
    .command('notify')
    .description('tell the top trend to everybody whose Trends toggle is on')
    .action(() => run(announceTask, {}));
}
