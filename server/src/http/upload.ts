import { once } from 'node:events';
import { finished } from 'node:stream';
import { PHOTO_LIMITS } from '@outfit/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from './api-error';

export const UPLOAD_LIMITS = {
  fileSize: PHOTO_LIMITS.bytes,
  files: 1,
  fields: 30,
  fieldSize: 16_384,
  parts: 31,
};

const photoTooLarge = (): ApiError =>
  new ApiError('photo_too_large', `The photo is larger than ${PHOTO_LIMITS.bytes / 2 ** 20} MB.`);

async function readParts(request: FastifyRequest): Promise<{ fields: Map<string, unknown>; image?: Buffer }> {
  const fields = new Map<string, unknown>();
  let image: Buffer | undefined;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
      continue;
    }
    // toBuffer() waits for the end of a file that is past the limit, and does not always notice that it was.
    const bytes = await Promise.race([part.toBuffer(), once(part.file, 'limit').then(() => undefined)]);
    if (part.file.truncated) throw photoTooLarge();
    if (part.fieldname === 'image') image = bytes;
  }
  return { fields, image };
}

export async function readUpload(
  request: FastifyRequest,
  schema: z.ZodObject,
): Promise<{ upload: unknown; image: Buffer }> {
  if (!request.isMultipart()) throw new ApiError('invalid_request', 'Send the photo as multipart/form-data.');
  const mostBytes = UPLOAD_LIMITS.fileSize + UPLOAD_LIMITS.fields * UPLOAD_LIMITS.fieldSize;
  if (Number(request.headers['content-length']) > mostBytes) throw photoTooLarge();

  // The parser would wait for ever on a connection that was lost before it began.
  const hungUp = new Promise<never>((_, reject) => finished(request.raw, (error) => error && reject(error)));
  const { fields, image } = await Promise.race([readParts(request), hungUp]).catch(
    (error: NodeJS.ErrnoException) => {
      if (error instanceof ApiError || error.code === 'FST_REQ_FILE_TOO_LARGE') throw photoTooLarge();
      throw new ApiError('invalid_request', `The upload cannot be read: ${error.message}`);
    },
  );
  if (!image) throw new ApiError('invalid_request', 'The upload has no file named "image".');
  const upload = schema.safeParse(Object.fromEntries(fields));
  if (!upload.success) throw new ApiError('invalid_request', z.prettifyError(upload.error));
  return { upload: upload.data, image };
}
