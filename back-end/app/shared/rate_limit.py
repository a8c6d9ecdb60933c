"""Fixed-window rate limits. The counters are in PostgreSQL, so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import Field, SQLModel, col, text, update

from app.shared.clock import get_current_time
from app.shared.errors import ApiError, ErrorCode


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    subject: str = Field(primary_key=True)
    scope: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime


# Textual, because SQLAlchemy compiles its own ON CONFLICT construct again on every execution.
INCREMENT_COUNTER = text("""
    INSERT INTO rate_limit_counters AS old (subject, scope, request_count, expires_at)
    VALUES (:subject, :scope, 1, :window_end)
    ON CONFLICT (subject, scope) DO UPDATE SET
        request_count = CASE WHEN old.expires_at > :now THEN old.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN old.expires_at > :now THEN old.expires_at ELSE :window_end END
    RETURNING request_count, expires_at
""")


@dataclass(frozen=True)
class RateLimit:
    scope: str
    max_request_count: int
    window: timedelta


async def consume_rate_limit(connection: AsyncConnection, limit: RateLimit, subject: str) -> None:
    now = get_current_time()
    result = await connection.execute(
        INCREMENT_COUNTER,
        {"subject": subject, "scope": limit.scope, "now": now, "window_end": now + limit.window},
    )
    counter = result.one()
    if counter.request_count > limit.max_request_count:
        retry_after_seconds = math.ceil((counter.expires_at - now).total_seconds())
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{limit.scope} is limited to {limit.max_request_count}"
            f" in {limit.window.total_seconds():.0f} seconds",
            headers={"Retry-After": str(retry_after_seconds)},
        )


async def refund_rate_limit(connection: AsyncConnection, limit: RateLimit, subject: str) -> None:
    await connection.execute(
        update(RateLimitCounter)
        .where(col(RateLimitCounter.subject) == subject, col(RateLimitCounter.scope) == limit.scope)
        .values(request_count=RateLimitCounter.request_count - 1)
    )
