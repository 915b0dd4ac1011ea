"""One-click test logins. Their own matches are uploaded by the preview, one per fixture."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.schemas import AccountProfile
from app.auth.sessions import start_session
from app.config import Settings
from app.matches.schemas import Sport
from app.schemas import ApiSchema, Instant
from app.teams.members import add_member, change_role
from app.teams.models import TeamRecord
from app.teams.schemas import Role
from dev.demo import season
from dev.demo.seed import LOGIN_EMAILS, TEAM_ID, get_login_account, seed_demo_data

_FIXTURE_COUNT = 12


class Fixture(ApiSchema):
    """A game that the demo teammates played. `id` is the id for this login's match."""

    id: UUID
    started_at: Instant
    duration_min: int
    sport: Sport


class DemoLogin(AccountProfile):
    account_id: UUID
    email: str
    token: str
    fixtures: list[Fixture]


class DemoLogins(ApiSchema):
    admin: DemoLogin
    player: DemoLogin


async def create_demo_logins(
    database: AsyncSession, settings: Settings, now: datetime
) -> DemoLogins:
    games = season.list_finished_games(await seed_demo_data(database, now))[-_FIXTURE_COUNT:]
    admin = await _create_login(database, settings, season.ADMIN, games, now)
    player = await _create_login(database, settings, season.PLAYER, games, now)
    # Restores the memberships after a login has left the team or deleted its account.
    await database.get(TeamRecord, TEAM_ID, with_for_update={"key_share": True})
    for login in (admin, player):
        await add_member(database, TEAM_ID, login.account_id, now)
    await change_role(database, TEAM_ID, admin.account_id, Role.ADMIN)
    return DemoLogins(admin=admin, player=player)


async def _create_login(
    database: AsyncSession,
    settings: Settings,
    player: season.DemoPlayer,
    games: list[season.Game],
    now: datetime,
) -> DemoLogin:
    account = await get_login_account(database, player, now)
    sign_in = await start_session(database, settings, account, now)
    return DemoLogin(
        **dict(AccountProfile.model_validate(account)),
        account_id=account.id,
        email=LOGIN_EMAILS[player],
        token=sign_in.token,
        fixtures=[
            Fixture(
                id=season.derive_id(account.id, game.starts_at),
                started_at=game.starts_at,
                duration_min=game.series.duration_min,
                sport=game.series.sport,
            )
            for game in games
        ],
    )
