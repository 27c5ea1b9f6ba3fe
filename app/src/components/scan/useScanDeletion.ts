import { useTranslation } from 'react-i18next';
import { confirm, showError } from '../../services/prompts';
import { useAppDispatch } from '../../store/hooks';
import { deleteScans } from '../../store/scans/requests';

/** Asks first, since the server keeps no copy to restore. `onDeleted` runs only when all are gone. */
export function useScanDeletion(onDeleted: () => void): (ids: string[]) => Promise<void> {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  return async (ids) => {
    const title = t(ids.length === 1 ? 'scan.deleteOne' : 'scan.deleteQuestion');
    if (await confirm({ title, confirmLabel: t('common.delete'), destructive: true }))
      await dispatch(deleteScans(ids)).then(onDeleted, showError);
  };
}
