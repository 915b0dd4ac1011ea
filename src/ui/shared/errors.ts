import { toAppError, type AppError } from '@data/errors';

import { i18next } from './i18n';
import { errors } from './i18n/en/errors';

function hasKnownCode(error: unknown): error is AppError {
  const code = (error as Partial<AppError> | null | undefined)?.code;
  return code !== undefined && code in errors.codes;
}

/** The player's words for the error of any query or mutation, or for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const { code, retryAfterSec } = hasKnownCode(error) ? error : toAppError(error);
  if ((code === 'rate_limited' || code === 'join_locked') && retryAfterSec) {
    return i18next.t(`errors:retryAfter.${code}`, { count: Math.ceil(retryAfterSec / 60) });
  }
  return i18next.t(`errors:codes.${code in errors.codes ? code : 'unexpected_error'}`);
}
