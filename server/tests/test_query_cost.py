"""The work of a request, counted in statements and rows, does not depend on the amount of data."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import text

from app.database import execute_sql
from app.matches.schemas import MatchUpload
from app.matches.service import create_match
from tests.support.operations import OPERATIONS, create_scenario
from tests.support.payloads import KICK_OFF, RECORDING, build_figures, build_match

# Each count includes the statement that authenticates the request.
EXPECTED_STATEMENT_COUNTS = {
    "getAccount": 2,
    "listMatchChanges": 4,
    "downloadRecording": 2,
    "listTeams": 2,
    "getTeam": 3,
    "listMembers": 3,
    "listFeedEntries": 3,
    "listSessions": 3,
    "getSession": 5,
    "listGoingSessions": 2,
    "listNotices": 2,
    "listScoreboards": 3,
    "getScoreboard": 5,
    "listMatchScoreboards": 2,
    "getPlayerRanking": 2,
    "getTeamRanking": 3,
}

_COUNT_READ_ROWS = text(
    "SELECT sum(seq_tup_read + coalesce(idx_tup_fetch, 0)) FROM pg_stat_xact_user_tables"
)


async def count_read_statements(harness, scenario):
    counts = {}
    for operation in OPERATIONS.values():
        if operation.method == "GET" and operation.is_authenticated:
            with harness.record_statements() as statements:
                response = await scenario.send_operation(scenario.owner, operation)
            assert response.is_success
            counts[operation.id] = len(statements)
    return counts


async def add_history(members, game_count):
    for day_count in range(1, game_count + 1):
        for member in members:
            await member.upload_match(build_figures(KICK_OFF - timedelta(days=day_count)))


async def count_rows_read_by_upload(harness, player, start):
    upload = MatchUpload.model_validate(build_match(build_figures(start)))
    async with harness.resources.session_factory() as database:
        # On tables this small the planner would prefer sequential scans to any index.
        await execute_sql(database, text("SET LOCAL enable_seqscan = off"))
        await execute_sql(database, text("DISCARD PLANS"))
        before = (await execute_sql(database, _COUNT_READ_ROWS)).scalar_one()
        await create_match(database, UUID(player.id), upload, RECORDING, harness.clock())
        return (await execute_sql(database, _COUNT_READ_ROWS)).scalar_one() - before


async def test_reads_have_a_fixed_number_of_statements(harness):
    scenario = await create_scenario(harness)
    assert await count_read_statements(harness, scenario) == EXPECTED_STATEMENT_COUNTS

    await add_history([scenario.owner, scenario.admin, scenario.teammate], 4)
    await scenario.owner.join_team(await scenario.admin.create_team())
    await scenario.admin.create_session(scenario.team, occurrenceCount=8)
    for session in await scenario.owner.list_items(scenario.team, "sessions"):
        await scenario.owner.set_answer(session, "going")
        await scenario.admin.post_announcement(scenario.team)

    assert await count_read_statements(harness, scenario) == EXPECTED_STATEMENT_COUNTS


async def test_upload_has_as_many_statements_for_three_teams_as_for_one(harness):
    _, creator, [player] = await harness.create_squad()
    counts = []
    for day_count in range(3):
        figures = build_figures(KICK_OFF - timedelta(days=day_count))
        await creator.upload_match(figures)
        with harness.record_statements() as statements:
            await player.upload_match(figures)
        counts.append(len(statements))
        await player.join_team(await creator.create_team())

    assert counts == counts[:1] * 3


async def test_upload_reads_no_more_rows_when_the_team_has_a_history(harness):
    _, creator, players = await harness.create_squad(2)
    await add_history([creator, *players], 1)
    for player in players:
        await player.upload_match()
    rows_without_history = await count_rows_read_by_upload(harness, creator, KICK_OFF)

    await add_history([creator, *players], 30)
    await harness.fetch_rows("ANALYZE")

    assert await count_rows_read_by_upload(harness, creator, KICK_OFF) <= rows_without_history + 5
