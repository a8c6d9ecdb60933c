"""Creates and migrates the databases of development, tests and benchmarks."""

import asyncio
import getpass
import os
import re
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

from app.shared.database import CONNECT_TIMEOUT_SECONDS
from app.shared.settings import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql:///morrow_dev"
EXAMPLE_DATABASE_URL = "postgresql://user:password@localhost/morrow_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


class DatabaseSetupError(Exception):
    """Its message is one line that tells a developer what to do."""


def get_database_url(database_name: str | None = None) -> str:
    """DATABASE_URL or its default, with the database name replaced when one is given."""
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return replace_database_name(database_url, database_name) if database_name else database_url


def replace_database_name(database_url: str, database_name: str) -> str:
    """Accepts a malformed database_url, so that prepare_database can report it."""
    return re.sub(r"^([^/]*//[^/?]*)[^?]*", rf"\1/{database_name}", database_url)


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def parse_database_name(database_url: str) -> str:
    """Raises ValueError unless the server accepts database_url and its path is a name."""
    settings = DatabaseSettings(database_url=database_url)
    name = urlsplit(settings.database_url).path.removeprefix("/")
    if not name:
        raise ValueError("database_url has no database name")
    return name


async def create_database(database_url: str, *, reset: bool) -> None:
    name = parse_database_name(database_url)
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
    except (ValueError, OverflowError) as error:
        # The message of the error can quote the password.
        raise DatabaseSetupError(
            f"DATABASE_URL is malformed: it must have the form {EXAMPLE_DATABASE_URL}, with no "
            "driver suffix such as +asyncpg."
        ) from error
    except (OSError, asyncpg.CannotConnectNowError) as error:
        raise DatabaseSetupError(
            "PostgreSQL is unreachable: install and start it, or set DATABASE_URL to a running "
            f"server ({EXAMPLE_DATABASE_URL})."
        ) from error
    except (
        asyncpg.InvalidAuthorizationSpecificationError,
        asyncpg.InsufficientPrivilegeError,
    ) as error:
        raise DatabaseSetupError(
            f"PostgreSQL refused the role ({error.message}): run `sudo -u postgres createuser "
            f"--createdb {getpass.getuser()}`, or set DATABASE_URL to a role with CREATEDB."
        ) from error
    except asyncpg.PostgresError as error:
        raise DatabaseSetupError(
            f"PostgreSQL refused the request ({error.message}): check DATABASE_URL."
        ) from error
    command.upgrade(build_alembic_config(database_url), "head")
