"""Messages of the WebSocket at /live."""

from enum import IntEnum, StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import RootModel, StringConstraints

from app.notices.schemas import Notice
from app.schemas import ApiSchema


class CloseCode(IntEnum):
    SERVICE_RESTART = 1012
    UNAUTHORIZED = 4401
    AUTHENTICATION_TIMEOUT = 4408


class TeamTopic(StrEnum):
    TEAM = "team"
    MEMBERS = "members"
    FEED = "feed"
    SCHEDULE = "schedule"
    SCOREBOARDS = "scoreboards"
    RANKINGS = "rankings"


class LiveTicket(ApiSchema):
    ticket: str


class AuthenticateMessage(ApiSchema):
    """The client's first and only message. A rejected ticket closes the socket with code 4401."""

    type: Literal["authenticate"]
    ticket: Annotated[str, StringConstraints(max_length=1024)]


class ReadyMessage(ApiSchema):
    """Authentication succeeded. Earlier events are not replayed, so the client refetches."""

    type: Literal["ready"] = "ready"


class HeartbeatMessage(ApiSchema):
    """Sent after 25 seconds without another message."""

    type: Literal["heartbeat"] = "heartbeat"


class TeamChangedMessage(ApiSchema):
    type: Literal["teamChanged"] = "teamChanged"
    team_id: UUID
    topics: list[TeamTopic]


class TeamRemovedMessage(ApiSchema):
    """The recipient left or was removed from the team, or the team was deleted."""

    type: Literal["teamRemoved"] = "teamRemoved"
    team_id: UUID


class MatchesChangedMessage(ApiSchema):
    """The recipient's own change feed advanced to `revision`."""

    type: Literal["matchesChanged"] = "matchesChanged"
    revision: int


class NoticeMessage(ApiSchema):
    """Sent when the notice is created, and after each `ready` until it is acknowledged."""

    type: Literal["notice"] = "notice"
    notice: Notice


class LiveMessage(
    RootModel[
        ReadyMessage
        | HeartbeatMessage
        | TeamChangedMessage
        | TeamRemovedMessage
        | MatchesChangedMessage
        | NoticeMessage
    ]
):
    """Any message from the server."""
