"""Simultaneous requests, each on its own committing connection."""

import asyncio
from collections import Counter

import pytest

from app.jobs import advance_ranking_window
from tests.support.client import get_error
from tests.support.payloads import create_id
from tests.support.random_actions import RandomActions
from tests.support.recomputation import assert_matches_recomputation
from tests.support.servers import wait_for_blocked_transactions


def count_outcomes(responses):
    return Counter(
        response.json()["code"] if response.is_error else "success" for response in responses
    )


async def run_after_team_lock(harness, *requests):
    """Hold the teams' locks until every request waits, so that they certainly overlap."""
    async with harness.open_connection() as connection, connection.transaction():
        await connection.execute("SELECT FROM team FOR UPDATE")
        tasks = []
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_for_blocked_transactions(harness, len(tasks))
    return await asyncio.gather(*tasks)


async def test_60_joins_leave_exactly_40_members(harness):
    team, creator, _ = await harness.create_squad(0)
    players = [await harness.create_player() for _ in range(60)]

    responses = await asyncio.gather(*(player.send_join(team["joinCode"]) for player in players))

    assert count_outcomes(responses) == {"success": 39, "team_full": 21}
    assert len(await creator.get(f"/teams/{team['id']}/members")) == 40


async def test_50_wrong_codes_give_ten_404s(harness, player):
    devices = [await harness.create_player(email=player.email) for _ in range(5)]

    responses = await asyncio.gather(
        *(devices[index % 5].send_join(f"{index:06d}") for index in range(50))
    )

    assert count_outcomes(responses) == {"join_code_not_found": 10, "join_locked": 40}


async def test_two_admins_leaving_together_leave_one(harness):
    team, creator, [admin, player] = await harness.create_squad(2)
    await creator.set_role(team, admin, "admin")
    path = f"/teams/{team['id']}"

    responses = await run_after_team_lock(
        harness, creator.send("POST", f"{path}/leave"), admin.send("POST", f"{path}/leave")
    )

    assert count_outcomes(responses) == {"success": 1, "last_admin": 1}
    members = await player.get(f"{path}/members")
    assert [member["isCreator"] for member in members if member["role"] == "admin"] == [True]


async def test_simultaneous_uploads_give_one_scoreboard(harness):
    team, creator, players = await harness.create_squad(6)

    await run_after_team_lock(harness, *(player.upload_match() for player in players))

    assert [board["playerCount"] for board in await creator.get_scoreboards(team)] == [6]


async def test_one_free_place_goes_to_one_player(harness):
    team, creator, players = await harness.create_squad(6)
    session = await creator.create_session(team, playerLimit=1)

    results = await run_after_team_lock(
        harness, *(player.set_answer(session, "going") for player in players)
    )

    assert {result["viewerWaitingPosition"] for result in results} == {None, 1, 2, 3, 4, 5}


async def test_simultaneous_retries_create_one_team(player):
    body = {"id": create_id(), "name": "Rovers"}

    await asyncio.gather(*(player.call("POST", "/teams", body) for _ in range(5)))

    assert len(await player.get("/teams")) == 1


async def test_write_that_waited_behind_a_removal_is_refused(harness):
    team, creator, [player] = await harness.create_squad()
    session = await creator.create_session(team)

    _, response = await run_after_team_lock(
        harness,
        creator.remove_member(team, player),
        player.send("PUT", f"/sessions/{session['id']}/rsvp", {"answer": "going"}),
    )

    assert get_error(response) == (404, "not_found")


async def test_upload_that_waited_behind_a_removal_forms_no_scoreboard(harness):
    team, creator, [player] = await harness.create_squad()
    await creator.upload_match()

    await run_after_team_lock(harness, creator.remove_member(team, player), player.upload_match())

    assert await creator.get_scoreboards(team) == []


async def test_join_that_waited_behind_a_new_code_is_refused(harness, player):
    team, creator, _ = await harness.create_squad(0)

    _, response = await run_after_team_lock(
        harness,
        creator.call("POST", f"/teams/{team['id']}/join-code"),
        player.send_join(team["joinCode"]),
    )

    assert get_error(response) == (404, "join_code_not_found")


async def test_whole_team_deleting_their_accounts_leaves_nothing(harness):
    _, creator, players = await harness.create_squad(3)
    for member in (creator, *players):
        await member.upload_match()

    await run_after_team_lock(
        harness, *(member.call("DELETE", "/me") for member in (creator, *players))
    )

    assert not any((await harness.dump_tables()).values())


@pytest.mark.parametrize("seed", range(2))
async def test_mixed_writes_neither_deadlock_nor_corrupt_aggregates(harness, seed):
    actions = RandomActions(seed)
    await actions.set_up(harness, player_count=8)
    leavers, remaining_players = actions.players[:2], actions.players[2:]

    async def run_actions(action_count):
        for _ in range(action_count):
            await actions.run_action()

    async def run_job_and_delete_account(leaver):
        await run_actions(12)
        harness.clock.advance_time(days=1)
        await advance_ranking_window(harness.resources)
        await leaver.call("DELETE", "/me")

    await asyncio.gather(
        *(run_actions(25) for _ in range(7)), *map(run_job_and_delete_account, leavers)
    )

    await assert_matches_recomputation(harness, remaining_players)
