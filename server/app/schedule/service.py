"""Creating, editing and cancelling sessions. The caller holds the team's lock."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import acquire_named_lock
from app.errors import ApiError, ErrorCode
from app.feed.service import add_cancellation
from app.live.events import publish_team_change
from app.live.schemas import TeamTopic
from app.notices.schemas import NoticeKind
from app.notices.service import create_session_notice, discard_session_notices, send_notices
from app.schedule.models import SessionRecord
from app.schedule.occurrences import add_weeks, list_open_occurrences, require_open
from app.schedule.rsvps import group_sessions_by_attendee, update_waiting_lists
from app.schedule.schemas import OccurrenceScope, SessionCreation, SessionEdit, SessionFields
from app.teams.access import TeamAccess
from app.teams.service import list_member_ids

# A team shows its next session, and a scoreboard takes its title from one.
_AFFECTED_TOPICS = (TeamTopic.TEAM, TeamTopic.SCHEDULE, TeamTopic.SCOREBOARDS)


async def create_sessions(
    database: AsyncSession, admin: TeamAccess, creation: SessionCreation, now: datetime
) -> None:
    # The team's lock does not order two teams that send the same id.
    await acquire_named_lock(database, f"session:{creation.id}")
    if existing := await database.get(SessionRecord, creation.id):
        if existing.team_id != admin.team_id:
            raise ApiError(ErrorCode.ID_CONFLICT, f"id {creation.id} is in use")
        return
    _require_future_start(creation, now)

    series_id = uuid4() if creation.occurrence_count > 1 else None
    sessions = [
        SessionRecord(
            id=creation.id if week_index == 0 else uuid4(),
            team_id=admin.team_id,
            series_id=series_id,
            week_index=week_index,
            **_build_occurrence_values(creation, week_index),
        )
        for week_index in range(creation.occurrence_count)
    ]
    database.add_all(sessions)
    await database.flush()
    await publish_team_change(database, admin.team_id, *_AFFECTED_TOPICS)
    notices = [
        create_session_notice(NoticeKind.SESSION_SCHEDULED, member_id, sessions, now)
        for member_id in await list_member_ids(database, admin.team_id)
        if member_id != admin.user_id
    ]
    await send_notices(database, notices)


async def edit_sessions(
    database: AsyncSession, admin: TeamAccess, session_id: UUID, edit: SessionEdit, now: datetime
) -> None:
    first = await database.get_one(SessionRecord, session_id)
    require_open(first, now)
    _require_future_start(edit, now)

    sessions = await list_open_occurrences(database, first, edit.scope, now)
    rescheduled_sessions = []
    for session in sessions:
        values = _build_occurrence_values(edit, session.week_index - first.week_index)
        if (session.starts_at, session.location) != (values["starts_at"], values["location"]):
            rescheduled_sessions.append(session)
        session.sqlmodel_update(values)
    await database.flush()
    await publish_team_change(database, admin.team_id, *_AFFECTED_TOPICS)

    sessions_by_attendee = await group_sessions_by_attendee(database, rescheduled_sessions)
    notices = [
        create_session_notice(NoticeKind.SESSION_RESCHEDULED, user_id, attended_sessions, now)
        for user_id, attended_sessions in sessions_by_attendee.items()
        if user_id != admin.user_id
    ]
    await send_notices(database, notices)
    await update_waiting_lists(database, sessions, now)


async def cancel_sessions(
    database: AsyncSession, session_id: UUID, scope: OccurrenceScope, now: datetime
) -> None:
    first = await database.get_one(SessionRecord, session_id)
    if not first.cancelled:
        require_open(first, now)
    sessions = await list_open_occurrences(database, first, scope, now)
    if not sessions:
        return

    for session in sessions:
        session.cancelled = True
    add_cancellation(database, sessions, now)
    await database.flush()
    await publish_team_change(database, first.team_id, *_AFFECTED_TOPICS, TeamTopic.FEED)

    await discard_session_notices(database, sessions)
    sessions_by_attendee = await group_sessions_by_attendee(database, sessions)
    notices = [
        create_session_notice(NoticeKind.SESSION_CANCELLED, user_id, attended_sessions, now)
        for user_id, attended_sessions in sessions_by_attendee.items()
    ]
    await send_notices(database, notices)


def _require_future_start(fields: SessionFields, now: datetime) -> None:
    if fields.starts_at <= now:
        raise ApiError(ErrorCode.START_IN_PAST, "startsAt must be later than the server's time")


def _build_occurrence_values(fields: SessionFields, week_count: int) -> dict[str, Any]:
    values = fields.model_dump(by_alias=False, include=set(SessionFields.model_fields))
    return values | {"starts_at": add_weeks(fields.starts_at, week_count, fields.time_zone)}
