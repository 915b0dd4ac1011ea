"""Every route, taken from the OpenAPI document, against every kind of caller."""

from dataclasses import replace

import pytest

from tests.support.client import get_error
from tests.support.operations import OPERATIONS, create_scenario
from tests.support.payloads import create_id
from tests.support.sockets import create_ticket

AUTHENTICATED_OPERATIONS = [item for item in OPERATIONS.values() if item.is_authenticated]
TEAM_OPERATIONS = [
    operation
    for operation in OPERATIONS.values()
    if any(name in operation.path for name in ("{teamId}", "{sessionId}", "{scoreboardId}"))
]
PERSONAL_OPERATIONS = [
    operation
    for operation in OPERATIONS.values()
    if "{" in operation.path and operation not in TEAM_OPERATIONS
]
CREATOR_OPERATION_IDS = {"deleteTeam", "changeMemberRole"}
ADMIN_OPERATION_IDS = {
    "renameTeam",
    "regenerateJoinCode",
    "removeMember",
    "createAnnouncement",
    "deleteAnnouncement",
    "createSession",
    "editSession",
    "cancelSession",
}
# Operations that take away what the others need are sent last, in this order.
DESTRUCTIVE_OPERATION_IDS = ["removeMember", "cancelSession", "leaveTeam"]


@pytest.fixture
async def scenario(harness):
    return await create_scenario(harness)


async def collect_errors(scenario, client, operations):
    """Map the id of each operation that fails to its status and code."""
    responses = {item.id: await scenario.send_operation(client, item) for item in operations}
    return {key: get_error(response) for key, response in responses.items() if response.is_error}


async def collect_responses(scenario, client, operations):
    responses = {item.id: await scenario.send_operation(client, item) for item in operations}
    return {key: (response.status_code, response.text) for key, response in responses.items()}


def replace_path_ids(scenario):
    return replace(scenario, path_ids={name: create_id() for name in scenario.path_ids})


def test_only_health_and_sign_in_are_public():
    assert {item.id for item in OPERATIONS.values() if not item.is_authenticated} == {
        "getHealth",
        "getReadiness",
        "listAuthProviders",
        "requestEmailCode",
        "verifyEmailCode",
        "verifyIdentityToken",
    }


@pytest.mark.parametrize(
    "token_state", ["missing", "malformed", "expired", "revoked", "live ticket"]
)
async def test_every_route_refuses_an_invalid_token(harness, scenario, token_state):
    client = scenario.creator
    match token_state:
        case "missing":
            client.token = None
        case "malformed":
            client.token = "not.a.token"
        case "expired":
            harness.clock.advance_time(days=91)
        case "revoked":
            await client.call("POST", "/auth/sign-out")
        case "live ticket":
            client.token = await create_ticket(client)
    before = await harness.dump_tables()

    errors = await collect_errors(scenario, client, AUTHENTICATED_OPERATIONS)

    assert errors == {item.id: (401, "unauthorized") for item in AUTHENTICATED_OPERATIONS}
    assert await harness.dump_tables() == before


@pytest.mark.parametrize("viewer_name", ["former_member", "stranger"])
async def test_non_member_gets_404_for_anything_of_a_team(harness, scenario, viewer_name):
    before = await harness.dump_tables()

    errors = await collect_errors(scenario, getattr(scenario, viewer_name), TEAM_OPERATIONS)

    assert errors == {operation.id: (404, "not_found") for operation in TEAM_OPERATIONS}
    assert await harness.dump_tables() == before


async def test_hidden_team_resources_are_indistinguishable_from_missing_ones(scenario):
    hidden = await collect_responses(scenario, scenario.stranger, TEAM_OPERATIONS)
    missing = await collect_responses(
        replace_path_ids(scenario), scenario.stranger, TEAM_OPERATIONS
    )

    assert hidden == missing


@pytest.mark.parametrize("viewer_name", ["creator", "teammate", "former_member", "stranger"])
async def test_another_players_ids_behave_like_unknown_ones(scenario, viewer_name):
    viewer, owner = getattr(scenario, viewer_name), scenario.owner
    own_paths = [
        "/matches/changes",
        "/notices",
        f"/matches/{scenario.path_ids['matchId']}/scoreboards",
    ]
    before = [await owner.get(path) for path in own_paths]
    operations = sorted(PERSONAL_OPERATIONS, key=lambda operation: operation.method == "DELETE")

    foreign = await collect_responses(scenario, viewer, operations)
    unknown = await collect_responses(replace_path_ids(scenario), viewer, operations)

    assert foreign == unknown
    assert [await owner.get(path) for path in own_paths] == before


@pytest.mark.parametrize(
    ("viewer_name", "expected_admin_ids"), [("teammate", ADMIN_OPERATION_IDS), ("admin", set())]
)
async def test_member_is_refused_exactly_what_their_role_lacks(
    scenario, viewer_name, expected_admin_ids
):
    operations = [item for item in TEAM_OPERATIONS if item.id not in DESTRUCTIVE_OPERATION_IDS]
    operations += [OPERATIONS[operation_id] for operation_id in DESTRUCTIVE_OPERATION_IDS]

    errors = await collect_errors(scenario, getattr(scenario, viewer_name), operations)

    assert errors == dict.fromkeys(expected_admin_ids, (403, "admin_required")) | dict.fromkeys(
        CREATOR_OPERATION_IDS, (403, "creator_required")
    )
