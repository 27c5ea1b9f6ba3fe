import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error';

export const JSON_LIMITS = { bytes: 2 ** 20, depth: 32 };

/** Looks at the text, so that a body that is too deep is never built. */
export function isTooDeep(json: string): boolean {
  let depth = 0;
  let inString = false;
  for (let i = 0; i < json.length; i++) {
    const character = json[i];
    if (character === '"') inString = !inString;
    else if (inString) i += Number(character === '\\');
    else if (character === '}' || character === ']') depth--;
    else if ((character === '{' || character === '[') && ++depth > JSON_LIMITS.depth) return true;
  }
  return false;
}

export function parseJsonBodies(fastify: FastifyInstance): void {
  const parse = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Many clients name the type even when they send nothing.
    if (body === '') done(null, undefined);
    else if (isTooDeep(body))
      done(new ApiError('invalid_request', `JSON may be nested ${JSON_LIMITS.depth} deep at most.`));
    else void parse(request, body, done);
  });
}
