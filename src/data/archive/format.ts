import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { profileFormSchema } from '@domain/text';

import { settingsSchema } from '../preferences/preferencesSlice';

export const ARCHIVE_FORMAT = 'mezzala-archive';
export const ARCHIVE_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';

export const MAX_ARCHIVE_MATCH_COUNT = 5000;

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().min(1),
});

const manifestEntrySchema = z.object({
  id: z.guid(),
  /** The account that had claimed the match, or null. */
  ownerId: z.guid().nullable(),
  checksum: z.string(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  exportedAt: z.iso.datetime(),
  profile: profileFormSchema.nullable(),
  settings: settingsSchema.omit({ onboardingCompleted: true }),
  /** Oldest first. */
  matches: z.array(manifestEntrySchema).max(MAX_ARCHIVE_MATCH_COUNT),
  /** Matches that the export left out because their recording was not on the phone. */
  omittedCount: z.int().min(0),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

export function getMatchPath(matchId: string): string {
  return `matches/${matchId}.json`;
}

export function getRecordingPath(matchId: string): string {
  return `recordings/${matchId}.gz`;
}

/** fflate verifies neither the CRC of a ZIP entry nor that of a gzip stream. */
export function calculateChecksum(matchBytes: Uint8Array, recordingBytes: Uint8Array): string {
  return bytesToHex(sha256.create().update(matchBytes).update(recordingBytes).digest());
}
