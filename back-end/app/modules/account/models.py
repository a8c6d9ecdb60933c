from uuid import UUID

from sqlmodel import BigInteger, Field, SQLModel


class Account(SQLModel, table=True):
    __tablename__ = "accounts"

    id: UUID = Field(primary_key=True)
    email_hash: str = Field(unique=True)
    revision: int = Field(sa_type=BigInteger)
    data_deleted_revision: int = Field(default=0, sa_type=BigInteger)


class DeletedAccount(SQLModel, table=True):
    """Lets the tokens of a deleted account get 410, which tells a device to remove its journal."""

    __tablename__ = "deleted_accounts"

    id: UUID = Field(primary_key=True)
