from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, PrimaryKeyConstraint
from sqlmodel import Field

from app.database import TableModel, create_enum_type
from app.schedule.schemas import Answer


class SessionRecord(TableModel, table=True):
    __tablename__ = "team_session"
    __table_args__ = (Index(None, "team_id", "starts_at", "id"),)

    id: UUID = Field(primary_key=True)
    team_id: UUID = Field(foreign_key="team.id", ondelete="CASCADE")
    series_id: UUID | None = Field(index=True)
    # The number of weeks from the first occurrence of the series.
    week_index: int
    title: str
    location: str | None
    starts_at: datetime
    time_zone: str
    player_limit: int | None
    cancelled: bool = False


class Rsvp(TableModel, table=True):
    __tablename__ = "rsvp"
    # A session's answers arrive over days and lie on as many pages. Lists read only the index.
    __table_args__ = (
        PrimaryKeyConstraint(
            "session_id", "user_id", postgresql_include=["answer", "sequence_number", "is_waiting"]
        ),
    )

    session_id: UUID = Field(primary_key=True, foreign_key="team_session.id", ondelete="CASCADE")
    user_id: UUID = Field(
        primary_key=True, foreign_key="account.id", ondelete="CASCADE", index=True
    )
    answer: Answer = Field(sa_type=create_enum_type(Answer))
    # Increases with each changed answer to the session. It orders the waiting list.
    sequence_number: int
    is_waiting: bool
    updated_at: datetime
