import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Database, Db } from '../db';
import type { Job, JobHandler, JobOptions } from './job';

export { defineJob, type Job, type JobHandler } from './job';

export interface EnqueueOptions {
  /** The job then exists only if this transaction commits. */
  tx?: Db;
  /** Higher goes first. */
  priority?: number;
  startAfter?: Date;
}

export interface Jobs {
  /** Returns the job's id. */
  enqueue<Data extends object>(job: Job<Data>, data: Data, options?: EnqueueOptions): Promise<string>;
  cancel(job: Pick<Job<object>, 'name'>, id: string, tx: Db): Promise<void>;
  /** Makes the queues exist, so that any process can enqueue. */
  register(handlers: JobHandler[]): Promise<void>;
  /** Runs the registered jobs in this process, until `close`. */
  work(): Promise<void>;
  /** Those that are due. */
  countWaiting(): Promise<{ name: string; count: number }[]>;
  close(): Promise<void>;
}

// New jobs are announced at once; one query this often finds retries, delayed jobs and lost signals.
const POLL_MS = 2000;
const PLAN_MS = 60_000;
const DUE = `state < 'active' and start_after < now()`;

const topicOf = (name: string): string => `job:${name}`;

function throughTransaction(tx: Db): PgBoss.Db {
  return {
    executeSql(text, values) {
      const parts = text.split(/\$(\d+)/);
      const chunks = parts.map((part, i) =>
        i % 2 ? sql.param(values[Number(part) - 1] ?? null) : sql.raw(part),
      );
      return tx.execute(sql.join(chunks));
    },
  };
}

export async function openJobs(
  { db, pool, signals, embedded }: Database,
  onError: (error: unknown, job?: string) => void,
): Promise<Jobs> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    // This is how soon a dead worker's jobs are noticed; the embedded database has no other workers.
    maintenanceIntervalSeconds: embedded ? 120 : 5,
    // Its schedules skip a run that falls while no process is up, as a laptop's would every night.
    schedule: false,
    deleteAfterDays: 1,
  });
  boss.on('error', onError);
  await boss.start();

  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const loops: Promise<void>[] = [];
  let registered: JobHandler[] = [];

  async function runOne(handler: JobHandler, job: PgBoss.JobWithMetadata<object>): Promise<void> {
    try {
      await handler.run(job.data, stopping.signal, job.retryCount >= job.retryLimit);
      await boss.deleteJob(handler.name, job.id);
    } catch (error) {
      onError(error, handler.name);
      await boss.fail(handler.name, job.id).catch(onError);
    }
  }

  async function enqueue(
    { name, retries = 3, timeoutSeconds = 900 }: JobOptions & { name: string },
    data: object,
    { tx = db, ...options }: EnqueueOptions = {},
  ): Promise<string> {
    const id = await boss.send(name, data, {
      ...options,
      retryLimit: retries,
      retryDelay: 1,
      retryBackoff: true,
      expireInSeconds: timeoutSeconds,
      db: throughTransaction(tx),
    });
    if (!id) throw new Error(`No feature handles the job "${name}".`);
    if (!options.startAfter) await signals.send(tx, topicOf(name));
    return id;
  }

  async function queuesWhere(condition: string): Promise<string[]> {
    const { rows } = await pool.query<{ name: string }>(
      `select name from pgboss.queue where exists (select from pgboss.job where name = queue.name and ${condition})`,
    );
    return rows.map(({ name }) => name);
  }

  async function wakeForDueJobs(): Promise<void> {
    for (const name of await queuesWhere(DUE)) signals.deliver(topicOf(name));
  }

  /** Each recurring job's next run waits in its queue, and so outlives this process. */
  async function planRecurringJobs(): Promise<void> {
    const planned = await queuesWhere(`state < 'active'`);
    for (const handler of registered) {
      if (!handler.everyMinutes || planned.includes(handler.name)) continue;
      await enqueue(handler, {}, { startAfter: new Date(Date.now() + handler.everyMinutes * 60_000) });
    }
  }

  async function repeat(step: () => Promise<void>, everyMs: number): Promise<void> {
    // A database that is down has already been reported by its connection.
    do await step().catch(() => {});
    while (await sleep(everyMs, true, { signal: stopping.signal }).catch(() => false));
  }

  async function workOn(handler: JobHandler): Promise<void> {
    const next = async (): Promise<PgBoss.JobWithMetadata<object> | undefined> =>
      (await boss.fetch<object>(handler.name, { includeMetadata: true }))[0];
    for (;;) {
      const job = await signals.waitFor(topicOf(handler.name), next, { stop: stopping.signal });
      if (!job) return;
      await runOne(handler, job);
    }
  }

  return {
    enqueue,

    async cancel({ name }, id, tx) {
      await boss.deleteJob(name, id, { db: throughTransaction(tx) });
    },

    async register(handlers) {
      registered = handlers;
      const existing = new Set((await boss.getQueues()).map(({ name }) => name));
      for (const { name } of handlers.filter((handler) => !existing.has(handler.name)))
        await boss.createQueue(name);
    },

    async work() {
      // Nobody else can hold the embedded database, so a job that is active now died with its process.
      if (embedded) {
        await pool.query(
          `update pgboss.job set state = 'retry' where state = 'active' and retry_count < retry_limit`,
        );
      }
      loops.push(repeat(wakeForDueJobs, POLL_MS), repeat(planRecurringJobs, PLAN_MS));
      for (const handler of registered)
        loops.push(...Array.from({ length: handler.concurrency ?? 1 }, () => workOn(handler)));
    },

    async countWaiting() {
      const { rows } = await pool.query<{ name: string; count: number }>(
        `select name, count(*)::int as count from pgboss.job where ${DUE} group by name`,
      );
      return rows;
    },

    async close() {
      stopping.abort();
      await Promise.all(loops);
      await boss.stop({ graceful: false });
    },
  };
}
