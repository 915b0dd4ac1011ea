import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, white, type ThemeColors } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: keyof ThemeColors;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({
  title,
  subtitle,
  icon,
  iconColor = 'accent',
  leading,
  isDestructive,
}: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {leading ??
        (icon && <Icon name={icon} size={24} color={isDestructive ? 'danger' : iconColor} />)}
      <View style={styles.titles}>
        <AppText variant="heading" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row that can be pressed and is not destructive. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  value,
  trailing,
  onPress,
  hasChevron,
  isDisabled = false,
  ...content
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const children = (
    <>
      <RowContent {...content} />
      {value ? (
        <AppText variant="caption" color="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {(hasChevron ?? (onPress && !content.isDestructive)) && (
        <Icon name="chevron-right" color="secondary" />
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {children}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()} style={styles.row}>
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'accent' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  titles: { flex: 1, gap: 1 },
  value: { maxWidth: '40%' },
  disabled: { opacity: 0.5 },
  track: { width: 48, padding: 3, borderRadius: radii.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: white },
}));
