"""Loads the part of a team's history that a change can affect, and no more."""

from bisect import bisect_right
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import execute_sql
from app.scoreboards.grouping import MAX_START_DIFFERENCE, SharedMatch

# Wide enough that one query nearly always finds the whole of a group.
_SEARCH_RADIUS = timedelta(minutes=45)

# OFFSET 0 keeps each lateral subquery a range scan of one member's matches. Otherwise the planner
# may choose a join whose cost grows with the history.
_SELECT_MATCHES = text("""
    SELECT
        membership.team_id, match.owner_id, match.id, match.started_at, match.ended_at,
        match.duration_sec, match.energy_score,
        entry.scoreboard_id, entry.is_displayed, entry.energy_score
    FROM membership
    CROSS JOIN unnest(CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[]))
        AS time_range (range_start, range_end)
    CROSS JOIN LATERAL (
        SELECT owner_id, id, started_at, ended_at, duration_sec, energy_score
        FROM match
        WHERE owner_id = membership.user_id
            AND is_shared
            AND started_at BETWEEN range_start AND range_end
        OFFSET 0
    ) AS match
    LEFT JOIN LATERAL (
        SELECT scoreboard_id, is_displayed, energy_score
        FROM scoreboard_entry
        WHERE owner_id = match.owner_id AND match_id = match.id AND team_id = membership.team_id
        OFFSET 0
    ) AS entry ON true
    WHERE membership.team_id = ANY(:team_ids)
""")

_SELECT_SCOREBOARDS = text("""
    SELECT scoreboard.*
    FROM unnest(CAST(:team_ids AS uuid[])) AS team (id)
    CROSS JOIN unnest(CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[]))
        AS time_range (range_start, range_end)
    CROSS JOIN LATERAL (
        SELECT id, team_id, started_at, ended_at, created_at
        FROM scoreboard
        WHERE team_id = team.id AND started_at BETWEEN range_start AND range_end
        OFFSET 0
    ) AS scoreboard
""")


class StoredScoreboard(NamedTuple):
    id: UUID
    team_id: UUID
    started_at: datetime
    ended_at: datetime
    created_at: datetime


class StoredEntry(NamedTuple):
    scoreboard_id: UUID
    is_displayed: bool
    energy_score: int | None


@dataclass(frozen=True)
class Neighbourhood:
    """No match outside `matches` can link to one inside, so its groups are complete."""

    matches: list[SharedMatch]
    entries: dict[SharedMatch, StoredEntry]
    scoreboards: dict[UUID, StoredScoreboard]


class _TimeRanges:
    """The union of the search ranges around some instants, as sorted and disjoint ranges."""

    def __init__(self, instants: list[datetime]) -> None:
        self.starts: list[datetime] = []
        self.ends: list[datetime] = []
        for instant in sorted(instants):
            if self.ends and instant - _SEARCH_RADIUS <= self.ends[-1]:
                self.ends[-1] = instant + _SEARCH_RADIUS
            else:
                self.starts.append(instant - _SEARCH_RADIUS)
                self.ends.append(instant + _SEARCH_RADIUS)

    def contains_links(self, match: SharedMatch) -> bool:
        """Whether every start time that could link to `match` is inside the ranges."""
        index = bisect_right(self.starts, match.started_at - MAX_START_DIFFERENCE) - 1
        return index >= 0 and match.started_at + MAX_START_DIFFERENCE <= self.ends[index]


async def load_neighbourhood(
    database: AsyncSession, team_ids: list[UUID], start_times: list[datetime]
) -> Neighbourhood:
    field_count = len(SharedMatch._fields)
    while True:
        ranges = _TimeRanges(start_times)
        parameters = {"team_ids": team_ids, "starts": ranges.starts, "ends": ranges.ends}
        rows = (await execute_sql(database, _SELECT_MATCHES, **parameters)).all()
        matches = [SharedMatch(*row[:field_count]) for row in rows]
        boundary_times = [match.started_at for match in matches if not ranges.contains_links(match)]
        if not boundary_times:
            break
        start_times = start_times + boundary_times

    scoreboard_rows = await execute_sql(database, _SELECT_SCOREBOARDS, **parameters)
    return Neighbourhood(
        matches=matches,
        entries={
            match: StoredEntry(*row[field_count:])
            for match, row in zip(matches, rows, strict=True)
            if row.scoreboard_id is not None
        },
        scoreboards={row.id: StoredScoreboard(*row) for row in scoreboard_rows},
    )
