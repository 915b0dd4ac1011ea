"""Notices reach a player over the WebSocket, and the important ones also by email."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import execute_sql, fetch_rows
from app.feed.schemas import Announcement
from app.live.events import publish_messages
from app.live.schemas import NoticeMessage
from app.notices.mail import compose_mail
from app.notices.models import PendingNotice
from app.notices.schemas import Notice, NoticeKind
from app.schedule.models import SessionRecord

_ANNOUNCEMENT_EXCERPT_LENGTH = 140
_ANNOUNCEMENT_NOTICE_LIFETIME = timedelta(days=7)
_MAX_LISTED_NOTICES = 50

_SELECT_PENDING = text("""
    SELECT notice.*, team.name AS team_name
    FROM pending_notice AS notice
    JOIN team ON team.id = team_id
    WHERE user_id = :user_id AND expires_at > :now
    ORDER BY notice.created_at, notice.id
    LIMIT :row_count
""")

_SELECT_DELIVERIES = text("""
    SELECT notice.*, team.name AS team_name, email, time_zone, location
    FROM pending_notice AS notice
    JOIN team ON team.id = notice.team_id
    JOIN account ON account.id = user_id
    LEFT JOIN team_session ON team_session.id = session_id
    WHERE notice.id = ANY(:notice_ids)
""")


def create_announcement_notice(
    team_id: UUID, user_id: UUID, announcement: Announcement
) -> PendingNotice:
    return PendingNotice(
        team_id=team_id,
        user_id=user_id,
        kind=NoticeKind.ANNOUNCEMENT_POSTED,
        subject=announcement.body[:_ANNOUNCEMENT_EXCERPT_LENGTH],
        announcement_id=announcement.id,
        created_at=announcement.created_at,
        expires_at=announcement.created_at + _ANNOUNCEMENT_NOTICE_LIFETIME,
    )


def create_session_notice(
    kind: NoticeKind, user_id: UUID, sessions: list[SessionRecord], now: datetime
) -> PendingNotice:
    """One notice for `sessions`, the occurrences of a series that concern the player."""
    first = sessions[0]
    return PendingNotice(
        team_id=first.team_id,
        user_id=user_id,
        kind=kind,
        subject=first.title,
        session_id=first.id,
        starts_at=first.starts_at,
        occurrence_count=len(sessions),
        created_at=now,
        expires_at=max(session.starts_at for session in sessions),
    )


async def send_notices(database: AsyncSession, notices: list[PendingNotice]) -> None:
    """Store the notices and their mail. Nothing is delivered unless the transaction commits."""
    if not notices:
        return
    database.add_all(notices)
    await database.flush()
    rows = await execute_sql(
        database, _SELECT_DELIVERIES, notice_ids=[notice.id for notice in notices]
    )
    messages = []
    for row in rows:
        notice = Notice.model_validate(row)
        messages.append((row.user_id, NoticeMessage(notice=notice)))
        if row.email and (
            mail := compose_mail(notice, row.email, row.time_zone, row.location, row.expires_at)
        ):
            database.add(mail)
    await publish_messages(database, messages)


async def discard_session_notices(database: AsyncSession, sessions: list[SessionRecord]) -> None:
    session_ids = [session.id for session in sessions]
    await database.exec(delete(PendingNotice).where(col(PendingNotice.session_id).in_(session_ids)))


async def list_notices(database: AsyncSession, user_id: UUID, now: datetime) -> list[Notice]:
    rows = await fetch_rows(
        database, _SELECT_PENDING, user_id=user_id, now=now, row_count=_MAX_LISTED_NOTICES
    )
    return [Notice.model_validate(row) for row in rows]


async def acknowledge_notice(database: AsyncSession, user_id: UUID, notice_id: UUID) -> None:
    await database.exec(
        delete(PendingNotice).where(
            col(PendingNotice.id) == notice_id, col(PendingNotice.user_id) == user_id
        )
    )
