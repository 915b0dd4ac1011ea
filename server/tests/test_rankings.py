from datetime import UTC, datetime, timedelta

import pytest

from app.jobs import advance_ranking_window
from tests.support.payloads import KICK_OFF, build_figures

WINDOW_START = datetime(2026, 9, 15, tzinfo=UTC)


async def upload_scores(player, *scores, start=KICK_OFF, indoor=False, **figures):
    return [
        await player.upload_match(build_figures(start, score=score, **figures), indoor=indoor)
        for score in scores
    ]


async def create_ranked_team(harness, name, *member_scores):
    squad = await harness.create_squad(len(member_scores) - 1, name)
    for member, scores in zip((squad.creator, *squad.players), member_scores, strict=True):
        await upload_scores(member, *scores)
    return squad


async def test_player_is_told_how_many_matches_they_need(player):
    await upload_scores(player, 70)

    assert await player.get("/rankings") == {
        "items": [],
        "nextOffset": None,
        "viewer": None,
        "matchesNeeded": 2,
    }


async def test_three_matches_rank_a_player_by_their_mean(player):
    await upload_scores(player, 70, 70, 72)

    ranking = await player.get("/rankings")

    row = {"userId": player.id, "displayName": "Sam", "rank": 1, "value": 70.7, "matchCount": 3}
    assert ranking == {"items": [row], "nextOffset": None, "viewer": row, "matchesNeeded": 0}


@pytest.mark.parametrize(
    ("figures", "settings", "is_ranked"),
    [
        ({"minutes": 5}, {}, True),
        ({"minutes": 299 / 60}, {}, False),
        ({}, {"visibility": "private"}, False),
        ({"score": None}, {}, False),
        ({"score": None}, {"indoor": True}, True),
        ({"indoorScore": None}, {"indoor": True}, False),
        ({"distanceM": 15_000}, {}, True),
        ({"distanceM": 15_000.1}, {}, False),
        ({"distanceM": 15_000.1}, {"indoor": True}, True),
    ],
)
async def test_ranked_match_is_shared_long_scored_and_plausible(
    player, figures, settings, is_ranked
):
    await player.upload_match(build_figures(**figures), **settings)

    assert (await player.get("/rankings"))["matchesNeeded"] == (2 if is_ranked else 3)


async def test_window_starts_at_utc_midnight_30_days_ago(player):
    await upload_scores(player, 70, start=WINDOW_START)
    await upload_scores(player, 70, start=WINDOW_START - timedelta(seconds=1))

    assert (await player.get("/rankings", period="last30Days"))["matchesNeeded"] == 2
    assert (await player.get("/rankings", period="allTime"))["matchesNeeded"] == 1


async def test_daily_job_removes_matches_that_left_the_window(harness):
    _, admin, [player] = await harness.create_squad()
    for member in (admin, player):
        await upload_scores(member, 70, 70)
        await upload_scores(member, 70, start=WINDOW_START)

    harness.clock.advance_time(hours=12)
    await advance_ranking_window(harness.resources)

    assert (await admin.get("/rankings"))["matchesNeeded"] == 1
    assert (await admin.get("/rankings/teams"))["items"] == []
    assert len((await admin.get("/rankings/teams", period="allTime"))["items"]) == 1


async def test_top_speed_omits_indoor_matches(player):
    await upload_scores(player, 70, 70, topSpeedKmh=27.5)
    await upload_scores(player, 70, topSpeedKmh=39.0, indoor=True)
    assert (await player.get("/rankings", metric="topSpeed"))["matchesNeeded"] == 1

    await upload_scores(player, 70, topSpeedKmh=30.2)

    assert (await player.get("/rankings", metric="topSpeed"))["viewer"]["value"] == 30.2


async def test_players_are_the_viewer_and_current_teammates_once_each(harness):
    team, admin, [teammate, leaver] = await create_ranked_team(harness, "Rovers", *[[70] * 3] * 3)
    await teammate.join_team(await admin.create_team("Second team"))
    await leaver.leave_team(team)

    ranking = await admin.get("/rankings")

    assert sorted(item["userId"] for item in ranking["items"]) == sorted([admin.id, teammate.id])


async def test_pages_share_ranks_and_always_have_the_viewers_row(harness):
    scores = ([50] * 3, [90] * 3, [80] * 3, [80] * 3)
    _, admin, _ = await create_ranked_team(harness, "Rovers", *scores)

    pages = [await admin.get("/rankings", offset=offset, limit=2) for offset in (0, 2)]

    assert [[item["rank"] for item in page["items"]] for page in pages] == [[1, 2], [2, 4]]
    assert [(page["nextOffset"], page["viewer"]["rank"]) for page in pages] == [(2, 4), (None, 4)]


async def test_outsider_sees_the_mean_of_the_ranked_members_means(harness, player):
    await create_ranked_team(harness, "Rovers", [60] * 3, [81] * 5, [10] * 2)

    assert await player.get("/rankings/teams") == {
        "items": [{"rank": 1, "teamId": None, "name": "Rovers", "score": 70.5, "playerCount": 3}],
        "nextOffset": None,
        "viewerTeams": [],
    }


async def test_team_needs_two_ranked_members(harness, player):
    await create_ranked_team(harness, "Rovers", [60] * 3, [80] * 2)

    assert (await player.get("/rankings/teams"))["items"] == []


async def test_viewers_team_has_its_position_on_every_page(harness):
    squads = [
        await create_ranked_team(harness, f"Team {index}", [score] * 3, [score] * 3)
        for index, score in enumerate([60, 80, 80])
    ]
    team, viewer, _ = squads[0]

    pages = [await viewer.get("/rankings/teams", offset=offset, limit=2) for offset in (0, 2)]

    own_row = {"rank": 3, "teamId": team["id"], "name": "Team 0", "score": 60, "playerCount": 2}
    assert [item["rank"] for item in pages[0]["items"]] == [1, 1]
    assert pages[1]["items"] == pages[0]["viewerTeams"] == [own_row]
    assert [page["nextOffset"] for page in pages] == [2, None]
