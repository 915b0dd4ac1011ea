/** Adds (`+`) or subtracts (`-`) one row of `matches` in its owner's totals. */
function createTotalsStatement(row: 'NEW' | 'OLD', sign: '+' | '-'): string {
  return `
    INSERT INTO match_totals (owner_key, match_count, duration_sec, distance_mm, sprint_count, active_cal)
    VALUES (
      coalesce(${row}.owner_id, ''),
      ${sign}1,
      ${sign}${row}.duration_sec,
      ${sign}round(coalesce(${row}.distance_m, 0) * 1000),
      ${sign}coalesce(${row}.sprint_count, 0),
      ${sign}round(coalesce(${row}.figures ->> 'activeKcal', 0) * 1000)
    )
    ON CONFLICT (owner_key) DO UPDATE SET
      match_count = match_count + excluded.match_count,
      duration_sec = duration_sec + excluded.duration_sec,
      distance_mm = distance_mm + excluded.distance_mm,
      sprint_count = sprint_count + excluded.sprint_count,
      active_cal = active_cal + excluded.active_cal;`;
}

export const INITIAL_SCHEMA = [
  `CREATE TABLE accounts (
    id TEXT PRIMARY KEY NOT NULL,
    email TEXT,
    -- Set only for the account that signed in last.
    session_status TEXT CHECK (session_status IN ('signedIn', 'signedOut', 'expired')),
    -- The change feed has been applied up to this revision.
    feed_revision INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE VIEW last_account AS SELECT * FROM accounts WHERE session_status IS NOT NULL`,

  `CREATE TABLE matches (
    id TEXT PRIMARY KEY NOT NULL,
    -- Null while unclaimed. Not indexed, so that the list always follows matches_by_start.
    owner_id TEXT,
    source TEXT NOT NULL,
    utc_offset_min INTEGER NOT NULL,
    location_granted INTEGER NOT NULL,
    health_granted INTEGER NOT NULL,
    started_at_ms INTEGER NOT NULL,
    -- The last server revision that was applied. Null until the server is known to have the match.
    revision INTEGER,
    sync_state TEXT NOT NULL CHECK (sync_state IN ('local', 'uploading', 'synced', 'failed')),
    -- Requests started since the server last confirmed the match.
    attempt_count INTEGER NOT NULL DEFAULT 0,
    -- Set from an archive restore until the first upload attempt.
    is_from_archive INTEGER NOT NULL DEFAULT 0,
    sport TEXT AS (settings ->> 'sport') STORED,
    indoor INTEGER AS (settings ->> 'indoor') STORED,
    visibility TEXT AS (settings ->> 'visibility') STORED,
    has_pitch_adjustment INTEGER AS (settings ->> 'pitchAdjustment' IS NOT NULL) STORED,
    gender TEXT AS (figures ->> 'gender') STORED,
    duration_sec INTEGER AS (figures ->> 'durationSec') STORED,
    energy_score INTEGER AS (figures ->> iif(indoor, 'indoorScore', 'outdoorScore')) STORED,
    -- GPS metrics are null for an indoor match.
    distance_m REAL AS (iif(indoor, NULL, figures ->> 'distanceM')) STORED,
    top_speed_kmh REAL AS (iif(indoor, NULL, figures ->> 'topSpeedKmh')) STORED,
    sprint_count INTEGER AS (iif(indoor, NULL, figures ->> 'sprintCount')) STORED,
    -- JSON: MatchSettings, MatchFigures and the minute stats as columns.
    settings TEXT NOT NULL,
    figures TEXT NOT NULL,
    minute_stats TEXT NOT NULL
  )`,
  `CREATE VIEW visible_matches AS
    SELECT * FROM matches WHERE owner_id IS NULL OR owner_id = (SELECT id FROM last_account)`,
  `CREATE INDEX matches_by_start ON matches (started_at_ms, id)`,
  `CREATE INDEX matches_by_sport ON matches (sport, started_at_ms, id)`,
  `CREATE INDEX matches_by_energy_score ON matches (energy_score DESC, started_at_ms)`,
  `CREATE INDEX matches_by_distance ON matches (distance_m DESC, started_at_ms)`,
  `CREATE INDEX matches_by_top_speed ON matches (top_speed_kmh DESC, started_at_ms)`,
  `CREATE INDEX matches_by_sprint_count ON matches (sprint_count DESC, started_at_ms)`,
  `CREATE INDEX matches_with_pitch_adjustment ON matches (started_at_ms) WHERE has_pitch_adjustment`,
  `CREATE INDEX matches_unsent ON matches (attempt_count, started_at_ms DESC)
    WHERE sync_state <> 'synced'`,

  // Integer units, so that adding and subtracting accumulates no rounding error.
  `CREATE TABLE match_totals (
    -- The owner's id, or the empty string for unclaimed matches.
    owner_key TEXT PRIMARY KEY NOT NULL,
    match_count INTEGER NOT NULL,
    duration_sec INTEGER NOT NULL,
    distance_mm INTEGER NOT NULL,
    sprint_count INTEGER NOT NULL,
    active_cal INTEGER NOT NULL
  )`,

  `CREATE TABLE recordings (
    match_id TEXT PRIMARY KEY NOT NULL,
    -- The untrimmed span, which identifies the session.
    started_at_ms INTEGER NOT NULL,
    elapsed_sec INTEGER NOT NULL,
    -- JSON. Null without a position. It never leaves the phone.
    venue TEXT,
    bytes BLOB NOT NULL
  )`,
  `CREATE INDEX recordings_by_start ON recordings (started_at_ms)`,

  `CREATE TABLE thumbnails (
    match_id TEXT PRIMARY KEY NOT NULL,
    is_stale INTEGER NOT NULL,
    -- JSON. Null without a position.
    thumbnail TEXT
  )`,
  `CREATE INDEX thumbnails_stale ON thumbnails (match_id) WHERE is_stale`,

  // The edited value is the one in `matches`.
  `CREATE TABLE pending_edits (
    match_id TEXT NOT NULL,
    field TEXT NOT NULL,
    -- The revision that the player saw when editing. 0 if the match had none.
    base_revision INTEGER NOT NULL,
    PRIMARY KEY (match_id, field)
  )`,

  `CREATE TABLE pending_downloads (
    match_id TEXT PRIMARY KEY NOT NULL,
    started_at_ms INTEGER NOT NULL,
    failure_count INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE INDEX pending_downloads_in_order ON pending_downloads (failure_count, started_at_ms DESC)`,

  // Kept permanently, so that a second delivery by the watch cannot restore a deleted match.
  `CREATE TABLE tombstones (
    match_id TEXT NOT NULL,
    owner_id TEXT,
    is_unsent INTEGER NOT NULL,
    -- The match that replaced this duplicate. The deletion is sent after that match's upload.
    replacement_id TEXT,
    failure_count INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE UNIQUE INDEX tombstones_by_match ON tombstones (match_id, coalesce(owner_id, ''))`,
  `CREATE INDEX tombstones_unsent ON tombstones (owner_id, failure_count) WHERE is_unsent`,

  `CREATE TRIGGER matches_after_insert AFTER INSERT ON matches BEGIN
    ${createTotalsStatement('NEW', '+')}
  END`,
  `CREATE TRIGGER matches_after_update AFTER UPDATE OF owner_id, settings, figures ON matches BEGIN
    ${createTotalsStatement('OLD', '-')}
    ${createTotalsStatement('NEW', '+')}
  END`,
  `CREATE TRIGGER matches_after_id_change AFTER UPDATE OF id ON matches BEGIN
    UPDATE recordings SET match_id = NEW.id WHERE match_id = OLD.id;
    UPDATE thumbnails SET match_id = NEW.id WHERE match_id = OLD.id;
    UPDATE pending_edits SET match_id = NEW.id WHERE match_id = OLD.id;
    UPDATE pending_downloads SET match_id = NEW.id WHERE match_id = OLD.id;
    UPDATE tombstones SET replacement_id = NEW.id WHERE replacement_id = OLD.id AND is_unsent;
  END`,
  `CREATE TRIGGER matches_after_delete AFTER DELETE ON matches BEGIN
    ${createTotalsStatement('OLD', '-')}
    DELETE FROM recordings WHERE match_id = OLD.id;
    DELETE FROM thumbnails WHERE match_id = OLD.id;
    DELETE FROM pending_edits WHERE match_id = OLD.id;
    DELETE FROM pending_downloads WHERE match_id = OLD.id;
  END`,
];
