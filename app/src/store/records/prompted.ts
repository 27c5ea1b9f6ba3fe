import type { AppThunk, RootState } from '..';
import { i18n } from '../../i18n';
import { counted } from '../../i18n/format';
import { confirm, showToast } from '../../services/prompts';
import { selectUserId } from '../deviceSlice';
import { type Drafts, editRecords } from './edits';
import type { Removal } from './removal';

/** Saves the drafts, and says so with a way back. */
export const editWithUndo =
  (drafts: Drafts, message: string): AppThunk =>
  (dispatch, getState) => {
    const userId = selectUserId(getState());
    const undoing = dispatch(editRecords(drafts));
    showToast(message, {
      label: i18n.t('common.undo'),
      onPress: () => selectUserId(getState()) === userId && dispatch(editRecords(undoing)),
    });
  };

/** Asks first if looks or plans are affected. Resolves to whether it was deleted. */
export const deleteWithUndo =
  (removalIn: (state: RootState) => Removal): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { looks, plans } = removalIn(getState());
    const affected = [
      looks > 0 && i18n.t('wardrobe.looksAffected', counted(looks)),
      plans > 0 && i18n.t('wardrobe.plansAffected', counted(plans)),
    ].filter(Boolean);
    const question = {
      title: i18n.t('wardrobe.deleteInUse'),
      message: affected.join('\n'),
      confirmLabel: i18n.t('common.delete'),
      destructive: true,
    };
    if (affected.length > 0 && !(await confirm(question))) return false;
    // Worked out again, since a sync may have come in while the question was open.
    dispatch(editWithUndo(removalIn(getState()).drafts, i18n.t('wardrobe.deleted')));
    return true;
  };
