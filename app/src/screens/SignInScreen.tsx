import { sendEmailCode } from '@outfit/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeForm } from '../components/account/CodeForm';
import { ServerForm } from '../components/account/ServerForm';
import { ServerLink } from '../components/account/ServerLink';
import { SignInOptions } from '../components/account/SignInOptions';
import { WelcomePicture } from '../components/account/WelcomePicture';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { KeptShareNotice } from '../components/scan/KeptShareNotice';
import { currentLanguage } from '../i18n';
import { call } from '../services/api';
import { useServerAddress } from '../services/serverAddress';
import { space } from '../styles/theme';
import { useSystemBack } from '../utils/useSystemBack';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const address = useServerAddress();
  const [email, setEmail] = useState('');
  const [delivery, setDelivery] = useState<'mail' | 'terminal'>();

  const stepBack = (): void => setDelivery(undefined);
  useSystemBack(delivery !== undefined && stepBack);

  async function sendCode(to: string): Promise<void> {
    const sent = await call(sendEmailCode, { body: { email: to, language: currentLanguage() } });
    setEmail(to);
    setDelivery(sent.delivery);
  }

  if (delivery) {
    return (
      <Screen scroll title={t('signIn.codeTitle')} back={stepBack}>
        <View style={styles.column}>
          <Text color="muted">{t(`signIn.sentTo.${delivery}`, { email })}</Text>
          <CodeForm email={email} onResend={() => sendCode(email)} />
        </View>
      </Screen>
    );
  }

  return (
    <Screen scroll>
      <View style={[styles.column, styles.centred]}>
        <Text variant="strong" centered>
          {t('common.appName')}
        </Text>
        <WelcomePicture />
        <View style={styles.words}>
          <Text variant="title" role="heading" centered>
            {t('signIn.title')}
          </Text>
          <Text color="muted" centered>
            {t('signIn.intro')}
          </Text>
        </View>
        <KeptShareNotice />
        {address ? (
          <>
            <SignInOptions key={address} initialEmail={email} onEmail={sendCode} />
            <ServerLink address={address} />
          </>
        ) : (
          <ServerForm />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.md },
  centred: { flexGrow: 1, justifyContent: 'center' },
  words: { gap: space.xs, marginVertical: space.sm },
});
