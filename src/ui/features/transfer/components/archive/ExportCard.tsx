import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetLifetimeStatsQuery } from '@data/matches/matchesApi';
import { AppText, Banner, Button } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';

import type { ExportModel } from '../../hooks/useExportModel';
import { PrivacyNote } from '../PrivacyNote';
import { TaskProgress } from '../TaskProgress';
import { ArchiveCard } from './ArchiveCard';

function ExportActions({ state, exportAll, exportAvailable, cancel }: ExportModel): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const retryButton = <Button icon="refresh" label={t('common:retry')} onPress={exportAll} />;
  switch (state.status) {
    case 'idle':
      return <Button icon="export-variant" label={t('archive.export')} onPress={exportAll} />;
    case 'downloading':
    case 'writing':
      return (
        <TaskProgress
          label={t(`archive.${state.status}`)}
          progress={state.progress}
          onStop={cancel}
        />
      );
    case 'incomplete':
      return (
        <>
          <Banner
            icon="cloud-off-outline"
            title={t('archive.missing.title', { count: state.missingCount })}
            body={t('archive.missing.body', { cause: getErrorMessage(state.error) })}
          />
          {retryButton}
          <Button
            variant="secondary"
            label={t('archive.missing.confirm')}
            onPress={exportAvailable}
          />
        </>
      );
    case 'failed':
      return (
        <>
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={t('archive.exportFailed')}
            body={state.message}
          />
          {retryButton}
        </>
      );
  }
}

export function ExportCard(model: ExportModel): ReactElement {
  const { t } = useTranslation('transfer');
  const count = useGetLifetimeStatsQuery().data?.totals.matchCount;
  const countText = count ? t('matches', { count }) : t('archive.exportEmpty');
  return (
    <ArchiveCard
      icon="archive-arrow-up-outline"
      title={t('archive.exportTitle')}
      subtitle={count === undefined ? undefined : countText}
    >
      <AppText color="secondary">{t('archive.exportBody')}</AppText>
      <PrivacyNote icon="lock-open-variant-outline" text={t('archive.privacy')} />
      <ExportActions {...model} />
    </ArchiveCard>
  );
}
