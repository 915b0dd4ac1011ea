import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Announcement, Cancellation } from '@data/api/generated';
import { AppText, Avatar, Card, Icon, IconButton, TouchableCard } from '@ui/shared/components';
import { createThemedStyles, radii, spacing, useTheme } from '@ui/shared/theme';

import { formatAge, formatDayAndTime } from '../../format';

interface AnnouncementCardProps {
  announcement: Announcement;
  nowMs: number;
  isOffline: boolean;
  /** Given to admins only. */
  onDelete?: () => void;
}

export function AnnouncementCard({
  announcement,
  nowMs,
  isOffline,
  onDelete,
}: AnnouncementCardProps): ReactElement {
  const { t } = useTranslation('teams');
  const styles = useStyles();
  const { colors } = useTheme();
  const { author, body, createdAt } = announcement;
  return (
    <Card style={styles.announcement}>
      <View style={styles.row}>
        <Avatar name={author.displayName} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{author.displayName}</AppText>
          <AppText variant="caption" color="secondary">
            {formatAge(createdAt, nowMs)}
          </AppText>
        </View>
        {onDelete && (
          <View style={styles.action}>
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              fixedColor={colors.secondary}
              label={t('feed.delete')}
              isDisabled={isOffline}
              onPress={onDelete}
            />
          </View>
        )}
      </View>
      <AppText selectable>{body}</AppText>
    </Card>
  );
}

interface CancellationCardProps {
  cancellation: Cancellation;
  nowMs: number;
  onPress: () => void;
}

export function CancellationCard({
  cancellation,
  nowMs,
  onPress,
}: CancellationCardProps): ReactElement {
  const { t } = useTranslation('teams');
  const styles = useStyles();
  const when = formatDayAndTime(cancellation.startsAt);
  const laterWeekCount = cancellation.occurrenceCount - 1;
  return (
    <TouchableCard onPress={onPress} style={styles.row}>
      <View style={styles.disc}>
        <Icon name="calendar-remove" color="danger" />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {t('feed.cancelled', { title: cancellation.sessionTitle })}
        </AppText>
        <AppText variant="caption">
          {laterWeekCount > 0 ? t('feed.cancelledWeeks', { when, count: laterWeekCount }) : when}
        </AppText>
        <AppText variant="caption" color="secondary">
          {formatAge(cancellation.createdAt, nowMs)}
        </AppText>
      </View>
      <Icon name="chevron-right" color="secondary" />
    </TouchableCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  announcement: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
  action: { marginRight: -spacing.sm },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.dangerSoft,
  },
}));
