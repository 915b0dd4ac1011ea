import type { AppContext } from '../context';
import { DataError } from '../errors';
import { createCommandFn, localApi } from '../localApi';
import { eraseDeviceData } from './eraseDeviceData';
import { refreshWatchLink } from './watchLink';

/** Rejects when the backup fails. Inbox failures are reported by `selectInboxProblems`. */
async function syncNow(context: AppContext): Promise<void> {
  await Promise.all([refreshWatchLink(context), context.workers.inbox.requestRun()]);
  const error = await context.workers.sync.requestRun();
  if (error) throw new DataError(error.code, 'The sync run failed', error);
}

async function discardInboxFile(
  { gateways, workers }: AppContext,
  fileName: string,
): Promise<void> {
  await gateways.watch.acknowledgeMatch(fileName.replace(/\.json$/, '')).catch(() => {
    // Without the acknowledgement the watch delivers the file again, which loses nothing.
  });
  await gateways.watch.deleteInboxFile(fileName);
  await workers.inbox.requestRun();
}

export const deviceApi = localApi.injectEndpoints({
  endpoints: build => ({
    syncNow: build.mutation<null, void>({ queryFn: createCommandFn(syncNow) }),
    refreshWatchStatus: build.mutation<null, void>({ queryFn: createCommandFn(refreshWatchLink) }),
    /** Deletes an unreadable file for good, on the watch too. */
    discardInboxFile: build.mutation<null, string>({ queryFn: createCommandFn(discardInboxFile) }),
    eraseDeviceData: build.mutation<null, void>({ queryFn: createCommandFn(eraseDeviceData) }),
  }),
});

export const {
  useSyncNowMutation,
  useRefreshWatchStatusMutation,
  useDiscardInboxFileMutation,
  useEraseDeviceDataMutation,
} = deviceApi;
