"""What the owner of a match sends and receives. Teammates get `MatchSummary` instead."""

from datetime import timedelta
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator
from pydantic.json_schema import SkipJsonSchema

from app.accounts.schemas import Gender
from app.schemas import ApiSchema, Instant, Trimmed, WithoutNul

MAX_ELAPSED_SEC = 12 * 60 * 60
MAX_MINUTE_COUNT = MAX_ELAPSED_SEC // 60
MAX_REVISION = 2**53 - 1

Seconds = Annotated[int, Field(ge=0, le=MAX_ELAPSED_SEC)]
Count = Annotated[int, Field(ge=0, le=1_000_000)]
Metres = Annotated[float, Field(ge=0, le=50_000_000)]
OffsetMetres = Annotated[float, Field(ge=-50_000_000, le=50_000_000)]
Score = Annotated[int, Field(ge=0, le=100)]
HeartRate = Annotated[int, Field(ge=0, le=300)]
MatchTitle = Annotated[str, StringConstraints(min_length=1, max_length=80), Trimmed, WithoutNul]


class Sport(StrEnum):
    FOOTBALL = "football"
    FUTSAL = "futsal"


class Visibility(StrEnum):
    PRIVATE = "private"
    TEAM = "team"


class MatchSource(StrEnum):
    WATCH = "watch"
    IMPORT = "import"


class IndoorReason(StrEnum):
    NO_POSITIONS = "noPositions"
    POOR_ACCURACY = "poorAccuracy"
    STATIONARY = "stationary"


class Interval(ApiSchema):
    start_sec: Seconds
    end_sec: Seconds


class Trim(Interval):
    breaks: Annotated[list[Interval], Field(max_length=MAX_MINUTE_COUNT)]


class PitchAdjustment(ApiSchema):
    east_m: OffsetMetres
    north_m: OffsetMetres
    bearing_deg: Annotated[float, Field(ge=-3600, le=3600)]
    length_m: Metres
    width_m: Metres


class MinuteStatColumns(ApiSchema):
    """Columns of equal length. Index 0 is minute 1."""

    distance_m: Annotated[list[Metres], Field(max_length=MAX_MINUTE_COUNT)]
    hsr_m: Annotated[list[Metres], Field(max_length=MAX_MINUTE_COUNT)]
    sprints: Annotated[list[Count], Field(max_length=MAX_MINUTE_COUNT)]
    agility: Annotated[list[Count], Field(max_length=MAX_MINUTE_COUNT)]

    @model_validator(mode="after")
    def check_column_lengths(self) -> Self:
        if not len(self.distance_m) == len(self.hsr_m) == len(self.sprints) == len(self.agility):
            raise ValueError("distanceM, hsrM, sprints and agility must have equal lengths")
        return self


class MatchFigures(ApiSchema):
    """The result of the phone's calculation. It is stored and replaced as one value."""

    algorithm_version: Count
    gender: Gender
    trim: Trim | None
    started_at: Instant
    ended_at: Instant
    duration_sec: Seconds
    distance_m: Metres
    top_speed_kmh: Annotated[float, Field(ge=0, le=100)]
    hsr_count: Count
    hsr_distance_m: Metres
    sprint_count: Count
    accel_count: Count
    decel_count: Count
    direction_changes: Count
    avg_hr: HeartRate | None
    max_hr: HeartRate | None
    active_kcal: Annotated[float, Field(ge=0, le=1_000_000)] | None
    outdoor_score: Score | None
    indoor_score: Score | None
    speed_estimated: bool
    indoor_reason: IndoorReason | None
    minute_stats: MinuteStatColumns

    @model_validator(mode="after")
    def check_elapsed_time(self) -> Self:
        elapsed = self.ended_at - self.started_at
        if (
            not timedelta(seconds=self.duration_sec)
            <= elapsed
            <= timedelta(seconds=MAX_ELAPSED_SEC)
        ):
            raise ValueError(
                f"endedAt minus startedAt must be from durationSec to {MAX_ELAPSED_SEC} seconds"
            )
        return self


class MatchUpload(ApiSchema):
    id: UUID
    source: MatchSource
    utc_offset_min: Annotated[int, Field(ge=-1440, le=1440)]
    location_granted: bool
    health_granted: bool
    sport: Sport
    title: MatchTitle | None
    indoor: bool
    visibility: Visibility
    rotate_second_half: bool
    pitch_adjustment: PitchAdjustment | None
    figures: MatchFigures


class StoredMatch(MatchUpload):
    revision: int


class MatchEdit(ApiSchema):
    """An omitted field is unchanged. Only `title` and `pitchAdjustment` accept null."""

    base_revision: Annotated[int, Field(ge=0, le=MAX_REVISION)]
    sport: Sport | SkipJsonSchema[None] = None
    title: MatchTitle | None = None
    indoor: bool | SkipJsonSchema[None] = None
    visibility: Visibility | SkipJsonSchema[None] = None
    rotate_second_half: bool | SkipJsonSchema[None] = None
    pitch_adjustment: PitchAdjustment | None = None
    figures: MatchFigures | SkipJsonSchema[None] = None

    @model_validator(mode="after")
    def reject_null_values(self) -> Self:
        for field_name in sorted(self.model_fields_set - {"title", "pitch_adjustment"}):
            if getattr(self, field_name) is None:
                raise ValueError(f"{type(self).model_fields[field_name].alias} must not be null")
        return self


class MatchDeletion(ApiSchema):
    id: UUID
    revision: int


class MatchChanges(ApiSchema):
    """The current state of each match that changed after `since`, in revision order."""

    matches: list[StoredMatch]
    deletions: list[MatchDeletion]
    revision: int
    """The `since` value of the next request."""
    has_more: bool
