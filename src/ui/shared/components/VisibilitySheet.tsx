import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VISIBILITIES, type Visibility } from '@domain/types';

import type { SheetProps } from './BottomSheet';
import { OptionSheet } from './OptionSheet';

const ICONS = { private: 'lock', team: 'account-group' } as const;

interface VisibilitySheetProps extends SheetProps {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
  children?: ReactNode;
}

export function VisibilitySheet(props: VisibilitySheetProps): ReactElement {
  const { t } = useTranslation();
  const options = VISIBILITIES.map(value => ({
    value,
    icon: ICONS[value],
    label: t(`visibility.${value}`),
    description: t(`visibility.${value}Description`),
  }));
  return <OptionSheet {...props} options={options} />;
}
