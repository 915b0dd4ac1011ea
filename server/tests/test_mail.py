"""The real SMTP client against a loopback server, and the outbox that feeds it."""

import asyncio
import re
from uuid import uuid4

import pytest

from app.config import SmtpSettings
from app.mail.mailer import Mail, MailDeliveryError
from app.mail.outbox import LEASE_DURATION, OutboxDispatcher
from app.mail.smtp import SmtpMailer
from tests.support.servers import reserve_port, wait_until
from tests.support.smtp_server import PASSWORD, USERNAME, run_smtp_server, write_certificate

EMAIL = "sam@example.com"
MAIL = Mail(uuid4(), EMAIL, "Subject", "Zoë's game\n.\nRCPT TO:<other@example.com>\n")


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    return write_certificate(tmp_path_factory.mktemp("tls") / "server.pem")


@pytest.fixture
def smtp_server(certificate_path):
    with run_smtp_server(certificate_path, "starttls") as server:
        yield server


@pytest.fixture
def create_mailer(certificate_path):
    def create(address, **overrides):
        fields = {"ca_file": certificate_path, "username": USERNAME, "password": PASSWORD}
        sender = "Mezzala <hello@example.com>"
        host, port = address
        return SmtpMailer(SmtpSettings(host=host, port=port, sender=sender, **fields | overrides))

    return create


async def dispatch_mail(harness, mailer):
    await OutboxDispatcher(harness.resources.session_factory, mailer, harness.clock).send_due_mail()


async def queue_code(harness, email=EMAIL):
    await harness.create_client().call("POST", "/auth/email/request", {"email": email})


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_mail_arrives_unchanged_over_tls(certificate_path, create_mailer, security):
    with run_smtp_server(certificate_path, security) as server:
        await create_mailer(server.server_address, security=security).send_mail(MAIL)

    [message] = server.messages
    assert server.recipients == [EMAIL]
    assert (message["From"], message["To"]) == ("Mezzala <hello@example.com>", EMAIL)
    assert message.get_content().splitlines() == MAIL.body.splitlines()


async def test_code_from_the_smtp_server_signs_in(harness, smtp_server, create_mailer):
    await queue_code(harness)
    await dispatch_mail(harness, create_mailer(smtp_server.server_address))

    code = re.search(r"\d{6}", smtp_server.messages[0].get_content()).group()
    assert (await harness.send_code(EMAIL, code)).status_code == 200


@pytest.mark.parametrize("overrides", [{"ca_file": None}, {"password": "wrong"}])
async def test_untrusted_certificate_or_wrong_password_fails(smtp_server, create_mailer, overrides):
    with pytest.raises(MailDeliveryError):
        await create_mailer(smtp_server.server_address, **overrides).send_mail(MAIL)

    assert smtp_server.messages == []


async def test_server_without_tls_gets_no_mail(certificate_path, create_mailer):
    with run_smtp_server(certificate_path, "none") as server, pytest.raises(MailDeliveryError):
        await create_mailer(server.server_address).send_mail(MAIL)

    assert server.recipients == []


@pytest.mark.parametrize(("reply", "expected_count"), [("450 busy", 1), ("550 unknown", 0)])
async def test_only_a_temporary_refusal_is_retried(
    harness, smtp_server, create_mailer, reply, expected_count
):
    mailer = create_mailer(smtp_server.server_address)
    await queue_code(harness)
    smtp_server.recipient_reply = reply
    await dispatch_mail(harness, mailer)

    smtp_server.recipient_reply = "250 ok"
    harness.clock.advance_time(seconds=5)
    await dispatch_mail(harness, mailer)

    assert len(smtp_server.messages) == expected_count


async def test_concurrent_cancellations_mail_once_after_an_outage(
    harness, smtp_server, create_mailer
):
    team, admin, players = await harness.create_squad(3)
    session = await admin.create_session(team)
    for player, answer in zip(players, ["going", "maybe", "no"], strict=True):
        await player.set_answer(session, answer)

    await asyncio.gather(*(admin.cancel_session(session) for _ in range(4)))
    with reserve_port() as closed_port:
        await dispatch_mail(harness, create_mailer(closed_port.getsockname()))
    mailer = create_mailer(smtp_server.server_address)
    for _ in range(2):
        harness.clock.advance_time(minutes=10)
        await asyncio.gather(*(dispatch_mail(harness, mailer) for _ in range(3)))

    assert sorted(smtp_server.recipients) == sorted(player.email for player in players[:2])
    assert len(await admin.list_items(team, "feed")) == 1
    assert [len(await player.list_notices("sessionCancelled")) for player in players] == [1, 1, 0]


async def test_retry_delay_doubles(harness):
    await queue_code(harness)
    harness.mailbox.is_down = True
    delays_sec = []
    for _ in range(3):
        await harness.deliver_mail()
        [(next_attempt_at,)] = await harness.fetch_rows("SELECT next_attempt_at FROM outbox_mail")
        delays_sec.append((next_attempt_at - harness.clock.now).total_seconds())
        harness.clock.now = next_attempt_at

    assert delays_sec == [5, 10, 20]


async def test_expired_code_is_not_mailed(harness):
    await queue_code(harness)
    harness.clock.advance_time(minutes=10)

    assert await harness.deliver_mail() == []


async def test_mail_of_a_crashed_worker_is_sent_after_its_lease(harness):
    class CrashingMailer:
        async def send_mail(self, _mail):
            raise MemoryError

    await queue_code(harness)
    with pytest.raises(MemoryError):
        await dispatch_mail(harness, CrashingMailer())
    assert await harness.deliver_mail() == []

    harness.clock.now += LEASE_DURATION
    assert len(await harness.deliver_mail()) == 1


async def test_scheduler_sends_queued_mail(harness):
    async def check_mailbox():
        return harness.mailbox.messages

    await queue_code(harness)
    async with harness.run_app(
        settings=harness.settings.model_copy(update={"run_periodic_jobs": True})
    ):
        await wait_until(check_mailbox)

    assert harness.mailbox.messages[0].to == EMAIL
