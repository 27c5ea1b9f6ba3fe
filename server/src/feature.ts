import type { Api } from './http/api';
import type { JobHandler } from './jobs';
import type { TaskHandler } from './task';

/** What a feature adds to the program. Making one does no work: every command makes them all. */
export interface Feature {
  routes?(api: Api): void;
  /** Run by `serve` and `worker`. */
  jobs?: JobHandler[];
  tasks?: TaskHandler[];
  /** Whatever must be done before the first scan. */
  prepare?(): Promise<void>;
  /** The id of the user whom an access token stands for. */
  authenticate?(accessToken: string): Promise<string | undefined>;
  /** The feature's share of "export my data", as JSON. */
  exportAccount?(userId: string): Promise<Record<string, unknown>>;
  /** Lines for the operator, each naming a setting that is unset and what it would add. */
  notSetUp?: string[];
  close?(): Promise<void>;
}
