"""The background job that removes expired rows. Every worker runs it; it is idempotent."""

from sqlmodel import col, delete

from app.modules.auth.models import AuthSession, SignInCode
from app.shared.clock import get_current_time
from app.shared.database import Database
from app.shared.rate_limit import RateLimitCounter

PURGE_INTERVAL_MINUTES = 10


async def purge_expired_rows(database: Database) -> None:
    now = get_current_time()
    async with database.connect() as connection:
        for table in (SignInCode, AuthSession, RateLimitCounter):
            await connection.execute(delete(table).where(col(table.expires_at) <= now))
