import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPORTS, type Sport } from '@domain/types';
import { ChipGroup, SegmentedControl, type ChoiceProps } from '@ui/shared/components';

interface SportPickerProps extends Omit<ChoiceProps<Sport>, 'options'> {
  /** `only` is for a single file, `all` sets several at once, and `row` sets one of several. */
  scope: 'only' | 'all' | 'row';
}

export function SportPicker({ scope, ...props }: SportPickerProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const options = SPORTS.map(value => ({
    value,
    label: t(scope === 'all' ? `import.all.${value}` : `common:sport.${value}`),
  }));
  return scope === 'row' ? (
    <ChipGroup {...props} options={options} />
  ) : (
    <SegmentedControl {...props} options={options} />
  );
}
