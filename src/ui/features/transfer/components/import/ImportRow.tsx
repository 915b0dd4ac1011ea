import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportBatch } from '@data/import/ImportBatch';
import type { ImportItem } from '@data/import/importItem';
import { formatMetric, joinDetails, useMatchText } from '@ui/features/matches';
import { AppText, Card, Icon, IconButton, TouchableCard } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';
import { formatMatchDate } from '@ui/shared/format';
import { spacing } from '@ui/shared/theme';

import { getFileErrorMessage } from '../../errors';
import { IconTile, type IconTileProps } from '../IconTile';
import { SportPicker } from './SportPicker';

const STATUS_TILES: Record<ImportItem['status'], IconTileProps> = {
  queued: { icon: 'file-outline', tone: 'neutral' },
  ready: { icon: 'soccer', tone: 'accent' },
  confirmed: { icon: 'timer-sand', tone: 'neutral' },
  imported: { icon: 'check-bold', tone: 'accent' },
  duplicate: { icon: 'check-all', tone: 'neutral' },
  archive: { icon: 'archive-arrow-down-outline', tone: 'accent' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};

/** FIT names a sport like `american_football`. */
function formatDeviceSport(deviceSport: string): string {
  return deviceSport.replace(/_/g, ' ').toLowerCase();
}

function ItemStatus({ item }: { item: ImportItem }): ReactElement | null {
  const { t } = useTranslation('transfer');
  if (item.status === 'failed') {
    return (
      <AppText variant="caption" color="danger">
        {getFileErrorMessage(item.error)}
      </AppText>
    );
  }
  if (item.status !== 'ready') {
    const color = item.status === 'imported' ? 'accent' : 'secondary';
    return (
      <AppText variant="captionStrong" color={color}>
        {t(`import.status.${item.status}`)}
      </AppText>
    );
  }
  if (item.error) {
    return (
      <AppText variant="caption" color="danger">
        {getErrorMessage(item.error)}
      </AppText>
    );
  }
  if (!item.draft.deviceSport) return null;
  return (
    <AppText variant="caption">
      {t('import.deviceSport', { sport: formatDeviceSport(item.draft.deviceSport) })}
    </AppText>
  );
}

function ItemDescription({ item }: { item: ImportItem }): ReactElement {
  const matchText = useMatchText();
  const session = 'session' in item ? item.session : null;
  return (
    <>
      <IconTile {...STATUS_TILES[item.status]} />
      <View style={styles.texts}>
        <AppText
          variant="heading"
          numberOfLines={session ? 2 : 1}
          ellipsizeMode={session ? 'tail' : 'middle'}
        >
          {session ? formatMatchDate(session, 'dayWithYear') : item.name}
        </AppText>
        {session && (
          <>
            <AppText variant="caption" color="secondary">
              {joinDetails(
                formatMatchDate(session, 'time'),
                formatMetric('durationSec', session.durationSec, matchText),
              )}
            </AppText>
            <AppText variant="caption" color="secondary" numberOfLines={1} ellipsizeMode="middle">
              {item.name}
            </AppText>
          </>
        )}
        <ItemStatus item={item} />
      </View>
    </>
  );
}

interface ImportRowProps {
  item: ImportItem;
  batch: ImportBatch;
  /** False for the only waiting file, whose sport the list's header sets. */
  hasSportPicker: boolean;
}

export const ImportRow = memo(function ImportRow({
  item,
  batch,
  hasSportPicker,
}: ImportRowProps): ReactElement {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const { key, name } = item;

  function openItem(): void {
    if ('matchId' in item) navigation.navigate('MatchDetail', { matchId: item.matchId });
    if (item.status === 'archive') batch.setOpenArchive(item.file);
  }

  if ('matchId' in item || item.status === 'archive') {
    return (
      <TouchableCard onPress={openItem} style={[styles.card, styles.row]}>
        <ItemDescription item={item} />
        <Icon name="chevron-right" color="secondary" />
      </TouchableCard>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ItemDescription item={item} />
        {item.status === 'ready' && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('import.leaveOut', { name })}
            onPress={() => batch.removeItem(key)}
          />
        )}
      </View>
      {item.status === 'ready' && hasSportPicker && (
        <View style={styles.sport}>
          <SportPicker
            scope="row"
            label={t('import.sportOf', { name })}
            value={item.draft.sport}
            onChange={sport => batch.setSport(sport, key)}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, rowGap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  texts: { flex: 1, gap: 2 },
  // Lines up with the texts beside the icon.
  sport: { marginLeft: 40 + spacing.md, marginBottom: -spacing.xs },
});
