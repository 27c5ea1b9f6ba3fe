import type { FastifyInstance, FastifyRequest } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Platform } from '../platform';
import { ApiError } from './api-error';
import { hasBearer } from './bearer';

/** A proxy on the same machine also connects from loopback, but says whom for. */
const isFromThisMachine = ({ socket, headers }: FastifyRequest): boolean =>
  /^(::1$|(::ffff:)?127\.)/.test(socket.remoteAddress ?? '') &&
  !headers['x-forwarded-for'] &&
  !headers.forwarded;

/** Counts and logs each request by its route's pattern: addresses may hold sign-in codes or a user's place. */
export function observeRequests(fastify: FastifyInstance, { settings, jobs, database, log }: Platform): void {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from a request to the end of its answer.',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  new Gauge({
    name: 'jobs_waiting',
    help: 'Jobs that no worker has taken yet.',
    labelNames: ['job'],
    registers,
    async collect() {
      this.reset();
      // The other figures matter most when the database is down.
      for (const { name, count } of await jobs.countWaiting().catch(() => [])) this.set({ job: name }, count);
    },
  });
  new Gauge({
    name: 'database_queries_waiting',
    help: 'Queries that wait for a connection.',
    registers,
    collect() {
      this.set(database.pool.waitingCount);
    },
  });

  fastify.addHook('onResponse', ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status };
    durations.observe(labels, elapsedTime / 1000);
    log.info({ ...labels, ms: Math.round(elapsedTime) }, 'request');
    done();
  });

  fastify.get('/metrics', async (request, reply) => {
    const token = settings.METRICS_TOKEN;
    if (!(token ? hasBearer(request, token) : !settings.PUBLIC_URL && isFromThisMachine(request))) {
      throw new ApiError('unauthorized', 'Metrics need the bearer token of METRICS_TOKEN.');
    }
    return reply.type(register.contentType).send(await register.metrics());
  });
}
