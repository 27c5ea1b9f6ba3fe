import {
  addScanItem,
  editScanItem,
  removeScanItem,
  type Box,
  type Category,
  type DetectedItem,
  type GarmentType,
} from '@outfit/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call, errorKey } from '../../services/api';
import { showToast } from '../../services/prompts';
import { useAppDispatch } from '../../store/hooks';
import { loadResult } from '../../store/scans/requests';

interface Edit {
  box?: Box;
  category?: Category;
  type?: GarmentType;
}

export interface BoxEditing {
  selectedId?: string;
  select(id?: string): void;
  /** Where a box is while it is dragged or being saved. */
  draft?: Box;
  setDraft(box?: Box): void;
  busy: boolean;
  add(edit: Edit & { box: Box }): void;
  change(item: DetectedItem, edit: Edit): void;
  remove(item: DetectedItem): void;
}

/** Each change is saved as it is made, and the item's offers follow. */
export function useBoxEditing(id: string): BoxEditing {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [selectedId, select] = useState<string>();
  const [draft, setDraft] = useState<Box>();
  const [busy, setBusy] = useState(false);

  async function save(work: () => Promise<string | undefined>, box?: Box): Promise<void> {
    setDraft(box);
    setBusy(true);
    // Only the step that failed is tried again, or a box would be added twice.
    let saved = work;
    try {
      const itemId = await work();
      saved = async () => itemId;
      await dispatch(loadResult(id));
      select(itemId);
    } catch (error) {
      showToast(t(errorKey(error)), { label: t('common.retry'), onPress: () => void save(saved, box) });
    }
    setDraft(undefined);
    setBusy(false);
  }

  const add: BoxEditing['add'] = (body) =>
    void save(async () => (await call(addScanItem, { params: { id }, body })).id, body.box);

  const change: BoxEditing['change'] = (item, body) =>
    void save(async () => (await call(editScanItem, { params: { id, itemId: item.id }, body })).id, body.box);

  const remove: BoxEditing['remove'] = ({ id: itemId, box, category, type }) =>
    void save(async () => {
      await call(removeScanItem, { params: { id, itemId } });
      showToast(t('wardrobe.deleted'), {
        label: t('common.undo'),
        onPress: () => add({ box, category, type: type ?? undefined }),
      });
      return undefined;
    });

  return { selectedId, select, draft, setDraft, busy, add, change, remove };
}
