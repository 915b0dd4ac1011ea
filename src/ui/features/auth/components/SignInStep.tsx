import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Screen, ScreenHeader } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

interface SignInStepProps {
  title: string;
  body: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function SignInStep({ title, body, footer, children }: SignInStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('signIn')} />} footer={footer}>
      <View style={styles.content}>
        <View style={styles.introduction}>
          <AppText role="heading" aria-level={2} variant="display">
            {title}
          </AppText>
          <AppText color="secondary">{body}</AppText>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.md },
  introduction: { gap: spacing.sm, marginBottom: spacing.xs },
});
