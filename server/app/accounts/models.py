from datetime import datetime
from uuid import UUID

from sqlmodel import BigInteger, Field

from app.accounts.schemas import Gender
from app.database import TableModel, create_enum_type


class AccountRecord(TableModel, table=True):
    __tablename__ = "account"

    id: UUID = Field(primary_key=True)
    email: str | None = Field(unique=True)
    display_name: str | None = None
    gender: Gender | None = Field(default=None, sa_type=create_enum_type(Gender))
    # The latest revision of the account's change feed.
    revision: int = Field(default=0, sa_type=BigInteger)
    created_at: datetime
