import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { syncRecords } from '../../store/records';
import { useRequest } from '../../utils/useRequest';
import { Screen } from '../common/Screen';
import { EmptyState, ErrorState, LoadingState } from '../common/States';

/** Stands in for the screen of a record that this device lacks: one that is still on its way, or deleted. */
export function MissingRecord(): ReactElement {
  const { t } = useTranslation();
  const { loading, error, reload } = useRequest(syncRecords);
  return (
    <Screen back>
      {loading ? (
        <LoadingState />
      ) : error ? (
        <ErrorState error={error} onRetry={reload} />
      ) : (
        <EmptyState icon="hanger" title={t('errors.not_found')} />
      )}
    </Screen>
  );
}
