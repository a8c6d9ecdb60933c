import threading

import pytest
from hypothesis import settings as hypothesis_settings

from app.main import create_app
from app.shared.mail import SmtpMailer
from app.shared.settings import SmtpSettings
from dev.application import create_dev_app
from dev.database import DatabaseSetupError, prepare_database
from dev.settings import DevSettings
from tests.support.database import TEST_DATABASE_URL
from tests.support.scripted_model import ScriptedModel
from tests.support.server import ApiServer, create_email
from tests.support.smtp_server import SmtpServer, write_certificate

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    try:
        prepare_database(TEST_DATABASE_URL, reset=True)
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)
    return DevSettings(database_url=TEST_DATABASE_URL, model_base_url=None)


@pytest.fixture(scope="session")
def server(settings):
    api_server = ApiServer(create_dev_app(settings))
    yield api_server
    api_server.stop()


@pytest.fixture
def start_server(settings):
    """Starts another worker on the test database: a production app when given a mailer."""
    servers = []

    def start_worker(mailer=None, **overrides):
        new_settings = DevSettings(**settings.model_dump() | overrides)
        app = create_app(new_settings, mailer) if mailer else create_dev_app(new_settings)
        servers.append(ApiServer(app))
        return servers[-1]

    yield start_worker
    for api_server in servers:
        api_server.stop()


@pytest.fixture
def email():
    return create_email()


@pytest.fixture
def device(server, email):
    return server.create_device(email)


@pytest.fixture
def second_device(server, device):
    return server.create_device(device.email)


@pytest.fixture(scope="session")
def shared_model():
    scripted_model = ScriptedModel()
    yield scripted_model
    scripted_model.server.stop()


@pytest.fixture
def model(shared_model):
    yield shared_model
    shared_model.reset()


@pytest.fixture(scope="session")
def model_settings(shared_model):
    base_url = f"{shared_model.server.url}/v1"
    return {"model_base_url": base_url, "model_name": "test-model", "model_api_key": "test-key"}


@pytest.fixture(scope="session")
def server_with_model(settings, model_settings):
    api_server = ApiServer(create_dev_app(DevSettings(**settings.model_dump() | model_settings)))
    yield api_server
    api_server.stop()


@pytest.fixture
def model_device(server_with_model):
    return server_with_model.create_device()


@pytest.fixture
def smtp_server(tmp_path, monkeypatch):
    certificate_path = tmp_path / "smtp.pem"
    write_certificate(certificate_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    with SmtpServer(certificate_path) as running_server:
        threading.Thread(target=running_server.serve_forever, args=(0.01,), daemon=True).start()
        yield running_server
        running_server.shutdown()


@pytest.fixture
def start_server_with_smtp(start_server, smtp_server):
    def start(security="starttls"):
        smtp_settings = SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=smtp_server.server_address[1],
            smtp_security=security,
            smtp_username="morrow",
            smtp_password="smtp-password",
            mail_from="Morrow <hello@example.test>",
        )
        return start_server(SmtpMailer(smtp_settings))

    return start
