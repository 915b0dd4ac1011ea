"""The viewer's access to the team in the path. All but TeamReader hold the team's lock."""

from typing import Annotated

from fastapi import Depends

from app.auth.dependencies import ViewerId
from app.dependencies import Database, TeamId
from app.teams.access import TeamAccess, resolve_access, resolve_write_access


async def _resolve_reader(database: Database, viewer_id: ViewerId, team_id: TeamId) -> TeamAccess:
    return await resolve_access(database, viewer_id, team_id)


async def _resolve_writer(database: Database, viewer_id: ViewerId, team_id: TeamId) -> TeamAccess:
    return await resolve_write_access(database, viewer_id, team_id)


TeamReader = Annotated[TeamAccess, Depends(_resolve_reader)]
TeamWriter = Annotated[TeamAccess, Depends(_resolve_writer)]


async def _resolve_admin(access: TeamWriter) -> TeamAccess:
    access.require_admin()
    return access


async def _resolve_creator(access: TeamWriter) -> TeamAccess:
    access.require_creator()
    return access


TeamAdmin = Annotated[TeamAccess, Depends(_resolve_admin)]
TeamCreator = Annotated[TeamAccess, Depends(_resolve_creator)]
