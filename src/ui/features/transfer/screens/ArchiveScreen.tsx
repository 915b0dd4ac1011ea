import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InputFile } from '@data/gateways/files';
import { AppText, Button, Screen, ScreenHeader } from '@ui/shared/components';
import { useGateways } from '@ui/shared/gateways';

import { ArchiveCard } from '../components/archive/ArchiveCard';
import { ExportCard } from '../components/archive/ExportCard';
import { RestoreView } from '../components/archive/RestoreView';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useExportModel } from '../hooks/useExportModel';

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation('transfer');
  const { files } = useGateways();
  const exportModel = useExportModel();
  const [file, setFile] = useState<InputFile | null>(null);
  const picker = useAsyncAction(async () => setFile((await files.pickFiles())[0] ?? null));

  if (file) return <RestoreView file={file} onClose={() => setFile(null)} />;
  return (
    <Screen header={<ScreenHeader title={t('archive.title')} />}>
      <ExportCard {...exportModel} />
      <ArchiveCard icon="archive-arrow-down-outline" title={t('archive.restoreTitle')}>
        <AppText color="secondary">{t('archive.restoreBody')}</AppText>
        <Button
          variant="secondary"
          icon="folder-open-outline"
          label={t('archive.choose')}
          isDisabled={'progress' in exportModel.state}
          {...picker}
        />
      </ArchiveCard>
    </Screen>
  );
}
