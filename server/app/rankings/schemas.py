from enum import StrEnum
from uuid import UUID

from app.accounts.schemas import Player
from app.schemas import ApiSchema


class RankingPeriod(StrEnum):
    LAST_30_DAYS = "last30Days"
    ALL_TIME = "allTime"


class RankingMetric(StrEnum):
    ENERGY = "energy"
    TOP_SPEED = "topSpeed"


class RankedPlayer(Player):
    rank: int
    """Equal values share a rank."""
    value: float
    """The mean energy score, or the highest speed in km/h, rounded to one decimal."""
    match_count: int


class PlayerRanking(ApiSchema):
    items: list[RankedPlayer]
    next_offset: int | None
    viewer: RankedPlayer | None
    """The viewer's row, on whichever page it is."""
    matches_needed: int
    """The number of further matches that the viewer needs to be ranked; 0 when ranked."""


class RankedTeam(ApiSchema):
    rank: int
    team_id: UUID | None
    """Null unless the viewer is a member."""
    name: str
    score: float
    """The mean of the ranked members' mean energy scores, rounded to one decimal."""
    player_count: int


class TeamRanking(ApiSchema):
    items: list[RankedTeam]
    next_offset: int | None
    viewer_teams: list[RankedTeam]
    """The rows of the viewer's ranked teams, on whichever page they are."""
