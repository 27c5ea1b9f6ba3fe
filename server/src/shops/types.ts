/** What the operator says about a feed, because the feed does not. */
export interface FeedSettings {
  currency?: string;
  baseUrl?: string;
  decimal?: '.' | ',';
  encoding?: string;
  /** Our field to the feed's column or element. */
  mapping?: Record<string, string>;
  /** Private hosts, besides the feed's own, that it may link to. */
  allowHosts?: string[];
}

export interface SkipCount {
  reason: string;
  count: number;
  example: string;
}

export interface ImportReport {
  rows: number;
  /** Whether a table's last row ended with a line break. */
  terminated: boolean;
  offered: number;
  embedded: number;
  withdrawn: number;
  skipped: SkipCount[];
}
