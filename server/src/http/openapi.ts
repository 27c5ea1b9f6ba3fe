import swagger from '@fastify/swagger';
import { ErrorBody, type Route } from '@outfit/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const bytes = z.string().meta({ format: 'binary' });

function successOf({ response }: Route): object {
  if (!response) return { 204: z.null().describe('Done') };
  if (response === 'picture')
    return { 200: { description: 'The picture', content: { 'image/*': { schema: bytes } } } };
  if (response === 'zip')
    return { 200: { description: 'The archive', content: { 'application/zip': { schema: bytes } } } };
  return { 200: response };
}

function describe(route: Route, schema: FastifySchema): FastifySchema {
  return {
    ...schema,
    summary: route.summary,
    security: route.public ? [] : [{ accessToken: [] }],
    response: { ...successOf(route), default: ErrorBody },
    ...(route.upload && { consumes: ['multipart/form-data'], body: route.upload.extend({ image: bytes }) }),
  };
}

/** Describes, at /openapi.json, each contract route that is registered after this. */
export async function serveOpenApi(fastify: FastifyInstance): Promise<void> {
  await fastify.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ai Outfit Finder', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const route = document.route.config?.contract;
      if (!route) return { url: document.url, schema: { hide: true } };
      return jsonSchemaTransform({ ...document, schema: describe(route, document.schema) });
    },
  });
  fastify.get('/openapi.json', async () => fastify.swagger());
}
