import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@ui/features/teams';
import { Screen, TabHeader } from '@ui/shared/components';

export function RankingsScreen(): ReactElement {
  const { t } = useTranslation(['rankings', 'common']);
  return (
    <Screen isTab header={<TabHeader title={t('common:tabs.rankings')} />}>
      <SignInPrompt icon="trophy" title={t('signIn.title')} body={t('signIn.body')} />
    </Screen>
  );
}
