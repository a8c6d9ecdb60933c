import os
import socket
import subprocess
import sys

import pytest

from dev.database import DatabaseSetupError, prepare_database, replace_database_name


@pytest.mark.parametrize(
    ("database_url", "expected_url"),
    [
        ("postgresql:///morrow_dev", "postgresql:///other"),
        ("postgresql://user:pw@db:5433", "postgresql://user:pw@db:5433/other"),
        ("postgresql://db/app?sslmode=require", "postgresql://db/other?sslmode=require"),
    ],
)
def test_replacing_the_database_name_keeps_the_rest_of_the_url(database_url, expected_url):
    assert replace_database_name(database_url, "other") == expected_url


@pytest.fixture
def closed_port():
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        yield non_listening_socket.getsockname()[1]


def test_unreachable_postgresql_prints_one_line_and_exits_with_1(pytestconfig, closed_port):
    result = subprocess.run(
        [sys.executable, "-m", "dev.serve"],
        cwd=pytestconfig.rootpath,
        env=os.environ | {"DATABASE_URL": f"postgresql://127.0.0.1:{closed_port}/morrow_dev"},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert line.startswith("PostgreSQL is unreachable")
    assert result.returncode == 1


@pytest.mark.parametrize(
    "url_template",
    [
        "postgresql+asyncpg://127.0.0.1:{port}/morrow_dev",
        "127.0.0.1:{port}/morrow_dev",
        "postgresql://127.0.0.1:{port}x/morrow_dev",
        "postgresql://[127.0.0.1:{port}/morrow_dev",
        "postgresql://127.0.0.1:{port}/morrow_dev?sslmode=unknown",
        "postgresql://127.0.0.1:{port}/morrow_dev?sslmode",
    ],
)
def test_malformed_database_url_gives_a_setup_error(url_template, closed_port):
    database_url = replace_database_name(url_template.format(port=closed_port), "other")

    with pytest.raises(DatabaseSetupError, match="DATABASE_URL is malformed"):
        prepare_database(database_url)


def test_database_url_without_a_name_gives_a_setup_error(closed_port):
    with pytest.raises(DatabaseSetupError, match="DATABASE_URL is malformed"):
        prepare_database(f"postgresql://127.0.0.1:{closed_port}")


def test_preview_origin_can_read_retry_after(server):
    response = server.client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"
