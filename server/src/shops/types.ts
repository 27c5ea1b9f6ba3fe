import { z } from 'zod';

/** What the operator says about a feed, because the feed does not. */
export const FeedSettings = z.object({
  currency: z.string().optional(),
  baseUrl: z.string().optional(),
  decimal: z.enum(['.', ',']).optional(),
  encoding: z.string().optional(),
  /** Our field to the feed's column or element. */
  mapping: z.record(z.string(), z.string()).optional(),
  /** Private hosts, besides the feed's own, that it may link to. */
  allowHosts: z.array(z.string()).optional(),
});
export type FeedSettings = z.infer<typeof FeedSettings>;

export interface SkipCount {
  reason: string;
  count: number;
  example: string;
}

export interface ImportReport {
  rows: number;
  /** Whether a table's last row ended with a line break. */
  terminated: boolean;
  embedderId: string;
  offered: number;
  embedded: number;
  withdrawn: number;
  skipped: SkipCount[];
}
