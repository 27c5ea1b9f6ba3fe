import { z } from 'zod';
import { defineTask } from '../task';
import { FeedSettings } from './types';

const acceptSmaller = z.boolean().optional();

/** `source` is an absolute path or an address. */
export const addShopTask = defineTask(
  'shop add',
  z.object({
    source: z.string(),
    name: z.string().optional(),
    settings: FeedSettings.default({}),
    acceptSmaller,
  }),
);
export const refreshShopsTask = defineTask(
  'shop refresh',
  z.object({ shop: z.string().optional(), acceptSmaller }),
);
export const removeShopTask = defineTask('shop remove', z.object({ shop: z.string() }));
export const listShopsTask = defineTask('shop list', z.object({ json: z.boolean().optional() }));
