"""An account's revision: the cursor that orders its writes."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import bindparam, col, select, update

from app.modules.account.models import Account
from app.modules.auth.sessions import build_account_deleted_error
from app.modules.sync.notifications import NOTIFY_ACCOUNT_CHANGED
from app.shared.clock import get_current_microseconds
from app.shared.errors import ApiError, ErrorCode

SELECT_REVISIONS = select(Account.revision, Account.data_deleted_revision).where(
    Account.id == bindparam("account_id")
)
SELECT_REVISIONS_FOR_UPDATE = SELECT_REVISIONS.with_for_update()
UPDATE_REVISION = (
    update(Account)
    .where(col(Account.id) == bindparam("account_id"))
    .values(revision=bindparam("new_revision"))
    .returning(NOTIFY_ACCOUNT_CHANGED)
)


def get_next_revision(revision: int) -> int:
    return max(get_current_microseconds(), revision + 1)


async def read_revision(
    connection: AsyncConnection, account_id: UUID, since: int, *, for_update: bool = False
) -> int:
    """Raises data_deleted when `since` predates the account's last Delete all data."""
    statement = SELECT_REVISIONS_FOR_UPDATE if for_update else SELECT_REVISIONS
    account = (await connection.execute(statement, {"account_id": account_id})).first()
    if account is None:
        raise build_account_deleted_error()
    if 0 < since < account.data_deleted_revision:
        raise ApiError(
            ErrorCode.DATA_DELETED,
            "since precedes dataDeletedRevision",
            data_deleted_revision=account.data_deleted_revision,
        )
    return int(account.revision)


async def lock_account(connection: AsyncConnection, account_id: UUID, since: int) -> None:
    """Locks the account for the transaction. Raises stale_cursor unless `since` is its revision."""
    if since != await read_revision(connection, account_id, since, for_update=True):
        raise ApiError(
            ErrorCode.STALE_CURSOR, "since must equal the account's revision; pull first"
        )


async def publish_revision(connection: AsyncConnection, account_id: UUID, revision: int) -> None:
    await connection.execute(UPDATE_REVISION, {"account_id": account_id, "new_revision": revision})
