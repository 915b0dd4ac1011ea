from fastapi import APIRouter

from app.auth.dependencies import ViewerId
from app.dependencies import Database, NoticeId, Now
from app.notices import service
from app.notices.schemas import Notice

router = APIRouter(prefix="/notices", tags=["notices"])


@router.get("")
async def list_notices(database: Database, viewer_id: ViewerId, now: Now) -> list[Notice]:
    """Oldest first. A notice expires when its session starts, or 7 days after an announcement."""
    return await service.list_notices(database, viewer_id, now)


@router.delete("/{noticeId}", status_code=204)
async def acknowledge_notice(database: Database, viewer_id: ViewerId, notice_id: NoticeId) -> None:
    """Idempotent. The notice is not delivered again."""
    await service.acknowledge_notice(database, viewer_id, notice_id)
