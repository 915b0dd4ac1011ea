"""Sign-in with a 6-digit code that is sent by email."""

from datetime import datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import AccountRecord
from app.accounts.service import get_or_create_account
from app.auth.models import EmailCode
from app.auth.schemas import EmailCodeVerification
from app.config import Settings
from app.crypto import compute_digest, generate_six_digit_code
from app.errors import ApiError, ErrorCode
from app.mail.models import OutboxMail
from app.rate_limits.service import (
    DAY,
    HOUR,
    CounterScope,
    get_client_network,
    lock_counter,
    record_event,
)

CODE_LIFETIME_MIN = 10
MAX_ATTEMPT_COUNT = 5
MAX_REQUESTS_PER_EMAIL_PER_HOUR = 5
MAX_REQUESTS_PER_EMAIL_PER_DAY = 20

# No work factor protects a million candidates. The secret key in the hash's input does.
_code_hasher = pbkdf2_sha256.using(rounds=1000)


def _compute_code_digest(settings: Settings, email: str, code: str) -> str:
    return compute_digest(settings, "email_code", f"{email}:{code}")


async def send_code(
    database: AsyncSession, settings: Settings, email: str, client_address: str, now: datetime
) -> None:
    await _count_request(database, settings, email, client_address, now)
    code = generate_six_digit_code()
    expires_at = now + timedelta(minutes=CODE_LIFETIME_MIN)
    values = {
        "code_hash": _code_hasher.hash(_compute_code_digest(settings, email, code)),
        "failure_count": 0,
        "expires_at": expires_at,
    }
    await database.exec(
        insert(EmailCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    database.add(
        OutboxMail(
            recipient=email,
            subject=f"{code} is your Mezzala code",
            body=(
                f"Your Mezzala sign-in code is {code}.\n\n"
                f"It works once, for {CODE_LIFETIME_MIN} minutes. "
                "If you didn't ask for it, you can ignore this email.\n"
            ),
            next_attempt_at=now,
            expires_at=expires_at,
        )
    )


async def _count_request(
    database: AsyncSession, settings: Settings, email: str, client_address: str, now: datetime
) -> None:
    network = get_client_network(client_address)
    by_email = await lock_counter(
        database, settings, CounterScope.CODE_REQUESTS_BY_EMAIL, email, now
    )
    by_ip = await lock_counter(database, settings, CounterScope.CODE_REQUESTS_BY_IP, network, now)
    delay = max(
        by_email.get_delay(MAX_REQUESTS_PER_EMAIL_PER_HOUR, HOUR, now),
        by_email.get_delay(MAX_REQUESTS_PER_EMAIL_PER_DAY, DAY, now),
        by_ip.get_delay(settings.code_requests_per_ip_per_hour, HOUR, now),
    )
    if delay:
        raise ApiError(ErrorCode.RATE_LIMITED, "Too many code requests", delay)
    record_event(database, by_email, now)
    record_event(database, by_ip, now)


async def redeem_code(
    database: AsyncSession,
    settings: Settings,
    verification: EmailCodeVerification,
    client_address: str,
    now: datetime,
) -> AccountRecord:
    network = get_client_network(client_address)
    by_ip = await lock_counter(database, settings, CounterScope.CODE_FAILURES_BY_IP, network, now)
    if delay := by_ip.get_delay(settings.code_failures_per_ip_per_hour, HOUR, now):
        raise ApiError(ErrorCode.RATE_LIMITED, "Too many invalid codes", delay)

    stored = await database.get(EmailCode, verification.email, with_for_update=True)
    if stored is not None and stored.expires_at > now and stored.failure_count < MAX_ATTEMPT_COUNT:
        digest = _compute_code_digest(settings, verification.email, verification.code)
        if _code_hasher.verify(digest, stored.code_hash):
            await database.delete(stored)
            return await get_or_create_account(database, verification.email, now)
        stored.failure_count += 1

    record_event(database, by_ip, now)
    # The counters must persist although the request fails.
    await database.commit()
    raise ApiError(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")
