import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '@data/api/generated';
import { useAppDispatch } from '@data/hooks';
import { exitTeam } from '@data/teams/commands';
import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '@ui/shared/components';

import { ActionConfirmSheet } from './ActionConfirmSheet';
import { RenameTeamSheet } from './RenameTeamSheet';

interface TeamMenuProps {
  team: Team;
  /** Whether leaving would leave other members without an admin. */
  isLastAdmin: boolean;
  isOffline: boolean;
  onShowMembers: () => void;
}

type Sheet = 'menu' | 'rename' | 'leave' | 'lastAdmin' | 'delete';

export function TeamMenu({
  team,
  isLastAdmin,
  isOffline,
  onShowMembers,
}: TeamMenuProps): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const names = { team: team.name };

  async function exit(request: 'leaveTeam' | 'deleteTeam'): Promise<void> {
    await dispatch(exitTeam(team.id, request));
    navigation.navigate('Tabs', { screen: 'Team' }, { pop: true });
  }

  const actions: (SheetAction | false)[] = [
    team.role === 'admin' && {
      title: t('menu.rename'),
      icon: 'pencil-outline',
      onPress: () => setSheet('rename'),
    },
    {
      title: t('menu.leave'),
      icon: 'logout',
      isDestructive: true,
      onPress: () => setSheet(isLastAdmin ? 'lastAdmin' : 'leave'),
    },
    team.isCreator && {
      title: t('menu.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('menu.open')}
        isDisabled={isOffline}
        onPress={() => setSheet('menu')}
      />
      <ActionSheet
        isVisible={sheet === 'menu'}
        title={team.name}
        actions={actions.filter(action => action !== false)}
        onClose={closeSheet}
      />
      {sheet === 'rename' && <RenameTeamSheet team={team} onClose={closeSheet} />}
      {sheet === 'leave' && (
        <ActionConfirmSheet
          title={t('menu.leaveTitle', names)}
          body={t(team.memberCount === 1 ? 'menu.leaveAloneBody' : 'menu.leaveBody')}
          confirmLabel={t('menu.leave')}
          successMessage={t('menu.left', names)}
          onConfirm={() => exit('leaveTeam')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'delete' && (
        <ActionConfirmSheet
          title={t('menu.deleteTitle', names)}
          body={t('menu.deleteBody')}
          confirmLabel={t('menu.delete')}
          successMessage={t('menu.deleted', names)}
          onConfirm={() => exit('deleteTeam')}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isVisible={sheet === 'lastAdmin'}
        isDestructive={false}
        title={t('menu.lastAdminTitle')}
        body={t('menu.lastAdminBody')}
        confirmLabel={t('menu.lastAdminAction')}
        onClose={closeSheet}
        onConfirm={() => {
          closeSheet();
          onShowMembers();
        }}
      />
    </>
  );
}
