from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.schemas import ApiSchema, SingleLine, Trimmed


class Gender(StrEnum):
    MALE = "male"
    FEMALE = "female"


class AccountProfile(ApiSchema):
    display_name: Annotated[
        str, StringConstraints(min_length=2, max_length=30), Trimmed, SingleLine
    ]
    gender: Gender


class Account(ApiSchema):
    """Sent to its owner only."""

    id: UUID
    email: str | None
    """Null after a social sign-in without a verified address."""
    profile: AccountProfile | None
    """Null until it is first set."""


class Player(ApiSchema):
    """What teammates see of an account."""

    user_id: UUID
    display_name: str
