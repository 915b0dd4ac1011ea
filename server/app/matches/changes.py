"""The change feed that a player's other devices follow.

A write takes its revision while it holds the account's lock, and keeps the lock until it commits.
Revisions therefore become visible in order, and a reader cannot pass one that is still uncommitted.
"""

from uuid import UUID

from sqlalchemy import bindparam, select, text
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import execute_sql
from app.errors import AccountDeletedError
from app.live.events import publish_messages
from app.live.schemas import MatchesChangedMessage
from app.matches.models import MatchRecord, MatchTombstone
from app.matches.rows import convert_row
from app.matches.schemas import MatchChanges, MatchDeletion, StoredMatch

_SELECT_REVISION = text("SELECT revision FROM account WHERE id = :owner_id")
_INCREMENT_REVISION = text(
    "UPDATE account SET revision = revision + 1 WHERE id = :owner_id RETURNING revision"
)
_SELECT_MATCHES, _SELECT_TOMBSTONES = (
    select(model)
    .where(
        col(model.owner_id) == bindparam("owner_id"),
        col(model.revision) > bindparam("since"),
        col(model.revision) <= bindparam("until"),
    )
    .order_by(col(model.revision))
    .limit(bindparam("row_count"))
    for model in (MatchRecord, MatchTombstone)
)


async def allocate_revision(database: AsyncSession, owner_id: UUID) -> int:
    """Advance the feed, and tell the owner's devices on commit."""
    result = await execute_sql(database, _INCREMENT_REVISION, owner_id=owner_id)
    revision: int = result.scalar_one()
    await publish_messages(database, [(owner_id, MatchesChangedMessage(revision=revision))])
    return revision


async def list_changes(
    database: AsyncSession, owner_id: UUID, since: int, limit: int
) -> MatchChanges:
    # Each query has its own snapshot. The upper bound keeps a write that commits between them
    # out of this page, so the returned revision cannot skip it.
    latest_revision = (await execute_sql(database, _SELECT_REVISION, owner_id=owner_id)).scalar()
    if latest_revision is None:
        raise AccountDeletedError
    bounds = {"owner_id": owner_id, "since": since, "until": latest_revision}
    matches = await execute_sql(database, _SELECT_MATCHES, **bounds, row_count=limit + 1)
    tombstones = await execute_sql(database, _SELECT_TOMBSTONES, **bounds, row_count=limit + 1)

    changes: list[StoredMatch | MatchDeletion] = [
        *map(convert_row, matches),
        *map(MatchDeletion.model_validate, tombstones),
    ]
    page = sorted(changes, key=lambda change: change.revision)[:limit]
    has_more = len(changes) > limit
    return MatchChanges(
        matches=[change for change in page if isinstance(change, StoredMatch)],
        deletions=[change for change in page if isinstance(change, MatchDeletion)],
        revision=page[-1].revision if has_more else latest_revision,
        has_more=has_more,
    )
