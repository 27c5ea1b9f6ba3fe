import { connectLink } from '@outfit/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ServerForm } from './ServerForm';

/** In the phone app, changes the server. In a phone's browser, which the QR code opens, hands this server to the app. */
export function ServerLink({ address }: { address: string }): ReactElement | null {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const close = (): void => setEditing(false);

  if (Platform.OS === 'web') {
    if (!/Android|iPhone|iPad/.test(navigator.userAgent)) return null;
    return (
      <Button
        kind="plain"
        icon="cellphone"
        label={t('signIn.openApp')}
        onPress={() => location.assign(connectLink(address))}
      />
    );
  }
  return (
    <>
      <Button
        kind="plain"
        icon="server"
        label={address}
        accessibilityHint={t('signIn.server.title')}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <Sheet title={t('signIn.server.title')} onClose={close}>
          <ServerForm onConnected={close} />
        </Sheet>
      )}
    </>
  );
}
