"""Request dependencies that every domain shares."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.identity import IdentityVerifier
from app.clock import Clock
from app.config import Settings
from app.database import SessionFactory
from app.live.hub import LiveHub
from app.mail.outbox import OutboxDispatcher


@dataclass(frozen=True)
class Resources:
    """The objects that live as long as the process."""

    settings: Settings
    clock: Clock
    session_factory: SessionFactory
    identity_verifier: IdentityVerifier
    outbox_dispatcher: OutboxDispatcher
    live_hub: LiveHub


def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def _run_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    async with get_resources(request).session_factory() as database:
        yield database
        await database.commit()


async def _get_settings(request: Request) -> Settings:
    return get_resources(request).settings


async def _get_current_time(request: Request) -> datetime:
    return get_resources(request).clock()


async def _get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


# The function scope commits before the response is sent.
Database = Annotated[AsyncSession, Depends(_run_transaction, scope="function")]
AppSettings = Annotated[Settings, Depends(_get_settings)]
Now = Annotated[datetime, Depends(_get_current_time)]
ClientAddress = Annotated[str, Depends(_get_client_address)]

AnnouncementId = Annotated[UUID, Path(alias="announcementId")]
MatchId = Annotated[UUID, Path(alias="matchId")]
NoticeId = Annotated[UUID, Path(alias="noticeId")]
ScoreboardId = Annotated[UUID, Path(alias="scoreboardId")]
SessionId = Annotated[UUID, Path(alias="sessionId")]
TeamId = Annotated[UUID, Path(alias="teamId")]
UserId = Annotated[UUID, Path(alias="userId")]
