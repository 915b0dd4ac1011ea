"""Changes of membership. The caller of every function holds the team's lock."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError, ErrorCode, NotFoundError
from app.live.events import publish_messages, publish_team_change
from app.live.schemas import TeamRemovedMessage, TeamTopic
from app.rankings.stats import rebuild_team_stats
from app.schedule.rsvps import withdraw_future_answers
from app.scoreboards.service import regroup_player_matches
from app.teams.access import TeamAccess
from app.teams.models import Membership
from app.teams.schemas import Role
from app.teams.service import check_team_limit, delete_team, list_member_ids, regenerate_join_code

MAX_MEMBER_COUNT = 40


async def add_member(database: AsyncSession, team_id: UUID, user_id: UUID, now: datetime) -> None:
    """The caller also holds the player's account lock."""
    member_ids = await list_member_ids(database, team_id)
    if user_id in member_ids:
        return
    if len(member_ids) >= MAX_MEMBER_COUNT:
        raise ApiError(ErrorCode.TEAM_FULL, f"The team has {MAX_MEMBER_COUNT} members")
    await check_team_limit(database, user_id)
    database.add(
        Membership(
            team_id=team_id, user_id=user_id, role=Role.PLAYER, is_creator=False, joined_at=now
        )
    )
    await _propagate_membership_change(database, team_id, user_id, now)


async def change_role(database: AsyncSession, team_id: UUID, user_id: UUID, role: Role) -> None:
    membership = await _get_membership(database, team_id, user_id)
    if membership.role is role:
        return
    _protect_creator(membership)
    membership.role = role
    await publish_team_change(database, team_id, TeamTopic.TEAM, TeamTopic.MEMBERS)


async def leave_team(database: AsyncSession, member: TeamAccess, now: datetime) -> None:
    membership = await _get_membership(database, member.team_id, member.user_id)
    others = await _list_other_members(database, membership)
    if others and not any(other.role is Role.ADMIN for other in others):
        raise ApiError(ErrorCode.LAST_ADMIN, "Promote another member to admin before leaving")
    await end_membership(database, membership, now)


async def remove_member(
    database: AsyncSession, admin: TeamAccess, user_id: UUID, now: datetime
) -> None:
    membership = await _get_membership(database, admin.team_id, user_id)
    _protect_creator(membership)
    if membership.role is Role.ADMIN:
        admin.require_creator()
    await end_membership(database, membership, now)
    await regenerate_join_code(database, admin.team_id)


async def end_membership(database: AsyncSession, membership: Membership, now: datetime) -> None:
    """Remove a member unconditionally, and keep the team valid: it has a creator or is deleted."""
    team_id, user_id = membership.team_id, membership.user_id
    others = await _list_other_members(database, membership)
    if not others:
        await delete_team(database, team_id)
        return

    # The deletion cascades to the player's scoreboard entries and pending notices.
    await database.delete(membership)
    await database.flush()
    if membership.is_creator:
        successor = next((other for other in others if other.role is Role.ADMIN), others[0])
        successor.role, successor.is_creator = Role.ADMIN, True
    await withdraw_future_answers(database, team_id, user_id, now)
    await _propagate_membership_change(database, team_id, user_id, now)
    await publish_messages(database, [(user_id, TeamRemovedMessage(team_id=team_id))])


async def _propagate_membership_change(
    database: AsyncSession, team_id: UUID, user_id: UUID, now: datetime
) -> None:
    await database.flush()
    await regroup_player_matches(database, team_id, user_id, now)
    await rebuild_team_stats(database, [team_id])
    await publish_team_change(database, team_id, *TeamTopic)


def _protect_creator(membership: Membership) -> None:
    if membership.is_creator:
        raise ApiError(ErrorCode.CREATOR_PROTECTED, "The creator cannot be removed or demoted")


async def _get_membership(database: AsyncSession, team_id: UUID, user_id: UUID) -> Membership:
    membership = await database.get(Membership, (team_id, user_id))
    if membership is None:
        raise NotFoundError("Member")
    return membership


async def _list_other_members(database: AsyncSession, membership: Membership) -> list[Membership]:
    """Longest-standing first."""
    result = await database.exec(
        select(Membership)
        .where(Membership.team_id == membership.team_id, Membership.user_id != membership.user_id)
        .order_by(col(Membership.joined_at), col(Membership.user_id))
    )
    return list(result)
