import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, CodeField, Screen, ScreenHeader } from '@ui/shared/components';
import { formatClock } from '@ui/shared/format';
import type { ScreenProps } from '@ui/shared/navigation';

import { FormFooter } from '../components/FormFooter';
import { useJoinTeamModel } from '../hooks/useJoinTeamModel';
import { getInitialSubTab } from '../initialSubTab';

const SECONDS_PER_HOUR = 3600;

function LockoutBanner({ remainingSec }: { remainingSec: number }): ReactElement {
  const { t } = useTranslation('teams');
  const remaining =
    remainingSec < SECONDS_PER_HOUR
      ? formatClock(remainingSec)
      : t('join.lockedHours', { count: Math.round(remainingSec / SECONDS_PER_HOUR) });
  return (
    <Banner
      icon="lock-clock"
      title={t('join.lockedTitle')}
      body={t('join.lockedBody', { remaining })}
    />
  );
}

export function JoinTeamScreen({ navigation }: ScreenProps<'JoinTeam'>): ReactElement {
  const { t } = useTranslation('teams');
  const model = useJoinTeamModel(team => {
    if (!navigation.isFocused()) return;
    navigation.replace('TeamDetail', { teamId: team.id, subTab: getInitialSubTab(team) });
  });
  const isLocked = model.lockoutRemainingSec > 0;

  return (
    <Screen
      header={<ScreenHeader title={t('join.title')} />}
      footer={
        <FormFooter
          label={t('join.submit')}
          isBusy={model.isBusy}
          isDisabled={isLocked}
          error={model.error}
          onSubmit={model.submit}
        />
      }
    >
      <AppText color="secondary">{t('join.intro')}</AppText>
      <CodeField
        autoFocus
        label={t('join.code')}
        value={model.code}
        error={model.codeError}
        onChangeText={model.changeCode}
        onSubmitEditing={isLocked ? undefined : model.submit}
      />
      {isLocked && <LockoutBanner remainingSec={model.lockoutRemainingSec} />}
    </Screen>
  );
}
