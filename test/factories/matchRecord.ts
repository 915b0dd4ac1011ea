import { toStoredFigures, type MatchRecord } from '@data/matches/matchRecord';
import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import type { Recording } from '@domain/types';

/** The match that the phone would upload for `recording`. */
export function createMatchRecord(
  recording: Recording,
  overrides: Partial<MatchRecord> = {},
): MatchRecord {
  return {
    id: recording.id,
    source: 'watch',
    utcOffsetMin: recording.utcOffsetMin,
    locationGranted: recording.locationGranted,
    healthGranted: recording.healthGranted,
    sport: recording.sport,
    title: null,
    indoor: false,
    visibility: 'private',
    rotateSecondHalf: true,
    pitchAdjustment: null,
    figures: toStoredFigures(analyzeRecording(recording)),
    ...overrides,
  };
}
