import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sharesAwaitSignIn } from '../../services/shares/inbox';
import { useSignal } from '../../utils/signal';
import { Notice } from '../common/Notice';

export function KeptShareNotice(): ReactElement | null {
  const { t } = useTranslation();
  return useSignal(sharesAwaitSignIn) ? <Notice icon="image-outline" message={t('scan.shareKept')} /> : null;
}
