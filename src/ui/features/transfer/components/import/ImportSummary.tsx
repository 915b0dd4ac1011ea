import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@ui/features/matches';
import { AppText } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import type { ImportModel } from '../../hooks/useImportModel';
import { SportPicker } from './SportPicker';

/** The question or the result above the list of files. */
export function ImportSummary({
  phase,
  batch,
}: Pick<ImportModel, 'phase' | 'batch'>): ReactElement | null {
  const { t } = useTranslation('transfer');
  if (phase.status === 'review') {
    return (
      <View style={styles.summary}>
        <AppText role="heading" aria-level={2} variant="title">
          {t('import.reviewTitle', { count: phase.readyCount })}
        </AppText>
        <AppText color="secondary" style={styles.question}>
          {t('import.reviewBody')}
        </AppText>
        <SportPicker
          scope={phase.readyCount === 1 ? 'only' : 'all'}
          label={t('import.sportOfAll')}
          value={phase.sport}
          onChange={sport => batch.setSport(sport)}
        />
      </View>
    );
  }
  if (phase.status !== 'done') return null;
  const { counts } = phase;
  const details = joinDetails(
    ...(['duplicate', 'failed', 'cancelled'] as const).map(
      status => counts[status] > 0 && t(`import.${status}Count`, { count: counts[status] }),
    ),
  );
  return (
    <View aria-live="polite" style={styles.summary}>
      <AppText role="heading" aria-level={2} variant="title">
        {t('import.doneTitle', { count: counts.imported })}
      </AppText>
      {(details !== '' || counts.imported > 0) && (
        <AppText color="secondary">{details || t('import.doneBody')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingVertical: spacing.xs },
  question: { marginBottom: spacing.sm },
});
