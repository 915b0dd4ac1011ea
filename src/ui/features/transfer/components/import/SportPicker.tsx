import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPORTS, type Sport } from '@domain/types';
import { ChipGroup, SegmentedControl, type ChoiceProps } from '@ui/shared/components';

interface SportPickerProps extends Omit<ChoiceProps<Sport>, 'options'> {
  isCompact?: boolean;
}

export function SportPicker({ isCompact = false, ...props }: SportPickerProps): ReactElement {
  const { t } = useTranslation();
  const options = SPORTS.map(value => ({ value, label: t(`sport.${value}`) }));
  return isCompact ? (
    <ChipGroup {...props} options={options} />
  ) : (
    <SegmentedControl {...props} options={options} />
  );
}
