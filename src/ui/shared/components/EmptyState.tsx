import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  tone?: 'accent' | 'danger';
  /** The next action, usually one or two buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  body,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.disc, styles[tone]]}>
        <Icon name={icon} size={56} color={tone} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {body ? (
        <AppText color="secondary" align="center" style={styles.body}>
          {body}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps {
  /** The cause in the player's words. */
  message: string;
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ message, title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('loadFailed')}
      body={message}
    >
      <Button variant="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  disc: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
  accent: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerSoft },
  body: { maxWidth: 320 },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
}));
