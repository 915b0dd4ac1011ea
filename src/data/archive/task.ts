export interface Progress {
  doneCount: number;
  totalCount: number;
}

export interface TaskOptions {
  /** Checked before each match. */
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/** React Native's `AbortSignal` has no method of this name. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The task was aborted');
}
