"""Periodic work. Each job skips locked rows, so every worker process can run all of them."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import select, tuple_
from sqlalchemy.orm import class_mapper
from sqlmodel import col, delete

from app.auth.models import AuthSession, EmailCode, UsedNonce
from app.database import enable_custom_plans, execute_sql
from app.dependencies import Resources
from app.mail.models import OutboxMail
from app.notices.models import PendingNotice
from app.rankings.expiry import rebuild_expired_stats
from app.rate_limits.models import RateLimitEvent

_EXPIRING_MODELS = (AuthSession, EmailCode, UsedNonce, OutboxMail, PendingNotice, RateLimitEvent)


async def advance_ranking_window(resources: Resources) -> None:
    """Remove matches from the 30-day statistics once they are older than the window."""
    has_more = True
    while has_more:
        async with resources.session_factory.begin() as database:
            await enable_custom_plans(database)
            has_more = await rebuild_expired_stats(database, resources.clock()) > 0


async def delete_expired_rows(resources: Resources) -> None:
    for model in _EXPIRING_MODELS:
        primary_key = class_mapper(model).primary_key
        expired_keys = (
            select(*primary_key)
            .where(col(model.expires_at) <= resources.clock())
            .with_for_update(skip_locked=True)
        )
        async with resources.session_factory.begin() as database:
            await enable_custom_plans(database)
            await execute_sql(database, delete(model).where(tuple_(*primary_key).in_(expired_keys)))


@asynccontextmanager
async def schedule_jobs(resources: Resources) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(resources.outbox_dispatcher.send_due_mail, "interval", seconds=1)
    # The window moves at UTC midnight. The other runs make up for one that was missed.
    scheduler.add_job(advance_ranking_window, "cron", second=0, args=[resources])
    scheduler.add_job(delete_expired_rows, "interval", minutes=10, args=[resources])
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
