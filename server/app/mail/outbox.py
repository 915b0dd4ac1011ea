"""Delivers the mail that transactions wrote to the outbox table."""

import asyncio
from datetime import timedelta

import structlog
from sqlalchemy import text
from sqlmodel import col, delete, update

from app.clock import Clock
from app.database import SessionFactory, execute_sql
from app.mail.mailer import Mail, MailDeliveryError, Mailer
from app.mail.models import OutboxMail

logger = structlog.get_logger()

_BATCH_SIZE = 5
_FIRST_RETRY_DELAY_SEC = 5
_MAX_RETRY_DELAY_SEC = 300
# Longer than any SMTP exchange. After it, the mail of a worker that died is sent by another one.
LEASE_DURATION = timedelta(minutes=3)

# Sign-in codes expire first, so they overtake a backlog of other mail.
_LEASE_DUE_MAIL = text("""
    WITH due AS MATERIALIZED (
        SELECT id FROM outbox_mail
        WHERE next_attempt_at <= :now AND expires_at > :now
        ORDER BY expires_at
        LIMIT :batch_size
        FOR UPDATE SKIP LOCKED
    )
    UPDATE outbox_mail
    SET attempt_count = attempt_count + 1, next_attempt_at = :lease_end
    FROM due
    WHERE outbox_mail.id = due.id
    RETURNING outbox_mail.id, recipient, subject, body, attempt_count
""")


class OutboxDispatcher:
    """Holds no database connection while it talks to the SMTP server."""

    def __init__(self, session_factory: SessionFactory, mailer: Mailer, clock: Clock) -> None:
        self._session_factory = session_factory
        self._mailer = mailer
        self._clock = clock
        self._lock = asyncio.Lock()

    async def send_due_mail(self) -> None:
        async with self._lock:
            while batch := await self._lease_batch():
                await asyncio.gather(*(self._attempt_delivery(*leased) for leased in batch))

    async def _lease_batch(self) -> list[tuple[Mail, int]]:
        now = self._clock()
        async with self._session_factory.begin() as database:
            rows = await execute_sql(
                database,
                _LEASE_DUE_MAIL,
                now=now,
                lease_end=now + LEASE_DURATION,
                batch_size=_BATCH_SIZE,
            )
            return [
                (Mail(row.id, row.recipient, row.subject, row.body), row.attempt_count)
                for row in rows
            ]

    async def _attempt_delivery(self, mail: Mail, attempt_count: int) -> None:
        try:
            await self._mailer.send_mail(mail)
        except MailDeliveryError as error:
            logger.warning(
                "mail_delivery_failed",
                mail_id=str(mail.id),
                attempt_count=attempt_count,
                reason=str(error),
            )
            if not error.is_permanent:
                await self._schedule_retry(mail, attempt_count)
                return
        async with self._session_factory.begin() as database:
            await database.exec(delete(OutboxMail).where(col(OutboxMail.id) == mail.id))

    async def _schedule_retry(self, mail: Mail, attempt_count: int) -> None:
        delay_sec = min(_FIRST_RETRY_DELAY_SEC * 2 ** (attempt_count - 1), _MAX_RETRY_DELAY_SEC)
        async with self._session_factory.begin() as database:
            await database.exec(
                update(OutboxMail)
                .where(col(OutboxMail.id) == mail.id)
                .values(next_attempt_at=self._clock() + timedelta(seconds=delay_sec))
            )
