from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from app.auth.dependencies import ViewerId
from app.dependencies import Database, MatchId, Now
from app.errors import ErrorCode, describe_errors
from app.matches import changes, service
from app.matches.schemas import MAX_REVISION, MatchChanges, MatchEdit, StoredMatch
from app.matches.upload import GZIP_CONTENT, GZIP_MEDIA_TYPE, UPLOAD_REQUEST_BODY, parse_upload

router = APIRouter(prefix="/matches", tags=["matches"])


@router.post(
    "",
    responses=describe_errors(ErrorCode.MATCH_DELETED, ErrorCode.INVALID_RECORDING),
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_match(
    database: Database, viewer_id: ViewerId, now: Now, request: Request
) -> StoredMatch:
    """Idempotent by match id: a repeated upload changes nothing and returns the stored match.

    Match ids are scoped to their owner, so the same id in another account is another match.
    """
    upload, recording = await parse_upload(request)
    return await service.create_match(database, viewer_id, upload, recording, now)


@router.get("/changes")
async def list_match_changes(
    database: Database,
    viewer_id: ViewerId,
    since: Annotated[int, Query(ge=0, le=MAX_REVISION)] = 0,
    limit: Annotated[int, Query(ge=1, le=500)] = 500,
) -> MatchChanges:
    return await changes.list_changes(database, viewer_id, since, limit)


@router.patch("/{matchId}", responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.MATCH_DELETED))
async def edit_match(
    database: Database, viewer_id: ViewerId, now: Now, match_id: MatchId, edit: MatchEdit
) -> StoredMatch:
    """The last write wins, except that a change to private after `baseRevision` is kept."""
    return await service.edit_match(database, viewer_id, match_id, edit, now)


@router.delete("/{matchId}", status_code=204)
async def delete_match(
    database: Database, viewer_id: ViewerId, now: Now, match_id: MatchId
) -> None:
    """Idempotent. An unknown id also leaves a tombstone, which rejects a delayed upload."""
    await service.delete_match(database, viewer_id, match_id, now)


@router.get(
    "/{matchId}/recording",
    response_class=Response,
    responses={
        200: {"content": GZIP_CONTENT},
        **describe_errors(ErrorCode.NOT_FOUND, ErrorCode.MATCH_DELETED),
    },
)
async def download_recording(
    database: Database, viewer_id: ViewerId, match_id: MatchId
) -> Response:
    """Returns the bytes that were uploaded."""
    content = await service.get_recording(database, viewer_id, match_id)
    return Response(content, media_type=GZIP_MEDIA_TYPE)
