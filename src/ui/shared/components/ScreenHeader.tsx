import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TabHeaderProps {
  title: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

/** The large title of a tab screen. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display" numberOfLines={1} style={styles.titles}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

interface ScreenHeaderProps extends TabHeaderProps {
  subtitle?: string;
  /** Replaces the default, which leaves the screen. */
  onBack?: () => void;
}

/** The header of a pushed screen, with its back button. */
export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t('back')} onPress={onBack ?? navigation.goBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, paddingHorizontal: 2 },
});
