import pytest

from app.modules.auth.hashing import hash_identifier
from dev.sample_records import build_plan_request
from tests.support.concurrency import run_concurrently
from tests.support.database import run_sql
from tests.support.server import create_email, get_error


def build_proxy_headers(client_ip):
    """uvicorn trusts X-Forwarded-For from a loopback peer, as from a local reverse proxy."""
    return {"X-Forwarded-For": client_ip}


def test_address_limit_holds_under_concurrent_requests(server, email):
    responses = run_concurrently(lambda: server.post_code_request(email), 8)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3


def test_limit_is_shared_between_workers(start_server, server, email):
    server.post_code_request(email)

    response = start_server(code_requests_per_email_per_hour=1).post_code_request(email)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_limit_resets_when_its_window_ends(start_server, settings, email):
    server = start_server(code_requests_per_email_per_hour=1)
    server.post_code_request(email)
    run_sql(
        "UPDATE rate_limit_counters SET expires_at = now() WHERE subject = $1",
        hash_identifier(settings, email),
    )

    assert [server.post_code_request(email).status_code for _ in range(2)] == [204, 429]


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.2", "192.0.2.3", 204),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:2::1", "2001:db8:0:3::1", 204),
        ("::ffff:192.0.2.4", "::ffff:192.0.2.5", 204),
    ],
)
def test_code_requests_are_limited_per_client_network(
    start_server, first_ip, second_ip, expected_status
):
    server = start_server(code_requests_per_ip_per_hour=1)
    server.post_code_request(create_email(), headers=build_proxy_headers(first_ip))

    response = server.post_code_request(create_email(), headers=build_proxy_headers(second_ip))

    assert response.status_code == expected_status


def test_code_attempts_are_limited_per_client_network(start_server):
    server = start_server(code_attempts_per_ip_per_hour=1)
    headers = build_proxy_headers("192.0.2.6")

    responses = [server.verify_code(create_email(), "000000", headers=headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [400, 429]


def test_model_calls_are_limited_per_account(start_server):
    server = start_server(model_calls_per_account_per_day=1)
    device, other_device = server.create_device(), server.create_device()

    responses = [
        sender.send("POST", "/plan", build_plan_request())
        for sender in (device, device, other_device)
    ]

    assert [response.status_code for response in responses] == [200, 429, 200]
