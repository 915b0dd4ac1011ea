"""Seeded random activity of a few players in overlapping teams."""

from datetime import timedelta
from itertools import count
from random import Random
from uuid import UUID

from tests.support.clock import START_TIME
from tests.support.payloads import build_figures, build_match, build_session, create_id

_ACTION_WEIGHTS = {
    "upload_match": 10,
    "edit_match": 7,
    "delete_match": 2,
    "join_team": 3,
    "leave_team": 1,
    "remove_member": 1,
    "promote_member": 1,
    "create_team": 0.3,
    "delete_team": 0.2,
    "post_announcement": 1,
    "answer_session": 2,
}


class RandomActions:
    """Each action returns its response, which may be a refusal."""

    def __init__(self, seed):
        self.random = Random(seed)
        self.players = []
        self._teams = []
        self._team_numbers = count()
        self._matches = []
        self._session_ids = []

    async def set_up(self, harness, player_count):
        self.players = [await harness.create_player() for _ in range(player_count)]
        for _ in range(3):
            await self.create_team()
        for _ in range(3 * player_count):
            await self.join_team()

    async def run_action(self):
        [name] = self.random.choices(list(_ACTION_WEIGHTS), list(_ACTION_WEIGHTS.values()))
        response = await getattr(self, name)()
        assert response.status_code < 500, f"{name}: {response.text}"

    def _choose_player(self):
        return self.random.choice(self.players)

    def _generate_figures(self):
        """Starts lie on a 5-minute grid, so that links often sit exactly on their limits."""
        choose = self.random.choice
        age = timedelta(days=choose([1, 1, 28, 30]), minutes=5 * self.random.randrange(22))
        minutes = choose([4, 5, 10, 20, 30, 60, 60, 90])
        return build_figures(
            START_TIME - age,
            minutes,
            choose([None, 50, 61, 61, 62, 70, 85, 99]),
            distanceM=minutes * choose([90, 100, 110, 120, 250, 251]),
            topSpeedKmh=choose([24.0, 28.45, 28.5, 31.2]),
            indoorScore=choose([None, 55, 61, 70]),
        )

    async def upload_match(self):
        player = self._choose_player()
        match = build_match(
            self._generate_figures(),
            id=str(UUID(int=self.random.getrandbits(128))),
            indoor=self.random.random() < 0.15,
            visibility="team" if self.random.random() < 0.85 else "private",
        )
        self._matches.append((player, match["id"]))
        return await player.send_upload(match)

    async def edit_match(self):
        if not self._matches:
            return await self.upload_match()
        player, match_id = self.random.choice(self._matches)
        candidates = {
            "visibility": self.random.choice(["team", "team", "private"]),
            "indoor": self.random.random() < 0.4,
            "figures": self._generate_figures(),
            "title": "Edited",
        }
        changes = dict(self.random.sample(list(candidates.items()), self.random.randint(1, 2)))
        body = {"baseRevision": self.random.choice([0, 1000, 1000]), **changes}
        return await player.send("PATCH", f"/matches/{match_id}", body)

    async def delete_match(self):
        if not self._matches:
            return await self.upload_match()
        player, match_id = self._matches.pop(self.random.randrange(len(self._matches)))
        return await player.send("DELETE", f"/matches/{match_id}")

    async def create_team(self):
        creator, team_id = self._choose_player(), create_id()
        self._teams.append((creator, f"/teams/{team_id}"))
        body = {"id": team_id, "name": f"Team {next(self._team_numbers)}"}
        await creator.send("POST", "/teams", body)
        session = build_session(START_TIME + timedelta(days=365), playerLimit=2)
        self._session_ids.append(session["id"])
        return await creator.send("POST", f"/teams/{team_id}/sessions", session)

    async def delete_team(self):
        creator, path = self.random.choice(self._teams)
        return await creator.send("DELETE", path)

    async def join_team(self):
        player, (creator, path) = self._choose_player(), self.random.choice(self._teams)
        response = await creator.send("GET", path)
        code = response.json().get("joinCode")
        return await player.send_join(code) if code else response

    async def leave_team(self):
        _, path = self.random.choice(self._teams)
        return await self._choose_player().send("POST", f"{path}/leave")

    async def remove_member(self):
        creator, path = self.random.choice(self._teams)
        return await creator.send("DELETE", f"{path}/members/{self._choose_player().id}")

    async def promote_member(self):
        creator, path = self.random.choice(self._teams)
        body = {"role": "admin"}
        return await creator.send("PATCH", f"{path}/members/{self._choose_player().id}", body)

    async def post_announcement(self):
        creator, path = self.random.choice(self._teams)
        return await creator.send(
            "POST", f"{path}/announcements", {"id": create_id(), "body": "Hi"}
        )

    async def answer_session(self):
        path = f"/sessions/{self.random.choice(self._session_ids)}/rsvp"
        body = {"answer": self.random.choice(["going", "going", "no"])}
        return await self._choose_player().send("PUT", path, body)
