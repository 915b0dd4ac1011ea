from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKeyConstraint, Index
from sqlmodel import Field

from app.database import TableModel, create_enum_type
from app.notices.schemas import NoticeKind


class PendingNotice(TableModel, table=True):
    """A notice that no device of the recipient has acknowledged."""

    __tablename__ = "pending_notice"
    __table_args__ = (
        Index(None, "user_id", "team_id"),
        ForeignKeyConstraint(
            ["team_id", "user_id"], ["membership.team_id", "membership.user_id"], ondelete="CASCADE"
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    team_id: UUID
    user_id: UUID
    kind: NoticeKind = Field(sa_type=create_enum_type(NoticeKind))
    subject: str
    announcement_id: UUID | None = Field(
        default=None, foreign_key="feed_entry.id", ondelete="CASCADE", index=True
    )
    session_id: UUID | None = Field(
        default=None, foreign_key="team_session.id", ondelete="CASCADE", index=True
    )
    starts_at: datetime | None = None
    occurrence_count: int = 1
    created_at: datetime
    expires_at: datetime
