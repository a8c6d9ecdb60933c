"""Creates and migrates the development database, then serves dev.main:app."""

import argparse
import os
import sys

import uvicorn

from dev.database import DatabaseSetupError, get_database_url, prepare_database


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.serve", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--database-name", help="replaces the database name in DATABASE_URL")
    parser.add_argument("--reset", action="store_true", help="drops the database first")
    parser.add_argument(
        "--workers", type=int, default=1, help="each worker has its own mailbox and model stub"
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    database_url = get_database_url(arguments.database_name)
    try:
        prepare_database(database_url, reset=arguments.reset)
    except DatabaseSetupError as error:
        sys.exit(str(error))
    # Worker processes import dev.main themselves, and read the URL from the environment.
    os.environ["DATABASE_URL"] = database_url
    uvicorn.run(
        "dev.main:app",
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        # The URL of /dev/mailbox holds an email address.
        access_log=False,
        # A client must close an idle connection before the server does, or a request can be reset.
        timeout_keep_alive=75,
        timeout_graceful_shutdown=1,
    )


if __name__ == "__main__":
    main()
