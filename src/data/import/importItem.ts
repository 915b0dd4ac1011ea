import type { Recording, Sport } from '@domain/types';

import type { InputFile } from '../gateways/files';
import type { ImportFormat } from './parseImportFile';

export type SessionSummary = Pick<Recording, 'startedAt' | 'utcOffsetMin'> & {
  /** Without pauses. */
  durationSec: number;
};

/** A converted file that is not stored yet. */
export interface ImportDraft {
  format: ImportFormat;
  deviceSport: string | null;
  sport: Sport;
  /** The result of `encodeRecording`, which is a small fraction of the size of the file. */
  recordingBytes: Uint8Array;
}

export type ImportItemState =
  | { status: 'queued' | 'archive'; file: InputFile }
  /** `error` is the failure of an earlier attempt to store the draft. */
  | { status: 'ready' | 'confirmed'; session: SessionSummary; draft: ImportDraft; error?: unknown }
  | { status: 'imported' | 'duplicate'; session: SessionSummary; matchId: string }
  | { status: 'failed'; error: unknown }
  | { status: 'cancelled' };

export type ImportItem = ImportItemState & { key: number; name: string };

export type DraftItem = Extract<ImportItem, { draft: ImportDraft }>;
