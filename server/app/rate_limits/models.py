from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from app.database import TableModel


class RateLimitEvent(TableModel, table=True):
    __tablename__ = "rate_limit_event"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # A keyed hash, so that the table holds no email address or client address.
    counter_key: str = Field(index=True)
    occurred_at: datetime
    expires_at: datetime
