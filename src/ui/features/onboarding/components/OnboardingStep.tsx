import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@ui/shared/components';
import { createThemedStyles, radii, spacing } from '@ui/shared/theme';

const STEPS = [1, 2, 3] as const;

interface OnboardingStepProps {
  step: (typeof STEPS)[number];
  buttons: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({ step, buttons, children }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const footer = (
    <>
      <View
        accessible
        role="img"
        aria-label={t('step', { step, stepCount: STEPS.length })}
        style={styles.dots}
      >
        {STEPS.map(dotStep => (
          <View key={dotStep} style={[styles.dot, dotStep === step && styles.currentDot]} />
        ))}
      </View>
      {buttons}
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.lg, paddingTop: spacing.md },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.border },
  currentDot: { width: 20, backgroundColor: colors.accent },
}));
