import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visibility } from '@domain/types';
import { AppText, ListRow, VisibilitySheet } from '@ui/shared/components';

interface DefaultVisibilityRowProps {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}

export function DefaultVisibilityRow({ value, onChange }: DefaultVisibilityRowProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="eye"
        title={t('defaultVisibility.title')}
        subtitle={t(`common:visibility.${value}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <VisibilitySheet
        isVisible={isSheetVisible}
        title={t('defaultVisibility.title')}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText variant="caption" color="secondary">
          {t('defaultVisibility.note')}
        </AppText>
      </VisibilitySheet>
    </>
  );
}
