from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from app.database import TableModel


class FeedEntry(TableModel, table=True):
    """An announcement, which has an author and a body, or the cancellation of a session."""

    __tablename__ = "feed_entry"
    __table_args__ = (
        Index(None, "team_id", "created_at", "id"),
        CheckConstraint(
            "(num_nulls(author_id, body), num_nulls(session_id, occurrence_count))"
            " IN ((0, 2), (2, 0))",
            name="ck_feed_entry_kind",
        ),
    )

    id: UUID = Field(primary_key=True)
    team_id: UUID = Field(foreign_key="team.id", ondelete="CASCADE")
    created_at: datetime

    author_id: UUID | None = Field(
        default=None, foreign_key="account.id", ondelete="CASCADE", index=True
    )
    body: str | None = None

    session_id: UUID | None = Field(
        default=None, foreign_key="team_session.id", ondelete="CASCADE", index=True
    )
    occurrence_count: int | None = None
