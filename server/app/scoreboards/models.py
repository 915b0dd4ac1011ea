from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlmodel import Field

from app.database import TableModel


class ScoreboardRecord(TableModel, table=True):
    """A group play: one connected component of the linked matches of a team."""

    __tablename__ = "scoreboard"
    __table_args__ = (Index(None, "team_id", "started_at", "id"),)

    id: UUID = Field(primary_key=True)
    team_id: UUID = Field(foreign_key="team.id", ondelete="CASCADE")
    started_at: datetime
    ended_at: datetime
    created_at: datetime


class ScoreboardEntry(TableModel, table=True):
    __tablename__ = "scoreboard_entry"
    __table_args__ = (
        # A list of scoreboards reads only this index.
        Index(
            None, "scoreboard_id", postgresql_include=["owner_id", "is_displayed", "energy_score"]
        ),
        ForeignKeyConstraint(
            ["owner_id", "match_id"], ["match.owner_id", "match.id"], ondelete="CASCADE"
        ),
        ForeignKeyConstraint(
            ["team_id", "owner_id"],
            ["membership.team_id", "membership.user_id"],
            ondelete="CASCADE",
        ),
    )

    owner_id: UUID = Field(primary_key=True)
    match_id: UUID = Field(primary_key=True)
    team_id: UUID = Field(primary_key=True)
    scoreboard_id: UUID = Field(foreign_key="scoreboard.id", ondelete="CASCADE")
    # True for the owner's longest match in the group, which is their row.
    is_displayed: bool
    # Copied from the match, so that a list of scoreboards does not read the match table.
    energy_score: int | None
