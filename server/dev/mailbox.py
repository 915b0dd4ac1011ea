import re

from app.clock import Clock
from app.mail.mailer import Mail
from app.schemas import ApiSchema, Instant

_SIGN_IN_CODE = re.compile(r"^\d{6}\b")


class ReceivedMail(ApiSchema):
    to: str
    subject: str
    body: str
    code: str | None
    sent_at: Instant


class Mailbox:
    """A Mailer that keeps the mail in memory."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.messages: list[ReceivedMail] = []

    async def send_mail(self, mail: Mail) -> None:
        code_match = _SIGN_IN_CODE.match(mail.subject)
        self.messages.append(
            ReceivedMail(
                to=mail.recipient,
                subject=mail.subject,
                body=mail.body,
                code=code_match and code_match.group(),
                sent_at=self._clock(),
            )
        )
