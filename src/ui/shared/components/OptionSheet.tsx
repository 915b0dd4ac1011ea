import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet, type SheetProps } from './BottomSheet';
import type { Choice } from './choice';
import type { IconName } from './Icon';
import { RadioRow } from './ListRow';

export interface SheetOption<Value> extends Choice<Value> {
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** A note below the options. */
  children?: ReactNode;
}

/** Selects one value and closes. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  children,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map(option => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onSelect={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
      {children}
    </BottomSheet>
  );
}
