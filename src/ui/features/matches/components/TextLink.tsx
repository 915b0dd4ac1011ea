import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '@ui/shared/components';
import { MIN_TOUCH_SIZE } from '@ui/shared/theme';

/** Opens another screen from the edge of a card. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <AppText variant="bodyStrong" color="accent">
        {label}
      </AppText>
      <Icon name="chevron-right" size={20} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', marginRight: -6 },
});
