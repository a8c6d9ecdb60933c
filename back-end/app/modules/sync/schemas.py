"""The envelopes of the sync calls, and the messages of the live-update WebSocket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from app.modules.sync import records
from app.shared.schemas import ApiModel, Revision, Timestamp

MAX_BATCH_RECORD_COUNT = 100
MAX_PAGE_RECORD_COUNT = 200

RecordType = Literal["profile", "day", "recap"]


def capture_validation_error(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError as error:
        return error


# An invalid record is replaced by its ValidationError, so that the other records are stored.
ErrorCaptured = WrapValidator(capture_validation_error)


class PushRequest(ApiModel):
    since: Revision
    device_id: UUID
    profile: Annotated[records.PushedProfile | None, ErrorCaptured]
    days: list[Annotated[records.PushedDay | records.PushedDayTombstone, ErrorCaptured]] = Field(
        max_length=MAX_BATCH_RECORD_COUNT
    )
    recaps: list[Annotated[records.PushedRecap | records.PushedRecapTombstone, ErrorCaptured]] = (
        Field(max_length=MAX_BATCH_RECORD_COUNT)
    )


class RecordSet(ApiModel):
    since: Revision = Field(description="The cursor to store and to send with the next call.")
    profile: records.SyncedProfile | None
    days: list[records.SyncedDay | records.SyncedDayTombstone]
    recaps: list[records.SyncedRecap | records.SyncedRecapTombstone]


class PullResponse(RecordSet):
    has_more: bool
    server_time: Timestamp


class RejectedRecord(ApiModel):
    type: RecordType
    index: int = Field(description="The index in the request's days or recaps; 0 for the profile.")
    message: str


class PushResponse(RecordSet):
    rejected: list[RejectedRecord]


class LiveAuthMessage(ApiModel):
    """The client's first and only message on the WebSocket /sync/live."""

    token: str


class LiveRevisionMessage(ApiModel):
    """Sent on /sync/live after authentication and after each change to the account.

    The socket closes with 4401 (unauthorized), 4410 (account_deleted) or 4503 (reconnect later).
    """

    revision: Revision
