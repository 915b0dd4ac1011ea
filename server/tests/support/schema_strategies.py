"""Hypothesis strategies for the subset of JSON Schema that openapi.json uses."""

import json
from datetime import UTC, timedelta, timezone
from pathlib import Path

from hypothesis import strategies as st

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())

# Includes U+0000 and unpaired surrogates, which PostgreSQL's text type cannot store.
_CHARACTERS = st.characters() | st.sampled_from("\x00\n \"'\\%:\ud800\udfff\U0001f600")
_TIME_ZONES = st.sampled_from([UTC, timezone(timedelta(hours=23)), timezone(timedelta(hours=-23))])
_INSTANTS = st.datetimes(timezones=_TIME_ZONES).map(lambda instant: instant.isoformat())

_STRING_FORMATS = {"date-time": _INSTANTS, "email": st.emails(), "uuid": st.uuids().map(str)}

# Values that PostgreSQL's text, bigint or timestamptz types, or Python's datetime, cannot hold.
UNSTORABLE_VALUES = ["ab\x00c", "abc\ud800", 2**63, -(2**63) - 1, "0001-01-01T00:00:00+23:00"]

ANY_JSON = st.recursive(
    st.one_of(st.none(), st.booleans(), st.integers(), st.floats(), st.text(_CHARACTERS)),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(st.text(), values, max_size=2),
    max_leaves=3,
)


def resolve_schema(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]]
    return schema


def generate_values(schema):
    """Values that conform to `schema`."""
    schema = resolve_schema(schema)
    if "anyOf" in schema:
        return st.one_of(map(generate_values, schema["anyOf"]))
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    return _STRATEGY_BUILDERS[schema["type"]](schema)


def _generate_objects(schema):
    properties = {name: generate_values(item) for name, item in schema["properties"].items()}
    required = {name: properties.pop(name) for name in schema.get("required", [])}
    return st.fixed_dictionaries(required, optional=properties)


def _generate_strings(schema):
    if "format" in schema:
        return _STRING_FORMATS[schema["format"]]
    if "pattern" in schema:
        return st.from_regex(schema["pattern"], fullmatch=True)
    max_length = schema.get("maxLength", 100)
    longest_strings = _CHARACTERS.map(lambda character: character * max_length)
    min_length = schema.get("minLength", 0)
    return st.text(_CHARACTERS, min_size=min_length, max_size=max_length) | longest_strings


def _generate_integers(schema):
    bounds = int(schema["minimum"]), int(schema["maximum"])
    return st.integers(*bounds) | st.sampled_from(bounds)


def _generate_numbers(schema):
    bounds = schema["minimum"], schema["maximum"]
    return st.floats(*bounds) | st.sampled_from(bounds)


_STRATEGY_BUILDERS = {
    "array": lambda schema: st.lists(generate_values(schema["items"]), max_size=3),
    "boolean": lambda _schema: st.booleans(),
    "integer": _generate_integers,
    "null": lambda _schema: st.none(),
    "number": _generate_numbers,
    "object": _generate_objects,
    "string": _generate_strings,
}


def list_fields(schema, value, location=()):
    """Yield the location and the schema of each property of `value`, at any depth."""
    for name, property_schema in resolve_schema(schema).get("properties", {}).items():
        yield (*location, name), property_schema
        if isinstance(value.get(name), dict):
            yield from list_fields(property_schema, value[name], (*location, name))
