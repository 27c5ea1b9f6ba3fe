import { finished } from 'node:stream';
import type { Route } from '@outfit/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Api, Call, Picture } from './api';
import { ApiError } from './api-error';
import { bearerOf } from './bearer';
import { JSON_LIMITS } from './json-body';
import { Pacer } from './pacer';
import type { RecentAnswers } from './recent-answers';
import { type Turn, Turns } from './turns';
import { readUpload, UPLOAD_LIMITS } from './upload';

type Authenticate = (accessToken: string) => Promise<string | undefined>;

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    /** Set until the handler takes charge of it. */
    turn: Turn | undefined;
  }
  interface FastifyContextConfig {
    contract?: Route;
  }
}

const WRITES_PER_MINUTE = 6000;

export function createApi(fastify: FastifyInstance, authenticate: Authenticate, recent: RecentAnswers): Api {
  const turns = new Turns();
  const pacer = new Pacer();
  const waits = new Set<() => void>();
  fastify.decorateRequest('userId', '').decorateRequest('turn');
  fastify.addHook('preClose', async () => waits.forEach((stop) => stop()));

  async function requireUser(request: FastifyRequest): Promise<void> {
    const token = bearerOf(request);
    const userId = token && (await recent.ownerOf(token, () => authenticate(token)));
    if (!userId) throw new ApiError('unauthorized');
    request.userId = userId;
  }

  async function takeTurn(request: FastifyRequest, reply: FastifyReply, mostBytes: number): Promise<void> {
    const bytes = Math.min(mostBytes, Number(request.headers['content-length'] ?? mostBytes));
    request.turn = await turns.take(request.userId || request.ip, bytes);
    finished(reply.raw, () => request.turn?.end());
    await pacer.next();
  }

  function startWait(reply: FastifyReply, ms: number): AbortSignal {
    const waiting = new AbortController();
    const stop = (): void => waiting.abort();
    const timer = setTimeout(stop, ms);
    waits.add(stop);
    finished(reply.raw, () => {
      stop();
      clearTimeout(timer);
      waits.delete(stop);
    });
    return waiting.signal;
  }

  const route: Api['route'] = (contract, handler, options = {}) => {
    const { method, path, params, query, body, upload, response } = contract;
    const {
      perMinute = method === 'GET' ? undefined : WRITES_PER_MINUTE,
      maxBytes = JSON_LIMITS.bytes,
      waitsWith = '',
    } = options;
    const mostBytes = upload ? UPLOAD_LIMITS.fileSize : body ? maxBytes : 0;
    fastify.route({
      method,
      url: path,
      bodyLimit: maxBytes,
      config: { contract, rateLimit: perMinute === undefined ? false : { max: perMinute } },
      schema: {
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(typeof response === 'object' && { response: { 200: response } }),
      },
      onRequest: contract.public ? [] : [requireUser],
      preParsing: (request, reply) => takeTurn(request, reply, mostBytes),
      async handler(request, reply) {
        // The turn now lasts as long as the work, even if the caller hangs up.
        const { params, query, body, userId, turn } = request;
        request.turn = undefined;
        const wait = (ms: number): AbortSignal => {
          turn?.pass();
          return startWait(reply, ms);
        };
        try {
          const call = {
            params,
            query,
            body,
            userId,
            request,
            reply,
            wait,
            ...(upload && (await readUpload(request, upload))),
          };
          reply.header('cache-control', 'no-store');
          const answer = (): Promise<unknown> => handler(call as unknown as Call<typeof contract>);
          if (method !== 'GET' || typeof response !== 'object' || waitsWith in Object(query)) {
            return sendAnswer(contract, reply, await answer());
          }
          const serialised = async (): Promise<Buffer> =>
            Buffer.from(reply.serialize(await answer()) as string);
          const json = await recent.bodyOf(userId, request.url, serialised);
          return reply.type('application/json; charset=utf-8').send(json);
        } finally {
          // A public write may be a sign-out, of a user whom we do not know.
          if (method !== 'GET' && contract.public) recent.forgetAll();
          else if (method !== 'GET') recent.forget(userId);
          turn?.end();
        }
      },
    });
  };

  return { route, fastify };
}

function sendAnswer(
  { response, public: isPublic }: Route,
  reply: FastifyReply,
  answer: unknown,
): FastifyReply {
  if (reply.sent || response === 'zip') return reply;
  if (!response) return reply.code(204).send();
  if (response !== 'picture') return reply.send(answer);
  const { bytes, type } = answer as Picture;
  if (isPublic) reply.header('cache-control', 'public, max-age=31536000, immutable');
  return reply.type(type).send(bytes);
}
