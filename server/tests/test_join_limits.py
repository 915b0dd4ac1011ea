import pytest

from tests.support.client import get_error

JOIN_LOCKED = (429, "join_locked")


@pytest.fixture
async def team(harness):
    return (await harness.create_squad(0)).team


async def send_wrong_codes(player, team, attempt_count):
    code = f"{(int(team['joinCode']) + 1) % 1_000_000:06d}"
    return [await player.send_join(code) for _ in range(attempt_count)]


async def test_tenth_failure_returns_404_and_announces_the_lock(player, team):
    responses = await send_wrong_codes(player, team, 10)

    assert [response.status_code for response in responses] == [404] * 10
    assert [response.headers.get("Retry-After") for response in responses] == [None] * 9 + ["900"]


async def test_lock_refuses_the_right_code_with_the_remaining_time(harness, player, team):
    await send_wrong_codes(player, team, 10)
    harness.clock.advance_time(minutes=14)

    response = await player.send_join(team["joinCode"])

    assert get_error(response) == JOIN_LOCKED
    assert response.headers["Retry-After"] == "60"


async def test_lock_ends_after_15_minutes_despite_attempts_during_it(harness, player, team):
    await send_wrong_codes(player, team, 10)
    harness.clock.advance_time(minutes=14)
    await send_wrong_codes(player, team, 3)
    harness.clock.advance_time(minutes=1)

    assert (await player.send_join(team["joinCode"])).status_code == 200


async def test_lock_lasts_even_when_earlier_failures_leave_the_hour(harness, player, team):
    await send_wrong_codes(player, team, 9)
    harness.clock.advance_time(minutes=59)
    await send_wrong_codes(player, team, 1)
    harness.clock.advance_time(minutes=14)

    assert get_error(await player.send_join(team["joinCode"])) == JOIN_LOCKED


async def test_failures_older_than_an_hour_do_not_count(harness, player, team):
    await send_wrong_codes(player, team, 9)
    harness.clock.advance_time(hours=1)
    await send_wrong_codes(player, team, 9)

    assert (await player.send_join(team["joinCode"])).status_code == 200


async def test_successful_joins_neither_count_nor_reset(player, team):
    await send_wrong_codes(player, team, 9)
    await player.join_team(team)

    responses = await send_wrong_codes(player, team, 2)

    assert [response.status_code for response in responses] == [404, 429]


async def test_failures_are_limited_per_day(harness, player, team):
    for _ in range(6):
        await send_wrong_codes(player, team, 5)
        harness.clock.advance_time(hours=2)

    response = await player.send_join(team["joinCode"])

    assert get_error(response) == JOIN_LOCKED
    assert response.headers["Retry-After"] == str(12 * 3600)


async def test_failures_are_limited_per_client_address(harness, team, monkeypatch):
    monkeypatch.setattr(harness.settings, "join_failures_per_ip_per_hour", 3)
    first, second = [await harness.create_player(address="192.0.2.1") for _ in range(2)]
    await send_wrong_codes(first, team, 3)

    assert get_error(await second.send_join(team["joinCode"])) == JOIN_LOCKED
