import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorKey } from '../../services/api';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface Props {
  error: unknown;
  onRetry(): void;
}

export function FailureNotice({ error, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice icon="alert-circle-outline" message={t(errorKey(error))}>
      <Button kind="secondary" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
