import asyncio
from contextlib import contextmanager

import asyncpg
from sqlalchemy import Engine, event
from sqlmodel import SQLModel

from dev.database import get_database_url

TEST_DATABASE_URL = get_database_url("morrow_test")


def run_sql(statement, *parameters, database_url=TEST_DATABASE_URL):
    async def fetch_rows():
        connection = await asyncpg.connect(database_url)
        try:
            return await connection.fetch(statement, *parameters)
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())


def find_tables_containing(text):
    statement = " UNION ".join(
        f"SELECT '{name}' FROM {name} WHERE strpos({name}::text, $1) > 0"
        for name in SQLModel.metadata.tables
    )
    return {row[0] for row in run_sql(statement, text)}


@contextmanager
def record_statements():
    """Yields a list with one entry for each execution, counting each row of an executemany."""
    statements = []

    def append_statement(_connection, _cursor, statement, parameters, _context, is_executemany):
        statements.extend([statement] * (len(parameters) if is_executemany else 1))

    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)
