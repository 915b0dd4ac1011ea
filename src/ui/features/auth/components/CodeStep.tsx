import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CodeField, showToast } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';

import { useSecondsUntil } from '../hooks/useSecondsUntil';
import type { CodeStepModel } from '../hooks/useSignInModel';
import { OfflineBanner } from './OfflineBanner';
import { SignInStep } from './SignInStep';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

export function CodeStep(model: CodeStepModel): ReactElement {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const resendDelaySec = useSecondsUntil(model.sentAtMs + RESEND_DELAY_MS);

  function showError(error: unknown): void {
    setErrorMessage(getErrorMessage(error));
  }

  function submitCode(digits: string): void {
    if (digits.length < CODE_LENGTH) return setErrorMessage(t('code.incomplete'));
    setErrorMessage(undefined);
    model.verifyCode(digits).catch(showError);
  }

  function changeCode(digits: string): void {
    // The mask ignores a seventh digit, which must not use up another of the code's attempts.
    if (digits === code || model.isVerifying) return;
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH && model.isOnline) submitCode(digits);
  }

  function resendCode(): void {
    model.resendCode().then(() => {
      setCode('');
      setErrorMessage(undefined);
      showToast('success', t('code.resent'));
    }, showError);
  }

  return (
    <SignInStep title={t('code.title')} body={t('code.body', { email: model.email })}>
      {!model.isOnline && <OfflineBanner body={t('offline.signIn')} />}
      <CodeField
        label={t('code.label')}
        error={errorMessage}
        value={code}
        onChangeText={changeCode}
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label={t('code.verify')}
        isBusy={model.isVerifying}
        isDisabled={!model.isOnline}
        onPress={() => submitCode(code)}
      />
      <View>
        <Button
          variant="link"
          label={
            resendDelaySec > 0 ? t('code.resendIn', { seconds: resendDelaySec }) : t('code.resend')
          }
          isBusy={model.isResending}
          isDisabled={resendDelaySec > 0 || !model.isOnline || model.isVerifying}
          onPress={resendCode}
        />
        <Button variant="link" label={t('code.changeEmail')} onPress={model.changeEmail} />
      </View>
    </SignInStep>
  );
}
