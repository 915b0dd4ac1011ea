import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeamSession } from '@data/api/generated';
import { countFreeSlots, isSessionOpen } from '@data/teams/sessionState';
import { AppText, Card, Icon, Pill, Touchable } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { formatNearDay, formatRank, formatTime, joinParts } from '../../format';
import { AvatarStack } from '../AvatarStack';
import { DateTile } from '../DateTile';
import { RsvpControl } from './RsvpControl';

function CapacityPill({ session }: { session: TeamSession }): ReactElement | null {
  const { t } = useTranslation('teams');
  const freeSlotCount = countFreeSlots(session);
  const { waiting } = session.counts;
  if (freeSlotCount === null) return null;
  if (freeSlotCount > 0) return <Pill label={t('session.freeSlots', { count: freeSlotCount })} />;
  return (
    <Pill
      tone="warning"
      label={waiting > 0 ? t('session.fullWithQueue', { count: waiting }) : t('session.full')}
    />
  );
}

function Attendance({ session, isOpen }: { session: TeamSession; isOpen: boolean }): ReactElement {
  const { t } = useTranslation('teams');
  const { going, unanswered } = session.counts;
  const progress =
    unanswered > 0 ? t('session.unanswered', { count: unanswered }) : t('session.allAnswered');
  return (
    <View style={styles.attendance}>
      <AvatarStack players={session.goingPreview} />
      <AppText variant="caption" color="secondary" style={styles.progress}>
        {isOpen ? progress : t('session.pastGoingCount', { count: going })}
      </AppText>
      {isOpen && <CapacityPill session={session} />}
    </View>
  );
}

interface SessionCardProps {
  session: TeamSession;
  nowMs: number;
  isOffline: boolean;
  onPress: () => void;
}

export function SessionCard({
  session,
  nowMs,
  isOffline,
  onPress,
}: SessionCardProps): ReactElement {
  const { t } = useTranslation('teams');
  const { title, startsAt, location, cancelled, viewerWaitingPosition } = session;
  const isOpen = isSessionOpen(session, nowMs);
  return (
    <Card>
      <Touchable onPress={onPress} style={styles.summary}>
        <View style={styles.row}>
          <DateTile instant={startsAt} isMuted={!isOpen} />
          <View style={styles.titles}>
            <AppText
              variant="heading"
              color={cancelled ? 'secondary' : 'text'}
              style={cancelled && styles.cancelled}
            >
              {title}
            </AppText>
            <AppText variant="caption" color={cancelled ? 'danger' : 'secondary'}>
              {cancelled
                ? t('session.cancelled')
                : joinParts(formatNearDay(startsAt, nowMs), formatTime(startsAt), location)}
            </AppText>
          </View>
          <Icon name="chevron-right" color="secondary" />
        </View>
        {!cancelled && <Attendance session={session} isOpen={isOpen} />}
      </Touchable>
      {isOpen && <RsvpControl session={session} isOffline={isOffline} />}
      {isOpen && viewerWaitingPosition !== null && (
        <AppText variant="captionStrong" color="warning" align="center">
          {t('session.waitingPosition', { rank: formatRank(viewerWaitingPosition) })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  cancelled: { textDecorationLine: 'line-through' },
  attendance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  progress: { flexGrow: 1, flexShrink: 1 },
});
