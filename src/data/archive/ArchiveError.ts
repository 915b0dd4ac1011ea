export type ArchiveErrorCode =
  /** Not a ZIP file, or one without Mezzala's manifest. */
  | 'foreign'
  /** Truncated, or with an entry that cannot be read. */
  | 'damaged'
  | 'newerVersion'
  | 'tooLarge';

export class ArchiveError extends Error {
  constructor(
    readonly code: ArchiveErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ArchiveError';
  }
}
