from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from app.accounts.schemas import Player
from app.schemas import ApiSchema, Instant, SingleLine, Trimmed

_MAX_START_YEAR = 2100

_load_time_zone_names = cache(available_timezones)


def _check_time_zone(name: str) -> str:
    if name not in _load_time_zone_names():
        raise ValueError("timeZone must be an IANA time zone name")
    return name


def _check_start_year(starts_at: datetime) -> datetime:
    if starts_at.year > _MAX_START_YEAR:
        raise ValueError(f"startsAt must not be after the year {_MAX_START_YEAR}")
    return starts_at


class Answer(StrEnum):
    GOING = "going"
    MAYBE = "maybe"
    NO = "no"


class SessionPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class OccurrenceScope(StrEnum):
    """`following` is this session and the later occurrences of its weekly series."""

    SINGLE = "single"
    FOLLOWING = "following"


class SessionFields(ApiSchema):
    title: Annotated[str, StringConstraints(min_length=1, max_length=80), Trimmed, SingleLine]
    location: (
        Annotated[str, StringConstraints(min_length=1, max_length=80), Trimmed, SingleLine] | None
    )
    starts_at: Annotated[Instant, AfterValidator(_check_start_year)]
    time_zone: Annotated[str, StringConstraints(max_length=64), AfterValidator(_check_time_zone)]
    """IANA name. Weekly occurrences keep the wall-clock time of `startsAt` in this zone."""
    player_limit: Annotated[int, Field(ge=1, le=40)] | None


class SessionCreation(SessionFields):
    id: UUID
    occurrence_count: Annotated[int, Field(ge=1, le=52)]
    """1 for a single session, otherwise the number of consecutive weeks."""


class SessionEdit(SessionFields):
    scope: OccurrenceScope


class SessionCancellation(ApiSchema):
    scope: OccurrenceScope


class RsvpChange(ApiSchema):
    answer: Answer


class RsvpCounts(ApiSchema):
    going: int
    """Excludes the waiting list."""
    waiting: int
    maybe: int
    no: int
    unanswered: int


class TeamSession(ApiSchema):
    id: UUID
    team_id: UUID
    series_id: UUID | None
    """Shared by the occurrences of a weekly session; null for a single one."""
    title: str
    location: str | None
    starts_at: Instant
    time_zone: str
    player_limit: int | None
    cancelled: bool
    counts: RsvpCounts
    going_preview: list[Player]
    """The first four players who are going."""
    viewer_answer: Answer | None
    viewer_waiting_position: int | None
    """Starts at 1. Not null when the viewer answered `going` and the session is full."""


class RsvpLists(ApiSchema):
    """`going` and `waiting` are in order of answer; `unanswered` is in order of joining."""

    going: list[Player]
    waiting: list[Player]
    maybe: list[Player]
    no: list[Player]
    unanswered: list[Player]


class TeamSessionDetail(TeamSession):
    players: RsvpLists


class SessionPage(ApiSchema):
    items: list[TeamSession]
    next_cursor: str | None


class GoingSession(ApiSchema):
    id: UUID
    team_id: UUID
    team_name: str
    title: str
    location: str | None
    starts_at: Instant
