import { createHash, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

type WithHeaders = Pick<IncomingMessage, 'headers'>;

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

export const bearerOf = ({ headers }: WithHeaders): string | undefined =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

export const hasBearer = (request: WithHeaders, secret: string): boolean =>
  timingSafeEqual(digest(bearerOf(request) ?? ''), digest(secret));
