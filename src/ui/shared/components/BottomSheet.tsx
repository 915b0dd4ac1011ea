import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing, useNativeDriver, useTheme } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SLIDE_DURATION_MS = 200;
const SLIDE_DISTANCE = 240;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /** Set when the child is its own list. */
  hasOwnList?: boolean;
  children: ReactNode;
}

export function BottomSheet({ isVisible, ...props }: BottomSheetProps): ReactElement | null {
  // A notification or an opened file can push a screen, which a native modal would go on covering.
  const isFocused = useIsFocused();
  if (!isVisible || !isFocused) return null;
  return (
    <>
      <KeyboardDismissal />
      <VisibleSheet {...props} />
    </>
  );
}

/**
 * `KeyboardAvoidingView` ignores a keyboard that was open before it mounted. As an earlier sibling
 * of the sheet, this runs before an `autoFocus` field in the sheet takes the focus.
 */
function KeyboardDismissal(): null {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

function VisibleSheet({
  title,
  onClose,
  hasOwnList = false,
  children,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isMotionReduced } = useTheme();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));

  useEffect(() => {
    if (isMotionReduced) return;
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver,
    }).start();
  }, [isMotionReduced, translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton variant="plain" icon="close" label={t('close')} onPress={onClose} />
          </View>
          {hasOwnList ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: spacing.xxl,
    borderTopRightRadius: spacing.xxl,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
}));
