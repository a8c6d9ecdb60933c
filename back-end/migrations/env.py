import asyncio
from importlib import import_module

import asyncpg
from alembic import context
from sqlalchemy import Connection
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel import SQLModel

from app.shared.settings import DatabaseSettings

# Importing the routes registers every module's tables in SQLModel.metadata.
import_module("app.api")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    # The server's own engine has a statement timeout, which a long migration would exceed.
    engine = create_async_engine(
        "postgresql+asyncpg://", async_creator=lambda: asyncpg.connect(database_url)
    )
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(
    migrate_database(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
