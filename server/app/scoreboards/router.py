from fastapi import APIRouter

from app.auth.dependencies import ViewerId
from app.dependencies import Database, MatchId, ScoreboardId
from app.errors import ErrorCode, describe_errors
from app.pagination import Page
from app.scoreboards import queries
from app.scoreboards.dependencies import ScoreboardReader
from app.scoreboards.schemas import Scoreboard, ScoreboardPage, ScoreboardPreview
from app.teams.dependencies import TeamReader

router = APIRouter(tags=["scoreboards"])


@router.get("/teams/{teamId}/scoreboards", responses=describe_errors(ErrorCode.NOT_FOUND))
async def list_scoreboards(database: Database, viewer: TeamReader, page: Page) -> ScoreboardPage:
    """Newest first."""
    return await queries.list_team_scoreboards(database, viewer, page)


@router.get("/scoreboards/{scoreboardId}", responses=describe_errors(ErrorCode.NOT_FOUND))
async def get_scoreboard(
    database: Database, _viewer: ScoreboardReader, scoreboard_id: ScoreboardId
) -> Scoreboard:
    """One row per player, by descending energy score."""
    return await queries.get_scoreboard(database, scoreboard_id)


@router.get("/matches/{matchId}/scoreboards")
async def list_match_scoreboards(
    database: Database, viewer_id: ViewerId, match_id: MatchId
) -> list[ScoreboardPreview]:
    """The scoreboards that contain one of the viewer's own matches. Empty for any other id."""
    return await queries.list_match_scoreboards(database, viewer_id, match_id)
