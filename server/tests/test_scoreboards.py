from datetime import timedelta

import pytest

from tests.support.clock import START_TIME
from tests.support.payloads import KICK_OFF, TOMORROW, build_figures


async def upload_at(player, offset_min, minutes=60, score=70, **overrides):
    figures = build_figures(KICK_OFF + timedelta(minutes=offset_min), minutes, score)
    return await player.upload_match(figures, **overrides)


def list_match_ids(scoreboard):
    return [row["match"]["id"] for row in scoreboard["rows"]]


async def test_acceptance_check_9_overlapping_matches_form_a_scoreboard(harness):
    team, admin, [player] = await harness.create_squad()
    second = await upload_at(admin, 0, score=60)
    first = await upload_at(player, 5, score=80)

    [scoreboard] = await admin.get_scoreboards(team)

    assert list_match_ids(scoreboard) == [first["id"], second["id"]]


async def test_acceptance_check_10_private_match_is_absent(harness):
    team, admin, players = await harness.create_squad(2)
    hidden, *shared = [await upload_at(member, 0) for member in (*players, admin)]

    await players[0].edit_match(hidden, visibility="private")

    [scoreboard] = await admin.get_scoreboards(team)
    assert set(list_match_ids(scoreboard)) == {match["id"] for match in shared}


@pytest.mark.parametrize(
    ("offset_min", "first_minutes", "second_minutes", "expected_count"),
    [
        (15, 60, 60, 1),
        (15 + 1 / 60, 60, 60, 0),
        (10, 20, 90, 1),
        (10 + 1 / 60, 20, 90, 0),
        (5, 90, 6, 1),
    ],
)
async def test_link_needs_close_starts_and_half_of_the_shorter_match(
    harness, offset_min, first_minutes, second_minutes, expected_count
):
    team, admin, [player] = await harness.create_squad()
    await upload_at(admin, 0, first_minutes)
    await upload_at(player, offset_min, second_minutes)

    assert len(await admin.get_scoreboards(team)) == expected_count


async def test_overlap_uses_elapsed_time_including_pauses(harness):
    team, admin, [player] = await harness.create_squad()
    await admin.upload_match(build_figures(KICK_OFF, 60, durationSec=300))
    await upload_at(player, 14)

    assert len(await admin.get_scoreboards(team)) == 1


async def test_one_players_own_matches_do_not_link(harness):
    team, admin, _ = await harness.create_squad()
    for _ in range(2):
        await upload_at(admin, 0)

    assert await admin.get_scoreboards(team) == []


async def test_row_is_the_players_longest_match(harness):
    team, admin, [player] = await harness.create_squad()
    await upload_at(admin, 0, minutes=20, score=99)
    longest = await upload_at(admin, 1, minutes=50, score=40)
    other = await upload_at(player, 0)

    [scoreboard] = await admin.get_scoreboards(team)

    assert list_match_ids(scoreboard) == [other["id"], longest["id"]]


async def test_equal_scores_share_a_rank_and_no_score_has_none(harness):
    team, admin, players = await harness.create_squad(3)
    for member, score in zip((admin, *players), (70, 80, None, 80), strict=True):
        await upload_at(member, 0, score=score)

    [scoreboard] = await admin.get_scoreboards(team)
    [preview] = await admin.list_items(team, "scoreboards")

    assert [row["rank"] for row in scoreboard["rows"]] == [1, 1, 3, None]
    assert [leader["energyScore"] for leader in preview["leaders"]] == [80, 80, 70]
    assert (preview["viewerRank"], preview["playerCount"]) == (3, 4)


async def test_indoor_match_shows_its_indoor_score_and_no_gps_metric(harness):
    team, admin, [player] = await harness.create_squad()
    await upload_at(admin, 0)
    await player.edit_match(await upload_at(player, 0, score=90), indoor=True)

    [scoreboard] = await admin.get_scoreboards(team)

    summary = scoreboard["rows"][1]["match"]
    assert (summary["ownerId"], summary["energyScore"]) == (player.id, 61)
    assert {name for name, value in summary.items() if value is None} == {
        "distanceM",
        "topSpeedKmh",
        "hsrCount",
        "hsrDistanceM",
        "sprintCount",
        "accelCount",
        "decelCount",
        "directionChanges",
    }


async def test_id_is_stable_as_matches_arrive_and_the_first_one_goes(harness):
    team, admin, players = await harness.create_squad(2)
    first = await upload_at(admin, 0)
    await upload_at(players[0], 0)
    [original] = await admin.get_scoreboards(team)

    await upload_at(players[1], -10)
    await admin.delete_match(first)

    assert [board["id"] for board in await admin.get_scoreboards(team)] == [original["id"]]


async def test_bridging_match_merges_groups_under_the_older_id_and_splits_them_again(harness):
    team, admin, players = await harness.create_squad(2)
    for offset_min in (28, 0):
        harness.clock.advance_time(seconds=1)
        for player in players:
            await upload_at(player, offset_min)
    older, _ = await admin.get_scoreboards(team)

    bridge = await upload_at(admin, 14)
    assert [board["id"] for board in await admin.get_scoreboards(team)] == [older["id"]]

    await admin.edit_match(bridge, visibility="private")
    assert [board["playerCount"] for board in await admin.get_scoreboards(team)] == [2, 2]


async def test_chain_of_several_hours_is_one_group(harness):
    team, admin, [player] = await harness.create_squad()
    for index in [*range(1, 16), 0]:
        await upload_at((admin, player)[index % 2], index * 15)

    assert len(await admin.get_scoreboards(team)) == 1


async def test_joining_forms_past_scoreboards_and_leaving_removes_them(harness, player):
    team, admin, _ = await harness.create_squad(0)
    for member in (admin, player):
        await upload_at(member, 0)

    await player.join_team(team)
    assert len(await admin.get_scoreboards(team)) == 1

    await player.leave_team(team)
    assert await admin.get_scoreboards(team) == []


async def test_match_links_to_its_scoreboard_in_each_team(harness):
    _, admin, [player] = await harness.create_squad()
    await player.join_team(await admin.create_team("Second team"))
    await upload_at(admin, 0, score=90)
    match = await upload_at(player, 0)

    previews = await player.get(f"/matches/{match['id']}/scoreboards")

    assert sorted((preview["teamName"], preview["viewerRank"]) for preview in previews) == [
        ("Rovers", 2),
        ("Second team", 2),
    ]


@pytest.mark.parametrize(
    ("offset_min", "is_cancelled", "expected_title"),
    [
        (-20, False, "Cup tie"),
        (45, False, "Cup tie"),
        (61, False, None),
        (-61, False, None),
        (0, True, None),
    ],
)
async def test_title_is_that_of_the_overlapping_session(
    harness, offset_min, is_cancelled, expected_title
):
    team, admin, [player] = await harness.create_squad()
    session = await admin.create_session(team, title="Cup tie")
    if is_cancelled:
        await admin.cancel_session(session)
    for member in (admin, player):
        await member.upload_match(build_figures(TOMORROW + timedelta(minutes=offset_min)))

    assert (await admin.get_scoreboards(team))[0]["title"] == expected_title


async def test_list_pages_newest_first(harness):
    team, admin, [player] = await harness.create_squad()
    for day_count in (2, 1, 3):
        for member in (admin, player):
            await member.upload_match(build_figures(START_TIME - timedelta(days=day_count)))
    path = f"/teams/{team['id']}/scoreboards"

    first = await admin.get(path, limit=2)
    second = await admin.get(path, limit=2, cursor=first["nextCursor"])

    dates = [item["startedAt"][:10] for item in first["items"] + second["items"]]
    assert dates == ["2026-10-14", "2026-10-13", "2026-10-12"]
