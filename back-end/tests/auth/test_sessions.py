from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
import pytest

from app.modules.auth.sessions import SESSION_LIFETIME
from tests.support.database import run_sql
from tests.support.server import get_error


def set_session_expiry(device, remaining_time):
    expires_at = datetime.now(UTC) + remaining_time
    statement = "UPDATE sessions SET expires_at = $1 WHERE account_id = $2"
    run_sql(statement, expires_at, UUID(device.account_id))
    return expires_at


def get_session_expiry(device):
    statement = "SELECT expires_at FROM sessions WHERE account_id = $1"
    return run_sql(statement, UUID(device.account_id))[0]["expires_at"]


@pytest.mark.parametrize(
    "route",
    [
        "GET /sync",
        "POST /sync",
        "DELETE /data",
        "DELETE /account",
        "POST /plan",
        "POST /reflect",
        "POST /recap",
        "POST /auth/sign-out",
    ],
)
def test_request_without_a_token_gets_401(server, route):
    assert get_error(server.client.request(*route.split())) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("another-key" * 4, "HS256"), (None, "none")])
def test_token_that_the_server_did_not_sign_gets_401(device, key, algorithm):
    claims = jwt.decode(device.token, options={"verify_signature": False})
    device.token = jwt.encode(claims, key, algorithm)

    assert get_error(device.send_pull()) == (401, "unauthorized")


def test_sign_out_revokes_only_its_own_session(device, second_device):
    device.send("POST", "/auth/sign-out")

    assert get_error(device.send_pull()) == (401, "unauthorized")
    assert second_device.send_pull().status_code == 200


def test_expired_session_gets_401(device):
    set_session_expiry(device, timedelta(seconds=-1))

    assert get_error(device.send_pull()) == (401, "unauthorized")


def test_use_renews_a_session_for_its_whole_lifetime(device):
    set_session_expiry(device, timedelta(hours=1))
    request_time = datetime.now(UTC)

    device.pull()

    assert get_session_expiry(device) >= request_time + SESSION_LIFETIME


def test_session_is_not_renewed_twice_in_one_day(device):
    expires_at = set_session_expiry(device, SESSION_LIFETIME - timedelta(hours=23))

    device.pull()

    assert get_session_expiry(device) == expires_at
