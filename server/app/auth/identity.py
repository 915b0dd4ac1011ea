"""Verification of OpenID Connect ID tokens."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import httpx
import structlog
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

from app.auth.schemas import IdentityProvider
from app.config import IdentitySettings
from app.errors import ApiError, ErrorCode

logger = structlog.get_logger()

CLOCK_LEEWAY = timedelta(seconds=60)
_ALGORITHMS = ["RS256"]
_FETCH_TIMEOUT_SEC = 4
_KEY_SET_MAX_AGE = timedelta(hours=1)
# An unknown key id triggers a fetch, but no more often than this.
_KEY_SET_MIN_AGE = timedelta(minutes=1)


@dataclass(frozen=True)
class ProviderConfig:
    issuer: str
    client_ids: list[str]


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: IdentityProvider
    subject: str
    # Null unless the provider has verified the address.
    email: str | None
    nonce: str
    expires_at: datetime


def list_configured_providers(settings: IdentitySettings) -> dict[IdentityProvider, ProviderConfig]:
    configs = {
        IdentityProvider.APPLE: ProviderConfig(settings.apple_issuer, settings.apple_client_ids),
        IdentityProvider.GOOGLE: ProviderConfig(settings.google_issuer, settings.google_client_ids),
    }
    return {provider: config for provider, config in configs.items() if config.client_ids}


async def discover_key_set(issuer: str) -> KeySet:
    try:
        async with httpx.AsyncClient(timeout=_FETCH_TIMEOUT_SEC) as client:
            discovery = await client.get(f"{issuer}/.well-known/openid-configuration")
            keys = await client.get(discovery.raise_for_status().json()["jwks_uri"])
            return KeySet.import_key_set(keys.raise_for_status().json())
    except (httpx.HTTPError, JoseError, KeyError, ValueError) as error:
        logger.error("key_set_unavailable", issuer=issuer, error_type=type(error).__name__)
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, f"Signing keys of issuer {issuer} are unavailable"
        ) from error


class IdentityVerifier:
    def __init__(
        self,
        configs: dict[IdentityProvider, ProviderConfig],
        fetch_key_set: Callable[[str], Awaitable[KeySet]] = discover_key_set,
    ) -> None:
        self._configs = configs
        self._fetch_key_set = fetch_key_set
        self._key_sets: dict[str, tuple[KeySet, datetime]] = {}

    @property
    def providers(self) -> list[IdentityProvider]:
        return list(self._configs)

    async def verify_token(
        self, provider: IdentityProvider, id_token: str, nonce: str, now: datetime
    ) -> VerifiedIdentity:
        """Check the signature, issuer, audience, expiry and nonce."""
        config = self._configs.get(provider)
        if config is None:
            raise ApiError(
                ErrorCode.PROVIDER_NOT_CONFIGURED, f"Provider {provider} is not configured"
            )
        try:
            claims = await self._decode_claims(config.issuer, id_token, now)
            jwt.JWTClaimsRegistry(
                now=int(now.timestamp()),
                leeway=int(CLOCK_LEEWAY.total_seconds()),
                iss={"essential": True, "values": _list_issuer_names(provider, config)},
                aud={"essential": True, "values": config.client_ids},
                sub={"essential": True},
                exp={"essential": True},
                nonce={"essential": True, "value": nonce},
            ).validate(claims)
        # joserfc raises built-in errors for some malformed headers.
        except (JoseError, ValueError, TypeError, RecursionError) as error:
            raise ApiError(
                ErrorCode.INVALID_IDENTITY_TOKEN, f"idToken is invalid: {type(error).__name__}"
            ) from error
        # Apple sends email_verified as a boolean or as a string.
        is_verified = claims.get("email_verified") in (True, "true") and claims.get("email")
        return VerifiedIdentity(
            provider=provider,
            subject=claims["sub"],
            email=claims["email"].strip().lower() if is_verified else None,
            nonce=nonce,
            expires_at=datetime.fromtimestamp(claims["exp"], UTC),
        )

    async def _decode_claims(self, issuer: str, id_token: str, now: datetime) -> jwt.Claims:
        key_set = await self._get_key_set(issuer, _KEY_SET_MAX_AGE, now)
        try:
            return jwt.decode(id_token, key_set, _ALGORITHMS).claims
        except InvalidKeyIdError:
            key_set = await self._get_key_set(issuer, _KEY_SET_MIN_AGE, now)
            return jwt.decode(id_token, key_set, _ALGORITHMS).claims

    async def _get_key_set(self, issuer: str, max_age: timedelta, now: datetime) -> KeySet:
        cached = self._key_sets.get(issuer)
        if cached is None or now - cached[1] >= max_age:
            cached = self._key_sets[issuer] = (await self._fetch_key_set(issuer), now)
        return cached[0]


def _list_issuer_names(provider: IdentityProvider, config: ProviderConfig) -> list[str]:
    """Google's `iss` claim may omit the scheme."""
    if provider is IdentityProvider.GOOGLE:
        return [config.issuer, config.issuer.removeprefix("https://")]
    return [config.issuer]
