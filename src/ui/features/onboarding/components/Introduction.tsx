import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, type IconName } from '@ui/shared/components';
import { createThemedStyles, radii, spacing } from '@ui/shared/theme';

interface IntroductionProps {
  icon?: IconName;
  title: string;
  body: string;
}

export function Introduction({ icon, title, body }: IntroductionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.introduction}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={48} color="accent" />
        </View>
      )}
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="secondary">{body}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  introduction: { gap: spacing.sm },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.accentSoft,
  },
}));
