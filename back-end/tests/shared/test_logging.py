"""No log record or error body holds an address, code, token or journal text."""

import logging

import pytest

from dev.sample_records import build_day, build_plan_request
from tests.support.database import run_sql
from tests.support.device import receive_revision
from tests.support.server import get_error

JOURNAL_TEXT = "a private sentence"


@pytest.fixture(autouse=True)
def capture_info_logs(caplog):
    caplog.set_level(logging.INFO)


@pytest.fixture
def failing_constraint(settings):
    """PostgreSQL quotes the whole row in the message of a failed check."""
    run_sql("ALTER TABLE days ADD CONSTRAINT always_fails CHECK (false) NOT VALID")
    yield
    run_sql("ALTER TABLE days DROP CONSTRAINT always_fails")


def test_sign_in_logs_no_address_code_or_token(start_server_with_smtp, smtp_server, email, caplog):
    server = start_server_with_smtp()
    server.post_code_request(email)
    code = smtp_server.get_latest_code()

    server.verify_code(email, f"{code}0")
    token = server.verify_code(email, code).json()["token"]
    server.verify_code(email, code)

    assert "/auth/verify" in caplog.text
    for secret in (email.partition("@")[0], code, token):
        assert secret not in caplog.text


def test_sync_logs_no_token_or_journal_text(device, caplog):
    with device.open_live_socket() as socket:
        receive_revision(socket)
        device.push(days=[build_day(moodNote=JOURNAL_TEXT), build_day(mood=JOURNAL_TEXT)])
        device.send_push(days=JOURNAL_TEXT)

    assert "/sync/live" in caplog.text
    assert device.token not in caplog.text
    assert JOURNAL_TEXT not in caplog.text


def test_smtp_rejection_logs_no_address(start_server_with_smtp, smtp_server, email, caplog):
    smtp_server.is_rejecting = True

    response = start_server_with_smtp().post_code_request(email)

    assert "SMTPRecipientsRefused" in caplog.text
    assert email not in caplog.text + response.text


@pytest.mark.usefixtures("failing_constraint")
def test_unhandled_database_error_logs_no_journal_text(device, caplog):
    response = device.send_push(days=[build_day(moodNote=JOURNAL_TEXT)])

    assert get_error(response) == (500, "internal_error")
    assert "Unhandled IntegrityError" in caplog.text
    assert JOURNAL_TEXT not in caplog.text + response.text


@pytest.mark.parametrize("status", [200, 400])
def test_model_failure_logs_no_journal_text(model, model_device, caplog, status):
    model.status = status
    model.set_output({"dayLine": JOURNAL_TEXT * 20, "tasks": JOURNAL_TEXT})

    response = model_device.send("POST", "/plan", build_plan_request(moodNote=JOURNAL_TEXT))

    assert response.json()["code"] in caplog.text
    assert JOURNAL_TEXT not in caplog.text + response.text
