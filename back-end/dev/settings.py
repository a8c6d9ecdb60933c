from pydantic import Field, PositiveInt, SecretStr

from app.shared.settings import SecretKey, Settings
from dev.database import DEFAULT_DATABASE_URL

# End-to-end and property tests create thousands of accounts from one IP address.
HIGH_RATE_LIMIT = 1_000_000


class DevSettings(Settings):
    database_url: str = Field(default=DEFAULT_DATABASE_URL, repr=False)
    token_secret: SecretKey = SecretStr("development-token-secret-is-not-secret")
    email_hash_key: SecretKey = SecretStr("development-email-hash-key-is-not-secret")

    code_requests_per_ip_per_hour: PositiveInt = HIGH_RATE_LIMIT
    code_attempts_per_ip_per_hour: PositiveInt = HIGH_RATE_LIMIT
    model_calls_per_account_per_day: PositiveInt = HIGH_RATE_LIMIT
