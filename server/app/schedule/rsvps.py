"""Answers and the waiting list. The caller of every function holds the team's lock."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.live.events import publish_team_change
from app.live.schemas import TeamTopic
from app.notices.schemas import NoticeKind
from app.notices.service import create_session_notice, send_notices
from app.schedule.models import Rsvp, SessionRecord
from app.schedule.occurrences import require_open
from app.schedule.schemas import Answer


async def set_answer(
    database: AsyncSession, session_id: UUID, user_id: UUID, answer: Answer, now: datetime
) -> None:
    session = await database.get_one(SessionRecord, session_id)
    require_open(session, now)
    rsvps = await _list_rsvps(database, [session])
    if any(rsvp.user_id == user_id and rsvp.answer is answer for rsvp in rsvps):
        return

    going_count = sum(rsvp.answer is Answer.GOING for rsvp in rsvps)
    await database.merge(
        Rsvp(
            session_id=session_id,
            user_id=user_id,
            answer=answer,
            sequence_number=rsvps[-1].sequence_number + 1 if rsvps else 1,
            is_waiting=answer is Answer.GOING and _exceeds_limit(session, going_count),
            updated_at=now,
        )
    )
    await update_waiting_lists(database, [session], now)
    await publish_team_change(database, session.team_id, TeamTopic.TEAM, TeamTopic.SCHEDULE)


async def withdraw_future_answers(
    database: AsyncSession, team_id: UUID, user_id: UUID, now: datetime
) -> None:
    result = await database.exec(
        select(SessionRecord)
        .join(Rsvp)
        .where(
            SessionRecord.team_id == team_id, SessionRecord.starts_at > now, Rsvp.user_id == user_id
        )
    )
    sessions = result.all()
    await database.exec(
        delete(Rsvp).where(
            col(Rsvp.user_id) == user_id,
            col(Rsvp.session_id).in_([session.id for session in sessions]),
        )
    )
    open_sessions = [session for session in sessions if not session.cancelled]
    await update_waiting_lists(database, open_sessions, now)


async def update_waiting_lists(
    database: AsyncSession, sessions: list[SessionRecord], now: datetime
) -> None:
    """Give each session's places to its earliest Going answers, and notify whoever moves."""
    going_by_session: dict[UUID, list[Rsvp]] = defaultdict(list)
    for rsvp in await _list_rsvps(database, sessions):
        if rsvp.answer is Answer.GOING:
            going_by_session[rsvp.session_id].append(rsvp)

    notices = []
    for session in sessions:
        for index, rsvp in enumerate(going_by_session[session.id]):
            is_waiting = _exceeds_limit(session, index)
            if is_waiting != rsvp.is_waiting:
                rsvp.is_waiting = is_waiting
                kind = (
                    NoticeKind.WAITING_LIST_DEMOTED
                    if is_waiting
                    else NoticeKind.WAITING_LIST_PROMOTED
                )
                notices.append(create_session_notice(kind, rsvp.user_id, [session], now))
    await send_notices(database, notices)


async def group_sessions_by_attendee(
    database: AsyncSession, sessions: list[SessionRecord]
) -> dict[UUID, list[SessionRecord]]:
    """Map each player to those of `sessions` that they answered Going or Maybe to."""
    attendee_ids_by_session: dict[UUID, list[UUID]] = defaultdict(list)
    for rsvp in await _list_rsvps(database, sessions):
        if rsvp.answer is not Answer.NO:
            attendee_ids_by_session[rsvp.session_id].append(rsvp.user_id)
    sessions_by_attendee: dict[UUID, list[SessionRecord]] = defaultdict(list)
    for session in sessions:
        for user_id in attendee_ids_by_session[session.id]:
            sessions_by_attendee[user_id].append(session)
    return sessions_by_attendee


def _exceeds_limit(session: SessionRecord, going_index: int) -> bool:
    return session.player_limit is not None and going_index >= session.player_limit


async def _list_rsvps(database: AsyncSession, sessions: list[SessionRecord]) -> list[Rsvp]:
    result = await database.exec(
        select(Rsvp)
        .where(col(Rsvp.session_id).in_([session.id for session in sessions]))
        .order_by(col(Rsvp.sequence_number))
    )
    return list(result)
