import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../services/prompts';

/** Asks before a screen with unsaved work is left. Call the result just before leaving on purpose. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowed = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('common.discardChanges'),
      confirmLabel: t('common.discard'),
      destructive: true,
    };
    if (allowed.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => void (allowed.current = true);
}
