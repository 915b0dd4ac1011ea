import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@data/hooks';
import { selectSession } from '@data/session/sessionSlice';
import { Button, EmptyState, type IconName } from '@ui/shared/components';

interface SignInPromptProps {
  icon?: IconName;
  title?: string;
  body?: string;
}

export function SignInPrompt({
  icon = 'account-group',
  title,
  body,
}: SignInPromptProps): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const navigation = useNavigation();
  const isExpired = useAppSelector(selectSession).status === 'expired';
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('signIn.title')}
      body={isExpired ? t('signIn.expired') : (body ?? t('signIn.body'))}
    >
      <Button label={t('common:signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
