from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from app.accounts.schemas import Player
from app.schemas import ApiSchema, Instant, Trimmed, WithoutNul


class AnnouncementCreation(ApiSchema):
    id: UUID
    body: Annotated[str, StringConstraints(min_length=1, max_length=1000), Trimmed, WithoutNul]


class Announcement(ApiSchema):
    kind: Literal["announcement"]
    id: UUID
    author: Player
    body: str
    created_at: Instant


class Cancellation(ApiSchema):
    kind: Literal["cancellation"]
    id: UUID
    session_id: UUID
    session_title: str
    starts_at: Instant
    occurrence_count: int
    """The number of weekly occurrences that were cancelled, starting with this session."""
    created_at: Instant


class FeedPage(ApiSchema):
    items: list[Announcement | Cancellation]
    next_cursor: str | None
