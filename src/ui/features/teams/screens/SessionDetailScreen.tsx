import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession, useTeam } from '@data/teams/queries';
import { isSessionOpen } from '@data/teams/sessionState';
import { Screen, ScreenHeader } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { OfflineBanner } from '../components/OfflineBanner';
import { ResourceFallback } from '../components/ResourceFallback';
import { AnswerCard } from '../components/schedule/AnswerCard';
import { AnswerLists } from '../components/schedule/AnswerLists';
import { SessionOverview } from '../components/schedule/SessionOverview';
import { SessionMenu } from '../components/schedule/SessionMenu';
import { useNow } from '../hooks/useNow';
import { useRefreshControl } from '../hooks/useRefreshControl';

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>): ReactElement {
  const { t } = useTranslation('teams');
  const resource = useSession(route.params.sessionId);
  const team = useTeam(route.params.teamId);
  const refreshControl = useRefreshControl();
  const nowMs = useNow();

  if (resource.status !== 'ready') {
    return (
      <Screen header={<ScreenHeader title={t('session.title')} />}>
        <ResourceFallback resource={resource} subject="session" skeletonHeights={[170, 100, 240]} />
      </Screen>
    );
  }

  const { data: session, isOffline } = resource;
  const membership = team.status === 'ready' ? team.data : null;
  const isOpen = isSessionOpen(session, nowMs);
  const canManage = membership?.role === 'admin' && isOpen;
  return (
    <Screen
      scrollProps={{ refreshControl }}
      header={
        <ScreenHeader
          title={t('session.title')}
          subtitle={membership?.name}
          actions={canManage && <SessionMenu session={session} isOffline={isOffline} />}
        />
      }
    >
      <OfflineBanner resources={[resource]} hasWrites />
      <SessionOverview session={session} nowMs={nowMs} />
      <AnswerCard session={session} nowMs={nowMs} isOffline={isOffline} />
      <AnswerLists players={session.players} isOpen={isOpen} />
    </Screen>
  );
}
