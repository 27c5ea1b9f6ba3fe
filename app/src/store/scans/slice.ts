import type { ErrorCode, Scan, ScanResult, ScanSource, ScanStatus } from '@outfit/contract';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the server still has to be given. A photo lies on the device under the scan's id. */
export type Outgoing = { kind: 'photo' } | { kind: 'link'; url: string } | { kind: 'rescan'; of: string };

export interface ScanEntry {
  id: string;
  source: ScanSource;
  createdAt: string;
  status: ScanStatus;
  errorCode?: ErrorCode | null;
  /** Its photo is still being converted, or was refused. */
  unprepared?: boolean;
  outgoing?: Outgoing;
  /** When the server took it, by the server's clock. */
  storedAt?: string;
  /** The server's revision, once it has been heard. */
  revision?: number;
  itemCount?: number;
  /** The photo on this device; valid only until the app closes. */
  localUri?: string;
}

interface ScansState {
  entries: Record<string, ScanEntry>;
  results: Record<string, ScanResult>;
  /** So that an answer that was already on its way does not bring a scan back. */
  deleted: Record<string, true>;
  /** Where the list goes on: undefined before its first page, null after its last. */
  cursor?: string | null;
}

interface Page {
  scans: (Scan & { itemCount: number })[];
  cursor: string | null;
}

const initialState: ScansState = { entries: {}, results: {}, deleted: {} };

function hear(state: ScansState, scan: Scan, itemCount: number): void {
  const { id, source, createdAt, status, errorCode, revision } = scan;
  // A scan keeps the moment it was taken, however long it waited to be sent.
  state.entries[id] = {
    id,
    source,
    createdAt,
    ...state.entries[id],
    status,
    errorCode,
    revision,
    itemCount,
    storedAt: createdAt,
  };
}

export const isOnServer = (entry: ScanEntry): boolean => !entry.unprepared && !entry.outgoing;
export const isFinished = (status: ScanStatus): boolean => status === 'done' || status === 'no_items';

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    scansAdded(state, { payload }: PayloadAction<ScanEntry[]>) {
      for (const entry of payload) state.entries[entry.id] ??= entry;
    },
    scanChanged(state, { payload }: PayloadAction<Pick<ScanEntry, 'id'> & Partial<ScanEntry>>) {
      const entry = state.entries[payload.id];
      if (entry) Object.assign(entry, payload);
    },
    scansRemoved(state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) {
        delete state.entries[id];
        delete state.results[id];
        state.deleted[id] = true;
      }
    },
    pageReceived(state, { payload }: PayloadAction<Page & { after?: string }>) {
      for (const scan of payload.scans) {
        const known = state.entries[scan.id];
        const isNews = !known || (isOnServer(known) && scan.revision > (known.revision ?? -1));
        if (isNews && !state.deleted[scan.id]) hear(state, scan, scan.itemCount);
      }
      if (payload.after === state.cursor || payload.cursor === null) state.cursor = payload.cursor;
    },
    resultReceived(state, { payload }: PayloadAction<ScanResult>) {
      const known = state.entries[payload.id];
      if (state.deleted[payload.id] || known?.outgoing || payload.revision < (known?.revision ?? -1)) return;
      hear(state, payload, payload.items.length);
      state.results[payload.id] = payload;
    },
    resultRestored(state, { payload }: PayloadAction<ScanResult>) {
      if (state.entries[payload.id]) state.results[payload.id] ??= payload;
    },
  },
  selectors: {
    selectScanEntries: (state) => state.entries,
    selectScanResults: (state) => state.results,
    selectScanCursor: (state) => state.cursor,
    selectScan: (state, id: string): ScanEntry | undefined => state.entries[id],
    selectScanResult: (state, id: string): ScanResult | undefined => state.results[id],
  },
});

export const { scansAdded, scanChanged, scansRemoved, pageReceived, resultReceived, resultRestored } =
  scansSlice.actions;
export const { selectScanEntries, selectScanResults, selectScanCursor, selectScan, selectScanResult } =
  scansSlice.selectors;

/** Newest first. */
export const selectScans = createSelector([selectScanEntries], (entries) =>
  Object.values(entries).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);

export const selectUnsentScanCount = createSelector(
  [selectScans],
  (scans) => scans.filter(({ outgoing }) => outgoing).length,
);
