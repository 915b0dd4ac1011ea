import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@data/archive/task';
import { AppText, Button, ProgressBar } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

interface TaskProgressProps {
  label: string;
  /** Null until the total is known. */
  progress: Progress | null;
  onStop: () => void;
}

export function TaskProgress({ label, progress, onStop }: TaskProgressProps): ReactElement {
  const { t } = useTranslation('transfer');
  const fraction = progress?.totalCount ? progress.doneCount / progress.totalCount : 0;
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {progress && (
          <AppText variant="caption" color="secondary">
            {t('progress', { ...progress })}
          </AppText>
        )}
      </View>
      <ProgressBar label={label} fraction={fraction} />
      <Button variant="secondary" label={t('stop')} onPress={onStop} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  button: { marginTop: spacing.xs },
});
