import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';

import type { PagedResource } from '@data/teams/queries';
import { OfflineBanner, ResourceFallback, useRefreshControl } from '@ui/features/teams';
import { AppText, Card, EmptyState, Field } from '@ui/shared/components';
import { createThemedStyles, radii, spacing, useTheme } from '@ui/shared/theme';

import { RankingRow, type RankingEntry } from './RankingRow';

/**
 * Own entries further down than this are repeated above the list. A phone shows fewer rows than
 * this, so an entry and its copy are never on screen together.
 */
const LEADING_ROW_COUNT = 10;

interface RankingListProps {
  subject: 'players' | 'teams';
  resource: PagedResource<unknown>;
  entries: RankingEntry[];
  /** The viewer or their teams, whichever page they are on. */
  ownEntries: RankingEntry[];
  /** Says what it takes to be ranked. */
  notice: ReactNode;
}

export function RankingList({
  subject,
  resource,
  entries,
  ownEntries,
  notice,
}: RankingListProps): ReactElement {
  const { t } = useTranslation('rankings');
  const styles = useStyles();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl();
  const leadingOwnCount = entries.slice(0, LEADING_ROW_COUNT).filter(entry => entry.isOwn).length;
  const trailingOwnEntries = ownEntries.slice(leadingOwnCount);

  function fetchNextPage(): void {
    if (resource.hasNextPage && !resource.isFetchingNextPage) resource.fetchNextPage();
  }

  return (
    <FlatList
      data={entries}
      // Teams of other players have no id, and an entry can move between pages.
      keyExtractor={(_entry, index) => String(index)}
      initialNumToRender={12}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onEndReached={fetchNextPage}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === entries.length - 1 && styles.lastCell,
          ]}
        >
          <RankingRow entry={item} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner resources={[resource]} />
          {notice}
          {trailingOwnEntries.length > 0 && (
            <Field
              label={
                subject === 'players'
                  ? t('yourPosition')
                  : t('yourTeams', { count: trailingOwnEntries.length })
              }
            >
              <Card style={styles.ownEntries}>
                {trailingOwnEntries.map((entry, index) => (
                  <RankingRow key={index} entry={entry} />
                ))}
              </Card>
            </Field>
          )}
          {/* Gives the content above it a gap, and takes no room when there is none. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        resource.status === 'ready' ? (
          <EmptyState
            icon="trophy-outline"
            title={t(`${subject}.emptyTitle`)}
            body={t(`${subject}.emptyBody`)}
          />
        ) : (
          <ResourceFallback resource={resource} skeletonHeights={[66, 66, 66, 66, 66, 66]} />
        )
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        resource.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('loadingMore')} color={colors.accent} />
        ) : entries.length > 0 ? (
          <AppText variant="caption" color="secondary" align="center">
            {t(`${subject}.footnote`)}
          </AppText>
        ) : null
      }
    />
  );
}

const CARD_PADDING = 6;

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  ownEntries: { gap: spacing.xs, padding: CARD_PADDING },
  cell: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    paddingTop: CARD_PADDING,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    paddingBottom: CARD_PADDING,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  footer: { paddingTop: spacing.md },
}));
