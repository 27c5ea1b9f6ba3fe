import { route } from '@outfit/contract';
import { z } from 'zod';
import type { Platform } from '../platform';
import type { Api } from './api';
import { ApiError } from './api-error';

const getHealth = route({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 once scans can run',
  public: true,
  response: z.object({ status: z.literal('ok') }),
});

export function serveHealth(api: Api, { database }: Platform, isReady: () => boolean): void {
  api.route(getHealth, async () => {
    if (!isReady()) throw new ApiError('unavailable', 'The models are still loading.');
    await database.pool.query('select 1');
    return { status: 'ok' as const };
  });
}
