from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.schemas import Player
from app.database import fetch_rows
from app.pagination import MAX_SORT_KEY, MIN_SORT_KEY, PageRequest, SortKey
from app.schedule.schemas import (
    GoingSession,
    RsvpLists,
    SessionPage,
    SessionPeriod,
    TeamSession,
    TeamSessionDetail,
)
from app.teams.access import TeamAccess, TeamResourceNotFoundError

# iOS keeps 64 scheduled local notifications.
_MAX_GOING_SESSIONS = 50

# Materialized, so that a list reads the team's members once and not once per session.
_WITH_MEMBERS = """
    WITH member AS MATERIALIZED (
        SELECT user_id, joined_at FROM membership WHERE team_id = :team_id
    )
"""

# One row per player who has answered, or who was a member before the start and has not.
_RESPONSES = """
    SELECT
        user_id, answer, sequence_number, joined_at,
        CASE WHEN is_waiting THEN 'waiting' ELSE coalesce(answer, 'unanswered') END AS status
    FROM (SELECT * FROM rsvp WHERE session_id = session.id) AS rsvp
    FULL JOIN (SELECT * FROM member WHERE joined_at < session.starts_at) AS member USING (user_id)
"""

_SESSIONS = f"""
    {_WITH_MEMBERS}
    SELECT session.*, summary.*, (
        SELECT coalesce(json_agg(player), '[]')
        FROM (
            SELECT id AS user_id, display_name
            FROM unnest(summary.going_ids[1:4]) WITH ORDINALITY AS going (id, ordinal)
            JOIN account USING (id)
            ORDER BY ordinal
        ) AS player
    ) AS going_preview
    FROM (SELECT * FROM team_session WHERE {{selection}}) AS session
    CROSS JOIN LATERAL (
        SELECT
            json_build_object(
                'going', count(*) FILTER (WHERE status = 'going'),
                'waiting', count(*) FILTER (WHERE status = 'waiting'),
                'maybe', count(*) FILTER (WHERE status = 'maybe'),
                'no', count(*) FILTER (WHERE status = 'no'),
                'unanswered', count(*) FILTER (WHERE status = 'unanswered')
            ) AS counts,
            array_agg(user_id ORDER BY sequence_number) FILTER (WHERE status = 'going')
                AS going_ids,
            min(answer) FILTER (WHERE user_id = :viewer_id) AS viewer_answer,
            array_position(
                array_agg(user_id ORDER BY sequence_number) FILTER (WHERE status = 'waiting'),
                :viewer_id
            ) AS viewer_waiting_position
        FROM ({_RESPONSES}) AS response
    ) AS summary
    ORDER BY session.starts_at {{direction}}, session.id {{direction}}
"""

_SELECT_SESSION = text(_SESSIONS.format(selection="id = :session_id", direction="ASC"))
_SELECT_UPCOMING = text(
    _SESSIONS.format(
        selection="""
            team_id = :team_id AND starts_at > :now
            AND (starts_at, id) > (:cursor_instant, :cursor_id)
            ORDER BY starts_at, id LIMIT :row_count
        """,
        direction="ASC",
    )
)
_SELECT_PAST = text(
    _SESSIONS.format(
        selection="""
            team_id = :team_id AND starts_at <= :now
            AND (starts_at, id) < (:cursor_instant, :cursor_id)
            ORDER BY starts_at DESC, id DESC LIMIT :row_count
        """,
        direction="DESC",
    )
)

_SELECT_PLAYERS = text(f"""
    {_WITH_MEMBERS}
    SELECT status, user_id, display_name
    FROM team_session AS session
    CROSS JOIN LATERAL ({_RESPONSES}) AS response
    JOIN account ON account.id = user_id
    WHERE session.id = :session_id
    ORDER BY sequence_number, joined_at, user_id
""")

_SELECT_GOING = text("""
    SELECT session.id, session.team_id, team.name AS team_name, title, location, starts_at
    FROM membership
    JOIN team ON team.id = membership.team_id
    JOIN team_session AS session ON session.team_id = team.id
    JOIN rsvp ON rsvp.session_id = session.id AND rsvp.user_id = membership.user_id
    WHERE membership.user_id = :viewer_id
        AND starts_at > :now AND NOT cancelled
        AND answer = 'going' AND NOT is_waiting
    ORDER BY starts_at, session.id
    LIMIT :row_count
""")


async def list_sessions(
    database: AsyncSession,
    viewer: TeamAccess,
    period: SessionPeriod,
    page: PageRequest,
    now: datetime,
) -> SessionPage:
    is_upcoming = period is SessionPeriod.UPCOMING
    rows = await fetch_rows(
        database,
        _SELECT_UPCOMING if is_upcoming else _SELECT_PAST,
        team_id=viewer.team_id,
        viewer_id=viewer.user_id,
        now=now,
        **page.build_parameters(MIN_SORT_KEY if is_upcoming else MAX_SORT_KEY),
    )
    items, next_cursor = page.split_items(
        [TeamSession.model_validate(row) for row in rows],
        lambda session: SortKey(session.starts_at, session.id),
    )
    return SessionPage(items=items, next_cursor=next_cursor)


async def get_session_detail(
    database: AsyncSession, viewer: TeamAccess, session_id: UUID
) -> TeamSessionDetail:
    sessions = await fetch_rows(
        database,
        _SELECT_SESSION,
        session_id=session_id,
        team_id=viewer.team_id,
        viewer_id=viewer.user_id,
    )
    if not sessions:
        raise TeamResourceNotFoundError
    players_by_status: dict[str, list[Player]] = {status: [] for status in RsvpLists.model_fields}
    for row in await fetch_rows(
        database, _SELECT_PLAYERS, session_id=session_id, team_id=viewer.team_id
    ):
        players_by_status[row["status"]].append(Player.model_validate(row))
    return TeamSessionDetail.model_validate({**sessions[0], "players": players_by_status})


async def list_going_sessions(
    database: AsyncSession, viewer_id: UUID, now: datetime
) -> list[GoingSession]:
    rows = await fetch_rows(
        database, _SELECT_GOING, viewer_id=viewer_id, now=now, row_count=_MAX_GOING_SESSIONS
    )
    return [GoingSession.model_validate(row) for row in rows]
