import type { ReactElement } from 'react';

import { AppText } from '@ui/shared/components';

import type { MetricChange } from '../metricFormat';

export function ChangeText({ change }: { change: MetricChange | null }): ReactElement | null {
  if (!change) return null;
  return (
    <AppText variant="caption" color={change.isImprovement ? 'accent' : 'secondary'}>
      {change.text}
    </AppText>
  );
}
