import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { Progress } from '@data/archive/task';
import type { InputFile } from '@data/gateways/files';
import type { ImportBatch, ImportBatchState } from '@data/import/ImportBatch';
import type { ImportItem } from '@data/import/importItem';
import type { Sport } from '@domain/types';
import type { ConfirmSheetProps } from '@ui/shared/components';
import { useGateways } from '@ui/shared/gateways';
import { useDiscardGuard } from '@ui/shared/hooks/useDiscardGuard';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useImportBatch } from './useImportBatch';

export type ImportCounts = Record<'imported' | 'duplicate' | 'failed' | 'cancelled', number>;

export type ImportPhase =
  | { status: 'idle' }
  | { status: 'reading' | 'storing'; progress: Progress }
  /** `sport` is null when the waiting files differ. */
  | { status: 'review'; readyCount: number; sport: Sport | null }
  | { status: 'done'; counts: ImportCounts };

export interface ImportModel {
  batch: ImportBatch;
  phase: ImportPhase;
  items: readonly ImportItem[];
  openArchive: InputFile | null;
  picker: AsyncAction;
  leaveSheet: ConfirmSheetProps;
}

function getPhase({ items, confirmedCount }: ImportBatchState): ImportPhase {
  function countItems(status: ImportItem['status']): number {
    return items.filter(item => item.status === status).length;
  }

  if (items.length === 0) return { status: 'idle' };
  if (countItems('confirmed') > 0) {
    const doneCount = confirmedCount - countItems('confirmed');
    return { status: 'storing', progress: { doneCount, totalCount: confirmedCount } };
  }
  if (countItems('queued') > 0) {
    const doneCount = items.length - countItems('queued');
    return { status: 'reading', progress: { doneCount, totalCount: items.length } };
  }
  const sports = items.flatMap(item => (item.status === 'ready' ? item.draft.sport : []));
  if (sports.length > 0) {
    const sport = new Set(sports).size === 1 ? sports[0] : null;
    return { status: 'review', readyCount: sports.length, sport };
  }
  return {
    status: 'done',
    counts: {
      imported: countItems('imported'),
      duplicate: countItems('duplicate'),
      failed: countItems('failed'),
      cancelled: countItems('cancelled'),
    },
  };
}

export function useImportModel(): ImportModel {
  const { t } = useTranslation('transfer');
  const { files } = useGateways();
  const batch = useImportBatch();
  const state = useSyncExternalStore(batch.subscribe, batch.getState);
  const picker = useAsyncAction(async () => batch.addFiles(await files.pickFiles()));
  const draftCount = state.items.filter(item => 'draft' in item).length;
  const { sheetProps } = useDiscardGuard(draftCount > 0);

  useEffect(() => () => batch.clear(), [batch]);
  // The import can finish while the question is open.
  useEffect(() => {
    if (sheetProps.isVisible && draftCount === 0) sheetProps.onClose();
  }, [sheetProps, draftCount]);

  return {
    batch,
    phase: getPhase(state),
    items: state.items,
    openArchive: state.openArchive,
    picker,
    leaveSheet: {
      ...sheetProps,
      title: t('import.leave.title'),
      body: t('import.leave.body', { count: draftCount }),
      confirmLabel: t('import.leave.confirm'),
      cancelLabel: t('import.leave.cancel'),
    },
  };
}
