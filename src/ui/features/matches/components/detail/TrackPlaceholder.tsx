import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText, Button, Icon, Skeleton } from '@ui/shared/components';
import { createThemedStyles, radii, spacing } from '@ui/shared/theme';

import type { PendingState } from '../../hooks/useMatchState';
import { useMatchText } from '../../hooks/useMatchText';

interface TrackPlaceholderProps {
  state: PendingState;
  /** The size of the view that will replace it, so that the content below does not move. */
  size: ViewStyle;
}

/** Stands for a view of the recording while that is being read or cannot be downloaded. */
export function TrackPlaceholder({ state, size }: TrackPlaceholderProps): ReactElement {
  const t = useMatchText();
  const styles = useStyles();
  if (state.status === 'loading') {
    return (
      <Skeleton>
        <View style={[styles.panel, size]} />
      </Skeleton>
    );
  }
  return (
    <View style={[styles.panel, styles.failure]}>
      <Icon name="cloud-download-outline" size={28} color="secondary" />
      <AppText variant="bodyStrong" align="center">
        {state.title}
      </AppText>
      <AppText variant="caption" color="secondary" align="center">
        {state.message}
      </AppText>
      <Button
        variant="secondary"
        label={t('common:retry')}
        onPress={state.retry}
        style={styles.retry}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { borderRadius: radii.control, backgroundColor: colors.raised },
  failure: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  retry: { marginTop: spacing.sm },
}));
