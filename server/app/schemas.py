"""The base class and the field types that API schemas share."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)

# The characters that JavaScript's String.prototype.trim removes, so both sides count alike.
_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029]")


class ApiSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


def _trim_text(value: object) -> object:
    return value.strip(_WHITESPACE) if isinstance(value, str) else value


def _reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain U+0000")
    return value


def _reject_control_characters(value: str) -> str:
    if _CONTROL_CHARACTER.search(value):
        raise ValueError("text must not contain control characters or line breaks")
    return value


def _normalize_instant(value: datetime) -> datetime:
    if not MIN_INSTANT <= value < MAX_INSTANT:
        raise ValueError(f"year must be from {MIN_INSTANT.year} to {MAX_INSTANT.year - 1}")
    return value.astimezone(UTC)


def _format_instant(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


# List these after the length constraint, which then applies to the trimmed text.
Trimmed = BeforeValidator(_trim_text)
WithoutNul = AfterValidator(_reject_nul)
SingleLine = AfterValidator(_reject_control_characters)

# Serialized like JavaScript's Date.prototype.toISOString.
Instant = Annotated[
    AwareDatetime,
    AfterValidator(_normalize_instant),
    PlainSerializer(_format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

SixDigitCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
