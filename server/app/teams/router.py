from fastapi import APIRouter

from app.auth.dependencies import ViewerId
from app.dependencies import AppSettings, ClientAddress, Database, Now, UserId
from app.errors import ErrorCode, describe_errors
from app.teams import joining, members, queries, service
from app.teams.dependencies import TeamAdmin, TeamCreator, TeamReader, TeamWriter
from app.teams.schemas import JoinRequest, Member, RoleChange, Team, TeamCreation, TeamRename

router = APIRouter(prefix="/teams", tags=["teams"])


@router.get("")
async def list_teams(database: Database, viewer_id: ViewerId, now: Now) -> list[Team]:
    """The viewer's teams in order of joining."""
    return await queries.list_teams(database, viewer_id, now)


@router.post(
    "",
    responses=describe_errors(
        ErrorCode.PROFILE_REQUIRED, ErrorCode.TEAM_LIMIT_REACHED, ErrorCode.ID_CONFLICT
    ),
)
async def create_team(
    database: Database, viewer_id: ViewerId, now: Now, creation: TeamCreation
) -> Team:
    """Idempotent by `id`. A player can be in at most 20 teams."""
    await service.create_team(database, viewer_id, creation, now)
    return await queries.get_team(database, viewer_id, creation.id, now)


@router.post(
    "/join",
    responses=describe_errors(
        ErrorCode.JOIN_CODE_NOT_FOUND,
        ErrorCode.PROFILE_REQUIRED,
        ErrorCode.TEAM_FULL,
        ErrorCode.TEAM_LIMIT_REACHED,
        ErrorCode.JOIN_LOCKED,
    ),
)
async def join_team(
    database: Database,
    settings: AppSettings,
    viewer_id: ViewerId,
    client_address: ClientAddress,
    now: Now,
    body: JoinRequest,
) -> Team:
    """Idempotent. The tenth wrong code within an hour starts a 15-minute lockout."""
    team_id = await joining.join_team(database, settings, viewer_id, body.code, client_address, now)
    return await queries.get_team(database, viewer_id, team_id, now)


@router.get("/{teamId}", responses=describe_errors(ErrorCode.NOT_FOUND))
async def get_team(database: Database, viewer: TeamReader, now: Now) -> Team:
    return await queries.get_team(database, viewer.user_id, viewer.team_id, now)


@router.patch("/{teamId}", responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.ADMIN_REQUIRED))
async def rename_team(database: Database, admin: TeamAdmin, now: Now, body: TeamRename) -> Team:
    await service.rename_team(database, admin.team_id, body.name)
    return await queries.get_team(database, admin.user_id, admin.team_id, now)


@router.delete(
    "/{teamId}",
    status_code=204,
    responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.CREATOR_REQUIRED),
)
async def delete_team(database: Database, creator: TeamCreator) -> None:
    await service.delete_team(database, creator.team_id)


@router.post(
    "/{teamId}/join-code", responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.ADMIN_REQUIRED)
)
async def regenerate_join_code(database: Database, admin: TeamAdmin, now: Now) -> Team:
    await service.regenerate_join_code(database, admin.team_id)
    return await queries.get_team(database, admin.user_id, admin.team_id, now)


@router.post(
    "/{teamId}/leave",
    status_code=204,
    responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.LAST_ADMIN),
)
async def leave_team(database: Database, member: TeamWriter, now: Now) -> None:
    """The last admin cannot leave other members behind. The only member deletes the team."""
    await members.leave_team(database, member, now)


@router.get("/{teamId}/members", responses=describe_errors(ErrorCode.NOT_FOUND))
async def list_members(database: Database, viewer: TeamReader) -> list[Member]:
    """Members in order of joining."""
    return await queries.list_members(database, viewer.team_id)


@router.patch(
    "/{teamId}/members/{userId}",
    status_code=204,
    responses=describe_errors(
        ErrorCode.NOT_FOUND, ErrorCode.CREATOR_REQUIRED, ErrorCode.CREATOR_PROTECTED
    ),
)
async def change_member_role(
    database: Database, creator: TeamCreator, user_id: UserId, body: RoleChange
) -> None:
    await members.change_role(database, creator.team_id, user_id, body.role)


@router.delete(
    "/{teamId}/members/{userId}",
    status_code=204,
    responses=describe_errors(
        ErrorCode.NOT_FOUND,
        ErrorCode.ADMIN_REQUIRED,
        ErrorCode.CREATOR_REQUIRED,
        ErrorCode.CREATOR_PROTECTED,
    ),
)
async def remove_member(database: Database, admin: TeamAdmin, user_id: UserId, now: Now) -> None:
    """Also regenerates the join code. Only the creator can remove an admin."""
    await members.remove_member(database, admin, user_id, now)
