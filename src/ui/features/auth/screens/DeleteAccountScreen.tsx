import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  ConfirmSheet,
  EmptyState,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  SwitchRow,
} from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { OfflineBanner } from '../components/OfflineBanner';
import { useDeleteAccountModel } from '../hooks/useDeleteAccountModel';

const LOSSES = [
  { name: 'backup', icon: 'cloud-off-outline' },
  { name: 'teams', icon: 'account-group-outline' },
  { name: 'rankings', icon: 'trophy-outline' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const model = useDeleteAccountModel();

  if (model.state === 'signedOut') {
    return (
      <Screen header={<ScreenHeader title={t('deletion.title')} />}>
        <EmptyState icon="account-outline" title={t('deletion.signedOut')}>
          <Button label={t('common:signIn')} onPress={() => navigation.navigate('SignIn')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} subtitle={model.email ?? undefined} />}
      footer={
        <Button
          variant="danger"
          label={t('deletion.action')}
          isDisabled={!model.isOnline}
          onPress={model.requestConfirmation}
        />
      }
    >
      {!model.isOnline && <OfflineBanner body={t('offline.deletion')} />}
      <AppText color="secondary">{t('deletion.body')}</AppText>
      <RowGroup>
        {LOSSES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor="danger"
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.subtitle`)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          title={t('deletion.erase')}
          subtitle={t(model.erasesDeviceData ? 'deletion.eraseOn' : 'deletion.eraseOff')}
          isOn={model.erasesDeviceData}
          onChange={model.setErasesDeviceData}
        />
      </RowGroup>
      <ConfirmSheet {...model.confirmationSheet} />
    </Screen>
  );
}
