"""The demo's people and games. All of it is invented, and the same for the same date."""

from datetime import UTC, datetime, time, timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID, uuid5

from app.accounts.schemas import Gender
from app.matches.schemas import (
    MatchFigures,
    MatchSource,
    MatchUpload,
    MinuteStatColumns,
    Sport,
    Visibility,
)

SEASON_LENGTH = timedelta(weeks=16)

_ID_NAMESPACE = UUID("0c6f3a52-8d1e-4b7a-9c45-2f6e1d7b8a90")


class DemoPlayer(NamedTuple):
    display_name: str
    gender: Gender
    # The player's typical energy score.
    base_score: int


class WeeklyGame(NamedTuple):
    title: str
    location: str
    weekday: int
    start_time: time
    duration_min: int
    sport: Sport
    player_limit: int | None


class Game(NamedTuple):
    series: WeeklyGame
    starts_at: datetime


TEAM_NAME = "Canal Street FC"
ADMIN = DemoPlayer("Robin Hale", Gender.MALE, 74)
PLAYER = DemoPlayer("Priya Nair", Gender.FEMALE, 72)
TEAMMATES = [
    DemoPlayer("Kofi Mensah", Gender.MALE, 83),
    DemoPlayer("Elena Petrova", Gender.FEMALE, 79),
    DemoPlayer("Diego Salas", Gender.MALE, 76),
    DemoPlayer("Maximiliana Featherstonehaugh", Gender.FEMALE, 72),
    DemoPlayer("Yusuf Demir", Gender.MALE, 71),
    DemoPlayer("Aoife Byrne", Gender.FEMALE, 68),
    DemoPlayer("Jun Tanaka", Gender.MALE, 66),
    DemoPlayer("Zoë Lindqvist", Gender.FEMALE, 64),
    DemoPlayer("Olly", Gender.MALE, 61),
    DemoPlayer("Marta Kowalska", Gender.FEMALE, 58),
    DemoPlayer("Ben Achterberg", Gender.MALE, 55),
    DemoPlayer("Theo Marsh", Gender.MALE, 47),
]
RIVAL_BASE_SCORES = {
    "Harbour Athletic": 76,
    "Northgate Wanderers": 71,
    "Old Brewery Social & Athletic Club 1994": 64,
    "Parkside Casuals": 60,
    "Inter Mittent": 56,
    "Sunday Legs": 51,
}

FIVE_A_SIDE = WeeklyGame(
    "Five-a-side", "Dock Road cages, pitch 3", 1, time(19), 60, Sport.FOOTBALL, 10
)
LEAGUE_MATCH = WeeklyGame("League match", "Victoria Fields", 5, time(15), 90, Sport.FOOTBALL, None)

ANNOUNCEMENTS = [
    (timedelta(days=24), "Subs are due by the end of the month. Same as last term, thanks all."),
    (timedelta(days=12), "New bibs have arrived. Whoever wins on Tuesday washes them."),
    (
        timedelta(days=5),
        "Great shift on Saturday, everyone.\n\nThe car park at Victoria Fields is being "
        "resurfaced, so use the one by the library and allow ten minutes for the walk.",
    ),
    (timedelta(hours=3), "Please answer for Saturday by Thursday night so I can send the team in."),
]


def derive_id(*parts: object) -> UUID:
    return uuid5(_ID_NAMESPACE, "/".join(map(str, parts)))


def get_next_start(series: WeeklyGame, after: datetime) -> datetime:
    date = after.date() + timedelta(days=(series.weekday - after.weekday()) % 7)
    starts_at = datetime.combine(date, series.start_time, UTC)
    return starts_at if starts_at > after else starts_at + timedelta(weeks=1)


def list_finished_games(season_start: datetime) -> list[Game]:
    """Oldest first."""
    games = [
        Game(series, get_next_start(series, season_start) + timedelta(weeks=week_index))
        for series in (FIVE_A_SIDE, LEAGUE_MATCH)
        for week_index in range(SEASON_LENGTH.days // 7)
    ]
    latest_start = season_start + SEASON_LENGTH - timedelta(hours=2)
    return sorted(
        (game for game in games if game.starts_at <= latest_start), key=lambda game: game.starts_at
    )


def generate_match(player: DemoPlayer, game: Game) -> MatchUpload:
    """Plausible totals, which is all that teammates see. There is no recording behind them."""
    match_id = derive_id(player.display_name, game.starts_at)
    random = Random(match_id.int)
    score = max(20, min(round(random.gauss(player.base_score, 4)), 97))
    effort = score / 100
    duration_sec = game.series.duration_min * 60 + random.randint(-150, 200)
    minute_count = duration_sec / 60
    started_at = game.starts_at + timedelta(seconds=random.randint(-120, 240))
    base_speed_kmh = 22 if player.gender is Gender.MALE else 18.5
    avg_hr = round(125 + 40 * effort)
    return MatchUpload(
        id=match_id,
        source=MatchSource.WATCH,
        utc_offset_min=0,
        location_granted=True,
        health_granted=True,
        sport=game.series.sport,
        title=None,
        indoor=False,
        visibility=Visibility.TEAM,
        rotate_second_half=True,
        pitch_adjustment=None,
        figures=MatchFigures(
            algorithm_version=1,
            gender=player.gender,
            trim=None,
            started_at=started_at,
            ended_at=started_at + timedelta(seconds=duration_sec),
            duration_sec=duration_sec,
            distance_m=round(minute_count * (35 + 100 * effort + random.uniform(-5, 5)), 1),
            top_speed_kmh=round(base_speed_kmh + 10 * effort + random.uniform(-1.5, 1.5), 1),
            hsr_count=round(minute_count * effort * 0.6),
            hsr_distance_m=round(minute_count * effort * 10, 1),
            sprint_count=round(minute_count * effort**2 * random.uniform(0.2, 0.3)),
            accel_count=round(minute_count * effort * 0.7),
            decel_count=round(minute_count * effort * 0.8),
            direction_changes=round(minute_count * effort * 3),
            avg_hr=avg_hr,
            max_hr=avg_hr + random.randint(22, 32),
            active_kcal=round(minute_count * (6 + 7 * effort)),
            outdoor_score=score,
            indoor_score=round(avg_hr / 190 / 1.3 * 100),
            speed_estimated=False,
            indoor_reason=None,
            minute_stats=MinuteStatColumns(distance_m=[], hsr_m=[], sprints=[], agility=[]),
        ),
    )
