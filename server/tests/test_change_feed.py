import asyncio
from random import Random

from app.matches.schemas import MatchUpload
from app.matches.service import create_match
from tests.support.payloads import RECORDING, build_match
from tests.support.servers import wait_for_blocked_transactions


class FeedReader:
    """A second device's copy of the matches."""

    def __init__(self, client):
        self._client = client
        self.revision = 0
        self.matches = {}

    async def read_changes(self, limit=500):
        has_more = True
        while has_more:
            page = await self._client.get("/matches/changes", since=self.revision, limit=limit)
            assert len(page["matches"]) + len(page["deletions"]) <= limit
            self.matches |= {match["id"]: match for match in page["matches"]}
            for deletion in page["deletions"]:
                self.matches.pop(deletion["id"], None)
            self.revision, has_more = page["revision"], page["hasMore"]


async def test_acceptance_check_12_deletion_reaches_a_second_device(harness, player):
    match = await player.upload_match()
    reader = FeedReader(await harness.create_player(email=player.email))
    await reader.read_changes()
    assert reader.matches == {match["id"]: match}

    await player.delete_match(match)
    await reader.read_changes()

    assert reader.matches == {}


async def test_pages_interleave_matches_and_deletions_by_revision(player):
    first, second, third = [await player.upload_match() for _ in range(3)]
    await player.delete_match(second)
    edited = await player.edit_match(first, title="Edited")

    assert await player.get("/matches/changes", limit=2) == {
        "matches": [third],
        "deletions": [{"id": second["id"], "revision": 4}],
        "revision": 4,
        "hasMore": True,
    }
    assert await player.get("/matches/changes", since=4, limit=2) == {
        "matches": [edited],
        "deletions": [],
        "revision": 5,
        "hasMore": False,
    }


async def test_large_page_is_compressed(player):
    for _ in range(8):
        await player.upload_match()

    assert (await player.send("GET", "/matches/changes")).headers["Content-Encoding"] == "gzip"


async def test_reader_cannot_pass_an_upload_that_commits_late(harness, player):
    reader = FeedReader(player)
    slow_match = build_match()

    async with harness.resources.session_factory.begin() as database:
        upload = MatchUpload.model_validate(slow_match)
        await create_match(database, player.id, upload, RECORDING, harness.clock())
        fast_upload = asyncio.create_task(player.upload_match())
        await wait_for_blocked_transactions(harness, 1)
        await reader.read_changes()
        assert reader.revision == 0
    fast_match = await fast_upload
    await reader.read_changes()

    assert set(reader.matches) == {slow_match["id"], fast_match["id"]}


async def test_write_between_the_queries_of_a_page_is_left_for_the_next_page(harness, player):
    async with harness.open_connection() as connection, connection.transaction():
        # The reader has queried the matches when it blocks on the tombstones.
        await connection.execute("LOCK TABLE match_tombstone")
        reading = asyncio.create_task(player.get("/matches/changes"))
        await wait_for_blocked_transactions(harness, 1)
        await connection.execute("UPDATE account SET revision = 2")
        await connection.execute(
            "INSERT INTO match_tombstone VALUES ($1, gen_random_uuid(), 2)", player.id
        )

    assert await reading == {"matches": [], "deletions": [], "revision": 0, "hasMore": False}


async def test_reader_converges_while_devices_write_concurrently(player):
    reader = FeedReader(player)
    expected = {}

    async def write_matches(random):
        for _ in range(6):
            match = await player.upload_match()
            if random.random() < 0.5:
                match = await player.edit_match(match, title="Edited")
            if random.random() < 0.3:
                await player.delete_match(match)
            else:
                expected[match["id"]] = match

    writers = asyncio.gather(*(write_matches(Random(seed)) for seed in range(4)))
    while not writers.done():
        await reader.read_changes(limit=2)
    await writers
    await reader.read_changes(limit=2)

    assert reader.matches == expected
