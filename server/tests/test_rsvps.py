from datetime import timedelta

import pytest

from tests.support.client import get_error
from tests.support.payloads import TOMORROW


async def get_player_ids(viewer, session, status):
    detail = await viewer.get(f"/sessions/{session['id']}")
    return [player["userId"] for player in detail["players"][status]]


@pytest.fixture
async def full_session(harness):
    """One place. The first player has it, and the other two wait in order."""
    squad = await harness.create_squad(3)
    session = await squad.creator.create_session(squad.team, playerLimit=1)
    for player in squad.players:
        await player.set_answer(session, "going")
    return squad, session


async def test_acceptance_check_11_going_count_rises_for_all_members(harness):
    team, admin, [player] = await harness.create_squad()
    session = await admin.create_session(team)
    assert session["counts"]["going"] == 0

    await player.set_answer(session, "going")

    for member in (admin, player):
        assert (await member.list_items(team, "sessions"))[0]["counts"]["going"] == 1


async def test_detail_names_each_answer_and_who_has_not_answered(harness):
    team, admin, players = await harness.create_squad(4)
    session = await admin.create_session(team, playerLimit=1)
    for player, answer in zip(players, ["going", "going", "maybe", "no"], strict=True):
        await player.set_answer(session, answer)

    detail = await admin.get(f"/sessions/{session['id']}")

    assert {
        status: [player["displayName"] for player in listed]
        for status, listed in detail["players"].items()
    } == {
        "going": ["Player 0"],
        "waiting": ["Player 1"],
        "maybe": ["Player 2"],
        "no": ["Player 3"],
        "unanswered": ["Creator"],
    }
    assert detail["counts"] == dict.fromkeys(detail["players"], 1)


async def test_preview_has_the_first_four_going_players(harness):
    team, admin, players = await harness.create_squad(5)
    session = await admin.create_session(team)
    for player in reversed(players):
        result = await player.set_answer(session, "going")

    assert [player["userId"] for player in result["goingPreview"]] == [
        player.id for player in players[:0:-1]
    ]


async def test_answer_can_change_until_the_server_clock_reaches_the_start(harness):
    team, admin, _ = await harness.create_squad(0)
    session = await admin.create_session(team)
    await admin.set_answer(session, "going")

    harness.clock.now = TOMORROW - timedelta(seconds=1)
    assert (await admin.set_answer(session, "no"))["viewerAnswer"] == "no"

    harness.clock.now = TOMORROW
    response = await admin.send("PUT", f"/sessions/{session['id']}/rsvp", {"answer": "going"})
    assert get_error(response) == (409, "session_started")


async def test_cancelled_session_takes_no_answer(harness):
    team, admin, _ = await harness.create_squad(0)
    session = await admin.cancel_session(await admin.create_session(team))

    response = await admin.send("PUT", f"/sessions/{session['id']}/rsvp", {"answer": "going"})

    assert get_error(response) == (409, "session_cancelled")


async def test_repeated_answer_keeps_the_waiting_position(full_session):
    squad, session = full_session

    results = [await player.set_answer(session, "going") for player in reversed(squad.players)]

    assert [result["viewerWaitingPosition"] for result in results] == [2, 1, None]


async def test_teams_next_session_has_the_waiting_position(full_session):
    squad, _ = full_session

    teams = [(await player.get("/teams"))[0] for player in squad.players]

    assert [team["nextSession"]["viewerWaitingPosition"] for team in teams] == [None, 1, 2]


async def test_free_place_goes_to_the_first_waiting_player(harness, full_session):
    (_, admin, [first, second, third]), session = full_session

    await first.set_answer(session, "no")

    assert await get_player_ids(admin, session, "going") == [second.id]
    assert len(await second.list_notices("waitingListPromoted")) == 1
    assert await third.list_notices("waitingListPromoted") == []
    assert [mail.to for mail in await harness.deliver_mail()] == [second.email]


async def test_player_who_returns_joins_the_end_of_the_list(full_session):
    (_, admin, [first, _, third]), session = full_session

    await first.set_answer(session, "maybe")
    await first.set_answer(session, "going")

    assert await get_player_ids(admin, session, "waiting") == [third.id, first.id]
    assert await first.list_notices("waitingListDemoted") == []


async def test_leaving_the_team_frees_the_place(full_session):
    (team, admin, [first, second, _]), session = full_session

    await first.leave_team(team)

    assert await get_player_ids(admin, session, "going") == [second.id]


async def test_leaving_keeps_past_answers(harness, full_session):
    (team, admin, [first, _, _]), session = full_session
    harness.clock.advance_time(days=2)

    await first.leave_team(team)

    assert await get_player_ids(admin, session, "going") == [first.id]


async def test_removing_the_limit_promotes_everyone(full_session):
    (_, admin, players), session = full_session

    await admin.edit_session(session, playerLimit=None)

    assert await get_player_ids(admin, session, "going") == [player.id for player in players]


async def test_lower_limit_moves_the_latest_answer_to_the_waiting_list(full_session):
    (_, admin, [_, _, third]), session = full_session
    await admin.edit_session(session, playerLimit=3)

    await admin.edit_session(session, playerLimit=2)

    assert await get_player_ids(admin, session, "waiting") == [third.id]
    assert len(await third.list_notices("waitingListDemoted")) == 1


async def test_player_who_is_moved_to_the_waiting_list_is_mailed(harness):
    team, admin, [player] = await harness.create_squad()
    session = await admin.create_session(team)
    for member in (admin, player):
        await member.set_answer(session, "going")

    await admin.edit_session(session, playerLimit=1)

    [mail] = await harness.deliver_mail()
    assert (mail.to, mail.subject) == (player.email, "You're on the waiting list")


async def test_going_sessions_are_the_upcoming_confirmed_ones_of_all_teams(harness, full_session):
    (team, admin, [_, waiting_player, _]), _ = full_session
    other_team = await waiting_player.create_team("Other team")
    later = await admin.create_session(team, start=TOMORROW + timedelta(days=2))
    sooner = await waiting_player.create_session(other_team)
    cancelled = await admin.create_session(team)
    started = await admin.create_session(team, start=TOMORROW - timedelta(hours=23))
    for session in (later, sooner, cancelled, started):
        await waiting_player.set_answer(session, "going")
    await waiting_player.set_answer(await admin.create_session(team), "maybe")
    await admin.cancel_session(cancelled)
    harness.clock.advance_time(hours=2)

    sessions = await waiting_player.get("/me/sessions")

    assert [(session["id"], session["teamName"]) for session in sessions] == [
        (sooner["id"], "Other team"),
        (later["id"], "Rovers"),
    ]
