"""Resolves the viewer's membership. Every route of a team's resources goes through this module."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import execute_sql
from app.errors import ApiError, ErrorCode, NotFoundError
from app.teams.schemas import Role

_SELECT_MEMBERSHIP = text(
    "SELECT role, is_creator FROM membership WHERE team_id = :team_id AND user_id = :user_id"
)
_LOCK_TEAM = text("""
    SELECT id FROM team
    WHERE id = :team_id
        AND EXISTS (SELECT FROM membership WHERE team_id = :team_id AND user_id = :user_id)
    FOR NO KEY UPDATE
""")


class TeamResourceNotFoundError(NotFoundError):
    """The same response whether the resource is missing or the viewer is not a member."""

    def __init__(self) -> None:
        super().__init__("Team or team resource")


@dataclass(frozen=True)
class TeamAccess:
    team_id: UUID
    user_id: UUID
    role: Role
    is_creator: bool

    def require_admin(self) -> None:
        if self.role is not Role.ADMIN:
            raise ApiError(ErrorCode.ADMIN_REQUIRED, "This action requires the admin role")

    def require_creator(self) -> None:
        if not self.is_creator:
            raise ApiError(ErrorCode.CREATOR_REQUIRED, "This action requires the creator's rights")


async def resolve_access(database: AsyncSession, user_id: UUID, team_id: UUID | None) -> TeamAccess:
    """`team_id` is null when the resource that should name the team does not exist."""
    result = await execute_sql(database, _SELECT_MEMBERSHIP, team_id=team_id, user_id=user_id)
    membership = result.first()
    if team_id is None or membership is None:
        raise TeamResourceNotFoundError
    return TeamAccess(team_id, user_id, Role(membership.role), membership.is_creator)


async def resolve_write_access(
    database: AsyncSession, user_id: UUID, team_id: UUID | None
) -> TeamAccess:
    """Lock the team first, so that the membership cannot change before the commit."""
    result = await execute_sql(database, _LOCK_TEAM, team_id=team_id, user_id=user_id)
    if result.first() is None:
        raise TeamResourceNotFoundError
    return await resolve_access(database, user_id, team_id)
