from fastapi import APIRouter

from app.auth.dependencies import ViewerId
from app.dependencies import Database, Now, SessionId
from app.errors import ErrorCode, describe_errors
from app.pagination import Page
from app.schedule import queries, rsvps, service
from app.schedule.dependencies import SessionAdmin, SessionReader, SessionWriter
from app.schedule.schemas import (
    GoingSession,
    RsvpChange,
    SessionCancellation,
    SessionCreation,
    SessionEdit,
    SessionPage,
    SessionPeriod,
    TeamSessionDetail,
)
from app.teams.dependencies import TeamAdmin, TeamReader

router = APIRouter(tags=["schedule"])


@router.get("/teams/{teamId}/sessions", responses=describe_errors(ErrorCode.NOT_FOUND))
async def list_sessions(
    database: Database,
    viewer: TeamReader,
    now: Now,
    page: Page,
    period: SessionPeriod = SessionPeriod.UPCOMING,
) -> SessionPage:
    """Upcoming sessions earliest first, or past ones latest first. Includes cancelled ones."""
    return await queries.list_sessions(database, viewer, period, page, now)


@router.post(
    "/teams/{teamId}/sessions",
    responses=describe_errors(
        ErrorCode.NOT_FOUND,
        ErrorCode.ADMIN_REQUIRED,
        ErrorCode.ID_CONFLICT,
        ErrorCode.START_IN_PAST,
    ),
)
async def create_session(
    database: Database, admin: TeamAdmin, now: Now, creation: SessionCreation
) -> TeamSessionDetail:
    """Idempotent by `id`. Returns the first occurrence, which has that id."""
    await service.create_sessions(database, admin, creation, now)
    return await queries.get_session_detail(database, admin, creation.id)


@router.get("/sessions/{sessionId}", responses=describe_errors(ErrorCode.NOT_FOUND))
async def get_session(
    database: Database, viewer: SessionReader, session_id: SessionId
) -> TeamSessionDetail:
    return await queries.get_session_detail(database, viewer, session_id)


@router.put(
    "/sessions/{sessionId}",
    responses=describe_errors(
        ErrorCode.NOT_FOUND,
        ErrorCode.ADMIN_REQUIRED,
        ErrorCode.SESSION_STARTED,
        ErrorCode.SESSION_CANCELLED,
        ErrorCode.START_IN_PAST,
    ),
)
async def edit_session(
    database: Database, admin: SessionAdmin, session_id: SessionId, now: Now, edit: SessionEdit
) -> TeamSessionDetail:
    """Answers are kept. A lower player limit moves the latest answers to the waiting list."""
    await service.edit_sessions(database, admin, session_id, edit, now)
    return await queries.get_session_detail(database, admin, session_id)


@router.post(
    "/sessions/{sessionId}/cancel",
    responses=describe_errors(
        ErrorCode.NOT_FOUND, ErrorCode.ADMIN_REQUIRED, ErrorCode.SESSION_STARTED
    ),
)
async def cancel_session(
    database: Database,
    admin: SessionAdmin,
    session_id: SessionId,
    now: Now,
    body: SessionCancellation,
) -> TeamSessionDetail:
    """Idempotent. Writes one feed entry and notifies each Going or Maybe player once."""
    await service.cancel_sessions(database, session_id, body.scope, now)
    return await queries.get_session_detail(database, admin, session_id)


@router.put(
    "/sessions/{sessionId}/rsvp",
    responses=describe_errors(
        ErrorCode.NOT_FOUND, ErrorCode.SESSION_STARTED, ErrorCode.SESSION_CANCELLED
    ),
)
async def set_rsvp(
    database: Database, member: SessionWriter, session_id: SessionId, now: Now, body: RsvpChange
) -> TeamSessionDetail:
    """Answering `going` to a full session joins the end of its waiting list."""
    await rsvps.set_answer(database, session_id, member.user_id, body.answer, now)
    return await queries.get_session_detail(database, member, session_id)


@router.get("/me/sessions")
async def list_going_sessions(
    database: Database, viewer_id: ViewerId, now: Now
) -> list[GoingSession]:
    """The next 50 sessions, across teams, in which the viewer has a confirmed place."""
    return await queries.list_going_sessions(database, viewer_id, now)
