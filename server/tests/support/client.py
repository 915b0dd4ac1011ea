"""A user of the HTTP API. The methods named after actions fail the test on an error response."""

import json

import httpx

from tests.support.payloads import RECORDING, build_match, build_session, create_id


def parse_success(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def get_error(response):
    return response.status_code, response.json()["code"]


class Client:
    def __init__(self, app, address):
        self._transport = httpx.ASGITransport(app, client=(address, 50_000))
        self.token = None
        self.id = None
        self.email = None

    async def send(self, method, path, body=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        headers |= options.pop("headers", {})
        async with httpx.AsyncClient(
            transport=self._transport, base_url="http://localhost"
        ) as http:
            return await http.request(method, path, json=body, headers=headers, **options)

    async def call(self, method, path, body=None):
        return parse_success(await self.send(method, path, body))

    async def get(self, path, **parameters):
        return parse_success(await self.send("GET", path, params=parameters))

    async def send_upload(self, match, recording=RECORDING):
        return await self.send(
            "POST", "/matches", data={"match": json.dumps(match)}, files={"recording": recording}
        )

    async def upload_match(self, figures=None, **overrides):
        return parse_success(await self.send_upload(build_match(figures, **overrides)))

    async def edit_match(self, match, **changes):
        body = {"baseRevision": match["revision"], **changes}
        return await self.call("PATCH", f"/matches/{match['id']}", body)

    async def delete_match(self, match):
        await self.call("DELETE", f"/matches/{match['id']}")

    async def create_team(self, name="Rovers"):
        return await self.call("POST", "/teams", {"id": create_id(), "name": name})

    async def send_join(self, code):
        return await self.send("POST", "/teams/join", {"code": code})

    async def join_team(self, team):
        return parse_success(await self.send_join(team["joinCode"]))

    async def leave_team(self, team):
        await self.call("POST", f"/teams/{team['id']}/leave")

    async def set_role(self, team, member, role):
        await self.call("PATCH", f"/teams/{team['id']}/members/{member.id}", {"role": role})

    async def remove_member(self, team, member):
        await self.call("DELETE", f"/teams/{team['id']}/members/{member.id}")

    async def post_announcement(self, team, body="Bring bibs"):
        path = f"/teams/{team['id']}/announcements"
        return await self.call("POST", path, {"id": create_id(), "body": body})

    async def create_session(self, team, **fields):
        return await self.call("POST", f"/teams/{team['id']}/sessions", build_session(**fields))

    async def edit_session(self, session, **fields):
        return await self.call("PUT", f"/sessions/{session['id']}", build_session(**fields))

    async def cancel_session(self, session, scope="single"):
        return await self.call("POST", f"/sessions/{session['id']}/cancel", {"scope": scope})

    async def set_answer(self, session, answer):
        return await self.call("PUT", f"/sessions/{session['id']}/rsvp", {"answer": answer})

    async def list_items(self, team, resource, **parameters):
        return (await self.get(f"/teams/{team['id']}/{resource}", **parameters))["items"]

    async def list_notices(self, kind):
        return [notice for notice in await self.get("/notices") if notice["kind"] == kind]

    async def get_scoreboards(self, team):
        previews = await self.list_items(team, "scoreboards", limit=50)
        return [await self.get(f"/scoreboards/{preview['id']}") for preview in previews]
