import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '@ui/shared/components';

import { SignInPrompt } from '../components/SignInPrompt';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader title={t('tabs.team')} />}>
      <SignInPrompt />
    </Screen>
  );
}
