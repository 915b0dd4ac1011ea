import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeamSession } from '@data/api/generated';
import { AppText, Icon, type IconName } from '@ui/shared/components';
import { pitchColors, radii, spacing } from '@ui/shared/theme';

import { formatDate, formatNearDay, formatTime } from '../../format';

function DetailRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={20} fixedColor={pitchColors.secondary} />
      <AppText selectable style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

/** The title, start, location, repetition and capacity of a session. */
export function SessionOverview({
  session,
  nowMs,
}: {
  session: TeamSession;
  nowMs: number;
}): ReactElement {
  const { t } = useTranslation('teams');
  const { title, startsAt, location, seriesId, playerLimit, counts } = session;
  return (
    <View style={styles.card}>
      <AppText role="heading" aria-level={2} variant="title" style={styles.text}>
        {title}
      </AppText>
      <View style={styles.start}>
        <View style={styles.day}>
          <AppText variant="label" style={styles.secondary}>
            {formatNearDay(startsAt, nowMs) ?? format(startsAt, 'EEEE')}
          </AppText>
          <AppText variant="figureLarge" style={styles.text}>
            {formatDate(startsAt, nowMs, 'shortDay')}
          </AppText>
        </View>
        <View>
          <AppText variant="label" style={styles.secondary}>
            {t('sessionForm.kickOff')}
          </AppText>
          <AppText variant="figureLarge" style={styles.text}>
            {formatTime(startsAt)}
          </AppText>
        </View>
      </View>
      {location !== null && <DetailRow icon="map-marker-outline" text={location} />}
      {seriesId !== null && <DetailRow icon="repeat" text={t('session.weekly')} />}
      {playerLimit !== null && (
        <DetailRow
          icon="account-multiple-outline"
          text={t('session.takenSlots', { goingCount: counts.going, count: playerLimit })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: pitchColors.grass,
  },
  start: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: pitchColors.panel,
  },
  day: { flexGrow: 1 },
  text: { color: pitchColors.text },
  secondary: { color: pitchColors.secondary },
  detail: { flexDirection: 'row', gap: spacing.sm },
  detailText: { flex: 1, color: pitchColors.text },
});
