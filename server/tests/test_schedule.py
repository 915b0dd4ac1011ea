from datetime import UTC, datetime, timedelta

import pytest

from app.schedule.occurrences import add_weeks
from tests.support.client import get_error
from tests.support.clock import START_TIME, format_instant
from tests.support.payloads import TOMORROW, build_session

# 19:00 in London, five days before daylight saving ends.
TUESDAY_EVENING = datetime(2026, 10, 20, 18, tzinfo=UTC)


async def list_field(viewer, team, field_name, **parameters):
    return [
        session[field_name] for session in await viewer.list_items(team, "sessions", **parameters)
    ]


async def test_weekly_session_keeps_its_local_time_across_daylight_saving(harness):
    team, admin, _ = await harness.create_squad(0)

    await admin.create_session(team, start=TUESDAY_EVENING, occurrenceCount=2)

    assert await list_field(admin, team, "startsAt") == [
        "2026-10-20T18:00:00.000Z",
        "2026-10-27T19:00:00.000Z",
    ]


def test_local_time_that_daylight_saving_skips_moves_forward():
    half_past_one = datetime(2027, 3, 21, 1, 30, tzinfo=UTC)

    assert add_weeks(half_past_one, 1, "Europe/London") == datetime(2027, 3, 28, 1, 30, tzinfo=UTC)


def test_first_occurrence_keeps_its_instant_in_a_repeated_hour():
    second_half_past_one = datetime(2026, 10, 25, 1, 30, tzinfo=UTC)

    assert add_weeks(second_half_past_one, 0, "Europe/London") == second_half_past_one


async def test_retried_creation_gives_one_series_and_one_notice(harness):
    team, admin, [player] = await harness.create_squad()
    body = build_session(occurrenceCount=3)

    for _ in range(2):
        await admin.call("POST", f"/teams/{team['id']}/sessions", body)

    assert len(await player.list_items(team, "sessions")) == 3
    [notice] = await player.get("/notices")
    assert (notice["kind"], notice["occurrenceCount"]) == ("sessionScheduled", 3)


async def test_id_of_another_teams_session_is_refused(harness):
    team, admin, _ = await harness.create_squad(0)
    session = await admin.create_session(team)
    other_team, other_admin, _ = await harness.create_squad(0)

    response = await other_admin.send(
        "POST", f"/teams/{other_team['id']}/sessions", build_session(id=session["id"])
    )

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"start": START_TIME}, "start_in_past"),
        ({"start": START_TIME.replace(year=2199)}, "validation_failed"),
        ({"startsAt": "2026-10-20T19:00:00"}, "validation_failed"),
        ({"timeZone": "Mars/Olympus"}, "validation_failed"),
        ({"timeZone": "../UTC"}, "validation_failed"),
        ({"title": "  "}, "validation_failed"),
        ({"title": "a" * 81}, "validation_failed"),
        ({"location": "a" * 81}, "validation_failed"),
        ({"playerLimit": 0}, "validation_failed"),
        ({"occurrenceCount": 53}, "validation_failed"),
    ],
)
async def test_invalid_session_is_refused(harness, fields, expected_code):
    team, admin, _ = await harness.create_squad(0)

    response = await admin.send("POST", f"/teams/{team['id']}/sessions", build_session(**fields))

    assert get_error(response) == (422, expected_code)


@pytest.mark.parametrize(
    ("scope", "expected_titles"),
    [("single", ["Old", "New", "Old"]), ("following", ["Old", "New", "New"])],
)
async def test_edit_applies_to_its_scope(harness, scope, expected_titles):
    team, admin, _ = await harness.create_squad(0)
    await admin.create_session(team, title="Old", occurrenceCount=3)
    second = (await admin.list_items(team, "sessions"))[1]

    await admin.edit_session(second, title="New", startsAt=second["startsAt"], scope=scope)

    assert await list_field(admin, team, "title") == expected_titles


async def test_following_scope_of_a_single_session_leaves_other_sessions(harness):
    team, admin, _ = await harness.create_squad(0)
    first = await admin.create_session(team)
    await admin.create_session(team, start=TUESDAY_EVENING)

    await admin.cancel_session(first, "following")

    assert await list_field(admin, team, "cancelled") == [True, False]


async def test_moving_a_series_keeps_its_weeks_and_skips_cancelled_ones(harness):
    team, admin, _ = await harness.create_squad(0)
    first = await admin.create_session(team, start=TUESDAY_EVENING, occurrenceCount=3)
    await admin.cancel_session((await admin.list_items(team, "sessions"))[1])

    wednesday = TUESDAY_EVENING + timedelta(days=1, hours=1)
    await admin.edit_session(first, start=wednesday, scope="following")

    assert await list_field(admin, team, "startsAt") == [
        "2026-10-21T19:00:00.000Z",
        "2026-10-27T19:00:00.000Z",
        "2026-11-04T20:00:00.000Z",
    ]


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [({"start": TUESDAY_EVENING}, 1), ({"location": "Dock Road"}, 1), ({"title": "Renamed"}, 0)],
)
async def test_attendee_is_told_of_a_new_time_or_location(harness, fields, expected_count):
    team, admin, [player] = await harness.create_squad()
    session = await admin.create_session(team)
    await player.set_answer(session, "maybe")

    await admin.edit_session(session, **fields)

    assert len(await player.list_notices("sessionRescheduled")) == expected_count
    assert [mail.to for mail in await harness.deliver_mail()] == [player.email] * expected_count


async def test_moved_series_gives_an_attendee_one_mail_with_the_new_details(harness):
    team, admin, [player] = await harness.create_squad()
    first = await admin.create_session(team, occurrenceCount=2)
    for session in await admin.list_items(team, "sessions"):
        await player.set_answer(session, "going")

    await admin.edit_session(first, start=TUESDAY_EVENING, location="Dock Road", scope="following")

    [mail] = await harness.deliver_mail()
    assert "19:00 (Europe/London)\nDock Road\n\nThe following weeks have moved too." in mail.body


async def test_cancellation_writes_a_feed_entry_even_without_answers(harness):
    team, admin, [player] = await harness.create_squad()
    session = await admin.create_session(team, occurrenceCount=3)

    await admin.cancel_session(session, "following")

    [entry] = await player.list_items(team, "feed")
    assert entry == {
        "kind": "cancellation",
        "id": entry["id"],
        "sessionId": session["id"],
        "sessionTitle": "Five-a-side",
        "startsAt": format_instant(TOMORROW),
        "occurrenceCount": 3,
        "createdAt": format_instant(harness.clock.now),
    }
    assert await player.get("/notices") == await harness.deliver_mail() == []


async def test_cancelled_series_gives_an_attendee_one_notice_and_one_mail(harness):
    team, admin, [player] = await harness.create_squad()
    first = await admin.create_session(team, start=TUESDAY_EVENING, occurrenceCount=3)
    later_sessions = (await admin.list_items(team, "sessions"))[1:]
    for session in later_sessions:
        await player.set_answer(session, "going")

    await admin.cancel_session(first, "following")

    [notice] = await player.get("/notices")
    assert (notice["sessionId"], notice["occurrenceCount"]) == (later_sessions[0]["id"], 2)
    [mail] = await harness.deliver_mail()
    assert mail.to == player.email
    assert "Five-a-side\nRovers\nTuesday 27 October 2026, 19:00 (Europe/London)" in mail.body


async def test_started_session_cannot_be_edited_or_cancelled(harness):
    team, admin, _ = await harness.create_squad(0)
    path = f"/sessions/{(await admin.create_session(team))['id']}"
    harness.clock.now = TOMORROW

    responses = [
        await admin.send("PUT", path, build_session(TUESDAY_EVENING)),
        await admin.send("POST", f"{path}/cancel", {"scope": "single"}),
    ]

    assert [get_error(response) for response in responses] == [(409, "session_started")] * 2


@pytest.mark.parametrize(
    ("period", "expected_days"), [("past", [30, 23, 16]), ("upcoming", [6, 13, 20])]
)
async def test_periods_page_away_from_now(harness, period, expected_days):
    team, admin, _ = await harness.create_squad(0)
    await admin.create_session(team, occurrenceCount=6)
    harness.clock.advance_time(days=18)
    path = f"/teams/{team['id']}/sessions"

    first = await admin.get(path, period=period, limit=2)
    second = await admin.get(path, period=period, limit=2, cursor=first["nextCursor"])

    sessions = first["items"] + second["items"]
    assert [datetime.fromisoformat(item["startsAt"]).day for item in sessions] == expected_days
    assert second["nextCursor"] is None


async def test_team_shows_its_next_session_that_is_not_cancelled(harness):
    team, admin, _ = await harness.create_squad(0)
    await admin.cancel_session(await admin.create_session(team))
    session = await admin.create_session(team, start=TUESDAY_EVENING)
    await admin.set_answer(session, "maybe")

    assert (await admin.get("/teams"))[0]["nextSession"] == {
        "id": session["id"],
        "title": "Five-a-side",
        "startsAt": session["startsAt"],
        "viewerAnswer": "maybe",
        "viewerWaitingPosition": None,
    }
