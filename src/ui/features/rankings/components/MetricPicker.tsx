import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RankingMetric } from '@data/api/generated';
import { AppText, Icon, OptionSheet, Touchable } from '@ui/shared/components';
import { MIN_TOUCH_SIZE } from '@ui/shared/theme';

const METRICS = [
  { value: 'energy', icon: 'lightning-bolt' },
  { value: 'topSpeed', icon: 'speedometer' },
] as const;

interface MetricPickerProps {
  value: RankingMetric;
  onChange: (metric: RankingMetric) => void;
}

export function MetricPicker({ value, onChange }: MetricPickerProps): ReactElement {
  const { t } = useTranslation('rankings');
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`metric.${value}`);
  return (
    <>
      <Touchable
        aria-label={t('metric.button', { metric: label })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="captionStrong">{label}</AppText>
        <Icon name="chevron-down" size={20} color="secondary" />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={t('metric.label')}
        options={METRICS.map(metric => ({
          ...metric,
          label: t(`metric.${metric.value}`),
          description: t(`metric.${metric.value}Hint`),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
