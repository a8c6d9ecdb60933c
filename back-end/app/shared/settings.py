"""Settings, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal, Self

from pydantic import Field, HttpUrl, PositiveFloat, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SecretKey = Annotated[SecretStr, Field(min_length=32)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    token_secret: SecretKey
    email_hash_key: SecretKey

    code_requests_per_email_per_hour: PositiveInt = 5
    code_requests_per_ip_per_hour: PositiveInt = 30
    code_attempts_per_ip_per_hour: PositiveInt = 60
    model_calls_per_account_per_day: PositiveInt = 100

    model_base_url: HttpUrl | None = None
    model_name: str | None = None
    model_api_key: SecretStr | None = None
    model_timeout_seconds: PositiveFloat = 25

    @model_validator(mode="after")
    def require_model_name(self) -> Self:
        if self.model_base_url and not self.model_name:
            raise ValueError("MODEL_NAME is required when MODEL_BASE_URL is set")
        return self


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_timeout_seconds: PositiveFloat = 10
    mail_from: str = Field(pattern="@")
