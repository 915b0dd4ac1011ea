import { toAppError, type AppError } from '@data/errors';

import { i18next } from './i18n';
import { errors } from './i18n/en/errors';

function isAppError(error: unknown): error is AppError {
  return typeof error === 'object' && error !== null && 'code' in error;
}

/** The player's words for the error of any query or mutation, or for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const { code, retryAfterSec } = isAppError(error) ? error : toAppError(error);
  if ((code === 'rate_limited' || code === 'join_locked') && retryAfterSec) {
    return i18next.t(`errors:retryAfter.${code}`, { count: Math.ceil(retryAfterSec / 60) });
  }
  return i18next.t(`errors:codes.${code in errors.codes ? code : 'unexpected_error'}`);
}
