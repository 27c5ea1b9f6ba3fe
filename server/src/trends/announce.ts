import type { Command } from 'commander';
import { gt } from 'drizzle-orm';
import pMap from 'p-map';
import { z } from 'zod';
import { users } from '../accounts/tables';
import type { Db } from '../db';
import type { Delivery, Notify } from '../notifications';
import { readShopper } from '../scans/shopper';
import { defineTask, type RunTask, type Terminal } from '../task';
import type { TrendsFor } from './cache';

export const announceTask = defineTask('trends notify', z.object({}));

export function addTrendCommands(program: Command, run: RunTask): void {
  program
    .command('trends')
    .description('what is popular and new')
    .command('notify')
    .description('tell the top trend to everybody whose Trends toggle is on')
    .action(() => run(announceTask, {}));
}

const PAGE = 500;

async function* everyUser(db: Db): AsyncGenerator<string> {
  for (let last: string | undefined; ;) {
    const after = last === undefined ? undefined : gt(users.id, last);
    const page = await db.select({ id: users.id }).from(users).where(after).orderBy(users.id).limit(PAGE);
    yield* page.map(({ id }) => id);
    if (page.length < PAGE) return;
    last = page[PAGE - 1].id;
  }
}

export async function announceTrends(
  db: Db,
  trendsFor: TrendsFor,
  notify: Notify,
  terminal: Terminal,
): Promise<void> {
  const tally: Record<Delivery | 'nothing', number> = {
    pushed: 0,
    delayed: 0,
    notice: 0,
    off: 0,
    nothing: 0,
  };

  async function tell(userId: string): Promise<void> {
    const [top] = await trendsFor((await readShopper(db, userId)).department);
    const outcome = top ? await notify(userId, { category: 'trends', trendId: top.id }) : 'nothing';
    tally[outcome]++;
  }

  await pMap(everyUser(db), tell, { concurrency: 8, signal: terminal.signal });
  terminal.result(
    `Pushed: ${tally.pushed}. To be tried again: ${tally.delayed}. Left in the app: ${tally.notice}. ` +
      `Trends off: ${tally.off}. Nothing to tell: ${tally.nothing}.`,
  );
}
