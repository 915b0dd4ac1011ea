import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import {
  ConfirmSheet,
  IconButton,
  Screen,
  ScreenHeader,
  screenStyles,
} from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { RestoreView } from '../components/archive/RestoreView';
import { ImportFooter } from '../components/import/ImportFooter';
import { ImportIntroduction } from '../components/import/ImportIntroduction';
import { ImportRow } from '../components/import/ImportRow';
import { ImportSummary } from '../components/import/ImportSummary';
import { useImportModel, type ImportModel } from '../hooks/useImportModel';

function BatchView({ batch, phase, items, picker }: ImportModel): ReactElement {
  const { t } = useTranslation('transfer');
  const isIdle = phase.status === 'idle';
  const hasSportPickers = phase.status !== 'review' || phase.readyCount > 1;
  const addButton = !isIdle && (
    <IconButton
      icon="plus"
      label={t('import.add')}
      isDisabled={picker.isBusy}
      onPress={picker.onPress}
    />
  );
  return (
    <Screen
      hasOwnList={!isIdle}
      header={<ScreenHeader title={t('import.title')} actions={addButton} />}
      footer={<ImportFooter phase={phase} batch={batch} picker={picker} />}
    >
      {isIdle ? (
        <ImportIntroduction />
      ) : (
        <FlatList
          data={items}
          keyExtractor={item => String(item.key)}
          renderItem={({ item }) => (
            <ImportRow item={item} batch={batch} hasSportPicker={hasSportPickers} />
          )}
          ListHeaderComponent={<ImportSummary phase={phase} batch={batch} />}
          contentContainerStyle={screenStyles.content}
          // A confirmation renders every mounted row again in one task.
          windowSize={3}
        />
      )}
    </Screen>
  );
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const model = useImportModel();

  function closeArchive(): void {
    if (model.items.length === 1) navigation.goBack();
    else model.batch.setOpenArchive(null);
  }

  return (
    <>
      {model.openArchive ? (
        <RestoreView file={model.openArchive} onClose={closeArchive} />
      ) : (
        <BatchView {...model} />
      )}
      <ConfirmSheet {...model.leaveSheet} />
    </>
  );
}
