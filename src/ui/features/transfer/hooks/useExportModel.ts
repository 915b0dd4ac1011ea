import { useState } from 'react';

import {
  createArchiveFile,
  downloadMissingRecordings,
  type MissingRecordings,
} from '@data/archive/exportArchive';
import type { Progress } from '@data/archive/task';

import { getExportErrorMessage } from '../errors';
import { useAbortableTask } from './useAbortableTask';
import { useAppContext } from './useAppContext';

type ExportState =
  | { status: 'idle' }
  | { status: 'downloading' | 'writing'; progress: Progress | null }
  | ({ status: 'incomplete' } & MissingRecordings)
  | { status: 'failed'; message: string };

export interface ExportModel {
  state: ExportState;
  exportAll: () => void;
  /** Exports without the matches of the `incomplete` state. */
  exportAvailable: () => void;
  cancel: () => void;
}

export function useExportModel(): ExportModel {
  const context = useAppContext();
  const task = useAbortableTask();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  async function runExport(needsEveryMatch: boolean): Promise<void> {
    const signal = task.createSignal();
    function reportState(nextState: ExportState): void {
      if (!signal.aborted) setState(nextState);
    }

    reportState({ status: 'writing', progress: null });
    try {
      const missing =
        needsEveryMatch &&
        (await downloadMissingRecordings(context, {
          signal,
          onProgress: progress => reportState({ status: 'downloading', progress }),
        }));
      if (missing) return reportState({ status: 'incomplete', ...missing });
      await context.gateways.share.shareFile(
        createArchiveFile(context, {
          signal,
          onProgress: progress => reportState({ status: 'writing', progress }),
        }),
      );
      reportState({ status: 'idle' });
    } catch (error) {
      reportState({ status: 'failed', message: getExportErrorMessage(error) });
    }
  }

  return {
    state,
    exportAll: () => void runExport(true),
    exportAvailable: () => void runExport(false),
    cancel: () => {
      task.abort();
      setState({ status: 'idle' });
    },
  };
}
