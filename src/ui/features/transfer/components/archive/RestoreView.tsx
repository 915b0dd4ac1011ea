import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InputFile } from '@data/gateways/files';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  RowGroup,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  SwitchRow,
} from '@ui/shared/components';
import { DATE_PATTERNS } from '@ui/shared/format';

import {
  useRestoreModel,
  type ReadyRestore,
  type RestoreOutcome,
} from '../../hooks/useRestoreModel';
import { TaskProgress } from '../TaskProgress';
import { ArchiveCard } from './ArchiveCard';

function ArchiveContents({
  manifest,
  progress,
  errorMessage,
  ...model
}: ReadyRestore): ReactElement {
  const { t } = useTranslation('transfer');
  const date = format(manifest.exportedAt, DATE_PATTERNS.shortDayWithYear);
  const details = [manifest.profile?.displayName, t('restore.exportedOn', { date })];
  return (
    <>
      {errorMessage ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('restore.failed')}
          body={t('restore.failedBody', { cause: errorMessage })}
        />
      ) : null}
      <ArchiveCard
        icon="archive-arrow-down-outline"
        title={t('matches', { count: manifest.matches.length })}
        subtitle={details.filter(Boolean).join('\n')}
      >
        <AppText color="secondary">{t('restore.keepsMatches')}</AppText>
      </ArchiveCard>
      {manifest.omittedCount > 0 && (
        <Banner
          icon="cloud-outline"
          title={t('restore.omitted', { count: manifest.omittedCount })}
          body={t('restore.omittedBody')}
        />
      )}
      <RowGroup>
        <SwitchRow
          title={t('restore.preferences')}
          subtitle={t('restore.preferencesDescription')}
          isOn={model.includesPreferences}
          isDisabled={progress !== undefined}
          onChange={model.setIncludesPreferences}
        />
      </RowGroup>
    </>
  );
}

function RestoreFooter({ progress, start, stop }: ReadyRestore): ReactElement {
  const { t } = useTranslation('transfer');
  if (progress)
    return <TaskProgress label={t('restore.restoring')} progress={progress} onStop={stop} />;
  return <Button label={t('restore.confirm')} onPress={start} />;
}

function RestoreResult({
  counts,
  remainingCount,
  includesPreferences,
}: RestoreOutcome): ReactElement {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const sentences = [
    counts.duplicate > 0 && t('restore.duplicate', { count: counts.duplicate }),
    counts.damaged > 0 && t('restore.damaged', { count: counts.damaged }),
    remainingCount > 0 && t('restore.remaining', { count: remainingCount }),
    includesPreferences && t('restore.preferencesRestored'),
  ];
  const hasDamage = counts.damaged > 0;
  return (
    <EmptyState
      icon={hasDamage ? 'archive-alert-outline' : 'archive-check-outline'}
      tone={hasDamage ? 'danger' : 'accent'}
      title={t('restore.doneTitle', { count: counts.restored })}
      body={sentences.filter(Boolean).join(' ')}
    >
      <Button
        label={t('restore.showMatches')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Matches' }))}
      />
    </EmptyState>
  );
}

interface RestoreViewProps {
  /** Must not change while the view is mounted. */
  file: InputFile;
  onClose: () => void;
}

/** Takes the whole screen of the route in which the archive was chosen. */
export function RestoreView({ file, onClose }: RestoreViewProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const model = useRestoreModel(file);
  // Going back during a restore stops it and shows how far it got.
  const stop = model.status === 'ready' && model.progress ? model.stop : null;
  usePreventRemove(stop !== null, () => stop?.());
  return (
    <Screen
      header={
        <ScreenHeader title={t('restore.title')} subtitle={file.name} onBack={stop ?? onClose} />
      }
      footer={model.status === 'ready' && <RestoreFooter {...model} />}
    >
      {model.status === 'loading' && (
        <Skeleton>
          <SkeletonBlock height={120} />
          <SkeletonBlock height={76} />
        </Skeleton>
      )}
      {model.status === 'unreadable' && (
        <EmptyState
          icon="archive-alert-outline"
          tone="danger"
          title={t('restore.unreadable')}
          body={model.message}
        >
          <Button variant="secondary" label={t('common:close')} onPress={onClose} />
        </EmptyState>
      )}
      {model.status === 'ready' && <ArchiveContents {...model} />}
      {model.status === 'done' && <RestoreResult {...model} />}
    </Screen>
  );
}
