import pytest

from tests.support.client import get_error
from tests.support.clock import format_instant
from tests.support.payloads import create_id


async def test_announcement_is_trimmed_and_names_its_author(harness):
    team, admin, [player] = await harness.create_squad()

    announcement = await admin.post_announcement(team, "  <b>Kit</b>\n100% :name  ")

    assert await player.list_items(team, "feed") == [
        {
            "kind": "announcement",
            "id": announcement["id"],
            "author": {"userId": admin.id, "displayName": "Creator"},
            "body": "<b>Kit</b>\n100% :name",
            "createdAt": format_instant(harness.clock.now),
        }
    ]


@pytest.mark.parametrize(
    ("body", "expected_status"), [("😀" * 1000, 200), ("a" * 1001, 422), (" \n ", 422)]
)
async def test_body_has_1_to_1000_code_points(harness, body, expected_status):
    team, admin, _ = await harness.create_squad(0)

    response = await admin.send(
        "POST", f"/teams/{team['id']}/announcements", {"id": create_id(), "body": body}
    )

    assert response.status_code == expected_status


async def test_retried_post_gives_one_entry_and_one_notice(harness):
    team, admin, [player] = await harness.create_squad()
    body = {"id": create_id(), "body": "Bring bibs"}

    for _ in range(2):
        await admin.call("POST", f"/teams/{team['id']}/announcements", body)

    assert len(await player.list_items(team, "feed")) == 1
    assert [notice["subject"] for notice in await player.get("/notices")] == ["Bring bibs"]
    assert await admin.get("/notices") == []


async def test_id_of_another_teams_announcement_changes_and_reveals_nothing(harness):
    team, admin, _ = await harness.create_squad(0)
    announcement = await admin.post_announcement(team)
    other_team, other_admin, _ = await harness.create_squad(0)
    path = f"/teams/{other_team['id']}/announcements"

    response = await other_admin.send("POST", path, {"id": announcement["id"], "body": "Mine"})
    await other_admin.call("DELETE", f"{path}/{announcement['id']}")

    assert get_error(response) == (409, "id_conflict")
    assert await admin.list_items(team, "feed") == [announcement]


async def test_deleting_an_announcement_withdraws_its_notices(harness):
    team, admin, [player] = await harness.create_squad()
    announcement = await admin.post_announcement(team)

    await admin.call("DELETE", f"/teams/{team['id']}/announcements/{announcement['id']}")

    assert await player.list_items(team, "feed") == await player.get("/notices") == []


async def test_cancellation_entry_cannot_be_deleted(harness):
    team, admin, _ = await harness.create_squad(0)
    await admin.cancel_session(await admin.create_session(team))
    [entry] = await admin.list_items(team, "feed")

    await admin.call("DELETE", f"/teams/{team['id']}/announcements/{entry['id']}")

    assert await admin.list_items(team, "feed") == [entry]


async def test_pages_list_each_entry_once_newest_first(harness):
    team, admin, _ = await harness.create_squad(0)
    posts = []
    for index in range(5):
        harness.clock.advance_time(microseconds=index % 2)
        posts.append((harness.clock.now, (await admin.post_announcement(team))["id"]))

    pages = [await admin.get(f"/teams/{team['id']}/feed", limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await admin.get(f"/teams/{team['id']}/feed", limit=2, cursor=cursor))

    listed_ids = [item["id"] for page in pages for item in page["items"]]
    assert listed_ids == [post_id for _, post_id in sorted(posts, reverse=True)]
