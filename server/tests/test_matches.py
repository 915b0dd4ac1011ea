import asyncio
import gzip
from random import Random

import pytest

from tests.support.client import get_error, parse_success
from tests.support.payloads import RECORDING, build_figures, build_match, create_id

MATCH_DELETED = (410, "match_deleted")
PITCH = {"eastM": -3.25, "northM": 0.1 + 0.2, "bearingDeg": 271.5, "lengthM": 100, "widthM": 64}
TRIM = {"startSec": 60, "endSec": 3660, "breaks": [{"startSec": 1800, "endSec": 1900}]}


async def test_second_device_restores_the_match_unchanged(harness, player):
    figures = build_figures(trim=TRIM, distanceM=1e4 / 3, avgHr=None, indoorReason="stationary")
    match = build_match(figures, title="Derby'); DROP TABLE match; -- ⚽", pitchAdjustment=PITCH)
    parse_success(await player.send_upload(match))

    second_device = await harness.create_player(email=player.email)

    assert (await second_device.get("/matches/changes"))["matches"] == [match | {"revision": 1}]


async def test_recording_is_returned_byte_for_byte(player):
    match, recording = build_match(), gzip.compress(Random(1).randbytes(40_000))
    parse_success(await player.send_upload(match, recording))

    response = await player.send("GET", f"/matches/{match['id']}/recording")

    assert response.content == recording
    assert "Content-Encoding" not in response.headers


async def test_upload_repeated_after_a_lost_response_changes_nothing(player):
    match = build_match()
    stored = parse_success(await player.send_upload(match))
    edited = await player.edit_match(stored, title="Edited")

    assert parse_success(await player.send_upload(match, gzip.compress(b"other"))) == edited
    assert (await player.send("GET", f"/matches/{match['id']}/recording")).content == RECORDING


async def test_concurrent_uploads_of_one_match_store_it_once(player):
    match = build_match()

    responses = await asyncio.gather(*(player.send_upload(match) for _ in range(5)))

    assert [parse_success(response)["revision"] for response in responses] == [1] * 5
    assert (await player.get("/rankings"))["matchesNeeded"] == 2


async def test_upload_with_another_owners_id_changes_and_reveals_nothing(harness, player):
    original = await player.upload_match(title="Mine")
    other = await harness.create_player()
    match = build_match(id=original["id"])

    assert parse_success(await other.send_upload(match)) == match | {"revision": 1}
    assert (await player.get("/matches/changes"))["matches"] == [original]


async def test_deletion_leaves_only_a_tombstone(harness, player):
    match = await player.upload_match()

    await player.delete_match(match)

    tables = await harness.dump_tables()
    assert tables["match"] == tables["match_recording"] == []
    assert tables["match_tombstone"] == [f"({player.id},{match['id']},2)"]


async def test_repeated_deletion_keeps_its_revision(player):
    match = await player.upload_match()
    for _ in range(2):
        await player.delete_match(match)

    assert (await player.get("/matches/changes"))["revision"] == 2


async def test_deletion_wins_over_a_delayed_upload(player):
    match = build_match()
    await player.delete_match(match)

    assert get_error(await player.send_upload(match)) == MATCH_DELETED


async def test_deletion_wins_over_an_offline_edit(player):
    match = await player.upload_match()
    await player.delete_match(match)

    edit = {"baseRevision": match["revision"], "title": "Late"}
    assert get_error(await player.send("PATCH", f"/matches/{match['id']}", edit)) == MATCH_DELETED


async def test_recording_of_a_deleted_match_is_gone(player):
    match = await player.upload_match()
    await player.delete_match(match)

    assert get_error(await player.send("GET", f"/matches/{match['id']}/recording")) == MATCH_DELETED


async def test_edits_of_different_fields_merge(player):
    match = await player.upload_match()
    await player.edit_match(match, title="Derby")

    merged = await player.edit_match(match, indoor=True)

    assert merged == match | {"title": "Derby", "indoor": True, "revision": 3}


async def test_last_write_wins_a_conflict(player):
    match = await player.upload_match()
    await player.edit_match(match, title="First")

    assert (await player.edit_match(match, title="Second"))["title"] == "Second"


@pytest.mark.parametrize(
    ("earlier_values", "conflicting_value"),
    [(["private"], "team"), (["private", "team"], "private")],
)
async def test_private_wins_a_visibility_conflict(player, earlier_values, conflicting_value):
    stale = latest = await player.upload_match(visibility="team")
    for value in earlier_values:
        latest = await player.edit_match(latest, visibility=value)

    result = await player.edit_match(stale, visibility=conflicting_value, title="Applied")

    assert (result["visibility"], result["title"]) == ("private", "Applied")


async def test_sharing_is_no_conflict_when_only_another_field_changed(player):
    match = await player.upload_match(visibility="private")
    await player.edit_match(match, title="Derby")

    assert (await player.edit_match(match, visibility="team"))["visibility"] == "team"


async def test_upload_is_no_conflict_for_an_edit_that_did_not_see_its_response(player):
    match = await player.upload_match(visibility="private")

    result = await player.edit_match(match | {"revision": 0}, visibility="team")

    assert result["visibility"] == "team"


async def test_null_clears_title_and_pitch(player):
    match = await player.upload_match(title="Derby", pitchAdjustment=PITCH)

    result = await player.edit_match(match, title=None, pitchAdjustment=None)

    assert (result["title"], result["pitchAdjustment"]) == (None, None)


async def test_figures_are_replaced_as_one_value(player):
    match = await player.upload_match(build_figures(trim=TRIM))
    figures = build_figures(minutes=30, score=55, gender="female", avgHr=None)

    assert (await player.edit_match(match, figures=figures))["figures"] == figures


async def test_edit_without_effect_keeps_the_revision(player):
    match = await player.upload_match(build_figures(trim=TRIM), pitchAdjustment=PITCH)

    result = await player.edit_match(match, figures=match["figures"], pitchAdjustment=PITCH)

    assert result == match


async def test_edit_of_an_unknown_match_is_not_found(player):
    response = await player.send("PATCH", f"/matches/{create_id()}", {"baseRevision": 0})

    assert get_error(response) == (404, "not_found")
