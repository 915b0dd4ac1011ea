"""Bad requests get a 4xx with a stable code, and change nothing."""

import gzip
import json
from random import Random

import pytest

from app.matches.upload import MAX_INFLATED_RECORDING_BYTES, MAX_RECORDING_BYTES
from app.middleware import MAX_JSON_BYTES
from tests.support.client import get_error
from tests.support.operations import OPERATIONS, build_body, create_scenario
from tests.support.payloads import RECORDING, build_figures, build_match

VALIDATION_FAILED = (422, "validation_failed")
TOO_LARGE = (413, "payload_too_large")
JSON_HEADERS = {"Content-Type": "application/json"}
BODY_OPERATIONS = [operation for operation in OPERATIONS.values() if build_body(operation)]
# No field of any body accepts one of these.
INVALID_VALUES = [float("nan"), float("inf"), 10**30, "a\0b", "ab\ud800", "x" * 9000, [[]]]


def generate_mutations(value, invalid_value):
    """Yield copies of `value` with one leaf replaced."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: item} for item in generate_mutations(child, invalid_value))
    elif isinstance(value, list):
        yield [invalid_value, *value[1:]]
    else:
        yield invalid_value


async def send_text(scenario, operation, body_text):
    client = scenario.creator
    if operation.id == "uploadMatch":
        files = {"match": (None, body_text), "recording": RECORDING}
        return await client.send("POST", "/matches", files=files)
    path = scenario.format_path(operation)
    return await client.send(operation.method, path, content=body_text, headers=JSON_HEADERS)


async def test_invalid_value_in_any_field_is_refused(harness):
    scenario = await create_scenario(harness)
    before = await harness.dump_tables()
    unused_fields = {"createSession": ["scope"], "editSession": ["id", "occurrenceCount"]}
    accepted = []

    for operation in BODY_OPERATIONS:
        body = build_body(operation)
        # editMatch shares the schema of its figures with uploadMatch.
        for name in unused_fields.get(operation.id, ["figures"] * (operation.id == "editMatch")):
            del body[name]
        for value in INVALID_VALUES:
            for mutation in generate_mutations(body, value):
                response = await send_text(scenario, operation, json.dumps(mutation))
                if response.status_code not in (400, 422):
                    accepted.append(
                        (operation.id, response.status_code, json.dumps(mutation)[:300])
                    )

    assert accepted == []
    assert await harness.dump_tables() == before


@pytest.mark.parametrize(
    "content", [b"{", b"null", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000], ids=range(6)
)
async def test_malformed_json_is_refused_by_every_route(harness, content):
    scenario = await create_scenario(harness)

    errors = {get_error(await send_text(scenario, item, content)) for item in BODY_OPERATIONS}

    assert errors <= {VALIDATION_FAILED, (400, "bad_request")}


@pytest.mark.parametrize(
    "figures",
    [
        {"distanceM": -1},
        {"outdoorScore": 101},
        {"durationSec": 3601},
        {"endedAt": "2026-10-13T00:00:00Z"},
        {"endedAt": "2026-10-15T00:00:01Z"},
        {"startedAt": "0001-01-01T00:00:00+14:00"},
        {"startedAt": "2026-10-14T12:00:00"},
        {"minuteStats": {"distanceM": [1], "hsrM": [], "sprints": [], "agility": []}},
        {"minuteStats": dict.fromkeys(["distanceM", "hsrM", "sprints", "agility"], (0,) * 721)},
    ],
)
async def test_inconsistent_figures_are_refused(player, figures):
    response = await player.send_upload(build_match(build_figures(**figures)))

    assert get_error(response) == VALIDATION_FAILED


async def test_null_for_a_required_setting_is_refused(player):
    match = await player.upload_match()

    response = await player.send(
        "PATCH", f"/matches/{match['id']}", {"baseRevision": 1, "sport": None}
    )

    assert get_error(response) == VALIDATION_FAILED


@pytest.mark.parametrize(
    "recording",
    [b"", b"plain", RECORDING[:-4], RECORDING + b"x", RECORDING[:-8] + bytes(8)],
    ids=["empty", "not gzip", "truncated", "trailing bytes", "wrong checksum"],
)
async def test_corrupt_recording_is_refused(player, recording):
    response = await player.send_upload(build_match(), recording)

    assert get_error(response) == (422, "invalid_recording")


async def test_oversized_recording_is_refused(player):
    recording = gzip.compress(Random(1).randbytes(MAX_RECORDING_BYTES), compresslevel=0)

    assert get_error(await player.send_upload(build_match(), recording)) == TOO_LARGE


async def test_recording_that_inflates_beyond_the_limit_is_refused(player):
    recording = gzip.compress(bytes(MAX_INFLATED_RECORDING_BYTES + 1), compresslevel=1)

    assert get_error(await player.send_upload(build_match(), recording)) == TOO_LARGE


@pytest.mark.parametrize(
    ("content_type", "content"),
    [
        ("application/json", b"{}"),
        ("multipart/form-data", b""),
        ("multipart/form-data; boundary=b", b"garbage"),
        ("multipart/form-data; boundary=b", b"--b\r\n\r\nno name\r\n--b--"),
        ("multipart/form-data; boundary=" + "b" * 999, b""),
        (
            "multipart/form-data; boundary=b; charset=undefined",
            b'--b\r\nContent-Disposition: form-data; name="match"\r\n\r\n{}\r\n--b--',
        ),
        ("application/x-www-form-urlencoded", b"match=1&recording=2&x=3"),
    ],
    ids=range(7),
)
async def test_malformed_multipart_body_is_refused(player, content_type, content):
    headers = {"Content-Type": content_type}

    response = await player.send("POST", "/matches", content=content, headers=headers)

    assert get_error(response) in (VALIDATION_FAILED, (400, "bad_request"))


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"), [({"Content-Length": str(10**9)}, 0), ({}, 3)]
)
async def test_oversized_body_is_refused_without_reading_the_rest(
    player, headers, expected_chunk_count
):
    sent_chunks = []

    async def generate_chunks():
        for _ in range(100):
            sent_chunks.append(bytes(MAX_JSON_BYTES // 2))
            yield sent_chunks[-1]

    response = await player.send("PUT", "/me", content=generate_chunks(), headers=headers)

    assert get_error(response) == TOO_LARGE
    assert len(sent_chunks) == expected_chunk_count


@pytest.mark.parametrize(
    "path",
    [
        "/matches/changes?since=-1",
        f"/matches/changes?since={10**30}",
        "/matches/changes?limit=501",
        "/matches/%00/recording",
        "/rankings?period=week",
        f"/rankings/teams?offset={10**30}",
        "/teams/not-a-uuid",
        "/teams/{team_id}/feed?cursor=x",
        "/teams/{team_id}/sessions?limit=0",
    ],
)
async def test_invalid_parameter_is_refused(player, path):
    team = await player.create_team()

    assert get_error(await player.send("GET", path.format(team_id=team["id"]))) == VALIDATION_FAILED


@pytest.mark.parametrize(
    ("method", "path", "expected_error"),
    [("GET", "/unknown", (404, "not_found")), ("POST", "/me", (405, "method_not_allowed"))],
)
async def test_unknown_route_has_an_error_code(player, method, path, expected_error):
    assert get_error(await player.send(method, path)) == expected_error
