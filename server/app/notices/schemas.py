from enum import StrEnum
from uuid import UUID

from app.schemas import ApiSchema, Instant


class NoticeKind(StrEnum):
    ANNOUNCEMENT_POSTED = "announcementPosted"
    SESSION_SCHEDULED = "sessionScheduled"
    SESSION_RESCHEDULED = "sessionRescheduled"
    SESSION_CANCELLED = "sessionCancelled"
    WAITING_LIST_PROMOTED = "waitingListPromoted"
    WAITING_LIST_DEMOTED = "waitingListDemoted"


class Notice(ApiSchema):
    """A message for one player. It is delivered until a device acknowledges it."""

    id: UUID
    kind: NoticeKind
    team_id: UUID
    team_name: str
    subject: str
    """The session's title, or the first 140 characters of the announcement."""
    session_id: UUID | None
    """Null for an announcement."""
    starts_at: Instant | None
    """Null for an announcement."""
    occurrence_count: int
    """The number of weekly occurrences that concern this player, starting with this session."""
    created_at: Instant
