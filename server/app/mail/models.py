from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from app.database import TableModel


class OutboxMail(TableModel, table=True):
    """Written in the transaction of its cause, and deleted once the SMTP server accepts it."""

    __tablename__ = "outbox_mail"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    recipient: str = Field(index=True)
    subject: str
    body: str
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)
    expires_at: datetime
