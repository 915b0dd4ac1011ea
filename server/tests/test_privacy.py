"""What each kind of viewer can learn about one player's match, over HTTP and the WebSocket."""

import json
from contextlib import AsyncExitStack

import pytest

from tests.support.operations import OPERATIONS, create_scenario
from tests.support.payloads import RECORDING, build_figures
from tests.support.sockets import open_socket

VIEWER_NAMES = ["owner", "teammate", "admin", "former_member", "stranger"]
READ_OPERATIONS = [operation for operation in OPERATIONS.values() if operation.method == "GET"]
WRITE_OPERATIONS = [
    operation
    for operation in OPERATIONS.values()
    if operation.method != "GET" and operation.is_authenticated
]
# These remove what other operations need, so they are sent last and in this order.
DESTRUCTIVE_OPERATION_IDS = ["cancelSession", "leaveTeam", "deleteAccount", "signOut"]

SHARED_DISTANCE_M = 7654.321
OWNER_ONLY_TITLE = "Owner-only title"
PITCH = {"eastM": 12.3456, "northM": 0, "bearingDeg": 0, "lengthM": 100, "widthM": 60}
MINUTE_STATS = {"distanceM": [123.789], "hsrM": [0], "sprints": [0], "agility": [0]}
OWNER_ONLY_MARKERS = [OWNER_ONLY_TITLE, "12.3456", "123.789", RECORDING.decode("latin-1")]


async def upload_marked_match(scenario, visibility):
    """It is the owner's longest match, so it is their scoreboard row when shared."""
    figures = build_figures(minutes=70, distanceM=SHARED_DISTANCE_M, minuteStats=MINUTE_STATS)
    match = await scenario.owner.upload_match(
        figures, visibility=visibility, title=OWNER_ONLY_TITLE, pitchAdjustment=PITCH
    )
    scenario.path_ids["matchId"] = match["id"]
    return match


async def read_everything(scenario, client):
    responses = [await scenario.send_operation(client, item) for item in READ_OPERATIONS]
    return "\n".join(response.content.decode("latin-1") for response in responses)


@pytest.mark.parametrize(
    ("visibility", "expected_viewers"),
    [("private", {"owner"}), ("team", {"owner", "teammate", "admin"})],
)
async def test_viewer_by_visibility_matrix(harness, live_host, visibility, expected_viewers):
    scenario = await create_scenario(harness)
    clients = {name: getattr(scenario, name) for name in VIEWER_NAMES}
    async with AsyncExitStack() as stack:
        sockets = {
            name: await stack.enter_async_context(open_socket(live_host, client))
            for name, client in clients.items()
        }
        match = await upload_marked_match(scenario, visibility)
        await scenario.owner.set_answer({"id": scenario.path_ids["sessionId"]}, "going")
        await scenario.creator.cancel_session({"id": scenario.path_ids["sessionId"]})
        received = {name: json.dumps(await sockets[name].drain_messages()) for name in sockets}
    clients["signed_out"], received["signed_out"] = harness.create_client(), ""
    for name, client in clients.items():
        received[name] += await read_everything(scenario, client)

    def list_viewers(marker):
        return {name for name, text in received.items() if marker in text}

    assert list_viewers(match["id"]) == list_viewers(str(SHARED_DISTANCE_M)) == expected_viewers
    for marker in (*OWNER_ONLY_MARKERS, scenario.owner.email):
        assert list_viewers(marker) == {"owner"}
    assert list_viewers(scenario.owner.id) == {"owner", "teammate", "admin"}
    assert list_viewers(scenario.team["id"]) == {"owner", "teammate", "admin"}
    assert list_viewers(f'"{scenario.team["joinCode"]}"') == {"admin"}


@pytest.mark.parametrize("visibility", ["private", "team"])
async def test_no_response_to_a_write_has_another_players_data(harness, visibility):
    scenario = await create_scenario(harness)
    await upload_marked_match(scenario, visibility)
    operations = [item for item in WRITE_OPERATIONS if item.id not in DESTRUCTIVE_OPERATION_IDS]
    operations += [OPERATIONS[operation_id] for operation_id in DESTRUCTIVE_OPERATION_IDS]

    # The admin is last, because that role can remove the owner.
    responses = [
        await scenario.send_operation(getattr(scenario, name), operation)
        for name in ("stranger", "former_member", "teammate", "admin")
        for operation in operations
    ]

    received = "\n".join(response.content.decode("latin-1") for response in responses)
    markers = [*OWNER_ONLY_MARKERS, scenario.owner.email, str(SHARED_DISTANCE_M)]
    assert scenario.owner.id in received
    assert [marker for marker in markers if marker in received] == []


async def test_private_match_changes_nothing_that_a_teammate_receives(harness, live_host):
    scenario = await create_scenario(harness)
    async with open_socket(live_host, scenario.teammate) as socket:
        await socket.drain_messages()
        before = await read_everything(scenario, scenario.teammate)

        match = await scenario.owner.upload_match(visibility="private")
        await scenario.owner.edit_match(match, indoor=True)
        await scenario.owner.upload_match(visibility="private")
        await scenario.owner.delete_match(match)

        assert await read_everything(scenario, scenario.teammate) == before
        assert await socket.drain_messages() == []


async def test_match_summary_is_exactly_the_allow_list(harness):
    scenario = await create_scenario(harness)

    [scoreboard] = await scenario.teammate.get_scoreboards(scenario.team)

    assert set(scoreboard["rows"][0]["match"]) == {
        "id",
        "ownerId",
        "displayName",
        "sport",
        "startedAt",
        "endedAt",
        "durationSec",
        "indoor",
        "energyScore",
        "avgHr",
        "maxHr",
        "activeKcal",
        "distanceM",
        "topSpeedKmh",
        "hsrCount",
        "hsrDistanceM",
        "sprintCount",
        "accelCount",
        "decelCount",
        "directionChanges",
    }


async def test_only_the_download_route_reads_the_recording_table(harness):
    scenario = await create_scenario(harness)
    reader_ids = []
    for operation in READ_OPERATIONS:
        with harness.record_statements() as statements:
            await scenario.send_operation(scenario.owner, operation)
        if any("match_recording" in statement for statement, _ in statements):
            reader_ids.append(operation.id)

    assert reader_ids == ["downloadRecording"]
