import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OccurrenceScope } from '@data/api/generated';
import { RadioRow } from '@ui/shared/components';

interface ScopeFieldProps {
  value: OccurrenceScope;
  onChange: (scope: OccurrenceScope) => void;
}

/** Selects the occurrences of a weekly session that an edit or a cancellation applies to. */
export function ScopeField({ value, onChange }: ScopeFieldProps): ReactElement {
  const { t } = useTranslation('teams');
  return (
    <View role="radiogroup" aria-label={t('session.scope')}>
      <RadioRow
        icon="calendar"
        title={t('session.scopeSingle')}
        isSelected={value === 'single'}
        onSelect={() => onChange('single')}
      />
      <RadioRow
        icon="repeat"
        title={t('session.scopeFollowing')}
        isSelected={value === 'following'}
        onSelect={() => onChange('following')}
      />
    </View>
  );
}
