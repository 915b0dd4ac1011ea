import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import { selectEnergyScore } from '@domain/energyScore';
import { isIndoorSuggested, isInitiallyIndoor } from '@domain/indoor';
import type { Gender, Match, MatchFigures, MinuteStat } from '@domain/types';
import { readRecordingFile } from './readRecordingFile';

export interface AnalyzedMatch
  extends
    MatchFigures,
    Pick<
      Match,
      'id' | 'ownerId' | 'sport' | 'energyScore' | 'indoor' | 'visibility' | 'syncState'
    > {
  deletedAt: null;
  indoorSuggested: boolean;
  minuteStats: MinuteStat[];
}

/** Returns the match that a phone without an account would store for the file at `path`. */
export function analyzeFile(path: string, gender?: Gender): AnalyzedMatch {
  const recording = readRecordingFile(path);
  const { figures, minuteStats } = analyzeRecording(recording, { gender });
  const indoor = isInitiallyIndoor(figures);
  return {
    id: recording.id,
    ownerId: null,
    sport: recording.sport,
    ...figures,
    energyScore: selectEnergyScore(figures, indoor),
    indoor,
    visibility: 'private',
    syncState: 'local',
    deletedAt: null,
    indoorSuggested: isIndoorSuggested(figures),
    minuteStats,
  };
}
