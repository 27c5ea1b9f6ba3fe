import type { Route, RouteRequest } from '@outfit/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { ApiError } from './api-error';
import { bearerOf } from './bearer';
import { readUpload } from './upload';

export interface Picture {
  bytes: Uint8Array;
  type: 'image/jpeg' | 'image/webp' | 'image/png';
}

export type Call<R extends Route> = RouteRequest<R> &
  (R extends { public: true } ? unknown : { userId: string }) &
  (R extends { upload: z.ZodObject } ? { image: Buffer } : unknown) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

type Answer<R extends Route> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : R['response'] extends 'picture'
    ? Picture
    : unknown;

export interface RouteOptions {
  /** Calls by one user, or from one address on a public route. */
  perMinute?: number;
  /** Of a JSON body; 1 MB unless given. */
  maxBytes?: number;
}

export interface Api {
  /** Checks the token, validates the request, and validates and describes the answer. */
  route<R extends Route>(
    route: R,
    handler: (call: Call<R>) => Promise<Answer<R>>,
    options?: RouteOptions,
  ): void;
  /** For what the contract cannot describe, such as a redirect. Nothing is checked for you. */
  fastify: FastifyInstance;
}

export type Authenticate = (accessToken: string) => Promise<string | undefined>;

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
  interface FastifyContextConfig {
    contract?: Route;
  }
}

const WRITES_PER_MINUTE = 3000;

export function createApi(fastify: FastifyInstance, authenticate: Authenticate): Api {
  fastify.decorateRequest('userId', '');

  async function requireUser(request: FastifyRequest): Promise<void> {
    const token = bearerOf(request);
    const userId = token && (await authenticate(token));
    if (!userId) throw new ApiError('unauthorized');
    request.userId = userId;
  }

  const route: Api['route'] = (contract, handler, options = {}) => {
    const { method, path, params, query, body, upload, response } = contract;
    const { perMinute = method === 'GET' ? undefined : WRITES_PER_MINUTE, maxBytes } = options;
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
      async handler(request, reply) {
        const { params, query, body, userId } = request;
        const call = {
          params,
          query,
          body,
          userId,
          request,
          reply,
          ...(upload && (await readUpload(request, upload))),
        };
        reply.header('cache-control', 'no-store');
        const answer = await handler(call as unknown as Call<typeof contract>);
        if (reply.sent) return reply;
        if (!response) return reply.code(204).send();
        if (response !== 'picture') return answer;
        const { bytes, type } = answer as Picture;
        if (contract.public) reply.header('cache-control', 'public, max-age=31536000, immutable');
        return reply.type(type).send(bytes);
      },
    });
  };

  return { route, fastify };
}
