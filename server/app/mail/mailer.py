from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class Mail:
    # The same for every delivery attempt.
    id: UUID
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The message is logged, so it must not contain an address or any of the mail's text."""

    def __init__(self, reason: str, *, is_permanent: bool = False) -> None:
        super().__init__(reason)
        self.is_permanent = is_permanent


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raises MailDeliveryError unless the mail was accepted."""
