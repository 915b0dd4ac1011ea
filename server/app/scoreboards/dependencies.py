from typing import Annotated

from fastapi import Depends
from sqlalchemy import text

from app.auth.dependencies import ViewerId
from app.database import execute_sql
from app.dependencies import Database, ScoreboardId
from app.teams.access import TeamAccess, resolve_access

_SELECT_TEAM_ID = text("SELECT team_id FROM scoreboard WHERE id = :scoreboard_id")


async def _resolve_reader(
    database: Database, viewer_id: ViewerId, scoreboard_id: ScoreboardId
) -> TeamAccess:
    team_id = (await execute_sql(database, _SELECT_TEAM_ID, scoreboard_id=scoreboard_id)).scalar()
    return await resolve_access(database, viewer_id, team_id)


ScoreboardReader = Annotated[TeamAccess, Depends(_resolve_reader)]
