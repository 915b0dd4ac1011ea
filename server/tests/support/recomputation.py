"""Scoreboards and rankings computed from scratch, sharing no code with the server."""

from datetime import UTC, datetime, time, timedelta
from fractions import Fraction
from math import floor

from app.jobs import advance_ranking_window


def _get_interval(match):
    return [datetime.fromisoformat(match["figures"][key]) for key in ("startedAt", "endedAt")]


def _get_score(match):
    return match["figures"]["indoorScore" if match["indoor"] else "outdoorScore"]


def _is_linked(first, second):
    (start_1, end_1), (start_2, end_2) = _get_interval(first), _get_interval(second)
    overlap = min(end_1, end_2) - max(start_1, start_2)
    return (
        first["ownerId"] != second["ownerId"]
        and abs(start_1 - start_2) <= timedelta(minutes=15)
        and overlap >= min(end_1 - start_1, end_2 - start_2) / 2
    )


def find_components(items, is_linked):
    remaining, components = list(items), []
    while remaining:
        component = [remaining.pop()]
        for item in component:
            linked = [other for other in remaining if is_linked(item, other)]
            remaining = [other for other in remaining if other not in linked]
            component.extend(linked)
        components.append(component)
    return [component for component in components if len(component) > 1]


def _add_ranks(values):
    """Map each key to (rank, value). A value of None has no rank."""
    numbers = [value for value in values.values() if value is not None]
    return {
        key: (None if value is None else 1 + sum(number > value for number in numbers), value)
        for key, value in values.items()
    }


def _round_to_tenth(value):
    return floor(value * 10 + Fraction(1, 2)) / 10


def _compute_scoreboards(matches):
    scoreboards = []
    for component in find_components([m for m in matches if m["visibility"] == "team"], _is_linked):
        rows = [
            min(
                (match for match in component if match["ownerId"] == owner_id),
                key=lambda m: (-m["figures"]["durationSec"], m["figures"]["startedAt"], m["id"]),
            )
            for owner_id in {match["ownerId"] for match in component}
        ]
        ranks = _add_ranks({match["id"]: _get_score(match) for match in rows})
        started_at = min(match["figures"]["startedAt"] for match in component)
        scoreboards.append((started_at, sorted(ranks.items())))
    return sorted(scoreboards)


def _is_ranked(match, period, now):
    figures = match["figures"]
    window_start = datetime.combine(now.date() - timedelta(days=30), time.min, UTC)
    return (
        match["visibility"] == "team"
        and figures["durationSec"] >= 300
        and _get_score(match) is not None
        and (match["indoor"] or figures["distanceM"] / (figures["durationSec"] / 60) <= 250)
        and (period == "allTime" or _get_interval(match)[0] >= window_start)
    )


def _compute_player_values(matches_by_owner, period, metric, now):
    values = {}
    for owner_id, matches in matches_by_owner.items():
        ranked = [match for match in matches if _is_ranked(match, period, now)]
        speeds = [Fraction(str(m["figures"]["topSpeedKmh"])) for m in ranked if not m["indoor"]]
        if metric == "topSpeed" and len(speeds) >= 3:
            values[owner_id] = max(speeds)
        elif metric == "energy" and len(ranked) >= 3:
            values[owner_id] = Fraction(sum(map(_get_score, ranked)), len(ranked))
    return values


async def _check_scoreboards(viewer, team, matches):
    actual = [
        (
            board["startedAt"],
            sorted(
                (r["match"]["id"], (r["rank"], r["match"]["energyScore"])) for r in board["rows"]
            ),
        )
        for board in await viewer.get_scoreboards(team)
    ]
    assert sorted(actual) == _compute_scoreboards(matches)
    return len(actual)


async def _check_player_ranking(viewer, visible_ids, values, **parameters):
    items = (await viewer.get("/rankings", limit=100, **parameters))["items"]
    expected = _add_ranks(
        {key: _round_to_tenth(values[key]) for key in visible_ids & values.keys()}
    )
    assert {item["userId"]: (item["rank"], item["value"]) for item in items} == expected
    return len(items)


async def _check_team_ranking(viewer, member_ids_by_name, values, period):
    scores = {}
    for name, member_ids in member_ids_by_name.items():
        means = [values[member_id] for member_id in member_ids & values.keys()]
        if len(means) >= 2:
            scores[name] = _round_to_tenth(sum(means) / len(means))
    items = (await viewer.get("/rankings/teams", period=period, limit=100))["items"]
    assert {item["name"]: (item["rank"], item["score"]) for item in items} == _add_ranks(scores)
    assert all(item["playerCount"] == len(member_ids_by_name[item["name"]]) for item in items)
    return len(items)


async def assert_matches_recomputation(harness, players):
    """Compare what the API shows with the result of the players' backups and memberships.

    Team names must be unique. Returns the number of scoreboards, player rows and team rows.
    """
    await advance_ranking_window(harness.resources)
    matches_by_owner, member_ids_by_name, viewers_by_name = {}, {}, {}
    for player in players:
        matches = (await player.get("/matches/changes"))["matches"]
        matches_by_owner[player.id] = [match | {"ownerId": player.id} for match in matches]
        for team in await player.get("/teams"):
            member_ids_by_name.setdefault(team["name"], set()).add(player.id)
            viewers_by_name[team["name"]] = (player, team)

    scoreboard_count = player_row_count = team_row_count = 0
    for name, member_ids in member_ids_by_name.items():
        matches = [match for member_id in member_ids for match in matches_by_owner[member_id]]
        scoreboard_count += await _check_scoreboards(*viewers_by_name[name], matches)

    viewer = players[0]
    visible_ids = {viewer.id}.union(
        *(ids for ids in member_ids_by_name.values() if viewer.id in ids)
    )
    for period in ("last30Days", "allTime"):
        for metric in ("energy", "topSpeed"):
            values = _compute_player_values(matches_by_owner, period, metric, harness.clock.now)
            player_row_count += await _check_player_ranking(
                viewer, visible_ids, values, period=period, metric=metric
            )
            if metric == "energy":
                team_row_count += await _check_team_ranking(
                    viewer, member_ids_by_name, values, period
                )
    return scoreboard_count, player_row_count, team_row_count
