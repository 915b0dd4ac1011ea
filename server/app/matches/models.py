from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKeyConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSON
from sqlmodel import BigInteger, Field

from app.accounts.schemas import Gender
from app.database import TableModel, create_enum_type
from app.matches.schemas import IndoorReason, MatchSource, Sport, Visibility

MIN_RANKED_DURATION_SEC = 300
MAX_PLAUSIBLE_METRES_PER_MINUTE = 250

# The only rule that shows a match to anyone but its owner. Team queries filter on the columns that
# are generated from it.
_IS_SHARED = f"visibility = '{Visibility.TEAM}'"
_ENERGY_SCORE = "CASE WHEN indoor THEN indoor_score ELSE outdoor_score END"
# The distance of an indoor match is GPS noise that its score ignores, so it is not checked.
_IS_RANKED = (
    f"{_IS_SHARED} AND duration_sec >= {MIN_RANKED_DURATION_SEC} AND {_ENERGY_SCORE} IS NOT NULL"
    f" AND (indoor OR distance_m * 60 <= {MAX_PLAUSIBLE_METRES_PER_MINUTE} * duration_sec)"
)

_NULLABLE_JSON: Any = JSON(none_as_null=True)


def _declare_generated_field(expression: str) -> Any:  # noqa: ANN401
    return Field(sa_column_args=[Computed(expression, persisted=True)])


class MatchRecord(TableModel, table=True):
    """Column names equal the field names of MatchUpload and MatchFigures."""

    __tablename__ = "match"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        Index(None, "owner_id", "started_at", postgresql_where=text("is_shared")),
    )

    owner_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
    # The revision of the last edit of visibility, the only field where the last write can lose.
    visibility_revision: int = Field(default=0, sa_type=BigInteger)

    source: MatchSource = Field(sa_type=create_enum_type(MatchSource))
    utc_offset_min: int
    location_granted: bool
    health_granted: bool

    sport: Sport = Field(sa_type=create_enum_type(Sport))
    title: str | None
    indoor: bool
    visibility: Visibility = Field(sa_type=create_enum_type(Visibility))
    rotate_second_half: bool

    algorithm_version: int
    gender: Gender = Field(sa_type=create_enum_type(Gender))
    started_at: datetime
    ended_at: datetime
    duration_sec: int
    distance_m: float
    top_speed_kmh: float
    hsr_count: int
    hsr_distance_m: float
    sprint_count: int
    accel_count: int
    decel_count: int
    direction_changes: int
    avg_hr: int | None
    max_hr: int | None
    active_kcal: float | None
    outdoor_score: int | None
    indoor_score: int | None
    speed_estimated: bool
    indoor_reason: IndoorReason | None = Field(sa_type=create_enum_type(IndoorReason))

    energy_score: int | None = _declare_generated_field(_ENERGY_SCORE)
    is_shared: bool = _declare_generated_field(_IS_SHARED)
    is_ranked: bool = _declare_generated_field(_IS_RANKED)

    pitch_adjustment: dict[str, Any] | None = Field(sa_type=_NULLABLE_JSON)
    trim: dict[str, Any] | None = Field(sa_type=_NULLABLE_JSON)
    minute_stats: dict[str, Any] = Field(sa_type=JSON)


class MatchRecording(TableModel, table=True):
    """The track and the heart-rate series, as uploaded. No team query reads this table."""

    __tablename__ = "match_recording"
    __table_args__ = (
        ForeignKeyConstraint(
            ["owner_id", "match_id"], ["match.owner_id", "match.id"], ondelete="CASCADE"
        ),
    )

    owner_id: UUID = Field(primary_key=True)
    match_id: UUID = Field(primary_key=True)
    content: bytes


class MatchTombstone(TableModel, table=True):
    __tablename__ = "match_tombstone"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    owner_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
