import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton } from '@ui/shared/components';

/** Discards the draft after a confirmation, and leaves the form. */
export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('form.discardDraft')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('form.discardTitle')}
        body={t('form.discardBody')}
        confirmLabel={t('common:discard.confirm')}
        cancelLabel={t('common:discard.cancel')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
          navigation.goBack();
        }}
      />
    </>
  );
}
