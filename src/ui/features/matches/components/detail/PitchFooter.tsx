import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@ui/shared/components';
import { MIN_TOUCH_SIZE, spacing } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';

export function PrivacyNote(): ReactElement {
  const t = useMatchText();
  return (
    <View style={styles.group}>
      <Icon name="lock" size={14} color="secondary" />
      <AppText variant="caption" color="secondary">
        {t('pitch.onlyYou')}
      </AppText>
    </View>
  );
}

interface PitchSourceProps {
  source: 'approximate' | 'own' | 'venue';
  onAdjust: () => void;
}

export function PitchSource({ source, onAdjust }: PitchSourceProps): ReactElement {
  const t = useMatchText();
  return (
    <View style={[styles.group, styles.source]}>
      <AppText variant="caption" color="secondary" style={styles.text}>
        {t(`pitch.source.${source}`)}
      </AppText>
      <Touchable aria-label={t('adjust.title')} onPress={onAdjust} style={styles.control}>
        <AppText variant="captionStrong" color="accent">
          {t('pitch.adjust')}
        </AppText>
      </Touchable>
    </View>
  );
}

interface RotationToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function RotationToggle({ isOn, onChange }: RotationToggleProps): ReactElement {
  const t = useMatchText();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      aria-label={t('pitch.flipLabel')}
      onPress={() => onChange(!isOn)}
      style={[styles.group, styles.control]}
    >
      <Icon
        name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={16}
        color={isOn ? 'accent' : 'secondary'}
      />
      <AppText variant="captionStrong" style={styles.text}>
        {t('pitch.flip')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  source: { gap: 2 },
  text: { flexShrink: 1 },
  control: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
