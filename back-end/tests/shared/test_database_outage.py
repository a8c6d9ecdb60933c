"""Uses a database of its own, so that an outage does not break the other tests' connections."""

import pytest

from dev.database import get_database_url, prepare_database
from dev.sample_records import build_day
from tests.support.concurrency import wait_until
from tests.support.database import run_sql
from tests.support.device import receive_revision
from tests.support.server import get_error

DATABASE_NAME = "morrow_test_outage"


def run_admin_sql(statement):
    run_sql(statement, database_url=get_database_url("postgres"))


def refuse_connections():
    run_admin_sql(f"ALTER DATABASE {DATABASE_NAME} ALLOW_CONNECTIONS false")


def terminate_connections():
    run_admin_sql(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        f" WHERE datname = '{DATABASE_NAME}' AND backend_type = 'client backend'"
    )


@pytest.fixture
def server(start_server):
    database_url = get_database_url(DATABASE_NAME)
    prepare_database(database_url, reset=True)
    return start_server(database_url=database_url)


def test_requests_get_503_while_the_database_is_down(server, device):
    refuse_connections()
    terminate_connections()

    responses = [device.send_push(days=[build_day()]), server.client.get("/health")]

    assert list(map(get_error, responses)) == [(503, "database_unavailable")] * 2


def test_sync_resumes_after_the_database_restarts(device):
    stored_days = device.push(days=[build_day()])["days"]

    terminate_connections()

    wait_until(lambda: device.send_pull().is_success)
    assert device.pull(since=0)["days"] == stored_days


def test_open_socket_receives_a_change_made_before_the_listener_reconnects(device):
    with device.open_live_socket() as socket:
        receive_revision(socket)
        terminate_connections()
        wait_until(lambda: device.send_pull().is_success)

        device.push(days=[build_day()])

        wait_until(lambda: receive_revision(socket) == device.since)
