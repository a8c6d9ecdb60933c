from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager

import asyncpg
from pydantic_core import from_json, to_json
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from app.shared.errors import ApiError, ErrorCode
from app.shared.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_SECONDS = 30

# SQLAlchemy does not wrap what asyncpg raises while it connects, or its internal errors.
CONNECTION_ERRORS = (
    OSError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
    exc.TimeoutError,
)
# The SQLSTATE classes of a connection exception and of a server shutdown.
CONNECTION_SQLSTATE_PREFIXES = ("08", "57P")


def is_connection_error(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError):
        sqlstate = str(getattr(error.orig, "sqlstate", ""))
        return error.connection_invalidated or sqlstate.startswith(CONNECTION_SQLSTATE_PREFIXES)
    return isinstance(error, CONNECTION_ERRORS)


class Database:
    """Checks out a pooled connection for one block, never for a whole request."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._url = settings.database_url
        self.engine = create_async_engine(
            "postgresql+asyncpg://",
            # asyncpg parses libpq parameters such as sslmode, which SQLAlchemy's URL does not.
            async_creator=self.open_driver_connection,
            isolation_level="AUTOCOMMIT",
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=CONNECT_TIMEOUT_SECONDS,
            hide_parameters=True,
            json_serializer=lambda value: to_json(value).decode(),
            json_deserializer=from_json,
        )

    async def open_driver_connection(self) -> asyncpg.Connection:
        return await asyncpg.connect(
            self._url, timeout=CONNECT_TIMEOUT_SECONDS, command_timeout=STATEMENT_TIMEOUT_SECONDS
        )

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Each statement commits by itself, which saves the BEGIN and COMMIT round trips."""
        try:
            async with self.engine.connect() as connection:
                yield connection
        except Exception as error:
            if not is_connection_error(error):
                raise
            message = f"PostgreSQL connection failed with {type(error).__name__}"
            raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, message) from error

    @asynccontextmanager
    async def begin(
        self, isolation_level: str = "READ COMMITTED"
    ) -> AsyncIterator[AsyncConnection]:
        async with self.connect() as connection:
            await connection.execution_options(isolation_level=isolation_level)
            async with connection.begin():
                yield connection

    def begin_snapshot(self) -> AbstractAsyncContextManager[AsyncConnection]:
        return self.begin("REPEATABLE READ")
