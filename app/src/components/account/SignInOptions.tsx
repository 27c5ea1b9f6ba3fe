import { zodResolver } from '@hookform/resolvers/zod';
import { getSignInOptions, type Provider, sendEmailCode } from '@outfit/contract';
import { type ReactElement, useCallback } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInWith } from '../../services/account/signIn';
import { call } from '../../services/api';
import { useAttempt } from '../../utils/useAttempt';
import { useRequest } from '../../utils/useRequest';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import type { IconName } from '../common/Icon';
import { FailureNotice } from './FailureNotice';

interface Props {
  initialEmail: string;
  onEmail(email: string): Promise<void>;
}

const PROVIDERS: Record<Provider, { name: string; icon: IconName }> = {
  apple: { name: 'Apple', icon: 'apple' },
  google: { name: 'Google', icon: 'google' },
};

export function SignInOptions({ initialEmail, onEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const options = useRequest(
    useCallback((signal: AbortSignal) => call(getSignInOptions, {}, { signal }), []),
  );
  const attempt = useAttempt();
  const form = useForm({ resolver: zodResolver(sendEmailCode.body), defaultValues: { email: initialEmail } });
  const submit = form.handleSubmit(({ email }) => attempt.run(() => onEmail(email)));

  return (
    <>
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <Field
            label={t('signIn.email')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submit()}
            error={fieldState.error && t('signIn.emailInvalid')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      <Button label={t('signIn.sendCode')} busy={form.formState.isSubmitting} onPress={() => void submit()} />
      <FailureNotice
        error={attempt.error ?? options.error}
        onRetry={attempt.error ? attempt.retry : options.reload}
      />
      {options.data?.providers.map((provider) => (
        <Button
          key={provider}
          kind="secondary"
          icon={PROVIDERS[provider].icon}
          label={t('signIn.withProvider', { provider: PROVIDERS[provider].name })}
          disabled={attempt.busy}
          onPress={() => void attempt.run(() => signInWith(provider))}
        />
      ))}
    </>
  );
}
