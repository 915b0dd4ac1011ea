"""The viewer's access to the team of the session in the path."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import text

from app.auth.dependencies import ViewerId
from app.database import execute_sql
from app.dependencies import Database, SessionId
from app.teams.access import TeamAccess, resolve_access, resolve_write_access

_SELECT_TEAM_ID = text("SELECT team_id FROM team_session WHERE id = :session_id")


async def _find_team_id(database: Database, session_id: UUID) -> UUID | None:
    return (await execute_sql(database, _SELECT_TEAM_ID, session_id=session_id)).scalar()


async def _resolve_reader(
    database: Database, viewer_id: ViewerId, session_id: SessionId
) -> TeamAccess:
    return await resolve_access(database, viewer_id, await _find_team_id(database, session_id))


async def _resolve_writer(
    database: Database, viewer_id: ViewerId, session_id: SessionId
) -> TeamAccess:
    team_id = await _find_team_id(database, session_id)
    return await resolve_write_access(database, viewer_id, team_id)


SessionReader = Annotated[TeamAccess, Depends(_resolve_reader)]
SessionWriter = Annotated[TeamAccess, Depends(_resolve_writer)]


async def _resolve_admin(access: SessionWriter) -> TeamAccess:
    access.require_admin()
    return access


SessionAdmin = Annotated[TeamAccess, Depends(_resolve_admin)]
