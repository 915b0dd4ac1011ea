export interface InputFile {
  name: string;
  /** Null when the provider does not report it. */
  sizeBytes: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
}

export interface FilesGateway {
  /** Opens the system file picker. Resolves with an empty array when it is cancelled. */
  pickFiles(): Promise<InputFile[]>;
  /** Calls `listener` for "Open with", including the launch. Returns the unsubscribe function. */
  onFilesOpened(listener: (files: InputFile[]) => void): () => void;
}
