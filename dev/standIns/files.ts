import type { FilesGateway, InputFile } from '@data/gateways/files';

import { createEmitter } from './observable';

export interface FilesStandIn extends FilesGateway {
  /** Simulates "Open with". */
  openFiles(files: InputFile[]): void;
}

export function createInputFile(name: string, bytes: Uint8Array): InputFile {
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFilesStandIn(pickFiles: FilesGateway['pickFiles']): FilesStandIn {
  const openings = createEmitter<InputFile[]>();
  return { pickFiles, onFilesOpened: openings.subscribe, openFiles: openings.emit };
}
