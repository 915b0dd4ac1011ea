"""The real verifier, with discovery and keys served by a loopback identity provider."""

import asyncio
import json
from base64 import urlsafe_b64encode
from datetime import timedelta

import pytest
from fastapi import FastAPI, Response
from joserfc import jwt
from joserfc.jwk import KeySet, OctKey, RSAKey

from app.auth.identity import IdentityVerifier, ProviderConfig
from app.auth.schemas import IdentityProvider
from tests.support.client import get_error, parse_success
from tests.support.clock import START_TIME
from tests.support.servers import serve_app

CLIENT_ID = "app.mezzala"
NONCE = "nonce-1"
EMAIL = "sam@example.com"
INVALID_TOKEN = (400, "invalid_identity_token")
SIGNING_KEY = RSAKey.generate_key(2048, {"kid": "first"})
ROTATED_KEY = RSAKey.generate_key(2048, {"kid": "second"})
FORGED_KEY = RSAKey.generate_key(2048, {"kid": "first"})


class LoopbackProvider:
    def __init__(self):
        self.app = FastAPI()
        self.app.get("/.well-known/openid-configuration")(self.get_configuration)
        self.app.get("/keys")(self.get_keys)
        self.issuer = None
        self.client = None
        self.reset_state()

    def reset_state(self):
        self.keys = [SIGNING_KEY]
        self.key_request_count = 0
        self.is_down = False

    async def get_configuration(self):
        return {"issuer": self.issuer, "jwks_uri": f"{self.issuer}/keys"}

    async def get_keys(self):
        self.key_request_count += 1
        return (
            Response(status_code=500) if self.is_down else KeySet(self.keys).as_dict(private=False)
        )

    def issue_token(self, key=SIGNING_KEY, algorithm="RS256", **overrides):
        claims = {
            "iss": self.issuer,
            "aud": CLIENT_ID,
            "sub": "subject-1",
            "exp": START_TIME + timedelta(minutes=10),
            "nonce": NONCE,
            "email": EMAIL,
            "email_verified": True,
            **overrides,
        }
        claims = {name: value for name, value in claims.items() if value is not None}
        return jwt.encode({"alg": algorithm, "kid": key.kid}, claims, key)

    async def send_token(self, id_token, nonce=NONCE, provider="apple"):
        body = {"provider": provider, "idToken": id_token, "nonce": nonce}
        return await self.client.send("POST", "/auth/social", body)

    async def sign_in(self, nonce=NONCE, **claims):
        response = await self.send_token(self.issue_token(nonce=nonce, **claims), nonce)
        return parse_success(response)["account"]


@pytest.fixture(scope="module")
async def running_provider():
    provider = LoopbackProvider()
    async with serve_app(provider.app) as host:
        provider.issuer = f"http://{host}"
        yield provider


@pytest.fixture
async def provider(harness, running_provider):
    running_provider.reset_state()
    config = ProviderConfig(running_provider.issuer, [CLIENT_ID])
    async with harness.run_app(verifier=IdentityVerifier({IdentityProvider.APPLE: config})) as app:
        running_provider.client = harness.create_client(app=app)
        yield running_provider


def encode_segment(value):
    return urlsafe_b64encode(json.dumps(value).encode()).decode().rstrip("=")


async def test_only_configured_providers_are_listed(provider):
    assert await provider.client.get("/auth/providers") == {"providers": ["apple"]}


async def test_unconfigured_provider_is_refused(provider):
    response = await provider.send_token(provider.issue_token(), provider="google")

    assert get_error(response) == (400, "provider_not_configured")


async def test_identity_keeps_its_account_when_its_address_changes(provider):
    first = await provider.sign_in()

    assert await provider.sign_in(nonce="nonce-2", email="new@example.com") == first


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"key": FORGED_KEY}, id="wrong signature"),
        pytest.param({"key": ROTATED_KEY}, id="unpublished key"),
        pytest.param(
            {"key": OctKey.generate_key(256, {"kid": "first"}), "algorithm": "HS256"},
            id="symmetric algorithm",
        ),
        pytest.param({"iss": "https://other.invalid"}, id="wrong issuer"),
        pytest.param({"aud": "other.app"}, id="wrong audience"),
        pytest.param({"aud": None}, id="no audience"),
        pytest.param({"exp": START_TIME - timedelta(minutes=2)}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"nonce": "other"}, id="wrong nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"sub": None}, id="no subject"),
    ],
)
async def test_invalid_token_is_refused(provider, overrides):
    assert get_error(await provider.send_token(provider.issue_token(**overrides))) == INVALID_TOKEN


async def test_malformed_tokens_are_refused(provider):
    payload = provider.issue_token().split(".")[1]
    headers = [
        {"alg": "none"},
        {"alg": "RS256", "kid": ["first"]},
        {"alg": ["RS256"]},
        {"alg": "RS256", "kid": "first", "crit": 1},
        {"alg": "RS256", "kid": "first", "crit": [{}]},
        ["alg"],
        "alg",
        7,
    ]
    tokens = ["x", "a.b.c", "é.é.é", "\0", *(f"{encode_segment(h)}.{payload}." for h in headers)]

    errors = [get_error(await provider.send_token(token)) for token in tokens]

    assert errors == [INVALID_TOKEN] * len(tokens)


async def test_token_cannot_be_replayed(provider):
    id_token = provider.issue_token()
    parse_success(await provider.send_token(id_token))

    assert get_error(await provider.send_token(id_token)) == INVALID_TOKEN


@pytest.mark.parametrize("email_verified", [True, "true"])
async def test_verified_address_links_to_the_existing_account(provider, player, email_verified):
    account = await provider.sign_in(email=player.email.upper(), email_verified=email_verified)

    assert account["id"] == player.id


@pytest.mark.parametrize("email_verified", [False, "false", None])
async def test_unverified_address_is_neither_linked_nor_stored(provider, player, email_verified):
    account = await provider.sign_in(email=player.email, email_verified=email_verified)

    assert account["id"] != player.id
    assert account["email"] is None


async def test_concurrent_first_sign_ins_create_one_account(provider):
    accounts = await asyncio.gather(
        *(provider.sign_in(nonce=f"nonce-{index}", email=None) for index in range(4))
    )

    assert len({account["id"] for account in accounts}) == 1


async def test_rotated_key_is_fetched(harness, provider):
    await provider.sign_in()
    provider.keys = [ROTATED_KEY]
    harness.clock.advance_time(minutes=1)

    assert (await provider.sign_in(nonce="nonce-2", key=ROTATED_KEY))["email"] == EMAIL


async def test_unknown_key_ids_do_not_cause_a_fetch_each(provider):
    for _ in range(3):
        await provider.send_token(provider.issue_token(key=ROTATED_KEY))

    assert provider.key_request_count == 1


async def test_provider_outage_is_reported_as_temporary(provider):
    provider.is_down = True

    response = await provider.send_token(provider.issue_token())

    assert get_error(response) == (503, "service_unavailable")
