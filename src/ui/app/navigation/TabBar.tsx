import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@ui/shared/components';
import type { TabParams } from '@ui/shared/navigation';
import { createThemedStyles } from '@ui/shared/theme';

const TABS = {
  Matches: { icon: 'soccer-field', labelKey: 'tabs.matches' },
  Team: { icon: 'account-group', labelKey: 'tabs.team' },
  Rankings: { icon: 'trophy', labelKey: 'tabs.rankings' },
  Profile: { icon: 'account-circle', labelKey: 'tabs.profile' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <Icon name={icon} size={26} color={color} />
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 1 },
  label: { textTransform: 'none', letterSpacing: 0 },
}));
