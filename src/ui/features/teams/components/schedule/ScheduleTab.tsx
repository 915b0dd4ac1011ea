import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SessionPage, SessionPeriod, Team } from '@data/api/generated';
import { useSessions, type PagedResource } from '@data/teams/queries';
import { truncateCancelledRuns } from '@data/teams/sessionState';
import { ChipGroup, EmptyState } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { useNow } from '../../hooks/useNow';
import { MonthSections } from '../MonthSections';
import { ResourceFallback } from '../ResourceFallback';
import { ShowMoreButton } from '../ShowMoreButton';
import { SessionCard } from './SessionCard';

const PERIODS: SessionPeriod[] = ['upcoming', 'past'];

interface SessionListProps {
  sessions: PagedResource<SessionPage>;
  isOffline: boolean;
  emptyState: ReactElement;
}

function SessionList({ sessions, isOffline, emptyState }: SessionListProps): ReactElement {
  const navigation = useNavigation();
  const nowMs = useNow();
  if (sessions.status !== 'ready')
    return <ResourceFallback resource={sessions} skeletonHeights={[186, 186]} />;
  const items = truncateCancelledRuns(sessions.data.flatMap(page => page.items));
  if (items.length === 0) return emptyState;
  return (
    <>
      <MonthSections
        items={items}
        nowMs={nowMs}
        getInstant={session => session.startsAt}
        renderItem={session => (
          <SessionCard
            session={session}
            nowMs={nowMs}
            isOffline={isOffline}
            onPress={() =>
              navigation.navigate('SessionDetail', {
                teamId: session.teamId,
                sessionId: session.id,
              })
            }
          />
        )}
      />
      <ShowMoreButton list={sessions} />
    </>
  );
}

interface ScheduleTabProps {
  team: Team;
  isOffline: boolean;
}

export function ScheduleTab({ team, isOffline }: ScheduleTabProps): ReactElement {
  const { t } = useTranslation('teams');
  const [period, setPeriod] = useState<SessionPeriod>('upcoming');
  const sessions = useSessions({ teamId: team.id, period });
  const emptyState =
    period === 'past' ? (
      <EmptyState
        icon="history"
        title={t('schedule.emptyPastTitle')}
        body={t('schedule.emptyPastBody')}
      />
    ) : (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('schedule.emptyTitle')}
        body={t(team.role === 'admin' ? 'schedule.emptyAdmin' : 'schedule.emptyPlayer')}
      />
    );
  return (
    <>
      <View style={styles.periods}>
        <ChipGroup
          label={t('schedule.period')}
          options={PERIODS.map(value => ({ value, label: t(`schedule.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <SessionList sessions={sessions} isOffline={isOffline} emptyState={emptyState} />
    </>
  );
}

const styles = StyleSheet.create({
  periods: { marginVertical: -spacing.xs },
});
