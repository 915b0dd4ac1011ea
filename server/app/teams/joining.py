"""Joining by code, and the limits that keep codes from being guessed."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.service import lock_account
from app.config import Settings
from app.errors import ApiError, ErrorCode
from app.rate_limits.service import (
    DAY,
    HOUR,
    NO_DELAY,
    Counter,
    CounterScope,
    get_client_network,
    lock_counter,
    record_event,
)
from app.teams.members import add_member
from app.teams.models import TeamRecord
from app.teams.service import require_profile

MAX_FAILURES_PER_HOUR = 10
MAX_FAILURES_PER_DAY = 30
LOCKOUT_DURATION = timedelta(minutes=15)


async def join_team(
    database: AsyncSession,
    settings: Settings,
    user_id: UUID,
    code: str,
    client_address: str,
    now: datetime,
) -> UUID:
    network = get_client_network(client_address)
    by_account = await lock_counter(
        database, settings, CounterScope.JOIN_FAILURES_BY_ACCOUNT, str(user_id), now
    )
    by_ip = await lock_counter(database, settings, CounterScope.JOIN_FAILURES_BY_IP, network, now)
    if delay := _get_delay(settings, by_account, by_ip, now):
        raise ApiError(ErrorCode.JOIN_LOCKED, "Too many invalid join codes", delay)

    require_profile(await lock_account(database, user_id))
    team_ids = await database.exec(
        select(TeamRecord.id).where(TeamRecord.join_code == code).with_for_update(key_share=True)
    )
    team_id = team_ids.first()
    if team_id is None:
        record_event(database, by_account, now)
        record_event(database, by_ip, now)
        # The counters must persist although the request fails.
        await database.commit()
        delay = _get_delay(settings, by_account, by_ip, now)
        raise ApiError(ErrorCode.JOIN_CODE_NOT_FOUND, "No team has this code", delay or None)

    await add_member(database, team_id, user_id, now)
    return team_id


def _get_delay(settings: Settings, by_account: Counter, by_ip: Counter, now: datetime) -> timedelta:
    return max(
        _get_remaining_lockout(by_account, now),
        by_account.get_delay(MAX_FAILURES_PER_DAY, DAY, now),
        by_ip.get_delay(settings.join_failures_per_ip_per_hour, HOUR, now),
    )


def _get_remaining_lockout(failures: Counter, now: datetime) -> timedelta:
    """A failure starts a lockout if it is at least the tenth of the hour that it ends."""
    if not failures.event_times:
        return NO_DELAY
    latest_failure = max(failures.event_times)
    if not failures.get_delay(MAX_FAILURES_PER_HOUR, HOUR, latest_failure):
        return NO_DELAY
    return min(max(latest_failure + LOCKOUT_DURATION - now, NO_DELAY), LOCKOUT_DURATION)
