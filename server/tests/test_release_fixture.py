"""fixtures/release_1.sql is a database of release 1. It is never regenerated."""

import asyncio
import gzip
from pathlib import Path

import pytest
from alembic import command

from dev.databases import add_name_suffix, create_alembic_config, drop_database, prepare_database
from tests.support.harness import Harness
from tests.support.payloads import RECORDING, build_figures, build_match

DUMP = (Path(__file__).parent / "fixtures" / "release_1.sql").read_text(encoding="utf-8")
SHARED_ID, PRIVATE_ID, DELETED_ID = (f"00000000-0000-4000-8000-{n:012}" for n in (1, 2, 3))


@pytest.fixture(scope="module")
async def upgraded_harness(database_url):
    url = add_name_suffix(database_url, "release_1")
    harness = Harness(url)
    await prepare_database(url)
    try:
        async with harness.open_connection() as connection:
            await connection.execute(f"DROP SCHEMA public CASCADE; CREATE SCHEMA public; {DUMP}")
        await prepare_database(url)
        async with harness.app.router.lifespan_context(harness.app):
            yield harness
    finally:
        await drop_database(url)


@pytest.fixture
async def owner(upgraded_harness):
    return await upgraded_harness.create_player(None, email="ana@example.com")


async def test_upgraded_schema_matches_the_table_models(upgraded_harness):
    await asyncio.to_thread(command.check, create_alembic_config(upgraded_harness.database_url))


async def test_account_and_backup_are_kept(owner):
    changes = await owner.get("/matches/changes")
    expected_matches = [
        build_match(id=SHARED_ID) | {"revision": 1},
        build_match(id=PRIVATE_ID, title="Derby", visibility="private") | {"revision": 3},
    ]

    assert (await owner.get("/me"))["profile"] == {"displayName": "Ana", "gender": "male"}
    for match, expected in zip(changes["matches"], expected_matches, strict=True):
        assert expected.pop("figures").items() <= match["figures"].items()
        assert expected.items() <= match.items()
    assert changes["deletions"] == [{"id": DELETED_ID, "revision": 5}]
    recording = await owner.send("GET", f"/matches/{SHARED_ID}/recording")
    assert gzip.decompress(recording.content) == gzip.decompress(RECORDING)


async def test_team_data_is_kept(owner):
    [team] = await owner.get("/teams")
    [entry] = await owner.list_items(team, "feed")
    [session] = await owner.list_items(team, "sessions")
    [scoreboard] = await owner.get_scoreboards(team)

    assert (team["name"], team["memberCount"]) == ("Rovers", 2)
    assert entry["body"] == "Bring bibs"
    assert (session["title"], session["counts"]["going"]) == ("Five-a-side", 1)
    rows = [
        (row["match"]["displayName"], row["match"]["energyScore"]) for row in scoreboard["rows"]
    ]
    assert rows == [("Ben", 80), ("Ana", 70)]


async def test_change_feed_continues_after_the_stored_revision(upgraded_harness):
    teammate = await upgraded_harness.create_player(None, email="ben@example.com")

    match = await teammate.upload_match(build_figures(score=60), visibility="private")

    assert match["revision"] == 2
