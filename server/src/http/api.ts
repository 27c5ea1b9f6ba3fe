import type { Route, RouteRequest } from '@outfit/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

export interface Picture {
  bytes: Uint8Array;
  type: 'image/jpeg' | 'image/webp' | 'image/png';
}

export type Call<R extends Route> = RouteRequest<R> &
  (R extends { public: true } ? unknown : { userId: string }) &
  (R extends { upload: z.ZodObject } ? { image: Buffer } : unknown) & {
    request: FastifyRequest;
    reply: FastifyReply;
    /** For a long poll: gives up the caller's turn, and aborts after `ms`, on a hang-up or at shutdown. */
    wait(ms: number): AbortSignal;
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
  /** The query parameter that makes a request a long poll, whose answer is never repeated to another. */
  waitsWith?: string;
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
