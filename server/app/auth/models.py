from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.auth.schemas import IdentityProvider
from app.database import TableModel, create_enum_type


class AuthSession(TableModel, table=True):
    __tablename__ = "auth_session"

    id: UUID = Field(primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class EmailCode(TableModel, table=True):
    __tablename__ = "email_code"

    email: str = Field(primary_key=True)
    code_hash: str
    failure_count: int
    expires_at: datetime


class SocialIdentity(TableModel, table=True):
    __tablename__ = "social_identity"

    provider: IdentityProvider = Field(primary_key=True, sa_type=create_enum_type(IdentityProvider))
    subject: str = Field(primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)


class UsedNonce(TableModel, table=True):
    """Rejects the replay of an ID token until the token expires."""

    __tablename__ = "used_nonce"

    digest: str = Field(primary_key=True)
    expires_at: datetime
