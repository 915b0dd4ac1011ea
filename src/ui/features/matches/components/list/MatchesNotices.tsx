import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@ui/shared/components';

import type { MatchesModel } from '../../hooks/useMatchesModel';
import { useMatchText } from '../../hooks/useMatchText';

type MatchesNoticesProps = Pick<
  MatchesModel,
  'backup' | 'watchStatus' | 'inboxProblems' | 'syncFromButton'
>;

/** What currently keeps matches from reaching the phone or the backup. */
export function MatchesNotices({
  backup,
  watchStatus,
  inboxProblems,
  syncFromButton,
}: MatchesNoticesProps): ReactElement {
  const t = useMatchText();
  const navigation = useNavigation();
  return (
    <>
      {inboxProblems.length > 0 && (
        <Banner
          tone="danger"
          icon="file-alert-outline"
          title={t('inbox.banner', { count: inboxProblems.length })}
          action={{ label: t('inbox.review'), onPress: () => navigation.navigate('InboxProblems') }}
        />
      )}
      {watchStatus !== null && watchStatus !== 'installed' && (
        <Banner
          icon="watch"
          title={t(`watch.${watchStatus}`)}
          action={{
            label: t(`watch.${watchStatus}Action`),
            onPress: () => navigation.navigate('WatchSetup'),
          }}
        />
      )}
      {backup.status === 'offline' && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          title={t('sync.offlineTitle')}
          body={t('sync.offlineBody')}
        />
      )}
      {backup.status === 'expired' && (
        <Banner
          icon="account-alert-outline"
          title={t('sync.expiredTitle')}
          body={t('sync.expiredBody')}
          action={{ label: t('common:signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      {backup.status === 'failed' && (
        <Banner
          icon="cloud-alert-outline"
          title={t('sync.failedTitle')}
          body={backup.message}
          action={{ label: t('common:retry'), onPress: syncFromButton }}
        />
      )}
    </>
  );
}
