import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type { ErrorBody } from '@outfit/contract';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Service } from '../service';

import { ApiError, toApiError } from './api-error';
import { createApi } from './create-api';
import { serveHealth } from './health';
import { parseJsonBodies } from './json-body';
import { observeRequests } from './metrics';
import { serveOpenApi } from './openapi';
import { RecentAnswers } from './recent-answers';
import { UPLOAD_LIMITS } from './upload';
import { serveWebApp } from './web-app';

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  workerSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  frameAncestors: ["'none'"],
};

export async function createHttpServer({ platform, features, isReady }: Service): Promise<FastifyInstance> {
  const { settings, log } = platform;

  function sendError(thrown: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { status, code, message, retryAfterSeconds } = toApiError(thrown);
    if (status >= 500 && !(thrown instanceof ApiError)) {
      log.error({ err: thrown, method: request.method, route: request.routeOptions.url }, 'A request failed');
    }
    if (status === 429 || status === 503) reply.header('retry-after', Math.ceil(retryAfterSeconds));
    if (status === 401) reply.header('www-authenticate', 'Bearer');
    void reply
      .code(status)
      .type('application/json')
      .send({ code, message } satisfies ErrorBody);
  }

  const fastify = Fastify({
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: 120_000,
    forceCloseConnections: 'idle',
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  fastify.setValidatorCompiler(validatorCompiler);
  fastify.setSerializerCompiler(serializerCompiler);
  fastify.setErrorHandler(sendError);
  parseJsonBodies(fastify);
  observeRequests(fastify, platform);
  fastify.setNotFoundHandler((request, reply) => sendError(new ApiError('not_found'), request, reply));

  // Built once: Fastify's own plugin rebuilds it for every request, a tenth of a quick read's time.
  const addSecurityHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // Apple's and Google's sign-in windows report back to their opener.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: settings.PUBLIC_URL?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
  fastify.addHook('onRequest', (request, reply, done) =>
    addSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await fastify.register(rateLimit, {
    global: false,
    timeWindow: 60_000,
    keyGenerator: (request) => request.userId || request.ip,
    errorResponseBuilder: (_, { ttl }) => new ApiError('rate_limited', undefined, ttl / 1000),
  });
  await fastify.register(multipart, { limits: UPLOAD_LIMITS });
  await serveOpenApi(fastify);
  await serveWebApp(fastify, settings.WEB_DIR);

  const accounts = features.find((feature) => feature.authenticate);
  const recent = new RecentAnswers(platform.database.embedded);
  platform.signals.onChange(
    (userId) => recent.forget(userId),
    () => recent.forgetAll(),
  );
  const api = createApi(fastify, async (token) => accounts?.authenticate?.(token), recent);
  serveHealth(api, platform, isReady);
  for (const feature of features) feature.routes?.(api);
  return fastify;
}
