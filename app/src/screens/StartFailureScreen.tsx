import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { EmptyState } from '../components/common/States';
import { signOut } from '../services/account/leaving';
import { showError } from '../services/prompts';
import { useAppStore } from '../store/hooks';

/** The account's data on this device cannot be read. Going on without it would overwrite edits that are not yet sent. */
export function StartFailureScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  return (
    <Screen>
      <EmptyState icon="alert-circle-outline" title={t('common.failed')}>
        <Button label={t('common.retry')} onPress={() => void reloadAppAsync()} />
        <Button
          kind="secondary"
          label={t('settings.signOut')}
          onPress={() => void signOut(store).catch(showError)}
        />
      </EmptyState>
    </Screen>
  );
}
