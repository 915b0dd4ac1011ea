from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from app.database import TableModel, create_enum_type
from app.rankings.schemas import RankingPeriod


class PlayerStats(TableModel, table=True):
    """Aggregates of a player's ranked matches in one period. The account's lock guards them."""

    __tablename__ = "player_stats"
    __table_args__ = (Index(None, "period", "oldest_started_at"),)

    user_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    period: RankingPeriod = Field(primary_key=True, sa_type=create_enum_type(RankingPeriod))
    match_count: int
    score_sum: int
    outdoor_match_count: int
    top_speed_kmh: float | None
    # Once this precedes the start of the period, the row is out of date.
    oldest_started_at: datetime


class TeamStats(TableModel, table=True):
    __tablename__ = "team_stats"
    __table_args__ = (
        Index(
            "ix_team_stats_ranking",
            "period",
            text("score DESC"),
            "team_id",
            postgresql_where=text("score IS NOT NULL"),
        ),
    )

    team_id: UUID = Field(primary_key=True, foreign_key="team.id", ondelete="CASCADE")
    period: RankingPeriod = Field(primary_key=True, sa_type=create_enum_type(RankingPeriod))
    # Null while the team has too few ranked members.
    score: Decimal | None = Field(max_digits=4, decimal_places=1)
    player_count: int
