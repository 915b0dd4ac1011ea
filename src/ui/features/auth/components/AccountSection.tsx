import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@data/hooks';
import { selectSession } from '@data/session/sessionSlice';
import { ListRow, RowGroup, SectionTitle } from '@ui/shared/components';

import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const session = useAppSelector(selectSession);
  return (
    <>
      <SectionTitle title={t('account.title')} />
      {session.status === 'signedIn' ? (
        <RowGroup>
          <ListRow
            icon="account-check-outline"
            title={t('account.signedIn')}
            subtitle={session.email ?? undefined}
          />
          <SignOutRow />
          <ListRow
            isDestructive
            hasChevron
            icon="account-remove-outline"
            title={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon="login"
            title={t('common:signIn')}
            subtitle={t(
              session.status === 'expired' ? 'backup.expired.body' : 'account.signInSubtitle',
            )}
            onPress={() => navigation.navigate('SignIn')}
          />
        </RowGroup>
      )}
    </>
  );
}
