"""Health checks, outages and logs."""

import asyncio
import json
import logging

import pytest
import structlog

from app.logs import configure_logging
from tests.support.client import get_error
from tests.support.harness import create_settings
from tests.support.payloads import build_figures, build_match
from tests.support.servers import reserve_port, wait_for_blocked_transactions
from tests.support.sockets import open_socket

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
def read_logs(capsys):
    root_logger = logging.getLogger()
    handlers, level = root_logger.handlers[:], root_logger.level
    yield lambda: [json.loads(line) for line in capsys.readouterr().out.splitlines()]
    root_logger.handlers, root_logger.level = handlers, level
    structlog.reset_defaults()


async def test_ready_while_the_database_answers(harness):
    assert await harness.create_client().get("/ready") == {"status": "ok"}


async def test_healthy_but_not_ready_without_a_database(harness):
    with reserve_port() as closed_port:
        settings = create_settings(
            f"postgresql://nobody@127.0.0.1:{closed_port.getsockname()[1]}/x"
        )
        async with harness.run_app(settings=settings) as app:
            client = harness.create_client(app=app)

            assert await client.get("/health") == {"status": "ok"}
            assert get_error(await client.send("GET", "/ready")) == UNAVAILABLE


async def test_dropped_connection_fails_one_request_and_then_recovers(harness):
    [(start_time,)] = await harness.fetch_rows("SELECT now()")
    async with harness.run_app() as app:
        client = harness.create_client(app=app)
        await client.get("/ready")

        await harness.fetch_rows(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'mezzala-api'"
            " AND backend_start > $1",
            start_time,
        )

        assert get_error(await client.send("GET", "/ready")) == UNAVAILABLE
        assert await client.get("/ready") == {"status": "ok"}


async def test_cancelled_statement_is_reported_as_temporary(harness, player):
    async with harness.open_connection() as connection, connection.transaction():
        await connection.execute("LOCK TABLE auth_session")
        request = asyncio.create_task(player.send("GET", "/me"))
        await wait_for_blocked_transactions(harness, 1)
        await connection.execute(
            "SELECT pg_cancel_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )

        assert get_error(await request) == UNAVAILABLE


async def test_failed_commit_is_not_acknowledged(harness, player):
    async with harness.open_connection() as connection:
        await connection.execute(
            "ALTER TABLE match ADD CONSTRAINT one_title UNIQUE (title) INITIALLY DEFERRED"
        )
        try:
            await player.upload_match(title="Same")
            response = await player.send_upload(build_match(title="Same"))
        finally:
            await connection.execute("ALTER TABLE match DROP CONSTRAINT one_title")

    assert get_error(response) == (500, "internal_error")
    assert (await player.get("/matches/changes"))["revision"] == 1


async def test_request_is_logged_by_its_route_template(player, read_logs):
    configure_logging("INFO")
    team = await player.create_team()

    response = await player.send("GET", f"/teams/{team['id']}?token=abc")

    line = read_logs()[-1]
    assert (line["route"], line["status"]) == ("/teams/{teamId}", 200)
    assert line["request_id"] == response.headers["X-Request-Id"]


async def test_logs_hold_no_token_code_address_or_coordinate(harness, live_host, read_logs):
    configure_logging("DEBUG")
    logging.getLogger("websockets.client").setLevel(logging.WARNING)
    email = "private.person@example.com"
    client = harness.create_client()
    harness.mailbox.is_down = True
    await client.call("POST", "/auth/email/request", {"email": email})
    await harness.deliver_mail()
    harness.mailbox.is_down = False
    code = await harness.request_code(email)
    client.token = (await harness.send_code(email, code)).json()["token"]
    id_token = harness.identity_provider.issue_token("apple", email, "nonce")
    await client.send(
        "POST", "/auth/social", {"provider": "apple", "idToken": id_token, "nonce": "x"}
    )
    await client.send_upload(build_match(build_figures(distanceM="51.5072178N")))
    async with open_socket(live_host, client) as socket:
        await socket.drain_messages()

    lines = [line | {"timestamp": None, "request_id": None} for line in read_logs()]

    assert {"request", "mail_delivery_failed"} <= {line["event"] for line in lines}
    # Every token and ticket is a JWT, which starts with these characters.
    for secret in ("eyJ", code, email, "51.5072178"):
        assert secret not in json.dumps(lines)


async def test_logged_database_error_holds_no_row_values(harness, player, read_logs):
    configure_logging("INFO")
    async with harness.open_connection() as connection:
        await connection.execute(
            "ALTER TABLE account ADD CONSTRAINT rejected CHECK (false) NOT VALID"
        )
        try:
            await player.send("PUT", "/me", {"displayName": "Alex", "gender": "male"})
        finally:
            await connection.execute("ALTER TABLE account DROP CONSTRAINT rejected")

    [line] = [line for line in read_logs() if line["event"] == "unhandled_exception"]
    assert "update_profile" in json.dumps(line)
    assert player.email not in json.dumps(line)
