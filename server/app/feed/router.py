from fastapi import APIRouter

from app.dependencies import AnnouncementId, Database, Now
from app.errors import ErrorCode, describe_errors
from app.feed import service
from app.feed.schemas import Announcement, AnnouncementCreation, FeedPage
from app.pagination import Page
from app.teams.dependencies import TeamAdmin, TeamReader

router = APIRouter(
    prefix="/teams/{teamId}", tags=["feed"], responses=describe_errors(ErrorCode.NOT_FOUND)
)


@router.get("/feed")
async def list_feed_entries(database: Database, viewer: TeamReader, page: Page) -> FeedPage:
    """Announcements and session cancellations, newest first."""
    return await service.list_entries(database, viewer.team_id, page)


@router.post(
    "/announcements", responses=describe_errors(ErrorCode.ADMIN_REQUIRED, ErrorCode.ID_CONFLICT)
)
async def create_announcement(
    database: Database, admin: TeamAdmin, now: Now, creation: AnnouncementCreation
) -> Announcement:
    """Idempotent by `id`."""
    return await service.create_announcement(database, admin, creation, now)


@router.delete(
    "/announcements/{announcementId}",
    status_code=204,
    responses=describe_errors(ErrorCode.ADMIN_REQUIRED),
)
async def delete_announcement(
    database: Database, admin: TeamAdmin, announcement_id: AnnouncementId
) -> None:
    """Idempotent."""
    await service.delete_announcement(database, admin.team_id, announcement_id)
