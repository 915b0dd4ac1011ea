from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import fetch_rows
from app.teams.access import TeamResourceNotFoundError
from app.teams.schemas import Member, Team

_TEAMS = """
    SELECT
        team.id, name, created_at, role, is_creator,
        CASE WHEN role = 'admin' THEN join_code END AS join_code,
        (SELECT count(*) FROM membership WHERE team_id = team.id) AS member_count,
        (
            SELECT json_build_object(
                'id', id,
                'title', title,
                'startsAt', starts_at,
                'viewerAnswer', own.answer,
                'viewerWaitingPosition', CASE WHEN own.is_waiting THEN (
                    SELECT count(*) FROM rsvp
                    WHERE session_id = id AND is_waiting AND sequence_number <= own.sequence_number
                ) END
            )
            FROM team_session
            LEFT JOIN rsvp AS own ON own.session_id = id AND own.user_id = :viewer_id
            WHERE team_id = team.id AND starts_at > :now AND NOT cancelled
            ORDER BY starts_at, id
            LIMIT 1
        ) AS next_session
    FROM membership
    JOIN team ON team.id = membership.team_id
    WHERE user_id = :viewer_id
"""
_SELECT_TEAMS = text(_TEAMS + "ORDER BY joined_at, team.id")
_SELECT_TEAM = text(_TEAMS + "AND team.id = :team_id")

_SELECT_MEMBERS = text("""
    SELECT user_id, display_name, role, is_creator, joined_at
    FROM membership
    JOIN account ON account.id = user_id
    WHERE team_id = :team_id
    ORDER BY joined_at, user_id
""")


async def list_teams(database: AsyncSession, viewer_id: UUID, now: datetime) -> list[Team]:
    rows = await fetch_rows(database, _SELECT_TEAMS, viewer_id=viewer_id, now=now)
    return [Team.model_validate(row) for row in rows]


async def get_team(database: AsyncSession, viewer_id: UUID, team_id: UUID, now: datetime) -> Team:
    rows = await fetch_rows(database, _SELECT_TEAM, viewer_id=viewer_id, team_id=team_id, now=now)
    if not rows:
        raise TeamResourceNotFoundError
    return Team.model_validate(rows[0])


async def list_members(database: AsyncSession, team_id: UUID) -> list[Member]:
    rows = await fetch_rows(database, _SELECT_MEMBERS, team_id=team_id)
    return [Member.model_validate(row) for row in rows]
