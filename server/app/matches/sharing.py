"""Carries a change of a shared match into scoreboards and rankings, in the same transaction."""

from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.live.events import publish_team_changes
from app.live.schemas import TeamTopic
from app.rankings.stats import add_match_to_player_stats, rebuild_player_stats, rebuild_team_stats
from app.scoreboards.service import delete_match_entries, regroup_matches


class MatchState(Protocol):
    @property
    def owner_id(self) -> UUID: ...
    @property
    def id(self) -> UUID: ...
    @property
    def started_at(self) -> datetime: ...
    @property
    def is_shared(self) -> bool: ...
    @property
    def is_ranked(self) -> bool: ...


async def propagate_change(
    database: AsyncSession,
    team_ids: list[UUID],
    previous: MatchState | None,
    current: MatchState | None,
    now: datetime,
) -> None:
    """`previous` is null for an upload and `current` for a deletion.

    The caller holds the locks of the owner's account and of `team_ids`, the owner's teams.
    """
    states = [state for state in (previous, current) if state is not None]
    topics = [TeamTopic.SCOREBOARDS]
    if previous is not None and previous.is_ranked:
        await rebuild_player_stats(database, [previous.owner_id], now)
    elif current is not None and current.is_ranked:
        await add_match_to_player_stats(database, current.owner_id, current.id, now)
    if not team_ids:
        return
    if any(state.is_ranked for state in states):
        await rebuild_team_stats(database, team_ids)
        topics.append(TeamTopic.RANKINGS)
    if current is not None and not current.is_shared:
        await delete_match_entries(database, current.owner_id, current.id)
    await regroup_matches(database, team_ids, [state.started_at for state in states], now)
    await publish_team_changes(database, dict.fromkeys(team_ids, topics))
