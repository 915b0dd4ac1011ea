import asyncio
import os
import secrets
import sys
from contextlib import asynccontextmanager, suppress
from datetime import datetime
from pathlib import Path

import httpx
import pytest
from pydantic import ValidationError

from app import main
from dev.application import create_development_app, create_development_settings
from tests.support.payloads import build_figures
from tests.support.servers import reserve_port, wait_until

SERVER_DIRECTORY = Path(__file__).parent.parent


@pytest.fixture
def production_environment(monkeypatch, database_url):
    monkeypatch.setattr(main, "configure_logging", lambda _level: None)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SECRET_KEY", secrets.token_hex(32))
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_SENDER", "Mezzala <hello@example.com>")
    return monkeypatch


@pytest.fixture
async def development_app(harness):
    settings = create_development_settings(harness.database_url)
    app = create_development_app(settings.model_copy(update={"run_periodic_jobs": False}))
    async with app.router.lifespan_context(app):
        yield app


@asynccontextmanager
async def start_development_server(database_url, port):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "dev.serve", "--port", str(port)),
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        stdout=asyncio.subprocess.DEVNULL,
        stderr=asyncio.subprocess.PIPE,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.communicate()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "0f1e2d3c4b5a6978"),
        ("SECRET_KEY", "x" * 64),
        ("SECRET_KEY", "please-change-this-value-0123456789"),
        ("SECRET_KEY", create_development_settings("postgres://").secret_key.get_secret_value()),
        ("DATABASE_URL", "mysql://user:password@127.0.0.1/mezzala"),
        ("SMTP_HOST", ""),
        ("SMTP_SECURITY", "plaintext"),
        ("SMTP_PASSWORD", "without-a-username"),
        ("GOOGLE_ISSUER", "http://127.0.0.1"),
    ],
)
def test_production_refuses_a_bad_setting_without_printing_it(production_environment, name, value):
    production_environment.setenv(name, value)

    with pytest.raises(ValidationError) as failure:
        main.create_production_app()

    assert not value or value not in str(failure.value)


async def test_production_offers_only_the_configured_providers(harness, production_environment):
    production_environment.setenv("GOOGLE_CLIENT_IDS", "ios-client, android-client")

    client = harness.create_client(app=main.create_production_app())

    assert await client.get("/auth/providers") == {"providers": ["google"]}


async def test_production_has_no_development_routes(harness, production_environment):
    client = harness.create_client(app=main.create_production_app())

    for path in ("/dev/mailbox", "/dev/test-logins"):
        assert (await client.send("GET", path)).status_code == 404


async def test_development_mailbox_has_the_code_at_once(harness, development_app):
    client = harness.create_client(app=development_app)
    await client.call("POST", "/auth/email/request", {"email": "sam@example.com"})

    [mail] = await client.get("/dev/mailbox", to="sam@example.com")

    body = {"email": "sam@example.com", "code": mail["code"]}
    assert (await client.send("POST", "/auth/email/verify", body)).status_code == 200


async def test_development_identity_token_signs_in(harness, development_app):
    client = harness.create_client(app=development_app)
    body = {"provider": "google", "email": "sam@example.com", "nonce": "nonce"}

    body |= await client.call("POST", "/dev/identity-token", body)

    assert (await client.call("POST", "/auth/social", body))["account"][
        "email"
    ] == "sam@example.com"


async def test_development_cors_admits_only_loopback_origins(harness, development_app):
    client = harness.create_client(app=development_app)

    responses = [
        await client.send("GET", "/health", headers={"Origin": origin})
        for origin in ("http://localhost:5173", "http://localhost.example.com")
    ]

    assert ["Access-Control-Allow-Origin" in item.headers for item in responses] == [True, False]


async def test_demo_fixture_joins_a_scoreboard_of_the_seeded_team(harness, development_app):
    client = harness.create_client(app=development_app)
    await client.get("/dev/test-logins")
    login = (await client.get("/dev/test-logins"))["player"]
    client.token, fixture = login["token"], login["fixtures"][-1]

    start = datetime.fromisoformat(fixture["startedAt"])
    await client.upload_match(build_figures(start, fixture["durationMin"]), id=fixture["id"])

    [preview] = await client.get(f"/matches/{fixture['id']}/scoreboards")
    assert preview["title"] in ("Five-a-side", "League match")
    assert len((await client.get("/rankings/teams"))["items"]) == 7


async def test_development_server_creates_and_migrates_its_database(empty_database_url):
    with reserve_port() as reservation:
        port = reservation.getsockname()[1]

    async with (
        start_development_server(empty_database_url, port),
        httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False) as http,
    ):

        async def check_ready():
            with suppress(httpx.ConnectError):
                return (await http.get("/ready")).is_success

        await wait_until(check_ready)
        response = await http.post("/auth/email/request", json={"email": "sam@example.com"})

    assert response.status_code == 202


async def test_development_server_names_the_fix_for_a_missing_database_server():
    with reserve_port() as closed_port:
        database_url = f"postgresql://nobody@127.0.0.1:{closed_port.getsockname()[1]}/mezzala"
        async with start_development_server(database_url, 0) as process:
            _, error_output = await process.communicate()

    [line] = error_output.decode().splitlines()
    assert process.returncode == 1
    assert "DATABASE_URL" in line
