import { RECORD_KINDS, type RecordKind, type Records } from '@outfit/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Entry<Kind extends RecordKind = RecordKind> {
  record: Records[Kind];
  /** Edited here, and not yet answered by the server. */
  unsent: boolean;
}

export interface Shelf<Kind extends RecordKind = RecordKind> {
  entries: Record<string, Entry<Kind>>;
  /** Unset until the server has been asked once. */
  cursor?: string;
}

export type RecordsState = { [Kind in RecordKind]: Shelf<Kind> };
export type Changes = { [Kind in RecordKind]?: Records[Kind][] };

type Batch<More> = PayloadAction<{ kind: RecordKind; records: Records[RecordKind][] } & More>;

const initialState: RecordsState = {
  wardrobe: { entries: {} },
  stylebooks: { entries: {} },
  plans: { entries: {} },
};

/**
 * Only the server merges. A device keeps an edit until the server has answered it, and otherwise
 * takes whatever the server says, so the two cannot disagree about who won.
 */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsLoaded: (_, { payload }: PayloadAction<RecordsState>) => payload,

    recordsEdited(state, { payload }: PayloadAction<Changes>) {
      for (const kind of RECORD_KINDS) {
        const { entries }: Shelf = state[kind];
        for (const record of payload[kind] ?? []) entries[record.id] = { record, unsent: true };
      }
    },

    /** `sent` holds the `updatedAt` of each edit that went out; a record edited again since stays unsent. */
    editsAnswered(state, { payload: { kind, records, sent } }: Batch<{ sent: Record<string, string> }>) {
      const { entries }: Shelf = state[kind];
      for (const record of records) {
        if (entries[record.id]?.record.updatedAt === sent[record.id])
          entries[record.id] = { record, unsent: false };
      }
    },

    changesPulled(state, { payload: { kind, records, cursor } }: Batch<{ cursor: string }>) {
      const shelf: Shelf = state[kind];
      for (const record of records) {
        if (!shelf.entries[record.id]?.unsent) shelf.entries[record.id] = { record, unsent: false };
      }
      shelf.cursor = cursor;
    },
  },
});

export const { recordsLoaded, recordsEdited, editsAnswered, changesPulled } = recordsSlice.actions;

export const unsentOf = ({ entries }: Shelf): Records[RecordKind][] =>
  Object.values(entries).flatMap(({ record, unsent }) => (unsent ? [record] : []));
