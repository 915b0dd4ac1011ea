export type RecordingErrorCode = 'corrupt' | 'invalid' | 'newerFormat' | 'tooLong';

export class RecordingError extends Error {
  constructor(
    readonly code: RecordingErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RecordingError';
  }
}
