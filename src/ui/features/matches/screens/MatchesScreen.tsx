import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import type { MatchListItem } from '@data/matches/matchQueries';
import {
  Banner,
  IconButton,
  Screen,
  screenStyles,
  TabHeader,
  type IconName,
} from '@ui/shared/components';
import { spacing, useTheme } from '@ui/shared/theme';

import { FormCard } from '../components/list/FormCard';
import { MatchesNotices } from '../components/list/MatchesNotices';
import { MatchListCell } from '../components/list/MatchListCell';
import { MatchListPlaceholder } from '../components/list/MatchListPlaceholder';
import { useMatchesModel, type BackupState } from '../hooks/useMatchesModel';
import { useMatchText } from '../hooks/useMatchText';

const SYNC_ICONS: Record<BackupState['status'], IconName> = {
  signedOut: 'sync',
  expired: 'sync',
  offline: 'cloud-off-outline',
  syncing: 'cloud-sync-outline',
  synced: 'cloud-check-outline',
  failed: 'cloud-alert-outline',
};

export function MatchesScreen(): ReactElement {
  const t = useMatchText();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const model = useMatchesModel();
  const { list, backup, form } = model;
  const { matches = [], failure, loadNextPage } = list.status === 'ready' ? list : {};

  const openMatch = useCallback(
    (matchId: string) => navigation.navigate('MatchDetail', { matchId }),
    [navigation],
  );

  function renderMatch({ item, index }: ListRenderItemInfo<MatchListItem>): ReactElement {
    return (
      <MatchListCell
        match={item}
        newerMatch={matches[index - 1]}
        bestMetrics={model.personalBests.get(item.id)}
        showsSyncState={backup.status !== 'signedOut'}
        onPress={openMatch}
      />
    );
  }

  const actions = (
    <>
      <IconButton
        icon={SYNC_ICONS[backup.status]}
        label={t(`sync.button.${backup.status}`)}
        onPress={model.syncFromButton}
      />
      <IconButton
        icon="tray-arrow-down"
        label={t('list.importButton')}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );

  return (
    <Screen
      isTab
      hasOwnList
      header={<TabHeader title={t('common:tabs.matches')} actions={actions} />}
    >
      <FlatList
        testID="match-list"
        data={matches}
        renderItem={renderMatch}
        onEndReached={loadNextPage}
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={[screenStyles.content, styles.content]}
        refreshControl={
          <RefreshControl
            refreshing={model.isPulling}
            onRefresh={model.syncFromPull}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <MatchesNotices {...model} />
            {form && matches.length > 0 && <FormCard {...form} />}
          </View>
        }
        ListEmptyComponent={<MatchListPlaceholder list={list} />}
        ListFooterComponent={
          failure && (
            <View style={styles.footer}>
              <Banner
                tone="danger"
                icon="alert-circle-outline"
                title={failure.message}
                action={{ label: t('common:retry'), onPress: failure.retry }}
              />
            </View>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A `gap` would make the list misjudge the height of the rows that it has unmounted.
  content: { gap: 0 },
  header: { gap: spacing.md },
  footer: { paddingTop: spacing.md },
});
