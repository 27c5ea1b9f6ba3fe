import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answersAsOurServer, parseServerAddress, switchServer } from '../../services/account/connect';
import { showError } from '../../services/prompts';
import { serverAddress } from '../../services/serverAddress';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Text } from '../common/Text';

export function ServerForm({ onConnected }: { onConnected?(): void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(serverAddress);
  const [status, setStatus] = useState<'checking' | 'notFound'>();

  async function connect(): Promise<void> {
    setStatus('checking');
    const address = parseServerAddress(typed);
    if (!address || !(await answersAsOurServer(address))) return setStatus('notFound');
    await switchServer(address).then(onConnected, showError);
    setStatus(undefined);
  }

  return (
    <>
      <Text color="muted">{t('signIn.server.hint')}</Text>
      <Field
        label={t('signIn.server.address')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => void connect()}
        error={status === 'notFound' ? t('signIn.server.notFound') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('signIn.server.connect')}
        busy={status === 'checking'}
        onPress={() => void connect()}
      />
    </>
  );
}
