from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from app.accounts.schemas import Account
from app.schemas import ApiSchema, SixDigitCode, Trimmed


def _reject_encoded_word(address: str) -> str:
    """Mail libraries decode RFC 2047 encoded words, which would turn it into another address."""
    if "=?" in address:
        raise ValueError("email must not contain '=?'")
    return address


EmailAddress = Annotated[
    EmailStr, Trimmed, AfterValidator(str.lower), AfterValidator(_reject_encoded_word)
]


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class AuthProviders(ApiSchema):
    providers: list[IdentityProvider]


class EmailCodeRequest(ApiSchema):
    email: EmailAddress


class EmailCodeVerification(ApiSchema):
    email: EmailAddress
    code: SixDigitCode


class SocialSignIn(ApiSchema):
    provider: IdentityProvider
    id_token: Annotated[str, StringConstraints(min_length=1, max_length=8192)]
    nonce: Annotated[str, StringConstraints(min_length=1, max_length=256)]
    """Must equal the token's `nonce` claim. An identity can use each nonce once."""


class SignInResult(ApiSchema):
    token: str
    """Bearer token. It expires after 90 days without use."""
    account: Account
