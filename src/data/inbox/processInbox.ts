import { parseRecordingJson } from '@domain/recording/parseRecording';
import { RecordingError } from '@domain/recording/RecordingError';
import type { Recording } from '@domain/types';

import type { AppContext } from '../context';
import { inboxProblemsChanged, type InboxProblem } from '../device/deviceSlice';
import { DataError, toAppError } from '../errors';
import { storeRecording } from '../matches/storeRecording';
import type { WorkerRun } from '../workers/worker';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';

function parseInboxFile(text: string): Recording {
  try {
    return parseRecordingJson(text);
  } catch (cause) {
    const isNewerFormat = cause instanceof RecordingError && cause.code === 'newerFormat';
    const code = isNewerFormat ? 'recording_too_new' : 'recording_corrupt';
    throw new DataError(code, 'The inbox file is not a valid recording', { cause });
  }
}

/** Resolves with the match id once the match is committed, or is known from an earlier delivery. */
async function storeInboxFile(context: AppContext, fileName: string): Promise<string> {
  const recording = parseInboxFile(await context.gateways.watch.readInboxFile(fileName));
  await storeRecording(context, { recording, source: 'watch' });
  return recording.id;
}

/**
 * Stores each inbox file as a match, then acknowledges and deletes it. A file that cannot be stored
 * is kept and reported. Rejects, after the last file, when a retry could succeed.
 */
export async function processInbox(context: AppContext, { signal }: WorkerRun): Promise<void> {
  const { watch } = context.gateways;
  const problems: InboxProblem[] = [];
  const retriableErrors: unknown[] = [];

  await watch.fetchPendingTransfers().catch(() => {
    // The link fails while no watch is paired. Files that arrived earlier are still processed.
  });
  for (const fileName of await watch.listInboxFiles()) {
    if (signal.aborted) return;
    let matchId: string | null = null;
    try {
      matchId = await storeInboxFile(context, fileName);
      await watch.acknowledgeMatch(matchId);
      await watch.deleteInboxFile(fileName);
    } catch (error) {
      if (matchId === null) problems.push({ fileName, error: toAppError(error, 'storage_error') });
      if (!(error instanceof DataError)) retriableErrors.push(error);
    }
    await yieldToEventLoop();
  }
  context.dispatch(inboxProblemsChanged(problems));
  if (retriableErrors.length > 0) throw retriableErrors[0];
}
