import re
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from app.shared.schemas import ApiModel

# "?" is excluded because mail libraries decode "=?...?=" in a header into another address.
EMAIL_ATOM = r"[a-z0-9!#$%&'*+/=^_`{|}~-]+"
EMAIL_PATTERN = rf"^{EMAIL_ATOM}(\.{EMAIL_ATOM})*@[a-z0-9-]+(\.[a-z0-9-]+)+$"


def normalize_email(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


def remove_code_separators(value: object) -> object:
    return re.sub(r"[\s-]", "", value) if isinstance(value, str) else value


Email = Annotated[
    str, Field(max_length=254, pattern=EMAIL_PATTERN), BeforeValidator(normalize_email)
]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_code_separators)]


class CodeRequest(ApiModel):
    email: Email


class VerifyRequest(ApiModel):
    email: Email
    code: Code


class SessionResponse(ApiModel):
    token: str
    account_id: UUID
