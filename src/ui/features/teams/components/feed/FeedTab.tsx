import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedPage, Team } from '@data/api/generated';
import type { PagedResource } from '@data/teams/queries';
import { teamsApi } from '@data/teams/teamsApi';
import { EmptyState } from '@ui/shared/components';

import { useNow } from '../../hooks/useNow';
import { ActionConfirmSheet } from '../ActionConfirmSheet';
import { ResourceFallback } from '../ResourceFallback';
import { ShowMoreButton } from '../ShowMoreButton';
import { AnnouncementCard, CancellationCard } from './FeedCards';

interface FeedTabProps {
  team: Team;
  feed: PagedResource<FeedPage>;
  isOffline: boolean;
}

export function FeedTab({ team, feed, isOffline }: FeedTabProps): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const nowMs = useNow();
  const [deleteAnnouncement] = teamsApi.useDeleteAnnouncementMutation();
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  if (feed.status !== 'ready')
    return <ResourceFallback resource={feed} skeletonHeights={[132, 110, 132]} />;

  const isAdmin = team.role === 'admin';
  const entries = feed.data.flatMap(page => page.items);
  return (
    <>
      {entries.length === 0 && (
        <EmptyState
          icon="bullhorn-outline"
          title={t('feed.emptyTitle')}
          body={t(isAdmin ? 'feed.emptyAdmin' : 'feed.emptyPlayer')}
        />
      )}
      {entries.map(entry =>
        entry.kind === 'announcement' ? (
          <AnnouncementCard
            key={entry.id}
            announcement={entry}
            nowMs={nowMs}
            isOffline={isOffline}
            onDelete={isAdmin ? () => setIdToDelete(entry.id) : undefined}
          />
        ) : (
          <CancellationCard
            key={entry.id}
            cancellation={entry}
            nowMs={nowMs}
            onPress={() =>
              navigation.navigate('SessionDetail', { teamId: team.id, sessionId: entry.sessionId })
            }
          />
        ),
      )}
      <ShowMoreButton list={feed} />
      {idToDelete !== null && (
        <ActionConfirmSheet
          title={t('feed.deleteTitle')}
          body={t('feed.deleteBody')}
          confirmLabel={t('feed.deleteConfirm')}
          successMessage={t('feed.deleted')}
          onConfirm={() =>
            deleteAnnouncement({ teamId: team.id, announcementId: idToDelete }).unwrap()
          }
          onClose={() => setIdToDelete(null)}
        />
      )}
    </>
  );
}
