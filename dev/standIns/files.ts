import { createEventQueue } from '@data/gateways/eventQueue';
import type { FilesGateway, InputFile } from '@data/gateways/files';

export interface FilesStandIn extends FilesGateway {
  /** Simulates "Open with". */
  openFiles(files: InputFile[]): void;
}

export function createInputFile(name: string, bytes: Uint8Array): InputFile {
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFilesStandIn(pickFiles: FilesGateway['pickFiles']): FilesStandIn {
  const openings = createEventQueue<InputFile[]>();
  return { pickFiles, onFilesOpened: openings.subscribe, openFiles: openings.publish };
}
