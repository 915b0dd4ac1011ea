import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { THEME_SETTINGS } from '@data/preferences/preferencesSlice';
import { AccountSection } from '@ui/features/auth';
import {
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  SectionTitle,
  SegmentedControl,
} from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { DefaultVisibilityRow } from '../components/DefaultVisibilityRow';
import { EraseDataRow } from '../components/EraseDataRow';
import { useSettingsModel } from '../hooks/useSettingsModel';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { settings, watchStatus, changeSettings } = useSettingsModel();
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <RowGroup>
        <DefaultVisibilityRow
          value={settings.defaultVisibility}
          onChange={defaultVisibility => changeSettings({ defaultVisibility })}
        />
        <ListRow
          icon="watch"
          title={t('watch.title')}
          subtitle={watchStatus ? t(`watch.${watchStatus}`) : undefined}
          onPress={() => navigation.navigate('WatchSetup')}
        />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <SectionTitle title={t('theme.title')} />
      <SegmentedControl
        label={t('theme.title')}
        options={THEME_SETTINGS.map(value => ({ value, label: t(`theme.${value}`) }))}
        value={settings.theme}
        onChange={theme => changeSettings({ theme })}
      />
      <AccountSection />
      <SectionTitle title={t('dataSection')} />
      <RowGroup>
        <ListRow
          icon="archive-arrow-down-outline"
          title={t('archive.title')}
          subtitle={t('archive.subtitle')}
          onPress={() => navigation.navigate('Archive')}
        />
        <EraseDataRow />
      </RowGroup>
    </Screen>
  );
}
