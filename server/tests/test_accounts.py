import pytest

from app.jobs import delete_expired_rows
from tests.support.client import get_error, parse_success
from tests.support.payloads import KICK_OFF, build_figures

UNAUTHORIZED = (401, "unauthorized")


async def test_profile_is_trimmed_and_stored(player):
    await player.call("PUT", "/me", {"displayName": "\ufeff Zoë \n", "gender": "female"})

    assert (await player.get("/me"))["profile"] == {"displayName": "Zoë", "gender": "female"}


@pytest.mark.parametrize(
    ("name", "expected_status"),
    [("😀" * 30, 200), ("😀" * 31, 422), ("😀", 422), (" a ", 422), ("   ", 422), ("a\nb", 422)],
)
async def test_display_name_has_2_to_30_code_points_on_one_line(player, name, expected_status):
    response = await player.send("PUT", "/me", {"displayName": name, "gender": "male"})

    assert response.status_code == expected_status


async def test_sign_out_revokes_only_its_own_session(harness, player):
    second_device = await harness.create_player(email=player.email)

    await player.call("POST", "/auth/sign-out")

    assert get_error(await player.send("GET", "/me")) == UNAUTHORIZED
    assert (await second_device.get("/me"))["id"] == player.id


async def test_use_extends_a_session(harness, player):
    for _ in range(2):
        harness.clock.advance_time(days=89)
        assert (await player.send("GET", "/me")).status_code == 200


async def test_token_with_a_changed_payload_is_refused(harness, player):
    other = await harness.create_player()
    header, _, signature = player.token.split(".")
    player.token = f"{header}.{other.token.split('.')[1]}.{signature}"

    assert get_error(await player.send("GET", "/me")) == UNAUTHORIZED


async def test_other_devices_learn_that_the_account_was_deleted(harness, player):
    second_device = await harness.create_player(email=player.email)

    await player.call("DELETE", "/me")

    assert get_error(await second_device.send("GET", "/me")) == (401, "account_deleted")


async def create_account_with_rows_everywhere(harness):
    team, leaver, [teammate] = await harness.create_squad()
    former_team = await teammate.create_team("Former team")
    await leaver.join_team(former_team)
    await teammate.set_role(former_team, leaver, "admin")
    await leaver.post_announcement(former_team)
    await leaver.set_answer(await teammate.create_session(former_team), "going")
    harness.clock.advance_time(days=2)
    await leaver.leave_team(former_team)

    await leaver.call("PUT", "/me", {"displayName": "Unique Name", "gender": "male"})
    await leaver.post_announcement(team)
    session = await leaver.create_session(team, start=harness.clock.now.replace(year=2027))
    await leaver.set_answer(session, "going")
    await leaver.cancel_session(session)
    for member in (leaver, teammate):
        await member.upload_match(build_figures(KICK_OFF))
    await leaver.delete_match(await leaver.upload_match())
    await leaver.send_join("000000" if team["joinCode"] != "000000" else "000001")
    await leaver.call("POST", "/auth/email/request", {"email": leaver.email})
    id_token = harness.identity_provider.issue_token("google", leaver.email, "nonce")
    body = {"provider": "google", "idToken": id_token, "nonce": "nonce"}
    parse_success(await leaver.send("POST", "/auth/social", body))
    return leaver


async def test_no_row_refers_to_a_deleted_account(harness):
    leaver = await create_account_with_rows_everywhere(harness)
    assert all((await harness.dump_tables()).values()), "the set-up must fill every table"

    await leaver.call("DELETE", "/me")

    tables = await harness.dump_tables()
    for identifier in (leaver.id, leaver.email, "Unique Name"):
        assert [name for name, rows in tables.items() if identifier in str(rows)] == []
    # The two that remain count the client address.
    assert len(tables["rate_limit_event"]) == 2
    assert tables["scoreboard"] == []


async def test_deletion_gives_an_adminless_team_its_longest_standing_member(harness):
    team, creator, [first, second] = await harness.create_squad(2)

    await creator.call("DELETE", "/me")

    members = await first.get(f"/teams/{team['id']}/members")
    assert [(member["userId"], member["role"], member["isCreator"]) for member in members] == [
        (first.id, "admin", True),
        (second.id, "player", False),
    ]


async def test_deletion_removes_a_team_that_becomes_empty(harness, player):
    await player.create_team()

    await player.call("DELETE", "/me")

    assert not any((await harness.dump_tables()).values())


async def test_address_of_a_deleted_account_starts_a_new_one(harness, player):
    await player.call("DELETE", "/me")

    account = (await harness.sign_in_by_email(player.email))["account"]

    assert account["id"] != player.id


async def test_cleanup_job_deletes_only_expired_rows(harness):
    await create_account_with_rows_everywhere(harness)
    before = await harness.dump_tables()
    await delete_expired_rows(harness.resources)
    assert (await harness.dump_tables())["auth_session"] == before["auth_session"]

    harness.clock.advance_time(days=400)
    await delete_expired_rows(harness.resources)

    assert {name for name, rows in (await harness.dump_tables()).items() if not rows} == {
        "auth_session",
        "email_code",
        "outbox_mail",
        "pending_notice",
        "rate_limit_event",
        "used_nonce",
    }
