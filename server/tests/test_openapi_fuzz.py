"""Requests generated from openapi.json never cause a server error.

A wholly random request rarely passes validation and authorization. Most requests here are therefore
a valid one, with real ids, in which some values are replaced by generated ones.
"""

import asyncio
import json
import os
from copy import deepcopy
from functools import reduce
from itertools import product
from operator import getitem
from typing import NamedTuple
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st

from tests.support.operations import OPERATIONS, build_body, create_scenario
from tests.support.schema_strategies import (
    ANY_JSON,
    DOCUMENT,
    UNSTORABLE_VALUES,
    generate_values,
    list_fields,
)

SEED = int(os.getenv("FUZZ_SEED", "0"))
EXAMPLE_COUNT = int(os.getenv("FUZZ_EXAMPLE_COUNT", "40"))

ROLES = ("creator", "owner", "admin", "teammate", "former_member", "stranger")


class Request(NamedTuple):
    role: str
    url: str
    body: object


def get_specification(operation):
    return DOCUMENT["paths"][operation.path][operation.method.lower()]


def get_body_schema(operation):
    content = get_specification(operation).get("requestBody", {}).get("content", {})
    if "multipart/form-data" in content:
        return content["multipart/form-data"]["schema"]["properties"]["match"]
    return content.get("application/json", {}).get("schema")


def generate_replacements(schema, known_ids):
    """Mostly values of `schema`. An id may be that of any existing resource."""
    values = generate_values(schema)
    if schema.get("format") == "uuid":
        values |= st.sampled_from(known_ids)
    strategies = [values, values, values, st.sampled_from(UNSTORABLE_VALUES), ANY_JSON]
    return st.sampled_from(strategies).flatmap(lambda strategy: strategy)


def encode_parameter(value):
    return quote(str(value), safe="", errors="surrogatepass")


@st.composite
def generate_urls(draw, operation, path_ids):
    path_values, query_pairs = dict(path_ids), []
    for parameter in get_specification(operation).get("parameters", []):
        name = parameter["name"]
        values = generate_replacements(parameter["schema"], list(path_ids.values()))
        if parameter["in"] == "query" and draw(st.booleans()):
            query_pairs.append(f"{name}={encode_parameter(draw(values))}")
        elif parameter["in"] == "path" and draw(st.integers(0, 5)) == 5:
            path_values[name] = encode_parameter(draw(values))
    return f"{operation.path.format(**path_values)}?{'&'.join(query_pairs)}"


@st.composite
def generate_bodies(draw, schema, valid_body, known_ids):
    if draw(st.integers(0, 7)) == 7:
        return draw(generate_replacements(schema, known_ids))
    body = deepcopy(valid_body)
    if "id" in body:
        body["id"] = str(draw(st.uuids()))
    fields = draw(st.lists(st.sampled_from(list(list_fields(schema, body))), max_size=3))
    # Deepest first, because replacing an object removes the locations inside it.
    for location, field_schema in sorted(fields, key=lambda field: -len(field[0])):
        parent = reduce(getitem, location[:-1], body)
        parent[location[-1]] = draw(generate_replacements(field_schema, known_ids))
    return body


def generate_requests(operation, scenario):
    bodies = st.none()
    if schema := get_body_schema(operation):
        valid_body = build_body(operation)
        if operation.id == "joinTeam":
            valid_body = {"code": scenario.team["joinCode"]}
        bodies = generate_bodies(schema, valid_body, list(scenario.path_ids.values()))
    privileged_role = "owner" if "{matchId}" in operation.path else "creator"
    roles = st.just(privileged_role) | st.sampled_from(ROLES)
    return st.builds(Request, roles, generate_urls(operation, scenario.path_ids), bodies)


async def send_request(scenario, operation, request):
    client = getattr(scenario, request.role)
    if operation.id == "uploadMatch":
        return await client.send_upload(request.body)
    # json.dumps, unlike httpx, encodes NaN and unpaired surrogates.
    content = None if request.body is None else json.dumps(request.body)
    headers = {"Content-Type": "application/json"}
    return await client.send(operation.method, request.url, content=content, headers=headers)


@pytest.mark.parametrize("operation", OPERATIONS.values(), ids=OPERATIONS)
async def test_generated_requests_cause_no_server_error(harness, operation):
    scenario = await create_scenario(harness)
    loop = asyncio.get_running_loop()
    statuses = set()

    # Requests change the database, so a failure cannot be replayed for shrinking.
    @seed(SEED)
    @settings(
        database=None,
        deadline=None,
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(generate_requests(operation, scenario))
    def check_request(request):
        sending = send_request(scenario, operation, request)
        response = asyncio.run_coroutine_threadsafe(sending, loop).result()
        statuses.add(response.status_code)
        assert response.status_code < 500, request

    await asyncio.to_thread(check_request)

    assert statuses - {401, 403, 404, 422}, "some requests must reach the operation's service"
    # What the requests have stored must not break a read.
    for read in OPERATIONS.values():
        if read.method == "GET" and operation.method != "GET":
            response = await scenario.send_operation(scenario.owner, read)
            assert response.status_code < 500, read.id


async def test_unstorable_value_in_any_query_parameter_is_refused(harness):
    scenario = await create_scenario(harness)
    statuses = {}

    for operation in OPERATIONS.values():
        parameters = get_specification(operation).get("parameters", [])
        names = [parameter["name"] for parameter in parameters if parameter["in"] == "query"]
        for name, value in product(names, UNSTORABLE_VALUES):
            url = f"{scenario.format_path(operation)}?{name}={encode_parameter(value)}"
            statuses[url] = (await scenario.owner.send(operation.method, url)).status_code

    assert statuses
    assert statuses == dict.fromkeys(statuses, 422)
