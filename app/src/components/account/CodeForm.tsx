import { EmailCode } from '@outfit/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { signIn } from '../../services/account/signIn';
import { errorKey, RequestError } from '../../services/api';
import { showToast } from '../../services/prompts';
import { withLatinDigits } from '../../utils/digits';
import { useAttempt } from '../../utils/useAttempt';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { FailureNotice } from './FailureNotice';

interface Props {
  email: string;
  onResend(): Promise<void>;
}

export function CodeForm({ email, onResend }: Props): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const attempt = useAttempt();
  const refused = attempt.error instanceof RequestError && attempt.error.status === 401;
  const submit = (digits: string): void =>
    void attempt.run(() => signIn({ provider: 'email', email, code: digits }));

  function type(typed: string): void {
    // A pasted code often brings spaces or words with it.
    const digits = withLatinDigits(typed).replace(/\D/g, '').slice(0, 6);
    setCode(digits);
    if (digits !== code && EmailCode.safeParse(digits).success) submit(digits);
  }

  async function resend(): Promise<void> {
    await onResend();
    setCode('');
    showToast(t('signIn.resent'));
  }

  return (
    <>
      <Field
        label={t('signIn.code')}
        value={code}
        onChangeText={type}
        error={refused ? t(errorKey(attempt.error)) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <FailureNotice error={!refused && attempt.error} onRetry={attempt.retry} />
      <Button
        label={t(refused ? 'common.retry' : 'common.continue')}
        busy={attempt.busy}
        disabled={!EmailCode.safeParse(code).success}
        onPress={() => submit(code)}
      />
      <Button
        kind="plain"
        label={t('signIn.resend')}
        disabled={attempt.busy}
        onPress={() => void attempt.run(resend)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
