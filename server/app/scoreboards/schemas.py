from uuid import UUID

from app.accounts.schemas import Player
from app.matches.schemas import Sport
from app.schemas import ApiSchema, Instant


class MatchSummary(ApiSchema):
    """The allow-list of match fields that teammates see. GPS metrics are null when indoor."""

    id: UUID
    owner_id: UUID
    display_name: str
    sport: Sport
    started_at: Instant
    ended_at: Instant
    duration_sec: int
    indoor: bool
    energy_score: int | None
    avg_hr: int | None
    max_hr: int | None
    active_kcal: float | None
    distance_m: float | None
    top_speed_kmh: float | None
    hsr_count: int | None
    hsr_distance_m: float | None
    sprint_count: int | None
    accel_count: int | None
    decel_count: int | None
    direction_changes: int | None


class ScoreboardRow(ApiSchema):
    rank: int | None
    """Equal scores share a rank. Null without a score."""
    match: MatchSummary


class ScoreboardHeader(ApiSchema):
    id: UUID
    team_id: UUID
    team_name: str
    title: str | None
    """The title of the overlapping scheduled session."""
    started_at: Instant
    player_count: int


class Scoreboard(ScoreboardHeader):
    rows: list[ScoreboardRow]


class ScoreboardLeader(Player):
    rank: int
    energy_score: int


class ScoreboardPreview(ScoreboardHeader):
    leaders: list[ScoreboardLeader]
    """The first three rows that have a score."""
    viewer_rank: int | None


class ScoreboardPage(ApiSchema):
    items: list[ScoreboardPreview]
    next_cursor: str | None
