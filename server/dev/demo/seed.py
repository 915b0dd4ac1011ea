"""Writes the demo teams through the application's own services."""

from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from sqlmodel import col, delete, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import AccountRecord
from app.accounts.schemas import Gender
from app.accounts.service import get_or_create_account
from app.database import acquire_named_lock
from app.feed.schemas import AnnouncementCreation
from app.feed.service import create_announcement
from app.matches.models import MatchRecord
from app.matches.rows import extract_columns
from app.notices.models import PendingNotice
from app.rankings.stats import rebuild_player_stats
from app.schedule.models import Rsvp, SessionRecord
from app.schedule.schemas import Answer, OccurrenceScope, SessionCreation
from app.schedule.service import cancel_sessions, create_sessions
from app.teams.access import TeamAccess, resolve_access
from app.teams.members import add_member, change_role
from app.teams.models import TeamRecord
from app.teams.schemas import Role, TeamCreation
from app.teams.service import create_team
from dev.demo import season
from dev.demo.season import DemoPlayer, Game, WeeklyGame, derive_id

TEAM_ID = derive_id(season.TEAM_NAME)
LOGIN_EMAILS = {season.ADMIN: "robin@example.com", season.PLAYER: "priya@example.com"}

_SCHEDULED_WEEK_COUNT = 22
_RIVAL_PLAYER_COUNT = 5
_RIVAL_GAME_COUNT = 10


async def seed_demo_data(database: AsyncSession, now: datetime) -> datetime:
    """Add whatever is missing, and return the start of the demo season."""
    await acquire_named_lock(database, "demo_data")
    if team := await database.get(TeamRecord, TEAM_ID):
        return team.created_at
    season_start = now - season.SEASON_LENGTH
    games = season.list_finished_games(season_start)
    await _seed_own_team(database, games, season_start, now)
    for name, base_score in season.RIVAL_BASE_SCORES.items():
        if await database.get(TeamRecord, derive_id(name)) is None:
            players = [
                DemoPlayer(f"{name[:20]} {number}", Gender.MALE, base_score + number - 3)
                for number in range(1, _RIVAL_PLAYER_COUNT + 1)
            ]
            user_ids = await _seed_players(database, players, games[-_RIVAL_GAME_COUNT:], now)
            await _seed_team(database, name, user_ids, season_start)
    return season_start


async def get_login_account(
    database: AsyncSession, player: DemoPlayer, now: datetime
) -> AccountRecord:
    account = await get_or_create_account(database, LOGIN_EMAILS[player], now)
    if account.display_name is None:
        account.display_name, account.gender = player.display_name, player.gender
        await database.flush()
    return account


async def _seed_own_team(
    database: AsyncSession, games: list[Game], season_start: datetime, now: datetime
) -> None:
    login_ids = [(await get_login_account(database, player, now)).id for player in LOGIN_EMAILS]
    teammate_ids = await _seed_players(database, season.TEAMMATES, games, now)
    await _seed_team(database, season.TEAM_NAME, login_ids + teammate_ids, season_start)
    await change_role(database, TEAM_ID, teammate_ids[1], Role.ADMIN)
    admin = await resolve_access(database, login_ids[0], TEAM_ID)

    for series in (season.FIVE_A_SIDE, season.LEAGUE_MATCH):
        await _seed_series(database, admin, series, season_start)
    await _seed_answers(database, teammate_ids, now)
    for age, body in season.ANNOUNCEMENTS:
        creation = AnnouncementCreation(id=derive_id(body), body=body)
        await create_announcement(database, admin, creation, now - age)

    # The test logins start without a backlog of notifications.
    await database.exec(delete(PendingNotice).where(col(PendingNotice.team_id) == TEAM_ID))


async def _seed_players(
    database: AsyncSession, players: list[DemoPlayer], games: list[Game], now: datetime
) -> list[UUID]:
    """These accounts have no email address, so nobody can sign in and miss their recordings."""
    user_ids = [derive_id(player.display_name) for player in players]
    for user_id, player in zip(user_ids, players, strict=True):
        if await database.get(AccountRecord, user_id):
            continue
        database.add(
            AccountRecord(
                id=user_id,
                email=None,
                display_name=player.display_name,
                gender=player.gender,
                created_at=now,
            )
        )
        await database.flush()
        random = Random(user_id.int)
        rows = [
            extract_columns(season.generate_match(player, game))
            | {"owner_id": user_id, "revision": 0}
            for game in games
            if random.random() < 0.7
        ]
        connection = await database.connection()
        await connection.execute(insert(MatchRecord), rows)
    await rebuild_player_stats(database, user_ids, now)
    return user_ids


async def _seed_team(
    database: AsyncSession, name: str, user_ids: list[UUID], created_at: datetime
) -> None:
    team_id = derive_id(name)
    await create_team(database, user_ids[0], TeamCreation(id=team_id, name=name), created_at)
    for index, user_id in enumerate(user_ids[1:], start=1):
        await add_member(database, team_id, user_id, created_at + timedelta(minutes=index))


async def _seed_series(
    database: AsyncSession, admin: TeamAccess, series: WeeklyGame, season_start: datetime
) -> None:
    creation = SessionCreation(
        id=derive_id(series.title),
        title=series.title,
        location=series.location,
        starts_at=season.get_next_start(series, season_start),
        time_zone="UTC",
        player_limit=series.player_limit,
        occurrence_count=_SCHEDULED_WEEK_COUNT,
    )
    await create_sessions(database, admin, creation, season_start)


async def _seed_answers(database: AsyncSession, teammate_ids: list[UUID], now: datetime) -> None:
    """The next five-a-side is full and has a waiting list. The fourth next session is cancelled."""
    result = await database.exec(
        select(SessionRecord)
        .where(SessionRecord.team_id == TEAM_ID, SessionRecord.starts_at < now + timedelta(weeks=2))
        .order_by(col(SessionRecord.starts_at))
    )
    sessions = result.all()
    upcoming = [session for session in sessions if session.starts_at > now]
    full_session = next(session for session in upcoming if session.player_limit)
    random = Random(TEAM_ID.int)
    for session in sessions:
        answers = [Answer.GOING] * random.randint(6, 8) + [Answer.MAYBE] * 2 + [Answer.NO]
        if session is full_session:
            answers = [Answer.GOING] * len(teammate_ids)
        user_ids = random.sample(teammate_ids, len(answers))
        database.add_all(
            Rsvp(
                session_id=session.id,
                user_id=user_id,
                answer=answer,
                sequence_number=index,
                is_waiting=session is full_session and index >= (session.player_limit or 0),
                updated_at=min(session.starts_at, now),
            )
            for index, (user_id, answer) in enumerate(zip(user_ids, answers, strict=True))
        )
    await cancel_sessions(
        database, upcoming[-1].id, OccurrenceScope.SINGLE, now - timedelta(days=1)
    )
