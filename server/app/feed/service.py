from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import fetch_rows
from app.errors import ApiError, ErrorCode
from app.feed.models import FeedEntry
from app.feed.schemas import Announcement, AnnouncementCreation, Cancellation, FeedPage
from app.live.events import publish_team_change
from app.live.schemas import TeamTopic
from app.notices.service import create_announcement_notice, send_notices
from app.pagination import MAX_SORT_KEY, PageRequest, SortKey
from app.schedule.models import SessionRecord
from app.teams.access import TeamAccess
from app.teams.service import list_member_ids

_ENTRIES = """
    SELECT
        entry.id, entry.created_at, body, session_id, occurrence_count, starts_at,
        CASE WHEN session_id IS NULL THEN 'announcement' ELSE 'cancellation' END AS kind,
        json_build_object('userId', author_id, 'displayName', display_name) AS author,
        title AS session_title
    FROM feed_entry AS entry
    LEFT JOIN account ON account.id = author_id
    LEFT JOIN team_session ON team_session.id = session_id
    WHERE entry.team_id = :team_id
"""
_SELECT_PAGE = text(
    _ENTRIES
    + """
    AND (entry.created_at, entry.id) < (:cursor_instant, :cursor_id)
    ORDER BY entry.created_at DESC, entry.id DESC
    LIMIT :row_count
    """
)
_SELECT_ANNOUNCEMENT = text(_ENTRIES + "AND entry.id = :entry_id AND author_id = :author_id")

_SCHEMA_BY_KIND: dict[str, type[Announcement | Cancellation]] = {
    "announcement": Announcement,
    "cancellation": Cancellation,
}


async def list_entries(database: AsyncSession, team_id: UUID, page: PageRequest) -> FeedPage:
    rows = await fetch_rows(
        database, _SELECT_PAGE, team_id=team_id, **page.build_parameters(MAX_SORT_KEY)
    )
    items, next_cursor = page.split_items(
        [_SCHEMA_BY_KIND[row["kind"]].model_validate(row) for row in rows],
        lambda entry: SortKey(entry.created_at, entry.id),
    )
    return FeedPage(items=items, next_cursor=next_cursor)


async def create_announcement(
    database: AsyncSession, author: TeamAccess, creation: AnnouncementCreation, now: datetime
) -> Announcement:
    team_id, author_id = author.team_id, author.user_id
    insertion = await database.exec(
        insert(FeedEntry)
        .values(
            id=creation.id, team_id=team_id, author_id=author_id, body=creation.body, created_at=now
        )
        .on_conflict_do_nothing()
    )
    rows = await fetch_rows(
        database, _SELECT_ANNOUNCEMENT, team_id=team_id, entry_id=creation.id, author_id=author_id
    )
    if not rows:
        raise ApiError(ErrorCode.ID_CONFLICT, f"id {creation.id} is in use")

    announcement = Announcement.model_validate(rows[0])
    if insertion.rowcount == 1:
        await publish_team_change(database, team_id, TeamTopic.FEED)
        notices = [
            create_announcement_notice(team_id, member_id, announcement)
            for member_id in await list_member_ids(database, team_id)
            if member_id != author_id
        ]
        await send_notices(database, notices)
    return announcement


async def delete_announcement(database: AsyncSession, team_id: UUID, announcement_id: UUID) -> None:
    deletion = await database.exec(
        delete(FeedEntry).where(
            col(FeedEntry.id) == announcement_id,
            col(FeedEntry.team_id) == team_id,
            col(FeedEntry.author_id).is_not(None),
        )
    )
    if deletion.rowcount == 1:
        await publish_team_change(database, team_id, TeamTopic.FEED)


def add_cancellation(database: AsyncSession, sessions: list[SessionRecord], now: datetime) -> None:
    """Add one entry for `sessions`, the occurrences that were cancelled together."""
    database.add(
        FeedEntry(
            id=uuid4(),
            team_id=sessions[0].team_id,
            session_id=sessions[0].id,
            occurrence_count=len(sessions),
            created_at=now,
        )
    )
