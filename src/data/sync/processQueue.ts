import { isSessionRejection } from '../api/sendSessionRequest';
import { DataError, hasErrorCode, isTransientError } from '../errors';

/**
 * Calls `processItem` for each item until `shouldStop` returns true, and returns the errors.
 * A rejection of one item does not hold back the others. A failure of the connection or the server
 * ends the pass. The end of the session and a storage failure are rethrown.
 */
export async function processQueue<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<void>,
  shouldStop: () => boolean = () => false,
): Promise<DataError[]> {
  const errors: DataError[] = [];
  for (const item of items) {
    try {
      await processItem(item);
    } catch (error) {
      const hasSessionEnded = isSessionRejection(error) || hasErrorCode(error, 'signed_out');
      if (hasSessionEnded || !(error instanceof DataError)) throw error;
      errors.push(error);
      if (isTransientError(error)) break;
    }
    if (shouldStop()) break;
  }
  return errors;
}

/** A transient error takes precedence: it carries `Retry-After`, and means that items are left. */
export function throwQueueError(errors: readonly DataError[]): void {
  if (errors.length > 0) throw errors.find(isTransientError) ?? errors[0];
}
