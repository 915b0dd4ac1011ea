import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@ui/shared/components';
import { medalColors } from '@ui/shared/theme';

/** A medal for the first three ranks, and the number for the rest. */
export function RankBadge({ rank }: { rank: number }): ReactElement {
  const medalColor: string | undefined = medalColors[rank - 1];
  return (
    <View style={styles.badge}>
      {medalColor ? (
        <Icon name="medal" fixedColor={medalColor} />
      ) : (
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.4}>
          {rank}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 24, alignItems: 'center' },
});
