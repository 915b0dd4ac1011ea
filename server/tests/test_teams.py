import pytest

from tests.support.client import get_error
from tests.support.payloads import create_id

CODE_NOT_FOUND = (404, "join_code_not_found")
NOT_FOUND = (404, "not_found")


async def get_roles(viewer, team):
    members = await viewer.get(f"/teams/{team['id']}/members")
    return {
        member["userId"]: "creator" if member["isCreator"] else member["role"] for member in members
    }


async def test_acceptance_check_8_join_by_code(harness, player):
    team, creator, _ = await harness.create_squad(0)

    joined = await player.join_team(team)

    assert joined == team | {
        "memberCount": 2,
        "role": "player",
        "isCreator": False,
        "joinCode": None,
    }
    assert await get_roles(player, team) == {creator.id: "creator", player.id: "player"}


async def test_acceptance_check_8_invalid_code(player):
    assert get_error(await player.send_join("123456")) == CODE_NOT_FOUND


async def test_retried_creation_gives_one_team(player):
    body = {"id": create_id(), "name": "Rovers"}

    responses = [await player.call("POST", "/teams", body) for _ in range(2)]

    assert await player.get("/teams") == responses[:1] == responses[1:]


async def test_creation_with_another_teams_id_is_refused(harness, player):
    team, _, _ = await harness.create_squad(0)

    response = await player.send("POST", "/teams", {"id": team["id"], "name": "Mine now"})

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("name", "expected_status"), [("abc", 200), ("⚽" * 40, 200), (" ab ", 422), ("a" * 41, 422)]
)
async def test_name_has_3_to_40_code_points(player, name, expected_status):
    response = await player.send("POST", "/teams", {"id": create_id(), "name": name})

    assert response.status_code == expected_status


async def test_teams_need_a_profile(harness):
    team, _, _ = await harness.create_squad(0)
    nameless = await harness.create_player(name=None)

    responses = [
        await nameless.send("POST", "/teams", {"id": create_id(), "name": "Rovers"}),
        await nameless.send_join(team["joinCode"]),
    ]

    assert [get_error(response) for response in responses] == [(409, "profile_required")] * 2


async def test_player_is_limited_to_20_teams(harness, player):
    other_team, _, _ = await harness.create_squad(0)
    for _ in range(20):
        await player.create_team()

    responses = [
        await player.send("POST", "/teams", {"id": create_id(), "name": "One more"}),
        await player.send_join(other_team["joinCode"]),
    ]

    assert [get_error(response) for response in responses] == [(409, "team_limit_reached")] * 2


async def test_codes_keep_leading_zeros_and_skip_those_in_use(player, monkeypatch):
    numbers = iter([42, 42, 7])
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(numbers))

    teams = [await player.create_team() for _ in range(2)]

    assert [team["joinCode"] for team in teams] == ["000042", "000007"]


async def test_joining_twice_is_harmless(harness):
    team, creator, _ = await harness.create_squad(0)

    assert await creator.join_team(team) == team


async def test_regenerating_invalidates_the_old_code(harness, player):
    team, creator, _ = await harness.create_squad(0)

    renewed = await creator.call("POST", f"/teams/{team['id']}/join-code")

    assert get_error(await player.send_join(team["joinCode"])) == CODE_NOT_FOUND
    assert (await player.join_team(renewed))["id"] == team["id"]


async def test_removed_member_cannot_rejoin_with_the_code_they_knew(harness):
    team, creator, [player] = await harness.create_squad()

    await creator.remove_member(team, player)

    assert get_error(await player.send_join(team["joinCode"])) == CODE_NOT_FOUND


async def test_promoted_admin_gets_the_code_until_demoted(harness):
    team, creator, [player] = await harness.create_squad()
    codes = []
    for role in ("admin", "player"):
        await creator.set_role(team, player, role)
        codes.append((await player.get(f"/teams/{team['id']}"))["joinCode"])

    assert codes == [team["joinCode"], None]


async def test_admin_renames_the_team(harness):
    team, creator, [player] = await harness.create_squad()

    await creator.call("PATCH", f"/teams/{team['id']}", {"name": " United "})

    assert (await player.get("/teams"))[0]["name"] == "United"


async def test_creator_cannot_be_demoted_or_removed(harness):
    team, creator, [admin] = await harness.create_squad()
    await creator.set_role(team, admin, "admin")
    path = f"/teams/{team['id']}/members/{creator.id}"

    responses = [
        await creator.send("PATCH", path, {"role": "player"}),
        await admin.send("DELETE", path),
    ]

    assert [get_error(response) for response in responses] == [(409, "creator_protected")] * 2


async def test_only_the_creator_removes_an_admin(harness):
    team, creator, admins = await harness.create_squad(2)
    for admin in admins:
        await creator.set_role(team, admin, "admin")
    path = f"/teams/{team['id']}/members/{admins[1].id}"

    assert get_error(await admins[0].send("DELETE", path)) == (403, "creator_required")
    assert (await creator.send("DELETE", path)).status_code == 204


async def test_member_of_another_team_cannot_be_promoted_or_removed(harness):
    team, creator, _ = await harness.create_squad(0)
    _, _, [outsider] = await harness.create_squad()
    path = f"/teams/{team['id']}/members/{outsider.id}"

    responses = [
        await creator.send("PATCH", path, {"role": "admin"}),
        await creator.send("DELETE", path),
    ]

    assert [get_error(response) for response in responses] == [NOT_FOUND] * 2


async def test_last_admin_cannot_leave_other_members(harness):
    team, creator, _ = await harness.create_squad()

    assert get_error(await creator.send("POST", f"/teams/{team['id']}/leave")) == (
        409,
        "last_admin",
    )


async def test_longest_standing_admin_inherits_the_creators_rights(harness):
    team, creator, [first, second, third] = await harness.create_squad(3)
    for player in (third, second):
        await creator.set_role(team, player, "admin")

    await creator.leave_team(team)

    assert await get_roles(first, team) == {
        first.id: "player",
        second.id: "creator",
        third.id: "admin",
    }


async def test_only_member_leaving_deletes_the_team(harness, player):
    team, creator, _ = await harness.create_squad(0)

    await creator.leave_team(team)

    assert get_error(await player.send_join(team["joinCode"])) == CODE_NOT_FOUND


async def test_deleting_a_team_removes_its_records_and_keeps_the_matches(harness):
    team, creator, [player] = await harness.create_squad()
    await creator.post_announcement(team)
    session = await creator.create_session(team)
    await player.set_answer(session, "going")
    await creator.cancel_session(session)
    for member in (creator, player):
        await member.upload_match()

    await creator.call("DELETE", f"/teams/{team['id']}")

    tables = await harness.dump_tables()
    assert team["id"] not in str(tables)
    assert tables["rsvp"] == []
    assert len(tables["match"]) == 2
