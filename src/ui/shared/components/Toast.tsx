import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type ToastType = 'success' | 'error';

export function showToast(type: ToastType, message: string): void {
  // The library moves a toast above the keyboard on iOS only.
  const position = Keyboard.isVisible() ? 'top' : 'bottom';
  Toast.show({ type, position, text1: message, visibilityTime: type === 'error' ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastBody({ type, message }: { type: ToastType; message?: string }): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.toast}>
      <Icon name={type === 'error' ? 'alert-circle' : 'check-circle'} color="background" />
      <AppText variant="bodyStrong" color="background" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBody type="success" message={text1} />,
  error: ({ text1 }) => <ToastBody type="error" message={text1} />,
};

const TAB_BAR_CLEARANCE = 84;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
