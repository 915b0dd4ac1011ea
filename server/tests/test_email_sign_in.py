import asyncio

import pytest

from tests.support.client import get_error

EMAIL = "sam@example.com"
INVALID_CODE = (400, "invalid_code")


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def send_request(harness, email, address=None):
    client = harness.create_client(address=address)
    return await client.send("POST", "/auth/email/request", {"email": email})


async def test_code_gives_a_session_for_a_new_account(harness):
    result = await harness.sign_in_by_email(EMAIL)

    client = harness.create_client()
    client.token = result["token"]
    assert await client.get("/me") == {
        "id": result["account"]["id"],
        "email": EMAIL,
        "profile": None,
    }


async def test_known_and_unknown_addresses_get_the_same_empty_response(harness, player):
    responses = [await send_request(harness, email) for email in (player.email, EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(202, b"")] * 2


async def test_address_ignores_case_and_surrounding_spaces(harness):
    first = await harness.sign_in_by_email(EMAIL)
    second = await harness.sign_in_by_email("  Sam@EXAMPLE.com ")

    assert second["account"]["id"] == first["account"]["id"]


@pytest.mark.parametrize(
    "email", ["sam", "sam@example.com\r\nBcc: x@example.com", "=?utf-8?q?x=0d=0a?=@example.com"]
)
async def test_malformed_address_is_refused(harness, email):
    assert get_error(await send_request(harness, email)) == (422, "validation_failed")


async def test_wrong_code_fails(harness):
    code = await harness.request_code(EMAIL)

    assert get_error(await harness.send_code(EMAIL, get_wrong_code(code))) == INVALID_CODE


async def test_code_of_another_address_fails(harness):
    code = await harness.request_code(EMAIL)

    assert get_error(await harness.send_code("other@example.com", code)) == INVALID_CODE


async def test_code_works_once_under_concurrent_requests(harness):
    code = await harness.request_code(EMAIL)

    responses = await asyncio.gather(*(harness.send_code(EMAIL, code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


@pytest.mark.parametrize(("age_sec", "expected_status"), [(599, 200), (600, 400)])
async def test_code_lasts_ten_minutes(harness, age_sec, expected_status):
    code = await harness.request_code(EMAIL)
    harness.clock.advance_time(seconds=age_sec)

    assert (await harness.send_code(EMAIL, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(harness, failure_count, expected_status):
    code = await harness.request_code(EMAIL)
    wrong_code = get_wrong_code(code)
    await asyncio.gather(*(harness.send_code(EMAIL, wrong_code) for _ in range(failure_count)))

    assert (await harness.send_code(EMAIL, code)).status_code == expected_status


async def test_new_code_replaces_the_old_one(harness, monkeypatch):
    codes = iter([111_111, 222_222])
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(codes))
    await harness.request_code(EMAIL)
    await harness.request_code(EMAIL)

    assert get_error(await harness.send_code(EMAIL, "111111")) == INVALID_CODE
    assert (await harness.send_code(EMAIL, "222222")).status_code == 200


async def test_delivered_code_is_not_stored_in_clear_text(harness):
    code = await harness.request_code(EMAIL)

    tables = await harness.dump_tables()
    assert tables["outbox_mail"] == []
    assert code not in tables["email_code"][0]


async def test_requests_are_limited_per_address_and_hour(harness):
    responses = await asyncio.gather(*(send_request(harness, EMAIL) for _ in range(8)))

    refusals = [response for response in responses if response.status_code != 202]
    assert [get_error(response) for response in refusals] == [(429, "rate_limited")] * 3
    assert refusals[0].headers["Retry-After"] == "3600"


async def test_requests_are_limited_per_address_and_day(harness):
    for _ in range(20):
        assert (await send_request(harness, EMAIL)).status_code == 202
        harness.clock.advance_time(minutes=30)

    assert get_error(await send_request(harness, EMAIL)) == (429, "rate_limited")


async def test_requests_are_limited_per_client_address(harness, monkeypatch):
    monkeypatch.setattr(harness.settings, "code_requests_per_ip_per_hour", 2)

    responses = [
        await send_request(harness, f"user{index}@example.com", "192.0.2.1") for index in range(3)
    ]

    assert [response.status_code for response in responses] == [202, 202, 429]


async def test_ipv6_addresses_of_one_network_share_a_limit(harness, monkeypatch):
    monkeypatch.setattr(harness.settings, "code_requests_per_ip_per_hour", 1)
    addresses = ["2001:db8:0:1::1", "2001:db8:0:1::2", "2001:db8:0:2::1"]

    responses = [await send_request(harness, EMAIL, address) for address in addresses]

    assert [response.status_code for response in responses] == [202, 429, 202]


async def test_failures_are_limited_per_client_address(harness, monkeypatch):
    monkeypatch.setattr(harness.settings, "code_failures_per_ip_per_hour", 2)

    responses = [await harness.send_code(EMAIL, "000000", address="192.0.2.1") for _ in range(3)]

    assert [response.status_code for response in responses] == [400, 400, 429]
