import { editTime, RECORD_KINDS, RECORD_SCHEMAS, type RecordKind, type Records } from '@outfit/contract';
import type { RecordStore } from './exchange';
import { type Changes, recordsEdited } from './slice';

export type Draft<Kind extends RecordKind> = Omit<Records[Kind], 'updatedAt'>;
export type Drafts = { [Kind in RecordKind]?: Draft<Kind>[] };

export const deleted = <T extends object>(record: T): T => ({
  ...record,
  deletedAt: new Date().toISOString(),
});

/** Saves the drafts as one step, online or not, and returns the drafts that would undo it. */
export const editRecords =
  (drafts: Drafts) =>
  (dispatch: RecordStore['dispatch'], getState: RecordStore['getState']): Drafts => {
    const changes: Record<string, object[]> = {};
    const undoing: Record<string, object[]> = {};
    for (const kind of RECORD_KINDS) {
      const { entries } = getState().records[kind];
      const ofKind: Draft<RecordKind>[] = drafts[kind] ?? [];
      // Checked here, since one record that the server refuses would hold up all that are sent with it.
      changes[kind] = ofKind.map((draft) =>
        RECORD_SCHEMAS[kind].parse({ ...draft, updatedAt: editTime(entries[draft.id]?.record) }),
      );
      undoing[kind] = ofKind.map((draft) => entries[draft.id]?.record ?? deleted(draft));
    }
    dispatch(recordsEdited(changes as Changes));
    return undoing;
  };
