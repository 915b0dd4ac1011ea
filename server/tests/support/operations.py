"""A valid request for every operation of the OpenAPI document, against one populated team."""

from dataclasses import dataclass
from typing import NamedTuple

from app.api import build_openapi_document
from tests.support.client import Client
from tests.support.payloads import build_figures, build_match, build_session, create_id


class Operation(NamedTuple):
    id: str
    method: str
    path: str
    is_authenticated: bool


OPERATIONS = {
    details["operationId"]: Operation(
        details["operationId"], method.upper(), path, "security" in details
    )
    for path, methods in build_openapi_document()["paths"].items()
    for method, details in methods.items()
    if details["operationId"] != "openLiveSocket"
}


def build_body(operation):
    return {
        "requestEmailCode": {"email": "sam@example.com"},
        "verifyEmailCode": {"email": "sam@example.com", "code": "123456"},
        "verifyIdentityToken": {"provider": "apple", "idToken": "a.b.c", "nonce": "nonce"},
        "updateProfile": {"displayName": "Alex", "gender": "female"},
        "uploadMatch": build_match(title="Derby"),
        "editMatch": {"baseRevision": 1, "title": "Edited", "figures": build_figures()},
        "createTeam": {"id": create_id(), "name": "United"},
        "joinTeam": {"code": "123456"},
        "renameTeam": {"name": "United"},
        "changeMemberRole": {"role": "admin"},
        "createAnnouncement": {"id": create_id(), "body": "Bring bibs"},
        "createSession": build_session(),
        "editSession": build_session(title="Edited"),
        "cancelSession": {"scope": "single"},
        "setRsvp": {"answer": "going"},
    }.get(operation.id)


@dataclass
class Scenario:
    team: dict
    creator: Client
    admin: Client
    # The match, the notice and the member in `path_ids` are this player's.
    owner: Client
    teammate: Client
    former_member: Client
    stranger: Client
    path_ids: dict

    def format_path(self, operation):
        return operation.path.format(**self.path_ids)

    async def send_operation(self, client, operation, body=None):
        body = body or build_body(operation)
        if operation.id == "uploadMatch":
            return await client.send_upload(body)
        return await client.send(operation.method, self.format_path(operation), body)


async def create_scenario(harness):
    team, creator, [admin, owner, teammate, former_member] = await harness.create_squad(4)
    for member in (admin, former_member):
        await creator.set_role(team, member, "admin")
    session = await creator.create_session(team)
    announcement = await creator.post_announcement(team)
    *_, match = [await member.upload_match() for member in (creator, admin, former_member, owner)]
    await former_member.leave_team(team)
    stranger = await harness.create_player("Stranger")
    await stranger.create_team("Another team")
    path_ids = {
        "teamId": team["id"],
        "sessionId": session["id"],
        "announcementId": announcement["id"],
        "matchId": match["id"],
        "userId": owner.id,
        "noticeId": (await owner.get("/notices"))[0]["id"],
        "scoreboardId": (await owner.list_items(team, "scoreboards"))[0]["id"],
    }
    return Scenario(team, creator, admin, owner, teammate, former_member, stranger, path_ids)
