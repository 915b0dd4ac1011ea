"""Publishes live messages with NOTIFY, which delivers them to every process on commit."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import execute_sql
from app.live.schemas import TeamChangedMessage, TeamTopic
from app.schemas import ApiSchema

CHANNEL = "live_events"

_NOTIFY = text("""
    SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload
""")

# The recipients are the members at commit time, so no process needs to track memberships.
_NOTIFY_MEMBERS = text("""
    SELECT pg_notify(
        :channel, json_build_object('recipient_ids', array_agg(user_id), 'message', message)::text
    )
    FROM unnest(CAST(:team_ids AS uuid[]), CAST(:messages AS text[])) AS event (team_id, message)
    JOIN membership USING (team_id)
    GROUP BY message
""")


class Envelope(BaseModel):
    """A NOTIFY payload."""

    recipient_ids: list[UUID]
    # The JSON text for the recipients' sockets. Null makes them validate their sessions again.
    message: str | None


async def _publish_envelopes(database: AsyncSession, envelopes: list[Envelope]) -> None:
    payloads = [envelope.model_dump_json() for envelope in envelopes]
    await execute_sql(database, _NOTIFY, channel=CHANNEL, payloads=payloads)


async def publish_messages(
    database: AsyncSession, messages: Sequence[tuple[UUID, ApiSchema]]
) -> None:
    """Send each message to the account that it is paired with."""
    await _publish_envelopes(
        database,
        [
            Envelope(recipient_ids=[account_id], message=message.model_dump_json())
            for account_id, message in messages
        ],
    )


async def publish_session_revocation(database: AsyncSession, account_id: UUID) -> None:
    await _publish_envelopes(database, [Envelope(recipient_ids=[account_id], message=None)])


async def publish_team_changes(
    database: AsyncSession, topics_by_team: Mapping[UUID, Sequence[TeamTopic]]
) -> None:
    """The caller holds the locks of the teams, so their members cannot change before commit."""
    if not topics_by_team:
        return
    messages = [
        TeamChangedMessage(team_id=team_id, topics=list(topics)).model_dump_json()
        for team_id, topics in topics_by_team.items()
    ]
    await execute_sql(
        database, _NOTIFY_MEMBERS, channel=CHANNEL, team_ids=list(topics_by_team), messages=messages
    )


async def publish_team_change(database: AsyncSession, team_id: UUID, *topics: TeamTopic) -> None:
    await publish_team_changes(database, {team_id: topics})
