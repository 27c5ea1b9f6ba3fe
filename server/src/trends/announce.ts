import { type Department, departmentFor, type Profile } from '@outfit/contract';
import { eq, gt } from 'drizzle-orm';
import { profiles, users } from '../accounts/tables';
import type { Db } from '../db';
import type { Delivery, Message, NotifyAll } from '../notifications';
import type { Terminal } from '../task';
import type { TrendsFor } from './cache';
import type { Trend } from './counting';

const PAGE = 500;

async function* pagesOfUsers(db: Db): AsyncGenerator<{ id: string; profile: Profile | null }[]> {
  let last: string | undefined;
  do {
    const page = await db
      .select({ id: users.id, profile: profiles.profile })
      .from(users)
      .leftJoin(profiles, eq(profiles.userId, users.id))
      .where(last === undefined ? undefined : gt(users.id, last))
      .orderBy(users.id)
      .limit(PAGE);
    yield page;
    last = page[PAGE - 1]?.id;
  } while (last);
}

export async function announceTrends(
  db: Db,
  trendsFor: TrendsFor,
  notifyAll: NotifyAll,
  terminal: Terminal,
): Promise<void> {
  const tally: Record<Delivery | 'nothing', number> = {
    pushed: 0,
    delayed: 0,
    notice: 0,
    off: 0,
    nothing: 0,
  };
  const tops = new Map<Department | undefined, Trend | undefined>();

  for await (const page of pagesOfUsers(db)) {
    terminal.signal.throwIfAborted();
    const messages: Message[] = [];
    for (const { id: userId, profile } of page) {
      const department = departmentFor(profile);
      if (!tops.has(department)) tops.set(department, (await trendsFor(department))[0]);
      const top = tops.get(department);
      if (top) messages.push({ userId, news: { category: 'trends', trendId: top.id } });
      else tally.nothing++;
    }
    for (const delivery of await notifyAll(messages)) tally[delivery]++;
  }
  terminal.result(
    `Pushed: ${tally.pushed}. To be tried again: ${tally.delayed}. Left in the app: ${tally.notice}. ` +
      `Trends off: ${tally.off}. Nothing to tell: ${tally.nothing}.`,
  );
}
