"""The rules of time for a session and its weekly series."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError, ErrorCode
from app.schedule.models import SessionRecord
from app.schedule.schemas import OccurrenceScope


def add_weeks(instant: datetime, week_count: int, time_zone: str) -> datetime:
    """Keep the wall-clock time in `time_zone`. A time that daylight saving skips moves forward."""
    if week_count == 0:
        return instant
    return (instant.astimezone(ZoneInfo(time_zone)) + timedelta(weeks=week_count)).astimezone(UTC)


def require_open(session: SessionRecord, now: datetime) -> None:
    if session.cancelled:
        raise ApiError(ErrorCode.SESSION_CANCELLED, f"Session {session.id} is cancelled")
    if session.starts_at <= now:
        raise ApiError(ErrorCode.SESSION_STARTED, f"Session {session.id} has started")


async def list_open_occurrences(
    database: AsyncSession, session: SessionRecord, scope: OccurrenceScope, now: datetime
) -> list[SessionRecord]:
    """The occurrences in `scope` that are neither cancelled nor started, in series order."""
    is_series = scope is OccurrenceScope.FOLLOWING and session.series_id is not None
    result = await database.exec(
        select(SessionRecord)
        .where(
            SessionRecord.series_id == session.series_id
            if is_series
            else SessionRecord.id == session.id,
            SessionRecord.week_index >= session.week_index,
            SessionRecord.starts_at > now,
            ~col(SessionRecord.cancelled),
        )
        .order_by(col(SessionRecord.week_index))
    )
    return list(result)
