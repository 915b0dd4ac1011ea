"""Brings the stored scoreboards in line with the shared matches."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import execute_sql
from app.matches.models import MatchRecord
from app.scoreboards.grouping import SharedMatch, find_groups, select_displayed_matches
from app.scoreboards.neighbourhood import (
    Neighbourhood,
    StoredEntry,
    StoredScoreboard,
    load_neighbourhood,
)

_UPSERT_SCOREBOARD = text("""
    INSERT INTO scoreboard (id, team_id, started_at, ended_at, created_at)
    VALUES (:id, :team_id, :started_at, :ended_at, :created_at)
    ON CONFLICT (id) DO UPDATE SET started_at = excluded.started_at, ended_at = excluded.ended_at
""")
_UPSERT_ENTRY = text("""
    INSERT INTO scoreboard_entry
        (owner_id, match_id, team_id, scoreboard_id, is_displayed, energy_score)
    VALUES (:owner_id, :match_id, :team_id, :scoreboard_id, :is_displayed, :energy_score)
    ON CONFLICT (owner_id, match_id, team_id) DO UPDATE SET
        scoreboard_id = excluded.scoreboard_id,
        is_displayed = excluded.is_displayed,
        energy_score = excluded.energy_score
""")
_DELETE_ENTRY = text("""
    DELETE FROM scoreboard_entry
    WHERE owner_id = :owner_id AND match_id = :match_id AND team_id = :team_id
""")
_DELETE_MATCH_ENTRIES = text(
    "DELETE FROM scoreboard_entry WHERE owner_id = :owner_id AND match_id = :match_id"
)
_DELETE_SCOREBOARD = text("DELETE FROM scoreboard WHERE id = :id")


async def regroup_matches(
    database: AsyncSession, team_ids: list[UUID], start_times: list[datetime], now: datetime
) -> None:
    """Recompute the scoreboards near `start_times`, where matches appeared, changed or vanished.

    The caller holds the locks of the teams. Only rows that differ are written.
    """
    stored = await load_neighbourhood(database, team_ids, start_times)
    scoreboards, entries = _compute_scoreboards(stored, now)

    changed_scoreboards = [
        scoreboard._asdict()
        for scoreboard in scoreboards.values()
        if scoreboard != stored.scoreboards.get(scoreboard.id)
    ]
    changed_entries = [
        match._asdict() | entry._asdict()
        for match, entry in entries.items()
        if entry != stored.entries.get(match)
    ]
    removed_entries = [match._asdict() for match in stored.entries.keys() - entries.keys()]
    removed_scoreboards = [{"id": key} for key in stored.scoreboards.keys() - scoreboards.keys()]

    connection = await database.connection()
    for statement, rows in (
        (_UPSERT_SCOREBOARD, changed_scoreboards),
        (_UPSERT_ENTRY, changed_entries),
        (_DELETE_ENTRY, removed_entries),
        (_DELETE_SCOREBOARD, removed_scoreboards),
    ):
        if rows:
            await connection.execute(statement, rows)


async def regroup_player_matches(
    database: AsyncSession, team_id: UUID, user_id: UUID, now: datetime
) -> None:
    """Recompute the team's scoreboards after the player has joined or left it."""
    start_times = await database.exec(
        select(MatchRecord.started_at).where(
            MatchRecord.owner_id == user_id, col(MatchRecord.is_shared)
        )
    )
    await regroup_matches(database, [team_id], list(start_times), now)


async def delete_match_entries(database: AsyncSession, owner_id: UUID, match_id: UUID) -> None:
    """Withdraw a match that has become private. `regroup_matches` no longer sees it."""
    await execute_sql(database, _DELETE_MATCH_ENTRIES, owner_id=owner_id, match_id=match_id)


def _compute_scoreboards(
    stored: Neighbourhood, now: datetime
) -> tuple[dict[UUID, StoredScoreboard], dict[SharedMatch, StoredEntry]]:
    """A merged group keeps the id of its oldest part. In a split, the largest part keeps the id."""
    scoreboards: dict[UUID, StoredScoreboard] = {}
    entries: dict[SharedMatch, StoredEntry] = {}
    for group in sorted(find_groups(stored.matches), key=len, reverse=True):
        previous_ids = {
            stored.entries[match].scoreboard_id for match in group if match in stored.entries
        }
        created_at, scoreboard_id = min(
            (
                (stored.scoreboards[key].created_at, key)
                for key in previous_ids - scoreboards.keys()
            ),
            default=(now, uuid4()),
        )
        scoreboards[scoreboard_id] = StoredScoreboard(
            id=scoreboard_id,
            team_id=group[0].team_id,
            started_at=min(match.started_at for match in group),
            ended_at=max(match.ended_at for match in group),
            created_at=created_at,
        )
        displayed_matches = select_displayed_matches(group)
        for match in group:
            entries[match] = StoredEntry(
                scoreboard_id, match in displayed_matches, match.energy_score
            )
    return scoreboards, entries
