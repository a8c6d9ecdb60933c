from sqlmodel import bindparam, select, union_all

from app.modules.auth.sessions import Identity
from app.modules.sync.models import RECORD_TABLES
from app.modules.sync.repository import day_repository, profile_repository, recap_repository
from app.modules.sync.revisions import read_revision
from app.modules.sync.schemas import MAX_PAGE_RECORD_COUNT, PullResponse
from app.shared.clock import get_current_time
from app.shared.database import Database

# The revision of a full page's last record. There is no row when fewer records remain.
SELECT_PAGE_END = (
    union_all(
        *(
            select(table.revision)
            .where(table.account_id == bindparam("account_id"), table.revision > bindparam("since"))
            .order_by("revision")
            .limit(MAX_PAGE_RECORD_COUNT)
            for table in RECORD_TABLES
        )
    )
    .order_by("revision")
    .offset(MAX_PAGE_RECORD_COUNT - 1)
    .limit(1)
)


async def pull_page(database: Database, identity: Identity, since: int) -> PullResponse:
    # Most pulls find no change, and authentication has already read the revision.
    if since == identity.account_revision:
        return PullResponse(
            since=since,
            has_more=False,
            server_time=get_current_time(),
            profile=None,
            days=[],
            recaps=[],
        )

    account_id = identity.account_id
    async with database.begin_snapshot() as connection:
        revision = await read_revision(connection, account_id, since)
        page_end = await connection.scalar(
            SELECT_PAGE_END, {"account_id": account_id, "since": since}
        )
        until = page_end or revision
        profiles = await profile_repository.find_by_revisions(connection, account_id, since, until)
        days = await day_repository.find_by_revisions(connection, account_id, since, until)
        recaps = await recap_repository.find_by_revisions(connection, account_id, since, until)
    return PullResponse(
        since=until,
        has_more=until < revision,
        server_time=get_current_time(),
        profile=next(iter(profiles), None),
        days=days,
        recaps=recaps,
    )
