from uuid import UUID

from sqlmodel import col, delete, insert, select, update

from app.modules.account.models import Account, DeletedAccount
from app.modules.auth.models import SignInCode
from app.modules.auth.sessions import build_account_deleted_error
from app.modules.sync.models import RECORD_TABLES
from app.modules.sync.notifications import NOTIFY_ACCOUNT_CHANGED
from app.modules.sync.revisions import get_next_revision, lock_account, publish_revision
from app.shared.database import Database
from app.shared.rate_limit import RateLimitCounter


async def delete_data(database: Database, account_id: UUID, since: int) -> int:
    """Returns the account's new data_deleted_revision."""
    async with database.begin() as connection:
        await lock_account(connection, account_id, since)
        for table in RECORD_TABLES:
            await connection.execute(delete(table).filter_by(account_id=account_id))
        revision = get_next_revision(since)
        await connection.execute(
            update(Account).filter_by(id=account_id).values(data_deleted_revision=revision)
        )
        await publish_revision(connection, account_id, revision)
    return revision


async def delete_account(database: Database, account_id: UUID) -> None:
    async with database.begin() as connection:
        email_hash = await connection.scalar(select(Account.email_hash).filter_by(id=account_id))
        # Sign-in locks the code and then the account. The same order here prevents a deadlock.
        await connection.execute(delete(SignInCode).filter_by(email_hash=email_hash))
        result = await connection.execute(
            delete(Account).filter_by(id=account_id).returning(NOTIFY_ACCOUNT_CHANGED)
        )
        if result.first() is None:
            raise build_account_deleted_error()
        await connection.execute(
            delete(RateLimitCounter).where(
                col(RateLimitCounter.subject).in_([email_hash, str(account_id)])
            )
        )
        await connection.execute(insert(DeletedAccount).values(id=account_id))
