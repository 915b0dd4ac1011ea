from datetime import timedelta
from hashlib import sha256

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from app.auth.identity import IdentityVerifier, ProviderConfig
from app.auth.schemas import IdentityProvider
from app.clock import Clock

_CLIENT_ID = "mezzala-development"
_TOKEN_LIFETIME = timedelta(minutes=10)


def _get_issuer(provider: IdentityProvider) -> str:
    return f"https://{provider}.identity.invalid"


class LocalIdentityProvider:
    """Stands in for Apple and Google. The server's real verifier checks its tokens."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._key = RSAKey.generate_key(2048, auto_kid=True)

    def issue_token(self, provider: IdentityProvider, email: str, nonce: str) -> str:
        now = self._clock()
        claims = {
            "iss": _get_issuer(provider),
            "aud": _CLIENT_ID,
            "sub": sha256(email.encode()).hexdigest(),
            "email": email,
            "email_verified": True,
            "nonce": nonce,
            "iat": now,
            "exp": now + _TOKEN_LIFETIME,
        }
        return jwt.encode({"alg": "RS256", "kid": self._key.kid}, claims, self._key)

    def create_verifier(self) -> IdentityVerifier:
        configs = {
            provider: ProviderConfig(_get_issuer(provider), [_CLIENT_ID])
            for provider in IdentityProvider
        }
        return IdentityVerifier(configs, self._get_key_set)

    async def _get_key_set(self, _issuer: str) -> KeySet:
        return KeySet([self._key])
