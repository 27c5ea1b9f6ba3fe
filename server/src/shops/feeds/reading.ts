import type { Web } from '../../web';
import type { FeedSettings } from '../types';
import { type FeedText, openDocument } from './document';
import type { FeedRow } from './row';

export interface Reading {
  settings: FeedSettings;
  web: Web;
  signal?: AbortSignal;
  /** Told how a table ended, which is the only sign that one was cut in its last column. */
  onTableEnd?(endsWithLineBreak: boolean): void;
}

export type RowsOf = (text: FeedText) => AsyncIterable<FeedRow>;

export const MOST_PAGES = 20_000;

export const open = (source: string | URL, { web, settings, signal }: Reading): Promise<FeedText> =>
  openDocument(source, web, settings.encoding, signal);
