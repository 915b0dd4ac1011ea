import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NextSession, Team } from '@data/api/generated';
import { AppText, Avatar, Divider, Icon, Pill, TouchableCard } from '@ui/shared/components';
import { useIsLargeText } from '@ui/shared/hooks/useIsLargeText';
import { spacing } from '@ui/shared/theme';

import { formatDate, formatNearDay, formatTime, joinParts } from '../format';
import { useNow } from '../hooks/useNow';

function AnswerPill({ session }: { session: NextSession }): ReactElement {
  const { t } = useTranslation('teams');
  const { viewerAnswer, viewerWaitingPosition } = session;
  if (viewerAnswer === null) return <Pill tone="warning" label={t('list.answerNeeded')} />;
  if (viewerWaitingPosition !== null)
    return <Pill tone="neutral" icon="timer-sand" label={t('answer.waiting')} />;
  if (viewerAnswer === 'going') return <Pill icon="check" label={t('answer.going')} />;
  return <Pill tone="neutral" label={t(`answer.${viewerAnswer}`)} />;
}

function NextSessionRow({ session }: { session: NextSession }): ReactElement {
  const { t } = useTranslation('teams');
  const nowMs = useNow();
  const isLargeText = useIsLargeText();
  const { startsAt } = session;
  const day = formatNearDay(startsAt, nowMs) ?? formatDate(startsAt, nowMs, 'day');
  return (
    <View style={[styles.row, styles.wrapping]}>
      <View style={[styles.session, isLargeText && styles.fullWidth]}>
        <AppText variant="label" color="secondary">
          {t('list.nextSession')}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {session.title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {joinParts(day, formatTime(startsAt))}
        </AppText>
      </View>
      <AnswerPill session={session} />
    </View>
  );
}

export function TeamCard({ team, onPress }: { team: Team; onPress: () => void }): ReactElement {
  const { t } = useTranslation('teams');
  const isLargeText = useIsLargeText();
  return (
    <TouchableCard onPress={onPress}>
      <View style={styles.row}>
        {!isLargeText && <Avatar name={team.name} size={52} />}
        <View style={styles.titles}>
          <AppText variant="title">{team.name}</AppText>
          <AppText variant="caption" color="secondary">
            {joinParts(
              t('players', { count: team.memberCount }),
              team.role === 'admin' && t('admin'),
            )}
          </AppText>
        </View>
        <Icon name="chevron-right" color="secondary" />
      </View>
      <Divider />
      {team.nextSession ? (
        <NextSessionRow session={team.nextSession} />
      ) : (
        <AppText variant="caption" color="secondary">
          {t('list.noSession')}
        </AppText>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrapping: { flexWrap: 'wrap' },
  titles: { flex: 1, gap: 2 },
  session: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 2 },
  fullWidth: { flexBasis: '100%' },
});
