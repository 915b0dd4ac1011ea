import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupStatus } from '@ui/features/auth';
import {
  ErrorState,
  IconButton,
  Screen,
  Skeleton,
  SkeletonBlock,
  TabHeader,
} from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';

import { AdBannerView } from '../components/AdBannerView';
import { LifetimeTiles } from '../components/LifetimeTiles';
import { PersonalBests } from '../components/PersonalBests';
import { ProfileCard } from '../components/ProfileCard';
import { useAdBanner } from '../hooks/useAdBanner';
import { useProfileModel } from '../hooks/useProfileModel';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const model = useProfileModel();
  const banner = useAdBanner(useIsFocused());
  const settingsButton = (
    <IconButton
      icon="cog-outline"
      label={t('openSettings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen
      isTab
      header={<TabHeader title={t('common:tabs.profile')} actions={settingsButton} />}
      footer={banner && <AdBannerView banner={banner} />}
    >
      {model.profile && (
        <ProfileCard profile={model.profile} onEdit={() => navigation.navigate('EditProfile')} />
      )}
      <BackupStatus />
      {model.state === 'loading' && (
        <Skeleton>
          <SkeletonBlock height={22} width={90} />
          <SkeletonBlock height={164} />
          <SkeletonBlock height={22} width={130} />
          <SkeletonBlock height={244} />
        </Skeleton>
      )}
      {model.state === 'failed' && (
        <ErrorState message={getErrorMessage(model.error)} onRetry={model.retry} />
      )}
      {model.state === 'ready' && (
        <>
          <LifetimeTiles totals={model.stats.totals} />
          <PersonalBests
            bests={model.stats.personalBests}
            onOpenMatch={matchId => navigation.navigate('MatchDetail', { matchId })}
          />
        </>
      )}
    </Screen>
  );
}
