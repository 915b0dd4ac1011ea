from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.accounts.schemas import Player
from app.schedule.schemas import Answer
from app.schemas import ApiSchema, Instant, SingleLine, SixDigitCode, Trimmed

TeamName = Annotated[str, StringConstraints(min_length=3, max_length=40), Trimmed, SingleLine]


class Role(StrEnum):
    ADMIN = "admin"
    PLAYER = "player"


class TeamCreation(ApiSchema):
    id: UUID
    name: TeamName


class TeamRename(ApiSchema):
    name: TeamName


class JoinRequest(ApiSchema):
    code: SixDigitCode


class RoleChange(ApiSchema):
    role: Role


class NextSession(ApiSchema):
    id: UUID
    title: str
    starts_at: Instant
    viewer_answer: Answer | None
    viewer_waiting_position: int | None


class Team(ApiSchema):
    """A team as one of its members sees it."""

    id: UUID
    name: str
    member_count: int
    role: Role
    is_creator: bool
    """Whether the viewer holds the creator's rights: promote, demote and delete the team."""
    join_code: str | None
    """Null unless the viewer is an admin."""
    next_session: NextSession | None
    created_at: Instant


class Member(Player):
    role: Role
    is_creator: bool
    joined_at: Instant
