from collections.abc import Sequence
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncConnection

from app.modules.sync.conflicts import resolve_conflict
from app.modules.sync.records import PushedRecord, RecordT
from app.modules.sync.repository import (
    RecordRepository,
    day_repository,
    profile_repository,
    recap_repository,
)
from app.modules.sync.revisions import get_next_revision, lock_account, publish_revision
from app.modules.sync.schemas import PushRequest, PushResponse, RecordType, RejectedRecord
from app.shared.clock import get_current_time
from app.shared.database import Database
from app.shared.errors import describe_validation_error


class BatchWriter:
    """Writes one request's records under the account lock, giving each the next revision."""

    def __init__(self, connection: AsyncConnection, account_id: UUID, request: PushRequest) -> None:
        self._connection = connection
        self._account_id = account_id
        self._device_id = request.device_id
        self.revision = request.since

    async def write_records(
        self, repository: RecordRepository[RecordT], candidates: Sequence[object]
    ) -> list[RecordT]:
        """Returns the stored version of each key that has a valid record in `candidates`."""
        pushed_records = [record for record in candidates if isinstance(record, PushedRecord)]
        if not pushed_records:
            return []
        # Every pushed key is rewritten with a new revision, so one statement reads and deletes it.
        keys = [record.get_key() for record in pushed_records]
        stored = await repository.delete_by_keys(self._connection, self._account_id, keys)
        record_by_key = {record.get_key(): record for record in stored}
        for pushed in pushed_records:
            self.revision = get_next_revision(self.revision)
            server_fields = {
                "revision": self.revision,
                "writer_device_id": self._device_id,
                "updated_at": min(pushed.updated_at, get_current_time()),
            }
            incoming = repository.adapter.validate_python(dict(pushed) | server_fields)
            key = pushed.get_key()
            record_by_key[key] = resolve_conflict(
                record_by_key.get(key), incoming, pushed.base_revision
            )
        resolved = list(record_by_key.values())
        await repository.insert_records(self._connection, self._account_id, resolved)
        return resolved


def list_rejected_records(request: PushRequest) -> list[RejectedRecord]:
    candidates_by_type: dict[RecordType, Sequence[object]] = {
        "profile": [request.profile],
        "day": request.days,
        "recap": request.recaps,
    }
    return [
        RejectedRecord(type=record_type, index=index, message=describe_validation_error(candidate))
        for record_type, candidates in candidates_by_type.items()
        for index, candidate in enumerate(candidates)
        if isinstance(candidate, ValidationError)
    ]


async def push_batch(database: Database, account_id: UUID, request: PushRequest) -> PushResponse:
    async with database.begin() as connection:
        await lock_account(connection, account_id, request.since)
        writer = BatchWriter(connection, account_id, request)
        profiles = await writer.write_records(profile_repository, [request.profile])
        days = await writer.write_records(day_repository, request.days)
        recaps = await writer.write_records(recap_repository, request.recaps)
        if writer.revision != request.since:
            await publish_revision(connection, account_id, writer.revision)
    return PushResponse(
        since=writer.revision,
        profile=next(iter(profiles), None),
        days=days,
        recaps=recaps,
        rejected=list_rejected_records(request),
    )
