"""Creates and migrates the databases of development, tests and benchmarks."""

import asyncio
import getpass
import os
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

from app.shared.database import CONNECT_TIMEOUT_SECONDS

DEFAULT_DATABASE_URL = "postgresql:///morrow_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


class DatabaseSetupError(Exception):
    """Its message is one line that tells a developer what to do."""


def get_database_url(database_name: str | None = None) -> str:
    """DATABASE_URL or its default, with the database name replaced when one is given."""
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return replace_database_name(database_url, database_name) if database_name else database_url


def replace_database_name(database_url: str, database_name: str) -> str:
    parts = urlsplit(database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{database_name}{query}"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


async def create_database(database_url: str, *, reset: bool) -> None:
    name = urlsplit(database_url).path.removeprefix("/")
    quoted_name = '"{}"'.format(name.replace('"', '""'))
    connection = await asyncpg.connect(
        replace_database_name(database_url, "postgres"), timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        if reset:
            await connection.execute(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
            await connection.execute(
                f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'"
            )
    finally:
        await connection.close()


def prepare_database(database_url: str, *, reset: bool = False) -> None:
    try:
        asyncio.run(create_database(database_url, reset=reset))
    except (OSError, asyncpg.CannotConnectNowError) as error:
        raise DatabaseSetupError(
            "PostgreSQL is unreachable: install and start it, or set DATABASE_URL to a running "
            "server (postgresql://user:password@localhost/morrow_dev)."
        ) from error
    except (
        asyncpg.InvalidAuthorizationSpecificationError,
        asyncpg.InsufficientPrivilegeError,
    ) as error:
        raise DatabaseSetupError(
            f"PostgreSQL refused the role ({error.message}): run `sudo -u postgres createuser "
            f"--createdb {getpass.getuser()}`, or set DATABASE_URL to a role with CREATEDB."
        ) from error
    command.upgrade(build_alembic_config(database_url), "head")
