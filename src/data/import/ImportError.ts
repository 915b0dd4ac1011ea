export type ImportErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'unsupportedType'
  /** Truncated, or with a value that cannot be read. */
  | 'corrupt'
  | 'noTrackPoints'
  | 'noTimestamps'
  | 'tooLong'
  | 'newerFormat';

export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ImportError';
  }
}
