import hmac
import secrets

from app.config import Settings


def compute_digest(settings: Settings, purpose: str, value: str) -> str:
    """HMAC-SHA256 under SECRET_KEY. Different purposes give unrelated digests."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()


def generate_six_digit_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"
