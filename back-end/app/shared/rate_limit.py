"""Fixed-window rate limits. The counters are in PostgreSQL, so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import Field, SQLModel, case, col, update

from app.shared.clock import get_current_time
from app.shared.errors import ApiError, ErrorCode


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    subject: str = Field(primary_key=True)
    scope: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime


@dataclass(frozen=True)
class RateLimit:
    scope: str
    max_request_count: int
    window: timedelta


async def consume_rate_limit(connection: AsyncConnection, limit: RateLimit, subject: str) -> None:
    now = get_current_time()
    request_count, expires_at = (
        col(RateLimitCounter.request_count),
        col(RateLimitCounter.expires_at),
    )
    is_expired = expires_at <= now
    result = await connection.execute(
        insert(RateLimitCounter)
        .values(subject=subject, scope=limit.scope, request_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=["subject", "scope"],
            set_={
                "request_count": case((is_expired, 1), else_=request_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=expires_at),
            },
        )
        .returning(request_count, expires_at)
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
