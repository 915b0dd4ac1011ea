import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { selectEnergyScore } from '@domain/energyScore';
import type {
  Match,
  MatchFigures,
  MatchSettings,
  MatchSource,
  MinuteStat,
  SyncState,
} from '@domain/types';

/** Minute stats as one array per metric, as they are stored and sent. */
export type MinuteColumns = Record<Exclude<keyof MinuteStat, 'minute'>, number[]>;

export interface StoredFigures extends MatchFigures {
  minuteStats: MinuteColumns;
}

/** The fields that can change after a match is stored. Each is one unit in a sync conflict. */
export interface EditableFields extends MatchSettings {
  figures: StoredFigures;
}

export type EditableField = keyof EditableFields;

/** Everything about a match but its recording and its sync state, in the shape of an upload. */
export interface MatchRecord extends EditableFields {
  id: string;
  source: MatchSource;
  utcOffsetMin: number;
  locationGranted: boolean;
  healthGranted: boolean;
}

export const SETTINGS_FIELDS = [
  'sport',
  'title',
  'indoor',
  'visibility',
  'rotateSecondHalf',
  'pitchAdjustment',
] as const satisfies (keyof MatchSettings)[];

export const EDITABLE_FIELDS = [...SETTINGS_FIELDS, 'figures'] as const;

export interface MatchRow {
  id: string;
  owner_id: string | null;
  source: MatchSource;
  utc_offset_min: number;
  location_granted: number;
  health_granted: number;
  sync_state: SyncState;
  settings: string;
  figures: string;
}

export const MATCH_COLUMNS =
  'id, owner_id, source, utc_offset_min, location_granted, health_granted, sync_state, settings, figures';

export function toMatch(row: MatchRow): Match {
  const settings: MatchSettings = JSON.parse(row.settings);
  const figures: MatchFigures = JSON.parse(row.figures);
  return {
    ...settings,
    ...figures,
    id: row.id,
    ownerId: row.owner_id,
    source: row.source,
    utcOffsetMin: row.utc_offset_min,
    locationGranted: row.location_granted === 1,
    healthGranted: row.health_granted === 1,
    energyScore: selectEnergyScore(figures, settings.indoor),
    syncState: row.sync_state,
  };
}

export function toStoredFigures(analysis: {
  figures: MatchFigures;
  minuteStats: readonly MinuteStat[];
}): StoredFigures {
  const { figures, minuteStats } = analysis;
  return {
    ...figures,
    minuteStats: {
      distanceM: minuteStats.map(row => row.distanceM),
      hsrM: minuteStats.map(row => row.hsrM),
      sprints: minuteStats.map(row => row.sprints),
      agility: minuteStats.map(row => row.agility),
    },
  };
}

export function toMinuteStats(columns: MinuteColumns): MinuteStat[] {
  return columns.distanceM.map((distanceM, index) => ({
    minute: index + 1,
    distanceM,
    hsrM: columns.hsrM[index],
    sprints: columns.sprints[index],
    agility: columns.agility[index],
  }));
}

export function pickFields<Field extends EditableField>(
  source: Pick<EditableFields, Field>,
  fields: readonly Field[],
): Pick<EditableFields, Field> {
  const entries = fields.map(field => [field, source[field]]);
  return Object.fromEntries(entries);
}

/** Deep equality of JSON values, in any key order. */
export function isEqualValue(left: unknown, right: unknown): boolean {
  return copyWithStructuralSharing(left, right) === left;
}
