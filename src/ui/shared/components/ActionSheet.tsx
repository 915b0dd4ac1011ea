import { type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet, type SheetProps } from './BottomSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

/** iOS refuses to present a modal until the dismissal of the previous one has completed. */
const MODAL_DISMISSAL_MS = 150;

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A menu. The selected action runs after the sheet is gone, so it can open another sheet. */
export function ActionSheet({
  actions,
  ...sheet
}: SheetProps & { actions: SheetAction[] }): ReactElement {
  return (
    <BottomSheet {...sheet}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            hasChevron={false}
            onPress={() => {
              sheet.onClose();
              setTimeout(action.onPress, MODAL_DISMISSAL_MS);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
