import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ConfirmSheet, Screen, ScreenHeader } from '@ui/shared/components';
import { ProfileFields } from '@ui/shared/profileForm';

import { useEditProfileModel } from '../hooks/useEditProfileModel';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const model = useEditProfileModel();
  return (
    <Screen
      header={<ScreenHeader title={t('edit')} />}
      footer={<Button label={t('common:save')} isBusy={model.isSaving} onPress={model.save} />}
    >
      <ProfileFields control={model.control} />
      {model.outdatedMatchCount > 0 && (
        <Banner
          tone="neutral"
          icon="calculator-variant-outline"
          title={t('recalculate.banner', { count: model.outdatedMatchCount })}
          action={{ label: t('recalculate.action'), onPress: model.offerRecalculation }}
        />
      )}
      <ConfirmSheet {...model.recalculationSheet} />
      <ConfirmSheet {...model.discardSheet} />
    </Screen>
  );
}
