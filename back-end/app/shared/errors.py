"""The error type of the API and the shape of its responses."""

from enum import StrEnum

from fastapi.exceptions import RequestValidationError
from pydantic import Field, ValidationError

from app.shared.schemas import ApiModel

MAX_DESCRIBED_ERROR_COUNT = 5


class ErrorCode(StrEnum):
    INVALID_CODE = "invalid_code"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    STALE_CURSOR = "stale_cursor"
    DATA_DELETED = "data_deleted"
    ACCOUNT_DELETED = "account_deleted"
    BODY_TOO_LARGE = "body_too_large"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    INVALID_MODEL_OUTPUT = "invalid_model_output"
    MODEL_UNAVAILABLE = "model_unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable"
    DATABASE_UNAVAILABLE = "database_unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.STALE_CURSOR: 409,
    ErrorCode.DATA_DELETED: 409,
    ErrorCode.ACCOUNT_DELETED: 410,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.INVALID_MODEL_OUTPUT: 502,
    ErrorCode.MODEL_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="For developers. It never quotes the request.")
    data_deleted_revision: int | None = Field(description="Set only when code is data_deleted.")


class ApiError(Exception):
    """An expected failure. `message` is returned and may be logged, so it holds no user input."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        headers: dict[str, str] | None = None,
        data_deleted_revision: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status = STATUS_BY_ERROR_CODE[code]
        self.headers = headers
        self.body = ErrorResponse(
            code=code, message=message, data_deleted_revision=data_deleted_revision
        )


def describe_validation_error(error: ValidationError | RequestValidationError) -> str:
    """Name each invalid field and its error type. Pydantic's own messages can quote the input."""
    return "; ".join(
        f"{'.'.join(map(str, detail['loc'])) or 'value'}: {detail['type']}"
        for detail in error.errors()[:MAX_DESCRIBED_ERROR_COUNT]
    )
