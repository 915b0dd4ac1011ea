import { useEffect, useState } from 'react';

import type { Manifest } from '@data/archive/format';
import { readArchive, type Archive } from '@data/archive/readArchive';
import {
  restoreMatches,
  restorePreferences,
  type RestoreCounts,
} from '@data/archive/restoreArchive';
import type { Progress } from '@data/archive/task';
import type { InputFile } from '@data/gateways/files';
import { useAppSelector } from '@data/hooks';
import { selectProfile } from '@data/preferences/preferencesSlice';
import { getErrorMessage } from '@ui/shared/errors';

import { getFileErrorMessage } from '../errors';
import { useAbortableTask } from './useAbortableTask';
import { useAppContext } from './useAppContext';

export interface RestoreOutcome {
  counts: RestoreCounts;
  /** The matches that a stop left unprocessed. */
  remainingCount: number;
  includesPreferences: boolean;
}

type RestoreState =
  | { status: 'loading' }
  | { status: 'unreadable'; message: string }
  /** `progress` is set while the restore runs, and `errorMessage` after it has failed. */
  | { status: 'ready'; archive: Archive; progress?: Progress; errorMessage?: string }
  | ({ status: 'done' } & RestoreOutcome);

export interface ReadyRestore {
  status: 'ready';
  manifest: Manifest;
  progress?: Progress;
  errorMessage?: string;
  includesPreferences: boolean;
  setIncludesPreferences: (isIncluded: boolean) => void;
  start: () => void;
  stop: () => void;
}

export type RestoreModel = Exclude<RestoreState, { status: 'ready' }> | ReadyRestore;

export function useRestoreModel(file: InputFile): RestoreModel {
  const context = useAppContext();
  const task = useAbortableTask();
  const [state, setState] = useState<RestoreState>({ status: 'loading' });
  // Teammates see the profile of an account, so replacing it is not the default.
  const hasAccount = useAppSelector(rootState => Boolean(selectProfile(rootState)?.accountId));
  const [includesPreferences, setIncludesPreferences] = useState(!hasAccount);

  useEffect(() => {
    readArchive(file).then(
      archive => setState({ status: 'ready', archive }),
      error => setState({ status: 'unreadable', message: getFileErrorMessage(error) }),
    );
  }, [file]);

  async function runRestore(archive: Archive): Promise<void> {
    const signal = task.createSignal();
    const totalCount = archive.manifest.matches.length;
    function onProgress(progress: Progress): void {
      setState({ status: 'ready', archive, progress });
    }

    onProgress({ doneCount: 0, totalCount });
    try {
      if (includesPreferences) await restorePreferences(context, archive.manifest);
      const counts = await restoreMatches(context, archive, { signal, onProgress });
      const remainingCount = totalCount - counts.restored - counts.duplicate - counts.damaged;
      setState({ status: 'done', counts, remainingCount, includesPreferences });
    } catch (error) {
      setState({ status: 'ready', archive, errorMessage: getErrorMessage(error) });
    }
  }

  if (state.status !== 'ready') return state;
  const { archive, ...runState } = state;
  return {
    ...runState,
    manifest: archive.manifest,
    includesPreferences,
    setIncludesPreferences,
    start: () => void runRestore(archive),
    stop: task.abort,
  };
}
