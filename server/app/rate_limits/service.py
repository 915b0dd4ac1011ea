"""Sliding-window counters in PostgreSQL, which all worker processes share."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from ipaddress import IPv6Address, IPv6Network, ip_address

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.crypto import compute_digest
from app.database import acquire_named_lock
from app.rate_limits.models import RateLimitEvent

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
NO_DELAY = timedelta(0)


class CounterScope(StrEnum):
    CODE_REQUESTS_BY_EMAIL = "code_requests_by_email"
    CODE_REQUESTS_BY_IP = "code_requests_by_ip"
    CODE_FAILURES_BY_IP = "code_failures_by_ip"
    JOIN_FAILURES_BY_ACCOUNT = "join_failures_by_account"
    JOIN_FAILURES_BY_IP = "join_failures_by_ip"


@dataclass
class Counter:
    key: str
    # The events of the last day, oldest first.
    event_times: list[datetime]

    def get_delay(self, max_count: int, window: timedelta, now: datetime) -> timedelta:
        """The time until `window` holds fewer than `max_count` events."""
        if len(self.event_times) < max_count:
            return NO_DELAY
        return max(self.event_times[-max_count] + window - now, NO_DELAY)


def get_client_network(client_address: str) -> str:
    """An IPv6 subscriber controls a whole /64 network, so it counts as one address."""
    try:
        address = ip_address(client_address)
    except ValueError:
        return client_address
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return client_address


async def lock_counter(
    database: AsyncSession, settings: Settings, scope: CounterScope, subject: str, now: datetime
) -> Counter:
    """Load a counter. Concurrent requests for it wait until this transaction ends."""
    key = compute_digest(settings, scope, subject)
    await acquire_named_lock(database, key)
    event_times = await database.exec(
        select(RateLimitEvent.occurred_at)
        .where(RateLimitEvent.counter_key == key, RateLimitEvent.expires_at > now)
        .order_by(col(RateLimitEvent.occurred_at))
    )
    return Counter(key, list(event_times))


def record_event(database: AsyncSession, counter: Counter, now: datetime) -> None:
    counter.event_times.append(now)
    database.add(RateLimitEvent(counter_key=counter.key, occurred_at=now, expires_at=now + DAY))


async def delete_counter(
    database: AsyncSession, settings: Settings, scope: CounterScope, subject: str
) -> None:
    key = compute_digest(settings, scope, subject)
    await acquire_named_lock(database, key)
    await database.exec(delete(RateLimitEvent).where(col(RateLimitEvent.counter_key) == key))
