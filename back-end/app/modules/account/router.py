from fastapi import APIRouter

from app.modules.account import service
from app.modules.account.schemas import DeleteDataResponse
from app.modules.auth.dependencies import IdentityDependency
from app.shared.context import ContextDependency
from app.shared.schemas import Revision

router = APIRouter(tags=["account"])


@router.delete("/data")
async def delete_data(
    since: Revision, identity: IdentityDependency, context: ContextDependency
) -> DeleteDataResponse:
    """Removes every record and tombstone. `since` must equal the account's revision."""
    revision = await service.delete_data(context.database, identity.account_id, since)
    return DeleteDataResponse(data_deleted_revision=revision)


@router.delete("/account", status_code=204)
async def delete_account(identity: IdentityDependency, context: ContextDependency) -> None:
    """Removes the account, its records and its sessions. Only the opaque id remains."""
    await service.delete_account(context.database, identity.account_id)
