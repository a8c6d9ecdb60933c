"""Sign-in by emailed code. No connection is held while a code is hashed or mailed."""

import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, delete, update

from app.modules.auth.hashing import hash_code, hash_identifier, is_matching_code
from app.modules.auth.models import SignInCode
from app.modules.auth.schemas import SessionResponse
from app.modules.auth.sessions import create_session
from app.shared.clock import get_current_time
from app.shared.context import AppContext
from app.shared.errors import ApiError, ErrorCode
from app.shared.mail import Mail
from app.shared.rate_limit import RateLimit, consume_rate_limit, refund_rate_limit

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPT_COUNT = 5
ONE_HOUR = timedelta(hours=1)


def build_code_mail(email: str, code: str) -> Mail:
    return Mail(
        to=email,
        subject=f"{code} is your Morrow code",
        text=(
            "Here is your code for Morrow:\n\n"
            f"{code}\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this message.\n\n"
            "Morrow\n"
        ),
    )


def build_invalid_code_error() -> ApiError:
    return ApiError(ErrorCode.INVALID_CODE, "code is incorrect, expired, used or out of attempts")


async def send_code(context: AppContext, email: str, client_network: str) -> None:
    settings = context.settings
    email_hash = hash_identifier(settings, email)
    ip_limit = RateLimit("code_requests_per_ip", settings.code_requests_per_ip_per_hour, ONE_HOUR)
    email_limit = RateLimit(
        "code_requests_per_email", settings.code_requests_per_email_per_hour, ONE_HOUR
    )
    async with context.database.connect() as connection:
        await consume_rate_limit(connection, ip_limit, hash_identifier(settings, client_network))
        await consume_rate_limit(connection, email_limit, email_hash)

    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = await hash_code(code)
    try:
        await context.mailer.send(build_code_mail(email, code))
    except ApiError:
        # Retries during a mail outage must not lock the address out after it.
        async with context.database.connect() as connection:
            await refund_rate_limit(connection, email_limit, email_hash)
        raise

    # Stored last, so that a mail failure leaves the previous code valid.
    async with context.database.connect() as connection:
        await store_code(connection, email_hash, code_hash)


async def verify_code(
    context: AppContext, email: str, code: str, client_network: str
) -> SessionResponse:
    settings = context.settings
    email_hash = hash_identifier(settings, email)
    ip_limit = RateLimit("code_attempts_per_ip", settings.code_attempts_per_ip_per_hour, ONE_HOUR)
    async with context.database.connect() as connection:
        await consume_rate_limit(connection, ip_limit, hash_identifier(settings, client_network))
        code_hash = await consume_attempt(connection, email_hash)
    if code_hash is None or not await is_matching_code(code_hash, code):
        raise build_invalid_code_error()

    async with context.database.begin() as connection:
        result = await connection.execute(
            delete(SignInCode).filter_by(email_hash=email_hash, code_hash=code_hash)
        )
        # A concurrent request used or replaced the code while this one checked it.
        if result.rowcount == 0:
            raise build_invalid_code_error()
        return await create_session(connection, settings, email_hash)


async def store_code(connection: AsyncConnection, email_hash: str, code_hash: str) -> None:
    values = {
        "code_hash": code_hash,
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await connection.execute(
        insert(SignInCode)
        .values(email_hash=email_hash, **values)
        .on_conflict_do_update(index_elements=["email_hash"], set_=values)
    )


async def consume_attempt(connection: AsyncConnection, email_hash: str) -> str | None:
    """Counts the attempt before the code is checked, so concurrent guesses cannot exceed it."""
    return await connection.scalar(
        update(SignInCode)
        .where(
            col(SignInCode.email_hash) == email_hash,
            col(SignInCode.attempt_count) < MAX_CODE_ATTEMPT_COUNT,
            col(SignInCode.expires_at) > get_current_time(),
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(col(SignInCode.code_hash))
    )
