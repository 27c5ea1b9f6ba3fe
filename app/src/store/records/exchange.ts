import { RECORD_KINDS, type RecordKind, type Records } from '@outfit/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import { changesPulled, editsAnswered, type RecordsState, unsentOf } from './slice';

type Batch = Records[RecordKind][];

export interface RecordServer {
  push(kind: RecordKind, records: Batch): Promise<{ records: Batch }>;
  pull(kind: RecordKind, since?: string): Promise<{ records: Batch; cursor: string; more: boolean }>;
}

export interface RecordStore {
  getState(): { records: RecordsState };
  dispatch(action: UnknownAction): unknown;
}

/** Keeps a batch of the largest possible records under the server's limit of bytes. */
const BATCH_SIZES: Record<RecordKind, number> = { wardrobe: 200, stylebooks: 15, plans: 500 };

async function pushEdits(store: RecordStore, server: RecordServer, kind: RecordKind): Promise<void> {
  const waiting = unsentOf(store.getState().records[kind]);
  while (waiting.length > 0) {
    const batch = waiting.splice(0, BATCH_SIZES[kind]);
    const { records } = await server.push(kind, batch);
    const sent = Object.fromEntries(batch.map(({ id, updatedAt }) => [id, updatedAt]));
    store.dispatch(editsAnswered({ kind, records, sent }));
  }
}

async function pullChanges(store: RecordStore, server: RecordServer, kind: RecordKind): Promise<void> {
  for (let more = true; more;) {
    const page = await server.pull(kind, store.getState().records[kind].cursor);
    store.dispatch(changesPulled({ kind, records: page.records, cursor: page.cursor }));
    more = page.more;
  }
}

/** Sends every edit, then takes every change. Run one at a time; after a failure, running it again loses nothing. */
export async function exchangeRecords(store: RecordStore, server: RecordServer): Promise<void> {
  try {
    for (const kind of RECORD_KINDS) await pushEdits(store, server, kind);
  } finally {
    // An edit that the server refuses must not cut this device off from the others.
    for (const kind of RECORD_KINDS) await pullChanges(store, server, kind);
  }
}
