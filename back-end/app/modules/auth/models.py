from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class SignInCode(SQLModel, table=True):
    __tablename__ = "sign_in_codes"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int
    expires_at: datetime


class AuthSession(SQLModel, table=True):
    __tablename__ = "sessions"

    id: UUID = Field(primary_key=True)
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", index=True)
    expires_at: datetime
