import pytest
from pydantic import ValidationError

from app.shared.settings import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///morrow",
    "TOKEN_SECRET": "t" * 32,
    "EMAIL_HASH_KEY": "e" * 32,
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_variable_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_short_secret_is_refused_without_being_quoted(monkeypatch):
    monkeypatch.setenv("TOKEN_SECRET", "hunter2")

    with pytest.raises(ValidationError, match="token_secret") as error:
        Settings()

    assert "hunter2" not in str(error.value)


def test_model_url_requires_a_model_name(monkeypatch):
    monkeypatch.setenv("MODEL_BASE_URL", "https://model.example.test/v1")
    monkeypatch.delenv("MODEL_NAME", raising=False)

    with pytest.raises(ValidationError, match="MODEL_NAME is required"):
        Settings()
