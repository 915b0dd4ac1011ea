import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RsvpLists } from '@data/api/generated';
import { useAppSelector } from '@data/hooks';
import { selectAccountId } from '@data/session/sessionSlice';
import { AppText, Avatar, Card, Icon } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { formatRank } from '../../format';

const GROUPS = [
  { name: 'going', icon: 'check-circle', color: 'accent' },
  { name: 'waiting', icon: 'timer-sand', color: 'warning' },
  { name: 'maybe', icon: 'help-circle', color: 'warning' },
  { name: 'no', icon: 'close-circle', color: 'danger' },
  { name: 'unanswered', icon: 'dots-horizontal-circle-outline', color: 'secondary' },
] as const;

/** The names under each answer. An answer that nobody gave is left out. */
export function AnswerLists({
  players,
  isOpen,
}: {
  players: RsvpLists;
  isOpen: boolean;
}): ReactElement[] {
  const { t } = useTranslation('teams');
  const viewerId = useAppSelector(selectAccountId);
  const getTitle = (name: keyof RsvpLists): string =>
    t(name === 'unanswered' && !isOpen ? 'answer.unansweredAfterClose' : `answer.${name}`);
  return GROUPS.filter(({ name }) => players[name].length > 0).map(({ name, icon, color }) => (
    <Card key={name}>
      <View style={styles.header}>
        <Icon name={icon} size={20} color={color} />
        <AppText role="heading" aria-level={2} variant="heading" style={styles.fill}>
          {getTitle(name)}
        </AppText>
        <AppText variant="heading" color="secondary">
          {players[name].length}
        </AppText>
      </View>
      <View role="list" aria-label={getTitle(name)} style={styles.list}>
        {players[name].map(({ userId, displayName }, index) => (
          <View key={userId} role="listitem" style={styles.player}>
            <Avatar name={displayName} size={32} />
            <AppText variant={userId === viewerId ? 'bodyStrong' : 'body'} style={styles.fill}>
              {userId === viewerId ? t('you') : displayName}
            </AppText>
            {name === 'waiting' && (
              <AppText variant="caption" color="secondary">
                {formatRank(index + 1)}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  list: { gap: spacing.sm },
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
