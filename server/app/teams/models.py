from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from app.database import TableModel, create_enum_type
from app.teams.schemas import Role


class TeamRecord(TableModel, table=True):
    __tablename__ = "team"

    id: UUID = Field(primary_key=True)
    name: str
    join_code: str = Field(unique=True)
    created_at: datetime


class Membership(TableModel, table=True):
    __tablename__ = "membership"
    __table_args__ = (
        Index("uq_membership_creator", "team_id", unique=True, postgresql_where=text("is_creator")),
    )

    team_id: UUID = Field(primary_key=True, foreign_key="team.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="account.id", index=True)
    role: Role = Field(sa_type=create_enum_type(Role))
    # True for exactly one admin of each team: its creator, or the heir of the creator's rights.
    is_creator: bool
    joined_at: datetime
