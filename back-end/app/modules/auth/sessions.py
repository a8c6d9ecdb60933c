"""Sessions and their bearer tokens. A token has no expiry of its own: its session row has."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import bindparam, col, delete, select, update

from app.modules.account.models import Account, DeletedAccount
from app.modules.auth.models import AuthSession
from app.modules.auth.schemas import SessionResponse
from app.shared.clock import get_current_microseconds, get_current_time
from app.shared.context import AppContext
from app.shared.database import Database
from app.shared.errors import ApiError, ErrorCode
from app.shared.settings import Settings

SESSION_LIFETIME = timedelta(days=180)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"

SELECT_SESSION = (
    select(AuthSession.expires_at, Account.revision)
    .join(Account)
    .where(AuthSession.id == bindparam("session_id"), Account.id == bindparam("account_id"))
)


@dataclass(frozen=True)
class Identity:
    account_id: UUID
    session_id: UUID
    account_revision: int


def build_unauthorized_error() -> ApiError:
    return ApiError(
        ErrorCode.UNAUTHORIZED,
        "The bearer token is missing, invalid, revoked or expired",
        headers={"WWW-Authenticate": "Bearer"},
    )


def build_account_deleted_error() -> ApiError:
    return ApiError(ErrorCode.ACCOUNT_DELETED, "The token's account was deleted")


def encode_token(secret: SecretStr, account_id: UUID, session_id: UUID) -> str:
    claims = {"sub": str(account_id), "sid": str(session_id)}
    return jwt.encode(claims, secret.get_secret_value(), TOKEN_ALGORITHM)


@lru_cache(maxsize=4096)
def decode_token(secret: SecretStr, token: str) -> tuple[UUID, UUID]:
    """Returns the account id and the session id. Revocation is checked by the caller, uncached."""
    try:
        claims = jwt.decode(token, secret.get_secret_value(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise build_unauthorized_error() from error
    return UUID(claims["sub"]), UUID(claims["sid"])


async def create_session(
    connection: AsyncConnection, settings: Settings, email_hash: str
) -> SessionResponse:
    result = await connection.execute(
        insert(Account)
        .values(id=uuid4(), email_hash=email_hash, revision=get_current_microseconds())
        # DO NOTHING would neither return nor lock an existing account.
        .on_conflict_do_update(index_elements=["email_hash"], set_={"email_hash": email_hash})
        .returning(col(Account.id))
    )
    account_id, session_id = result.scalar_one(), uuid4()
    await connection.execute(
        insert(AuthSession).values(
            id=session_id, account_id=account_id, expires_at=get_current_time() + SESSION_LIFETIME
        )
    )
    return SessionResponse(
        token=encode_token(settings.token_secret, account_id, session_id), account_id=account_id
    )


async def authenticate_token(context: AppContext, token: str) -> Identity:
    account_id, session_id = decode_token(context.settings.token_secret, token)
    now = get_current_time()
    async with context.database.connect() as connection:
        result = await connection.execute(
            SELECT_SESSION, {"session_id": session_id, "account_id": account_id}
        )
        session = result.first()
        if session is None or session.expires_at <= now:
            if await connection.scalar(select(DeletedAccount).filter_by(id=account_id)):
                raise build_account_deleted_error()
            raise build_unauthorized_error()
        if session.expires_at < now + SESSION_LIFETIME - SESSION_RENEWAL_INTERVAL:
            await connection.execute(
                update(AuthSession)
                .filter_by(id=session_id)
                .values(expires_at=now + SESSION_LIFETIME)
            )
    return Identity(account_id, session_id, session.revision)


async def revoke_session(database: Database, session_id: UUID) -> None:
    async with database.connect() as connection:
        await connection.execute(delete(AuthSession).filter_by(id=session_id))
