"""The rules that group a team's shared matches. No I/O."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

MAX_START_DIFFERENCE = timedelta(minutes=15)


class SharedMatch(NamedTuple):
    team_id: UUID
    owner_id: UUID
    match_id: UUID
    started_at: datetime
    ended_at: datetime
    duration_sec: int
    energy_score: int | None


def are_linked(first: SharedMatch, second: SharedMatch) -> bool:
    if first.team_id != second.team_id or first.owner_id == second.owner_id:
        return False
    if abs(first.started_at - second.started_at) > MAX_START_DIFFERENCE:
        return False
    overlap = min(first.ended_at, second.ended_at) - max(first.started_at, second.started_at)
    shorter = min(first.ended_at - first.started_at, second.ended_at - second.started_at)
    return 2 * overlap >= shorter


def find_groups(matches: Iterable[SharedMatch]) -> list[list[SharedMatch]]:
    """Return the connected components of the links that have more than one match."""
    closed_groups: list[list[SharedMatch]] = []
    # The groups that a later match can still join. The last match of each is its latest.
    open_groups: list[list[SharedMatch]] = []
    for match in sorted(matches, key=lambda match: (match.team_id, match.started_at)):
        merged_group: list[SharedMatch] = []
        remaining_groups = []
        for group in open_groups:
            if any(are_linked(match, other) for other in reversed(group)):
                merged_group += group
            elif _is_out_of_range(group[-1], match):
                closed_groups.append(group)
            else:
                remaining_groups.append(group)
        open_groups = [*remaining_groups, [*merged_group, match]]
    return [group for group in closed_groups + open_groups if len(group) > 1]


def _is_out_of_range(earlier: SharedMatch, later: SharedMatch) -> bool:
    return (
        earlier.team_id != later.team_id
        or later.started_at - earlier.started_at > MAX_START_DIFFERENCE
    )


def select_displayed_matches(group: list[SharedMatch]) -> set[SharedMatch]:
    """Return each player's longest match. Of equally long ones, the earliest."""
    longest_by_owner: dict[UUID, SharedMatch] = {}
    for match in sorted(
        group, key=lambda match: (-match.duration_sec, match.started_at, match.match_id)
    ):
        longest_by_owner.setdefault(match.owner_id, match)
    return set(longest_by_owner.values())
