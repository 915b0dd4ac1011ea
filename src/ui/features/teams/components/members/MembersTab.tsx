import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, Team } from '@data/api/generated';
import { useAppSelector } from '@data/hooks';
import { selectAccountId } from '@data/session/sessionSlice';
import { MAX_MEMBER_COUNT } from '@data/teams/forms';
import type { Resource } from '@data/teams/resources';
import { teamsApi } from '@data/teams/teamsApi';
import {
  ActionSheet,
  AppText,
  Avatar,
  IconButton,
  ListRow,
  RowGroup,
  showToast,
  type SheetAction,
} from '@ui/shared/components';
import { showErrorToast } from '@ui/shared/errorToast';
import { useIsLargeText } from '@ui/shared/hooks/useIsLargeText';

import { formatDate, joinParts } from '../../format';
import { useNow } from '../../hooks/useNow';
import { ActionConfirmSheet } from '../ActionConfirmSheet';
import { ResourceFallback } from '../ResourceFallback';

/** The creator manages everyone else. Another admin manages players only. */
function canManage(team: Team, member: Member): boolean {
  return team.isCreator ? !member.isCreator : team.role === 'admin' && member.role === 'player';
}

/** The creator, then admins, then players, each by name. */
function compareMembers(a: Member, b: Member): number {
  return (
    Number(b.isCreator) - Number(a.isCreator) ||
    a.role.localeCompare(b.role) ||
    a.displayName.localeCompare(b.displayName)
  );
}

function MemberMenu({
  team,
  member,
  isOffline,
}: {
  team: Team;
  member: Member;
  isOffline: boolean;
}): ReactElement {
  const { t } = useTranslation('teams');
  const [changeMemberRole] = teamsApi.useChangeMemberRoleMutation();
  const [removeMember] = teamsApi.useRemoveMemberMutation();
  const [sheet, setSheet] = useState<'menu' | 'remove' | null>(null);
  const target = { teamId: team.id, userId: member.userId };
  const names = { name: member.displayName };
  const isAdmin = member.role === 'admin';

  function toggleRole(): void {
    changeMemberRole({ ...target, roleChange: { role: isAdmin ? 'player' : 'admin' } })
      .unwrap()
      .then(
        () => showToast('success', t(isAdmin ? 'members.demoted' : 'members.promoted', names)),
        showErrorToast,
      );
  }

  const roleAction: SheetAction = isAdmin
    ? { title: t('members.demote'), icon: 'shield-off-outline', onPress: toggleRole }
    : {
        title: t('members.promote'),
        subtitle: t('members.promoteHint'),
        icon: 'shield-account-outline',
        onPress: toggleRole,
      };
  const removeAction: SheetAction = {
    title: t('members.remove'),
    icon: 'account-remove-outline',
    isDestructive: true,
    onPress: () => setSheet('remove'),
  };

  return (
    <>
      <IconButton
        variant="plain"
        icon="dots-horizontal"
        label={t('members.manage', names)}
        isDisabled={isOffline}
        onPress={() => setSheet('menu')}
      />
      <ActionSheet
        isVisible={sheet === 'menu'}
        title={member.displayName}
        actions={team.isCreator ? [roleAction, removeAction] : [removeAction]}
        onClose={() => setSheet(null)}
      />
      {sheet === 'remove' && (
        <ActionConfirmSheet
          title={t('members.removeTitle', names)}
          body={t('members.removeBody')}
          confirmLabel={t('members.removeConfirm')}
          successMessage={t('members.removed', names)}
          onConfirm={() => removeMember(target).unwrap()}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

interface MembersTabProps {
  team: Team;
  members: Resource<Member[]>;
  isOffline: boolean;
}

export function MembersTab({ team, members, isOffline }: MembersTabProps): ReactElement {
  const { t } = useTranslation('teams');
  const viewerId = useAppSelector(selectAccountId);
  const nowMs = useNow();
  const isLargeText = useIsLargeText();
  if (members.status !== 'ready')
    return <ResourceFallback resource={members} skeletonHeights={[366]} />;

  return (
    <>
      <RowGroup>
        {[...members.data].sort(compareMembers).map(member => (
          <ListRow
            key={member.userId}
            leading={!isLargeText && <Avatar name={member.displayName} />}
            title={
              member.userId === viewerId
                ? t('members.yourName', { name: member.displayName })
                : member.displayName
            }
            subtitle={joinParts(
              member.role === 'admin' && t(member.isCreator ? 'creator' : 'admin'),
              t('members.joined', { date: formatDate(member.joinedAt, nowMs, 'shortDay') }),
            )}
            trailing={
              canManage(team, member) && (
                <MemberMenu team={team} member={member} isOffline={isOffline} />
              )
            }
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="secondary" align="center">
        {t('members.count', { count: members.data.length, max: MAX_MEMBER_COUNT })}
      </AppText>
    </>
  );
}
