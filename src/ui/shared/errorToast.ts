import { showToast } from './components';
import { getErrorMessage } from './errors';

/** Reports a failed action in the player's words. */
export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
