import type { ErrorCode as ServerErrorCode } from './api/generated';

/** Failures that the phone detects itself. */
export type LocalErrorCode =
  | 'network_error'
  | 'request_timeout'
  | 'server_error'
  | 'invalid_response'
  | 'signed_out'
  | 'identity_provider_failed'
  | 'storage_full'
  | 'storage_error'
  | 'migration_failed'
  | 'database_too_new'
  | 'match_missing'
  | 'recording_unavailable'
  | 'recording_corrupt'
  | 'recording_too_new'
  | 'unexpected_error';

export type ErrorCode = LocalErrorCode | ServerErrorCode;

/** The serializable form of every failure. Each query and mutation reports its error as one. */
export interface AppError {
  code: ErrorCode;
  /** The HTTP status, when the server answered. */
  status?: number;
  retryAfterSec?: number;
}

/** An `AppError` that can be thrown. */
export class DataError extends Error implements AppError {
  readonly code: ErrorCode;
  readonly status?: number;
  readonly retryAfterSec?: number;

  constructor(
    code: ErrorCode,
    message: string,
    details: Omit<AppError, 'code'> & { cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause });
    this.name = 'DataError';
    this.code = code;
    this.status = details.status;
    this.retryAfterSec = details.retryAfterSec;
  }
}

/** The messages of SQLITE_FULL and ENOSPC. The native modules report no portable error code. */
const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left/i;

export function toAppError(error: unknown, fallbackCode: ErrorCode = 'unexpected_error'): AppError {
  if (error instanceof DataError) {
    return { code: error.code, status: error.status, retryAfterSec: error.retryAfterSec };
  }
  return { code: DISK_FULL_PATTERN.test(String(error)) ? 'storage_full' : fallbackCode };
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof DataError && codes.includes(error.code);
}

/** Whether the cause is the connection or the server's state rather than the request. */
export function isTransientError({ code, status = 0 }: AppError): boolean {
  return code === 'network_error' || code === 'request_timeout' || status === 429 || status >= 500;
}
