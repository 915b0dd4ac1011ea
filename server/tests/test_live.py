"""The sockets are served by a second worker, so every event crosses PostgreSQL."""

from uuid import UUID

import pytest

from app.live import router
from app.live.events import publish_messages, publish_team_change
from app.live.hub import MAX_QUEUED_MESSAGES, Signal
from app.live.schemas import MatchesChangedMessage, TeamTopic
from tests.support.payloads import TOMORROW
from tests.support.servers import wait_until
from tests.support.sockets import create_ticket, open_socket, open_unauthenticated_socket

UNAUTHORIZED = 4401


def list_topics(messages):
    return [message["topics"] for message in messages if message["type"] == "teamChanged"]


def list_notices(messages):
    return [message["notice"] for message in messages if message["type"] == "notice"]


@pytest.mark.parametrize("frame", ["", "{}", '{"type":"authenticate","ticket":"x"}', b"\xff"])
async def test_invalid_first_message_closes_the_socket(harness, live_host, frame):
    async with open_unauthenticated_socket(live_host) as socket:
        await socket.connection.send(frame)

        assert await socket.receive_close_code() == UNAUTHORIZED


async def test_bearer_token_does_not_open_the_socket(live_host, player):
    async with open_unauthenticated_socket(live_host) as socket:
        await socket.send_ticket(player.token)

        assert await socket.receive_close_code() == UNAUTHORIZED


async def test_ticket_expires_after_30_seconds(harness, live_host, player):
    ticket = await create_ticket(player)
    harness.clock.advance_time(seconds=30)

    async with open_unauthenticated_socket(live_host) as socket:
        await socket.send_ticket(ticket)

        assert await socket.receive_close_code() == UNAUTHORIZED


async def test_ticket_of_a_revoked_session_is_refused(live_host, player):
    ticket = await create_ticket(player)
    await player.call("POST", "/auth/sign-out")

    async with open_unauthenticated_socket(live_host) as socket:
        await socket.send_ticket(ticket)

        assert await socket.receive_close_code() == UNAUTHORIZED


async def test_silent_client_is_disconnected(harness, live_host, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SEC", 0.01)

    async with open_unauthenticated_socket(live_host) as socket:
        assert await socket.receive_close_code() == 4408


async def test_idle_socket_gets_a_heartbeat(live_host, player, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SEC", 0.01)

    async with open_socket(live_host, player) as socket:
        assert await socket.receive_message() == {"type": "heartbeat"}


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
async def test_revocation_closes_the_socket(live_host, player, method, path):
    async with open_socket(live_host, player) as socket:
        await player.call(method, path)

        assert await socket.receive_close_code() == UNAUTHORIZED


async def test_sign_out_leaves_the_socket_of_another_device_open(harness, live_host, player):
    second_device = await harness.create_player(email=player.email)

    async with open_socket(live_host, second_device) as socket:
        await player.call("POST", "/auth/sign-out")

        assert await socket.drain_messages() == []


async def test_upload_tells_the_owners_other_device(harness, live_host, player):
    async with open_socket(live_host, await harness.create_player(email=player.email)) as socket:
        await player.upload_match(visibility="private")

        assert await socket.drain_messages() == [{"type": "matchesChanged", "revision": 1}]


async def test_each_change_names_its_topics(harness, live_host):
    team, admin, [player] = await harness.create_squad()

    async with open_socket(live_host, player) as socket:
        await admin.post_announcement(team)
        await admin.set_answer(await admin.create_session(team), "going")
        await admin.upload_match()
        await admin.set_role(team, player, "admin")

        assert list_topics(await socket.drain_messages()) == [
            ["feed"],
            ["team", "schedule", "scoreboards"],
            ["team", "schedule"],
            ["scoreboards", "rankings"],
            ["team", "members"],
        ]


async def test_new_display_name_invalidates_every_topic(harness, live_host):
    _, admin, [player] = await harness.create_squad()

    async with open_socket(live_host, player) as socket:
        await admin.call("PUT", "/me", {"displayName": "Renamed", "gender": "male"})

        assert list_topics(await socket.drain_messages()) == [list(TeamTopic)]


async def test_open_socket_follows_a_team_that_is_joined_later(harness, live_host, player):
    team, admin, _ = await harness.create_squad(0)

    async with open_socket(live_host, player) as socket:
        await player.join_team(team)
        await admin.post_announcement(team)

        assert list_topics(await socket.drain_messages()) == [list(TeamTopic), ["feed"]]


async def test_removal_ends_live_updates_at_once(harness, live_host):
    team, admin, [player] = await harness.create_squad()

    async with open_socket(live_host, player) as socket:
        await admin.remove_member(team, player)
        await admin.post_announcement(team)

        assert await socket.drain_messages() == [{"type": "teamRemoved", "teamId": team["id"]}]


async def test_team_deletion_reaches_its_members(harness, live_host):
    team, admin, [player] = await harness.create_squad()

    async with open_socket(live_host, player) as socket:
        await admin.call("DELETE", f"/teams/{team['id']}")

        assert await socket.drain_messages() == [{"type": "teamRemoved", "teamId": team["id"]}]


async def test_rolled_back_transaction_publishes_nothing(harness, live_host):
    team, admin, _ = await harness.create_squad(0)

    async with open_socket(live_host, admin) as socket:
        async with harness.resources.session_factory() as database:
            await publish_team_change(database, team["id"], TeamTopic.FEED)

        assert await socket.drain_messages() == []


async def test_cancellation_reaches_a_connected_attendee_once(harness, live_host):
    team, admin, _ = await harness.create_squad(0)
    session = await admin.create_session(team)
    await admin.set_answer(session, "going")

    async with open_socket(live_host, admin) as socket:
        for _ in range(2):
            await admin.cancel_session(session)

        [notice] = list_notices(await socket.drain_messages())
    assert (notice["kind"], notice["sessionId"]) == ("sessionCancelled", session["id"])


async def test_missed_notice_is_replayed_until_it_is_acknowledged(harness, live_host):
    team, admin, [player] = await harness.create_squad()
    await admin.post_announcement(team)

    async with open_socket(live_host, player) as socket:
        [notice] = list_notices(await socket.drain_messages())
    await player.call("DELETE", f"/notices/{notice['id']}")

    async with open_socket(live_host, player) as socket:
        assert await socket.drain_messages() == []


async def test_notice_about_a_started_session_is_not_replayed(harness, live_host):
    team, admin, [player] = await harness.create_squad()
    await admin.create_session(team)
    harness.clock.now = TOMORROW

    async with open_socket(live_host, player) as socket:
        assert await socket.drain_messages() == []


async def test_lost_listener_closes_sockets_and_recovers(harness, live_host, player):
    async with open_socket(live_host, player) as socket:
        await harness.fetch_rows(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'mezzala-live'"
        )
        assert await socket.receive_close_code() == 1012

    async with open_socket(live_host, player) as socket:
        await player.upload_match()
        assert await socket.receive_message() == {"type": "matchesChanged", "revision": 1}


async def test_queue_of_a_stalled_socket_is_bounded(harness, player):
    hub, account_id = harness.resources.live_hub, UUID(player.id)
    messages = [(account_id, MatchesChangedMessage(revision=index)) for index in range(300)]
    await hub.wait_until_listening()

    with hub.open_subscription(account_id) as subscription:

        async def check_full():
            return subscription.qsize() >= MAX_QUEUED_MESSAGES

        async with harness.resources.session_factory.begin() as database:
            await publish_messages(database, messages)
        await wait_until(check_full)

        items = [subscription.get_nowait() for _ in range(subscription.qsize())]
    assert items[MAX_QUEUED_MESSAGES - 1 :] == [Signal.EVENTS_LOST]
