"""Backup of a player's matches. Every statement is scoped to the owner."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, delete, insert, select, text, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.service import lock_account
from app.database import execute_sql
from app.errors import ApiError, ErrorCode, NotFoundError
from app.matches.changes import allocate_revision
from app.matches.models import MatchRecord, MatchRecording, MatchTombstone
from app.matches.rows import convert_row, extract_columns
from app.matches.schemas import MatchEdit, MatchUpload, StoredMatch, Visibility
from app.matches.sharing import propagate_change
from app.teams.locks import lock_player_teams

_OWNER_ONLY_FIELDS = {"title", "rotate_second_half", "pitch_adjustment"}

_IS_REQUESTED_MATCH = (col(MatchRecord.owner_id) == bindparam("viewer_id")) & (
    col(MatchRecord.id) == bindparam("match_id")
)
_SELECT_MATCH = select(MatchRecord).where(_IS_REQUESTED_MATCH)
_INSERT_MATCH = insert(MatchRecord).returning(
    col(MatchRecord.owner_id),
    col(MatchRecord.id),
    col(MatchRecord.started_at),
    col(MatchRecord.is_shared),
    col(MatchRecord.is_ranked),
)
_UPDATE_MATCH = update(MatchRecord).where(_IS_REQUESTED_MATCH).returning(MatchRecord)
_DELETE_MATCH = delete(MatchRecord).where(_IS_REQUESTED_MATCH)
_INSERT_RECORDING = insert(MatchRecording)
_INSERT_TOMBSTONE = insert(MatchTombstone)
_IS_KNOWN_ID = text("""
    SELECT EXISTS (SELECT FROM match WHERE owner_id = :viewer_id AND id = :match_id)
        OR EXISTS (SELECT FROM match_tombstone WHERE owner_id = :viewer_id AND id = :match_id)
""")
_SELECT_TOMBSTONE = text(
    "SELECT EXISTS (SELECT FROM match_tombstone WHERE owner_id = :viewer_id AND id = :match_id)"
)


async def create_match(
    database: AsyncSession, owner_id: UUID, upload: MatchUpload, recording: bytes, now: datetime
) -> StoredMatch:
    await lock_account(database, owner_id)
    is_known = await execute_sql(database, _IS_KNOWN_ID, viewer_id=owner_id, match_id=upload.id)
    if is_known.scalar_one():
        return convert_row(await _get_match(database, owner_id, upload.id))

    revision = await allocate_revision(database, owner_id)
    result = await execute_sql(
        database,
        _INSERT_MATCH,
        owner_id=owner_id,
        revision=revision,
        **extract_columns(upload),
    )
    inserted = result.one()
    await execute_sql(
        database, _INSERT_RECORDING, owner_id=owner_id, match_id=upload.id, content=recording
    )
    if inserted.is_shared:
        team_ids = await lock_player_teams(database, owner_id)
        await propagate_change(database, team_ids, None, inserted, now)
    return StoredMatch(**dict(upload), revision=revision)


async def edit_match(
    database: AsyncSession, owner_id: UUID, match_id: UUID, edit: MatchEdit, now: datetime
) -> StoredMatch:
    await lock_account(database, owner_id)
    previous = await _get_match(database, owner_id, match_id)
    changes = _resolve_changes(previous, edit)
    if not changes:
        return convert_row(previous)

    revision = await allocate_revision(database, owner_id)
    if "visibility" in changes:
        changes["visibility_revision"] = revision
    result = await execute_sql(
        database, _UPDATE_MATCH, viewer_id=owner_id, match_id=match_id, revision=revision, **changes
    )
    current = result.one()
    if (previous.is_shared or current.is_shared) and changes.keys() - _OWNER_ONLY_FIELDS:
        team_ids = await lock_player_teams(database, owner_id)
        await propagate_change(database, team_ids, previous, current, now)
    return convert_row(current)


def _resolve_changes(stored: Row[Any], edit: MatchEdit) -> dict[str, Any]:
    """Return the column values that `edit` changes after its conflicts are settled."""
    columns = extract_columns(edit)
    has_visibility_conflict = stored.visibility_revision > edit.base_revision
    if has_visibility_conflict and stored.visibility is Visibility.PRIVATE:
        columns.pop("visibility", None)
    return {name: value for name, value in columns.items() if value != getattr(stored, name)}


async def delete_match(
    database: AsyncSession, owner_id: UUID, match_id: UUID, now: datetime
) -> None:
    await lock_account(database, owner_id)
    if await _has_tombstone(database, owner_id, match_id):
        return
    revision = await allocate_revision(database, owner_id)
    await execute_sql(
        database, _INSERT_TOMBSTONE, owner_id=owner_id, id=match_id, revision=revision
    )
    previous = await _find_match(database, owner_id, match_id)
    if previous is None:
        return
    # The deletion cascades to scoreboard entries, so the teams are locked before it.
    team_ids = await lock_player_teams(database, owner_id)
    await execute_sql(database, _DELETE_MATCH, viewer_id=owner_id, match_id=match_id)
    if previous.is_shared:
        await propagate_change(database, team_ids, previous, None, now)


async def get_recording(database: AsyncSession, owner_id: UUID, match_id: UUID) -> bytes:
    recording = await database.get(MatchRecording, (owner_id, match_id))
    if recording is None:
        raise await _create_missing_match_error(database, owner_id, match_id)
    return recording.content


async def _find_match(database: AsyncSession, owner_id: UUID, match_id: UUID) -> Row[Any] | None:
    result = await execute_sql(database, _SELECT_MATCH, viewer_id=owner_id, match_id=match_id)
    return result.first()


async def _get_match(database: AsyncSession, owner_id: UUID, match_id: UUID) -> Row[Any]:
    match = await _find_match(database, owner_id, match_id)
    if match is None:
        raise await _create_missing_match_error(database, owner_id, match_id)
    return match


async def _has_tombstone(database: AsyncSession, owner_id: UUID, match_id: UUID) -> bool:
    result = await execute_sql(database, _SELECT_TOMBSTONE, viewer_id=owner_id, match_id=match_id)
    return bool(result.scalar_one())


async def _create_missing_match_error(
    database: AsyncSession, owner_id: UUID, match_id: UUID
) -> ApiError:
    if await _has_tombstone(database, owner_id, match_id):
        return ApiError(ErrorCode.MATCH_DELETED, f"Match {match_id} has been deleted")
    return NotFoundError("Match")
