import pytest

from tests.support.server import get_error


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_code_sent_over_tls_signs_in(start_server_with_smtp, smtp_server, email, security):
    smtp_server.security = security
    server = start_server_with_smtp(security)

    server.post_code_request(email)

    assert smtp_server.credentials == [[b"morrow", b"smtp-password"]]
    assert server.verify_code(email, smtp_server.get_latest_code()).status_code == 200


def test_message_is_plain_text_from_morrow(start_server_with_smtp, smtp_server, email):
    start_server_with_smtp().post_code_request(email)

    [message] = smtp_server.messages
    assert (message["From"], message["To"]) == ("Morrow <hello@example.test>", email)
    assert message["Subject"] == f"{smtp_server.get_latest_code()} is your Morrow code"
    assert message.get_content_type() == "text/plain"


def test_nothing_is_sent_to_a_server_without_tls(start_server_with_smtp, smtp_server, email):
    smtp_server.security = None

    response = start_server_with_smtp().post_code_request(email)

    assert get_error(response) == (503, "mail_unavailable")
    assert (smtp_server.credentials, smtp_server.messages) == ([], [])


def test_nothing_is_sent_to_a_server_with_an_untrusted_certificate(
    start_server_with_smtp, smtp_server, email, monkeypatch
):
    monkeypatch.delenv("SSL_CERT_FILE")

    response = start_server_with_smtp().post_code_request(email)

    assert get_error(response) == (503, "mail_unavailable")
    assert (smtp_server.credentials, smtp_server.messages) == ([], [])


def test_mail_failure_leaves_the_previous_code_valid(start_server_with_smtp, smtp_server, email):
    server = start_server_with_smtp()
    server.post_code_request(email)
    smtp_server.is_rejecting = True

    assert get_error(server.post_code_request(email)) == (503, "mail_unavailable")
    assert server.verify_code(email, smtp_server.get_latest_code()).status_code == 200


def test_mail_failures_do_not_count_against_the_address_limit(
    start_server_with_smtp, smtp_server, settings, email
):
    server = start_server_with_smtp()
    smtp_server.is_rejecting = True
    for _ in range(settings.code_requests_per_email_per_hour):
        server.post_code_request(email)
    smtp_server.is_rejecting = False

    assert server.post_code_request(email).status_code == 204
