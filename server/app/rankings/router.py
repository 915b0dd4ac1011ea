from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import ViewerId
from app.dependencies import Database
from app.rankings import queries
from app.rankings.schemas import PlayerRanking, RankingMetric, RankingPeriod, TeamRanking

router = APIRouter(prefix="/rankings", tags=["rankings"])

Offset = Annotated[int, Query(ge=0, le=1_000_000)]
Limit = Annotated[int, Query(ge=1, le=100)]


@router.get("")
async def get_player_ranking(
    database: Database,
    viewer_id: ViewerId,
    period: RankingPeriod = RankingPeriod.LAST_30_DAYS,
    metric: RankingMetric = RankingMetric.ENERGY,
    offset: Offset = 0,
    limit: Limit = 25,
) -> PlayerRanking:
    """The viewer and current teammates who have at least three ranked matches in the period."""
    return await queries.get_player_ranking(database, viewer_id, period, metric, offset, limit)


@router.get("/teams")
async def get_team_ranking(
    database: Database,
    viewer_id: ViewerId,
    period: RankingPeriod = RankingPeriod.LAST_30_DAYS,
    offset: Offset = 0,
    limit: Limit = 25,
) -> TeamRanking:
    """Every team that has at least two ranked members in the period."""
    return await queries.get_team_ranking(database, viewer_id, period, offset, limit)
