from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.service import LockedAccount, lock_account
from app.crypto import generate_six_digit_code
from app.database import acquire_named_lock
from app.errors import ApiError, ErrorCode
from app.live.events import publish_messages, publish_team_change
from app.live.schemas import TeamRemovedMessage, TeamTopic
from app.teams.models import Membership, TeamRecord
from app.teams.schemas import Role, TeamCreation

MAX_TEAMS_PER_PLAYER = 20


def require_profile(account: LockedAccount) -> None:
    if account.display_name is None:
        raise ApiError(ErrorCode.PROFILE_REQUIRED, "Set a profile with PUT /me first")


async def check_team_limit(database: AsyncSession, user_id: UUID) -> None:
    team_counts = await database.exec(select(func.count()).where(Membership.user_id == user_id))
    if team_counts.one() >= MAX_TEAMS_PER_PLAYER:
        raise ApiError(
            ErrorCode.TEAM_LIMIT_REACHED, f"A player can be in {MAX_TEAMS_PER_PLAYER} teams"
        )


async def list_member_ids(database: AsyncSession, team_id: UUID) -> list[UUID]:
    result = await database.exec(select(Membership.user_id).where(Membership.team_id == team_id))
    return list(result)


async def create_team(
    database: AsyncSession, creator_id: UUID, creation: TeamCreation, now: datetime
) -> None:
    require_profile(await lock_account(database, creator_id))
    if await database.get(Membership, (creation.id, creator_id)):
        return
    await check_team_limit(database, creator_id)
    # The join-code lock also orders two creations with the same id.
    join_code = await _reserve_join_code(database)
    if await database.get(TeamRecord, creation.id):
        raise ApiError(ErrorCode.ID_CONFLICT, f"id {creation.id} is in use")

    database.add(
        TeamRecord(id=creation.id, name=creation.name, join_code=join_code, created_at=now)
    )
    await database.flush()
    database.add(
        Membership(
            team_id=creation.id, user_id=creator_id, role=Role.ADMIN, is_creator=True, joined_at=now
        )
    )
    await database.flush()
    await publish_team_change(database, creation.id, TeamTopic.TEAM)


async def rename_team(database: AsyncSession, team_id: UUID, name: str) -> None:
    await database.exec(update(TeamRecord).where(col(TeamRecord.id) == team_id).values(name=name))
    await publish_team_change(
        database, team_id, TeamTopic.TEAM, TeamTopic.SCOREBOARDS, TeamTopic.RANKINGS
    )


async def regenerate_join_code(database: AsyncSession, team_id: UUID) -> None:
    join_code = await _reserve_join_code(database)
    await database.exec(
        update(TeamRecord).where(col(TeamRecord.id) == team_id).values(join_code=join_code)
    )
    await publish_team_change(database, team_id, TeamTopic.TEAM)


async def delete_team(database: AsyncSession, team_id: UUID) -> None:
    message = TeamRemovedMessage(team_id=team_id)
    member_ids = await list_member_ids(database, team_id)
    await publish_messages(database, [(member_id, message) for member_id in member_ids])
    await database.exec(delete(TeamRecord).where(col(TeamRecord.id) == team_id))


async def _reserve_join_code(database: AsyncSession) -> str:
    """Return a code that no team has, and that no other transaction can take before commit."""
    await acquire_named_lock(database, "join_codes")
    while True:
        code = generate_six_digit_code()
        owners = await database.exec(select(TeamRecord.id).where(TeamRecord.join_code == code))
        if owners.first() is None:
            return code
