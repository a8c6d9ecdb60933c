import pytest

from app.modules.auth.hashing import hash_identifier
from tests.support.concurrency import run_concurrently
from tests.support.database import find_tables_containing, run_sql
from tests.support.device import Device
from tests.support.server import create_email, get_error


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def code(server, email):
    return server.request_code(email)


@pytest.fixture
def email_hash(settings, email):
    return hash_identifier(settings, email)


def test_mailed_code_gives_a_working_token(server, email, code):
    session = server.verify_code(email, code).json()

    assert Device(server, email, session).send_pull().status_code == 200


def test_letter_case_and_surrounding_spaces_do_not_change_the_account(server, device, code):
    response = server.verify_code(f" {device.email.upper()}\u00a0\n", code)

    assert response.json()["accountId"] == device.account_id


def test_code_pasted_with_spaces_is_accepted(server, email, code):
    assert server.verify_code(email, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_code_is_single_use_under_concurrent_requests(server, email, code):
    responses = run_concurrently(lambda: server.verify_code(email, code), 5)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


def test_code_of_another_address_is_refused(server, code):
    assert get_error(server.verify_code(create_email(), code)) == (400, "invalid_code")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(server, email, code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        server.verify_code(email, get_wrong_code(code))

    assert server.verify_code(email, code).status_code == expected_status


def test_concurrent_guesses_consume_only_five_attempts(server, email, email_hash, code):
    run_concurrently(lambda: server.verify_code(email, get_wrong_code(code)), 20)

    [row] = run_sql("SELECT attempt_count FROM sign_in_codes WHERE email_hash = $1", email_hash)
    assert row["attempt_count"] == 5


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(
    server, email, email_hash, code, age_minutes, expected_status
):
    run_sql(
        "UPDATE sign_in_codes SET expires_at = expires_at - make_interval(mins => $1)"
        " WHERE email_hash = $2",
        age_minutes,
        email_hash,
    )

    assert server.verify_code(email, code).status_code == expected_status


def test_new_code_replaces_the_previous_code(server, email, code):
    server.request_code(email)

    assert get_error(server.verify_code(email, code)) == (400, "invalid_code")


def test_new_code_has_attempts_of_its_own(server, email, code):
    run_concurrently(lambda: server.verify_code(email, get_wrong_code(code)), 5)

    assert server.verify_code(email, server.request_code(email)).status_code == 200


def test_responses_do_not_reveal_whether_an_account_exists(server, device):
    def get_responses(email):
        responses = [server.verify_code(email, "000000"), server.post_code_request(email)]
        return [(response.status_code, response.text) for response in responses]

    assert get_responses(device.email) == get_responses(create_email())


def test_code_is_stored_as_an_argon2_hash(email_hash, code):
    [row] = run_sql("SELECT code_hash FROM sign_in_codes WHERE email_hash = $1", email_hash)

    assert row["code_hash"].startswith("$argon2id$")


def test_database_holds_neither_the_email_nor_the_ip_address(server, email, code):
    server.verify_code(email, code).raise_for_status()

    assert find_tables_containing(email.partition("@")[0]) == set()
    assert find_tables_containing("127.0.0.1") == set()


@pytest.mark.parametrize("email", ["o'neil+morrow@mail.example.test", "first.last@example.test"])
def test_address_with_punctuation_is_accepted(server, email):
    assert server.post_code_request(email).status_code == 204


@pytest.mark.parametrize(
    "email",
    [
        "",
        "name",
        "name@example",
        "a@example.test, b@example.test",
        "a@example.test\r\nBcc: b@example.test",
        "=?utf-8?q?b?=@example.test",
        "a" * 250 + "@example.test",
    ],
)
def test_malformed_address_is_refused(server, email):
    assert get_error(server.post_code_request(email)) == (422, "invalid_request")
