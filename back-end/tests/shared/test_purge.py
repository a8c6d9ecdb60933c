from uuid import UUID

import pytest

from app import main
from app.modules.auth.hashing import hash_identifier
from tests.support.concurrency import wait_until
from tests.support.database import find_tables_containing, run_sql
from tests.support.server import create_email


@pytest.fixture
def create_expiring_rows(server, settings):
    def create():
        device = server.create_device(create_email())
        server.request_code(device.email)
        return device, hash_identifier(settings, device.email)

    return create


def test_scheduled_job_removes_only_expired_rows(start_server, create_expiring_rows, monkeypatch):
    current_device, current_hash = create_expiring_rows()
    expired_device, expired_hash = create_expiring_rows()
    for table, column, value in [
        ("sessions", "account_id", UUID(expired_device.account_id)),
        ("sign_in_codes", "email_hash", expired_hash),
        ("rate_limit_counters", "subject", expired_hash),
    ]:
        run_sql(f"UPDATE {table} SET expires_at = now() WHERE {column} = $1", value)
    monkeypatch.setattr(main, "PURGE_INTERVAL_MINUTES", 0.005)

    start_server()

    wait_until(lambda: find_tables_containing(expired_hash) == {"accounts"})
    assert find_tables_containing(expired_device.account_id) == {"accounts"}
    assert "sessions" in find_tables_containing(current_device.account_id)
    assert {"sign_in_codes", "rate_limit_counters"} < find_tables_containing(current_hash)
