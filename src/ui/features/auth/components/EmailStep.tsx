import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { emailSchema } from '@data/session/emailSchema';
import { AppText, Button, TextField } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';
import { showErrorToast } from '@ui/shared/errorToast';
import { createThemedStyles, spacing } from '@ui/shared/theme';

import type { EmailStepModel } from '../hooks/useSignInModel';
import { AccountBenefits } from './AccountBenefits';
import { OfflineBanner } from './OfflineBanner';
import { SignInStep } from './SignInStep';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function EmailStep(model: EmailStepModel): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const form = useForm({ resolver, defaultValues: { email: model.initialEmail } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });
  const { isSubmitting } = form.formState;
  const isBlocked = !model.isOnline || isSubmitting || model.busyProvider !== null;

  const submitEmail = form.handleSubmit(({ email }) =>
    model.requestCode(email).catch((error: unknown) => {
      form.setError('email', { type: 'server', message: getErrorMessage(error) });
    }),
  );
  const { error } = fieldState;

  return (
    <SignInStep title={t('email.title')} body={t('email.body')}>
      {!model.isOnline && <OfflineBanner body={t('offline.signIn')} />}
      <TextField
        testID="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        hint={t('email.hint')}
        error={error && (error.type === 'server' ? error.message : t('email.invalid'))}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={isBlocked ? undefined : () => submitEmail()}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={t('email.send')}
        isBusy={isSubmitting}
        isDisabled={isBlocked && !isSubmitting}
        onPress={submitEmail}
      />
      {model.providers.length > 0 && (
        <View style={styles.providers}>
          <View style={styles.separator}>
            <View style={styles.line} />
            <AppText variant="label" color="secondary">
              {t('email.or')}
            </AppText>
            <View style={styles.line} />
          </View>
          {model.providers.map(provider => (
            <Button
              key={provider}
              variant="secondary"
              icon={provider}
              label={t(`email.provider.${provider}`)}
              isBusy={model.busyProvider === provider}
              isDisabled={isBlocked && model.busyProvider !== provider}
              onPress={() => model.signInWithProvider(provider).catch(showErrorToast)}
            />
          ))}
        </View>
      )}
      <AccountBenefits />
    </SignInStep>
  );
}

const useStyles = createThemedStyles(colors => ({
  providers: { gap: spacing.md },
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
